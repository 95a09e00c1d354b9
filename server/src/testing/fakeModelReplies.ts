import type { ChatMessage } from '../model/languageModel';
import { scriptedReply, type Script } from '../model/scriptedModel';

export interface ChatBody extends Record<string, unknown> {
  messages: ChatMessage[];
  max_tokens: number;
  temperature: number;
}

interface Candidate {
  token: string;
  logprob: number;
}

export interface ReplyToken extends Candidate {
  top_logprobs: Candidate[];
}

const FIGURE = ': <number>%';

function plainTokens(text: string): ReplyToken[] {
  return (text.match(/.{1,8}/gsu) ?? []).map((token) => ({
    token,
    logprob: 0,
    top_logprobs: [
      { token, logprob: 0 },
      { token: '?', logprob: -20 },
    ],
  }));
}

function choiceToken(options: string[], weights: number[], total: number): ReplyToken {
  const top_logprobs = options
    .map((token, n) => ({ token, logprob: Math.log((weights[n] ?? 0) / total) }))
    .sort((a, b) => b.logprob - a.logprob);
  return { ...(top_logprobs[0] as Candidate), top_logprobs };
}

/** Reads the form that the request asks for, and puts the script's answer in it, as a model would. */
export async function replyTokens(
  script: Script,
  step: string,
  { messages, max_tokens: maxTokens, temperature, seed }: ChatBody,
): Promise<ReplyToken[]> {
  if (step === 'probe') return plainTokens('OK');
  const { role, content = '' } = messages.at(-1) ?? {};
  const toRepeat = /go on from them:\n([^]*)$/.exec(content)?.[1] ?? '';
  const opening = role === 'assistant' ? content : toRepeat;
  const form = /^[^]*nothing else:\n([^]*)$/.exec(content)?.[1] ?? 'Yes\nNo';
  const options = form.replaceAll(FIGURE, '').split('\n');
  const request = { step, messages, opening, options, maxTokens, temperature, seed };
  const reply = await scriptedReply(script, request);

  if (typeof reply === 'string') return plainTokens(toRepeat + reply);
  if (!Array.isArray(reply)) return plainTokens(JSON.stringify(reply));
  const weights = reply as number[];
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  if (!form.includes(FIGURE)) return [choiceToken(options, weights, total)];
  const percents = weights.map((weight) => Math.round((100 * weight) / total));
  return plainTokens(options.map((option, n) => `${option}: ${percents[n]}%`).join('\n'));
}
