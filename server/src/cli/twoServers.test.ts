import {
  LIMITS,
  SOCKET_CLOSE_UNAUTHENTICATED,
  type Case,
  type Health,
} from '@couple-verdict/contract';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { RATE_LIMITS } from '../platform/http/rateLimits';
import { ANSWER, CASE_FORM, heard, invitePath, judgedCase } from '../testing/caseSteps';
import { succeeded } from '../testing/client';
import {
  createScratchDatabase,
  TEST_DATABASE_URL,
  type ScratchDatabase,
} from '../testing/testDatabase';
import { startTestServer, type TestServer } from '../testing/testServer';

describe.runIf(TEST_DATABASE_URL)('two servers that start together on an empty database', () => {
  let database: ScratchDatabase;
  let one: TestServer;
  let other: TestServer;

  beforeAll(async () => {
    database = await createScratchDatabase(TEST_DATABASE_URL!);
    const options = { settings: { DATABASE_URL: database.url } };
    [one, other] = await Promise.all([startTestServer(options), startTestServer(options)]);
  });
  afterAll(() => Promise.all([one.close(), other.close()]).then(database.drop));

  test('agree on the secret', () => {
    expect(one.services.keyedHash('ann')).toBe(other.services.keyedHash('ann'));
  });

  test("the partner answers on one, and the owner's socket on the other hears final", async () => {
    const owner = await one.member();
    const { id } = await judgedCase(owner);
    const link = await invitePath(owner, id);
    const socket = await owner.openSocket();

    await succeeded((await other.guest()).post(link, { text: ANSWER }));

    await expect
      .poll(() => socket.frames)
      .toContainEqual({ type: 'case.state', caseId: id, state: 'final' });
    expect((await owner.get<Case>(`/cases/${id}`)).body.verdict?.version).toBe(2);
  });

  test("share the day's limit, and hear each case once", async () => {
    const here = await one.member();
    const there = other.actor(here.tokens);
    let questions = 0;
    for (const { model } of [one, other]) onTestFinished(model.onRequest(() => questions++));
    await judgedCase(await one.member());
    const ofOneHearing = questions;

    const replies = await Promise.all(
      Array.from({ length: 2 * LIMITS.aiRequestsPerDay }, (_, place) =>
        (place % 2 ? here : there).post<Case>('/cases', CASE_FORM),
      ),
    );

    const filed = replies.filter(({ status }) => status === 201);
    expect(filed).toHaveLength(LIMITS.aiRequestsPerDay);
    for (const { body } of filed) expect((await heard(there, body.id)).state).toBe('judged');
    expect(questions).toBe((1 + filed.length) * ofOneHearing);
  });

  test('a sign-out on one closes the socket on the other', async () => {
    const member = await one.member();
    const socket = await member.openSocket();
    await succeeded(other.actor(member.tokens).post('/auth/sign-out'));
    expect(await socket.closed).toBe(SOCKET_CLOSE_UNAUTHENTICATED);
  });

  test('share the sign-up rate', async () => {
    const options = {
      realSignIn: true,
      settings: { DATABASE_URL: database.url, SERVER_ROLE: 'api' },
    };
    const servers = await Promise.all([startTestServer(options), startTestServer(options)]);
    for (const server of servers) onTestFinished(server.close);
    const { points } = RATE_LIMITS.guestsPerClient;
    const onboarding = { gender: 'male', ageBand: '30s', acceptedNotice: true };

    const replies = await Promise.all(
      servers.flatMap(({ nobody }) =>
        Array.from({ length: points }, () => nobody.post('/auth/guest', onboarding)),
      ),
    );

    expect(replies.filter(({ status }) => status === 200)).toHaveLength(points);
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(points);
  });
});

test.runIf(TEST_DATABASE_URL)(
  'a judge-only server hears what an API-only server took',
  async () => {
    const database = await createScratchDatabase(TEST_DATABASE_URL!);
    onTestFinished(database.drop);
    const startAs = async (SERVER_ROLE: string) => {
      const server = await startTestServer({
        settings: { DATABASE_URL: database.url, SERVER_ROLE },
      });
      onTestFinished(server.close);
      return server;
    };
    const api = await startAs('api');
    const modelState = async () => (await api.nobody.get<Health>('/health')).body.model.state;
    const owner = await api.member();
    const filed = await succeeded(owner.post<Case>('/cases', CASE_FORM));
    expect(filed.progress?.stage).toBe('queued');
    expect(await modelState()).toBe('unavailable');

    const judge = await startAs('judge');

    expect((await heard(owner, filed.id)).state).toBe('judged');
    await expect.poll(modelState).toBe('ready');
    expect((await judge.actor(owner.tokens).get(`/cases/${filed.id}`)).status).toBe(404);
  },
);
