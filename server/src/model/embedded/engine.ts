import { availableParallelism } from 'node:os';
import { getLlama, LlamaLogLevel, type LlamaContextSequence, type Token } from 'node-llama-cpp';
import { abortable } from '../abortable';
import type { LanguageModel, Prompt } from '../languageModel';
import { CONTEXT_TOKENS } from '../settings';
import { readOdds, writeLine } from './answers';
import { loadEmbedder } from './embedder';
import { createPrompter } from './prompt';

export type Engine = Pick<LanguageModel, 'write' | 'odds' | 'embed' | 'close'>;

interface EngineSettings {
  threads?: number;
  concurrency: number;
  embedderPath?: string;
}

function sharedPrefix(sequence: LlamaContextSequence, prompt: Token[]): number {
  return sequence.compareContextTokens(prompt).firstDifferentIndex;
}

export async function loadEngine(
  modelPath: string,
  { threads, concurrency, embedderPath }: EngineSettings,
  signal: AbortSignal,
): Promise<Engine> {
  const llama = await getLlama({
    build: 'never',
    progressLogs: false,
    // llama.cpp's messages can quote a token, which can come from a story.
    logLevel: LlamaLogLevel.disabled,
    maxThreads: threads,
  });
  // One core stays free for HTTP.
  const cores = threads ?? Math.max(1, Math.min(llama.cpuMathCores, availableParallelism() - 1));
  try {
    const model = await llama.loadModel({
      modelPath,
      loadSignal: signal,
      gpuLayers: { fitContext: { contextSize: CONTEXT_TOKENS * concurrency } },
    });
    const context = await model.createContext({
      contextSize: Math.min(CONTEXT_TOKENS, model.trainContextSize),
      sequences: concurrency,
      // With it, a token's odds depend on the size of its batch, and so on what was asked before.
      flashAttention: false,
      threads: cores,
    });
    const embed = embedderPath ? await loadEmbedder(llama, embedderPath, cores) : undefined;
    const toPrompt = createPrompter(model);
    const idle = Array.from({ length: concurrency }, () => context.getSequence());
    const running = new Set<Promise<unknown>>();

    /** Waits for a free sequence, and takes the one that has read most of the prompt already. */
    async function run<Request extends Prompt, Reply>(
      answer: (sequence: LlamaContextSequence, prompt: Token[], request: Request) => Promise<Reply>,
      request: Request,
      opening?: string,
    ): Promise<Reply> {
      const prompt = toPrompt(request.messages, opening);
      while (idle.length === 0) await abortable(Promise.race(running), request.signal);
      request.signal?.throwIfAborted();
      idle.sort((a, b) => sharedPrefix(a, prompt) - sharedPrefix(b, prompt));
      const sequence = idle.pop() as LlamaContextSequence;
      const reply = answer(sequence, prompt, request);
      const released = Promise.allSettled([reply]).then(() => {
        running.delete(released);
        idle.unshift(sequence);
      });
      running.add(released);
      return reply;
    }

    return {
      // A word's token holds the space before it, so a prompt that ends in one derails the reply.
      write: (request) => run(writeLine, request, request.opening.trimEnd()),
      odds: (request) => run(readOdds, request),
      embed,
      async close() {
        await Promise.all(running);
        await llama.dispose();
      },
    };
  } catch (error) {
    await llama.dispose();
    throw error;
  }
}
