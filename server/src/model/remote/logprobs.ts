import * as z from 'zod';
import type { Odds } from '../languageModel';
import { gradePositions } from '../odds';

const scoredTokenSchema = z.object({
  token: z.string(),
  top_logprobs: z.array(z.object({ token: z.string(), logprob: z.number().nullable() })).nullish(),
});
export type ScoredToken = z.infer<typeof scoredTokenSchema>;

const chunkSchema = z.object({
  choices: z.array(z.object({ logprobs: z.object({ content: z.array(scoredTokenSchema) }) })),
});

export function scoredTokensIn(chunk: unknown): ScoredToken[] {
  return chunkSchema.safeParse(chunk).data?.choices[0]?.logprobs.content ?? [];
}

export function oddsOfGrades(reply: ScoredToken[]): Odds[] {
  return gradePositions(reply.map(({ token }) => token)).map((position) => {
    const odds: Odds = {};
    for (const { token, logprob } of reply[position]?.top_logprobs ?? []) {
      // Some vocabularies join a digit to the punctuation around it.
      const digit = /^[\s":]*(\d)[\s",}\]]*$/.exec(token)?.[1];
      if (digit) odds[digit] = (odds[digit] ?? 0) + Math.exp(logprob ?? -Infinity);
    }
    return odds;
  });
}
