import type { Case, ReplayList } from '@couple-verdict/contract';
import { afterAll, beforeAll, expect, it } from 'vitest';
import {
  ANSWER,
  finalCase,
  heard,
  invitePath,
  judgedCase,
  STORY,
} from '../../../testing/caseSteps';
import { succeeded, type Client } from '../../../testing/client';
import { startTestServer, type TestServer } from '../../../testing/testServer';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const quotesFrom = (side: string, { verdict }: Case) =>
  verdict!.detail.facts
    .flatMap(({ sources }) => sources)
    .filter((source) => source.side === side)
    .map(({ quote }) => quote);

it('shows the partner a summary and the first ratio, but no story, quote or one-sided replay', async () => {
  const [owner, partner] = [await server.member(), await server.guest()];
  const first = await judgedCase(owner);
  const replays = `/cases/${first.id}/replay`;
  await succeeded(owner.post(replays));
  const everyFact = [...first.verdict!.detail.facts.keys()];
  await succeeded(partner.post(await invitePath(owner, first.id, everyFact), { text: ANSWER }));
  const [forOwner, forPartner] = [await heard(owner, first.id), await heard(partner, first.id)];
  await succeeded(owner.post(replays));

  expect(forOwner).toMatchObject({ story: STORY, partnerStatement: ANSWER });
  expect(forPartner).toMatchObject({
    story: null,
    owner: null,
    summary: first.summary,
    partnerStatement: ANSWER,
    firstRatio: { faultA: first.verdict!.faultA },
    verdict: { version: 2, faultA: forOwner.verdict!.faultA },
  });
  for (const quote of quotesFrom('A', forOwner)) expect(STORY).toContain(quote);
  expect(new Set(quotesFrom('A', forPartner))).toEqual(new Set([null]));

  const replayedFor = async (party: Client) =>
    (await party.get<ReplayList>(replays)).body.items.map(({ verdictVersion }) => verdictVersion);
  expect([await replayedFor(owner), await replayedFor(partner)]).toEqual([[1, 2], [2]]);
});

it("keeps the partner's statement from everyone else until version 2", async () => {
  const [owner, partner, juror] = [
    await server.member(),
    await server.guest(),
    await server.guest(),
  ];
  const { id } = await judgedCase(owner, { visibility: 'public' });
  const release = server.model.hold();
  await succeeded(partner.post(await invitePath(owner, id), { text: ANSWER, mayPublish: true }));
  for (const reader of [owner, juror]) {
    const { body } = await reader.get<Case>(`/cases/${id}`);
    expect(body).toMatchObject({ partnerStatement: null, verdict: { version: 1 } });
    expect(JSON.stringify(body)).not.toContain('quarterly');
  }
  release();
  expect(await heard(juror, id)).toMatchObject({
    partnerStatement: ANSWER,
    verdict: { version: 2 },
  });
});

it('masks contact details for jurors, in generated text too', async () => {
  const [owner, juror] = [await server.member(), await server.guest()];
  const contacts = /1234-5678|jo@example\.com|@jo_late/;
  const { id } = await finalCase(
    owner,
    await server.guest(),
    {
      visibility: 'public',
      title: 'Late again, @jo_late',
      labelB: '@jo_late',
      story: `I rang 010-1234-5678 all evening and said "call 010-1234-5678 now". ${STORY}`,
    },
    `I wrote from jo@example.com at noon. ${ANSWER}`,
  );
  await succeeded(owner.post(`/cases/${id}/replay`));

  const views = ['', '/verdicts/2', '/replay'].map((view) => `/cases/${id}${view}`);
  for (const path of [...views, '/cases?scope=public']) {
    expect(JSON.stringify(await succeeded(owner.get(path)))).toMatch(contacts);
    expect(JSON.stringify(await succeeded(juror.get(path)))).not.toMatch(contacts);
  }
});

it('lets each party tick their own and the joint steps, out of sight of jurors', async () => {
  const [owner, partner, juror] = [
    await server.member(),
    await server.guest(),
    await server.guest(),
  ];
  const { id, verdict } = await finalCase(owner, partner, { visibility: 'public' });
  const { steps } = verdict!.detail;
  const tickAll = (party: Client) =>
    Promise.all(
      steps.map(async (_, position) => {
        const reply = await party.send('PUT', `/cases/${id}/ticks/${position}`, { done: true });
        return reply.status === 200;
      }),
    );
  const doneFor = async (reader: Client) =>
    (await heard(reader, id)).ticks?.map(({ done }) => done);

  const partners = steps.map(({ who }) => who !== 'A');
  expect([await tickAll(partner), await doneFor(owner)]).toEqual([partners, partners]);
  expect(await tickAll(owner)).toEqual(steps.map(({ who }) => who !== 'B'));
  expect(await doneFor(partner)).toEqual(steps.map(() => true));
  expect(await doneFor(juror)).toBeUndefined();
});
