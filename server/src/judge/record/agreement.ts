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

function join(one: Fact, other: Fact, status: Fact['status']): void {
  [one.sources, other.sources] = [
    one.sources.concat(other.sources),
    other.sources.concat(one.sources),
  ];
  one.status = other.status = status;
}

const isAlone = ({ sources }: Fact): boolean => sources.length === 1;

/** A message that stands in both exhibits is agreed, with no question asked. */
function joinSameMessages(first: Fact[], second: Fact[]): void {
  for (const one of first.filter(({ sources }) => sources[0]?.message)) {
    const other = second.find(
      (fact) => isAlone(fact) && fact.sources[0]?.message && fact.text === one.text,
    );
    if (other) join(one, other, 'agreed');
  }
}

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
  const [ones, others] = [facts.slice(0, first.length), facts.slice(first.length)];
  joinSameMessages(ones, others);
  const pairs = ones
    .filter(isAlone)
    .flatMap((one) =>
      others.filter(isAlone).map((other) => {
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
    if (!isAlone(one) || !isAlone(other)) continue;
    const both = `${anonymous(one)}\n${anonymous(other)}`;
    for (const status of ['disputed', 'agreed'] as const) {
      if ((await lean(sitting, 'compare', both, QUESTIONS[status])) < SURE) continue;
      join(one, other, status);
      break;
    }
  }
  return facts;
}
