import { existsSync } from 'node:fs';
import { open, rename, rm, writeFile, type FileHandle } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { rowsOf, type Db } from '../../platform/database/database';
import { countAppliedMigrations } from '../../platform/database/migrations';
import { OperatorError } from '../../platform/terminal';
import { listSequences, listTables } from './catalog';
import { BACKUP_FORMAT, BACKUP_KIND, BATCH_ROWS, type Manifest, type SavedTable } from './format';

async function describeDatabase(tx: Db): Promise<Manifest> {
  const tables: SavedTable[] = [];
  for (const table of await listTables(tx)) {
    tables.push({ ...table, rows: await tx.$count(sql`${sql.identifier(table.name)}`) });
  }
  if (tables.length === 0) {
    throw new OperatorError('The database is empty. Check DATA_DIR or DATABASE_URL.');
  }
  return {
    kind: BACKUP_KIND,
    format: BACKUP_FORMAT,
    migrations: await countAppliedMigrations(tx),
    createdAt: new Date().toISOString(),
    tables,
    sequences: await listSequences(tx),
  };
}

async function* linesOf(tx: Db, manifest: Manifest): AsyncGenerator<string> {
  yield `${JSON.stringify(manifest)}\n`;
  for (const { name, rows } of manifest.tables) {
    await tx.execute(
      sql`declare backup no scroll cursor for
          select to_jsonb(saved.*)::text as line from ${sql.identifier(name)} as saved`,
    );
    for (let read = 0; read < rows; read += BATCH_ROWS) {
      const batch = await rowsOf<{ line: string }>(tx, sql.raw(`fetch ${BATCH_ROWS} from backup`));
      yield batch.map(({ line }) => `${line}\n`).join('');
    }
    await tx.execute(sql`close backup`);
  }
}

function writeSnapshot(db: Db, output: FileHandle): Promise<Manifest> {
  return db.transaction(
    async (tx) => {
      const manifest = await describeDatabase(tx);
      await pipeline(linesOf(tx, manifest), createGzip(), (zipped) => writeFile(output, zipped));
      await output.sync();
      return manifest;
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

/** The file appears only once it is whole, and only its owner can read it. */
export async function writeBackup(db: Db, file: string): Promise<Manifest> {
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name.`);
  const unfinished = `${file}.${process.pid}.partial`;
  const output = await open(unfinished, 'wx', 0o600).catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(`${unfinished} cannot be written (${code}).`);
  });
  try {
    const manifest = await writeSnapshot(db, output).finally(() => output.close());
    await rename(unfinished, file);
    return manifest;
  } finally {
    await rm(unfinished, { force: true });
  }
}
