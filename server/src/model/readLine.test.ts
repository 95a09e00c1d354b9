import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readLine } from './readLine';

const sentence = { opening: 'He said', until: 'sentence' } as const;

test.each([
  [' he slept.', ' You waited.'],
  [' that Mr. Kim paid $3.50 at 9 p.m. on Friday.', ' Then'],
  [' "I slept. It happens." and left!', ' Why'],
  [' he was sorry."', ' Then'],
  [' it was... a lot.', ' So'],
  [' "괜찮아." 라고 말했습니다.', ' 그'],
  [', with no stop', '\nNext'],
])('%j ends where %j begins, and not before', (line, rest) => {
  expect(readLine(sentence, line + rest, false)).toEqual({ text: line, complete: true });
  for (let length = 0; length <= line.length; length++) {
    expect(readLine(sentence, line.slice(0, length), false).complete).toBe(false);
  }
});

test.each([
  ['', '\n\n One. Two.\nThree.', 'One. Two.'],
  ['Say:', '\n\nSorry.\r\nMore', ' Sorry.'],
  ['He ', ' slept.', 'slept.'],
  ['', '<think>No. Wait.</think>\n\nYes.', 'Yes.'],
  ['', 'No. Wait.\n</think>Yes.', 'Yes.'],
  ['', '<think>No.\nWait.', ''],
  ['He', ' sle\u0000pt.', ' slept.'],
  ['He', ' \u200b', ''],
])('after %j, the line in %j is %j', (opening, written, text) => {
  expect(readLine({ opening, until: 'line' }, written, true)).toEqual({
    text,
    complete: text !== '',
  });
});

test('a line that is complete stays the same, whatever is written after it', () => {
  const words = ['He', ' slept', ' Then', '.', '?', ' "', '"', '\n', ' Mr', ' 잤다', ' 라고'];
  const text = fc.array(fc.constantFrom(...words)).map((parts) => parts.join(''));
  fc.assert(
    fc.property(text, text, (start, more) => {
      const early = readLine(sentence, start, false);
      if (early.complete) expect(readLine(sentence, start + more, true)).toEqual(early);
    }),
    { seed: 1, numRuns: 500 },
  );
});
