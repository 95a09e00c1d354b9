import { plainlyTyped } from '../plainTyping';
import { HEADING, STAMPED, type Format } from './formats';
import { DIVIDER, SYSTEM_LINE } from './notices';

/** A place in the chat's text. */
export interface Span {
  start: number;
  end: number;
}

/** Who sent a message and when, as the chat spells it. */
export interface Header {
  speaker: string;
  date?: string;
  clock?: string;
}

/** One line, without the spaces around it. A header's span is what follows it on its line. */
export type Row = Span &
  (
    | { kind: 'header'; header: Header; format: Format }
    | { kind: 'divider'; date: string }
    | { kind: 'system' | 'blank' | 'words' }
  );

export interface Line extends Span {
  /** Its beginning, in plain digits and single spaces, with no direction marks. */
  head: string;
}

const HEAD_LENGTH = 160;
const MARK = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/;
const MARKS = new RegExp(MARK, 'g');
const BLANK = new RegExp(String.raw`\s|${MARK.source}`);
/** Arabic, Persian and full-width digits, each of which ends in its value. */
const OTHER_DIGITS = /[٠-٩۰-۹０-９]/g;

export function trimmed(text: string, { start, end }: Span): Span {
  while (start < end && BLANK.test(text.charAt(start))) start += 1;
  while (end > start && BLANK.test(text.charAt(end - 1))) end -= 1;
  return { start, end };
}

export function splitLines(text: string): Line[] {
  const lines: Line[] = [];
  let next = 0;
  for (const line of text.split('\n')) {
    const { start, end } = trimmed(text, { start: next, end: next + line.length });
    next += line.length + 1;
    // A run of blank lines counts as one.
    if (start === end && lines.at(-1)?.head === '') continue;
    const head = text
      .slice(start, Math.min(end, start + HEAD_LENGTH))
      .replace(MARKS, '')
      .replace(/\s{2,}|[^\S \t]/g, (spaces) => (spaces.includes('\t') ? '\t' : ' '))
      .replace(OTHER_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
    lines.push({ start, end, head });
  }
  return lines;
}

/** Where the first `length` characters of a line's head end in the text. */
function placeAfter(text: string, { start, end, head }: Line, length: number): number {
  if (text.startsWith(head.slice(0, length), start)) return start + length;
  let place = start;
  for (let left = head.slice(0, length).replace(/\s/g, '').length; left > 0 && place < end; place++)
    if (!BLANK.test(text.charAt(place))) left -= 1;
  return place;
}

function isProse(speaker: string, format: Format, opening: string, head: string): boolean {
  // As in: Mia named the group "us: 2027"
  if (STAMPED.includes(format)) return (speaker.match(/["“”]/g)?.length ?? 0) % 2 === 1;
  const splitsClock = /\d:$/.test(opening) && /\d/.test(head.charAt(opening.length));
  return splitsClock || HEADING.test(plainlyTyped(speaker));
}

export function readRow(text: string, line: Line, formats: Format[]): Row {
  const { start, end, head } = line;
  if (start === end) return { kind: 'blank', start, end };
  for (const format of formats) {
    const match = format.header.exec(head);
    if (!match) continue;
    const part = (name: Format['groups'][number]): string | undefined =>
      format.groups.includes(name) ? match[format.groups.indexOf(name) + 1] : undefined;
    // WhatsApp puts a tilde before the name of someone who is no contact.
    const speaker = (part('speaker') ?? '').replace(/^~ /, '').trim();
    const header = { speaker, date: part('date'), clock: part('clock') };
    if (speaker === '' || isProse(speaker, format, match[0], head)) continue;
    return { kind: 'header', header, format, start: placeAfter(text, line, match[0].length), end };
  }
  const date = DIVIDER.exec(head)?.[1];
  if (date) return { kind: 'divider', date, start, end };
  return { kind: SYSTEM_LINE.test(head) ? 'system' : 'words', start, end };
}
