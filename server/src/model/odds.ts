import { gradeOptions, type JsonSchema } from './jsonSchema';
import type { Odds } from './languageModel';
import { fromOpeningBrace } from './readReply';

interface Grade {
  path: string;
  chosen: string;
  options: string[];
}

function findGrades(value: unknown, schema: JsonSchema | undefined, path = ''): Grade[] {
  if (!schema) return [];
  const options = gradeOptions(schema);
  if (options && typeof value === 'string') return [{ path, chosen: value, options }];
  if (typeof value !== 'object' || value === null) return [];
  const children = value as Record<string, unknown>;
  return Object.keys(schema.properties ?? children).flatMap((key) =>
    findGrades(children[key], schema.items ?? schema.properties?.[key], `${path}/${key}`),
  );
}

function pathsOfDigits(value: unknown, path = ''): string[] {
  if (typeof value === 'string') return /^\d$/.test(value) ? [path] : [];
  return Object.entries(value ?? {}).flatMap(([key, item]) =>
    pathsOfDigits(item, `${path}/${key}`),
  );
}

function normalise({ chosen, options }: Grade, given: Odds = {}): Odds {
  const total = options.reduce((sum, option) => sum + (given[option] ?? 0), 0);
  return Object.fromEntries(
    options.map((option) => [
      option,
      total > 0 ? (given[option] ?? 0) / total : Number(option === chosen),
    ]),
  );
}

/**
 * Odds over every option of each graded value, adding to 1. They follow the schema's order even
 * when a server wrote the keys in another.
 */
export function settleOdds(reply: unknown, schema: JsonSchema, given: Odds[] = []): Odds[] {
  const written = pathsOfDigits(reply);
  const aligned = given.length === written.length ? given : [];
  return findGrades(reply, schema).map((grade) =>
    normalise(grade, aligned[written.indexOf(grade.path)]),
  );
}

/** Which of a reply's tokens hold a one-digit string value. */
export function gradePositions(tokens: string[]): number[] {
  const text = tokens.join('');
  const answerStart = text.length - fromOpeningBrace(text).length;
  const tokenAt = tokens.flatMap((token, position) => Array<number>(token.length).fill(position));
  return [...text.matchAll(/(?<=")\d(?="\s*[,}\]])/g)]
    .filter(({ index }) => index >= answerStart)
    .flatMap(({ index }) => tokenAt[index] ?? []);
}
