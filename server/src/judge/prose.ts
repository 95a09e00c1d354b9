import { singleSpaced, type Language } from '@couple-verdict/contract';
import { isWhollyForeign, isWrittenIn } from '../text/language';
import { hasProfanity } from '../text/profanity';
import { distinct } from '../text/repeats';
import { splitSentences } from '../text/sentences';
import { toPlaceholders, type CaseFile } from './caseFile';
import { isOffensiveInvention } from './invention';

const LIST_MARK = /^(?:[-•*]|\d{1,2}[.)]|(?:issue|fact|쟁점|사실) ?\d+(?: \([^)]*\))?:)\s+/i;
const SENTENCE_NUMBERS = /\s*\[\d+(?:\s*[,–-]\s*\d+)*\]/g;
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ko: 'Korean (한국어)' };
const BLEEP = '***';

function bleep(text: string): string {
  if (!hasProfanity(text)) return text;
  const masked = text.replace(/[\p{L}\d*]+/gu, (word) => (hasProfanity(word) ? BLEEP : word));
  return hasProfanity(masked) ? '' : masked;
}

/** One line with placeholders, free of the prompt's numbering and of Markdown. */
export function plainLine(written: string, file: CaseFile): string {
  const unmarked = written
    .replace(SENTENCE_NUMBERS, '')
    .replace(/\*\*([\p{L}\d][^*]*)\*\*/gu, '$1');
  const line = singleSpaced(unmarked).trim().replace(LIST_MARK, '');
  return toPlaceholders(line, file).replace(/([.!?…]?) ?[,:]$/, (_end, stop) => stop || '…');
}

/** The model's text as it may be stored: less its repeated and unfit sentences, and any swearing. */
export function tidy(
  written: string,
  file: CaseFile,
  isUnfit: (sentence: string) => boolean = () => false,
): string {
  const fit = splitSentences(plainLine(written, file)).filter(
    (sentence) => !isUnfit(sentence) && !isOffensiveInvention(sentence, file),
  );
  return distinct(fit.map(bleep)).join(' ');
}

/** What to tell a model that strayed from the story's language, or null. */
export function languageFault(texts: string[], language: Language): string | null {
  const strays = texts.some((text) => isWhollyForeign(text, language));
  if (!strays && isWrittenIn(texts.join('\n'), language)) return null;
  return `Write every text in ${LANGUAGE_NAMES[language]}.`;
}
