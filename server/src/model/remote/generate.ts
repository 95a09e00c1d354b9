import type { ModelReply, ModelRequest, Odds } from '../languageModel';
import { gradePositions } from '../odds';
import type { ScoredToken } from './chunks';
import { WITH_LOGPROBS } from './dialect';
import type { Peer } from './peer';

function oddsOfGrades(reply: ScoredToken[]): Odds[] {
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

export async function generate(peer: Peer, request: ModelRequest): Promise<ModelReply> {
  const { step, schema, graded, onText } = request;
  const json_schema = { name: step.replace(/[^\w-]/g, '_'), strict: true, schema };
  const { text, ending, scored, ...usage } = await peer.chat({
    ...request,
    extras: { ...(graded && WITH_LOGPROBS), response_format: { type: 'json_schema', json_schema } },
    isEnough(soFar) {
      onText?.(soFar);
      return false;
    },
  });
  return { text, complete: ending === 'stop' && text !== '', odds: oddsOfGrades(scored), ...usage };
}
