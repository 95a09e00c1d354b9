import { randomUUID } from 'node:crypto';
import {
  newReportSchema,
  STAND_IN_CODE,
  type Case,
  type CounselThread,
  type Replay,
} from '@couple-verdict/contract';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ANSWER, finalCase, invitePath, judgedCase } from '../../../testing/caseSteps';
import { succeeded } from '../../../testing/client';
import {
  commented,
  listed,
  listedIds,
  members,
  posted,
  report,
  reportedBy,
} from '../../../testing/communitySteps';
import { WORRY } from '../../../testing/samples';
import { startTestServer, type Actor, type TestServer } from '../../../testing/testServer';
import { reports } from './tables';

let server: TestServer;
let reader: Actor;
let three: Actor[];
beforeAll(async () => {
  server = await startTestServer();
  reader = await server.member();
  three = await members(server, 3);
});
afterAll(() => server.close());

const PUBLIC = { visibility: 'public' } as const;
const reportsOn = (id: string) =>
  server.services.db.select().from(reports).where(eq(reports.targetId, id));

const WRITE = {
  case: async (author: Actor) => ({
    id: (await judgedCase(author, PUBLIC)).id,
    publicList: '/cases?scope=public',
    ownList: '/cases?scope=mine',
  }),
  post: async (author: Actor) => ({
    id: (await posted(author)).id,
    publicList: '/posts',
    ownList: '/posts?scope=mine',
  }),
  async comment(author: Actor) {
    const path = `/posts/${(await posted(reader)).id}`;
    const list = `${path}/comments`;
    return { id: (await commented(author, path)).id, publicList: list, ownList: list };
  },
};

describe.each(['case', 'post', 'comment'] as const)('a %s', (targetType) => {
  async function start() {
    const author = await server.member();
    const { id, publicList, ownList } = await WRITE[targetType](author);
    const isShown = async () => (await listedIds(reader, publicList)).includes(id);
    return { author, id, path: `/${targetType}s/${id}`, ownList, isShown };
  }

  it('is hidden by three reports at once, stays so when edited, and is marked for its author', async () => {
    const { author, id, path, ownList, isShown } = await start();
    await reportedBy(three, targetType, id);
    await succeeded(
      author.patch(path, { title: 'Reworded', text: 'Reworded', hidden: false, ...PUBLIC }),
    );
    expect(await isShown()).toBe(false);
    expect((await report(reader, targetType, id)).status).toBe(404);
    expect(await listed(author, ownList)).toMatchObject([{ id, hidden: true }]);
  });

  it('is not hidden by repeats, by aliases of one mailbox, by guests or by its author', async () => {
    const { author, id, isShown } = await start();
    const aliases = await Promise.all(
      ['', '+a', '+b'].map((tag) => server.member({ email: `${id}${tag}@example.com` })),
    );
    await reportedBy([...aliases, reader, reader, reader], targetType, id);
    expect((await report(await server.guest(), targetType, id)).body.error.code).toBe(
      'signInRequired',
    );
    expect((await report(author, targetType, id)).status).toBe(403);
    expect(await isShown()).toBe(true);
    await report(three[0]!, targetType, id);
    expect(await isShown()).toBe(false);
  });

  it('takes its reports along when it is deleted', async () => {
    const { author, id, path } = await start();
    await reportedBy([reader], targetType, id);
    await succeeded(author.delete(path));
    expect(await reportsOn(id)).toEqual([]);
  });
});

it("hides a case on the guest partner's report alone, which survives their sign-in", async () => {
  const [owner, partner] = [await server.member(), await server.guest()];
  const { id } = await finalCase(owner, partner, PUBLIC);
  const socket = await owner.openSocket();
  await reportedBy([partner], 'case', id);
  expect((await reader.get(`/cases/${id}`)).status).toBe(404);
  await expect.poll(() => socket.frames).toContainEqual({ type: 'case.changed', caseId: id });

  const email = 'partner@example.com';
  const known = await server.member({ email });
  await succeeded(partner.post('/auth/email/verify', { email, code: STAND_IN_CODE }));
  expect(await reportsOn(id)).toMatchObject([{ reporterId: known.tokens.userId }]);
  expect((await known.get<Case>(`/cases/${id}`)).body).toMatchObject({
    role: 'partner',
    hidden: true,
  });
});

it('records reports of a verdict and a replay, and hides nothing for them', async () => {
  const owner = await server.member();
  const { id } = await judgedCase(owner, PUBLIC);
  const replay = await succeeded(owner.post<Replay>(`/cases/${id}/replay`));
  await reportedBy([owner, ...three], 'verdict', id);
  await reportedBy(three, 'replay', replay.id);
  await reportedBy([reader], 'case', id);
  expect(await listedIds(reader, `/cases/${id}/replay`)).toEqual([replay.id]);
  expect(await reportsOn(id)).toHaveLength(5);
  await owner.delete(`/cases/${id}`);
  expect([...(await reportsOn(id)), ...(await reportsOn(replay.id))]).toEqual([]);
});

it("takes a report of counsel from the thread's owner alone", async () => {
  const owner = await server.member();
  const { id } = await succeeded(owner.post<CounselThread>('/counsel/threads', { text: WORRY }));
  expect((await report(reader, 'counsel', id)).status).toBe(404);
  await reportedBy([owner], 'counsel', id);
  expect(await reportsOn(id)).toHaveLength(1);
  await succeeded(owner.delete(`/counsel/threads/${id}`));
  expect(await reportsOn(id)).toEqual([]);
});

it('takes no report of what the reporter cannot see', async () => {
  const [owner, partner] = [await server.member(), await server.member()];
  const { id } = await judgedCase(owner, PUBLIC);
  const comment = await commented(owner, `/cases/${id}`);
  const oneSided = await succeeded(owner.post<Replay>(`/cases/${id}/replay`));
  await owner.patch(`/cases/${id}`, { visibility: 'private' });
  await succeeded(partner.post(await invitePath(owner, id), { text: ANSWER }));
  const replies = await Promise.all([
    report(reader, 'case', id),
    report(reader, 'verdict', id),
    report(reader, 'comment', comment.id),
    report(reader, 'replay', oneSided.id),
    report(partner, 'replay', oneSided.id),
    ...newReportSchema.shape.targetType.options.map((type) => report(reader, type, randomUUID())),
  ]);
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([404]));
});
