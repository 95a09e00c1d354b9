import type { JsonSchema } from './jsonSchema';

/** Shorter strings are codes, such as a time of day, which often fill their limit exactly. */
const SHORTEST_PROSE_LIMIT = 30;
/** A string is closed early when its next word would not fit, and late after a long opening. */
const SLACK = 8;
const FINISHED = /[.!?…。]['"’”)]?$/;
const WHOLE_SENTENCES = /^.*[.!?…。]['"’”)]?(?=\s)/s;
const WHOLE_WORDS = /^.*[^\s,;:](?=[,;:]?\s)/s;

function tidyEnding(text: string, { minLength = 0, maxLength = 0 }: JsonSchema): string {
  const filled = Math.abs(Array.from(text).length - maxLength) <= SLACK;
  if (maxLength < SHORTEST_PROSE_LIMIT || !filled || FINISHED.test(text)) return text;
  const enough = Math.max(minLength, maxLength / 3);
  const fitting = text.slice(0, maxLength);
  const sentences = WHOLE_SENTENCES.exec(fitting)?.[0] ?? '';
  if (sentences.length >= enough) return sentences;
  const words = WHOLE_WORDS.exec(fitting)?.[0] ?? '';
  return words.length >= enough ? `${words}…` : text;
}

/**
 * Every engine that enforces `maxLength` closes a full string wherever it stands, even mid-word.
 * This takes such strings back to their last whole sentence, or else their last whole word.
 */
export function tidyEndings(value: unknown, schema: JsonSchema | undefined): unknown {
  if (!schema || value === null) return value;
  if (schema.anyOf) return schema.anyOf.reduce(tidyEndings, value);
  if (typeof value === 'string') return tidyEnding(value, schema);
  if (Array.isArray(value)) return value.map((item) => tidyEndings(item, schema.items));
  if (typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, tidyEndings(item, schema.properties?.[key])]),
  );
}
