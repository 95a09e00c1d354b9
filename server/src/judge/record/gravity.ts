import { lean, type Sitting } from '../sitting';
import type { Sentence } from '../testimony';
import { voiceOf, type Clause, type Person } from '../../text/turning/grammar';

/** A deed of one of the two, and how hurtful it reads. */
export interface Act {
  sentence: Sentence;
  clause: Clause;
  /** The log odds that it is hurtful or unfair. */
  gravity: number;
}

/** Small models lean to Yes: plain background scores about 2, and a real wrong about 8. */
export const GRAVE = 4.5;
/** Below this, a deed is background. */
export const NOTABLE = 3;
const GRAVE_BY_OWN_ACCOUNT = 8;

/** The question comes first, so that each act costs only its own words. */
const QUESTION = 'Does the sentence below tell of a hurtful or unfair act?';
const MOST_ASKED = 8;
const WORDS_ASKED = 24;

const THE_OTHER = '{other}';

export function deedOf({ clause }: Pick<Act, 'clause'>, asDoer: Person, asOther: Person): string {
  const doer = clause.doer === 'partner' ? 'partner' : 'writer';
  return clause.deed?.(voiceOf(doer, asDoer, asOther)) ?? clause.typed;
}

function isTowardOther(clause: Clause): boolean {
  return deedOf({ clause }, 'I', { name: THE_OTHER }).includes(THE_OTHER);
}

export function isAimed(clause: Clause): boolean {
  return clause.said.length > 0 || isTowardOther(clause);
}

/** In a bitter story even what was suffered reads as hurtful, so the wronged teller needs more. */
export function isWrongOfTheWronged({ clause, gravity }: Act): boolean {
  return gravity > GRAVE_BY_OWN_ACCOUNT && isAimed(clause);
}

/** Where a statement has too many deeds, those toward the other go first, and background last. */
function priority(clause: Clause): number {
  const { doer, said, isPast, typed } = clause;
  const marks = [said.length > 0, isTowardOther(clause), isPast, doer !== null];
  return marks.filter(Boolean).length * 100 + Math.min(typed.length, 99);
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
