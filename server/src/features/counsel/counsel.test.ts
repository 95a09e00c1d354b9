import { LIMITS, type CounselThread, type Page } from '@couple-verdict/contract';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
  vi,
} from 'vitest';
import type { Prompt } from '../../model/languageModel';
import { AFTER_ABUSE, AFTER_SELF_HARM } from '../../safety/protectiveAdvice';
import { succeeded } from '../../testing/client';
import { startTestServer, type Actor, type TestServer } from '../../testing/testServer';
import { WORDING } from './prompts';
import { exchangesOf } from './threads';

const WORRY = 'My girlfriend is moving to Busan and I am nervous about the distance.';
const SELF_HARM = 'Some nights I want to kill myself.';
const AT_ONCE = { Prefer: 'respond-async' };

let server: TestServer;
let member: Actor;
let requests: Prompt[];

beforeAll(async () => {
  server = await startTestServer();
  server.model.onRequest((request) => request.step === 'counsel' && requests.push(request));
});
afterAll(() => server.close());
beforeEach(async () => {
  requests = [];
  member = await server.member();
});
afterEach(() => {
  server.model.setAvailable(true);
  vi.restoreAllMocks();
});

const start = (text = WORRY, headers = {}) =>
  member.send<CounselThread>('POST', '/counsel/threads', { text }, headers);
const followUp = (id: string, text: string, headers = {}) =>
  member.send<CounselThread>('POST', `/counsel/threads/${id}/turns`, { text }, headers);
const retry = (id: string) => member.post<CounselThread>(`/counsel/threads/${id}/retry`);
const read = (id: string) => succeeded(member.get<CounselThread>(`/counsel/threads/${id}`));
const list = (cursor = '') =>
  succeeded(member.get<Page<CounselThread>>(`/counsel/threads?cursor=${cursor}`));
const spent = async () =>
  LIMITS.aiRequestsPerDay -
  (await member.get<{ aiRequestsLeft: number }>('/me')).body.aiRequestsLeft;
const messagesOf = ({ turns }: CounselThread) =>
  turns.filter(({ role }) => role === 'user').map(({ text }) => text);
const lastPrompt = () =>
  requests
    .at(-1)!
    .messages.map(({ content }) => content)
    .join('\n');

async function threadOf(turns: number) {
  const { id } = await succeeded(start());
  for (let turn = 2; turn <= turns; turn++) await succeeded(followUp(id, `Follow-up ${turn}`));
  return id;
}

describe('a thread', () => {
  it('is answered by both characters, for one request', async () => {
    const { status, body } = await start();
    expect(status).toBe(201);
    expect(body).toMatchObject({ state: 'answered', turnsLeft: 9, safety: null });
    expect(body.turns.map(({ role }) => role)).toEqual(['user', 'empathy', 'advice']);
    expect(await spent()).toBe(1);
  });

  it('remembers the worry and the advice', async () => {
    const { id, turns } = await succeeded(start());
    await followUp(id, 'What if she says no?');
    for (const { text } of turns.filter(({ role }) => role !== 'empathy'))
      expect(lastPrompt()).toContain(text);
    expect(lastPrompt()).toContain('My new message: What if she says no?');
  });

  it('stays in Korean after a short "ok"', async () => {
    const { id } = await succeeded(
      start('여자친구가 부산으로 이사를 가는데 장거리 연애가 걱정돼요.'),
    );
    expect((await followUp(id, 'ok')).body.turns.at(-1)!.text).toMatch(/[가-힣]/);
  });

  it.each(['x'.repeat(19), '가'.repeat(2001), ' '.repeat(30)])(
    'refuses a question of the wrong length (%#)',
    async (text) => {
      expect((await start(text)).body.error.fields).toHaveProperty('text');
      expect(await spent()).toBe(0);
    },
  );

  it('answers 202 on request, takes one message at a time, and announces the answer', async () => {
    const socket = await member.openSocket();
    onTestFinished(() => socket.raw.close());
    const release = server.model.hold('counsel');
    const { status, body } = await start(WORRY, AT_ONCE);
    expect([status, body.state]).toEqual([202, 'answering']);
    expect((await followUp(body.id, 'Hello?')).body.error.code).toBe('wrongState');
    release();
    await expect
      .poll(() => socket.frames.filter(({ type }) => type === 'counsel.changed'))
      .toHaveLength(2);
    expect((await read(body.id)).state).toBe('answered');
  });

  it('takes a message that is sent twice under one key once', async () => {
    const key = { 'Idempotency-Key': 'same' };
    const [first, second] = await Promise.all([start(WORRY, key), start(WORRY, key)]);
    const { id } = first.body;
    expect(second.body.id).toBe(id);
    await Promise.all([1, 2].map(() => succeeded(followUp(id, 'And then?', key))));
    expect(messagesOf(await read(id))).toEqual([WORRY, 'And then?']);
    expect(await spent()).toBe(2);
  });

  it('never passes ten turns, however many are sent at once', async () => {
    const id = await threadOf(9);
    const replies = await Promise.all([...'abcde'].map((text) => followUp(id, text)));
    expect(replies.filter(({ body }) => body.error?.code === 'turnLimit')).toHaveLength(4);
    const thread = await read(id);
    expect(thread.turnsLeft).toBe(0);
    expect(thread.turns).toHaveLength(30);
  });

  it("is nobody else's to read, continue or delete", async () => {
    const id = await threadOf(1);
    member = await server.member();
    const path = `/counsel/threads/${id}`;
    const replies = await Promise.all([
      member.get(path),
      member.delete(path),
      followUp(id, 'Hi'),
      retry(id),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
    expect((await list()).items).toEqual([]);
  });

  it('can be deleted while it is answered, which gives no request back', async () => {
    onTestFinished(server.model.hold('counsel'));
    const { id } = await succeeded(start(WORRY, AT_ONCE));
    expect((await member.delete(`/counsel/threads/${id}`)).status).toBe(204);
    expect(await exchangesOf(server.services.db, [id])).toEqual([]);
    expect(await spent()).toBe(1);
  });

  it('goes with its account', async () => {
    const id = await threadOf(2);
    await succeeded(member.delete('/me'));
    expect(await exchangesOf(server.services.db, [id])).toEqual([]);
  });

  it('is listed by its opening, newest first, a page at a time', async () => {
    const oldest = await threadOf(2);
    // These cost no request.
    for (let count = 0; count < LIMITS.pageSize; count++) await start(SELF_HARM);
    const { items, nextCursor } = await list((await list()).nextCursor!);
    expect(items).toMatchObject([{ id: oldest, turnsLeft: 8 }]);
    expect(messagesOf(items[0]!)).toEqual([WORRY]);
    expect(nextCursor).toBeNull();
  });
});

describe('a failed turn', () => {
  it('keeps the text, costs nothing, and is retried once however often that is asked', async () => {
    server.model.spoilNext(2);
    const failed = await succeeded(start());
    expect(failed).toMatchObject({ state: 'failed', failure: 'modelFailed', turnsLeft: 10 });
    expect(messagesOf(failed)).toEqual([WORRY]);
    expect(await spent()).toBe(0);

    await Promise.all([1, 2, 3].map(() => succeeded(retry(failed.id))));
    expect(await read(failed.id)).toMatchObject({ state: 'answered', failure: null, turnsLeft: 9 });
    expect(await spent()).toBe(1);
  });

  it('gives its place to an edited message', async () => {
    const id = await threadOf(1);
    server.model.spoilNext(2);
    await followUp(id, 'My first wording');
    expect(messagesOf(await succeeded(followUp(id, 'My second wording')))).toEqual([
      WORRY,
      'My second wording',
    ]);
  });
});

describe('a disclosure', () => {
  it('of self-harm gets the notice, and feeds no answer in any turn', async () => {
    const thread = await succeeded(start(`${WORRY} ${SELF_HARM}`, { 'X-Region': 'KR' }));
    expect(thread.safety?.helplines[0]?.phone).toBe('109');
    expect(thread.turns.map(({ safety }) => safety?.kind)).toEqual([
      'selfHarm',
      undefined,
      undefined,
    ]);
    expect(thread.turns[2]!.text).toContain(AFTER_SELF_HARM.en);
    await followUp(thread.id, 'What should I tell her?');
    expect(lastPrompt()).toContain(WORRY);
    expect(lastPrompt()).toContain(WORDING.en.extraCare);
    expect(JSON.stringify(requests)).not.toContain(SELF_HARM);
  });

  it('that is the whole message gets the notice alone, for free', async () => {
    const thread = await succeeded(start(SELF_HARM));
    expect(thread).toMatchObject({
      state: 'answered',
      safety: { kind: 'selfHarm' },
      turns: [{ role: 'user' }],
    });
    expect(await spent()).toBe(0);
  });

  it('of abuse is answered from the table in every later turn, for free', async () => {
    const { id, safety } = await succeeded(start(`I hide the marks at work. ${SELF_HARM}`));
    const { turns } = await succeeded(followUp(id, 'Should I apologise to him first?'));
    expect(safety?.kind).toBe('abuse');
    expect(turns.filter(({ role }) => role === 'advice').map(({ text }) => text)).toEqual(
      AFTER_ABUSE.en.slice(0, 2).map(({ advice }) => advice),
    );
    expect(turns[2]!.text).toContain('do not confront');
    expect([requests, await spent()]).toEqual([[], 0]);
  });

  it('of abuse gets its advice when the model is down', async () => {
    server.model.setAvailable(false);
    const { turns } = await succeeded(
      start('남편이 어제 또 제 뺨을 때렸어요. 어떻게 해야 할까요?'),
    );
    expect(turns.at(-1)!.text).toBe(AFTER_ABUSE.ko[0]!.advice);
  });

  it('is not made by plain words that the model reads otherwise', async () => {
    const thread = await succeeded(start('She beats me every night in Scrabble, and I sulk.'));
    expect([thread.safety, await spent()]).toEqual([null, 1]);
  });

  it('gets its notice when the model is down', async () => {
    server.model.setAvailable(false);
    expect((await start(`${WORRY} ${SELF_HARM}`)).body).toMatchObject({
      failure: 'judgeUnavailable',
      safety: { kind: 'selfHarm' },
    });
  });

  it("gets its notice when the day's limit is spent, and nothing is saved", async () => {
    await threadOf(LIMITS.aiRequestsPerDay);
    expect((await start(`${WORRY} ${SELF_HARM}`)).body).toMatchObject({
      error: { code: 'dailyLimit' },
      safety: { kind: 'selfHarm' },
    });
    expect((await list()).items).toHaveLength(1);
  });

  it('gets its notice when a guest is sent to sign in', async () => {
    member = await server.guest();
    expect((await start(SELF_HARM)).body).toMatchObject({
      error: { code: 'signInRequired' },
      safety: { kind: 'selfHarm' },
    });
  });
});
