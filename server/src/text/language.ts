import { parsePastedChat, type Language } from '@couple-verdict/contract';
import { eld } from 'eld/extrasmall';

/** Links, and placeholders such as `{A}` and `P1`. */
const NO_LANGUAGE =
  /https?:\/\/\S+|\{[^{}\n]{1,30}\}|\[[^[\]\n]{1,30}\]|\b(?:[AP]M|[AB]|[A-Z]+\d)\b/g;
const HANGUL = /[가-힣]/g;
const LATIN_WORD = /\p{Script=Latin}+(?:['’]\p{Script=Latin}+)?/gu;
const OTHER_LETTER = /[^\P{L}\p{Script=Latin}\p{Script=Hangul}\p{Script=Common}]/gu;
/** About two syllables of Korean or Chinese say as much as one English word. */
const SYLLABLES_PER_WORD = 2;
const LEAST_OWN_SHARE = 0.6;
const MOST_OTHER_SHARE = 0.05;
/** In words. The detector reads only the start of a text, so a long one is read in stretches. */
const STRETCH = 50;

function spokenPart(raw: string): string {
  const spoken =
    parsePastedChat(raw)
      ?.lines.map((line) => line.text)
      .join('\n') ?? raw;
  return spoken.normalize('NFC').replace(NO_LANGUAGE, ' ');
}

function countWords(raw: string): Record<Language | 'other', number> {
  const text = spokenPart(raw);
  const count = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  return {
    en: count(LATIN_WORD),
    ko: count(HANGUL) / SYLLABLES_PER_WORD,
    other: count(OTHER_LETTER) / SYLLABLES_PER_WORD,
  };
}

/** The language that most of the texts' words are in, whatever their order. */
export function languageOf(...texts: string[]): Language {
  const koreanLead = texts.map(countWords).reduce((lead, { ko, en }) => lead + ko - en, 0);
  return koreanLead > 0 ? 'ko' : 'en';
}

/** Goes by script, and allows a few foreign names and loanwords. Text with no words passes. */
export function isWrittenIn(text: string, language: Language): boolean {
  const words = countWords(text);
  const total = words.en + words.ko + words.other;
  return words[language] >= total * LEAST_OWN_SHARE && words.other <= total * MOST_OTHER_SHARE;
}

/** In doubt it is English: slang and names look like no language in particular. */
function isSurelyNotEnglish(words: string[]): boolean {
  const reading = eld.detect(words.join(' '));
  if (reading.language === 'en' || reading.language === '') return false;
  return reading.isReliable() || !reading.getScores().en;
}

/** Whether at least half of the text is English or Korean. Text with no words passes. */
export function isHeardLanguage(text: string): boolean {
  const { en, ko, other } = countWords(text);
  const latinWords = spokenPart(text).match(LATIN_WORD) ?? [];
  let foreign = other;
  for (let start = 0; start < latinWords.length; start += STRETCH) {
    const stretch = latinWords.slice(start, start + STRETCH);
    if (isSurelyNotEnglish(stretch)) foreign += stretch.length;
  }
  return foreign <= (en + ko + other) / 2;
}
