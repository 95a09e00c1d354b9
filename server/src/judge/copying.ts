import type { Language } from '@couple-verdict/contract';
import { lettersOf } from '../text/repeats';
import { toAliases, type CaseFile } from './caseFile';

/** So many letters in a row, shared by two texts, are a copy and no coincidence. */
const COPIED_RUN: Record<Language, number> = { en: 36, ko: 16 };
/** Up to three words, four times in a row. */
const STUTTER = /(?<!\S)((?:\S+ ){1,3})\1{3}/;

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
