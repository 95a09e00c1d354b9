import * as z from 'zod';
import { idSchema, instantSchema, pageQuerySchema } from './common';
import { APP_PATH } from './invites';

export const INBOX_PATH = `${APP_PATH}/inbox`;

const noticeKindSchema = z.enum([
  'verdictReady',
  'hearingFailed',
  'partnerWantsToTalk',
  'partnerAnswered',
  /** With a verdict or without, so that it tells nothing of what either party wrote. */
  'secondHearingEnded',
  'casePublished',
  'ruleProposed',
  'ruleAgreed',
  /** "Did it help?" */
  'checkInDue',
  'newComment',
]);
export type NoticeKind = z.infer<typeof noticeKindSchema>;

/** It names what happened and where, and holds no text. */
export const noticeSchema = z
  .object({
    id: idSchema,
    kind: noticeKindSchema,
    caseId: idSchema.optional(),
    postId: idSchema.optional(),
    read: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Notice' });
export type Notice = z.infer<typeof noticeSchema>;

export const noticeListQuerySchema = pageQuerySchema.extend({
  scope: z.enum(['all', 'unread']).default('all'),
});
export type NoticeListQuery = z.infer<typeof noticeListQuerySchema>;

/** Each field narrows it, so with none it is all of the user's notices. */
export const noticeSelectionSchema = noticeSchema
  .pick({ caseId: true, postId: true, kind: true })
  .partial();
export type NoticeSelection = z.infer<typeof noticeSelectionSchema>;
