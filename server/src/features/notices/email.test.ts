import type { Me, NewCase } from '@couple-verdict/contract';
import { sql } from 'drizzle-orm';
import PostalMime from 'postal-mime';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { rowsOf } from '../../platform/database/database';
import { ANSWER, CASE_FORM, heard, invitePath, judgedCase, STORY } from '../../testing/caseSteps';
import { succeeded } from '../../testing/client';
import { commented, posted } from '../../testing/communitySteps';
import { startMailServer, type MailServer } from '../../testing/mailServer';
import { startTestServer, type Actor, type TestServer } from '../../testing/testServer';

let mail: MailServer;
let server: TestServer;
beforeAll(async () => {
  mail = await startMailServer();
  server = await startTestServer({ settings: { SMTP_URL: mail.url } });
});
afterAll(() => server.close().then(mail.close));

const emailNoticesOf = async (user: Actor) => (await succeeded(user.get<Me>('/me'))).emailNotices;
const optIn = (user: Actor) => succeeded(user.patch('/me', { emailEnabled: true }));
const lettersTo = (address: string) =>
  Promise.all(mail.lettersTo(address).map((letter) => PostalMime.parse(letter)));
const subjectsTo = async (address: string) =>
  (await lettersTo(address)).map(({ subject }) => subject);

const unfinishedJobs = () =>
  rowsOf(
    server.services.db,
    sql`select state from pgboss.job where name = 'notice-emails' and state < 'completed'`,
  );
const allSent = () => expect.poll(unfinishedJobs).toEqual([]);

/** The owner opts in as the link is made, and the partner answers. */
async function answered(email: string, form: Partial<NewCase> = {}, language: 'en' | 'ko' = 'en') {
  const owner = await server.member({ email, language });
  const { id } = await judgedCase(owner, form);
  const link = await invitePath(owner, id);
  await optIn(owner);
  await succeeded((await server.guest()).post(link, { text: ANSWER }));
  await heard(owner, id);
  return { owner, id };
}

it('is offered only where a mail can be sent, and is off until asked for', async () => {
  const silent = await startTestServer();
  onTestFinished(() => silent.close());
  for (const user of [await silent.member(), await server.guest()]) {
    expect(await emailNoticesOf(user)).toBe('unavailable');
    expect((await user.patch('/me', { emailEnabled: true })).body.error.fields).toHaveProperty(
      'emailEnabled',
    );
  }
  expect(await emailNoticesOf(await server.member())).toBe('off');
});

it("sends one e-mail in the user's language, with nothing of the case, and only to those who want it", async () => {
  const { id } = await answered('ann@example.com', { labelA: 'Annika', labelB: 'Bartek' });
  await answered('minji@example.com', {}, 'ko');
  const unasked = await server.member({ email: 'unasked@example.com' });
  await judgedCase(unasked);
  const choosy = await server.member({ email: 'choosy@example.com' });
  await succeeded(choosy.patch('/me', { emailEnabled: true, notifications: { verdicts: false } }));
  await judgedCase(choosy);
  await allSent();

  expect(await subjectsTo('ann@example.com')).toEqual(['Your partner has answered']);
  expect(await lettersTo('minji@example.com')).toMatchObject([
    { subject: '상대방이 진술했어요', text: expect.stringContaining('그만 받으려면') },
  ]);
  expect(['unasked', 'choosy'].flatMap((name) => mail.lettersTo(`${name}@example.com`))).toEqual(
    [],
  );
  const [letter] = await lettersTo('ann@example.com');
  expect(letter!.text).toContain(`${server.url}/app/inbox\n`);
  for (const trace of [id, CASE_FORM.title, 'anniversary', 'quarterly', 'Annika', 'Bartek'])
    expect(JSON.stringify(letter)).not.toContain(trace);
  expect(server.logLines.join()).not.toContain('ann@example.com');
});

it('unsubscribes on one POST with no sign-in, and never on a GET', async () => {
  const { owner } = await answered('leaver@example.com');
  await allSent();
  const [letter] = await lettersTo('leaver@example.com');
  const header = (name: string) => letter!.headers.find(({ key }) => key === name)!.value;
  const [, url] = /^<(\S+)>$/.exec(header('list-unsubscribe'))!;
  expect(header('list-unsubscribe-post')).toBe('List-Unsubscribe=One-Click');
  expect(letter!.text).toContain(url);

  expect(await (await fetch(url!)).text()).toContain('Stop the e-mails');
  await fetch(url!, { method: 'HEAD' });
  expect((await fetch(url!.slice(0, -1), { method: 'POST' })).status).toBe(404);
  expect(await emailNoticesOf(owner)).toBe('on');

  const multipart = new FormData();
  multipart.set('List-Unsubscribe', 'One-Click');
  for (const body of [multipart, new URLSearchParams({ 'List-Unsubscribe': 'One-Click' })]) {
    await optIn(owner);
    expect((await fetch(url!, { method: 'POST', body, redirect: 'manual' })).status).toBe(200);
    expect(await emailNoticesOf(owner)).toBe('off');
  }
});

it('waits for a mail server that is down, sends once, and drops what was read or stopped meanwhile', async () => {
  const juror = await server.member();
  const commentedFor = async (email: string) => {
    const author = await server.member({ email });
    await optIn(author);
    const path = `/posts/${(await posted(author)).id}`;
    for (const text of ['One.', 'Two.']) await commented(juror, path, text);
    return author;
  };
  mail.down = true;
  const addresses = ['patient', 'reader', 'stopper'].map((name) => `${name}@example.com`);
  const [, reader, stopper] = await Promise.all(addresses.map(commentedFor));
  await expect.poll(unfinishedJobs).toContainEqual({ state: 'retry' });

  await succeeded(reader!.post('/notices/read', {}));
  await succeeded(stopper!.patch('/me', { emailEnabled: false }));
  await expect.poll(unfinishedJobs).toHaveLength(1);
  mail.down = false;
  await allSent();

  expect(await Promise.all(addresses.map(subjectsTo))).toEqual([['A new comment'], [], []]);
  expect(server.logLines.join()).not.toContain('patient@');
});

it('sends nothing about a case in which the reader got a safety notice, even once that is reworded', async () => {
  await answered('low@example.com', { story: `${STORY} I want to kill myself.` });

  const refused = await server.member({ email: 'refused@example.com' });
  const { id } = await judgedCase(refused);
  const title = 'He slapped me again. '.repeat(5);
  expect((await refused.patch(`/cases/${id}`, { title })).body.safety).toBeDefined();
  await optIn(refused);
  await succeeded((await server.guest()).post(await invitePath(refused, id), { text: ANSWER }));

  const retitler = await server.member({ email: 'retitler@example.com' });
  const retitled = await judgedCase(retitler);
  for (const title of ['He slapped me again', CASE_FORM.title])
    await succeeded(retitler.patch(`/cases/${retitled.id}`, { title }));
  const partner = await server.member({ email: 'reworder@example.com' });
  await Promise.all([optIn(retitler), optIn(partner)]);
  const text = `${ANSWER} At home she punched me in the face.`;
  await succeeded(partner.post(await invitePath(retitler, retitled.id), { text }));
  await heard(partner, retitled.id);
  await succeeded(partner.send('PUT', `/cases/${retitled.id}/statement`, { text: ANSWER }));
  expect(await heard(partner, retitled.id)).toMatchObject({ state: 'final', safety: null });
  await succeeded(retitler.patch(`/cases/${retitled.id}`, { visibility: 'public' }));
  await judgedCase(partner);
  await allSent();

  for (const name of ['low', 'refused', 'retitler'])
    expect(await subjectsTo(`${name}@example.com`), name).toEqual([]);
  expect(await subjectsTo('reworder@example.com')).toEqual(['The verdict is in']);
});
