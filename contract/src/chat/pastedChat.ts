import { isFirstPerson, isRelativeName, nameKey } from '../partyNames';
import { readClock } from './clocks';
import { readDays } from './dates';
import { PLAIN, SPACED, STAMPED, STAMPED_ABOVE, type Format } from './formats';
import { withoutStrayColons, withWholeNames } from './names';
import { readRow, splitLines, type Row } from './rows';
import { turnsOf, type Source, type Turn } from './turns';

export interface PastedLine {
  /** Null for the writer's own words around the paste. */
  speaker: string | null;
  /** `YYYY-MM-DD`. */
  day: string | null;
  /** `HH:mm`. */
  time: string | null;
  /** An exact substring of the paste. */
  text: string;
}

export interface PastedChat {
  /** In the order that they first speak. */
  speakers: string[];
  lines: PastedLine[];
}

/** Reads a chat pasted from a messenger, or typed as "Name: text". Prose gives null. */
export function parsePastedChat(text: string): PastedChat | null {
  return parseChat(text, 'paste');
}

export function parseChat(text: string, source: Source): PastedChat | null {
  const lines = splitLines(text);
  const rowsIn = (formats: Format[]): Row[] => lines.map((line) => readRow(text, line, formats));
  const chatIn = (rows: Row[]): PastedChat => chatOf(turnsOf(text, rows, source));

  const stampedRows = rowsIn(STAMPED);
  const stamped = chatIn(stampedRows);
  // A message may quote lines of another messenger, so the format with more messages wins.
  if (2 * messagesIn(stamped) < stampedRows.filter(({ kind }) => kind === 'words').length) {
    const above = chatIn(rowsIn(STAMPED_ABOVE));
    const isChat = above.speakers.length === 2 || someoneSpeaksAgain(above);
    if (isChat && messagesIn(above) > messagesIn(stamped)) return above;
  }
  if (messagesIn(stamped) >= 2) return stamped;

  if (stampedRows.some(({ kind }) => kind === 'divider')) {
    const spaced = chatIn(withWholeNames(text, rowsIn(SPACED)));
    const areNames = spaced.speakers.length === 2 && !spaced.speakers.some(isRelativeName);
    if (areNames && someoneSpeaksAgain(spaced)) return spaced;
  }

  const plain = chatIn(withoutStrayColons(rowsIn(PLAIN), lines));
  const takeTurns = someoneSpeaksAgain(plain) || plain.speakers.some(isFirstPerson);
  return plain.speakers.length >= 2 && takeTurns ? plain : null;
}

const messagesIn = ({ lines }: PastedChat): number =>
  lines.filter(({ speaker }) => speaker !== null).length;
const someoneSpeaksAgain = (chat: PastedChat): boolean => messagesIn(chat) > chat.speakers.length;

function remembering<Result>(work: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    if (!results.has(text)) results.set(text, work(text));
    return results.get(text) as Result;
  };
}

/** Gives each speaker their first spelling, and each stamp its meaning. */
export function chatOf(turns: Turn[]): PastedChat {
  const spellings = new Map<string, string>();
  const firstSpelling = remembering((name) => {
    const spelling = spellings.get(nameKey(name)) ?? name;
    spellings.set(nameKey(name), spelling);
    return spelling;
  });
  const days = readDays(
    turns.flatMap(({ header }) => header?.date ?? []),
    turns.find(({ header }) => header?.clock)?.header?.clock ?? '',
  );
  const timeOf = remembering(readClock);
  const lines = turns.map(({ header, text }) => ({
    speaker: header ? firstSpelling(header.speaker) : null,
    day: days.get(header?.date ?? '') ?? null,
    time: timeOf(header?.clock ?? ''),
    text,
  }));
  return { speakers: [...spellings.values()], lines };
}
