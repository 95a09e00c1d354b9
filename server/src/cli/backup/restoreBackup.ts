import { DrizzleQueryError, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { lockSchema, migrate } from '../../platform/database/migrations';
import { OperatorError } from '../../platform/terminal';
import { BackupReader } from './backupReader';
import { bulkLoad } from './bulkLoad';
import { listTables } from './catalog';
import { BATCH_ROWS, type Manifest, type SavedTable } from './format';

export interface Restored {
  createdAt: string;
  tables: SavedTable[];
  /** Tables that no migration makes, such as an operator's own. Their rows stay in the file. */
  skipped: SavedTable[];
}

async function insertRows(tx: Db, { name, columns }: SavedTable, rows: string): Promise<void> {
  const table = sql.identifier(name);
  const columnList = sql.join(columns.map(sql.identifier), sql`, `);
  await tx.execute(
    sql`insert into ${table} (${columnList}) overriding system value
        select ${columnList} from jsonb_populate_recordset(null::${table}, ${rows}::text::jsonb)`,
  );
}

/** Set from the backup and not from the rows, so that a deleted juror's number is never reused. */
async function setSequences(tx: Db, { sequences }: Manifest): Promise<void> {
  for (const { name, value } of sequences) {
    await tx.execute(sql`select setval(to_regclass(quote_ident(${name})), ${value}::bigint)`);
  }
}

async function restore(tx: Db, reader: BackupReader): Promise<Restored> {
  const manifest = await reader.readManifest();
  await lockSchema(tx);
  if ((await listTables(tx)).length > 0) {
    throw new OperatorError(
      'The database is not empty. Restore into a new DATA_DIR or a newly created PostgreSQL database.',
    );
  }
  await migrate(tx, manifest.migrations);
  const known = new Set((await listTables(tx)).map(({ name }) => name));
  const tables = manifest.tables.filter(({ name }) => known.has(name));
  await bulkLoad(tx, async () => {
    for (const table of manifest.tables) {
      for (let left = table.rows; left > 0; left -= BATCH_ROWS) {
        const rows = await reader.readRows(Math.min(left, BATCH_ROWS));
        if (known.has(table.name)) await insertRows(tx, table, rows);
      }
    }
    await reader.expectEnd();
  });
  await setSequences(tx, manifest);
  for (const name of known) await tx.execute(sql`analyze ${sql.identifier(name)}`);
  await migrate(tx);
  const skipped = manifest.tables.filter((table) => !tables.includes(table));
  return { createdAt: manifest.createdAt, tables, skipped };
}

/** In one transaction: builds the tables as they were at the backup, loads them, and migrates on. */
export async function restoreBackup(db: Db, file: string): Promise<Restored> {
  const reader = new BackupReader(file);
  try {
    return await db.transaction((tx) => restore(tx, reader));
  } catch (error) {
    if (!(error instanceof DrizzleQueryError)) throw error;
    // The messages of both Drizzle and PostgreSQL can quote the rows.
    const { code = 'connection lost', table } = error.cause as { code?: string; table?: string };
    throw new OperatorError(
      `The database refused ${file} (${code}${table ? `, in ${table}` : ''}). Nothing was restored.`,
    );
  } finally {
    await reader.close();
  }
}
