import { LIMITS, type Case, type Me, type Post } from '@couple-verdict/contract';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../platform/time';
import { CASE_FORM, heard, invitePath, judgedCase, SPANISH, STORY } from '../testing/caseSteps';
import { succeeded } from '../testing/client';
import { commented, listed, listedIds, posted } from '../testing/communitySteps';
import { WORRY } from '../testing/samples';
import { startTestServer, type Actor, type TestServer } from '../testing/testServer';

let server: TestServer;
let writer: Actor;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  writer = await server.member();
});
afterAll(() => server.close());

const send = <Item = { id: string }>(path: string, body: object, key = 'one intent') =>
  succeeded(writer.send<Item>('POST', path, body, { 'Idempotency-Key': key }));
const spent = async () =>
  LIMITS.aiRequestsPerDay - (await succeeded(writer.get<Me>('/me'))).aiRequestsLeft;

describe.each([
  {
    kind: 'case',
    path: async () => '/cases',
    form: (more: string) => ({ ...CASE_FORM, story: `${STORY} ${more}` }),
  },
  { kind: 'post', path: async () => '/posts', form: (body: string) => ({ title: 'Sofas', body }) },
  {
    kind: 'comment',
    path: async () => `/posts/${(await posted(writer)).id}/comments`,
    form: (text: string) => ({ text }),
  },
  {
    kind: 'worry',
    path: async () => '/counsel/threads',
    form: (more: string) => ({ text: `${WORRY} ${more}` }),
  },
])('a $kind that is sent again under its key', ({ path: makePath, form }) => {
  const stored = async (path: string) =>
    (await listed(writer, `${path}?scope=mine`)).map((item) => JSON.stringify(item));

  it('is one, as last sent', async () => {
    const path = await makePath();
    await send(path, form('First words.'));
    await send(path, form('Second words.'));
    expect(await stored(path)).toEqual([expect.stringContaining('Second words.')]);
    expect((await stored(path)).join()).not.toContain('First words.');
  });

  it('is one when the tries arrive together', async () => {
    const path = await makePath();
    const tries = ['One.', 'Two.', 'Two.', 'Three.'].map((words) =>
      writer.send('POST', path, form(words), { 'Idempotency-Key': 'k', Prefer: 'respond-async' }),
    );
    for (const { status } of await Promise.all(tries)) expect(status).toBeLessThan(500);
    expect(await stored(path)).toHaveLength(1);
  });

  it('leaves the first alone once that is old, and still knows it', async () => {
    const path = await makePath();
    const first = await send(path, form('First words.'));
    server.advanceClock(LIMITS.resendMinutes * MINUTE_MS);
    writer = server.actor(await succeeded(server.nobody.post('/auth/refresh', writer.tokens)));
    await send(path, form('Another matter.'));
    expect((await send(path, form('First words.'))).id).toBe(first.id);
    expect(await stored(path)).toHaveLength(2);
  });
});

describe('a case that is sent again', () => {
  it('takes a new title, labels and visibility without a new hearing', async () => {
    const { id } = await send('/cases', { ...CASE_FORM, visibility: 'public' });
    await heard(writer, id);
    const changes = { title: 'Softer', labelB: 'Sam', visibility: 'private' };
    expect(await send('/cases', { ...CASE_FORM, ...changes })).toMatchObject({ id, ...changes });
    expect((await (await server.member()).get(`/cases/${id}`)).status).toBe(404);
    expect(await spent()).toBe(1);
  });

  it('costs a request with a changed story, and the first leaves the feed', async () => {
    const { id } = await send('/cases', { ...CASE_FORM, visibility: 'public' });
    await heard(writer, id);
    await send('/cases', { ...CASE_FORM, story: `${STORY} I was late too.` });
    expect(await listedIds(writer, '/cases?scope=public')).not.toContain(id);
    expect(await spent()).toBe(2);
  });

  it('never takes away one that the partner was invited to', async () => {
    const { id } = await send('/cases', CASE_FORM);
    await heard(writer, id);
    await invitePath(writer, id);
    await send('/cases', { ...CASE_FORM, story: `${STORY} I was late too.` });
    expect(await listedIds(writer, '/cases?scope=mine')).toContain(id);
  });
});

it("replaces only the filer's own case, and only one with no verdict", async () => {
  const other = await server.member();
  const others = await judgedCase(other, { story: SPANISH });
  const [judged, failed] = [await judgedCase(writer), await judgedCase(writer, { story: SPANISH })];
  for (const { id } of [others, judged, failed])
    await send<Case>(`/cases?replaces=${id}`, CASE_FORM, id);

  const mine = await listedIds(writer, '/cases?scope=mine');
  expect([mine.includes(judged.id), mine.includes(failed.id)]).toEqual([true, false]);
  expect((await other.get(`/cases/${others.id}`)).status).toBe(200);
});

it.each([
  ['post', 'body', async () => `/posts/${(await posted(writer)).id}`],
  [
    'comment',
    'text',
    async () => `/comments/${(await commented(writer, `/posts/${(await posted(writer)).id}`)).id}`,
  ],
])('refuses an edit of a %s that began from an older text', async (_kind, field, makePath) => {
  const path = await makePath();
  const edit = (words: string, basedOn?: string | null) =>
    writer.patch<Post>(path, { [field]: words, basedOn });
  const { editedAt } = await succeeded(edit('From the laptop.', null));

  expect((await edit('From the phone.', null)).body.error.code).toBe('editConflict');
  expect((await edit('From the laptop.', null)).body).toMatchObject({ editedAt });
  expect((await edit('From the phone.', editedAt)).body).toMatchObject({
    [field]: 'From the phone.',
  });
  expect((await edit('With no basis.')).status).toBe(200);
});
