import type { Case, CounselThread, ReplayList } from '@couple-verdict/contract';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { rowsOf } from '../../platform/database/database';
import { ANSWER, finalCase, heard, invitePath, judgedCase, STORY } from '../../testing/caseSteps';
import { succeeded } from '../../testing/client';
import { commented, listed, posted, report, vote } from '../../testing/communitySteps';
import { exhibitOf } from '../../testing/exhibits';
import { AWKWARD_TEXT, createSamples, WORRY } from '../../testing/samples';
import { startTestServer, type Actor, type TestServer } from '../../testing/testServer';
import { dataExportSchema, type DataExport } from './schema';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const exportOf = (user: Actor) => succeeded(user.get<DataExport>('/me/export'));

/** Each table, and the part of the export that gives its rows. */
const EXPORTED: Record<string, keyof DataExport> = {
  users: 'account',
  cases: 'cases',
  statements: 'cases',
  verdicts: 'cases',
  joint_records: 'cases',
  party_records: 'makingUp',
  replays: 'replays',
  counsel_threads: 'counselThreads',
  counsel_exchanges: 'counselThreads',
  posts: 'posts',
  comments: 'comments',
  votes: 'votes',
  balance_votes: 'balanceVotes',
  reports: 'reports',
  blocks: 'blocks',
  notices: 'notices',
};
const LEFT_OUT = {
  sign_ins: 'credentials',
  token_pairs: 'credentials',
  oauth_links: 'credentials',
  invites: 'credentials',
  ai_requests: 'queued work, whose text is in its case or thread',
  vote_tallies: "other people's votes",
};

it('accounts for every table that leads back to a user', async () => {
  const tables = await rowsOf<{ name: string }>(
    server.services.db,
    sql`with recursive owned (id) as (
          select 'users'::regclass::oid
          union select conrelid from pg_constraint join owned on confrelid = owned.id
        ) select id::regclass::text as name from owned`,
  );
  expect(tables.map(({ name }) => name).sort()).toEqual(
    Object.keys({ ...EXPORTED, ...LEFT_OUT }).sort(),
  );
});

it('holds all that the user wrote, and each case exactly as its routes give it', async () => {
  const { owner, partner, juror, ids } = await createSamples(server);
  const jurorsCase = await judgedCase(juror, { visibility: 'public', title: 'About a juror' });
  const jurorsPost = await posted(juror, { body: 'Only a juror wrote this.' });
  await succeeded(vote(owner, jurorsCase.id, 'equal'));
  await commented(owner, `/cases/${jurorsCase.id}`, 'My own comment.');
  await succeeded(report(owner, 'post', jurorsPost.id, 'My own reason'));
  await succeeded(juror.patch(`/cases/${jurorsCase.id}`, { visibility: 'private' }));
  const thread = await succeeded(
    owner.post<CounselThread>(`/counsel/threads/${ids.counsel}/turns`, { text: 'And then what?' }),
  );

  const data = await exportOf(owner);

  expect(dataExportSchema.parse(data)).toEqual(data);
  for (const part of Object.values(EXPORTED)) expect(data[part], part).not.toEqual([]);
  expect(data).toMatchObject({
    earlierVerdicts: [(await owner.get(`/cases/${ids.cases}/verdicts/1`)).body],
    makingUp: [{ caseId: ids.cases, proposedRule: AWKWARD_TEXT }],
    counselThreads: [thread],
    posts: [{ body: AWKWARD_TEXT }],
    comments: [{ caseId: jurorsCase.id, text: 'My own comment.' }],
    votes: [{ caseId: jurorsCase.id, choice: 'equal' }],
    reports: [{ reason: 'My own reason' }],
  });
  for (const theirs of [jurorsCase.title, jurorsPost.body, juror.tokens.userId])
    expect(JSON.stringify(data)).not.toContain(theirs);

  for (const [user, others] of [
    [owner, [partner, juror]],
    [partner, [owner, juror]],
    [juror, [owner, partner]],
  ] as const) {
    const { cases, replays, ...rest } = await exportOf(user);
    expect(cases).toEqual((await listed<Case>(user, '/cases?scope=mine')).reverse());
    const lists = cases.map(({ id }) => succeeded(user.get<ReplayList>(`/cases/${id}/replay`)));
    expect(replays).toEqual((await Promise.all(lists)).flatMap(({ items }) => items));
    for (const { tokens } of others)
      expect(JSON.stringify([cases, rest])).not.toContain(tokens.userId);
    expect(JSON.stringify(rest).includes(WORRY)).toBe(user === owner);
  }
  expect((await server.nobody.get('/me/export')).status).toBe(401);
});

it("gives neither party what the other's side keeps from them", async () => {
  const [owner, partner] = [await server.member(), await server.guest()];
  const first = await judgedCase(owner);
  await succeeded(owner.post(`/cases/${first.id}/replay`));
  const text = `${ANSWER} I want to kill myself.`;
  await succeeded(partner.post(await invitePath(owner, first.id), { text }));
  await heard(owner, first.id);
  const disclosure = 'At home she punched me in the face.';
  await finalCase(owner, partner, {}, `${ANSWER} ${disclosure}`);

  const [forOwner, forPartner] = [await exportOf(owner), await exportOf(partner)];

  expect(JSON.stringify(forOwner)).not.toMatch(/kill myself|punched me|abuse|selfHarm/);
  expect(forOwner.cases.map(({ story }) => story)).toEqual([STORY, STORY]);
  expect(JSON.stringify(forPartner)).not.toContain('sat by the window');
  expect(forPartner).toMatchObject({
    cases: [{ partnerStatement: text }, { partnerStatement: `${ANSWER} ${disclosure}` }],
    earlierVerdicts: [],
    replays: [],
  });
});

it('gives a partner who left a case their statement, and nothing else of it', async () => {
  const [owner, partner] = [await server.member(), await server.guest()];
  const { id } = await finalCase(owner, partner);
  await succeeded(partner.post(`/cases/${id}/leave`));

  const data = await exportOf(partner);

  expect(data.statementsInCasesLeft).toMatchObject([{ text: ANSWER }]);
  expect(JSON.stringify(data)).not.toContain(id);
});

it("keeps the user's own words where a safety notice has closed the case to them", async () => {
  const [owner, partner] = [await server.member(), await server.guest()];
  const words = {
    message: 'where are you, it is cold',
    amendment: 'I had also paid a deposit for the table.',
    note: 'It was nearer an hour.',
    rule: 'We send word first.',
    held: 'He slapped me again.',
  };
  const { id } = await judgedCase(owner, {
    exhibit: exhibitOf(`19:20 me: ${words.message}`, '19:50 partner: on my way'),
  });
  await succeeded(owner.post(`/cases/${id}/amend`, { text: words.amendment }));
  await heard(owner, id);
  await succeeded(partner.post(await invitePath(owner, id), { text: ANSWER }));
  await heard(owner, id);
  await succeeded(owner.send('PUT', `/cases/${id}/rule`, { text: words.rule }));
  for (const text of [words.note, words.held])
    await succeeded(owner.send('PUT', `/cases/${id}/notes/0`, { text }));

  const data = await exportOf(owner);

  expect(data).toMatchObject({ cases: [{ verdict: null }], earlierVerdicts: [] });
  for (const text of Object.values(words)) expect(JSON.stringify(data)).toContain(text);
  expect(JSON.stringify(await exportOf(partner))).not.toContain(words.held);
});
