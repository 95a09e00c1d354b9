import { setImmediate as nextTurn } from 'node:timers/promises';
import { abortable } from './abortable';
import {
  AiFailed,
  type LanguageModel,
  type LineRequest,
  type OddsRequest,
  type Prompt,
  type Usage,
} from './languageModel';
import { toOdds } from './probabilities';
import { readLine } from './readLine';

/** A step asks one kind of question, so its script reads only that kind's fields. */
export type ScriptedRequest = LineRequest & OddsRequest;

/** Gives each step's reply, or a promise of it: the text after the opening, or a weight per option. */
export type Script = Record<string, (request: ScriptedRequest) => unknown>;

export interface ScriptedModel extends LanguageModel {
  /** Makes the next `count` replies malformed. */
  spoilNext(count: number): void;
  /** Returns a function that stops the listening. */
  onRequest(listener: (request: ScriptedRequest) => void): () => void;
  /** Pauses the replies to one step, or to all, until the returned function is called. */
  hold(step?: string): () => void;
  setAvailable(available: boolean): void;
}

const CHARACTERS_PER_TOKEN = 4;

export async function scriptedReply(script: Script, request: Prompt): Promise<unknown> {
  const reply = script[request.step];
  if (!reply) throw new Error(`The script has no reply for the ${request.step} step.`);
  return reply(request as ScriptedRequest);
}

function estimateUsage({ messages }: Prompt, reply: string): Usage {
  const prompt = messages.map(({ content }) => content).join('');
  return {
    tokensIn: Math.ceil(prompt.length / CHARACTERS_PER_TOKEN),
    tokensOut: Math.ceil(reply.length / CHARACTERS_PER_TOKEN),
  };
}

/** Serves only tests and the labelled stand-in. */
export function createScriptedModel(script: Script, concurrency = 8): ScriptedModel {
  const listeners = new Set<(request: ScriptedRequest) => void>();
  const holds = new Set<{ step: string | undefined; released: Promise<void> }>();
  let spoiled = 0;
  let available = true;

  async function ready(): Promise<void> {
    if (!available) throw new AiFailed('judgeUnavailable', 'The scripted model is switched off.');
  }

  /** Null for a reply that is spoiled. */
  async function answer(request: Prompt): Promise<unknown> {
    await ready();
    for (const listener of listeners) listener(request as ScriptedRequest);
    for (const { step = request.step, released } of holds) {
      if (step === request.step) await abortable(released, request.signal);
    }
    const spoil = spoiled > 0;
    if (spoil) spoiled--;
    const reply = spoil ? null : await scriptedReply(script, request);
    await nextTurn();
    request.signal?.throwIfAborted();
    return reply;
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

    async write(request) {
      const reply = await answer(request);
      const text = typeof reply === 'string' ? reply : '';
      return { ...readLine(request, text, true), ...estimateUsage(request, text) };
    },

    async odds(request) {
      const reply = await answer(request);
      const readable = Array.isArray(reply) && reply.length === request.options.length;
      return { odds: readable ? toOdds(reply) : null, ...estimateUsage(request, '') };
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
