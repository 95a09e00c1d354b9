import type { OddsReply, OddsRequest } from '../languageModel';
import { toOdds } from '../probabilities';
import { withoutThinking } from '../readLine';
import type { Candidate, ChatReply, ScoredToken } from './chunks';
import { WITH_LOGPROBS, WITH_MANY_LOGPROBS } from './dialect';
import { withInstruction, type Peer } from './peer';

/** The least that some servers accept as a limit. */
const ANSWER_TOKENS = 16;
/** A model that says "100%" is not sure to a millionth. */
const LEAST_STATED = 0.01;

/** A token can hold part of a character, so tokens and options are compared byte by byte. */
const spelling = (text: string | number[]): string =>
  Buffer.from(text).toString('latin1').replace(/^ +/, '').toLowerCase();

/** The token where the answer begins, past any thinking, blank or emphasis. */
function answerToken(scored: ScoredToken[]): ScoredToken | undefined {
  const answer = scored.slice(scored.findLastIndex(({ token }) => token.includes('think>')) + 1);
  return answer.find(({ token }) => !/^[\s*_"'`]+$/.test(token)) ?? answer[0];
}

function readTokenOdds({ scored }: ChatReply, options: readonly string[]): number[] | null {
  const candidates = answerToken(scored)?.top_logprobs ?? [];
  const chance = ({ logprob }: Candidate): number => Math.exp(logprob ?? -Infinity);
  const spelled = options.map(spelling);
  const weights = options.map(() => 0);
  for (const candidate of candidates) {
    const start = spelling(candidate.bytes ?? candidate.token);
    const [option, ...others] = spelled.filter((text) => text.startsWith(start));
    if (option === undefined || others.length > 0) continue;
    const index = spelled.indexOf(option);
    weights[index] = (weights[index] ?? 0) + chance(candidate);
  }
  if (weights.every((weight) => weight === 0)) return null;
  // An option that is not listed is less likely than the last one that is.
  const unlisted = Math.min(...candidates.map(chance)) / 2;
  return toOdds(weights.map((weight) => weight || unlisted));
}

function readStatedOdds({ text, ending }: ChatReply, options: readonly string[]): number[] | null {
  if (ending !== 'stop') return null;
  const lines = withoutThinking(text).matchAll(/([^\n:,;%]+):[\s*]*(\d+(?:\.\d+)?)/g);
  const bare = (label: string): string => label.replace(/[^\p{L}\p{N}]/gu, '').toLowerCase();
  const stated = new Map(Array.from(lines, ([, label = '', figure]) => [bare(label), figure]));
  return toOdds(
    options.map((option) => Number(stated.get(bare(option)))),
    LEAST_STATED,
  );
}

/** For a server with no token odds, and a model whose thinking has settled the answer already. */
async function askForFigures(peer: Peer, request: OddsRequest): Promise<OddsReply> {
  const { step, signal, options } = request;
  const form = options.map((option) => `${option}: <number>%`).join('\n');
  const instruction = `Do not give the answer itself. Give the probability that each answer is the right one, from 0 to 100 and adding up to 100, in exactly this form and with nothing else:\n${form}`;
  const reply = await peer.chat({
    step,
    signal,
    messages: withInstruction(request.messages, instruction),
    maxTokens: ANSWER_TOKENS * options.length,
    temperature: 0,
  });
  const { tokensIn, tokensOut } = reply;
  return { odds: readStatedOdds(reply, options), tokensIn, tokensOut };
}

export async function askForOdds(peer: Peer, request: OddsRequest): Promise<OddsReply> {
  const { step, signal, messages, options } = request;
  const { habits, isLlamaCpp } = peer;
  if (habits.thinks || habits.givesTokenOdds === false) return askForFigures(peer, request);
  const instruction = `Reply with one of these answers and nothing else:\n${options.join('\n')}`;
  const reply = await peer.chat({
    step,
    signal,
    messages: isLlamaCpp ? messages : withInstruction(messages, instruction),
    maxTokens: isLlamaCpp ? 1 : ANSWER_TOKENS,
    temperature: 0,
    extras: isLlamaCpp ? WITH_MANY_LOGPROBS : WITH_LOGPROBS,
  });
  const { text, ending, scored, tokensIn, tokensOut } = reply;
  if (ending === 'refused' || text === '') return { odds: null, tokensIn, tokensOut };
  // With the chosen token alone, there is nothing to weigh it against.
  habits.givesTokenOdds ??= scored.some(({ top_logprobs }) => (top_logprobs?.length ?? 0) > 1);
  if (habits.thinks || !habits.givesTokenOdds) return askForFigures(peer, request);
  return { odds: readTokenOdds(reply, options), tokensIn, tokensOut };
}
