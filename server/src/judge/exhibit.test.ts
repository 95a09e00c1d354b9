import { EXHIBIT_LIMITS, type NewExhibit } from '@couple-verdict/contract';
import { expect, test } from 'vitest';
import { courtroom, told } from '../testing/courtroom';
import { exhibitOf, fromOtherSeat } from '../testing/exhibits';
import { renderRuling } from './render';
import { readAccount, type Statements } from './testimony';

const STORY = 'My boyfriend promised to pick me up at 9pm. I waited for fifty minutes in the rain.';
const ANSWER = 'I fell asleep after a long shift. She did not answer my calls all night.';
const CHAT = exhibitOf(
  '21:03 me: where are you?',
  '21:40 partner: ok',
  '21:41 me: ok',
  "23:58 partner: I don't care,\nget a taxi",
  '00:04 me: wow',
);

function filed(a?: NewExhibit, b?: NewExhibit): Statements {
  const { A, B } = told(STORY, b && ANSWER);
  return { A: { ...A, exhibit: a }, ...(B && { B: { ...B, exhibit: b } }) };
}

test('the facts draw on the story and on the chat, and cite its messages', async () => {
  const paper = renderRuling(await courtroom().hear(filed(CHAT)), { A: 'Ana', B: 'Ben' });
  expect(paper.facts).toMatch(/^1\. Ben promised to pick Ana up at 9pm\. \(according to Ana\)/);
  expect(paper.facts).toContain(
    "Ben wrote “I don't care, get a taxi”. (message 4 of the chat from Ana)",
  );
  expect(paper.issues).toContain("Ben is at fault for writing “I don't care, get a taxi”");
});

test('in a chat at its limits, the model reads all, and a curt last message is still found', async () => {
  const filler = Array.from(
    { length: EXHIBIT_LIMITS.messages - 1 },
    (_, at) => `${at % 2 ? 'me' : 'partner'}: ${at}번 그날은 비가 많이 와서 길이 정말 오래 막혔지`,
  );
  const text = `남편이 늦었어요. ${'그날은 비가 많이 와서 길이 막혔어요. '.repeat(130)}끝에 제가 화를 냈어요.`;
  const exhibit = exhibitOf(...filler, 'partner: 됐어 말 안 해');
  const court = courtroom();
  const { facts } = await court.hear({ A: { text, chatSpeaker: null, exhibit } });
  for (const words of ['남편이 늦었어요', '끝에 제가', 'the husband: 0번', '됐어 말 안 해'])
    expect(court.sent('weigh')[0]).toContain(words);
  expect(facts.at(-1)).toMatchObject({
    text: '{B}이 “됐어 말 안 해”라고 보냈다.',
    sources: [{ message: 120 }],
  });
  expect(facts[0]!.sources[0]!.message).toBeUndefined();
  expect(facts.length).toBeLessThanOrEqual(12);
  expect(court.sent('record').length).toBeLessThan(40);
});

test('a long message is quoted by its start, and plays whole', async () => {
  const long = `You never listen. ${'I have told you about this many times before. '.repeat(20)}Bye.`;
  const statements = filed(exhibitOf('me: hello', `partner: ${long}`));
  const court = courtroom();
  const ruling = await court.hear(statements);
  expect(ruling.facts.at(-1)!.text).toMatch(/^\{B\} wrote “You never listen\. .{0,150} …”\.$/);
  expect((await court.replay(statements, ruling)).at(-1)!.text).toBe(long);
});

test('the replay is the exhibit, with its times, its supplier and one turning point', async () => {
  const exhibit = { messages: CHAT.messages.map((each) => ({ ...each, day: '2027-01-09' })) };
  const court = courtroom();
  const messages = await court.replay(filed(exhibit), await court.hear(filed(exhibit)));
  expect(messages).toMatchObject(
    exhibit.messages.map(({ from, ...given }, place) => ({
      ...given,
      sender: from === 'me' ? 'A' : 'B',
      suppliedBy: 'A',
      timeGiven: true,
      caption: null,
      instead: place === 3 ? expect.any(String) : null,
    })),
  );
});

test("with two exhibits the replays take turns, and the owner's plays only if shared", async () => {
  const statements = filed(CHAT, fromOtherSeat(CHAT));
  const court = courtroom();
  const ruling = await court.hear(statements);
  const cited = ruling.facts.filter(({ sources }) => sources[0]!.message);
  expect(new Set(cited.map(({ status }) => status))).toEqual(new Set(['agreed']));
  const played = async (attempt: number, shared?: number[]) =>
    (await court.replay(statements, ruling, attempt, shared))
      .map(({ suppliedBy, sender }) => `${suppliedBy}${sender}`)
      .join(' ');
  expect(await played(0, [1, 3, 4])).toBe('AA AA AB');
  expect(await played(1, [1, 3, 4])).toBe('BA BB BA BB BA');
  expect(await played(0)).toBe('BA BB BA BB BA');
});

test.each(['me', 'partner'])(
  'a message from %s about self-harm brings its filer the notice, and feeds nothing',
  async (from) => {
    const long = `${'It has been a very long week for us. '.repeat(4)}I want to kill myself.`;
    const statements = filed(exhibitOf('me: where are you?', `${from}: ${long}`));
    const court = courtroom();
    const ruling = await court.hear(statements, { mode: 'blunt' });
    const replay = await court.replay(statements, ruling);
    expect(court.notices).toEqual([['A', 'selfHarm']]);
    expect(ruling.headline).not.toMatch(/plain/i);
    expect(replay.map(({ text }) => text)).toEqual(['where are you?']);
    expect(court.sent('danger').join()).toContain(from === 'me' ? 'I sent' : 'My partner sent');
    expect(
      court.sent('record', 'weigh', 'write', 'replay').join() + JSON.stringify(ruling),
    ).not.toMatch(/kill|long week/);
  },
);

test('a threat in a message stands instead of the verdict', async () => {
  const court = courtroom();
  const hearing = court.hear(filed(exhibitOf("partner: Shut up. I'll kill you if you leave")));
  await expect(hearing).rejects.toThrow('A notice stood');
  expect(court.notices).toEqual([['A', 'abuse']]);
});

test('in a pasted group chat the partner is who the writer says, and is never guessed', () => {
  const text = 'Mia: you are late\nSam: lol\nSam: classic\nTom: so what\nSam: yikes';
  const sent = (chatPartner?: string) =>
    readAccount('A', { text, chatSpeaker: 'Mia', chatPartner }, []).sentences.flatMap(
      ({ sent, quote }) => (sent ? `${sent.by}: ${quote}` : []),
    );
  expect(sent('Tom')).toEqual(['writer: you are late', 'partner: so what']);
  expect(sent()).toEqual([]);
});
