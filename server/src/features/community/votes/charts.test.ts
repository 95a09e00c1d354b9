import {
  ageBandSchema,
  genderSchema,
  voteChoiceSchema,
  type AgeBand,
} from '@couple-verdict/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { chartsOf, splitOf, totalOf } from './charts';
import type { TallyCell } from './tables';

const RUNS = { seed: 6, numRuns: 500 };
const anyCells = fc.array(
  fc.record({
    gender: fc.constantFrom(...genderSchema.options),
    ageBand: fc.constantFrom(...ageBandSchema.options),
    choice: fc.constantFrom(...voteChoiceSchema.options),
    count: fc.oneof(
      fc.constant(1),
      fc.integer({ min: 1, max: 3 }),
      fc.integer({ min: 1, max: 50_000 }),
    ),
  }),
  { minLength: 1 },
);

describe('the split', () => {
  it('adds to 100, and keeps each share within a point of its count', () => {
    fc.assert(
      fc.property(anyCells, (cells) => {
        const split = splitOf(cells);
        expect(split.A + split.B + split.equal).toBe(100);
        for (const choice of voteChoiceSchema.options) {
          const exact =
            (100 * totalOf(cells.filter((cell) => cell.choice === choice))) / totalOf(cells);
          expect(Math.abs(split[choice] - exact)).toBeLessThan(1);
        }
      }),
      RUNS,
    );
  });
});

describe('the charts', () => {
  it('appear at five votes, count each voter once, and have no row of one voter', () => {
    fc.assert(
      fc.property(anyCells, (cells) => {
        const charts = chartsOf(cells);
        expect(charts !== null).toBe(totalOf(cells) >= 5);
        for (const rows of Object.values(charts ?? {})) {
          expect(rows.reduce((sum, row) => sum + row.total, 0)).toBe(totalOf(cells));
          for (const { total, percentages } of rows) {
            expect(total).toBeGreaterThan(1);
            expect(percentages.A + percentages.B + percentages.equal).toBe(100);
          }
        }
      }),
      RUNS,
    );
  });

  it('do not depend on the order of the votes', () => {
    fc.assert(
      fc.property(anyCells, (cells) => {
        expect(chartsOf([...cells].reverse())).toEqual(chartsOf(cells));
      }),
      RUNS,
    );
  });

  it.each([
    [
      { '20s': 3, '30s': 2 },
      { '20s': 3, '30s': 2 },
    ],
    [
      { '10s': 1, '20s': 3, '40s': 1 },
      { '20s': 3, others: 2 },
    ],
    [
      { '20s': 3, '30s': 2, '40s': 1 },
      { '20s': 3, others: 3 },
    ],
    [{ '20s': 4, '30s': 1 }, { others: 5 }],
  ])('pool %o as %o', (voters, shown) => {
    const cells = Object.entries(voters).map(([ageBand, count]): TallyCell => ({
      gender: 'male',
      ageBand: ageBand as AgeBand,
      choice: 'A',
      count,
    }));
    expect(chartsOf(cells)!.ageBand.map(({ group, total }) => [group, total])).toEqual(
      Object.entries(shown),
    );
  });
});
