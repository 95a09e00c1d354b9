import * as z from 'zod';
import { idSchema, instantSchema, languageSchema, percentSchema, sideSchema } from './common';

const factSchema = z.object({
  text: z.string(),
  status: z.enum(['agreed', 'disputed', 'onlyA', 'onlyB']),
  /** The sentences that the fact rests on. A quote is null for a reader who may not see it. */
  sources: z.array(
    z.object({
      side: sideSchema,
      quote: z.string().nullable(),
      /** When the quote is a message of that side's exhibit: its number there. */
      message: z.int().optional(),
    }),
  ),
});
export type Fact = z.infer<typeof factSchema>;

/**
 * One issue's share of fault, and how much it counts. The weights add to 100, and the ratio is the
 * weighted mean. Of two issues, each is one party's conduct, and weighs that party's share.
 */
const issueSplitSchema = z.object({ faultA: percentSchema, weight: percentSchema });
export type IssueSplit = z.infer<typeof issueSplitSchema>;

export const stepDoerSchema = z.enum([...sideSchema.options, 'both']);

const reconciliationStepSchema = z.object({
  who: stepDoerSchema,
  when: z.enum(['today', 'thisWeek']),
  /** The issue that it mends, counted from 1. */
  issue: z.int(),
  action: z.string(),
  /** First-person words, ready to send. */
  line: z.string(),
});
export type ReconciliationStep = z.infer<typeof reconciliationStepSchema>;

/** `issues`, `splits` and `considerations` run in parallel, one entry per issue. */
const verdictDetailSchema = z.object({
  language: languageSchema,
  issues: z.array(z.string()),
  facts: z.array(factSchema),
  splits: z.array(issueSplitSchema),
  headline: z.string(),
  considerations: z.array(z.string()),
  judgment: z.array(z.string()),
  /** On the wire the first order states the ratio. */
  orders: z.array(z.string()),
  steps: z.array(reconciliationStepSchema),
  /** What the judge would ask the side not yet heard. */
  questions: z.array(z.string()),
  model: z.string(),
  promptVersion: z.string(),
  /**
   * Points that were added to the narrator's share because only they were heard. It may be below 0.
   * In a verdict by 1.0.0 they were added to each issue.
   */
  narratorCorrection: z.number(),
});
export type VerdictDetail = z.infer<typeof verdictDetailSchema>;

/** The `promptVersion` of a verdict by 1.0.0, whose facts were retold and whose issues were each split. */
export const FIRST_PROMPT_VERSION = '1';

export const ratioSchema = z.object({ faultA: percentSchema, faultB: percentSchema });
export type Ratio = z.infer<typeof ratioSchema>;

/** The parts that a running hearing has finished so far. */
export const verdictDraftSchema = verdictDetailSchema.extend(ratioSchema.shape).partial();
export type VerdictDraft = z.infer<typeof verdictDraftSchema>;

export const verdictSchema = ratioSchema
  .extend({
    id: idSchema,
    caseId: idSchema,
    /** 1 heard the owner alone; 2 heard both. */
    version: z.int(),
    /** A version 1 that was heard again, after the owner added to the story. */
    amended: z.boolean(),
    issues: z.string(),
    facts: z.string(),
    considerations: z.string(),
    judgment: z.string(),
    order: z.string(),
    reconciliation: z.array(z.string()),
    detail: verdictDetailSchema,
    createdAt: instantSchema,
  })
  .meta({ id: 'Verdict' });
export type Verdict = z.infer<typeof verdictSchema>;
