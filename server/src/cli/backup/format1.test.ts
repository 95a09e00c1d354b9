import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { caseSchema, replayListSchema, type Case } from '@couple-verdict/contract';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { ANSWER, heard, STORY } from '../../testing/caseSteps';
import { succeeded } from '../../testing/client';
import { jurorNoOf, listed, miscounted, vote } from '../../testing/communitySteps';
import { AWKWARD_TEXT, WORRY } from '../../testing/samples';
import { startTestServer, type Actor, type TestServer } from '../../testing/testServer';
import { restoreBackup, type Restored } from './restoreBackup';

const FIXTURE = fileURLToPath(new URL('fixtures/format-1.jsonl.gz', import.meta.url));

let restored: Restored;
let server: TestServer;
let owner: Actor;
let unheard: Case, awaiting: Case, final: Case;
const read = (path: string) => succeeded(owner.get(path));

beforeAll(async () => {
  server = await startTestServer({
    prepare: async (db) => void (restored = await restoreBackup(db, FIXTURE)),
  });
  const signIn = { email: 'owner@example.com', code: '000000' };
  owner = server.actor(await succeeded(server.nobody.post('/auth/email/verify', signIn)));
  [unheard, awaiting, final] = await listed<Case>(owner, '/cases');
});
afterAll(() => server.close());

it('has a row in every table, and leaves none out', () => {
  expect(restored.tables.filter(({ rows }) => rows === 0)).toEqual([]);
  expect(restored.skipped).toEqual([]);
});

it("keeps the account with its day's count, and never reuses a deleted juror's number", async () => {
  expect(await read('/me')).toMatchObject({ jurorNo: 1001, gender: 'female', aiRequestsLeft: 5 });
  expect(await read('/blocks')).toMatchObject({ items: [{ jurorNo: 1004 }] });
  expect(await jurorNoOf(await server.guest())).toBe(1007);
});

it('keeps the cases, with both verdicts, the tick, the replay and the comment', async () => {
  expect(awaiting).toMatchObject({ state: 'awaitingPartner', visibility: 'private' });
  expect(caseSchema.parse(final)).toMatchObject({
    caseNo: '2027-0001',
    story: STORY,
    partnerStatement: ANSWER,
    verdict: { version: 2 },
    voteCount: 1,
  });
  expect(final.ticks![0]!.done).toBe(true);
  expect(await read(`/cases/${final.id}/verdicts/1`)).toMatchObject(final.firstRatio!);
  expect(await read(`/cases/${final.id}/replay`)).toMatchObject({
    items: [{ verdictVersion: 2 }],
    remaining: 2,
  });
  expect(await read(`/cases/${final.id}/comments`)).toMatchObject({ items: [{ jurorNo: 1003 }] });
});

it("leaves the partner's words public in the case that was public", async () => {
  expect(await heard(await server.guest(), final.id)).toMatchObject({ partnerStatement: ANSWER });
});

it("keeps a replay's messages in order, with their times marked as reconstructed", async () => {
  const [replay] = replayListSchema.parse(await read(`/cases/${final.id}/replay`)).items;
  const rows = gunzipSync(readFileSync(FIXTURE)).toString().split('\n');
  const stored = JSON.parse(rows.find((row) => row.includes('"messages":'))!);
  expect(replay!.messages).toEqual(
    stored.messages.map((message: object) => ({
      ...message,
      timeGiven: false,
      caption: null,
      epilogue: null,
    })),
  );
});

it('keeps the post, the counsel thread and the balance vote', async () => {
  expect(await read('/posts')).toMatchObject({ items: [{ body: AWKWARD_TEXT, commentCount: 1 }] });
  expect(await read('/counsel/threads')).toMatchObject({
    items: [{ turns: [{ text: WORRY }, { role: 'empathy' }, { role: 'advice' }] }],
  });
  expect(await read('/balance/today')).toMatchObject({ myChoice: 'A', total: 1 });
});

it('hears the case that was waiting', async () => {
  expect(await heard(owner, unheard.id)).toMatchObject({ title: 'Not yet heard', state: 'judged' });
});

it('goes on counting votes, and still deletes by cascade', async () => {
  const juror = await server.member();
  expect((await vote(juror, final.id, 'A')).body.total).toBe(2);
  await succeeded(juror.delete('/me'));
  expect(await read(`/cases/${final.id}/votes`)).toMatchObject({ total: 1 });
  expect(await miscounted(server.services.db)).toEqual([]);
});
