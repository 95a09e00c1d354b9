import * as z from 'zod';
import { jurorSchema } from './accounts';
import { idSchema, instantSchema, pageQuerySchema } from './common';
import { TEXT_LIMITS } from './limits';
import { limitedText } from './text';

/** What posts and comments share: who wrote it, when, and how it stands. */
export const bylineSchema = jurorSchema.extend({
  id: idSchema,
  mine: z.boolean(),
  /** Only its author is ever sent a hidden item. */
  hidden: z.boolean(),
  editedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Byline = z.infer<typeof bylineSchema>;

/** The `editedAt` that an edit began from. With it, an edit made since is never overwritten. */
export const editBasisSchema = z.object({ basedOn: instantSchema.nullable().optional() });
export type EditBasis = z.infer<typeof editBasisSchema>;

export const newPostSchema = z.object({
  title: limitedText(TEXT_LIMITS.postTitle),
  body: limitedText(TEXT_LIMITS.postBody),
});
export type NewPost = z.infer<typeof newPostSchema>;

export const postEditSchema = newPostSchema.extend(editBasisSchema.shape);
export type PostEdit = z.infer<typeof postEditSchema>;

export const postListQuerySchema = pageQuerySchema.extend({
  scope: z.enum(['mine', 'public']).default('public'),
});
export type PostListQuery = z.infer<typeof postListQuerySchema>;

export const postSchema = bylineSchema
  .extend({ title: z.string(), body: z.string(), commentCount: z.int() })
  .meta({ id: 'Post' });
export type Post = z.infer<typeof postSchema>;
