import type { Me, TokenPair } from '@couple-verdict/contract';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startMailServer, type MailServer } from '../../testing/mailServer';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { MINUTE_MS } from '../../platform/time';
import { emailCodes } from './tables';

let mail: MailServer;
let server: TestServer;
beforeAll(async () => {
  mail = await startMailServer();
  server = await startTestServer({ realSignIn: true, settings: { SMTP_URL: mail.url } });
});
afterAll(() => Promise.all([server.close(), mail.close()]));

const start = (email: string) => server.nobody.post('/auth/email/start', { email });
const verify = (email: string, code: string) =>
  server.nobody.post<TokenPair>('/auth/email/verify', { email, code });
async function sentCode(email: string) {
  await start(email);
  return mail.codeFor(email);
}
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

it('signs in once with the mailed code, however the address is typed', async () => {
  expect((await start('  Once@Example.COM ')).status).toBe(204);
  const code = mail.codeFor('once@example.com');
  expect(code).toMatch(/^\d{6}$/);
  expect(JSON.stringify(await server.services.db.select().from(emailCodes))).not.toMatch(
    new RegExp(`${code}|once@`),
  );

  const replies = await Promise.all(
    [1, 2, 3].map(() => verify('ONCE@example.com', `${code.slice(0, 3)} ${code.slice(3)}`)),
  );

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  const me = await server.actor(replies.find(({ status }) => status === 200)!.body).get<Me>('/me');
  expect(me.body).toMatchObject({ email: 'once@example.com', isGuest: false, onboarded: false });
});

it.each([
  [4, 200],
  [5, 400],
])('after %i wrong tries answers the right code with %i', async (tries, status) => {
  const email = `tries${tries}@example.com`;
  const code = await sentCode(email);
  const wrong = await Promise.all(
    Array.from({ length: tries }, () => verify(email, otherThan(code))),
  );
  expect(wrong.map(({ body }) => body.error.code)).toEqual(Array(tries).fill('wrongCode'));
  expect((await verify(email, code)).status).toBe(status);
});

it('lets a code expire after ten minutes', async () => {
  const code = await sentCode('slow@example.com');
  server.advanceClock(10 * MINUTE_MS);
  expect((await verify('slow@example.com', code)).body.error.code).toBe('wrongCode');
});

it('limits starts per mailbox, whatever the tag', async () => {
  const replies = await Promise.all(
    [1, 2, 3, 4, 5, 6, 7].map((tag) => start(`flood+${tag}@example.com`)),
  );
  const refused = replies.filter(({ status }) => status === 429);
  expect(refused).toHaveLength(2);
  expect(Number(refused[0]!.headers.get('Retry-After'))).toBeGreaterThan(0);
});

it('refuses an address that would add a mail header', async () => {
  expect((await start('a@example.com\r\nBcc: b@example.com')).body.error.fields).toEqual({
    email: 'email must be a valid email.',
  });
});

it('says when mail is down, and holds that against nobody', async () => {
  mail.down = true;
  for (let tries = 0; tries < 6; tries++)
    expect((await start('down@example.com')).body.error.code).toBe('mailUnavailable');
  expect((await verify('down@example.com', mail.codeFor('down@example.com'))).status).toBe(400);
  mail.down = false;

  expect((await verify('down@example.com', await sentCode('down@example.com'))).status).toBe(200);
  expect(server.logLines.join('')).not.toContain('down@');
});

it('keeps the last code when a new one cannot be sent', async () => {
  const code = await sentCode('resend@example.com');
  mail.down = true;
  expect((await start('resend@example.com')).status).toBe(503);
  mail.down = false;
  expect((await verify('resend@example.com', code)).status).toBe(200);
});

it('takes a used code again under its key alone, until it expires', async () => {
  const email = 'lost@example.com';
  const code = await sentCode(email);
  const under = (key: string) =>
    server.nobody.send<TokenPair>(
      'POST',
      '/auth/email/verify',
      { email, code },
      { 'Idempotency-Key': key },
    );
  const { userId } = (await under('mine')).body;

  expect((await under('another')).status).toBe(400);
  expect((await verify(email, code)).status).toBe(400);
  for (let repeats = 0; repeats < 6; repeats++)
    expect((await under('mine')).body.userId).toBe(userId);
  server.advanceClock(10 * MINUTE_MS);
  expect((await under('mine')).status).toBe(400);
});
