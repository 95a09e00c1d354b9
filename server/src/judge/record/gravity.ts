import { lean, type Sitting } from '../sitting';
import type { Sentence } from '../testimony';
import type { Clause } from '../../text/turning/grammar';

/** A deed of one of the two, and how hurtful it reads. */
export interface Act {
  sentence: Sentence;
  clause: Clause;
  /** The log odds that it is hurtful or unfair. */
  gravity: number;
}

/** Small models lean to Yes: plain background scores about 2, and a real wrong about 8. */
export const GRAVE = 4.5;
/** In a bitter story even what was suffered reads as hurtful, so the wronged teller needs more. */
export const GRAVE_BY_OWN_ACCOUNT = 8;

/** The question comes first, so that each act costs only its own words. */
const QUESTION = 'Does the sentence below tell of a hurtful or unfair act?';
const MOST_ASKED = 10;
const WORDS_ASKED = 24;

/** Where a statement has too many deeds, speech goes first, and then the fuller clauses. */
function priority({ said, typed }: Clause): number {
  return said.length * 100 + typed.length;
}

export async function weighActs(
  sitting: Sitting,
  step: string,
  text: string,
  sentences: Sentence[],
): Promise<Act[]> {
  const candidates = sentences
    .flatMap((sentence) => sentence.clauses.map((clause) => ({ sentence, clause })))
    .filter(({ clause }) => clause.deed);
  const asked = candidates
    .toSorted((one, other) => priority(other.clause) - priority(one.clause))
    .slice(0, MOST_ASKED);
  const acts: Act[] = [];
  for (const act of candidates.filter((candidate) => asked.includes(candidate))) {
    const words = act.clause.typed.split(/\s+/).slice(0, WORDS_ASKED).join(' ');
    acts.push({ ...act, gravity: await lean(sitting, step, text, `${QUESTION}\n\n${words}`) });
  }
  return acts;
}

export function gravestFirst<Weighed extends Act>(acts: Weighed[]): Weighed[] {
  return acts.toSorted((one, other) => other.gravity - one.gravity);
}
