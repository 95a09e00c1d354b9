import type { HasDefault, IsIdentity, IsPrimaryKey, NotNull } from 'drizzle-orm';
import {
  bigint,
  timestamp,
  uuid,
  type PgBigInt53BuilderInitial,
  type PgTimestampBuilderInitial,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';

export function idColumn(): HasDefault<IsPrimaryKey<NotNull<PgUUIDBuilderInitial<''>>>> {
  return uuid().primaryKey().defaultRandom();
}

/** Order of insertion, which lists page by. Unlike a time, it never ties. */
export function seqColumn(): IsIdentity<PgBigInt53BuilderInitial<''>, 'byDefault'> {
  return bigint({ mode: 'number' }).generatedByDefaultAsIdentity();
}

export function instantColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, mode: 'date' });
}

export function createdAtColumn(): HasDefault<NotNull<PgTimestampBuilderInitial<''>>> {
  return instantColumn().notNull().defaultNow();
}
