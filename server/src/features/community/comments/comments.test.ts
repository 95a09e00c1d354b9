import { commentSchema, type Comment, type Post } from '@couple-verdict/contract';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { finalCase, judgedCase } from '../../../testing/caseSteps';
import {
  commented,
  jurorNoOf,
  listed,
  listedIds,
  members,
  posted,
  reportedBy,
} from '../../../testing/communitySteps';
import { startTestServer, type Actor, type TestServer } from '../../../testing/testServer';

let server: TestServer;
let juror: Actor;
beforeAll(async () => {
  server = await startTestServer();
  juror = await server.member();
});
afterAll(() => server.close());

const pushesTo = ({ tokens }: Actor) =>
  server.push.sent.filter(
    ({ userId, title }) => userId === tokens.userId && title === 'A new comment',
  );

describe.each(['case', 'post'] as const)('on a %s', (targetType) => {
  async function start() {
    const author = await server.member();
    const { id } = await (targetType === 'case'
      ? judgedCase(author, { visibility: 'public' })
      : posted(author));
    async function follow(follower: Actor) {
      const socket = await follower.openSocket();
      socket.send({ type: 'subscribe', targetType, targetId: id });
      await expect.poll(() => socket.frames.map(({ type }) => type)).toContain('subscribed');
      return () =>
        socket.frames.flatMap((frame) => (frame.type === 'comment.new' ? frame.commentId : []));
    }
    return { author, id, path: `/${targetType}s/${id}`, follow };
  }

  it('lists comments newest first, masked, and under juror numbers alone', async () => {
    const { author, id, path } = await start();
    await commented(juror, path, 'Text me on 010-1234-5678');
    await commented(author, path, 'I am @mina_k');
    const seen = await listed<Comment>(juror, `${path}/comments`);
    expect(commentSchema.strict().array().parse(seen)).toMatchObject([
      { text: 'I am •••', mine: false, byAuthor: true, jurorNo: await jurorNoOf(author) },
      { text: 'Text me on 010-1234-5678', mine: true, byAuthor: false, targetType, targetId: id },
    ]);
    expect(JSON.stringify(seen)).not.toContain(author.tokens.userId);
  });

  it('pages by cursor', async () => {
    const { path } = await start();
    const ids: string[] = [];
    for (let count = 0; count < 22; count++) ids.unshift((await commented(juror, path)).id);
    expect(await listedIds(juror, `${path}/comments`)).toEqual(ids);
  });

  it('refuses a guest, an empty comment and one that is too long', async () => {
    const { path } = await start();
    const send = async (writer: Actor, text: string) =>
      (await writer.post(`${path}/comments`, { text })).status;
    expect(await send(await server.guest(), 'Hello')).toBe(403);
    expect(await send(juror, ' \u200b ')).toBe(400);
    expect(await send(juror, '😀'.repeat(501))).toBe(400);
    expect(await send(juror, '😀'.repeat(500))).toBe(201);
  });

  it('lets only its writer edit or delete a comment', async () => {
    const { author, path } = await start();
    const own = `/comments/${(await commented(juror, path)).id}`;
    expect((await author.patch(own, { text: 'No' })).status).toBe(403);
    expect((await author.delete(own)).status).toBe(403);
    await juror.patch(own, { text: 'Sleep on it.' });
    expect(await listed(author, `${path}/comments`)).toMatchObject([
      { text: 'Sleep on it.', editedAt: expect.any(String) },
    ]);
    await juror.delete(own);
    expect(await listed(author, `${path}/comments`)).toEqual([]);
  });

  it("tells the author once of another's comment, and never of their own or a blocked juror's", async () => {
    const { author, path, follow } = await start();
    const pest = await server.member();
    await author.post('/blocks', { jurorNo: await jurorNoOf(pest) });
    const [heardByAuthor, heardByJuror] = [await follow(author), await follow(juror)];
    await commented(pest, path);
    const own = await commented(author, path);
    const send = () =>
      juror.send<Comment>('POST', `${path}/comments`, { text: 'Once' }, { 'Idempotency-Key': 'k' });
    const [first, repeat] = await Promise.all([send(), send()]);
    expect(repeat.body).toEqual(first.body);
    await expect.poll(heardByJuror).toHaveLength(3);
    await expect.poll(() => heardByAuthor().sort()).toEqual([own.id, first.body.id].sort());
    await expect.poll(() => pushesTo(author)).toHaveLength(1);
  });

  it('closes to everyone else once it is hidden', async () => {
    const { author, id, path } = await start();
    const earlier = await commented(juror, path);
    await reportedBy(await members(server, 3), targetType, id);
    expect((await juror.get(`${path}/comments`)).status).toBe(404);
    expect((await juror.post(`${path}/comments`, { text: 'Hello' })).status).toBe(404);
    expect((await juror.patch(`/comments/${earlier.id}`, { text: 'Hello' })).status).toBe(404);
    const socket = await juror.openSocket();
    socket.send({ type: 'subscribe', targetType, targetId: id });
    await expect.poll(() => socket.frames).toContainEqual({ type: 'error', code: 'notFound' });
    expect(await listedIds(author, `${path}/comments`)).toEqual([earlier.id]);
  });
});

it("keeps a private case's owner untraceable by the partner", async () => {
  const [owner, partner] = await members(server, 2);
  const path = `/cases/${(await finalCase(owner!, partner!, { visibility: 'public' })).id}`;
  await commented(owner!, path);
  await owner!.patch(path, { visibility: 'private' });
  expect(await listed(partner!, `${path}/comments`)).toMatchObject([{ byAuthor: false }]);
  expect((await owner!.post(`${path}/comments`, { text: 'Hello' })).status).toBe(409);
  expect((await juror.get(`${path}/comments`)).status).toBe(404);
});

it("counts a post's comments, less those deleted or hidden", async () => {
  const path = `/posts/${(await posted(juror)).id}`;
  const [deleted, hidden] = await Promise.all([1, 2, 3, 4].map(() => commented(juror, path)));
  const count = async () => (await juror.get<Post>(path)).body.commentCount;
  expect(await count()).toBe(4);
  await Promise.all([1, 2].map(() => juror.delete(`/comments/${deleted!.id}`)));
  await reportedBy(await members(server, 3), 'comment', hidden!.id);
  expect(await count()).toBe(2);
  await juror.delete(`/comments/${hidden!.id}`);
  expect(await count()).toBe(2);
});
