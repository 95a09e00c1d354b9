import type { Case } from '@couple-verdict/contract';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { balanceVotes } from '../../features/community/balance/tables';
import { listed, vote } from '../../testing/communitySteps';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { addSampleContent } from './sample';
import { SAMPLE_CASES, SAMPLE_PICKS, SAMPLE_POSTS } from './sampleContent';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

it("fills an empty server with posts, and with cases whose charts show after a visitor's vote", async () => {
  const visitor = await server.member();
  expect(await listed(visitor, '/cases?scope=public')).toEqual([]);
  await addSampleContent(server.url);
  const feed = await listed<Case>(visitor, '/cases?scope=public');
  expect(feed).toHaveLength(SAMPLE_CASES.length);
  for (const { id } of feed) expect((await vote(visitor, id, 'A')).body.charts).toBeTruthy();
  expect(await listed(visitor, '/posts')).toHaveLength(SAMPLE_POSTS.length);
  expect(await server.services.db.$count(balanceVotes)).toBe(SAMPLE_PICKS.A + SAMPLE_PICKS.B);
});
