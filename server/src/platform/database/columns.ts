import type { HasDefault, IsIdentity, IsPrimaryKey, NotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  pgTable,
  timestamp,
  uuid,
  type AnyPgColumn,
  type PgBigInt53BuilderInitial,
  type PgTimestampBuilderInitial,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';

export function idColumn(): HasDefault<IsPrimaryKey<NotNull<PgUUIDBuilderInitial<''>>>> {
  return uuid().primaryKey().defaultRandom();
}

/** The row is deleted with its parent, so a deleted account or case leaves nothing behind. */
export function parentIdColumn(parentId: () => AnyPgColumn): PgUUIDBuilderInitial<''> {
  return uuid().references(parentId, { onDelete: 'cascade' });
}

/** The same by the table's name, for a parent that a higher layer declares. */
export function parentIdIn(tableName: string): PgUUIDBuilderInitial<''> {
  const parent = pgTable(tableName, { id: idColumn() });
  return parentIdColumn(() => parent.id);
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

/** For what reports can take from public view. */
export const hidingColumns = {
  hidden: boolean().notNull().default(false),
  /** A moderator hid it, or agreed. This outlasts the reports, which leave with their authors. */
  upheld: boolean().notNull().default(false),
};
