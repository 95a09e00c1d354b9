import { LIMITS, type Page } from '@couple-verdict/contract';
import { sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import { invalidFields } from './apiError';

/** One row more than a page, which tells whether another follows. */
export const PAGE_FETCH = LIMITS.pageSize + 1;

const KEY_DIGITS = 15;
const KEY = new RegExp(`^\\d{1,${KEY_DIGITS}}$`);

/** With no cursor, the keys are above every row's, so that one statement serves each page. */
export function keysIn(cursor: string | undefined, count: number): string[] {
  const keys = cursor ? cursor.split('.') : Array<string>(count).fill('9'.repeat(KEY_DIGITS));
  if (keys.length !== count || !keys.every((key) => KEY.test(key))) {
    throw invalidFields({ cursor: 'cursor must be the nextCursor of an earlier page.' });
  }
  return keys;
}

/** The condition for rows after these keys, in a list that descends by these integer columns. */
export function afterKeys(keys: (string | Placeholder)[], columns: Column[]): SQL {
  const values = keys.map((key) => sql`${key}::bigint`);
  return sql`(${sql.join(columns, sql`, `)}) < (${sql.join(values, sql`, `)})`;
}

export function afterCursor(cursor: string | undefined, columns: Column[]): SQL {
  return afterKeys(keysIn(cursor, columns.length), columns);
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
