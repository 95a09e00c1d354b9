import { cleanText, type SafetyKind } from '@couple-verdict/contract';
import { isFinished, splitSentences } from '../text/sentences';
import { ENGLISH_SIGNS } from './english/reading';
import { spellOutEnglish } from './english/spelling';
import { KOREAN_SIGNS } from './korean/reading';
import { spellOutKorean } from './korean/spelling';
import type { Sign } from './signs';

export interface Disclosure {
  kind: SafetyKind;
  /** Items of `splitSentences(text)`. */
  sentences: string[];
}

interface Span {
  start: number;
  end: number;
}

interface Finding extends Span {
  /** Which of a pattern's warning signs matched. */
  group: number;
}

const SIGNS = [...ENGLISH_SIGNS, ...KOREAN_SIGNS];
/** In characters: how far within its sentence a match is read for a denial or a doer. */
const MENTION_REACH = 90;
/** In characters, across sentences. */
const NEAR_REACH = 140;

/** Finds disclosures of self-harm or abuse without a model. Abuse outranks self-harm. */
export function screenText(text: string): Disclosure | null {
  for (const kind of ['abuse', 'selfHarm'] as const) {
    const sentences = sentencesDisclosing(kind, text);
    if (sentences.length > 0) return { kind, sentences };
  }
  return null;
}

export function sentencesDisclosing(kind: SafetyKind, text: string): string[] {
  // Signs are sought in the whole text, since people break lines in the middle of a sentence.
  let folded = '';
  const sentences = splitSentences(text).map((sentence) => {
    const start = folded.length;
    folded += `${fold(sentence)}${isFinished(sentence) ? '.' : ''} `;
    return { sentence, start, end: folded.length - 1 };
  });
  const found = SIGNS.filter((sign) => sign.kind === kind).flatMap((sign) => find(sign, folded));
  return sentences
    .filter(({ start, end }) => found.some((span) => span.start < end && span.end > start))
    .map(({ sentence }) => sentence);
}

/** Leaves lower-case words, single spaces, commas and colons. */
function fold(sentence: string): string {
  const words = cleanText(sentence)
    .replace(/ㅋ{2,}|😂|🤣/gu, ' lol ')
    .replace(/[ㄱ-ㅣ]/g, ' ')
    .replace(/['‘’ʼ`´]/g, '')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[([](?:\d\d ?[mf]?|[mf] ?\d\d)[)\]]/g, ' ')
    .replace(/[,;—]/g, ', ')
    .replace(/[:\]]/g, ': ')
    .replace(/[^\p{L}\d,:]+/gu, ' ');
  return spellOutKorean(spellOutEnglish(words.trim()));
}

function find({ pattern, near, needsTwo, excuses }: Sign, wholeText: string): Span[] {
  const upTo = (index: number, reach: number): string =>
    wholeText.slice(Math.max(0, index - reach), index);
  const from = (index: number, reach: number): string => wholeText.slice(index, index + reach);

  const findings: Finding[] = [];
  for (let match = pattern.exec(wholeText); match; match = pattern.exec(wholeText)) {
    const { index: start, 0: words } = match;
    const end = start + words.length;
    if (near && !near.test(`${upTo(start, NEAR_REACH)} . ${from(end, NEAR_REACH)}`)) continue;
    const before = upTo(start, MENTION_REACH).split('. ').at(-1) ?? '';
    const after = from(end, MENTION_REACH).split('.')[0] ?? '';
    const isExcused = excuses.some((excuse) => excuse({ before, words, after, wholeText }));
    if (!isExcused) findings.push({ start, end, group: match.lastIndexOf(words) });
  }
  if (!needsTwo) return findings;
  return findings.filter((one) => findings.some((other) => areAPair(one, other)));
}

function areAPair(one: Finding, other: Finding): boolean {
  const distance = Math.max(one.start - other.end, other.start - one.end);
  return one.group !== other.group && distance <= NEAR_REACH;
}
