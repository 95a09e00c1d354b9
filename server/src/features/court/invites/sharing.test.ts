import type { Case, InvitePreview, InviteRehearsal } from '@couple-verdict/contract';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { hearCase } from '../../../judge/hearing';
import { ANSWER, heard, invitePath, judgedCase } from '../../../testing/caseSteps';
import { succeeded } from '../../../testing/client';
import { startTestServer, type TestServer } from '../../../testing/testServer';
import { verdicts } from '../cases/tables';

vi.mock('../../../judge/hearing', { spy: true });

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function judged() {
  const [owner, partner] = await Promise.all([server.member(), server.guest()]);
  const { id, summary, verdict } = await judgedCase(owner, { labelA: 'Mia', labelB: 'Tom' });
  const { ruling } = (
    await server.services.db.select().from(verdicts).where(eq(verdicts.caseId, id))
  )[0]!;
  return {
    owner,
    partner,
    id,
    ruling,
    verdict: verdict!,
    written: { summary, questions: verdict!.detail.questions },
    every: [...ruling.facts.keys()],
    invite: (sharedFacts?: number[]) => invitePath(owner, id, sharedFacts),
    rehearse: () => succeeded(owner.get<InviteRehearsal>(`/cases/${id}/invite`)),
    /** Returns what the second hearing was handed. */
    async answer(link: string) {
      await succeeded(partner.post(link, { text: ANSWER }));
      await heard(owner, id);
      const { shared, keptBack } = vi.mocked(hearCase).mock.lastCall![1];
      return { shared, keptBack };
    },
  };
}
const page = (link: string) => succeeded(server.nobody.get<InvitePreview>(link));

it('previews the facts as the paper words them, and shares those that were chosen', async () => {
  const { ruling, verdict, written, every, invite, rehearse, answer } = await judged();
  expect((await rehearse()).facts).toEqual(
    verdict.detail.facts.map(({ text }) => ({ text, keptBack: false })),
  );

  const link = await invite([...every, ...every, 99].reverse());

  expect(await page(link)).toMatchObject(written);
  expect(await answer(link)).toEqual({ shared: ruling.facts, keptBack: false });
});

it('lets a kept-back fact reach the partner by no summary, question or first verdict', async () => {
  const { partner, id, ruling, written, every, invite, rehearse, answer } = await judged();
  const link = await invite(every.slice(1));

  const { facts, stockSummary } = await rehearse();
  expect(facts.map(({ keptBack }) => keptBack)).toEqual(every.map((place) => place === 0));
  expect(stockSummary).not.toBe(written.summary);
  expect(await page(link)).toEqual({
    status: 'open',
    title: expect.any(String),
    summary: stockSummary,
    questions: [],
    isPublic: false,
    wantsToTalk: false,
  });
  expect(await answer(link)).toEqual({ shared: ruling.facts.slice(1), keptBack: true });
  const seen = await succeeded(partner.get<Case>(`/cases/${id}`));
  expect(seen).toMatchObject({ story: null, summary: stockSummary });
  expect((await partner.get(`/cases/${id}/verdicts/1`)).status).toBe(404);
});

it.each([
  { first: [0, 1], latest: [1], gives: [1] },
  { first: [1], latest: [0, 1], gives: [1] },
  { first: [0, 1], latest: undefined, gives: [] },
  { first: undefined, latest: [1], gives: [] },
])(
  'shares $gives by a link for $first, once a later one shares $latest',
  async ({ first, latest, gives }) => {
    const { ruling, invite, rehearse, answer } = await judged();
    expect(ruling.facts.length).toBeGreaterThan(2);
    const link = await invite(first);
    await invite(latest);

    expect((await page(link)).summary).toBe((await rehearse()).stockSummary);
    expect((await answer(link)).shared).toEqual(gives.map((place) => ruling.facts[place]));
  },
);

it('shares only the summary when no facts were previewed', async () => {
  const { written, invite, answer } = await judged();
  const link = await invite();
  expect(await page(link)).toMatchObject(written);
  expect(await answer(link)).toEqual({ shared: [], keptBack: true });
});

it('shares only the summary of a ruling by 1.0.0, whatever is chosen', async () => {
  const { id, ruling, written, every, invite, rehearse, answer } = await judged();
  await server.services.db
    .update(verdicts)
    .set({ ruling: { ...ruling, promptVersion: '1' } })
    .where(eq(verdicts.caseId, id));

  expect((await rehearse()).facts).toEqual([]);
  const link = await invite(every);
  expect(await page(link)).toMatchObject(written);
  expect(await answer(link)).toEqual({ shared: [], keptBack: true });
});
