import { textLength, type ReplayMessage } from '@couple-verdict/contract';
import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';

export const LONG_GAP_MINUTES = 20;
const UNHURRIED_MESSAGES = 30;

export interface Gap {
  minutes: number;
  crossesMidnight: boolean;
  /** Both of its ends were given. */
  isExact: boolean;
}

export interface TimelineRow extends ReplayMessage {
  /** The time that passed before this message, when it is worth marking. */
  gap: Gap | null;
  /** The date, on the first message of each day that the chat gives. */
  newDay: string | null;
  /** It belongs to the same run of bubbles as the one before. */
  continued: boolean;
  /** It is its sender's first, and so carries their name. */
  introduces: boolean;
  /** Of a run sent within one minute, only the last bubble carries the time. */
  showsTime: boolean;
  /** In a chat that is quoted whole, a mark on each bubble would say nothing. */
  marksQuote: boolean;
}

function minuteOfDay({ time }: ReplayMessage): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return hours * minutesInHour + minutes;
}

function gapBetween(earlier: ReplayMessage, later: ReplayMessage): Gap | null {
  const step = minuteOfDay(later) - minuteOfDay(earlier);
  const isExact = earlier.timeGiven && later.timeGiven;
  if (earlier.day && later.day) {
    // The date is shown, and says all that a day or more would.
    const minutes = step + (Date.parse(later.day) - Date.parse(earlier.day)) / millisecondsInMinute;
    const isMarked = minutes >= LONG_GAP_MINUTES && minutes < minutesInDay;
    return isMarked ? { minutes, crossesMidnight: false, isExact } : null;
  }
  if (step < 0) return { minutes: step + minutesInDay, crossesMidnight: true, isExact };
  return step >= LONG_GAP_MINUTES ? { minutes: step, crossesMidnight: false, isExact } : null;
}

export function isVerbatim(messages: ReplayMessage[]): boolean {
  return messages.every(({ quoted }) => quoted);
}

export function layOutTimeline(messages: ReplayMessage[]): TimelineRow[] {
  const marksQuotes = !isVerbatim(messages);
  return messages.map((message, place) => {
    const previous = messages[place - 1];
    const next = messages[place + 1];
    const gap = previous ? gapBetween(previous, message) : null;
    const newDay = (message.day !== previous?.day && message.day) || null;
    const runGoesOn =
      next?.sender === message.sender &&
      next.time === message.time &&
      next.day === message.day &&
      next.timeGiven === message.timeGiven &&
      !next.caption;
    return {
      ...message,
      gap,
      newDay,
      continued:
        previous?.sender === message.sender &&
        !gap &&
        !newDay &&
        !message.caption &&
        previous.instead === null,
      introduces: messages.findIndex(({ sender }) => sender === message.sender) === place,
      showsTime: !runGoesOn || message.instead !== null,
      marksQuote: marksQuotes && message.quoted,
    };
  });
}

/** How long the chat rests on one message before the next is typed, in milliseconds. */
export function readingTime({ text, instead }: TimelineRow): number {
  return Math.min(400 + 15 * textLength(text), 1400) + (instead === null ? 0 : 1200);
}

/** How long the dots show before a message, in milliseconds. Its caption is read meanwhile. */
export function typingTime({ text, gap, caption }: TimelineRow): number {
  const captionTime = caption ? Math.min(30 * textLength(caption), 3000) : 0;
  return Math.min(500 + 20 * textLength(text), 1600) + (gap ? 600 : 0) + captionTime;
}

/** What both times are multiplied by, so that a long chat does not play for many minutes. */
export function paceOf(total: number): number {
  return Math.max(0.5, Math.min(1, UNHURRIED_MESSAGES / total));
}
