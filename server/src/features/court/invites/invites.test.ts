import {
  TOKEN_CASE_PART,
  LIMITS,
  type Case,
  type Invite,
  type InvitePreview,
  type Me,
} from '@couple-verdict/contract';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { aiUsage } from '../../aiRequests/tables';
import { ANSWER, heard, invitePath, judgedCase, SPANISH } from '../../../testing/caseSteps';
import { startTestServer, type TestServer } from '../../../testing/testServer';
import { DAY_MS, MINUTE_MS } from '../../../platform/time';
import { invites } from './tables';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function invited(email?: string) {
  const owner = await server.member({ email });
  const judged = await judgedCase(owner);
  return {
    owner,
    partner: await server.guest(),
    judged,
    id: judged.id,
    link: await invitePath(owner, judged.id),
  };
}
const statusOf = async (link: string) => (await server.nobody.get<InvitePreview>(link)).body.status;

it('makes a 32-character link, stored hashed, and says that loopback is local', async () => {
  const { owner, id } = await invited();
  const { body } = await owner.post<Invite>(`/cases/${id}/invite`);
  expect(body).toMatchObject({
    token: expect.stringMatching(/^[a-z\d]{32}$/),
    url: `${server.url}/app/invite/${body.token}`,
    localOnly: true,
  });
  expect(JSON.stringify(await server.services.db.select().from(invites))).not.toContain(body.token);
  expect(await heard(owner, id)).toMatchObject({
    state: 'awaitingPartner',
    invite: { expiresAt: body.expiresAt },
  });
});

it("begins a case's links alike, and no other case's", async () => {
  const [{ owner, id, link }, other] = [await invited(), await invited()];
  const again = await invitePath(owner, id);
  const caseOf = (path: string) => path.split('/')[2]!.slice(0, TOKEN_CASE_PART);
  expect([again === link, caseOf(again)]).toEqual([false, caseOf(link)]);
  expect(caseOf(other.link)).not.toBe(caseOf(link));
});

it('shows only the title, summary and questions, and is not used up by looking or by a refusal', async () => {
  const { owner, partner, judged, id, link } = await invited();
  expect((await partner.post(link, { text: 'Too short.' })).body.error.fields).toEqual({
    text: 'text must be at least 50 characters.',
  });
  expect((await owner.get(link)).body).toEqual({ status: 'own', caseId: id });
  expect((await owner.post(link, { text: ANSWER })).body.error.code).toBe('ownInvite');
  expect((await owner.get(`/cases/${id}/invite`)).body).toMatchObject(
    (await partner.get<InvitePreview>(link)).body,
  );
  for (let looks = 0; looks < 3; looks++) {
    const { title, summary, verdict } = judged;
    expect((await server.nobody.get(link)).body).toEqual({
      status: 'open',
      title,
      summary,
      questions: verdict!.detail.questions,
      isPublic: false,
      wantsToTalk: false,
    });
  }
  expect((await partner.post<Case>(link, { text: ANSWER })).body.state).toBe('rejudging');
  expect((await server.nobody.get('/invites/unknown')).status).toBe(404);
});

it('refuses a statement in another language, keeps the link, and tells the owner nothing', async () => {
  const { owner, partner, id, link } = await invited();
  const before = await heard(owner, id);

  const { status, body } = await partner.post(link, { text: SPANISH });

  expect([status, body.error.code]).toEqual([400, 'otherLanguage']);
  expect(await heard(owner, id)).toEqual(before);
  expect(
    server.push.sent
      .filter(({ userId }) => userId === owner.tokens.userId)
      .map(({ title }) => title),
  ).not.toContain('Your partner has answered');
  expect((await partner.post<Case>(link, { text: ANSWER })).body.state).toBe('rejudging');
  await heard(owner, id);
});

it('stores one of twenty statements sent at once, which uses up every link', async () => {
  const { owner, id, link } = await invited();
  const later = await invitePath(owner, id);
  const guests = await Promise.all(Array.from({ length: 20 }, () => server.guest()));

  const replies = await Promise.all(
    guests.map((guest, index) => guest.post(link, { text: `${ANSWER} ${index}` })),
  );

  const winner = replies.findIndex(({ status }) => status === 200);
  expect(replies.filter(({ status }) => status === 410)).toHaveLength(19);
  expect(await heard(owner, id)).toMatchObject({
    state: 'final',
    verdict: { version: 2 },
    partnerStatement: `${ANSWER} ${winner}`,
  });
  expect((await server.nobody.get(later)).body).toEqual({ status: 'used' });
  expect((await guests[winner]!.get(link)).body).toEqual({ status: 'used', caseId: id });
  expect((await owner.get<Me>('/me')).body.aiRequestsLeft).toBe(9);
});

it('keeps the statement to its author when the second hearing fails, until a retry succeeds', async () => {
  const { owner, partner, judged, id, link } = await invited();
  server.model.spoilNext(2);
  await partner.post(link, { text: ANSWER });
  expect(await heard(owner, id)).toMatchObject({
    state: 'failed',
    partnerStatement: null,
    verdict: judged.verdict,
  });
  expect(await heard(partner, id)).toMatchObject({ partnerStatement: ANSWER, verdict: null });
  expect((await owner.patch(`/cases/${id}`, { visibility: 'public' })).body.error.code).toBe(
    'mustStayPrivate',
  );

  const prompts: string[] = [];
  onTestFinished(server.model.onRequest(({ messages }) => prompts.push(JSON.stringify(messages))));
  expect((await owner.post(`/cases/${id}/replay`)).status).toBe(201);
  expect(prompts.join()).not.toContain('quarterly');

  expect((await partner.post<Case>(`/cases/${id}/judge`)).body).toMatchObject({
    state: 'final',
    verdict: { version: 2 },
  });
});

it("hears the partner, and hears them again after a failure, with the day's requests spent", async () => {
  const { owner, partner, id, link } = await invited();
  await server.services.db.update(aiUsage).set({ used: LIMITS.aiRequestsPerDay });
  server.model.spoilNext(2);
  await partner.post(link, { text: ANSWER });
  expect((await heard(owner, id)).state).toBe('failed');

  expect((await owner.post<Case>(`/cases/${id}/judge`)).body.state).toBe('final');
  expect((await owner.get<Me>('/me')).body.aiRequestsLeft).toBe(0);
});

it("pushes fixed words in each party's language, unless they turned that off", async () => {
  const { owner, partner, id, link } = await invited();
  const titlesFor = (party: typeof owner) =>
    server.push.sent
      .filter(({ userId }) => userId === party.tokens.userId)
      .map(({ title }) => title);
  await expect.poll(() => titlesFor(owner)).toEqual(['The verdict is in']);
  await owner.patch('/me', { notifications: { verdicts: false } });
  await partner.patch('/me', { language: 'ko' });

  await partner.post(link, { text: ANSWER });
  await expect.poll(() => titlesFor(partner)).toEqual(['두 번째 심리가 끝났어요']);
  await owner.patch(`/cases/${id}`, { visibility: 'public' });
  await expect.poll(() => titlesFor(partner)).toHaveLength(2);
  await partner.post('/notices/read', {});
  expect((await partner.patch<Me>('/me', { pushEnabled: false })).body.pushPermission).toBe(
    'denied',
  );
  for (const visibility of ['private', 'public']) await owner.patch(`/cases/${id}`, { visibility });

  expect(titlesFor(owner)).toEqual(['The verdict is in', 'Your partner has answered']);
  expect(titlesFor(partner)).toEqual(['두 번째 심리가 끝났어요', '사건이 공개됐어요']);
});

it('expires after seven days, and the owner can invite again', async () => {
  const { id, link } = await invited('patient@example.com');
  server.advanceClock(7 * DAY_MS - MINUTE_MS);
  expect(await statusOf(link)).toBe('open');
  server.advanceClock(MINUTE_MS);
  expect(await statusOf(link)).toBe('expired');
  expect((await (await server.guest()).post(link, { text: ANSWER })).body.error.code).toBe(
    'inviteExpired',
  );
  expect(
    await statusOf(await invitePath(await server.member({ email: 'patient@example.com' }), id)),
  ).toBe('open');
});
