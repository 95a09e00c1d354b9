import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Log } from '../log';
import { MIGRATIONS_DIR } from '../paths';
import { OperatorError } from '../terminal';
import { CASING, type Database } from './database';

export async function openPostgres(connectionString: string, log: Log): Promise<Database> {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // A broken connection emits on the pool when idle and on itself when lent. Unheard, either is fatal.
  const noteLoss = (error: Error): void => log.warn({ error }, 'database connection lost');
  pool.on('error', noteLoss).on('connect', (client) => client.on('error', noteLoss));

  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`DATABASE_URL cannot be reached: ${error.message || error.code}.`);
  });
  try {
    // Servers that start together take turns. The lock ends with the connection.
    await client.query(`select pg_advisory_lock(hashtext('couple-verdict migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    client.release(true);
  }
  return {
    db: drizzle({ client: pool, casing: CASING }),
    jobConnection: { connectionString, max: 4 },
    close: () => pool.end(),
  };
}
