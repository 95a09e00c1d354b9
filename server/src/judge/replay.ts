import { LIMITS, type ReplayMessage, type Side } from '@couple-verdict/contract';
import * as z from 'zod';
import type { LanguageModel } from '../model/languageModel';
import { screenText } from '../safety/screen';
import { distinct, lettersOf } from '../text/repeats';
import { evidenceOf } from './admission';
import { openCaseFile, type CaseFile } from './caseFile';
import { runForward } from './clock';
import { likeness, markQuotations } from './matching';
import { inOwnVoice } from './ownVoice';
import { aliasesOf, openingsFor, promptFor, recordText, WORDING } from './prompts';
import { languageFault, plainLine, tidy } from './prose';
import { quotationsOf, shownQuotations } from './quotations';
import { OTHER_SIDE, SIDES, type Ruling } from './ruling';
import { proseSchema, wordsIn } from './schemas';
import { askAndMend } from './sitting';
import type { Statements } from './testimony';

export interface ReplayRequest {
  /** The statements that the ruling heard. */
  statements: Statements;
  ruling: Ruling;
  /** Consecutive numbers start the day from different points. */
  attempt: number;
  signal?: AbortSignal;
}

interface Turn {
  time: string;
  text: string;
}

/** Any chat has this shape, unanswered messages too, and in it both sides always speak. */
export interface ReplayReply {
  opener: string;
  opening: Turn[];
  firstAnswer: Turn;
  rest: (Turn & { from: string })[];
  turningPoint: { said: string; instead: string };
}

const MOST_OPENING = 4;
const REST = { min: LIMITS.replayMessages.min - 2, max: 12 };
const CLOCK_PATTERN = '^[0-2][0-9]:[0-5][0-9]$';
/** A message may start with a letter, a digit, an emoji or a question mark, but not as code does. */
const NO_MARKUP = String.raw`[^\x00-\x2f\x3a-\x3e\x40\x5b-\x60\x7b-\x7f]`;
const MESSAGE_WORDS = 26;
const LONGEST_NUDGE = 16;
const MOST_QUOTES_ASKED = 8;

function replaySchema(file: CaseFile, quotes: string[]): z.ZodType<ReplayReply> {
  const { sentence } = openingsFor(file);
  const longest = Math.max(MESSAGE_WORDS, ...quotes.map((quote) => wordsIn(quote, file.language)));
  const text = proseSchema(file.language, 0, longest, [NO_MARKUP]);
  const turn = z.object({ time: z.string().meta({ pattern: CLOCK_PATTERN }), text });
  const party = z.enum(aliasesOf(file));
  const laterTurn = z.object({ from: party, ...turn.shape });
  return z.object({
    opener: party,
    opening: z.array(turn).min(1).max(MOST_OPENING),
    firstAnswer: turn,
    rest: z.array(laterTurn).min(REST.min).max(REST.max),
    turningPoint: z.object({ said: text, instead: proseSchema(file.language, 2, 36, sentence) }),
  });
}

/** Drops the long messages that recur, last first, while enough remain. "Hello?" may stay. */
function withoutEchoes(messages: ReplayMessage[]): ReplayMessage[] {
  const firstSaid = distinct(messages, ({ text }) => text);
  const echoes = messages
    .filter((message) => !firstSaid.includes(message) && message.text.length > LONGEST_NUDGE)
    .toReversed()
    .slice(0, Math.max(0, messages.length - LIMITS.replayMessages.min));
  return messages.filter((message) => !echoes.includes(message));
}

function mendReplay(reply: ReplayReply, file: CaseFile): ReplayMessage[] {
  const spoken = (text: string, sender: Side): string =>
    inOwnVoice(plainLine(text, file), sender, file.language);
  /** A reconstruction may not put an insult, a threat or self-harm into anyone's mouth. */
  const harmless = (text: string): string =>
    lettersOf(text) ? tidy(text, file, (sentence) => screenText(sentence) !== null) : text;

  const sideOf = (alias: string): Side => (alias === file.aliases.A ? 'A' : 'B');
  const opener = sideOf(reply.opener);
  const turns = [
    ...reply.opening.map((turn) => ({ ...turn, sender: opener })),
    { ...reply.firstAnswer, sender: OTHER_SIDE[opener] },
    ...reply.rest.map((turn) => ({ ...turn, sender: sideOf(turn.from) })),
  ];
  const times = runForward(turns.map(({ time }) => time));
  const written = turns.map(({ sender, text }, place) => ({
    sender,
    text: spoken(text, sender),
    time: times[place] ?? '',
    timeGiven: false,
    quoted: false,
    instead: null,
    caption: null,
    epilogue: null,
  }));
  const fit = markQuotations(written, quotationsOf(file))
    .map((message) => (message.quoted ? message : { ...message, text: harmless(message.text) }))
    .filter(({ text }) => text !== '');
  const messages = withoutEchoes(fit);

  const { said, instead } = reply.turningPoint;
  const scores = messages.map(({ text }) => likeness(text, said));
  const turningPoint = messages[scores.indexOf(Math.max(...scores))];
  if (turningPoint) turningPoint.instead = harmless(spoken(instead, turningPoint.sender)) || null;
  return messages;
}

function checkReplay(messages: ReplayMessage[], { language }: CaseFile): string | null {
  const bothSpeak = SIDES.every((side) => messages.some(({ sender }) => sender === side));
  if (messages.length < LIMITS.replayMessages.min || !bothSpeak) {
    return 'Write at least ten messages, from both parties, and add nothing that the story lacks.';
  }
  const instead = messages.find((message) => message.instead !== null)?.instead;
  if (!instead) return 'Write a kinder message as "instead".';
  const reconstructed = messages.filter(({ quoted }) => !quoted).map(({ text }) => text);
  return languageFault([...reconstructed, instead], language);
}

/** Retells a judged case as that day's messenger chat. */
export async function writeReplay(
  model: LanguageModel,
  { statements, ruling, attempt, signal }: ReplayRequest,
): Promise<ReplayMessage[]> {
  const file = openCaseFile(evidenceOf(statements, ruling.withheld));
  const { replay, replayAngles } = WORDING[file.language];
  const quotes = shownQuotations(file)
    .slice(0, MOST_QUOTES_ASKED)
    .map((quote) => `- ${quote}`);
  const angle = replayAngles[attempt % replayAngles.length] ?? '';
  const task = replay(aliasesOf(file), quotes, angle);
  return askAndMend(
    { model, file, signal },
    {
      step: 'replay',
      messages: promptFor(file, recordText(file, ruling), task),
      schema: replaySchema(file, quotes),
      maxTokens: 1800,
      temperature: 0.7,
      mend: (reply) => mendReplay(reply, file),
      check: (messages) => checkReplay(messages, file),
    },
  );
}
