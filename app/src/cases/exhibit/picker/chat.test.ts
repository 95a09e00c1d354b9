import { afterTap, messagesOf, sizeOf, type Stretch } from './chat';

test.each([
  [[7], { first: 7, last: null }],
  [[7, 20], { first: 7, last: 20 }],
  [[20, 7], { first: 7, last: 20 }],
  [[7, 20, 9], { first: 9, last: 20 }],
  [[7, 20, 18], { first: 7, last: 18 }],
  [[7, 20, 2, 30], { first: 2, last: 30 }],
])('taps on %j mark %j', (taps, stretch) =>
  expect(taps.reduce<Stretch | null>(afterTap, null)).toEqual(stretch),
);

test('keeps no name, and no message of anyone but the two', () => {
  const lines = ['Mia', 'Sam', 'Tom'].map((speaker) => ({
    speaker,
    text: `${speaker.length} words`,
    time: null,
    day: null,
  }));
  const messages = messagesOf(lines, { me: 'Tom', partner: 'Mia' });
  expect(messages.map(({ from }) => from)).toEqual(['partner', 'me']);
  expect(JSON.stringify(messages)).not.toMatch(/Mia|Sam|Tom/);
});

test.each([
  [120, 33, true],
  [121, 1, false],
  [2, 2000, true],
  [2, 2001, false],
])('%i messages of %i characters fit: %s', (count, length, fits) => {
  const message = { from: 'me', text: '😀'.repeat(length) } as const;
  expect(sizeOf(Array(count).fill(message)).fits).toBe(fits);
});
