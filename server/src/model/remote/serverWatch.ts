import type { ModelStatus } from '@couple-verdict/contract';
import * as z from 'zod';
import { isLoopbackUrl } from '../../platform/addresses';
import { AiFailed } from '../languageModel';
import { publicName, type ModelSettings, type Terminal } from '../settings';
import { refusesKey } from './dialect';

export const NO_ANSWER = 'does not answer. Start it, or correct LLM_BASE_URL';
export const WRONG_KEY = 'refused the key. Correct LLM_API_KEY';
export const NO_SUCH_MODEL =
  'has no such model. Check LLM_MODEL, and that LLM_BASE_URL ends in /v1';

const PROBE_TIMEOUT_MS = 10_000;
const PROBE_FRESH_MS = 5000;

const modelListSchema = z.object({
  data: z.array(z.object({ id: z.string(), owned_by: z.unknown().optional() })),
});
const ollamaListSchema = z.object({
  models: z.array(z.object({ name: z.string(), remote_host: z.string().optional() })),
});

/** Follows whether a model server can be used, and tells the terminal when that changes. */
export interface ServerWatch {
  model(): string;
  isLlamaCpp(): boolean;
  status(): ModelStatus;
  ready(): Promise<void>;
  becomeUnavailable(problem: string): never;
}

/** A local Ollama hands the models that it names `…:cloud` or `…-cloud` to its own service. */
export function isOutside(baseUrl: string, model = ''): boolean {
  return !isLoopbackUrl(baseUrl) || /[:-]cloud$/i.test(model);
}

/** A copy of a cloud model can have any name, and only Ollama's own list shows where it runs. */
async function isRelayedByOllama(baseUrl: string, model: string): Promise<boolean> {
  const list = await fetch(new URL('api/tags', baseUrl), {
    signal: AbortSignal.timeout(PROBE_TIMEOUT_MS),
  })
    .then((response) => response.json())
    .catch(() => null);
  const names = [model, `${model}:latest`].map((name) => name.toLowerCase());
  const models = ollamaListSchema.safeParse(list).data?.models ?? [];
  return models.some(({ name, remote_host }) => remote_host && names.includes(name.toLowerCase()));
}

/** `tryChat` sends a request with no user's text in it. */
export function watchServer(
  settings: ModelSettings & { baseUrl: string },
  terminal: Terminal,
  closed: AbortSignal,
  tryChat: () => Promise<unknown>,
): ServerWatch {
  const { baseUrl, apiKey } = settings;
  const { origin } = new URL(baseUrl);
  let model = settings.model ?? '';
  let state: ModelStatus['state'] = 'loading';
  let llamaCpp = false;
  let relayed = false;
  let chatRefused = false;
  let probing: Promise<void> | undefined;
  let probedAt = 0;
  let lastLine: string | undefined;

  function tell(line: string): void {
    if (line !== lastLine && !closed.aborted) terminal(line);
    lastLine = line;
  }

  function becomeUnavailable(problem: string): never {
    state = 'unavailable';
    chatRefused ||= problem === WRONG_KEY || problem === NO_SUCH_MODEL;
    tell(`The judge is unavailable: the model server at ${origin} ${problem}.`);
    throw new AiFailed('judgeUnavailable', `The model server ${problem}.`);
  }

  async function listModels(): Promise<z.infer<typeof modelListSchema>['data']> {
    const response = await fetch(`${baseUrl}/models`, {
      headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
      signal: AbortSignal.timeout(PROBE_TIMEOUT_MS),
    }).catch(() => becomeUnavailable(NO_ANSWER));
    const body: unknown = await response.json().catch(() => null);
    // Other refusals prove nothing: a server may have no list, or a key no right to read it.
    if (refusesKey(response.status, JSON.stringify(body))) becomeUnavailable(WRONG_KEY);
    if (response.status >= 500) becomeUnavailable(`is not ready (${response.status}). See its log`);
    return modelListSchema.safeParse(body).data?.data ?? [];
  }

  async function checkServer(): Promise<void> {
    const listed = await listModels();
    const only = listed.length === 1 ? listed[0]?.id : undefined;
    model =
      settings.model ?? only ?? becomeUnavailable('does not list exactly one model. Set LLM_MODEL');
    llamaCpp = listed.some(({ owned_by }) => owned_by === 'llamacpp');
    if (!llamaCpp && !isOutside(baseUrl, model))
      relayed ||= await isRelayedByOllama(baseUrl, model);
    // Some servers show their list to anyone, so only a chat shows that a refusal has ended.
    if (chatRefused) await tryChat();
    chatRefused = false;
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
    if (closed.aborted || Date.now() - probedAt < PROBE_FRESH_MS) return;
    // A failure is already in the state and on the terminal.
    probe().catch(() => undefined);
  }

  refreshStatus();

  return {
    model: () => model,
    isLlamaCpp: () => llamaCpp,
    becomeUnavailable,
    status() {
      refreshStatus();
      const outside = relayed || isOutside(baseUrl, model);
      return { state, name: publicName(model), progress: null, outside };
    },
    async ready() {
      // A probe that began before this request may have missed the server's return.
      if (state !== 'ready') await (probing?.catch(probe) ?? probe());
    },
  };
}
