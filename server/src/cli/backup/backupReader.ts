import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { countKnownMigrations } from '../../platform/database/migrations';
import { OperatorError } from '../../platform/terminal';
import { BACKUP_FORMAT, labelSchema, manifestSchema, type Manifest } from './format';

/** Not `readline`, which in later versions of Node also breaks at U+2028. JSON may hold that. */
async function* linesIn(file: string): AsyncGenerator<string, void> {
  // A failure of either stream reaches the loop.
  const text = pipeline(createReadStream(file), createGunzip(), () => {}).setEncoding('utf8');
  let unfinished = '';
  for await (const chunk of text) {
    const lines = `${unfinished}${chunk}`.split('\n');
    unfinished = lines.pop() ?? '';
    yield* lines;
  }
}

/** Reads a backup from start to end. Whatever is wrong with the file is an `OperatorError`. */
export class BackupReader {
  private readonly lines: AsyncGenerator<string, void>;

  constructor(private readonly file: string) {
    this.lines = linesIn(file);
  }

  async readManifest(): Promise<Manifest> {
    const line = (await this.nextLine()) ?? '';
    try {
      const manifest: unknown = JSON.parse(line);
      const { format, migrations } = labelSchema.parse(manifest);
      if (format <= BACKUP_FORMAT && migrations <= countKnownMigrations()) {
        return manifestSchema.parse(manifest);
      }
    } catch {
      throw this.damaged();
    }
    throw new OperatorError(`${this.file} was made by a later version. Upgrade, then restore.`);
  }

  /** The next rows, as the text of a JSON array. */
  async readRows(count: number): Promise<string> {
    const rows: string[] = [];
    while (rows.length < count) {
      const row = await this.nextLine();
      if (!row) throw this.damaged();
      rows.push(row);
    }
    return `[${rows.join()}]`;
  }

  /** Reaching the end also verifies gzip's checksum. */
  async expectEnd(): Promise<void> {
    if ((await this.nextLine()) !== undefined) throw this.damaged();
  }

  async close(): Promise<void> {
    await this.lines.return();
  }

  private async nextLine(): Promise<string | undefined> {
    try {
      return (await this.lines.next()).value ?? undefined;
    } catch (error) {
      const { code, syscall } = error as NodeJS.ErrnoException;
      throw syscall ? new OperatorError(`${this.file} cannot be read (${code}).`) : this.damaged();
    }
  }

  private damaged(): OperatorError {
    return new OperatorError(`${this.file} is damaged, or is not a backup. Nothing was restored.`);
  }
}
