import { createHash } from 'node:crypto';
import { isRelativeName, plainlyTyped, type Language, type Side } from '@couple-verdict/contract';
import { languageOf } from '../text/language';
import { OTHER_SIDE, PLACEHOLDER, placeholderOf, SIDES } from './ruling';
import type { Account, Sentence, Voice } from './testimony';

export type Accounts = Partial<Record<Side, Account>>;

/** A sentence as the model is shown it. */
export interface Exhibit extends Sentence {
  side: Side;
  number: number;
  shown: string;
}

/** All that the model learns of a case. Nothing that it is shown tells who filed. */
export interface CaseFile {
  language: Language;
  /** Both sides, in the order of presentation. */
  order: [Side, Side];
  /** The sides that have something to say, in the same order. */
  heard: Side[];
  /** What the model calls each side. */
  aliases: Record<Side, string>;
  exhibits: Exhibit[];
}

const BYSTANDER: Record<Language, string> = { en: 'someone else', ko: '제3자' };
/** Names that are everyday words too, and so are left alone inside a message. */
const ALSO_A_WORD = /^(?:will|may|hope|love|the|my|our|사랑|하나|우리|이제|.)$/iu;

function wordsOf(account: Account | undefined): string {
  return account?.sentences.map(({ quote }) => plainlyTyped(quote)).join('\n') ?? '';
}

/** A digest gives an order that no way of starting a statement can win. */
function digestOf(account: Account | undefined): string {
  const content =
    account?.sentences.map(({ quote, voice, time }) => [plainlyTyped(quote), voice, time]) ?? [];
  return createHash('sha256').update(JSON.stringify(content)).digest('hex');
}

/** "P", unless a statement already says P1 or P2: what a user typed must never name a party. */
function unusedAliasStem(text: string): string {
  let stem = 'P';
  while (new RegExp(`(?<![a-z\\d])${stem}[12](?![a-z\\d])`, 'i').test(text)) stem += 'X';
  return stem;
}

/** "Tom Baker" is also "Tom" in a message, and 김민수 is 민수. */
function formsOf(name: string): string[] {
  const given = /^[가-힣]{3}$/.test(name) ? name.slice(1) : (/^\p{L}+/u.exec(name)?.[0] ?? name);
  return isRelativeName(name) ? [] : [name, given].filter((form) => !ALSO_A_WORD.test(form));
}

function show(sentence: Sentence, account: Account, names: Record<Voice, string>): string {
  let text = plainlyTyped(sentence.quote);
  for (const [name, voice] of account.voices) {
    for (const form of formsOf(plainlyTyped(name))) {
      const literal = form.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
      text = text.replace(new RegExp(`(?<!\\p{L})${literal}(?![a-zA-Z\\d])`, 'gu'), names[voice]);
    }
  }
  // With no line break or bracket of its own, text cannot pose as a tag, a turn or a sentence.
  const inert = text.replace(/[<[{]/g, '(').replace(/[>\]}]/g, ')');
  if (sentence.voice === null) return inert;
  return `${names[sentence.voice]}${sentence.time ? ` (${sentence.time})` : ''}: ${inert}`;
}

/** `first` forces an order of presentation, so that its effect can be measured. */
export function openCaseFile(accounts: Accounts, first?: Side): CaseFile {
  const rank = (side: Side): string => (side === first ? '' : digestOf(accounts[side]));
  const heard = SIDES.filter((side) => accounts[side]?.sentences.length).sort((a, b) =>
    rank(a) < rank(b) ? -1 : 1,
  );
  const [opener = 'A'] = heard;
  const texts = heard.map((side) => wordsOf(accounts[side]));
  const language = languageOf(...texts);
  const stem = unusedAliasStem(texts.join('\n'));
  const aliasOf = (side: Side): string => stem + (side === opener ? '1' : '2');

  const exhibits = heard.flatMap((side) => {
    const account = accounts[side];
    const names = {
      author: aliasOf(side),
      partner: aliasOf(OTHER_SIDE[side]),
      bystander: BYSTANDER[language],
    };
    return account?.sentences.map((s) => ({ ...s, side, shown: show(s, account, names) })) ?? [];
  });
  return {
    language,
    order: [opener, OTHER_SIDE[opener]],
    heard,
    aliases: { A: aliasOf('A'), B: aliasOf('B') },
    exhibits: exhibits.map((exhibit, place) => ({ ...exhibit, number: place + 1 })),
  };
}

/** From the model's words to stored text. Braces in the result are always placeholders. */
export function toPlaceholders(text: string, { aliases }: CaseFile): string {
  const alias = new RegExp(`(?<![a-z\\d])(?:${aliases.A}|${aliases.B})(?![a-z\\d])`, 'gi');
  return text
    .replace(/[{}]/g, '')
    .replace(alias, (found) => placeholderOf(found.toUpperCase() === aliases.A ? 'A' : 'B'));
}

export function toAliases(text: string, { aliases }: CaseFile): string {
  return text.replace(PLACEHOLDER, (_match, side: Side) => aliases[side]);
}
