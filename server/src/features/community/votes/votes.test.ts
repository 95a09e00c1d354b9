import { STAND_IN_CODE, type Case, type Tally } from '@couple-verdict/contract';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { ANSWER, finalCase, invitePath, judgedCase } from '../../../testing/caseSteps';
import { succeeded, type Client } from '../../../testing/client';
import {
  commented,
  jurorNoOf,
  listedIds,
  members,
  miscounted,
  posted,
  vote,
} from '../../../testing/communitySteps';
import { startTestServer, type TestServer } from '../../../testing/testServer';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const PUBLIC = { visibility: 'public' } as const;
const tallyFor = (reader: Client, id: string) => succeeded(reader.get<Tally>(`/cases/${id}/votes`));

async function publicCase() {
  const owner = await server.member();
  return { owner, id: (await judgedCase(owner, PUBLIC)).id };
}

it('shows a juror the split only after voting, and the charts from the fifth vote', async () => {
  const { owner, id } = await publicCase();
  for (const juror of await members(server, 3)) await vote(juror, id, 'B');
  const fourth = await vote(await server.member({ gender: 'male', ageBand: '30s' }), id, 'A');
  expect(fourth.body).toEqual({
    myChoice: 'A',
    total: 4,
    percentages: { A: 25, B: 75, equal: 0 },
    charts: null,
  });

  const fifth = await vote(await server.member({ gender: 'male', ageBand: '40s' }), id, 'equal');
  const [three, two] = [
    { total: 3, percentages: { A: 0, B: 100, equal: 0 } },
    { total: 2, percentages: { A: 50, B: 0, equal: 50 } },
  ];
  expect(fifth.body.charts).toEqual({
    gender: [
      { group: 'female', ...three },
      { group: 'male', ...two },
    ],
    ageBand: [
      { group: '20s', ...three },
      { group: 'others', ...two },
    ],
  });
  expect(await tallyFor(owner, id)).toEqual({ ...fifth.body, myChoice: null });
  expect(await tallyFor(await server.guest(), id)).toEqual({
    myChoice: null,
    total: 5,
    percentages: null,
    charts: null,
  });
});

it('counts a vote under the profile that cast it', async () => {
  const { owner, id } = await publicCase();
  const jurors = await members(server, 5);
  for (const juror of jurors) await vote(juror, id, 'A');
  await succeeded(jurors[0]!.patch('/me', { gender: 'male', ageBand: '50plus' }));
  expect((await tallyFor(owner, id)).charts?.gender).toMatchObject([{ group: 'female', total: 5 }]);
  await jurors[0]!.delete('/me');
  expect(await tallyFor(owner, id)).toMatchObject({ total: 4, charts: null });
});

it('takes no vote from a party or a guest', async () => {
  const [owner, partner] = await members(server, 2);
  const { id } = await finalCase(owner!, partner!, PUBLIC);
  expect((await vote(owner!, id, 'B')).body.error.code).toBe('ownCase');
  expect((await vote(partner!, id, 'A')).body.error.code).toBe('ownCase');
  expect((await vote(await server.guest(), id, 'A')).body.error.code).toBe('signInRequired');
  expect(await tallyFor(partner!, id)).toMatchObject({ total: 0, percentages: null });
});

it.each(['signed in', 'as a guest'])(
  'withdraws the vote of a juror who then answers %s',
  async (how) => {
    const { owner, id } = await publicCase();
    const email = `${id}@example.com`;
    const juror = await server.member({ email });
    await succeeded(vote(juror, id, 'A'));
    const answerer = how === 'signed in' ? juror : await server.guest();
    await succeeded(answerer.post(await invitePath(owner, id), { text: ANSWER }));
    await succeeded(answerer.post('/auth/email/verify', { email, code: STAND_IN_CODE }));
    expect((await tallyFor(owner, id)).total).toBe(0);
  },
);

it('shows no split to a partner who disclosed abuse', async () => {
  const { owner, id } = await publicCase();
  await vote(await server.member(), id, 'B');
  const partner = await server.guest();
  await succeeded(partner.post(await invitePath(owner, id), { text: `${ANSWER} He slapped me.` }));
  expect(await tallyFor(partner, id)).toMatchObject({ total: 1, percentages: null });
});

it('keeps the votes of a case while it is private', async () => {
  const { owner, id } = await publicCase();
  const juror = await server.member();
  await vote(juror, id, 'A');
  await owner.patch(`/cases/${id}`, { visibility: 'private' });
  expect((await vote(juror, id, 'B')).status).toBe(404);
  expect((await juror.get(`/cases/${id}/votes`)).status).toBe(404);
  await owner.patch(`/cases/${id}`, PUBLIC);
  expect(await tallyFor(juror, id)).toMatchObject({ myChoice: 'A', total: 1 });
});

it('counts each juror once when votes and changes arrive together', async () => {
  const { owner, id } = await publicCase();
  const jurors = await members(server, 12);
  const choices = ['A', 'B', 'equal', 'A'] as const;
  await Promise.all(
    jurors.flatMap((juror) => choices.map((choice) => succeeded(vote(juror, id, choice)))),
  );
  await Promise.all(jurors.map((juror, index) => vote(juror, id, index < 3 ? 'A' : 'B')));
  expect(await tallyFor(owner, id)).toMatchObject({
    total: 12,
    percentages: { A: 25, B: 75, equal: 0 },
  });
  expect((await owner.get<Case>(`/cases/${id}`)).body.voteCount).toBe(12);
  expect((await listedIds(owner, '/cases?scope=public&sort=votes'))[0]).toBe(id);
  expect(await miscounted(server.services.db)).toEqual([]);
});

it('keeps every count when entangled accounts leave at once, while others still write', async () => {
  const everyone = await members(server, 8);
  const [leavers, stayers] = [everyone.slice(0, 6), everyone.slice(6)];
  const works = await Promise.all(
    everyone.map(async (author) => ({
      caseId: (await judgedCase(author, PUBLIC)).id,
      postId: (await posted(author)).id,
      jurorNo: await jurorNoOf(author),
    })),
  );
  await Promise.all(
    everyone.map(async (juror, own) => {
      for (const { caseId, postId, jurorNo } of [...works.slice(own + 1), ...works.slice(0, own)]) {
        await succeeded(vote(juror, caseId, 'A'));
        await commented(juror, `/posts/${postId}`);
        await succeeded(juror.post('/blocks', { jurorNo }));
      }
    }),
  );

  const replies = await Promise.all(
    works.flatMap(({ caseId, postId }, index) => [
      ...[leavers[5]!, ...stayers].flatMap((juror) => [
        vote(juror, caseId, 'B'),
        juror.post(`/posts/${postId}/comments`, { text: 'Still here.' }),
      ]),
      leavers[index]?.delete('/me') ?? everyone[index]!.delete(`/posts/${postId}`),
    ]),
  );
  expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
  expect(await miscounted(server.services.db)).toEqual([]);
  expect(await tallyFor(stayers[0]!, works[7]!.caseId)).toMatchObject({ myChoice: 'B', total: 1 });
});
