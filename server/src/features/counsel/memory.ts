import type { Speakers } from './prompts';
import type { Exchange } from './tables';

type Remembered = Pick<Exchange, 'heard' | 'safetyKind' | 'answer'>;

export interface Conversation {
  earlier: Remembered[];
  latest: Remembered;
}

/** The earlier turns are read again for every answer, and the wait grows with them. */
export const MEMORY_TOKENS = 2400;
/** In characters, before any shrinking. The opening question sets the scene, so it keeps most. */
const ROOM = { opening: 6000, followUp: 2000, answer: 500 };
const SHRINK = 0.9;
const SMALLEST_SHARE = 0.002;

/** Errs high for current multilingual vocabularies, where a Hangul syllable is under one token. */
export function estimateTokens(text: string): number {
  const lengthOf = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  return (
    lengthOf(/[a-z ]/gi) / 3 + lengthOf(/[가-힣!-@[-`{-~\n]/g) + 3 * lengthOf(/[^ -~가-힣\n]/gu)
  );
}

/** People set the scene first and ask last, so the middle goes. */
function shorten(text: string, room: number): string {
  const characters = Array.from(text);
  if (characters.length <= room) return text;
  const half = Math.ceil(room / 2);
  return `${characters.slice(0, half).join('')} … ${characters.slice(-half).join('')}`;
}

function recall(earlier: Remembered[], speakers: Speakers, share: number): string[] {
  return earlier.flatMap(({ heard, answer }, place) => {
    if (!answer) return [];
    return [
      `${speakers.user}: ${shorten(heard, ROOM[place === 0 ? 'opening' : 'followUp'] * share)}`,
      // The comfort is left out: a small model would only copy it.
      `${speakers.advice}: ${shorten(answer.advice, ROOM.answer * share)}`,
    ];
  });
}

/** Every turn of the thread: the latest whole, and the earlier ones as long as there is room for. */
export function transcriptOf({ earlier, latest }: Conversation, speakers: Speakers): string {
  for (let share = 1; share > SMALLEST_SHARE; share *= SHRINK) {
    const memory = recall(earlier, speakers, share).join('\n');
    if (memory !== '' && estimateTokens(memory) <= MEMORY_TOKENS)
      return `${memory}\n\n${speakers.latest}: ${latest.heard}`;
  }
  return latest.heard;
}
