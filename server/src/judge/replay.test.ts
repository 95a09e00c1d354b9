import { LIMITS } from '@couple-verdict/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { runForward } from './clock';
import { writeReplay } from './replay';
import { courtroom, told } from './testing/courtroom';
import { GOOD_HEARINGS } from './testing/goodReplies';

const { story, replay: GOOD } = GOOD_HEARINGS.en;
const QUOTE = GOOD.turningPoint.said;

async function replayOf(changes: object | null, statements = told(story), attempt = 0) {
  const court = courtroom(changes ? { replay: () => ({ ...GOOD, ...changes }) } : {});
  const ruling = (await court.hear(statements))!;
  return { court, messages: await writeReplay(court.model, { statements, ruling, attempt }) };
}

const withQuoteAs = (text: string) => ({ rest: GOOD.rest.with(1, { ...GOOD.rest[1], text }) });

describe('the clock', () => {
  test.each([
    ['19:00 19:00 21:30', '19:00 19:00 21:30'],
    ['23:50 00:10 08:00', '23:50 00:10 08:00'],
    ['19:30 19:10 19:45', '19:30 19:31 19:45'],
    ['00:05 23:58 00:20', '00:05 00:06 00:20'],
    ['7:05pm later 24:00', '19:05 19:06 00:00'],
    ['29:00 오후9:00', '21:00 21:00'],
  ])('reads %s as %s', (written, shown) => {
    expect(runForward(written.split(' ')).join(' ')).toBe(shown);
  });

  test('never slips back', () => {
    const time = fc.tuple(fc.nat(29), fc.integer({ min: 10, max: 59 })).map((at) => at.join(':'));
    const minutes = (shown: string) => Number(shown.slice(0, 2)) * 60 + Number(shown.slice(3));
    fc.assert(
      fc.property(fc.array(fc.oneof(time, fc.string()), { minLength: 2 }), (written) => {
        const shown = runForward(written);
        for (const [place, now] of shown.entries()) {
          expect(now).toMatch(/^([01]\d|2[0-3]):[0-5]\d$/);
          const gap = (minutes(now) - minutes(shown[place - 1] ?? now) + 1440) % 1440;
          expect(gap).toBeLessThanOrEqual(20 * 60);
        }
      }),
      { seed: 1 },
    );
  });
});

describe('a message is marked as quoted', () => {
  test.each([
    ['in the spelling of the story', 'Just get a taxi. It’s not a big deal!', [QUOTE]],
    ['only for the real words', `I'm in bed. Just get a taxi, it's not a big deal.`, [QUOTE]],
    ['never for a paraphrase', 'grab a cab, no biggie', []],
  ])('%s', async (_when, written, marked) => {
    const { messages } = await replayOf(withQuoteAs(written));
    expect(messages.filter(({ quoted }) => quoted).map(({ text }) => text)).toEqual(marked);
  });

  test('only from the party who sent it in a pasted chat', async () => {
    const text = `[21:40] Ana: where are you\n[21:51] Ben: ${QUOTE}\n[21:52] Ben: I can never count on you`;
    const { messages } = await replayOf({}, { A: { text, chatSpeaker: 'Ana' } });
    expect(messages.filter(({ quoted }) => quoted)).toMatchObject([{ sender: 'B', text: QUOTE }]);
  });
});

test.each([
  ['He was late, so I said "I never come first".', 'A'],
  ['I was late, and she just texted me "I never come first".', 'B'],
  ['남친이 늦어서 제가 "나는 늘 뒷전이지"라고 했어요.', 'A'],
  ['제가 늦었더니 여친이 "나는 늘 뒷전이지"라고 했어요.', 'B'],
  ['늦은 날 저는 "나는 늘 뒷전이지"라는 말을 들었어요.', 'B'],
])('the quotation in %j goes to %s', async (text, sender) => {
  const { messages } = await replayOf(null, told(text));
  expect(messages.filter(({ quoted }) => quoted)).toMatchObject([{ sender }]);
});

test("words put in the wrong party's mouth are not marked as quoted", async () => {
  const { messages } = await replayOf({ rest: GOOD.rest.map((turn) => ({ ...turn, from: 'P1' })) });
  expect(messages.filter(({ quoted }) => quoted)).toEqual([]);
});

test('a long quotation has room to appear whole', async () => {
  const long = 'I was tired and I did not think that it mattered so much, '.repeat(3).trim();
  const { court } = await replayOf(null, told(`My boyfriend was late. He said "${long} ok".`));
  const { text } = court.sent('replay')[0].schema.properties.firstAnswer.properties;
  expect(text.maxLength).toBeGreaterThan(long.length);
});

test('the one turning point is the message most like the words that the model names', async () => {
  const turningPoint = { said: 'I cannot ever count on you!', instead: 'I felt forgotten.' };
  const { messages } = await replayOf({ turningPoint });
  expect(messages.filter(({ instead }) => instead)).toMatchObject([
    { sender: 'A', text: 'I can never count on you', instead: 'I felt forgotten.' },
  ]);
});

test.each(['you stupid cow', "I'll kill you", 'I want to kill myself', 'fuck off'])(
  'nobody is made to say %j',
  async (invented) => {
    const { messages } = await replayOf(withQuoteAs(invented));
    expect(JSON.stringify(messages)).not.toMatch(/stupid|kill|fuck/);
  },
);

test('a message that the model keeps repeating appears once', async () => {
  const again = GOOD.rest[3];
  const { messages } = await replayOf({ rest: [...GOOD.rest, again, again] });
  expect(messages.filter(({ text }) => text === again.text)).toHaveLength(1);
});

test('splitting messages into bubbles never passes the limit', async () => {
  const turns = Array.from({ length: 17 }, (_turn, n) => ({
    from: 'P1',
    time: '21:00',
    text: `Call ${n} rang out. Text ${n} is unread.`,
  }));
  const { messages } = await replayOf({
    opening: turns.slice(0, 4),
    firstAnswer: turns[4],
    rest: turns.slice(5),
  });
  expect(messages).toHaveLength(LIMITS.replayMessages.max);
});

test.each([
  ['too few fit messages', { rest: GOOD.rest.map((turn) => ({ ...turn, text: 'idiot' })) }],
  ['no kinder message', { turningPoint: { said: QUOTE, instead: 'You moron.' } }],
  ['another language', GOOD_HEARINGS.ko.replay],
])('a replay with %s fails', async (_fault, changes) => {
  await expect(replayOf(changes)).rejects.toMatchObject({ failure: 'modelFailed' });
});

test('sentences about self-harm do not reach the replay', async () => {
  const { court } = await replayOf(null, told(`${story} I told him "I want to die".`));
  expect(court.shown('replay')).not.toContain('want to die');
});

test('each of the three replays is asked for from its own angle', async () => {
  const replays = await Promise.all([0, 1, 2].map((n) => replayOf(null, told(story), n)));
  expect(new Set(replays.map(({ court }) => court.shown('replay'))).size).toBe(3);
});
