import * as z from 'zod';

export const idSchema = z.uuid();
export const instantSchema = z.iso.datetime();
export const percentSchema = z.int().min(0).max(100);

/** A filed the case; B is the partner. */
export const sideSchema = z.enum(['A', 'B']);
export type Side = z.infer<typeof sideSchema>;

export const languageSchema = z.enum(['en', 'ko']);
export type Language = z.infer<typeof languageSchema>;

export const pageQuerySchema = z.object({ cursor: z.string().max(200).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
