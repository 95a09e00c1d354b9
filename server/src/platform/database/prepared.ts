import type { Db } from './database';

type Values = Record<string, unknown>;

export interface Preparable<Result> {
  prepare(name: string): { execute(values: Values): Promise<Result> };
}

export type Prepared<Result> = (db: Db, placeholderValues: Values) => Promise<Result>;

/**
 * For the busiest queries, where building and planning cost more than running. Drizzle builds the
 * SQL once, and a PostgreSQL server keeps its plan under `name`, which no other query may have.
 */
export function prepared<Result>(
  name: string,
  build: (db: Db) => Preparable<Result>,
): Prepared<Result> {
  const built = new WeakMap<Db, ReturnType<Preparable<Result>['prepare']>>();
  return (db, placeholderValues) => {
    const query = built.get(db) ?? build(db).prepare(name);
    built.set(db, query);
    return query.execute(placeholderValues);
  };
}
