import * as z from 'zod';
import { idSchema, instantSchema, type Language } from './common';
import { aiFailureSchema } from './errors';
import { TEXT_LIMITS } from './limits';
import { safetyNoticeSchema } from './safety';
import { limitedText } from './text';

export const COUNSELLORS = ['empathy', 'advice'] as const;
export type Counsellor = (typeof COUNSELLORS)[number];

export const COUNSELLOR_NAMES: Record<Language, Record<Counsellor, string>> = {
  en: { empathy: 'Dami', advice: 'Sol' },
  ko: { empathy: '다미', advice: '솔' },
};

export const counselQuestionSchema = z.object({ text: limitedText(TEXT_LIMITS.counselQuestion) });
export const counselFollowUpSchema = z.object({ text: limitedText(TEXT_LIMITS.counselFollowUp) });
export const counselAboutCaseSchema = z.object({
  worry: limitedText(TEXT_LIMITS.counselAboutCase),
  context: limitedText(TEXT_LIMITS.counselContext),
});

const counselTurnSchema = z.object({
  role: z.enum(['user', ...COUNSELLORS]),
  text: z.string(),
  /** On a message of the user's that discloses danger. */
  safety: safetyNoticeSchema.nullable(),
});
export type CounselTurn = z.infer<typeof counselTurnSchema>;

export const counselThreadSchema = z
  .object({
    id: idSchema,
    /** Where the latest message stands. */
    state: z.enum(['answering', 'answered', 'failed']),
    failure: aiFailureSchema.nullable(),
    /** In a list of threads, only the opening question and its answers. */
    turns: z.array(counselTurnSchema),
    /** A failed message uses no turn. */
    turnsLeft: z.int(),
    /** The latest notice in the thread. */
    safety: safetyNoticeSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'CounselThread' });
export type CounselThread = z.infer<typeof counselThreadSchema>;
