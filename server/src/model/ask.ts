import type * as z from 'zod';
import { toStrictJsonSchema, type JsonSchema } from './jsonSchema';
import {
  AiFailed,
  type ChatMessage,
  type LanguageModel,
  type ModelReply,
  type ModelRequest,
  type Odds,
} from './languageModel';
import { settleOdds } from './odds';
import { readFinishedFields, readObject } from './readReply';
import { tidyEndings } from './tidyEndings';

/** Fields that the model has finished, cleaned but not yet validated. */
export type FinishedFields<T> = { [Key in keyof T]?: unknown };

export interface Question<T> extends Omit<ModelRequest, 'schema' | 'onText'> {
  schema: z.ZodType<T>;
  /** Says what is wrong with a reply that fits the schema, in words for the model, or null. */
  check?: (value: T) => string | null;
  /** The same for the fields finished so far. A fault there stops the reply at once. */
  checkEarly?: (fields: FinishedFields<T>) => string | null;
  /** Called when another top-level field is finished. A retry starts over with `{}`. */
  onPartial?: (fields: FinishedFields<T>) => void;
}

export interface Answer<T> {
  value: T;
  /** With `graded`, one for each graded value, in order. */
  odds: Odds[];
  /** Both count a retry too. */
  tokensIn: number;
  tokensOut: number;
}

/** `reason` goes back to the model and may quote it; only `kind` may be logged. */
interface Fault {
  kind: 'incomplete' | 'not JSON' | 'off schema' | 'failed its check';
  reason: string;
}

const ISSUES_TOLD = 5;

function examine<T>(
  reply: ModelReply,
  { schema, check, checkEarly }: Question<T>,
  jsonSchema: JsonSchema,
): { value: T; written: unknown } | Fault {
  if (!reply.complete) return { kind: 'incomplete', reason: 'It was empty or cut off. Be brief.' };
  const written = readObject(reply.text);
  if (!written) return { kind: 'not JSON', reason: 'It was not one valid JSON object.' };
  const parsed = schema.safeParse(tidyEndings(written, jsonSchema));
  if (!parsed.success) {
    const issues = parsed.error.issues.slice(0, ISSUES_TOLD);
    const reason = issues.map(({ path, message }) => `${path.join('.')}: ${message}.`).join(' ');
    return { kind: 'off schema', reason };
  }
  const reason = checkEarly?.(parsed.data as FinishedFields<T>) ?? check?.(parsed.data);
  return reason ? { kind: 'failed its check', reason } : { value: parsed.data, written };
}

/** Extends the last user turn, since some chat templates refuse two in a row. */
function withCorrection(messages: ChatMessage[], reason: string): ChatMessage[] {
  const correction = `Your last reply was rejected. ${reason} Reply again, with only the JSON object.`;
  const last = messages.at(-1);
  return last?.role === 'user'
    ? messages.with(-1, { role: 'user', content: `${last.content}\n\n${correction}` })
    : [...messages, { role: 'user', content: correction }];
}

function watchFields<T>(
  onPartial: (fields: FinishedFields<T>) => void,
  jsonSchema: JsonSchema,
): (soFar: string) => void {
  let told = 0;
  return (soFar) => {
    const fields = readFinishedFields(soFar);
    const finished = Object.keys(fields).length;
    if (finished <= told) return;
    told = finished;
    onPartial(tidyEndings(fields, jsonSchema) as FinishedFields<T>);
  };
}

/** Gets one valid object from the model. An invalid reply is retried once, with the reason. */
export async function ask<T>(model: LanguageModel, question: Question<T>): Promise<Answer<T>> {
  const { schema, check, checkEarly, onPartial, ...request } = question;
  const jsonSchema = toStrictJsonSchema(schema);
  const usage = { tokensIn: 0, tokensOut: 0 };

  async function attempt(messages: ChatMessage[]): Promise<Answer<T> | Fault> {
    request.signal?.throwIfAborted();
    const giveUp = new AbortController();
    const signal = AbortSignal.any([giveUp.signal, request.signal ?? []].flat());
    function onFields(fields: FinishedFields<T>): void {
      const reason = checkEarly?.(fields);
      if (reason) giveUp.abort(reason);
      else onPartial?.(fields);
    }
    const onText = (onPartial ?? checkEarly) && watchFields(onFields, jsonSchema);
    const reply = await model
      .generate({ ...request, messages, schema: jsonSchema, onText, signal })
      .catch((error: unknown): Fault => {
        if (typeof error !== 'string' || error !== giveUp.signal.reason) throw error;
        return { kind: 'failed its check', reason: error };
      });
    if ('kind' in reply) return reply;
    usage.tokensIn += reply.tokensIn;
    usage.tokensOut += reply.tokensOut;
    const result = examine(reply, question, jsonSchema);
    if ('kind' in result) return result;
    const odds = request.graded ? settleOdds(result.written, jsonSchema, reply.odds) : [];
    return { value: result.value, odds, ...usage };
  }

  const first = await attempt(request.messages);
  if ('value' in first) return first;
  onPartial?.({});
  const second = await attempt(withCorrection(request.messages, first.reason));
  if ('value' in second) return second;
  throw new AiFailed(
    'modelFailed',
    `Two invalid replies to the ${request.step} step: ${first.kind}, then ${second.kind}.`,
  );
}
