import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { createLog } from '../log';
import { createScratchDatabase, TEST_DATABASE_URL } from '../../testing/testDatabase';
import { rowsOf } from './database';
import { openPostgres } from './postgres';

it.runIf(TEST_DATABASE_URL)('gives back a connection on which BEGIN failed', async () => {
  const scratch = await createScratchDatabase(TEST_DATABASE_URL!);
  onTestFinished(scratch.drop);
  const { db, close } = await openPostgres(scratch.url, createLog('silent'));
  onTestFinished(close);

  for (let tries = 0; tries < 30; tries++) {
    const failing = db.transaction(async () => {}, { isolationLevel: 'unknown' as never });
    await expect(failing).rejects.toThrow('begin');
  }

  expect(await rowsOf(db, sql`select 1 as one`)).toEqual([{ one: 1 }]);
});
