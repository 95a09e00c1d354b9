import type { ChatMessage } from '../../model/languageModel';
import type { Exchange } from './tables';

type Remembered = Pick<Exchange, 'heard' | 'safetyKind' | 'answer'>;

export interface Conversation {
  earlier: Remembered[];
  latest: Remembered;
}

/** With the instructions and the reply, this stays inside a context of 8,192 tokens. */
export const CONVERSATION_TOKENS = 6400;
/** In characters, before any shrinking. The opening question sets the scene, so it keeps most. */
const ROOM = { opening: 6000, followUp: 2000, answer: 1000 };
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

function recall(earlier: Remembered[], share: number): ChatMessage[] {
  return earlier.flatMap(({ heard, answer }, place): ChatMessage[] => {
    if (!answer) return [];
    const empathy = shorten(answer.empathy, ROOM.answer * share);
    const advice = shorten(answer.advice, ROOM.answer * share);
    return [
      { role: 'user', content: shorten(heard, ROOM[place === 0 ? 'opening' : 'followUp'] * share) },
      { role: 'assistant', content: JSON.stringify({ empathy, advice }) },
    ];
  });
}

/** Every turn of the thread: the latest whole, and the earlier ones as long as there is room for. */
export function toMessages({ earlier, latest }: Conversation): ChatMessage[] {
  const question: ChatMessage = { role: 'user', content: latest.heard };
  for (let share = 1; share > SMALLEST_SHARE; share *= SHRINK) {
    const messages = [...recall(earlier, share), question];
    const tokens = estimateTokens(messages.map(({ content }) => content).join(''));
    if (tokens <= CONVERSATION_TOKENS) return messages;
  }
  return [question];
}
