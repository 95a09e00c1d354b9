import * as z from 'zod';
import { idSchema, instantSchema, sideSchema } from './common';
import { TEXT_LIMITS } from './limits';
import { limitedText } from './text';
import { stepDoerSchema, type Verdict } from './verdicts';

/** The words that the writer had before them. If the other has changed them since, nothing is saved. */
const basedOnSchema = z.string().nullable().default(null);

export const tickSchema = z.object({
  done: z.boolean(),
  /** Keeps a tick that was meant for one verdict off the next. */
  verdictId: idSchema.optional(),
});
export type Tick = z.infer<typeof tickSchema>;

export const stepWordsSchema = z.object({ text: limitedText(TEXT_LIMITS.step) });

export const rewordingSchema = z.object({
  verdictId: idSchema,
  /** Null goes back to the judge's words. */
  text: stepWordsSchema.shape.text.nullable(),
  basedOn: basedOnSchema,
});
export type Rewording = z.infer<typeof rewordingSchema>;

export const ruleWordsSchema = z.object({ text: limitedText(TEXT_LIMITS.rule) });

export const ruleOfferSchema = ruleWordsSchema.extend({ basedOn: basedOnSchema });
export type RuleOffer = z.infer<typeof ruleOfferSchema>;

export const checkInAnswerSchema = z.object({ helped: z.boolean() });

const checkInSchema = checkInAnswerSchema.extend({ answeredAt: instantSchema });
export type CheckIn = z.infer<typeof checkInSchema>;

const partysWordsSchema = z.object({ text: z.string(), by: sideSchema });

const stepProgressSchema = z.object({
  dueAt: instantSchema,
  /** Null for a step that is open, or was ticked under 1.0.0. */
  doneAt: instantSchema.nullable(),
  /** Stands in place of the judge's `action`, for the two alone. */
  reworded: partysWordsSchema.nullable(),
  canReword: z.boolean(),
});

const earlierStepSchema = z.object({
  who: stepDoerSchema,
  /** Null for the partner, who does not read version 1. */
  action: z.string().nullable(),
  doneAt: instantSchema.nullable(),
});
export type EarlierStep = z.infer<typeof earlierStepSchema>;

export const makingUpSchema = z
  .object({
    /** One entry per reconciliation step of the case's `verdict`. */
    steps: z.array(stepProgressSchema),
    /** What was done under version 1, once version 2 stands. */
    earlierSteps: z.array(earlierStepSchema),
    /** Both read this verdict, and neither has left. A rule can be written only then. */
    isTogether: z.boolean(),
    rule: z.object({ text: z.string(), agreedAt: instantSchema }).nullable(),
    /** Words for the rule that one of the two has yet to agree to. */
    proposedRule: partysWordsSchema.nullable(),
    checkIn: z.object({
      dueAt: instantSchema,
      own: checkInSchema.nullable(),
      other: checkInSchema.nullable(),
    }),
  })
  .meta({ id: 'MakingUp' });
export type MakingUp = z.infer<typeof makingUpSchema>;

/** The judge's last order is the one that looks ahead. */
export function suggestedRule({ detail }: Verdict): string {
  return detail.orders.at(-1) ?? '';
}
