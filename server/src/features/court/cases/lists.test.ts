import { afterAll, beforeAll, expect, it } from 'vitest';
import { judgedCase } from '../../../testing/caseSteps';
import { succeeded } from '../../../testing/client';
import { listedIds, vote } from '../../../testing/communitySteps';
import { startTestServer, type TestServer } from '../../../testing/testServer';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

it('sorts Newest by when a case was published, and gives one that had its jury no second turn', async () => {
  const [owner, juror] = [await server.member(), await server.member()];
  const show = (id: string, visibility: string) =>
    succeeded(owner.patch(`/cases/${id}`, { visibility }));
  const older = (await judgedCase(owner, { visibility: 'private' })).id;
  const newer = (await judgedCase(owner, { visibility: 'public' })).id;

  await show(older, 'public');
  expect(await listedIds(juror, '/cases?scope=public')).toEqual([older, newer]);
  expect(await listedIds(owner, '/cases?scope=mine')).toEqual([newer, older]);

  await vote(juror, newer, 'A');
  await show(newer, 'private');
  await show(newer, 'public');
  expect(await listedIds(juror, '/cases?scope=public')).toEqual([older, newer]);
});
