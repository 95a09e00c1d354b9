import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** With this set to a PostgreSQL server, tests run there and not on PGlite. */
export const { TEST_DATABASE_URL } = process.env;

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function createScratchDatabase(serverUrl: string): Promise<ScratchDatabase> {
  async function run(statement: string): Promise<void> {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  const name = `scratch_${randomUUID().replaceAll('-', '')}`;
  await run(`create database ${name}`);
  return {
    url: Object.assign(new URL(serverUrl), { pathname: name }).href,
    drop: () => run(`drop database ${name} with (force)`),
  };
}
