import { LIMITS, type ReplayMessage } from '@couple-verdict/contract';
import { lettersOf } from '../text/repeats';
import { splitSentences } from '../text/sentences';
import type { Quotation } from './quotations';

function letterPairs(text: string): Set<string> {
  const letters = ` ${lettersOf(text)} `;
  return new Set(Array.from({ length: letters.length - 1 }, (_, at) => letters.slice(at, at + 2)));
}

/** From 0 for nothing in common to 1 for the same words (Dice's coefficient). */
export function likeness(one: string, other: string): number {
  const [a, b] = [letterPairs(one), letterPairs(other)];
  return (2 * [...a].filter((pair) => b.has(pair)).length) / (a.size + b.size);
}

/**
 * Marks the messages whose words a statement quotes, and restores the statement's spelling. A
 * message that mixes quoted sentences with others is split, so the mark covers only real words.
 * So is one of two sentences, which people send as two bubbles.
 */
export function markQuotations(
  messages: ReplayMessage[],
  quotations: Quotation[],
): ReplayMessage[] {
  const sentences = quotations.flatMap(({ text, sender }) =>
    splitSentences(text).map((sentence) => ({ text: sentence, sender })),
  );
  const known = [...quotations, ...sentences];

  function mark(message: ReplayMessage): ReplayMessage {
    const letters = lettersOf(message.text);
    const source = known.find(
      ({ text, sender }) =>
        (letters ? lettersOf(text) === letters : text === message.text) &&
        (sender ?? message.sender) === message.sender,
    );
    return source ? { ...message, text: source.text, quoted: true } : message;
  }

  let room = LIMITS.replayMessages.max - messages.length;
  return messages.map(mark).flatMap((message) => {
    if (message.quoted) return [message];
    const parts = splitSentences(message.text).map((text) => mark({ ...message, text }));
    const splits = parts.length === 2 || parts.some(({ quoted }) => quoted);
    if (!splits || parts.length - 1 > room) return [message];
    room -= parts.length - 1;
    return parts;
  });
}
