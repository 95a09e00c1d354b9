import { abortable } from '../abortable';
import { AiFailed, type LanguageModel, type Prompt } from '../languageModel';
import type { ModelSettings, Terminal } from '../settings';
import type { ChatReply } from './chunks';
import { nextConcession, refusesKey, type Concession } from './dialect';
import type { Peer } from './peer';
import { writeLine } from './remoteLine';
import { askForOdds } from './remoteOdds';
import { isOutside, NO_ANSWER, NO_SUCH_MODEL, watchServer, WRONG_KEY } from './serverWatch';
import type { ChatRequest, Patience } from './streamChat';

const PATIENCE: Patience = { firstTokenMs: 240_000, nextTokenMs: 60_000 };
const OUTSIDE_CONCURRENCY = 4;
/** Servers count thinking against the reply's token limit. */
const THINKING_TOKENS = 4000;
/** OpenAI's refusal when thinking has used up the limit. */
const LIMIT_REACHED = 'output limit was reached';

const GREETING: ChatRequest = {
  step: 'probe',
  messages: [{ role: 'user', content: 'Reply with OK.' }],
  maxTokens: 16,
  temperature: 0,
};

export function createRemoteModel(
  settings: ModelSettings & { baseUrl: string },
  terminal: Terminal,
  patience = PATIENCE,
): LanguageModel {
  const { apiKey } = settings;
  const baseUrl = settings.baseUrl.replace(/\/+$/, '');
  const closing = new AbortController();
  const habits: Peer['habits'] = { thinks: false };
  let agreed: Concession[] = [];
  const server = watchServer({ ...settings, baseUrl }, terminal, closing.signal, () =>
    chat({ ...GREETING, signal: closing.signal }),
  );

  async function chat(request: ChatRequest, concessions = agreed): Promise<ChatReply> {
    const { streamChat } = await import('./streamChat');
    const { thinks } = habits;
    const outcome = await streamChat(
      { baseUrl, apiKey, model: server.model(), concessions, patience },
      { ...request, maxTokens: request.maxTokens + (thinks ? THINKING_TOKENS : 0) },
    );
    const lostInThought =
      outcome.kind === 'refused'
        ? outcome.body.includes(LIMIT_REACHED)
        : outcome.kind === 'replied' && outcome.lostInThought;
    if (lostInThought && !thinks) {
      habits.thinks = true;
      return chat(request, concessions);
    }
    switch (outcome.kind) {
      case 'replied':
        agreed = concessions;
        return outcome.reply;
      case 'unreachable':
        return server.becomeUnavailable(NO_ANSWER);
      case 'stalled':
        throw new AiFailed('modelFailed', `The model server stalled in the ${request.step} step.`);
    }
    const { status, body } = outcome;
    if (refusesKey(status, body)) server.becomeUnavailable(WRONG_KEY);
    // OpenAI answers 403 where a model gives no log probabilities.
    const negotiable = status === 400 || status === 422 || body.includes('logprobs');
    const concession = negotiable && nextConcession(body, concessions);
    if (concession) return chat(request, [...concessions, concession]);
    if (status === 403) server.becomeUnavailable(WRONG_KEY);
    if (status === 404) server.becomeUnavailable(NO_SUCH_MODEL);
    throw new AiFailed(
      'modelFailed',
      `The model server answered ${status} in the ${request.step} step.`,
    );
  }

  function whenReady<Request extends Prompt, Reply>(
    answer: (peer: Peer, request: Request) => Promise<Reply>,
  ): (request: Request) => Promise<Reply> {
    return async (request) => {
      const signal = AbortSignal.any([closing.signal, request.signal ?? []].flat());
      await abortable(server.ready(), signal);
      return answer({ isLlamaCpp: server.isLlamaCpp(), habits, chat }, { ...request, signal });
    };
  }

  return {
    // A server on this machine most likely works on one request at a time.
    concurrency:
      settings.concurrency ?? (isOutside(baseUrl, settings.model) ? OUTSIDE_CONCURRENCY : 1),
    ready: server.ready,
    status: server.status,
    write: whenReady(writeLine),
    odds: whenReady(askForOdds),
    async close() {
      closing.abort(new AiFailed('judgeUnavailable', 'The model was closed.'));
    },
  };
}
