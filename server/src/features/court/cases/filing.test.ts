import { caseSchema, type Case, type Me, type Page } from '@couple-verdict/contract';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { CASE_FORM, heard, judgedCase, SPANISH, STORY } from '../../../testing/caseSteps';
import type { Client } from '../../../testing/client';
import { startTestServer, type TestServer } from '../../../testing/testServer';
import { DAY_MS } from '../../../platform/time';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const requestsLeft = async (client: Client) => (await client.get<Me>('/me')).body.aiRequestsLeft;
const myCases = async (client: Client) => (await client.get<Page<Case>>('/cases')).body.items;
const fileAtOnce = (owner: Client, count: number, headers = {}) =>
  Promise.all(
    Array.from({ length: count }, () => owner.send<Case>('POST', '/cases', CASE_FORM, headers)),
  );

describe('a first hearing', () => {
  it('shows its parts as they finish, then a five-part verdict', async () => {
    const owner = await server.member();
    const socket = await owner.openSocket();
    // The first line names the topic, after which the issues can be worded.
    let lines = 0;
    let release = () => {};
    onTestFinished(
      server.model.onRequest(({ step }) => {
        if (step === 'write' && ++lines === 2) release = server.model.hold('write');
      }),
    );
    onTestFinished(() => release());

    const { body: filed } = await owner.post<Case>('/cases', CASE_FORM);
    expect(filed).toMatchObject({ state: 'judging', verdict: null, progress: { stage: 'queued' } });
    await expect
      .poll(async () => (await owner.get<Case>(`/cases/${filed.id}`)).body.progress)
      .toMatchObject({
        stage: 'writing',
        draft: { issues: expect.any(Array), facts: expect.any(Array), faultA: expect.any(Number) },
      });
    release();

    const { verdict, state } = caseSchema.strict().parse(await heard(owner, filed.id));
    expect(state).toBe('judged');
    expect(verdict!.faultA + verdict!.faultB).toBe(100);
    for (const part of ['issues', 'facts', 'considerations', 'judgment', 'order'] as const)
      expect(verdict![part]).not.toBe('');
    await expect
      .poll(() => socket.frames.findLast(({ type }) => type.startsWith('case.')))
      .toEqual({ type: 'case.state', caseId: filed.id, state: 'judged' });
    expect(socket.frames).toContainEqual({
      type: 'case.progress',
      caseId: filed.id,
      stage: 'weighing',
    });
  });

  it('is never held again on request', async () => {
    const owner = await server.member();
    const judged = await judgedCase(owner);
    expect(await heard(owner, judged.id)).toEqual(judged);
    expect(await requestsLeft(owner)).toBe(9);
  });

  it('survives one malformed reply, fails on two at no cost, and can be retried', async () => {
    const owner = await server.member();
    server.model.spoilNext(1);
    expect((await judgedCase(owner)).state).toBe('judged');

    server.model.spoilNext(2);
    const failed = await judgedCase(owner);
    expect(failed).toMatchObject({
      state: 'failed',
      failure: 'modelFailed',
      story: STORY,
      can: { retry: true },
    });
    expect(await requestsLeft(owner)).toBe(9);

    const retries = await Promise.all(
      [1, 2, 3].map(() => owner.post<Case>(`/cases/${failed.id}/judge`)),
    );
    expect(retries.map(({ body }) => body.state)).toEqual(['judged', 'judged', 'judged']);
    expect(await requestsLeft(owner)).toBe(8);
  });

  it('keeps the story when the judge is unavailable', async () => {
    server.model.setAvailable(false);
    onTestFinished(() => server.model.setAvailable(true));
    expect(await judgedCase(await server.member())).toMatchObject({
      state: 'failed',
      failure: 'judgeUnavailable',
      story: STORY,
    });
  });

  it('names the cause when the story is in another language, and charges nothing', async () => {
    const owner = await server.member();
    expect(await judgedCase(owner, { story: SPANISH })).toMatchObject({
      state: 'failed',
      failure: 'otherLanguage',
      story: SPANISH,
    });
    expect(await requestsLeft(owner)).toBe(10);
  });

  it('invents no verdict for a recipe, and charges nothing', async () => {
    const owner = await server.member();
    const story =
      'Whisk two eggs with flour and milk. Rest the batter for an hour. Fry until golden.';
    expect(await judgedCase(owner, { story })).toMatchObject({
      state: 'failed',
      failure: 'noDispute',
      verdict: null,
      story,
    });
    expect(await requestsLeft(owner)).toBe(10);
  });
});

describe('the form', () => {
  it('makes one case of a double tap', async () => {
    const owner = await server.member();
    const key = { 'Idempotency-Key': 'tap' };
    const replies = await fileAtOnce(owner, 5, key);
    expect(replies.map(({ body }) => body.id)).toEqual(
      Array(5).fill((await myCases(owner))[0]!.id),
    );
    expect(await requestsLeft(owner)).toBe(9);
  });

  it('stores pasted text as clean text', async () => {
    const { story } = await judgedCase(await server.member(), {
      story: `\ufeff ${STORY}\0\r\n${'미안해'.normalize('NFD')}\ud83d `,
    });
    expect(story).toBe(`${STORY}\n미안해`);
  });

  it('names each wrong field with its limit', async () => {
    const reply = await (
      await server.member()
    ).post('/cases', { title: 'x'.repeat(61), story: 'x'.repeat(30), mode: 'rude' });
    expect(reply.status).toBe(400);
    expect(reply.body.error.fields).toEqual({
      title: 'title must be at most 60 characters.',
      story: 'story must be at least 50 characters.',
      mode: 'mode must be normal or blunt.',
    });
  });
});

describe("the day's allowance", () => {
  it('admits ten of many at once, outlives the account, and returns the next day', async () => {
    const owner = await server.member({ email: 'busy@example.com' });
    const replies = await fileAtOnce(owner, 14);
    expect(
      replies.filter(({ status }) => status === 429).map(({ body }) => body.error.code),
    ).toEqual(Array(4).fill('dailyLimit'));
    const saved = await myCases(owner);
    expect(saved).toHaveLength(10);

    await owner.delete(`/cases/${saved[0]!.id}`);
    const refused = await owner.post('/cases', {
      ...CASE_FORM,
      story: `${STORY} I want to kill myself.`,
    });
    expect(refused.body).toMatchObject({
      error: { code: 'dailyLimit' },
      safety: { kind: 'selfHarm' },
    });

    await owner.delete('/me');
    expect(await requestsLeft(await server.member({ email: 'busy+again@example.com' }))).toBe(0);
    server.advanceClock(DAY_MS);
    expect(await requestsLeft(await server.member({ email: 'busy@example.com' }))).toBe(10);
  });

  it('gives back at most twenty failed tries', async () => {
    const owner = await server.member();
    server.model.setAvailable(false);
    onTestFinished(() => server.model.setAvailable(true));
    const { id } = await judgedCase(owner);
    for (let tries = 1; tries < 20; tries++)
      expect((await owner.post<Case>(`/cases/${id}/judge`)).body.state).toBe('failed');
    expect((await owner.post(`/cases/${id}/judge`)).body.error.code).toBe('tooManyFailures');
  });
});

it('lists public cases only once they have a verdict, a page at a time', async () => {
  const reader = await server.guest();
  const feed = async (cursor = '') =>
    (await reader.get<Page<Case>>(`/cases?scope=public&cursor=${cursor}`)).body;
  const release = server.model.hold();
  onTestFinished(release);
  const filed: [Client, Case][] = [];
  for (const owner of await Promise.all([server.member(), server.member(), server.member()])) {
    for (let count = 0; count < 7; count++)
      filed.unshift([
        owner,
        (await owner.post<Case>('/cases', { ...CASE_FORM, visibility: 'public' })).body,
      ]);
  }
  expect(filed[0]![1].progress).toMatchObject({ stage: 'queued', ahead: 20 });
  expect((await feed()).items).toEqual([]);
  release();
  for (const [owner, { id }] of filed) await heard(owner, id);

  const first = await feed();
  const second = await feed(first.nextCursor!);

  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(
    filed.map(([, { id }]) => id),
  );
  expect(second.nextCursor).toBeNull();
  expect((await feed('nonsense')).error.fields).toHaveProperty('cursor');
});

it('a changed label reaches the verdict’s text, and must still differ from the other', async () => {
  const owner = await server.member();
  const { id, verdict } = await judgedCase(owner, { labelA: 'Bear', labelB: 'Sloth' });
  const relabel = (labelB: string) => owner.patch<Case>(`/cases/${id}`, { labelB });

  expect((await relabel('bear')).body.error.fields).toEqual({
    labelB: 'labelB must differ from labelA.',
  });
  const { body } = await relabel('Bunny');
  expect(body.verdict!.order).toBe(verdict!.order.replaceAll('Sloth', 'Bunny'));
  expect(JSON.stringify(body)).not.toContain('Sloth');
});
