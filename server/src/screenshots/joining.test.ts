import type { ScreenshotMessage } from '@couple-verdict/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { joinScreenshots } from './joining';

/** A leading `<` puts a message on the left. */
const screenshot = (...texts: string[]): ScreenshotMessage[] =>
  texts.map((text) => ({
    side: text.startsWith('<') ? 'left' : 'right',
    text: text.replace('<', ''),
    time: null,
  }));

const CHAT = screenshot(
  ...['where are you?', '<still at work', '<the release slipped', 'you promised me dinner'],
  ...['<I know and I am sorry', 'every single week', '<that is not fair', 'then prove it'],
  ...['<leaving now', 'do not bother', '<what should I bring?', 'an apology would do'],
);

it('joins overlapping screenshots, in whatever order they come', () => {
  const cuts = fc.uniqueArray(fc.integer({ min: 1, max: 10 }), { minLength: 1, maxLength: 5 });
  const screenshots = fc.tuple(cuts, fc.integer({ min: 1, max: 4 })).chain(([cuts, overlap]) => {
    const starts = [0, ...cuts.sort((one, other) => one - other)];
    const parts = starts.map((start, at) => CHAT.slice(start, (starts[at + 1] ?? 99) + overlap));
    return fc.shuffledSubarray(parts, { minLength: parts.length });
  });
  fc.assert(
    fc.property(screenshots, (parts) => void expect(joinScreenshots(parts)).toEqual(CHAT)),
    { seed: 1 },
  );
});

it('takes the whole of a bubble that one screenshot cuts', () => {
  const whole = '<I told you it might slip and that I would text you';
  expect(
    joinScreenshots([screenshot('well?', '<I told you it might'), screenshot(whole, 'no')]),
  ).toEqual(screenshot('well?', whole, 'no'));
  expect(
    joinScreenshots([screenshot('well?', whole), screenshot('<I would text you', 'no')]),
  ).toEqual(screenshot('well?', whole, 'no'));
});

it('sees through a slip and a missed bubble', () => {
  const later = screenshot('<the release slipqed', '<I know and I am sorry', 'every single week');
  expect(joinScreenshots([CHAT.slice(0, 5), later])).toEqual(CHAT.slice(0, 6));
});

it('keeps words that were sent twice, and screenshots that do not overlap', () => {
  const parts = [screenshot('<ok', 'come home', '<ok', 'when?'), screenshot('<ok', 'now?', '<ok')];
  expect(joinScreenshots(parts)).toEqual(parts.flat());
});
