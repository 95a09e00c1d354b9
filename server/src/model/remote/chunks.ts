import * as z from 'zod';
import type { Usage } from '../languageModel';

const candidateSchema = z.object({
  token: z.string(),
  bytes: z.array(z.number()).nullish(),
  logprob: z.number().nullable(),
});
const scoredTokenSchema = candidateSchema.extend({
  top_logprobs: z.array(candidateSchema).nullish(),
});
export type Candidate = z.infer<typeof candidateSchema>;
export type ScoredToken = z.infer<typeof scoredTokenSchema>;

// Looser than the SDK's, which fails a reply whose last chunk holds only the usage.
const chunkSchema = z.object({
  error: z.unknown().optional(),
  choices: z
    .array(
      z.object({
        delta: z.object({ refusal: z.string().nullish() }).nullish(),
        finish_reason: z.string().nullish(),
        logprobs: z
          .object({ content: z.array(scoredTokenSchema) })
          .nullish()
          .catch(null),
      }),
    )
    .nullish(),
  usage: z
    .object({
      prompt_tokens: z.number().nullish(),
      completion_tokens: z.number().nullish(),
      prompt_tokens_details: z.object({ cached_tokens: z.number().nullish() }).nullish(),
    })
    .nullish(),
});

export interface ChatReply extends Usage {
  text: string;
  /** `stop` when the model ended it, `cut` when a limit or the connection did. */
  ending: 'stop' | 'cut' | 'refused';
  /** Empty where the server gives no token odds. */
  scored: ScoredToken[];
}

const CUT_REASONS = ['length', 'model_length', 'max_tokens', 'abort', 'error'];

/** Adds all but a chunk's text. Servers call a normal end `stop`, `eos` or nothing at all. */
export function absorbChunk(reply: ChatReply, raw: unknown): void {
  const chunk = chunkSchema.safeParse(raw).data;
  const choice = chunk?.choices?.[0];
  const reason = choice?.finish_reason ?? '';
  if (choice?.delta?.refusal || reason === 'content_filter') reply.ending = 'refused';
  if (!chunk || chunk.error || CUT_REASONS.includes(reason)) cutOff(reply);
  reply.scored.push(...(choice?.logprobs?.content ?? []));
  if (!chunk?.usage) return;
  const { prompt_tokens: read, completion_tokens: written, prompt_tokens_details } = chunk.usage;
  reply.tokensIn = (read ?? 0) - (prompt_tokens_details?.cached_tokens ?? 0);
  reply.tokensOut = written ?? 0;
}

export function cutOff(reply: ChatReply): void {
  if (reply.ending === 'stop') reply.ending = 'cut';
}
