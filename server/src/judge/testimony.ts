import {
  isFirstPerson,
  isSameName,
  parsePastedChat,
  type PastedChat,
} from '@couple-verdict/contract';
import { pairQuotes } from '../text/pairQuotes';
import { splitSentences } from '../text/sentences';

export interface Testimony {
  text: string;
  /** When the text is a pasted chat: the name under which its author appears. */
  chatSpeaker: string | null;
}

export interface Statements {
  A: Testimony;
  B?: Testimony;
}

export type Voice = 'author' | 'partner' | 'bystander';

export interface Sentence {
  /** Its place among the statement's sentences. */
  index: number;
  start: number;
  /** The statement's exact text from `start` on. */
  quote: string;
  /** Who sent it and when, if it is part of a pasted chat. */
  voice: Voice | null;
  time: string | null;
}

export interface Account {
  sentences: Sentence[];
  /** The speakers of a pasted chat, by name. */
  voices: Map<string, Voice>;
}

type Piece = Omit<Sentence, 'index'>;

/** Past this many, the sentences' numbers would take more of the context than their words. */
const MANY_SENTENCES = 100;
const FRAGMENT_LENGTH = 30;

/** Empty when nothing says who is who: a guess could hand one party the other's words. */
function identifySpeakers(chat: PastedChat, chatSpeaker: string | null): Map<string, Voice> {
  const { speakers, lines } = chat;
  const author = speakers.find((name) =>
    chatSpeaker === null ? isFirstPerson(name) : isSameName(name, chatSpeaker),
  );
  if (author === undefined && speakers.length > 1) return new Map();
  const sent = (name: string): number => lines.filter((line) => line.speaker === name).length;
  const [partner] = speakers.filter((name) => name !== author).sort((a, b) => sent(b) - sent(a));
  return new Map(
    speakers.map((name) => [
      name,
      name === author ? 'author' : name === partner ? 'partner' : 'bystander',
    ]),
  );
}

function joinFragments(text: string, pieces: Piece[]): Piece[] {
  const joined: Piece[] = [];
  for (const piece of pieces) {
    const last = joined.at(-1);
    if (last?.voice === piece.voice && last.quote.length < FRAGMENT_LENGTH) {
      last.quote = text.slice(last.start, piece.start + piece.quote.length);
    } else {
      joined.push({ ...piece });
    }
  }
  return joined;
}

function sentencesOf(line: string): string[] {
  const paired = pairQuotes(line);
  let end = 0;
  return splitSentences(paired).map((sentence) => {
    const start = paired.indexOf(sentence, end);
    end = start + sentence.length;
    return line.slice(start, end);
  });
}

export function readTestimony({ text, chatSpeaker }: Testimony): Account {
  const chat = parsePastedChat(text);
  const voices = chat ? identifySpeakers(chat, chatSpeaker) : new Map<string, Voice>();
  const lines = chat && voices.size > 0 ? chat.lines : [{ speaker: null, time: null, text }];

  let position = 0;
  const pieces = lines.flatMap(({ speaker, time, text: line }) =>
    sentencesOf(line).map((quote): Piece => {
      const start = text.indexOf(quote, position);
      position = start + quote.length;
      return { start, quote, time, voice: speaker === null ? null : (voices.get(speaker) ?? null) };
    }),
  );
  const sentences = pieces.length > MANY_SENTENCES ? joinFragments(text, pieces) : pieces;
  return { voices, sentences: sentences.map((piece, index) => ({ ...piece, index })) };
}

/** The sentences that overlap any occurrence of these passages of the statement. */
export function sentencesTouching(account: Account, text: string, passages: string[]): Sentence[] {
  return account.sentences.filter(({ start, quote }) =>
    passages.some((passage) => {
      const found = text.indexOf(passage, start - passage.length + 1);
      return found >= 0 && found < start + quote.length;
    }),
  );
}

export function without(account: Account, indexes: number[]): Account {
  return { ...account, sentences: account.sentences.filter((s) => !indexes.includes(s.index)) };
}
