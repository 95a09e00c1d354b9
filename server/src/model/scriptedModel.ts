import { setImmediate as nextTurn } from 'node:timers/promises';
import { abortable } from './abortable';
import { AiFailed, type LanguageModel, type ModelRequest } from './languageModel';

/** A reply for each step: an object, a promise of one, or a string to be sent as it is. */
export type Script = Record<string, (request: ModelRequest) => unknown>;

export interface ScriptedModel extends LanguageModel {
  /** Makes the next `count` replies malformed. */
  spoilNext(count: number): void;
  /** Returns a function that stops the listening. */
  onRequest(listener: (request: ModelRequest) => void): () => void;
  /** Pauses the replies to one step, or to all, until the returned function is called. */
  hold(step?: string): () => void;
  setAvailable(available: boolean): void;
}

const MALFORMED_REPLY = '{"verdict": [not JSON';
const STREAMED_PIECES = 8;
const CHARACTERS_PER_TOKEN = 4;

export async function scriptedText(script: Script, request: ModelRequest): Promise<string> {
  const write = script[request.step];
  if (!write) throw new Error(`The script has no reply for the ${request.step} step.`);
  const reply = await write(request);
  return typeof reply === 'string' ? reply : JSON.stringify(reply);
}

/** Serves only tests and the labelled stand-in. */
export function createScriptedModel(script: Script, concurrency = 8): ScriptedModel {
  const listeners = new Set<(request: ModelRequest) => void>();
  const holds = new Set<{ step: string | undefined; released: Promise<void> }>();
  let spoiled = 0;
  let available = true;

  async function ready(): Promise<void> {
    if (!available) throw new AiFailed('judgeUnavailable', 'The scripted model is switched off.');
  }

  return {
    concurrency,
    ready,
    status: () => ({
      state: available ? 'ready' : 'unavailable',
      name: 'scripted stand-in',
      progress: null,
      outside: false,
    }),

    async generate(request) {
      await ready();
      for (const listener of listeners) listener(request);
      for (const { step = request.step, released } of holds) {
        if (step === request.step) await abortable(released, request.signal);
      }
      const spoil = spoiled > 0;
      if (spoil) spoiled--;
      const text = spoil ? MALFORMED_REPLY : await scriptedText(script, request);
      for (let piece = 1; piece <= STREAMED_PIECES; piece++) {
        await nextTurn();
        request.signal?.throwIfAborted();
        request.onText?.(text.slice(0, Math.ceil((text.length * piece) / STREAMED_PIECES)));
      }
      const prompt = request.messages.map((message) => message.content).join('');
      return {
        text,
        complete: text !== '',
        tokensIn: Math.ceil(prompt.length / CHARACTERS_PER_TOKEN),
        tokensOut: Math.ceil(text.length / CHARACTERS_PER_TOKEN),
      };
    },

    spoilNext(count) {
      spoiled = count;
    },

    onRequest(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    hold(step) {
      let release: () => void;
      const hold = { step, released: new Promise<void>((resolve) => (release = resolve)) };
      holds.add(hold);
      return () => {
        holds.delete(hold);
        release();
      };
    },

    setAvailable(next) {
      available = next;
    },

    async close() {
      listeners.clear();
    },
  };
}
