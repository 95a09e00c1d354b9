import {
  cleanText,
  EXHIBIT_LIMITS,
  exhibitLength,
  type ExhibitMessage,
  type PastedLine,
} from '@couple-verdict/contract';

/** A message as it was read, before anyone has said who its speaker is. */
export type SpokenLine = PastedLine & { speaker: string };

/** The speakers' names. Null stands for someone who wrote nothing here. */
export interface Cast {
  me: string | null;
  partner: string | null;
}

/** Places in the messages. `last` is null while only one has been tapped. */
export interface Stretch {
  first: number;
  last: number | null;
}

export function spokenIn(lines: PastedLine[]): SpokenLine[] {
  return lines.filter((line): line is SpokenLine => line.speaker !== null);
}

/** Names and other people's messages go no further than this. */
export function messagesOf(lines: SpokenLine[], { me, partner }: Cast): ExhibitMessage[] {
  return lines
    .filter(({ speaker }) => speaker === me || speaker === partner)
    .map(({ speaker, text, time, day }) => ({
      from: speaker === me ? 'me' : 'partner',
      text,
      time,
      day,
    }));
}

/** The first two taps set the ends, and each later one moves the nearer end. */
export function afterTap(stretch: Stretch | null, place: number): Stretch {
  if (!stretch) return { first: place, last: null };
  const { first, last } = stretch;
  const staying = last !== null && place - first < last - place ? last : first;
  return { first: Math.min(staying, place), last: Math.max(staying, place) };
}

export interface Size {
  count: number;
  /** Null where the count alone is too high, since a whole export takes long to measure. */
  length: number | null;
  fits: boolean;
}

export function sizeOf(messages: ExhibitMessage[]): Size {
  const count = messages.length;
  const length = count > EXHIBIT_LIMITS.messages ? null : exhibitLength(messages);
  return { count, length, fits: length !== null && length <= EXHIBIT_LIMITS.characters };
}

export function cleaned(messages: ExhibitMessage[]): ExhibitMessage[] {
  return messages
    .map((message) => ({ ...message, text: cleanText(message.text) }))
    .filter(({ text }) => text !== '');
}
