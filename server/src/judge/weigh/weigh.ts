import type { Language } from '@couple-verdict/contract';
import { lean, type Sitting } from '../sitting';
import type { SideRecord } from '../record/facts';
import { NOTABLE, type Act } from '../record/gravity';
import type { Role } from '../../text/turning/grammar';
import type { Seat } from './scale';

/**
 * A Yes counts against `one`. Each is asked of both parties, so that the model's wish to say Yes
 * cancels out. Who is reasonable tells most in a contested English story, and nothing in Korean.
 */
const QUESTIONS: Record<Language, ((one: string, other: string) => string)[]> = {
  en: [
    (_one, other) => `Is ${other} being reasonable?`,
    (one) => `Is ${one} being controlling, petty or dishonest?`,
  ],
  ko: [
    (one, other) => `Is ${other} right to be upset with ${one}?`,
    (one) => `Was ${one} inconsiderate?`,
  ],
};

const WEIGHT_OF_DEEDS = 0.75;
/** In a longer statement the model loses track of who did what, so its answers count for less. */
const WORDS_FOLLOWED = 100;

/** How much graver the writer's worst act is. Code knows who did what, which a small model mistakes. */
function worstAgainst(acts: Act[]): number {
  const worst = (role: Role): number =>
    Math.max(
      NOTABLE,
      ...acts.flatMap(({ clause, gravity }) => (clause.doer === role ? gravity : [])),
    );
  return worst('writer') - worst('partner');
}

export async function weighSeat(
  sitting: Sitting,
  { account, everyAct }: SideRecord,
): Promise<Seat> {
  const { text, language, nouns } = account;
  const questions = QUESTIONS[language];
  let total = 0;
  for (const question of questions) {
    total += await lean(sitting, 'weigh', text, question(nouns.writer, nouns.partner));
    total -= await lean(sitting, 'weigh', text, question(nouns.partner, nouns.writer));
  }
  // A chat's messages are the parties' exact words, so they count once more by themselves.
  const deeds =
    worstAgainst(everyAct) + worstAgainst(everyAct.filter(({ sentence }) => sentence.sent));
  return {
    language,
    lean: total / questions.length + WEIGHT_OF_DEEDS * deeds,
    sureness: Math.min(1, Math.sqrt(WORDS_FOLLOWED / text.split(/\s+/).length)),
  };
}
