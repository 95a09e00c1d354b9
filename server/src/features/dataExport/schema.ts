import {
  balanceChoiceSchema,
  blockSchema,
  caseSchema,
  counselThreadSchema,
  idSchema,
  instantSchema,
  meSchema,
  newExhibitSchema,
  newReportSchema,
  newVoteSchema,
  noticeSchema,
  postSchema,
  replaySchema,
  verdictSchema,
} from '@couple-verdict/contract';
import * as z from 'zod';

const dated = z.object({ createdAt: instantSchema });

export const dataExportSchema = z
  .object({
    exportedAt: instantSchema,
    account: meSchema,
    cases: z.array(caseSchema).describe('Those that the user filed or answered, as they see them'),
    earlierVerdicts: z.array(verdictSchema).describe('Version 1, where version 2 has followed it'),
    replays: z.array(replaySchema),
    makingUp: z
      .array(
        z.object({
          caseId: idSchema,
          rewordedSteps: z.array(z.string()),
          notesOnFacts: z.array(z.string()),
          proposedRule: z.string().nullable(),
          helped: z.boolean().nullable(),
        }),
      )
      .describe("The user's own words and answer, also where the case no longer shows them"),
    statementsInCasesLeft: z.array(
      dated.extend({ text: z.string(), exhibit: newExhibitSchema.nullable() }),
    ),
    counselThreads: z.array(counselThreadSchema),
    posts: z.array(postSchema),
    comments: z.array(
      dated.extend({ caseId: idSchema.nullable(), postId: idSchema.nullable(), text: z.string() }),
    ),
    votes: z.array(dated.extend({ caseId: idSchema, ...newVoteSchema.shape })),
    balanceVotes: z.array(
      z.object({ date: z.iso.date(), question: z.string(), choice: balanceChoiceSchema }),
    ),
    reports: z.array(dated.extend(newReportSchema.shape)),
    blocks: z.array(blockSchema),
    notices: z.array(noticeSchema),
  })
  .meta({ id: 'DataExport' });
export type DataExport = z.infer<typeof dataExportSchema>;
