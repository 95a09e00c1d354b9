import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { rowsOf } from './database';
import { openInMemory } from './embedded';

it('vacuums and analyses the tables that changed, and no others', async () => {
  const { db, upkeep, close } = await openInMemory();
  onTestFinished(close);
  await db.execute(sql`insert into server_secrets select n, n from generate_series(1, 500) as n`);
  await db.execute(sql`delete from server_secrets where name::int > 100`);
  await db.execute(sql`select pg_stat_force_next_flush()`);

  await upkeep!();

  const tended = sql`select relname, n_live_tup as live, n_dead_tup as dead
    from pg_stat_user_tables where last_analyze is not null`;
  expect(await rowsOf(db, tended)).toEqual([{ relname: 'server_secrets', live: 100, dead: 0 }]);
});
