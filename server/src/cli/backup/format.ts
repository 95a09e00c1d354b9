import * as z from 'zod';

/**
 * A backup is gzipped JSON Lines: this manifest, then the rows of each table in the manifest's
 * order, as objects keyed by column name. Every later version must read every earlier format.
 */
export const BACKUP_FORMAT = 1;
export const BACKUP_KIND = 'couple-verdict backup';

/** The part that no format may change. */
export const labelSchema = z.object({
  kind: z.literal(BACKUP_KIND),
  format: z.int().min(1),
  /** How many migrations the database had. */
  migrations: z.int().min(1),
});

export const manifestSchema = labelSchema.extend({
  createdAt: z.iso.datetime(),
  tables: z.array(z.object({ name: z.string(), columns: z.array(z.string()), rows: z.int() })),
  sequences: z.array(z.object({ name: z.string(), value: z.string() })),
});
export type Manifest = z.infer<typeof manifestSchema>;
export type SavedTable = Manifest['tables'][number];

export function countRows(tables: SavedTable[]): number {
  return tables.reduce((sum, { rows }) => sum + rows, 0);
}

/** Rows per statement, which bounds the memory of a backup and a restore. */
export const BATCH_ROWS = 500;
