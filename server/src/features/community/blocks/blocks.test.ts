import { afterAll, beforeAll, expect, it } from 'vitest';
import { judgedCase } from '../../../testing/caseSteps';
import { succeeded, type Client } from '../../../testing/client';
import { commented, jurorNoOf, listed, listedIds, posted } from '../../../testing/communitySteps';
import { startTestServer, type TestServer } from '../../../testing/testServer';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

it("leaves a blocked juror out of the blocker's feed, board and comments until unblocked", async () => {
  const [blocker, pest] = [await server.member(), await server.member()];
  const jurorNo = await jurorNoOf(pest);
  const own = await posted(blocker);
  const written = [
    await judgedCase(pest, { visibility: 'public' }),
    await posted(pest),
    own,
    await commented(pest, `/posts/${own.id}`),
  ].map(({ id }) => id);
  const lists = ['/cases?scope=public', '/posts', `/posts/${own.id}/comments`];
  const seenBy = async (reader: Client) =>
    (await Promise.all(lists.map((path) => listedIds(reader, path)))).flat();

  await Promise.all([1, 2].map(() => succeeded(blocker.post('/blocks', { jurorNo }))));
  expect(await listed(blocker, '/blocks')).toEqual([{ jurorNo, createdAt: expect.any(String) }]);
  expect(await seenBy(blocker)).toEqual([own.id]);
  expect(await seenBy(pest)).toEqual(written);
  expect(await listed(pest, '/blocks')).toEqual([]);

  await blocker.delete(`/blocks/${jurorNo}`);
  expect(await seenBy(blocker)).toEqual(written);
});

it('refuses a block of oneself, of nobody, or by a guest', async () => {
  const member = await server.member();
  const jurorNo = await jurorNoOf(member);
  expect((await member.post('/blocks', { jurorNo })).status).toBe(400);
  expect((await member.post('/blocks', { jurorNo: 7 })).status).toBe(404);
  expect((await member.post('/blocks', { jurorNo: 2 ** 40 })).status).toBe(400);
  expect((await member.delete(`/blocks/${2 ** 40}`)).status).toBe(404);
  expect((await (await server.guest()).post('/blocks', { jurorNo })).status).toBe(403);
});
