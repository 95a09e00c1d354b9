import { parseArgs } from 'node:util';
import { countRows } from '../backup/format';
import { restoreBackup } from '../backup/restoreBackup';
import { writeBackup } from '../backup/writeBackup';
import { withDatabase } from '../../platform/database/open';
import { readSettings } from '../../platform/settings';
import { OperatorError, tell } from '../../platform/terminal';
import { settingsOfExistingDatabase } from './existingDatabase';

function fileIn(args: string[]): string {
  const [file, ...others] = parseArgs({ args, allowPositionals: true }).positionals;
  if (!file || others.length > 0) throw new OperatorError('Name one file. Try --help.');
  return file;
}

export async function backup(args: string[]): Promise<void> {
  const file = fileIn(args);
  const { tables } = await withDatabase(settingsOfExistingDatabase(), (db) =>
    writeBackup(db, file),
  );
  tell(`Saved ${countRows(tables)} rows to ${file}. It holds private stories, so keep it safe.`);
}

export async function restore(args: string[]): Promise<void> {
  const file = fileIn(args);
  const { tables, skipped, createdAt } = await withDatabase(readSettings(process.env), (db) =>
    restoreBackup(db, file),
  );
  tell(`Restored ${countRows(tables)} rows, as they were at ${createdAt}.`);
  for (const { name } of skipped) tell(`Left out the table ${name}, which is not the app's own.`);
}
