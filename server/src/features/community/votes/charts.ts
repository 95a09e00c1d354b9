import {
  ageBandSchema,
  genderSchema,
  LIMITS,
  toPercentages,
  voteChoiceSchema,
  type ChartRow,
  type Tally,
  type VoteSplit,
} from '@couple-verdict/contract';
import type { TallyCell } from './tables';

const GROUPS = { gender: genderSchema.options, ageBand: ageBandSchema.options };

export function totalOf(cells: TallyCell[]): number {
  return cells.reduce((sum, { count }) => sum + count, 0);
}

export function splitOf(cells: TallyCell[]): VoteSplit {
  const [A = 0, B = 0, equal = 0] = toPercentages(
    voteChoiceSchema.options.map((choice) =>
      totalOf(cells.filter((cell) => cell.choice === choice)),
    ),
  );
  return { A, B, equal };
}

function toRow(group: ChartRow['group'], cells: TallyCell[]): ChartRow {
  return { group, total: totalOf(cells), percentages: splitOf(cells) };
}

/** A row of one voter would tell how that person voted, so no such row is ever made. */
function chartBy(trait: keyof typeof GROUPS, cells: TallyCell[]): ChartRow[] {
  const rows = GROUPS[trait].map((group) =>
    toRow(
      group,
      cells.filter((cell) => cell[trait] === group),
    ),
  );
  const loneVoters = rows.filter(({ total }) => total === 1).length;
  const largeEnough = rows.filter(({ total }) => total > 1);
  const [smallest] = [...largeEnough].sort((a, b) => a.total - b.total);
  const named = largeEnough.filter((row) => loneVoters !== 1 || row !== smallest);
  const others = toRow(
    'others',
    cells.filter((cell) => !named.some(({ group }) => group === cell[trait])),
  );
  return others.total > 0 ? [...named, others] : named;
}

export function chartsOf(cells: TallyCell[]): Tally['charts'] {
  if (totalOf(cells) < LIMITS.votesForCharts) return null;
  return { gender: chartBy('gender', cells), ageBand: chartBy('ageBand', cells) };
}
