import { singleSpaced } from '@couple-verdict/contract';
import { splitSentences } from './sentences';

const QUOTED_WHOLE = 160;

/** A message as the paper quotes it: on one line, and a long one by its first sentences. */
export function excerptOf(message: string): string {
  const whole = singleSpaced(message);
  if (whole.length <= QUOTED_WHOLE) return whole;
  let end = 0;
  for (const sentence of splitSentences(whole)) {
    const next = whole.indexOf(sentence, end) + sentence.length;
    if (end > 0 && next > QUOTED_WHOLE) break;
    end = next;
  }
  return end < whole.length ? `${whole.slice(0, end)} …` : whole;
}
