import { postSchema, type Page, type Post } from '@couple-verdict/contract';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { listed, listedIds, posted } from '../../../testing/communitySteps';
import { startTestServer, type Actor, type TestServer } from '../../../testing/testServer';

let server: TestServer;
let author: Actor;
let reader: Actor;
beforeAll(async () => {
  server = await startTestServer();
  author = await server.member({ gender: 'male', ageBand: '30s' });
  reader = await server.member();
});
afterAll(() => server.close());

it('signs a post with a juror number, and masks contact details for all but the author', async () => {
  const form = { title: 'Ask @mina_k', body: 'Ring 010-1234-5678 or mina@example.com' };
  const own = await posted(author, form);
  expect(own).toMatchObject({ ...form, mine: true });
  const { body: seen } = await reader.get<Post>(`/posts/${own.id}`);
  expect(postSchema.strict().parse(seen)).toMatchObject({
    title: 'Ask •••',
    body: 'Ring ••• or •••',
    gender: 'male',
    ageBand: '30s',
    mine: false,
  });
  expect(await listed(reader, '/posts')).toContainEqual(seen);
  expect(JSON.stringify(seen)).not.toContain(author.tokens.userId);
});

it('lets a guest read and not write', async () => {
  const { id } = await posted(author);
  const guest = await server.guest();
  expect(await listedIds(guest, '/posts')).toContain(id);
  expect((await guest.post('/posts', { title: 'Hi', body: 'Hi' })).body.error.code).toBe(
    'signInRequired',
  );
});

it.each([
  ['title', { title: ' a ' }],
  ['title', { title: 'a'.repeat(61) }],
  ['body', { body: '\u200b\u3164' }],
  ['body', { body: '가'.repeat(3001) }],
])('names the %s when it is out of bounds', async (field, form) => {
  const { id } = await posted(author);
  for (const reply of [
    await author.post('/posts', { title: 'Hi', body: 'Hi', ...form }),
    await author.patch(`/posts/${id}`, form),
  ])
    expect(Object.keys(reply.body.error.fields!)).toEqual([field]);
});

it('lets only the author edit and delete', async () => {
  const { id, title } = await posted(author);
  const path = `/posts/${id}`;
  expect((await reader.patch(path, { body: 'Mine now' })).status).toBe(403);
  expect((await reader.delete(path)).status).toBe(403);
  expect((await author.patch<Post>(path, {})).body.editedAt).toBeNull();
  await author.patch(path, { body: ' Split it.\r\nAlways. ' });
  expect((await reader.get(path)).body).toMatchObject({
    title,
    body: 'Split it.\nAlways.',
    editedAt: expect.any(String),
  });
  expect((await author.delete(path)).status).toBe(204);
  expect((await author.get(path)).status).toBe(404);
});

it('makes one post of a request that is repeated', async () => {
  const writer = await server.member();
  const send = () =>
    writer.send<Post>(
      'POST',
      '/posts',
      { title: 'Once', body: 'Only' },
      { 'Idempotency-Key': 'k' },
    );
  const [first, second] = await Promise.all([send(), send()]);
  expect(second.body).toEqual(first.body);
  expect(await listedIds(writer, '/posts?scope=mine')).toEqual([first.body.id]);
});

it('pages newest first, with no gap or repeat when a post arrives in between', async () => {
  const writer = await server.member();
  const ids: string[] = [];
  for (let count = 0; count < 23; count++) ids.unshift((await posted(writer)).id);
  const { body: first } = await writer.get<Page<Post>>('/posts?scope=mine');
  await posted(writer);
  const rest = await listed<Post>(writer, '/posts?scope=mine', first.nextCursor!);
  expect([...first.items, ...rest].map(({ id }) => id)).toEqual(ids);
});
