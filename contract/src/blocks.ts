import * as z from 'zod';
import { instantSchema } from './common';

export const newBlockSchema = z.object({ jurorNo: z.int32().min(1) });

/** It holds no profile, or blocking would be a way to look one up by number. */
export const blockSchema = newBlockSchema
  .extend({ createdAt: instantSchema })
  .meta({ id: 'Block' });
export type Block = z.infer<typeof blockSchema>;
