import fc from 'fast-check';
import { expect, it } from 'vitest';
import { toPercentages } from './percentages';

const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);

it('adds to 100, with each share within a point of its exact value', () => {
  const amounts = fc
    .array(fc.nat(50_000), { minLength: 1, maxLength: 6 })
    .filter((list) => sum(list) > 0);
  fc.assert(
    fc.property(amounts, (list) => {
      const shares = toPercentages(list);
      expect(sum(shares)).toBe(100);
      shares.forEach((share, index) =>
        expect(Math.abs(share - (list[index]! * 100) / sum(list))).toBeLessThan(1),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('gives the spare points to the largest remainders', () => {
  expect(toPercentages([1, 2, 4])).toEqual([14, 29, 57]);
  expect(toPercentages([0, 0, 0])).toEqual([0, 0, 0]);
});
