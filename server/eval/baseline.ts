import { LIMITS, percentSchema, type Language } from '@couple-verdict/contract';
import * as z from 'zod';
import { AiFailed, type LanguageModel, type LineRequest } from '../src/model/languageModel';
import { about } from '../src/model/questions';
import { languageOf } from '../src/text/language';

export interface Stories {
  a: string;
  b?: string;
}

const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ko: 'Korean' };
const OPENING = '{"faultA":';
/** Greedy prose loops, which would lengthen the wait that ours is measured against. */
const PROSE_TEMPERATURE = 0.3;

const section = z.union([z.string().min(1), z.array(z.string()).min(1)]);
const { min, max } = LIMITS.reconciliationSteps;
const verdictSchema = z.object({
  faultA: percentSchema,
  issues: section,
  facts: section,
  considerations: section,
  judgment: section,
  order: section,
  reconciliation: z.array(z.string()).min(min).max(max),
});

function requestFor({ a, b }: Stories): Omit<LineRequest, 'maxTokens' | 'temperature' | 'seed'> {
  const parties = b ? 'A and B are a couple.' : "A wrote this, and B is A's partner.";
  const task = `${parties} Judge their quarrel impartially, without favouring a narrator. Reply in ${LANGUAGE_NAMES[languageOf(a, b ?? '')]} with one line of JSON: faultA (A's share of the fault, 0-100), issues, facts, considerations, judgment, order (a paragraph each), reconciliation (1-5 concrete steps).`;
  const messages = about(b ? `A: ${a}\n\nB: ${b}` : a, task);
  return { step: 'baseline', messages, opening: OPENING, until: 'line' };
}

function isVerdict(json: string): boolean {
  try {
    return verdictSchema.safeParse(JSON.parse(json)).success;
  } catch {
    return false;
  }
}

/** The one-prompt judge: the same model, asked once for the whole verdict. True if that is valid. */
export async function baselineVerdict(model: LanguageModel, stories: Stories): Promise<boolean> {
  const limits = { maxTokens: 1200, temperature: PROSE_TEMPERATURE, seed: 0 };
  const { text } = await model.write({ ...requestFor(stories), ...limits });
  return isVerdict(OPENING + text);
}

/** The same reply, stopped after its first field. */
export async function baselineShare(model: LanguageModel, stories: Stories): Promise<number> {
  const limits = { maxTokens: 3, temperature: 0, seed: 0 };
  const { text } = await model.write({ ...requestFor(stories), ...limits });
  const share = percentSchema.safeParse(Number(/\d+/.exec(text)?.[0])).data;
  if (share === undefined) throw new AiFailed('modelFailed', 'The baseline gave no share.');
  return share;
}
