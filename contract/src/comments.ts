import * as z from 'zod';
import { TEXT_LIMITS } from './limits';
import { bylineSchema, editBasisSchema } from './posts';
import { commentTargetSchema } from './socket';
import { limitedText } from './text';

export const newCommentSchema = z.object({ text: limitedText(TEXT_LIMITS.comment) });
export type NewComment = z.infer<typeof newCommentSchema>;

export const commentEditSchema = newCommentSchema.extend(editBasisSchema.shape);
export type CommentEdit = z.infer<typeof commentEditSchema>;

export const commentSchema = bylineSchema
  .extend({
    ...commentTargetSchema.shape,
    text: z.string(),
    /** Written by whoever filed the case or wrote the post. */
    byAuthor: z.boolean(),
    /** Out of jurors' view, with the partner's words that it followed. */
    withheld: z.boolean(),
  })
  .meta({ id: 'Comment' });
export type Comment = z.infer<typeof commentSchema>;
