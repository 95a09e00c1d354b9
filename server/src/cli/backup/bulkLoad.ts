import { sql } from 'drizzle-orm';
import { rowsOf, type Db } from '../../platform/database/database';

/**
 * Loads rows in any order and exactly as they are: triggers stay silent, so the counts that they
 * keep are not doubled, and foreign keys are checked once, at the end. It needs no superuser.
 */
export async function bulkLoad(tx: Db, load: () => Promise<void>): Promise<void> {
  const switches = await rowsOf<{ off: string; on: string }>(
    tx,
    sql`(select format('alter table %s drop constraint %I', conrelid::regclass, conname) as "off",
           format('alter table %s add constraint %I %s',
             conrelid::regclass, conname, pg_get_constraintdef(oid)) as "on"
         from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace
         order by oid)
        union all
        select format('alter table %I disable trigger user', tablename),
          format('alter table %I enable trigger user', tablename)
        from pg_tables where schemaname = 'public'`,
  );
  for (const { off } of switches) await tx.execute(sql.raw(off));
  await load();
  for (const { on } of switches) await tx.execute(sql.raw(on));
}
