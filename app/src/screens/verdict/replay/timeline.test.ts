import type { ReplayMessage, Side } from '@couple-verdict/contract';
import fc from 'fast-check';
import { layOutTimeline, LONG_GAP_MINUTES } from './timeline';

const DAY = 24 * 60;
const at = (sender: Side, time: string, instead: string | null = null): ReplayMessage => ({
  sender,
  time,
  instead,
  text: 'Hello',
  timeGiven: true,
  quoted: false,
  caption: null,
  epilogue: null,
});
const clock = (minutes: number) => new Date(minutes * 60_000).toISOString().slice(11, 16);

test('one sender’s bubbles form a run, which a long gap or the turning point ends', () => {
  const rows = layOutTimeline([
    at('A', '19:00'),
    at('A', '19:00'),
    at('A', '19:01'),
    at('A', '19:40'),
    at('B', '19:40', 'Sorry'),
    at('B', '19:40'),
  ]);
  expect(rows.map((row) => row.continued)).toEqual([false, true, true, false, false, false]);
  expect(rows.map((row) => row.introduces)).toEqual([true, false, false, false, true, false]);
  expect(rows.map((row) => row.showsTime)).toEqual([false, true, true, true, true, true]);
});

test('a caption ends a run, and a reconstructed time never stands for a given one', () => {
  const rows = layOutTimeline([
    at('A', '19:00'),
    { ...at('A', '19:00'), caption: 'Mia left.' },
    { ...at('A', '19:00'), timeGiven: false },
    at('A', '20:00'),
  ]);
  expect(rows.map((row) => row.continued)).toEqual([false, false, true, false]);
  expect(rows.map((row) => row.showsTime)).toEqual([true, true, true, true]);
  expect(rows[3]!.gap).toMatchObject({ minutes: 60, isExact: false });
});

test('every long wait and every midnight is marked with its true length, and nothing else is', () => {
  const minutes = fc.nat(DAY - 1);
  const waits = fc.oneof(minutes, fc.nat(2 * LONG_GAP_MINUTES));
  fc.assert(
    fc.property(minutes, waits, (start, wait) => {
      const [first, second] = layOutTimeline([at('A', clock(start)), at('B', clock(start + wait))]);
      const crossesMidnight = start + wait >= DAY;
      const isMarked = crossesMidnight || wait >= LONG_GAP_MINUTES;
      expect(first!.gap).toBeNull();
      expect(second!.gap).toEqual(
        isMarked ? { minutes: wait, crossesMidnight, isExact: true } : null,
      );
    }),
    { seed: 1, examples: [[DAY - 1, 1]] },
  );
});

test('where a chat gives its days, each is shown, and no gap pretends to be one night', () => {
  const rows = layOutTimeline([
    { ...at('A', '23:50'), day: '2027-01-09' },
    { ...at('A', '00:30'), day: '2027-01-10' },
    { ...at('A', '00:29'), day: '2027-01-10' },
    { ...at('A', '09:00'), day: '2027-01-14' },
  ]);
  expect(rows.map(({ newDay, gap }) => [newDay, gap?.minutes])).toEqual([
    ['2027-01-09', undefined],
    ['2027-01-10', 40],
    [null, undefined],
    ['2027-01-14', undefined],
  ]);
});
