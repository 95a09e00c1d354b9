import { replaySchema, type Me, type Replay, type ReplayList } from '@couple-verdict/contract';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { finalCase, judgedCase } from '../../../testing/caseSteps';
import { startTestServer, type TestServer } from '../../../testing/testServer';
import { replays } from './tables';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

it('never makes a fourth of five requests at once', async () => {
  const owner = await server.member();
  const path = `/cases/${(await judgedCase(owner)).id}/replay`;

  const replies = await Promise.all([1, 2, 3, 4, 5].map(() => owner.post(path)));

  expect(replies.map(({ status }) => status).sort()).toEqual([201, 201, 201, 409, 409]);
  const made = replies
    .filter(({ status }) => status === 201)
    .map(({ body }) => replaySchema.parse(body));
  expect((await owner.get<ReplayList>(path)).body).toMatchObject({
    items: expect.arrayContaining(made),
    remaining: 0,
    pending: 0,
  });
  expect((await owner.get<Me>('/me')).body.aiRequestsLeft).toBe(6);
});

it('counts a failed replay against neither the case nor the day', async () => {
  const owner = await server.member();
  const path = `/cases/${(await judgedCase(owner)).id}/replay`;
  server.model.spoilNext(2);

  expect((await owner.post(path)).body.error.code).toBe('modelFailed');

  expect((await owner.get<ReplayList>(path)).body).toMatchObject({
    items: [],
    remaining: 3,
    failure: 'modelFailed',
  });
  expect((await owner.get<Me>('/me')).body.aiRequestsLeft).toBe(9);
});

it('asks a guest partner to sign in', async () => {
  const partner = await server.guest();
  const { id } = await finalCase(await server.member(), partner);
  expect((await partner.post(`/cases/${id}/replay`)).body.error.code).toBe('signInRequired');
});

it('names the parties in captions alone, and masks captions for the public', async () => {
  const [owner, juror] = await Promise.all([server.member(), server.member()]);
  const { id } = await judgedCase(owner, { labelA: 'Mia', visibility: 'public' });
  const path = `/cases/${id}/replay`;
  const { body: made } = await owner.post<Replay>(path);
  const stored = {
    ...made.messages[0]!,
    text: 'is it {A} or {B}?',
    caption: '{A} rang 010-1234-5678.',
    epilogue: '{B} took a taxi.',
  };
  await server.services.db
    .update(replays)
    .set({ messages: [stored] })
    .where(eq(replays.id, made.id));
  const readBy = async (reader: typeof owner) =>
    (await reader.get<ReplayList>(path)).body.items[0]!.messages[0];

  expect(await readBy(owner)).toEqual({
    ...stored,
    caption: 'Mia rang 010-1234-5678.',
    epilogue: 'The partner took a taxi.',
  });
  expect((await readBy(juror))!.caption).toMatch(/^Mia rang (?!.*5678)/);
});
