import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Log } from '../log';
import { OperatorError } from '../terminal';
import { CASING, prepareOrClose, type Database, type Db, type Prepare } from './database';
import { migrate } from './migrations';

/**
 * Drizzle never gives back a connection on which BEGIN failed, so each restart of PostgreSQL could
 * shrink the pool for good. Here a transaction borrows its connection itself.
 */
function drizzleOn(pool: pg.Pool): Db {
  const db: Db = drizzle({ client: pool, casing: CASING });
  const onClient = new WeakMap<pg.PoolClient, Db>();
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    const borrowed = onClient.get(client) ?? drizzle({ client, casing: CASING });
    onClient.set(client, borrowed);
    return borrowed.transaction(work, config).finally(() => client.release());
  };
  return db;
}

export async function openPostgres(
  connectionString: string,
  log: Log,
  prepare: Prepare = migrate,
): Promise<Database> {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // A broken connection emits on the pool when idle and on itself when lent. Unheard, either is fatal.
  const noteLoss = (error: Error): void => log.warn({ error }, 'database connection lost');
  pool.on('error', noteLoss).on('connect', (client) => client.on('error', noteLoss));

  await pool.query('select').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`DATABASE_URL cannot be reached: ${error.message || error.code}.`);
  });
  const jobConnection = { connectionString, max: 4 };
  return prepareOrClose({ db: drizzleOn(pool), jobConnection, close: () => pool.end() }, prepare);
}
