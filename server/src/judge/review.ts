import type { Language } from '@couple-verdict/contract';
import { isWrittenIn } from '../text/language';
import { hasProfanity } from '../text/profanity';
import { QUOTATION, quotationsIn } from '../text/quotations';
import { lettersOf } from '../text/repeats';

export interface Standard {
  language: Language;
  /** What the parties wrote. A number or a quotation must stand in one of these. */
  sources: string[];
}

const MARKUP = /[*#_|<>{}[\]\\`\ufffd]/;
const NUMBER = /\d+(?:[,.:]\d+)*/g;
const LOOP = /(\S.{3,}?)(?:[\s,]*\1){2}|(\S+ \S+ \S+ \S+) .*\2/u;

function hasStrayMark(line: string): boolean {
  return /["“”]/.test(line.replace(QUOTATION, ''));
}

/** What is wrong with a line, in words for the model. It never looks at what the line means. */
export function objectionsTo(line: string, { language, sources }: Standard): string[] {
  const told = sources.join('\n');
  const toldNumbers: string[] = told.match(NUMBER) ?? [];
  const faults = {
    [`Write only ${language === 'ko' ? 'Korean' : 'English'}.`]: !isWrittenIn(line, language),
    'Write plain words.': MARKUP.test(line) || hasStrayMark(line) || lettersOf(line) === '',
    'Do not repeat yourself.': LOOP.test(line),
    'Add no number or time.': line.match(NUMBER)?.some((number) => !toldNumbers.includes(number)),
    'Quote nothing.': quotationsIn(line).some((said) => !lettersOf(told).includes(lettersOf(said))),
    'Do not swear.': hasProfanity(line),
  };
  return Object.keys(faults).filter((objection) => faults[objection]);
}
