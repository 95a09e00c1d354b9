import { LIMITS, type Page } from '@couple-verdict/contract';
import { sql, type Column, type SQL } from 'drizzle-orm';
import { invalidFields } from '../http/apiError';

/** One row more than a page, which tells whether another follows. */
export const PAGE_FETCH = LIMITS.pageSize + 1;

/** The condition for rows after `cursor`, in a list that descends by these integer columns. */
export function afterCursor(cursor: string | undefined, columns: Column[]): SQL | undefined {
  if (!cursor) return undefined;
  const keys = cursor.split('.');
  if (keys.length !== columns.length || !keys.every((key) => /^\d{1,15}$/.test(key))) {
    throw invalidFields({ cursor: 'cursor must be the nextCursor of an earlier page.' });
  }
  const values = keys.map((key) => sql`${key}::bigint`);
  return sql`(${sql.join(columns, sql`, `)}) < (${sql.join(values, sql`, `)})`;
}

export function toPage<Row, Item>(
  rows: Row[],
  keysOf: (row: Row) => number[],
  toItem: (row: Row) => Item,
): Page<Item> {
  const shown = rows.slice(0, LIMITS.pageSize);
  const last = shown.at(-1);
  return {
    items: shown.map(toItem),
    nextCursor: last && rows.length > shown.length ? keysOf(last).join('.') : null,
  };
}
