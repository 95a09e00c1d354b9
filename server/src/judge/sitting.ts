import type { Language } from '@couple-verdict/contract';
import type { LanguageModel } from '../model/languageModel';
import { about, askOdds, leanToYes } from '../model/questions';
import { writeLine, type LineQuestion } from './line';

/** What every question of one hearing or replay shares. */
export interface Sitting {
  model: LanguageModel;
  /** The language of the paper. */
  language: Language;
  signal?: AbortSignal;
}

/** Korean takes about twice the tokens to say the same. */
const TOKENS_PER_WORD: Record<Language, number> = { en: 1.5, ko: 3 };

export function lean(
  { model, signal }: Sitting,
  step: string,
  text: string,
  question: string,
): Promise<number> {
  return leanToYes(model, { step, messages: about(text, question), signal });
}

/** A question about a story, and how the reply begins. */
export interface Wording extends Pick<LineQuestion, 'label' | 'opening'> {
  question: string;
  /** Sets the reply in its sentence or its register. Null when it has the wrong form for that. */
  frame?: (line: string, story: string) => string | null;
}

/** A small model's Korean rambles, so there it chooses an opinion, by a word that stands for it. */
export interface Choice {
  question: string;
  lines: Record<string, string>;
}

async function choose(
  { model, signal }: Sitting,
  story: string,
  { question, lines, step }: Choice & { step: string },
): Promise<string | null> {
  const options = Object.keys(lines);
  const messages = about(story, `${question} Answer with one of: ${options.join(', ')}.`);
  const odds = await askOdds(model, { step, messages, options, signal });
  return Object.values(lines)[odds.indexOf(Math.max(...odds))] ?? null;
}

type Asking = Pick<LineQuestion, 'step' | 'object' | 'temperature' | 'seed'> & { words: number };

export async function askLine(
  sitting: Sitting,
  story: string,
  asked: (Wording | Choice) & Asking,
): Promise<string | null> {
  if ('lines' in asked) return choose(sitting, story, asked);
  const { model, language, signal } = sitting;
  const { question, frame = (line): string => line, words, object, ...rest } = asked;
  const line = await writeLine(model, {
    ...rest,
    messages: about(story, question),
    language,
    sources: [story],
    maxTokens: Math.ceil(words * TOKENS_PER_WORD[language]),
    signal,
    object: (written) =>
      frame(written, story) ? (object?.(written) ?? null) : 'Keep it short and simple.',
  });
  return line && frame(line, story);
}
