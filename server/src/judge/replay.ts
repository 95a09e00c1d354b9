import { LIMITS, type ReplayMessage, type Side } from '@couple-verdict/contract';
import * as z from 'zod';
import type { LanguageModel } from '../model/languageModel';
import { screenText } from '../safety/screen';
import { evidenceOf } from './admission';
import { openCaseFile, type CaseFile } from './caseFile';
import { runForward } from './clock';
import { likeness, markQuotations } from './matching';
import { inOwnVoice } from './ownVoice';
import { aliasesOf, openingsFor, promptFor, recordText, WORDING } from './prompts';
import { languageFault, lettersOf, plainLine, tidy } from './prose';
import { quotationsIn, quotationsOf } from './quotations';
import { OTHER_SIDE, PLACEHOLDER, SIDES, type Ruling } from './ruling';
import { keyedSchema, proseSchema } from './schemas';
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

export interface ReplayReply {
  /** Any chat is turns taken in alternation, and in this shape both sides always speak. */
  rounds: Record<string, { time: string; text: string }>[];
  turningPoint: { said: string; instead: string };
}

const ROUNDS = { min: LIMITS.replayMessages.min / 2, max: 7 };
const MOST_QUOTES_ASKED = 8;

function replaySchema(file: CaseFile, order: [Side, Side]): z.ZodType<ReplayReply> {
  const { sentence } = openingsFor(file);
  const text = proseSchema(file.language, 0, 26, sentence);
  const turn = z.object({
    time: z.string().meta({ maxLength: 'HH:mm pm'.length }),
    text,
  });
  const round = keyedSchema(aliasesOf(file, order), turn);
  return z.object({
    rounds: z.array(round).min(ROUNDS.min).max(ROUNDS.max),
    turningPoint: z.object({ said: text, instead: proseSchema(file.language, 2, 36, sentence) }),
  });
}

/** Whoever opens the pasted chat, or else acts first in the record. */
function openerOf(file: CaseFile, { facts }: Ruling): Side {
  const [named] = facts.flatMap(({ text }) => [...text.matchAll(PLACEHOLDER)]);
  const pasted = quotationsOf(file).find(({ sender }) => sender !== null);
  return pasted?.sender ?? (named?.[1] as Side | undefined) ?? file.order[0];
}

function mendReplay(reply: ReplayReply, file: CaseFile, order: [Side, Side]): ReplayMessage[] {
  const spoken = (text: string, sender: Side): string =>
    inOwnVoice(plainLine(text, file), sender, file.language);
  /** A reconstruction may not put an insult, a threat or self-harm into anyone's mouth. */
  const harmless = (text: string): string =>
    lettersOf(text) ? tidy(text, file, (sentence) => screenText(sentence) !== null) : text;

  const turns = reply.rounds.flatMap((round) =>
    order.map((sender) => ({ sender, time: '', text: '', ...round[file.aliases[sender]] })),
  );
  const times = runForward(turns.map(({ time }) => time));
  const written = turns.map(({ sender, text }, place) => ({
    sender,
    text: spoken(text, sender),
    time: times[place] ?? '',
    quoted: false,
    instead: null,
  }));
  const messages = markQuotations(written, quotationsOf(file))
    .map((message) => (message.quoted ? message : { ...message, text: harmless(message.text) }))
    .filter(({ text }) => text !== '');

  const { said, instead } = reply.turningPoint;
  const scores = messages.map(({ text }) => likeness(text, said));
  const turningPoint = messages[scores.indexOf(Math.max(...scores))];
  if (turningPoint) turningPoint.instead = harmless(spoken(instead, turningPoint.sender)) || null;
  return messages;
}

function checkReplay(messages: ReplayMessage[], { language }: CaseFile): string | null {
  const bothSpeak = SIDES.every((side) => messages.some(({ sender }) => sender === side));
  if (messages.length < LIMITS.replayMessages.min || !bothSpeak) {
    return 'Give both parties a message in every round, and add nothing that the story lacks.';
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
  const opener = openerOf(file, ruling);
  const order: [Side, Side] = [opener, OTHER_SIDE[opener]];
  const { replay, replayAngles } = WORDING[file.language];
  const quotes = file.exhibits
    .filter(({ voice }) => voice !== 'bystander')
    .flatMap(({ voice, shown }) => (voice ? [shown] : quotationsIn(shown)))
    .slice(0, MOST_QUOTES_ASKED)
    .map((quote) => `“${quote}”`);
  const angle = replayAngles[attempt % replayAngles.length] ?? '';
  const task = replay(aliasesOf(file, order), quotes, angle);
  return askAndMend(
    { model, file, signal },
    {
      step: 'replay',
      messages: promptFor(file, recordText(file, ruling), task),
      schema: replaySchema(file, order),
      maxTokens: 1800,
      temperature: 0.7,
      mend: (reply) => mendReplay(reply, file, order),
      check: (messages) => checkReplay(messages, file),
    },
  );
}
