import * as z from 'zod';
import type { HearingStage } from './cases';
import type { CaseState } from './caseStates';
import { idSchema } from './common';

export const commentTargetSchema = z.object({
  targetType: z.enum(['case', 'post']),
  targetId: idSchema,
});
export type CommentTarget = z.infer<typeof commentTargetSchema>;

export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string() }),
  commentTargetSchema.extend({ type: z.enum(['subscribe', 'unsubscribe']) }),
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

/** Frames say what changed and hold no text: the client reads it through the routes. */
export type ServerFrame =
  | { type: 'ready' }
  | { type: 'case.state'; caseId: string; state: CaseState }
  | { type: 'case.progress'; caseId: string; stage: HearingStage }
  | { type: 'case.changed'; caseId: string }
  | { type: 'counsel.changed'; threadId: string }
  | { type: 'notices.changed' }
  | ({ type: 'subscribed' } & CommentTarget)
  | ({ type: 'comment.new'; commentId: string } & CommentTarget)
  | { type: 'error'; code: 'invalidInput' | 'notFound' | 'rateLimited' };

/** Sent when a token is missing, expired or signed out. Reconnect with a fresh one. */
export const SOCKET_CLOSE_UNAUTHENTICATED = 4401;
