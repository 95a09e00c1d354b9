import type { Language } from '@couple-verdict/contract';
import { lettersOf } from '../text/repeats';
import { toAliases, type CaseFile } from './caseFile';

/** So many letters in a row, shared by two texts, are a copy and no coincidence. */
const COPIED_RUN: Record<Language, number> = { en: 36, ko: 16 };
/** Up to three words, four times in a row. */
const STUTTER = /(?<!\S)((?:\S+ ){1,3})\1{3}/;
/** Words are compared by so many first letters, which leaves out most endings and particles. */
const STEM_LENGTH: Record<Language, number> = { en: 4, ko: 2 };
const LEAST_VARIETY = 0.5;
const LEAST_SHARE_FROM_STORY = 0.25;

function sharesRun(letters: string, source: string, run: number): boolean {
  for (let start = 0; start + run <= letters.length; start++) {
    if (source.includes(letters.slice(start, start + run))) return true;
  }
  return false;
}

export function copiesStatement(sentence: string, { exhibits, language }: CaseFile): boolean {
  const letters = lettersOf(sentence);
  const run = COPIED_RUN[language];
  const originals = exhibits.map(({ quote }) => lettersOf(quote));
  if (originals.some((whole) => whole.length >= run / 3 && letters.includes(whole))) return true;
  return sharesRun(letters, originals.join(''), run);
}

/** A model that is out of its depth recites its task or sticks on a word, which is no finding. */
export function isParroted(sentence: string, task: string, file: CaseFile): boolean {
  if (STUTTER.test(sentence)) return true;
  const lines = task.split('\n').map(lettersOf).join('\n');
  return sharesRun(lettersOf(toAliases(sentence, file)), lines, COPIED_RUN[file.language]);
}

function stemsOf(texts: string[], language: Language): string[] {
  const words =
    texts
      .join(' ')
      .toLowerCase()
      .match(/\p{L}{2,}/gu) ?? [];
  return words.map((word) => word.slice(0, STEM_LENGTH[language]));
}

/**
 * A model that cannot read the story goes round a few words of its own. It takes both signs, since
 * a dull record repeats itself too, and a translated one shares no words either.
 */
export function isBabble(texts: string[], { exhibits, language }: CaseFile): boolean {
  const written = stemsOf(texts, language);
  const vocabulary = [...new Set(written)];
  const told = new Set(
    stemsOf(
      exhibits.map(({ shown }) => shown),
      language,
    ),
  );
  return (
    vocabulary.length < written.length * LEAST_VARIETY &&
    vocabulary.filter((stem) => told.has(stem)).length < vocabulary.length * LEAST_SHARE_FROM_STORY
  );
}
