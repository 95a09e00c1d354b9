import type { JsonSchema } from '../jsonSchema';
import { openingsOf } from '../openings';

const STRING_OR_PUNCTUATION = /"((?:[^"\\]|\\[^]?)*)("?)|[{}[\],:]/g;

interface Level {
  schema: JsonSchema | undefined;
  /** How many of its fields are finished. */
  finished: number;
  atKey: boolean;
}

function currentField({ schema, finished }: Level): [string, JsonSchema] | undefined {
  return Object.entries(schema?.properties ?? {})[finished];
}

/** When a reply stands inside a key or a prescribed opening: the ways in which that can go on. */
export function dueWords(root: JsonSchema, soFar: string): string[] {
  const levels: Level[] = [];
  for (const [token, written = '', closingQuote] of soFar.matchAll(STRING_OR_PUNCTUATION)) {
    const level = levels.at(-1);
    const [key, field] = (level && currentField(level)) ?? [];
    const value = level ? (level.schema?.items ?? field) : root;
    if (token === '{' || token === '[') levels.push({ schema: value, finished: 0, atKey: true });
    else if (token === '}' || token === ']') levels.pop();
    else if (level && token === ':') level.atKey = false;
    else if (level && token === ',')
      Object.assign(level, { finished: level.finished + 1, atKey: true });
    else if (!closingQuote) {
      const texts = key && level?.atKey ? [key] : openingsOf(value?.pattern);
      const unfinished = texts.filter((text) => text.startsWith(written) && text !== written);
      return unfinished.map((text) => text.slice(written.length));
    }
  }
  return [];
}
