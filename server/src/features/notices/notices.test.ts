import { LIMITS, type Notice, type Page, type TokenPair } from '@couple-verdict/contract';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { DAY_MS } from '../../platform/time';
import { ANSWER, finalCase, heard, invitePath, judgedCase } from '../../testing/caseSteps';
import { succeeded, type Client } from '../../testing/client';
import { commented, listed, posted } from '../../testing/communitySteps';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { announceDue } from './recordNotice';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const inbox = (reader: Client, scope = 'all') => listed<Notice>(reader, `/notices?scope=${scope}`);
const kinds = async (reader: Client, scope?: string) =>
  (await inbox(reader, scope)).map(({ kind }) => kind);
const signIn = async (client: Client, email: string) =>
  server.actor(
    await succeeded(client.post<TokenPair>('/auth/email/verify', { email, code: '000000' })),
  );

it('tells each party of what happened, newest first, and nobody else', async () => {
  const [owner, partner, juror, guest] = [
    await server.member(),
    await server.guest(),
    await server.member(),
    await server.guest(),
  ];
  const { id } = await finalCase(owner, partner);
  await succeeded(owner.patch(`/cases/${id}`, { visibility: 'public' }));
  await commented(juror, `/cases/${id}`);

  expect(await kinds(owner)).toEqual([
    'newComment',
    'secondHearingEnded',
    'partnerAnswered',
    'verdictReady',
  ]);
  expect(await inbox(partner)).toEqual(
    ['casePublished', 'secondHearingEnded'].map((kind) => ({
      kind,
      id: expect.any(String),
      caseId: id,
      read: false,
      createdAt: expect.any(String),
    })),
  );
  expect([await inbox(juror), await inbox(guest)]).toEqual([[], []]);
  expect((await server.nobody.get('/notices')).status).toBe(401);

  for (const other of [partner, juror, guest])
    await succeeded(other.post('/notices/read', { caseId: id }));
  expect([(await kinds(owner, 'unread')).length, await kinds(partner, 'unread')]).toEqual([4, []]);

  await succeeded(owner.delete(`/cases/${id}`));
  expect([await inbox(owner), await inbox(partner)]).toEqual([[], []]);
});

it('tells of a hearing that failed', async () => {
  const owner = await server.member();
  server.model.spoilNext(2);
  expect((await judgedCase(owner)).state).toBe('failed');
  expect(await kinds(owner)).toEqual(['hearingFailed']);
});

it('keeps one notice of a kind for a post, pages them, and tells open sockets', async () => {
  const [author, juror] = [await server.member(), await server.member()];
  const postIds: string[] = [];
  while (postIds.length <= LIMITS.pageSize) postIds.unshift((await posted(author)).id);
  for (const id of [...postIds].reverse()) await commented(juror, `/posts/${id}`);
  const socket = await author.openSocket();
  const oldest = postIds.pop()!;

  await succeeded(author.post('/notices/read', { postId: oldest }));
  expect((await inbox(author, 'unread')).map(({ postId }) => postId)).toEqual(postIds);
  await commented(juror, `/posts/${oldest}`, 'And another thing.');

  const first = await succeeded(author.get<Page<Notice>>('/notices?scope=unread'));
  const rest = await succeeded(author.get<Page<Notice>>(`/notices?cursor=${first.nextCursor}`));
  expect([...first.items, ...rest.items].map(({ postId }) => postId)).toEqual([oldest, ...postIds]);
  await succeeded(author.post('/notices/read', {}));
  expect(await inbox(author, 'unread')).toEqual([]);
  await expect
    .poll(() => socket.frames.slice(1))
    .toEqual(Array(3).fill({ type: 'notices.changed' }));
});

it("brings a guest's notices to the account that they sign in to", async () => {
  const email = 'returning@example.com';
  const [owner, guest] = [await server.member(), await server.guest()];
  await server.member({ email });
  await finalCase(owner, guest);
  expect(await kinds(await signIn(guest, email))).toEqual(['secondHearingEnded']);
});

it('gives the owner the same notices whatever the partner disclosed, and none to a partner who told of abuse', async () => {
  async function answeredWith(text: string) {
    const [owner, partner] = [await server.member(), await server.guest()];
    const { id } = await judgedCase(owner);
    const release = server.model.hold();
    await succeeded(partner.post(await invitePath(owner, id), { text }));
    const whileHeard = await kinds(owner);
    release();
    await heard(owner, id);
    const pushesTo = ({ tokens }: typeof owner) =>
      server.push.sent.filter(({ userId }) => userId === tokens.userId).map(({ title }) => title);
    await expect.poll(() => pushesTo(owner)).toHaveLength(3);
    return {
      owner: [whileHeard, await kinds(owner), pushesTo(owner)],
      partner: await kinds(partner),
      pushesToPartner: () => pushesTo(partner),
    };
  }

  const ordinary = await answeredWith(ANSWER);
  const abuse = await answeredWith(`${ANSWER} At home she punched me in the face.`);
  const selfHarm = await answeredWith(`${ANSWER} I want to kill myself.`);
  await answeredWith(ANSWER);

  expect([abuse.owner, selfHarm.owner]).toEqual([ordinary.owner, ordinary.owner]);
  expect([abuse.partner, selfHarm.partner]).toEqual([[], ordinary.partner]);
  expect([ordinary, abuse, selfHarm].map((each) => each.pushesToPartner().length)).toEqual([
    1, 0, 0,
  ]);
});

it('keeps "Did it help?" out of sight until it is due, and then announces it once', async () => {
  const email = 'later@example.com';
  const { services } = server;
  const before = await server.member({ email });
  const { userId } = before.tokens;
  await judgedCase(before);
  await announceDue(services);
  await succeeded(before.post('/notices/read', {}));
  expect(await kinds(before)).toEqual(['verdictReady']);

  server.advanceClock(3 * DAY_MS);
  await Promise.all([announceDue(services), announceDue(services)]);

  expect(await kinds(await signIn(server.nobody, email), 'unread')).toEqual(['checkInDue']);
  await expect
    .poll(() =>
      server.push.sent.filter((push) => push.userId === userId && push.title === 'Did it help?'),
    )
    .toHaveLength(1);
});
