import { lean, type Sitting } from '../sitting';
import type { Account } from '../testimony';
import type { Seat } from './scale';

/** Each is asked of both parties, so that the model's wish to say Yes cancels out. */
const QUESTIONS: ((one: string, other: string) => string)[] = [
  (one, other) => `Is ${other} right to be upset with ${one}?`,
  (one) => `Was ${one} inconsiderate?`,
];

export async function weighSeat(
  sitting: Sitting,
  { text, nouns, language }: Account,
): Promise<Seat> {
  const { writer, partner } = nouns;
  let total = 0;
  for (const question of QUESTIONS) {
    total += await lean(sitting, 'weigh', text, question(writer, partner));
    total -= await lean(sitting, 'weigh', text, question(partner, writer));
  }
  return { language, lean: total / QUESTIONS.length };
}
