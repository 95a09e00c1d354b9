import { randomUUID } from 'node:crypto';
import { OAUTH_APP_RETURN, OAUTH_WEB_RETURN_PATH } from '@couple-verdict/contract';
import { OAuth2Server } from 'oauth2-mock-server';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { readSettings } from '../../../platform/settings';
import { succeeded } from '../../../testing/client';
import { startTestServer, type TestServer } from '../../../testing/testServer';
import { oauthRoutes } from './routes';
import { ATTEMPT_MS, CODE_MS } from './signIn';

const provider = new OAuth2Server();
let server: TestServer;
let idToken: Record<string, unknown>;
let userInfo: Record<string, unknown>;
let email: string;

async function startProvider(port = 0) {
  await provider.start(port, '127.0.0.1');
  provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;
}

beforeAll(async () => {
  await provider.issuer.keys.generate('RS256');
  await startProvider();
  provider.service.on('beforeTokenSigning', ({ payload }) => Object.assign(payload, idToken));
  provider.service.on(
    'beforeUserinfo',
    (reply) => (reply.body = { sub: idToken.sub, ...userInfo }),
  );
  server = await startTestServer({
    settings: {
      OIDC_ISSUER: provider.issuer.url!,
      OIDC_CLIENT_ID: 'court',
      OIDC_CLIENT_SECRET: 'gavel',
    },
  });
});
afterAll(() => Promise.all([server.close(), provider.stop()]));
beforeEach(() => {
  email = `kim-${randomUUID()}@example.com`;
  idToken = { sub: randomUUID(), email, email_verified: true };
  userInfo = {};
});

const start = (returnTo = OAUTH_APP_RETURN) =>
  server.nobody.post('/auth/oauth/start', { returnTo });
const finish = (proof, client = server.nobody) => client.post('/auth/oauth/finish', proof);
const follow = async (url) => (await fetch(url, { redirect: 'manual' })).headers.get('Location')!;

async function visitProvider() {
  const { authorizationUrl, verifier } = await succeeded(start());
  const returned = new URL(await follow(await follow(authorizationUrl)));
  return { verifier, ...Object.fromEntries(returned.searchParams) };
}

async function signIn(client = server.nobody) {
  const actor = server.actor(await succeeded(finish(await visitProvider(), client)));
  return { ...(await succeeded(actor.get('/me'))), actor };
}

test('a provider that is down at first is tried again', async () => {
  const { port } = provider.address();
  await provider.stop();
  expect((await start()).status).toBe(503);
  await startProvider(port);
  expect((await start()).status).toBe(200);
});

describe('the account', () => {
  test("is the guest's own, upgraded, and is found again after its address changes", async () => {
    const guest = await server.guest();
    const { id, jurorNo } = await succeeded(guest.get('/me'));
    expect(await signIn(guest)).toMatchObject({ id, jurorNo, email, isGuest: false });
    idToken.email = 'changed@example.com';
    expect(await signIn(await server.guest())).toMatchObject({ id, email });
  });

  test.each(['ID token', 'user info'])(
    'is joined by an address verified in the %s',
    async (place) => {
      const { tokens } = await server.member({ email });
      idToken.email = email.toUpperCase();
      if (place === 'user info') [userInfo, idToken] = [idToken, { sub: idToken.sub }];
      expect((await signIn()).id).toBe(tokens.userId);
    },
  );

  test.each([
    ['unverified', () => ({ email_verified: false })],
    ['unverified in words', () => ({ email_verified: 'false' })],
    ['not said to be verified', () => ({ email_verified: undefined })],
    ['a look-alike', () => ({ email: email.replace('k', '\u212a') })],
  ])('is never joined by an address that is %s', async (_, claims) => {
    const { tokens } = await server.member({ email });
    Object.assign(idToken, claims());
    const me = await signIn();
    expect(me).toMatchObject({ email: null, isGuest: false });
    expect(me.id).not.toBe(tokens.userId);
    expect((await signIn()).id).toBe(me.id);
  });

  test("with no address keeps the day's count through deletion", async () => {
    idToken.email_verified = false;
    const first = await signIn(await server.guest());
    const story =
      'My partner came an hour late to dinner and did not call. I shouted, and we argued.';
    const { id } = await succeeded(
      first.actor.post('/cases', {
        title: 'Late again',
        story,
        mode: 'normal',
        visibility: 'private',
      }),
    );
    await first.actor.post(`/cases/${id}/judge`);
    await succeeded(first.actor.delete('/me'));
    const second = await signIn();
    expect(second.id).not.toBe(first.id);
    expect(second.aiRequestsLeft).toBe(first.aiRequestsLeft - 1);
  });

  test('is one, when two devices sign in for the first time at once', async () => {
    idToken.email_verified = false;
    const proofs = [await visitProvider(), await visitProvider()];
    const [one, other] = await Promise.all(proofs.map((proof) => succeeded(finish(proof))));
    expect(one.userId).toBe(other.userId);
  });
});

describe('the code', () => {
  test('comes back alone, works once, and only with the verifier of its own start', async () => {
    const [proof, other] = [await visitProvider(), await visitProvider()];
    expect(Object.keys(proof)).toEqual(['verifier', 'code']);
    expect((await finish({ ...proof, verifier: other.verifier })).body.error.code).toBe(
      'oauthFailed',
    );
    const replies = await Promise.all([finish(proof), finish(proof)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test('expires', async () => {
    const proof = await visitProvider();
    server.advanceClock(CODE_MS);
    expect((await finish(proof)).body.error.code).toBe('oauthFailed');
  });

  test('is sent only to an exact address of the app', async () => {
    const page = server.url + OAUTH_WEB_RETURN_PATH;
    for (const allowed of [page, page.replace('127.0.0.1', 'localhost')]) {
      expect((await start(allowed)).status).toBe(200);
    }
    const elsewhere = ['https://example.com', 'http://127.0.0.1:1'].map(
      (origin) => origin + OAUTH_WEB_RETURN_PATH,
    );
    for (const refused of [...elsewhere, `${page}/..`, `${OAUTH_APP_RETURN}x`, '']) {
      expect((await start(refused)).body.error.fields).toHaveProperty('returnTo');
    }
  });
});

describe('the callback', () => {
  const FAILED = `${OAUTH_APP_RETURN}?error=failed`;

  test('needs nothing from the memory of the server that started, and works once', async () => {
    const callback = await follow((await succeeded(start())).authorizationUrl);
    const atAnother = await oauthRoutes(server.services).request(callback);
    expect(atAnother.headers.get('Location')).toContain(`${OAUTH_APP_RETURN}?code=`);
    expect(await follow(callback)).toBe(`${OAUTH_WEB_RETURN_PATH}?error=failed`);
  });

  test.each([{ nonce: 'another' }, { aud: 'another' }, { iss: 'https://example.com' }, { exp: 1 }])(
    'refuses an ID token with %j, and logs no address',
    async (claims) => {
      Object.assign(idToken, claims);
      expect(await visitProvider()).toEqual({ verifier: expect.any(String), error: 'failed' });
      expect(server.logLines.join()).not.toContain(email);
    },
  );

  test('refuses a code that was issued for another PKCE challenge', async () => {
    const url = new URL((await succeeded(start())).authorizationUrl);
    expect(url.searchParams.get('code_challenge_method')).toBe('S256');
    url.searchParams.set('code_challenge', 'x'.repeat(43));
    expect(await follow(await follow(url))).toBe(FAILED);
  });

  test('refuses a late return', async () => {
    const callback = await follow((await succeeded(start())).authorizationUrl);
    server.advanceClock(ATTEMPT_MS);
    expect(await follow(callback)).toBe(FAILED);
  });

  test('tells the app when the user said no', async () => {
    const callback = await follow((await succeeded(start())).authorizationUrl);
    expect(await follow(callback.replace(/code=[^&]+/, 'error=access_denied'))).toBe(
      `${OAUTH_APP_RETURN}?error=cancelled`,
    );
  });
});

test('a provider on another machine must use https', () => {
  expect(() =>
    readSettings({ OIDC_ISSUER: 'http://example.com', OIDC_CLIENT_ID: 'court' }),
  ).toThrow('https');
});
