import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instantColumn } from '../database/columns';

/** In the shape that rate-limiter-flexible expects. */
export const rateLimitCounts = pgTable('rate_limit_counts', {
  key: text().primaryKey(),
  points: integer().notNull(),
  expire: instantColumn(),
});
