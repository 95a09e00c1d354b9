import * as z from 'zod';
import { ageBandSchema, genderSchema } from './accounts';
import { percentSchema, sideSchema } from './common';

/** The side that is more at fault. */
export const voteChoiceSchema = z.enum([...sideSchema.options, 'equal']);
export type VoteChoice = z.infer<typeof voteChoiceSchema>;

export const newVoteSchema = z.object({ choice: voteChoiceSchema });

const voteSplitSchema = z.object({ A: percentSchema, B: percentSchema, equal: percentSchema });
export type VoteSplit = z.infer<typeof voteSplitSchema>;

const chartRowSchema = z.object({
  /** `others` pools the groups that are too small to show alone. */
  group: z.enum([...genderSchema.options, ...ageBandSchema.options, 'others']),
  total: z.int(),
  percentages: voteSplitSchema,
});
export type ChartRow = z.infer<typeof chartRowSchema>;

export const tallySchema = z
  .object({
    myChoice: voteChoiceSchema.nullable(),
    total: z.int(),
    /** Null for a juror who has not voted, and while nobody has. */
    percentages: voteSplitSchema.nullable(),
    charts: z
      .object({ gender: z.array(chartRowSchema), ageBand: z.array(chartRowSchema) })
      .nullable(),
  })
  .meta({ id: 'Tally' });
export type Tally = z.infer<typeof tallySchema>;
