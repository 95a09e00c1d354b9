import { generate } from 'selfsigned';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startMailServer, type MailServer } from '../../testing/mailServer';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { createCodeDelivery } from './codeMail';

const LOGIN = { user: 'court@example.com', password: 'p@ss:w/rd#1' };

let mail: MailServer;
let server: TestServer;
let certificate: string;
const logins: { user?: string; encrypted: boolean }[] = [];

function smtpUrl(password: string, trusted = true) {
  const url = new URL(mail.url);
  url.username = encodeURIComponent(LOGIN.user);
  url.password = encodeURIComponent(password);
  if (trusted) url.searchParams.set('tls.ca', certificate);
  return url.href;
}

beforeAll(async () => {
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'mail' }], {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  certificate = cert;
  // As on a provider's port 587: no login before STARTTLS, and no mail before a login.
  mail = await startMailServer({
    key,
    cert,
    disabledCommands: [],
    onAuth({ username, password }, session, done) {
      logins.push({ user: username, encrypted: session.secure });
      if (password === LOGIN.password) done(null, { user: username });
      else done(new Error('Invalid login'));
    },
  });
  server = await startTestServer({
    realSignIn: true,
    settings: { SMTP_URL: smtpUrl(LOGIN.password) },
  });
});
afterAll(() => Promise.all([server.close(), mail.close()]));

function deliverThrough(SMTP_URL: string) {
  const settings = { ...server.services.settings, SMTP_URL };
  return createCodeDelivery({ ...server.services, settings })('bo@example.com', '123456', 'en');
}

it('upgrades with STARTTLS, logs in, and sends a code that works', async () => {
  const email = 'ann@example.com';
  expect((await server.nobody.post('/auth/email/start', { email })).status).toBe(204);

  expect(logins.splice(0)).toEqual([{ user: LOGIN.user, encrypted: true }]);
  const code = mail.codeFor(email);
  expect((await server.nobody.post('/auth/email/verify', { email, code })).status).toBe(200);
});

it('says that mail is unavailable after a refused login, and logs no password', async () => {
  await expect(deliverThrough(smtpUrl('mistyped'))).rejects.toMatchObject({
    code: 'mailUnavailable',
  });
  expect(logins.splice(0)).toHaveLength(1);
  expect(server.logLines.join()).toContain('EAUTH');
  expect(server.logLines.join()).not.toMatch(/mistyped|court@/);
});

it('gives no password to a server whose certificate is not trusted', async () => {
  await expect(deliverThrough(smtpUrl(LOGIN.password, false))).rejects.toMatchObject({
    code: 'mailUnavailable',
  });
  expect(logins).toEqual([]);
  expect(mail.codeFor('bo@example.com')).toBe('');
});
