import { expect, test } from 'vitest';
import { areaUnderCurve, balancedAccuracy, bootstrap, mean, proportion } from './statistics';

const scored = (blamed: number[], cleared: number[]) => [
  ...blamed.map((share) => ({ share, blamed: true })),
  ...cleared.map((share) => ({ share, blamed: false })),
];

test("a proportion has Wilson's interval", () => {
  expect(proportion(Array.from({ length: 10 }, (_outcome, place) => place < 8))).toEqual({
    value: 0.8,
    low: expect.closeTo(0.49),
    high: expect.closeTo(0.943),
    n: 10,
  });
});

test('the interval of a mean is about two standard errors each way', () => {
  const { low, high } = bootstrap([...Array(100).keys()], mean);
  expect([low, high]).toEqual([expect.closeTo(43.8, 0), expect.closeTo(55.2, 0)]);
});

test('a judge that always says 50 agrees with the crowd only by chance', () => {
  const cases = scored([50], [50, 50, 50]);
  expect([balancedAccuracy(cases), areaUnderCurve(cases)]).toEqual([0.5, 0.5]);
});
