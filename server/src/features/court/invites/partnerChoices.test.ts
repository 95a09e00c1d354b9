import {
  STAND_IN_CODE,
  type Case,
  type Comment,
  type InvitePreview,
  type Page,
  type ReplayList,
  type Tally,
} from '@couple-verdict/contract';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { ANSWER, finalCase, heard, invitePath, judgedCase } from '../../../testing/caseSteps';
import { succeeded, type Client } from '../../../testing/client';
import { commented, listed, members, report, vote } from '../../../testing/communitySteps';
import { startTestServer, type TestServer } from '../../../testing/testServer';
import { commentAudience } from '../../community/comments/audience';
import { notices } from '../../notices/tables';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const PUBLIC = { visibility: 'public' } as const;
const consent = (partner: Client, id: string, mayPublish: boolean) =>
  partner.send<Case>('PUT', `/cases/${id}/consent`, { mayPublish });

async function shownTo(juror: Client, id: string) {
  const { items } = await succeeded(juror.get<Page<Case>>('/cases?scope=public'));
  return {
    page: await heard(juror, id),
    card: items.find((item) => item.id === id),
    versions: await Promise.all(
      [1, 2].map(async (version) => (await juror.get(`/cases/${id}/verdicts/${version}`)).status),
    ),
    replays: await succeeded(juror.get<ReplayList>(`/cases/${id}/replay`)),
    comments: await listed<Comment>(juror, `/cases/${id}/comments`),
  };
}

it('shows jurors the case as it was before the answer, except while the partner agrees', async () => {
  const [owner, commenter, juror] = await members(server, 3);
  const partner = await server.guest();
  const { id } = await judgedCase(owner!, PUBLIC);
  const path = `/cases/${id}`;
  await succeeded(owner!.post(`${path}/replay`));
  await commented(commenter!, path, 'Before the answer.');
  const oneSided = await shownTo(juror!, id);

  await succeeded(partner.post(await invitePath(owner!, id), { text: ANSWER }));
  expect(await heard(owner!, id)).toMatchObject({ partnerStatement: ANSWER, mayPublish: false });
  await succeeded(owner!.post(`${path}/replay`));
  expect(await shownTo(juror!, id)).toEqual(oneSided);

  expect((await consent(partner, id, true)).body.mayPublish).toBe(true);
  const quoting = await commented(commenter!, path, 'A quarterly meeting, really?');
  const twoSided = await shownTo(juror!, id);
  expect(twoSided).toMatchObject({
    page: { state: 'final', partnerStatement: ANSWER, verdict: { version: 2 }, replayCount: 2 },
    versions: [404, 200],
    comments: [{ id: quoting.id }, {}],
  });

  await succeeded(consent(partner, id, false));
  expect(await shownTo(juror!, id)).toEqual(oneSided);
  expect((await report(juror!, 'comment', quoting.id)).status).toBe(404);
  for (const reader of [owner!, partner, commenter!])
    expect(await listed(reader, `${path}/comments`)).toMatchObject([
      { id: quoting.id, withheld: true },
      { withheld: false },
    ]);
  const listeners = [juror!, owner!].map(({ tokens }) => tokens.userId);
  expect(
    await commentAudience.mayHearOf(server.services.db, quoting, quoting.id, listeners),
  ).toEqual([owner!.tokens.userId]);

  await succeeded(consent(partner, id, true));
  expect(await shownTo(juror!, id)).toEqual(twoSided);
});

it("takes an older comment from view too, if it was edited while the partner's words were public", async () => {
  const [owner, partner, commenter, juror] = await members(server, 4);
  const { id } = await judgedCase(owner!, PUBLIC);
  const comment = await commented(commenter!, `/cases/${id}`);
  await succeeded(partner!.post(await invitePath(owner!, id), { text: ANSWER, mayPublish: true }));
  await heard(owner!, id);
  await succeeded(commenter!.patch(`/comments/${comment.id}`, { text: ANSWER }));
  await succeeded(consent(partner!, id, false));
  expect(await listed(juror!, `/cases/${id}/comments`)).toEqual([]);
});

it("shows a partner's self-harm to the owner and to jurors exactly as consent withheld", async () => {
  async function answered(statement: { text: string; mayPublish: boolean }) {
    const [owner, partner, juror] = await members(server, 3);
    const { id } = await judgedCase(owner!, PUBLIC);
    const link = await invitePath(owner!, id);
    const release = server.model.hold();
    await succeeded(partner!.post(link, statement));
    const read = (reader: Client) => succeeded(reader.get<Case>(`/cases/${id}`));
    const during = [await read(owner!), await read(juror!)];
    release();
    await heard(owner!, id);
    const socket = await owner!.openSocket();
    await succeeded(consent(partner!, id, false));
    await succeeded(owner!.patch(`/cases/${id}`, { title: 'The last frame' }));
    await expect.poll(() => socket.frames).toContainEqual({ type: 'case.changed', caseId: id });
    const views = [during, await read(owner!), await shownTo(juror!, id)];
    const frames = socket.frames.filter(({ type }) => type === 'case.changed');
    const comparable = (key: string, value: unknown) =>
      /^id$|Id$|At$|No$|^progress$/.test(key) ? undefined : value;
    return { partner: partner!, id, seen: JSON.parse(JSON.stringify([views, frames], comparable)) };
  }

  const withheld = await answered({ text: ANSWER, mayPublish: false });
  const disclosed = await answered({ text: `${ANSWER} I want to kill myself.`, mayPublish: true });

  expect(disclosed.seen).toEqual(withheld.seen);
  expect((await consent(disclosed.partner, disclosed.id, true)).body.error.code).toBe(
    'mustStayPrivate',
  );
});

it('lets the partner leave: the words stay with the owner alone, and there is still no vote', async () => {
  const [owner, juror] = await members(server, 2);
  const known = await server.member({ email: 'left@example.com' });
  const partner = await server.guest();
  const { id } = await finalCase(owner!, partner, PUBLIC);
  await succeeded(vote(juror!, id, 'A'));
  await succeeded(vote(known, id, 'B'));

  await succeeded(partner.post(`/cases/${id}/leave`));

  expect(await heard(owner!, id)).toMatchObject({ partnerStatement: ANSWER, mayPublish: false });
  expect(await heard(partner, id)).toEqual({
    ...(await heard(juror!, id)),
    partnerStatement: null,
    can: expect.objectContaining({ vote: false }),
  });
  expect(await listed(partner, '/cases')).toEqual([]);

  const signIn = { email: 'left@example.com', code: STAND_IN_CODE };
  await succeeded(partner.post('/auth/email/verify', signIn));
  for (const leaver of [known, await server.member({ email: 'left+again@example.com' })])
    expect((await vote(leaver, id, 'A')).body.error.code).toBe('ownCase');
  expect((await known.get<Tally>(`/cases/${id}/votes`)).body).toMatchObject({
    total: 1,
    percentages: { A: 100 },
  });
  await succeeded(known.delete('/me'));
});

it('withdraws the consent of a partner who deletes their account', async () => {
  const [owner, partner, juror] = await members(server, 3);
  const { id } = await finalCase(owner!, partner!, PUBLIC);
  await succeeded(partner!.delete('/me'));
  expect(await heard(juror!, id)).toMatchObject({
    partnerStatement: null,
    verdict: { version: 1 },
  });
});

it('tells the owner once that the partner would rather talk, and leaves the link open', async () => {
  const owner = await server.member();
  const { id } = await judgedCase(owner);
  const link = await invitePath(owner, id);
  const { db } = server.services;
  const unread = async () =>
    (await db.select().from(notices).where(eq(notices.caseId, id))).filter(
      ({ kind, read }) => kind === 'partnerWantsToTalk' && !read,
    );
  expect((await owner.post(`${link}/talk`)).body.error.code).toBe('ownInvite');

  await succeeded(server.nobody.post(`${link}/talk`));
  expect(await unread()).toMatchObject([{ userId: owner.tokens.userId }]);
  expect((await heard(owner, id)).invite).toMatchObject({ wantsToTalk: true });
  expect((await server.nobody.get<InvitePreview>(link)).body).toMatchObject({
    status: 'open',
    wantsToTalk: true,
  });

  await db.update(notices).set({ read: true });
  await succeeded(server.nobody.post(`${link}/talk`));
  expect(await unread()).toEqual([]);

  await invitePath(owner, id);
  expect((await heard(owner, id)).invite).toMatchObject({ wantsToTalk: false });
  await succeeded((await server.guest()).post(link, { text: ANSWER }));
  expect((await server.nobody.post(`${link}/talk`)).body.error.code).toBe('inviteUsed');
  await heard(owner, id);
});

it('refuses a statement that was meant for a private case, once the case is public', async () => {
  const [owner, partner] = await members(server, 2);
  const { id } = await judgedCase(owner!);
  const link = await invitePath(owner!, id);
  await succeeded(owner!.patch(`/cases/${id}`, PUBLIC));
  const refused = await partner!.post(link, { text: ANSWER, mayPublish: true, ifPrivate: true });
  expect(refused.body.error.code).toBe('wrongState');
  expect((await partner!.get<InvitePreview>(link)).body.status).toBe('open');
});
