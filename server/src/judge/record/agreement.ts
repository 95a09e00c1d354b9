import type { Fact } from '@couple-verdict/contract';
import { shareFoundIn } from '../../text/overlap';
import { lean, type Sitting } from '../sitting';

const MOST_PAIRS = 3;
const LEAST_OVERLAP = 0.2;
/** A claim that is wrongly marked as agreed becomes a finding, so the model must be sure. */
const SURE = 3;
const QUESTIONS = {
  disputed: 'Do these two sentences contradict each other?',
  agreed: 'Do these two sentences tell the same event?',
} as const;

/** Marks the facts that both statements tell, and those on which they conflict. */
export async function compareFacts(
  sitting: Sitting,
  first: Fact[],
  second: Fact[],
): Promise<Fact[]> {
  const facts = structuredClone([...first, ...second]);
  const firstSide = first[0]?.sources[0]?.side;
  // The names follow the order of the statements, which does not depend on who filed.
  const anonymous = ({ text }: Fact): string =>
    text.replace(/\{([AB])\}/g, (_match, side) => (side === firstSide ? 'X' : 'Y'));
  const pairs = facts
    .slice(0, first.length)
    .flatMap((one) =>
      facts.slice(first.length).map((other) => {
        const overlap = Math.min(
          shareFoundIn(one.text, other.text),
          shareFoundIn(other.text, one.text),
        );
        return { one, other, overlap };
      }),
    )
    .filter(({ overlap }) => overlap >= LEAST_OVERLAP)
    .sort((a, b) => b.overlap - a.overlap)
    .slice(0, MOST_PAIRS);

  for (const { one, other } of pairs) {
    if (one.sources.length + other.sources.length > 2) continue;
    const both = `${anonymous(one)}\n${anonymous(other)}`;
    for (const status of ['disputed', 'agreed'] as const) {
      if ((await lean(sitting, 'compare', both, QUESTIONS[status])) < SURE) continue;
      [one.sources, other.sources] = [
        one.sources.concat(other.sources),
        other.sources.concat(one.sources),
      ];
      one.status = other.status = status;
      break;
    }
  }
  return facts;
}
