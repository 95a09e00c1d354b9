import type { ModelStatus } from '@couple-verdict/contract';
import { abortable } from '../abortable';
import { findModelFile, isAddress, modelName, type DownloadSettings } from '../download/modelFile';
import { AiFailed, type Embed, type LanguageModel, type Prompt } from '../languageModel';
import { DEFAULT_MODEL, EMBEDDING_MODEL, type ModelSettings, type Terminal } from '../settings';
import type { Engine } from './engine';

const WAYS_OUT =
  'set LLM_MODEL to another hf: address or a GGUF file, or set LLM_BASE_URL to an OpenAI-compatible server';

function firstLine(error: unknown): string {
  return (error instanceof Error ? error.message : String(error)).replace(/\.?(\n.*)?$/s, '');
}

export function createEmbeddedModel(
  { model: source = DEFAULT_MODEL, threads, concurrency = 1 }: ModelSettings,
  terminal: Terminal,
  download: DownloadSettings = {},
): LanguageModel {
  const name = modelName(source);
  const hasEmbedder = /smollm3/i.test(name);
  const closing = new AbortController();
  let state: ModelStatus['state'] = 'loading';
  let progress: number | null = null;
  let engine: Promise<Engine> | undefined;
  let lastComplaint: string | undefined;

  function explain(error: unknown, wanted: string, file: string | undefined): string {
    const [problem, check] = file
      ? ['could not be loaded', `that ${file} is a whole GGUF model and fits in memory`]
      : isAddress(wanted)
        ? ['could not be downloaded', 'the address, the network and the free disk space']
        : ['could not be found', 'the path'];
    return `The judge is unavailable: ${modelName(wanted)} ${problem} (${firstLine(error)}). Check ${check}, or ${WAYS_OUT}. The next AI request tries again.`;
  }

  function fetchFile(wanted: string): Promise<string> {
    return findModelFile(wanted, download, {
      terminal,
      signal: closing.signal,
      onProgress: (fraction) => (progress = fraction),
    }).finally(() => (progress = null));
  }

  async function load(): Promise<Engine> {
    state = 'loading';
    let wanted = EMBEDDING_MODEL;
    let file: string | undefined;
    try {
      const embedderPath = hasEmbedder ? await fetchFile(wanted) : undefined;
      wanted = source;
      file = await fetchFile(wanted);
      const { loadEngine } = await import('./engine');
      const loaded = await loadEngine(file, { threads, concurrency, embedderPath }, closing.signal);
      state = 'ready';
      terminal(`The judge is ready: ${name}`);
      return loaded;
    } catch (error) {
      state = 'unavailable';
      engine = undefined;
      const complaint = explain(error, wanted, file);
      if (complaint !== lastComplaint && !closing.signal.aborted) terminal(complaint);
      lastComplaint = complaint;
      throw new AiFailed('judgeUnavailable', 'The embedded model could not be had.');
    }
  }

  async function loadedEngine(): Promise<Engine> {
    closing.signal.throwIfAborted();
    return (engine ??= load());
  }

  function whenLoaded<Request extends Omit<Prompt, 'messages'>, Reply>(
    method: (loaded: Engine) => (request: Request) => Promise<Reply>,
  ): (request: Request) => Promise<Reply> {
    return async (request) => {
      const signal = AbortSignal.any([closing.signal, request.signal ?? []].flat());
      const answer = method(await abortable(loadedEngine(), signal));
      try {
        return await answer({ ...request, signal });
      } catch (error) {
        signal.throwIfAborted();
        if (error instanceof AiFailed) throw error;
        // The engine's own message can quote the text that it was working on.
        throw new AiFailed('modelFailed', `The engine failed in the ${request.step} step.`);
      }
    };
  }

  // A failure is already on the terminal, and the next request tries again.
  loadedEngine().catch(() => undefined);

  return {
    concurrency,
    status: () => ({ state, name, progress, outside: false }),
    async ready() {
      await loadedEngine();
    },
    write: whenLoaded((loaded) => loaded.write),
    odds: whenLoaded((loaded) => loaded.odds),
    embed: hasEmbedder ? whenLoaded((loaded) => loaded.embed as Embed) : undefined,
    async close() {
      closing.abort(new AiFailed('judgeUnavailable', 'The model was closed.'));
      const loaded = await engine?.catch(() => undefined);
      await loaded?.close();
    },
  };
}
