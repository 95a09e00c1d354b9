import * as z from 'zod';
import { idSchema, languageSchema, percentSchema } from './common';

export const balanceChoiceSchema = z.enum(['A', 'B']);
export type BalanceChoice = z.infer<typeof balanceChoiceSchema>;

export const balanceVoteSchema = z.object({ choice: balanceChoiceSchema });

/** Without a language, `Accept-Language` decides. */
export const balanceQuerySchema = z.object({ language: languageSchema.optional() });

const balanceGameSchema = z
  .object({
    id: idSchema,
    /** The day in Korea. */
    date: z.iso.date(),
    question: z.string(),
    optionA: z.string(),
    optionB: z.string(),
  })
  .meta({ id: 'BalanceGame' });

/** A game as one reader sees it. The tally is null until they vote or the day ends. */
export const balanceRoundSchema = z.object({
  game: balanceGameSchema,
  myChoice: balanceChoiceSchema.nullable(),
  total: z.int().nullable(),
  percentages: z.object({ A: percentSchema, B: percentSchema }).nullable(),
});
export type BalanceRound = z.infer<typeof balanceRoundSchema>;

export const balanceTodaySchema = balanceRoundSchema.extend({
  game: z.union([balanceGameSchema, z.null()]),
});
export type BalanceToday = z.infer<typeof balanceTodaySchema>;
