import { LIMITS, type Case } from '@couple-verdict/contract';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { notices } from '../notices/tables';
import { CASE_FORM, heard } from '../../testing/caseSteps';
import { succeeded, type Client } from '../../testing/client';
import { members } from '../../testing/communitySteps';
import { startTestServer, type TestServer } from '../../testing/testServer';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ concurrency: 1 })));
afterAll(() => server.close());

const file = (owner: Client) => succeeded(owner.post<Case>('/cases', CASE_FORM));

it('takes users in turn', async () => {
  const [eager, second, third] = await members(server, 3);
  const release = server.model.hold();
  const filed = [await file(eager!)];
  await expect
    .poll(async () => (await eager!.get<Case>(`/cases/${filed[0]!.id}`)).body.progress?.stage)
    .not.toBe('queued');
  while (filed.length < LIMITS.aiRequestsPerDay) filed.push(await file(eager!));
  const latecomers = [await file(second!), await file(second!), await file(third!)];

  release();
  await heard(eager!, filed.at(-1)!.id);
  await heard(third!, latecomers.at(-1)!.id);

  const told = await server.services.db
    .select()
    .from(notices)
    .where(eq(notices.kind, 'verdictReady'))
    .orderBy(notices.seq)
    .limit(6);
  expect(told.map(({ userId }) => userId)).toEqual(
    [eager, second, third, eager, second, eager].map((user) => user!.tokens.userId),
  );
  expect(latecomers.map(({ progress }) => progress?.ahead)).toEqual([1, 3, 2]);
});

it.each([
  ['case', (caseId: string) => `/cases/${caseId}`],
  ['account', () => '/me'],
])('ends a long poll when its %s is deleted', async (_, pathOf) => {
  onTestFinished(server.model.hold());
  const owner = await server.member();
  const { id } = await file(owner);
  const subscribe = vi.spyOn(server.services.events, 'subscribe');
  onTestFinished(() => subscribe.mockRestore());
  let status: number | undefined;
  void owner.post(`/cases/${id}/judge`).then((reply) => (status = reply.status));
  await expect.poll(() => subscribe).toHaveBeenCalled();

  await succeeded(owner.delete(pathOf(id)));

  await expect.poll(() => status, { timeout: LIMITS.longPollSeconds * 500 }).toBe(404);
});
