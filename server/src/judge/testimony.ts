import {
  isFirstPerson,
  isSameName,
  parsePastedChat,
  singleSpaced,
  type Language,
  type NewExhibit,
  type PastedLine,
  type Side,
} from '@couple-verdict/contract';
import { excerptOf } from '../text/excerpt';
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
  /** When that chat is a group's: the name under which the author's partner appears. */
  chatPartner?: string | null;
  exhibit?: NewExhibit | null;
  /** Sentences that an earlier reading found to tell of self-harm. */
  withheld?: string[];
}

export interface Statements {
  A: Testimony;
  B?: Testimony;
}

interface Passage {
  /** The statement's exact text. */
  quote: string;
  /** Set for a message of a chat, which stays whole. */
  sent: { by: Role; day: string | null; time: string | null } | null;
  /** Set for a message of the exhibit: its number as filed, counted from 1. */
  message?: number;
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
const EXHIBIT_HEADING = 'Our text messages:';

/** Empty when nothing says who is who: a guess could hand one party the other's words. */
function rolesIn(lines: PastedLine[], { chatSpeaker, chatPartner }: Testimony): Map<string, Role> {
  const senders = [...new Set(lines.flatMap(({ speaker }) => speaker ?? []))];
  const writer = senders.find((name) =>
    chatSpeaker === null ? isFirstPerson(name) : isSameName(name, chatSpeaker),
  );
  const others = senders.filter((name) => name !== writer);
  const isGroup = others.length > 1;
  const partner = others.find((name) => !isGroup || isSameName(name, chatPartner ?? ''));
  if (isGroup && partner === undefined) return new Map();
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

function passagesOf(testimony: Testimony): Passage[] {
  const { text } = testimony;
  const lines = parsePastedChat(text)?.lines ?? [];
  const roles = rolesIn(lines, testimony);
  if (lines.length === 0 || roles.size === 0) return toldPassages(text);
  return lines.flatMap(({ speaker, day, time, text: quote }) => {
    if (speaker === null) return toldPassages(quote);
    const by = roles.get(speaker);
    return by ? { quote, sent: { by, day, time } } : [];
  });
}

function exhibitedIn({ exhibit }: Testimony): Required<Passage>[] {
  return (exhibit?.messages ?? []).map(({ from, text, day = null, time = null }, place) => ({
    quote: text,
    sent: { by: from === 'me' ? 'writer' : 'partner', day, time },
    message: place + 1,
  }));
}

export function spansOf(text: string, pieces: string[]): { start: number; end: number }[] {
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

export function textOf(passages: Passage[], speakers = SPEAKERS): string {
  return passages
    .map(({ quote, sent }) => (sent ? `\n${speakers[sent.by]}: ${quote}\n` : `${quote} `))
    .join('')
    .replace(/\s*\n\s*/g, '\n')
    .trim();
}

/** What is withheld, by its place in `splitSentences` or its number, is no part of the account. */
export function readAccount(
  side: Side,
  testimony: Testimony,
  withheld: number[],
  withheldMessages: number[] = [],
): Account {
  const stated = without(testimony.text, passagesOf(testimony), withheld);
  const exhibited = exhibitedIn(testimony).filter(
    ({ message }) => !withheldMessages.includes(message),
  );
  const passages = [...stated, ...exhibited];
  const language = languageOf(testimony.text);
  const told = passages.map(({ quote, sent }) => (sent ? '' : singleSpaced(pairQuotes(quote))));
  const sentences = GRAMMARS[language](told).map((parsed, at): Sentence => {
    const passage = passages[at] as Passage;
    const { quote, sent } = passage;
    return { ...passage, ...(sent ? chatMessage(excerptOf(quote), sent.by, language) : parsed) };
  });
  // A plain story goes as it was typed.
  const isPlain = withheld.length === 0 && stated.every(({ sent }) => !sent);
  // Senders go by the words that the questions use for them.
  const nouns = { writer: 'the writer', partner: partnerWordIn(told.join(' ')).noun };
  const story = isPlain ? testimony.text : textOf(stated, nouns);
  return {
    sides: { writer: side, partner: OTHER_SIDE[side] },
    language,
    nouns,
    text:
      exhibited.length > 0 ? `${story}\n\n${EXHIBIT_HEADING}\n${textOf(exhibited, nouns)}` : story,
    sentences,
  };
}
