import type { ModelStatus } from '@couple-verdict/contract';
import * as z from 'zod';
import { isLoopbackUrl } from '../../platform/addresses';
import { abortable } from '../abortable';
import { AiFailed, type LanguageModel, type ModelReply, type ModelRequest } from '../languageModel';
import { publicName, type ModelSettings, type Terminal } from '../settings';
import { nextConcession, type Concession } from './dialect';
import type { Patience } from './streamReply';

const PATIENCE: Patience = { firstTokenMs: 240_000, nextTokenMs: 60_000 };
const PROBE_TIMEOUT_MS = 10_000;
const PROBE_FRESH_MS = 5000;
const OUTSIDE_CONCURRENCY = 4;

const NO_ANSWER = 'does not answer. Start it, or correct LLM_BASE_URL';
const WRONG_KEY = 'refused the key. Correct LLM_API_KEY';
const NO_SUCH_MODEL = 'has no such model. Check LLM_MODEL, and that LLM_BASE_URL ends in /v1';

const modelListSchema = z.object({ data: z.array(z.object({ id: z.string() })) });

export function isOutside(baseUrl: string): boolean {
  return !isLoopbackUrl(baseUrl);
}

export function createRemoteModel(
  settings: ModelSettings & { baseUrl: string },
  terminal: Terminal,
  patience = PATIENCE,
): LanguageModel {
  const { apiKey } = settings;
  const baseUrl = settings.baseUrl.replace(/\/+$/, '');
  const { origin } = new URL(baseUrl);
  const outside = isOutside(baseUrl);
  const closing = new AbortController();
  let model = settings.model ?? '';
  let state: ModelStatus['state'] = 'loading';
  let agreed: Concession[] = [];
  let thinks = false;
  let probing: Promise<void> | undefined;
  let probedAt = 0;
  let lastLine: string | undefined;

  function tell(line: string): void {
    if (line !== lastLine && !closing.signal.aborted) terminal(line);
    lastLine = line;
  }

  function becomeUnavailable(problem: string): never {
    state = 'unavailable';
    tell(`The judge is unavailable: the model server at ${origin} ${problem}.`);
    throw new AiFailed('judgeUnavailable', `The model server ${problem}.`);
  }

  async function checkServer(): Promise<void> {
    const response = await fetch(`${baseUrl}/models`, {
      headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
      signal: AbortSignal.timeout(PROBE_TIMEOUT_MS),
    }).catch(() => becomeUnavailable(NO_ANSWER));
    const listed = modelListSchema.safeParse(await response.json().catch(() => null)).data?.data;
    // Other refusals prove nothing: a server may have no list, or a key no right to read it.
    if (response.status === 401) becomeUnavailable(WRONG_KEY);
    if (response.status >= 500) becomeUnavailable(`is not ready (${response.status}). See its log`);
    if (!settings.model) {
      const only = listed?.length === 1 ? listed[0] : undefined;
      model = only?.id ?? becomeUnavailable('does not list exactly one model. Set LLM_MODEL');
    }
    state = 'ready';
    tell(`The judge is ready: ${publicName(model)} at ${origin}`);
  }

  function probe(): Promise<void> {
    return (probing ??= checkServer().finally(() => {
      probing = undefined;
      probedAt = Date.now();
    }));
  }

  function refreshStatus(): void {
    if (closing.signal.aborted || Date.now() - probedAt < PROBE_FRESH_MS) return;
    // A failure is already in the state and on the terminal.
    probe().catch(() => undefined);
  }

  async function ready(): Promise<void> {
    // A probe that began before this request may have missed the server's return.
    if (state !== 'ready') await (probing?.catch(probe) ?? probe());
  }

  async function send(request: ModelRequest, concessions: Concession[]): Promise<ModelReply> {
    const { streamReply } = await import('./streamReply');
    const connection = { baseUrl, apiKey, model, concessions, patience, thinks };
    const outcome = await streamReply(connection, request);
    switch (outcome.kind) {
      case 'replied':
        agreed = concessions;
        return outcome.reply;
      case 'lostInThought':
        thinks = true;
        return send(request, concessions);
      case 'unreachable':
        return becomeUnavailable(NO_ANSWER);
      case 'stalled':
        throw new AiFailed('modelFailed', `The model server stalled in the ${request.step} step.`);
    }
    const { status, body } = outcome;
    // OpenAI answers 403 where a model gives no log probabilities.
    const negotiable = status === 400 || status === 422 || body.includes('logprobs');
    const concession = negotiable && nextConcession(body, concessions);
    if (concession) return send(request, [...concessions, concession]);
    if (status === 401 || status === 403) becomeUnavailable(WRONG_KEY);
    if (status === 404) becomeUnavailable(NO_SUCH_MODEL);
    throw new AiFailed(
      'modelFailed',
      `The model server answered ${status} in the ${request.step} step.`,
    );
  }

  refreshStatus();

  return {
    // A server on this machine most likely works on one request at a time.
    concurrency: settings.concurrency ?? (outside ? OUTSIDE_CONCURRENCY : 1),
    ready,
    status() {
      refreshStatus();
      return { state, name: publicName(model), progress: null, outside };
    },
    async generate(request) {
      const signal = AbortSignal.any([closing.signal, request.signal ?? []].flat());
      await abortable(ready(), signal);
      return send({ ...request, signal }, agreed);
    },
    async close() {
      closing.abort(new AiFailed('judgeUnavailable', 'The model was closed.'));
    },
  };
}
