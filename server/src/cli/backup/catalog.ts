import { sql } from 'drizzle-orm';
import { rowsOf, type Db } from '../../platform/database/database';
import type { Manifest, SavedTable } from './format';

// The catalog says what there is, so a new table needs no code here. The job queue lives in
// another schema and is left out: it is rebuilt from `ai_requests`.

export function listTables(db: Db): Promise<Omit<SavedTable, 'rows'>[]> {
  return rowsOf(
    db,
    sql`select relname as name, json_agg(attname order by attnum) as columns
        from pg_class join pg_attribute on attrelid = pg_class.oid
        where relnamespace = 'public'::regnamespace and relkind = 'r'
          and attnum > 0 and not attisdropped and attgenerated = ''
        group by relname order by relname`,
  );
}

export function listSequences(db: Db): Promise<Manifest['sequences']> {
  return rowsOf(
    db,
    sql`select sequencename as name, last_value::text as value from pg_sequences
        where schemaname = 'public' and last_value is not null order by sequencename`,
  );
}
