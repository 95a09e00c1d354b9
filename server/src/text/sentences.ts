import { QUOTATION } from './quotations';

import { findContacts } from './maskContacts';

/** A longer run-on is cut at a clause, so that a quoted source stays readable. */
export const LONGEST_SENTENCE = 280;
const LONGEST_OF_LONE = 90;
const SHORTEST_CLAUSE = 60;
/** A shorter line was ended by its writer; a longer one may have been wrapped by a program. */
export const WRAP_WIDTH = 50;

const GAP = /\s+|(?<=[가-힣][.?!…]{1,3})(?=[가-힣])|(?<=[a-z]{2}[.?!]{1,3})(?=[A-Z][a-z '’])/g;
const FULL_STOP = /[.?!…。？！]["'”’)\]」]*$/;
const NOT_A_FULL_STOP = /(?:\b(?:mrs?|ms|dr|st|vs|prof|e\.g|i\.e|approx)|(?:^|\n)\d{1,2})\.$/i;
const OPEN_STOP = /(?:\.\.|…|["'”’)]|\b[ap]\.m\.|\betc\.)$/;
const REACTION =
  /^(?:[ㄱ-ㅣ~^;]|\p{Extended_Pictographic}|\p{Emoji_Modifier}|\u200d|\ufe0f)+(?:\s|$)/u;
const ENDS_IN_REACTION = /(?:[ㅋㅎㅠㅜㅡ]{2}|[.?!] \p{Extended_Pictographic}+\ufe0f?)$/u;
/** After these words, what looked like a sentence's end was reported speech or an idiom. */
const KOREAN_CONTINUATION =
  /^(?:이?라[고며는길더니]|하[고며면는길더니]|이러[고면는길더]|싶[어은었더]|보[니면]|못해|말[고다]|[왔갔]다|했|해[서도놓]|치[고더]|쳐도|생각|그러[길더는]|그랬는)/;
const KOREAN_ENDING =
  /(?:[어아해돼봐줘와워져려예에네세게까나데든군고구래대]요|[습합입됩겁]니[다까]|[었았했겠렇하]죠|[한된는없같싶싫]다|잖아|더라|거든|거야)$/;
const DOUBLE_S_FINAL = 20;

type Span = readonly [start: number, end: number];

/** The sentences of a text, in order. Each is an exact substring, and only white space is left out. */
export function splitSentences(text: string): string[] {
  const uncuttable = new Uint8Array(text.length);
  for (const match of text.matchAll(QUOTATION)) {
    uncuttable.fill(1, match.index + 1, match.index + match[0].length);
  }
  // Half a phone number would get past the mask.
  for (const { start, end } of findContacts(text)) uncuttable.fill(1, start + 1, end);

  const sentences: string[] = [];
  let start = 0;
  for (const { index, 0: gap } of text.matchAll(GAP)) {
    if (uncuttable[index] || !endsSentence(text, [index, index + gap.length])) continue;
    sentences.push(text.slice(start, index));
    start = index + gap.length;
  }
  sentences.push(text.slice(start));
  const longest = sentences.length === 1 ? longestOfLone(text.trim()) : LONGEST_SENTENCE;
  return sentences.flatMap((sentence) => cutRunOn(sentence.trim(), longest)).filter(Boolean);
}

/** False for words that only a line break or their length parted from the next. */
function isFinished(sentence: string): boolean {
  const end = sentence.slice(-WRAP_WIDTH).normalize('NFC');
  return FULL_STOP.test(end) || ENDS_IN_REACTION.test(end) || hasKoreanEnding(end);
}

function endsSentence(text: string, [start, end]: Span): boolean {
  const before = text.slice(Math.max(0, start - WRAP_WIDTH), start);
  const after = text.slice(end, end + 40).normalize('NFC');
  const gap = text.slice(start, end);
  if (gap.includes('\n') && !isHardWrap(before, gap, after)) return true;
  if (REACTION.test(after) || KOREAN_CONTINUATION.test(after)) return false;
  if (!FULL_STOP.test(before)) return isFinished(before);

  const insideDate = /\d\.$/.test(before) && /^(?:\d|오[전후])/.test(after);
  const runsOn = OPEN_STOP.test(before) && /^[a-z]/.test(after);
  return !insideDate && !runsOn && !NOT_A_FULL_STOP.test(before);
}

function isHardWrap(before: string, gap: string, after: string): boolean {
  const isOneBreak = gap.indexOf('\n') === gap.lastIndexOf('\n');
  const isFullLine = before.length === WRAP_WIDTH && !before.includes('\n');
  const opensMessage = /^[^:\n]{1,30}:\s/.test(after);
  const continues =
    /^(?:[a-z]|I\b)/.test(after) || /(?:,|\b(?:the|a|an|to|of|on|at|and|with|my))$/.test(before);
  return isOneBreak && isFullLine && continues && !opensMessage;
}

/** Korean is often typed with no full stop, but its verbs show where a sentence ends. */
function hasKoreanEnding(before: string): boolean {
  if (KOREAN_ENDING.test(before)) return true;
  if (!/[가-힣][다어음]$/.test(before)) return false;
  // Every past tense closes its syllable with ㅆ: 했다, 갔어, 싸웠음.
  return (before.charCodeAt(before.length - 2) - 0xac00) % 28 === DOUBLE_S_FINAL;
}

const CUT_POINTS = [
  /\s(?=(?:and then|but|so|anyway)\s|근데|그런데|그래서|그리고|그러다|그랬더니)|(?<=;|는데|더니)\s/gi,
  /(?<=,)\s|\s(?=(?:and|because|then|when)\s)/gi,
  /\s/g,
];

/** A story that is one unfinished run is cut finer, so that a part of it can be withheld. */
function longestOfLone(run: string): number {
  if (FULL_STOP.test(run) || run.length >= LONGEST_SENTENCE + SHORTEST_CLAUSE)
    return LONGEST_SENTENCE;
  return /[가-힣]/.test(run) ? LONGEST_OF_LONE / 2 : LONGEST_OF_LONE;
}

function cutRunOn(sentence: string, longest: number): string[] {
  const shortest = (SHORTEST_CLAUSE * longest) / LONGEST_SENTENCE;
  const pieces: string[] = [];
  let rest = sentence;
  while (rest.length > longest) {
    const cut = bestCut(rest, shortest, Math.min(longest, rest.length - shortest));
    if (cut === undefined) break;
    pieces.push(rest.slice(0, cut).trimEnd());
    rest = rest.slice(cut).trimStart();
  }
  return [...pieces, rest];
}

function bestCut(text: string, shortest: number, limit: number): number | undefined {
  const contacts = findContacts(text.slice(0, limit + SHORTEST_CLAUSE));
  const isClear = (cut: number): boolean =>
    contacts.every(({ start, end }) => cut <= start || cut >= end);
  return CUT_POINTS.map(
    (points) =>
      [...text.slice(0, limit).matchAll(points)].findLast(({ index }) => isClear(index))?.index ??
      0,
  ).find((index) => index >= shortest);
}
