import { expect, test } from 'vitest';
import { courtroom, told } from '../../testing/courtroom';
import type { Statements } from '../testimony';

const CHAT = `[10/01/2027, 21:03:11] Mia: you always do this
[10/01/2027, 21:03:40] Jake: I said I'd be late. Calm down
[10/01/2027, 23:58:02] Mia: ok
[11/01/2027, 00:04:02] Mia: ok
[11/01/2027, 00:05:15] Jake: we never agree on anything`;
const STORY = `My boyfriend promised to come at 7:30. I told him that I was hungry. He said "stop nagging me". I told my sister "he is hopeless". I left in a taxi.`;

async function replayOf(statements: Statements, attempt = 0) {
  const court = courtroom({ triage: () => [9, 1] });
  return court.replay(statements, await court.hear(statements), attempt);
}

test('a pasted chat plays as given: every word, sender and time', async () => {
  const messages = await replayOf({ A: { text: CHAT, chatSpeaker: 'Mia' } });
  expect(messages.map(({ time, sender, text }) => `${time} ${sender} ${text}`)).toEqual([
    '21:03 A you always do this',
    "21:03 B I said I'd be late. Calm down",
    '23:58 A ok',
    '00:04 A ok',
    '00:05 B we never agree on anything',
  ]);
  expect(messages.every(({ quoted, timeGiven }) => quoted && timeGiven)).toBe(true);
  expect(messages.filter(({ instead }) => instead)).toHaveLength(1);
});

test('a told story puts speech on its side, and the rest in captions', async () => {
  const messages = await replayOf(told(STORY));
  expect(messages.slice(0, 3)).toMatchObject([
    { sender: 'A', text: 'You promised to come at 7:30.', time: '19:30', timeGiven: false },
    { sender: 'A', text: 'I was hungry', quoted: false },
    { sender: 'B', text: 'stop nagging me', quoted: true, instead: expect.any(String) },
  ]);
  expect(messages.map(({ text }) => text)).not.toContain('he is hopeless');
  expect(messages.flatMap(({ caption, epilogue }) => [caption, epilogue]).join()).toContain(
    'left in a taxi',
  );
});

test('regenerating rewrites only what the model wrote', async () => {
  const [first, second] = [await replayOf(told(STORY)), await replayOf(told(STORY), 1)];
  const fixed = (messages: typeof first) =>
    messages.map(({ sender, time, caption, quoted, text }) => [
      sender,
      time,
      caption,
      quoted && text,
    ]);
  expect(fixed(second)).toEqual(fixed(first));
  expect(second).not.toEqual(first);
});

test('with two statements, what each quotes plays once', async () => {
  const answer = 'I said "stop nagging me". She shouted "then eat alone" at me.';
  const quoted = (await replayOf(told(STORY, answer))).filter((message) => message.quoted);
  expect(quoted.map(({ sender, text }) => `${sender} ${text}`)).toEqual([
    'B stop nagging me',
    'A then eat alone',
  ]);
});

test('the model names the speaker of a bare quotation, and an unsure one stays a caption', async () => {
  const statements = told('My wife forgot my birthday again. "Get over it already". I left.');
  const played = async (odds: number[]) => {
    const court = courtroom({ speaker: () => odds });
    const messages = await court.replay(statements, await court.hear(statements));
    return messages.filter(({ quoted }) => quoted).map(({ sender, text }) => `${sender} ${text}`);
  };
  expect(await played([1, 20, 1])).toEqual(['B Get over it already']);
  expect(await played([20, 1, 1])).toEqual(['A Get over it already']);
  expect(await played([5, 6, 1])).toEqual([]);
});

test('an answer that is quoted with no verb of speech plays on its owner’s side', async () => {
  const messages = await replayOf(told('My wife came late. Her apology was "you will live".'));
  expect(messages).toContainEqual(expect.objectContaining({ sender: 'B', text: 'you will live' }));
});

test('what a wronged teller had to put up with draws no hurt reply from the other', async () => {
  const story = 'My husband said "not my problem". I washed the pans without a break.';
  const reactions = (await replayOf(told(story))).filter(({ quoted }) => !quoted);
  expect(reactions.map(({ sender }) => sender)).toEqual(['A']);
});
