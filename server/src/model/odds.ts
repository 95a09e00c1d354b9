import { gradeOptions, type JsonSchema } from './jsonSchema';
import type { Odds } from './languageModel';

interface Grade {
  path: string;
  chosen: string;
  options: string[];
}

function findGrades(
  value: unknown,
  schema: JsonSchema | undefined,
  order: 'reply' | 'schema',
  path = '',
): Grade[] {
  if (!schema) return [];
  const options = gradeOptions(schema);
  if (options && typeof value === 'string') return [{ path, chosen: value, options }];
  if (typeof value !== 'object' || value === null) return [];
  const children = value as Record<string, unknown>;
  const keys = Object.keys(order === 'schema' ? (schema.properties ?? children) : children);
  return keys.flatMap((key) =>
    findGrades(children[key], schema.items ?? schema.properties?.[key], order, `${path}/${key}`),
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
  const written = findGrades(reply, schema, 'reply').map((grade) => grade.path);
  const aligned = given.length === written.length ? given : [];
  return findGrades(reply, schema, 'schema').map((grade) =>
    normalise(grade, aligned[written.indexOf(grade.path)]),
  );
}
