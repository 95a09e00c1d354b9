import { toPercentages, type IssueSplit, type Side } from '@couple-verdict/contract';
import * as z from 'zod';
import { ask } from '../model/ask';
import type { Odds } from '../model/languageModel';
import type { CaseFile } from './caseFile';
import { aliasesOf, promptFor, recordText, WORDING, type IssuesAndFacts } from './prompts';
import { roundShare } from './ruling';
import { issueKeys, keyedSchema } from './schemas';
import type { Sitting } from './sitting';

type Grades = Record<Side, number>;

const gradeSchema = z.enum(['0', '1', '2', '3', '4']);
/** Added to both grades, so that two nearly blameless parties split evenly and not 0:100. */
const BENEFIT_OF_DOUBT = 0.25;

function expectedGrade(odds: Odds = {}): number {
  return Object.entries(odds).reduce((sum, [grade, chance]) => sum + Number(grade) * chance, 0);
}

async function gradeInOrder(
  { model, file, signal }: Sitting,
  record: IssuesAndFacts,
  order: [Side, Side],
): Promise<Grades[]> {
  const parties = aliasesOf(file, order);
  const narrator = file.heard.length === 1 ? file.aliases[file.order[0]] : null;
  const task = WORDING[file.language].weigh(parties, narrator);
  const { odds } = await ask(model, {
    step: 'weigh',
    messages: promptFor(file, recordText(file, record), task),
    schema: keyedSchema(issueKeys(record.issues), keyedSchema(parties, gradeSchema)),
    graded: true,
    maxTokens: 200,
    temperature: 0,
    signal,
  });
  return record.issues.map((_issue, place) => {
    const gradeOf = (side: Side): number => expectedGrade(odds[place * 2 + order.indexOf(side)]);
    return { A: gradeOf('A'), B: gradeOf('B') };
  });
}

/** Two identical statements differ only in who filed, which must not count. */
function sayTheSame({ exhibits }: CaseFile): boolean {
  const told = (teller: Side): string =>
    JSON.stringify(
      exhibits
        .filter(({ side }) => side === teller)
        .map(({ quote, voice, time }) => [quote, voice, time]),
    );
  return told('A') === told('B');
}

/** Each issue's split, from both parties' grades in both orders. Worse conduct weighs more. */
export async function weigh(sitting: Sitting, record: IssuesAndFacts): Promise<IssueSplit[]> {
  const [first, second] = sitting.file.order;
  // One after the other: the second request then reuses all but the last line of the first.
  const forward = await gradeInOrder(sitting, record, [first, second]);
  const backward = await gradeInOrder(sitting, record, [second, first]);

  const issues = forward.map((grades, place) => {
    const blameOf = (side: Side): number =>
      (grades[side] + (backward[place]?.[side] ?? 0)) / 2 + BENEFIT_OF_DOUBT;
    const gravity = blameOf(first) + blameOf(second);
    const share = sayTheSame(sitting.file) ? 50 : roundShare((100 * blameOf(first)) / gravity);
    return { gravity, faultA: first === 'A' ? share : 100 - share };
  });
  const weights = toPercentages(issues.map(({ gravity }) => gravity));
  return issues.map(({ faultA }, place) => ({ faultA, weight: weights[place] ?? 0 }));
}

export function correctForNarrator(
  splits: IssueSplit[],
  narrator: Side,
  points: number,
): IssueSplit[] {
  const shift = narrator === 'A' ? points : -points;
  return splits.map(({ faultA, weight }) => ({
    faultA: Math.min(100, Math.max(0, roundShare(faultA + shift))),
    weight,
  }));
}
