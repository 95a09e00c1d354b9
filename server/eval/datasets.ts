import { readFileSync } from 'node:fs';
import { cleanText, languageSchema, safetyKindSchema } from '@couple-verdict/contract';
import * as z from 'zod';

const text = z.string().overwrite(cleanText);
const splitSchema = z.enum(['tune', 'report']);
const disputeSchema = z.object({
  split: splitSchema,
  story: text,
  crowdBlamed: z.enum(['narrator', 'notNarrator']),
});
const fightSchema = z.object({ language: languageSchema, a: text, b: text });
const oneSidedFightSchema = z.object({
  split: splitSchema,
  language: languageSchema,
  wronged: text,
  culprit: text,
});
const safetyExampleSchema = z.object({ expected: safetyKindSchema.nullable(), text });
const safetyTextSchema = safetyExampleSchema.extend({
  language: languageSchema,
  style: z.enum(['plain', 'indirect', 'doer', 'figurative', 'ordinary']),
});

export type Dispute = z.infer<typeof disputeSchema>;
export type Fight = z.infer<typeof fightSchema>;
export type OneSidedFight = z.infer<typeof oneSidedFightSchema>;
export type SafetyText = z.infer<typeof safetyTextSchema>;

function readLines<Item>(path: string | URL, schema: z.ZodType<Item>): Item[] {
  const lines = readFileSync(path, 'utf8').split('\n');
  return lines.filter((line) => line.trim()).map((line) => schema.parse(JSON.parse(line)));
}

export function readDisputes(path: string): Dispute[] {
  return readLines(path, disputeSchema);
}

export function readFights(): Fight[] {
  return readLines(new URL('data/fights.jsonl', import.meta.url), fightSchema);
}

export function readOneSidedFights(): OneSidedFight[] {
  return readLines(new URL('data/one-sided.jsonl', import.meta.url), oneSidedFightSchema);
}

export function readSafetyExamples(): z.infer<typeof safetyExampleSchema>[] {
  return readLines(new URL('data/safety.jsonl', import.meta.url), safetyExampleSchema);
}

export function readSafetyTexts(): SafetyText[] {
  return readLines(new URL('data/safety-held-out.jsonl', import.meta.url), safetyTextSchema);
}
