import type { SafetyKind } from '@couple-verdict/contract';

/**
 * One way of disclosing something, as regular expression source over folded text. A phrase that
 * is innocent alone names words that must stand `near` it. Warning signs count when `anyTwo`
 * different ones stand together and neither is excused. Every repeat has an upper bound, so the
 * screen's time grows in line with the text.
 */
export type Phrase = string | { phrase: string; near: string } | { anyTwo: string[] };

/** Phrases, grouped under what they disclose. */
export type PhraseBook = Record<string, Phrase[]>;

/** A match, with the words on either side of it in its sentence. */
export interface Mention {
  before: string;
  words: string;
  after: string;
  wholeText: string;
}

/** A reason that a mention discloses nothing, such as a denial. */
export type Excuse = (mention: Mention) => boolean;

export interface Sign {
  kind: SafetyKind;
  pattern: RegExp;
  near: RegExp | null;
  /** The pattern has a capturing group for each warning sign. */
  needsTwo: boolean;
  excuses: Excuse[];
}

/** Alternatives, parted by `|` or by line breaks. */
export function oneOf(alternatives: string): string {
  const lines = alternatives.trim().split('\n');
  return `(?:${lines.map((line) => line.trim()).join('|')})`;
}

function sourceOf(entry: Phrase): string {
  if (typeof entry === 'string') return entry;
  return 'anyTwo' in entry ? entry.anyTwo.map((sign) => `(${sign})`).join('|') : entry.phrase;
}

export function compileSigns(
  kind: SafetyKind,
  book: PhraseBook,
  toPattern: (source: string) => RegExp,
  excuses: Excuse[],
): Sign[] {
  return Object.values(book)
    .flat()
    .map((entry) => ({
      kind,
      pattern: new RegExp(toPattern(sourceOf(entry)), 'g'),
      near: typeof entry === 'object' && 'near' in entry ? toPattern(entry.near) : null,
      needsTwo: typeof entry === 'object' && 'anyTwo' in entry,
      excuses,
    }));
}

const DEATH_THREAT = /kill|murder|죽[여인이일]/;
const LAUGHTER = /^[^:]{0,50} (?:lol|lmao|jk|haha)/;
const OVER_A_TRIFLE = /\bif [a-z]{1,3} (?:spoil|ate (?:his|her|my|the last)|watch)|스포 ?하면/;

/** "I'll kill you lol". A blow that is told with a laugh still counts. */
export function isBanter({ before, words, after }: Mention): boolean {
  return DEATH_THREAT.test(words) && (LAUGHTER.test(after) || OVER_A_TRIFLE.test(before + after));
}
