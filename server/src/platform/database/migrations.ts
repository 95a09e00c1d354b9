import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { PgDialect } from 'drizzle-orm/pg-core';
import { MIGRATIONS_DIR } from '../paths';
import type { Db } from './database';

const CONFIG = { migrationsFolder: MIGRATIONS_DIR };

export function countKnownMigrations(): number {
  return readMigrationFiles(CONFIG).length;
}

export async function countAppliedMigrations(db: Db): Promise<number> {
  return db.$count(sql`drizzle.__drizzle_migrations`);
}

/** Servers that start together take turns. The lock ends with the transaction. */
export async function lockSchema(tx: Db): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('couple-verdict migrations'))`);
}

/** Applies all migrations, or the first `count`. It can be part of a larger transaction. */
export function migrate(db: Db, count?: number): Promise<void> {
  return db.transaction(async (tx) => {
    await lockSchema(tx);
    // Drizzle's migrator would commit on its own, so it is given a savepoint instead.
    const session = Object.create(tx._.session, {
      transaction: { value: tx.transaction.bind(tx) },
    });
    await new PgDialect().migrate(readMigrationFiles(CONFIG).slice(0, count), session, CONFIG);
  });
}
