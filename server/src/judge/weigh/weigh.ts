import { lean, type Sitting } from '../sitting';
import type { SideRecord } from '../record/facts';
import type { Role } from '../../text/turning/grammar';
import type { Seat } from './scale';

/** Each is asked of both parties, so that the model's wish to say Yes cancels out. */
const QUESTIONS: ((one: string, other: string) => string)[] = [
  (one, other) => `Is ${other} right to be upset with ${one}?`,
  (one) => `Was ${one} inconsiderate?`,
];

/** Gravity spreads about twice as widely as the answers to those questions. */
const WEIGHT_OF_DEEDS = 0.5;

export async function weighSeat(
  sitting: Sitting,
  { account, everyAct }: SideRecord,
): Promise<Seat> {
  const { text, language, nouns } = account;
  let total = 0;
  for (const question of QUESTIONS) {
    total += await lean(sitting, 'weigh', text, question(nouns.writer, nouns.partner));
    total -= await lean(sitting, 'weigh', text, question(nouns.partner, nouns.writer));
  }
  // Here the grammar says who did what, which a small model often gets wrong.
  const worst = (role: Role): number =>
    Math.max(
      0,
      ...everyAct.flatMap(({ clause, gravity }) => (clause.doer === role ? gravity : [])),
    );
  const deeds = worst('writer') - worst('partner');
  return { language, lean: total / QUESTIONS.length + WEIGHT_OF_DEEDS * deeds };
}
