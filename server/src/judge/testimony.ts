import {
  isFirstPerson,
  isSameName,
  parsePastedChat,
  singleSpaced,
  type Language,
  type PastedLine,
  type Side,
} from '@couple-verdict/contract';
import { languageOf } from '../text/language';
import { pairQuotes } from '../text/pairQuotes';
import { splitSentences } from '../text/sentences';
import { OTHER_SIDE } from './ruling';
import { chatMessage } from '../text/turning/chatMessage';
import { english } from '../text/turning/english';
import type { ParsedSentence, Role } from '../text/turning/grammar';
import { korean } from '../text/turning/korean';
import { partnerWordIn } from '../text/turning/partnerWord';

export interface Testimony {
  text: string;
  /** When the text is a pasted chat: the name under which its author appears. */
  chatSpeaker: string | null;
}

export interface Statements {
  A: Testimony;
  B?: Testimony;
}

interface Passage {
  /** The statement's exact text. */
  quote: string;
  /** Set for a message of a pasted chat, which stays whole. */
  sent: { by: Role; time: string | null } | null;
}

export type Sentence = Passage & ParsedSentence;

/** One statement as the court reads it. Nothing that the model sees of it tells who filed. */
export interface Account {
  sides: Record<Role, Side>;
  language: Language;
  /** What a question calls each of the two, such as "the writer" and "the boyfriend". */
  nouns: Record<Role, string>;
  /** What the model reads. */
  text: string;
  sentences: Sentence[];
}

const GRAMMARS = { en: english, ko: korean };
const SPEAKERS: Record<Role, string> = { writer: 'Me', partner: 'My partner' };

/** Empty when nothing says who is who: a guess could hand one party the other's words. */
function rolesIn(lines: PastedLine[], chatSpeaker: string | null): Map<string, Role> {
  const senders = lines.flatMap(({ speaker }) => speaker ?? []);
  const writer = senders.find((name) =>
    chatSpeaker === null ? isFirstPerson(name) : isSameName(name, chatSpeaker),
  );
  const sent = (name: string): number => senders.filter((sender) => sender === name).length;
  const others = [...new Set(senders)].filter((name) => name !== writer);
  const [partner] = others.sort((one, other) => sent(other) - sent(one));
  if (writer === undefined && others.length > 1) return new Map();
  return new Map([
    [writer ?? '', 'writer'],
    [partner ?? '', 'partner'],
  ]);
}

function toldPassages(text: string): Passage[] {
  const paired = pairQuotes(text);
  return spansOf(paired, splitSentences(paired)).map(({ start, end }) => ({
    quote: text.slice(start, end),
    sent: null,
  }));
}

function passagesOf({ text, chatSpeaker }: Testimony): Passage[] {
  const lines = parsePastedChat(text)?.lines ?? [];
  const roles = rolesIn(lines, chatSpeaker);
  if (lines.length === 0 || roles.size === 0) return toldPassages(text);
  return lines.flatMap(({ speaker, time, text: quote }) => {
    if (speaker === null) return toldPassages(quote);
    const by = roles.get(speaker);
    return by ? { quote, sent: { by, time } } : [];
  });
}

function spansOf(text: string, pieces: string[]): { start: number; end: number }[] {
  let end = 0;
  return pieces.map((piece) => {
    const start = text.indexOf(piece, end);
    end = start + piece.length;
    return { start, end };
  });
}

function without(text: string, passages: Passage[], withheld: number[]): Passage[] {
  const barred = spansOf(text, splitSentences(text)).filter((_span, at) => withheld.includes(at));
  const spans = spansOf(
    text,
    passages.map(({ quote }) => quote),
  );
  const isBarred = spans.map(({ start, end }) =>
    barred.some((bar) => bar.start < end && start < bar.end),
  );
  return passages.filter((_passage, at) => !isBarred[at]);
}

export function textOf(passages: Passage[]): string {
  return passages
    .map(({ quote, sent }) => (sent ? `\n${SPEAKERS[sent.by]}: ${quote}\n` : `${quote} `))
    .join('')
    .replace(/\s*\n\s*/g, '\n')
    .trim();
}

/** `withheld` holds places in `splitSentences`, and those sentences are no part of the account. */
export function readAccount(side: Side, testimony: Testimony, withheld: number[]): Account {
  const passages = without(testimony.text, passagesOf(testimony), withheld);
  const language = languageOf(testimony.text);
  const told = passages.map(({ quote, sent }) => (sent ? '' : singleSpaced(pairQuotes(quote))));
  const sentences = GRAMMARS[language](told).map((parsed, at): Sentence => {
    const passage = passages[at] as Passage;
    const { quote, sent } = passage;
    return { ...passage, ...(sent ? chatMessage(quote, sent.by, language) : parsed) };
  });
  // A plain story goes as it was typed.
  const isPlain = withheld.length === 0 && passages.every(({ sent }) => !sent);
  return {
    sides: { writer: side, partner: OTHER_SIDE[side] },
    language,
    nouns: { writer: 'the writer', partner: partnerWordIn(told.join(' ')).noun },
    text: isPlain ? testimony.text : textOf(passages),
    sentences,
  };
}
