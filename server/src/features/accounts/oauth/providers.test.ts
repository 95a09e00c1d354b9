// Three providers' documented demands, played by one mock on loopback under each one's address.
import {
  OAUTH_APP_RETURN,
  type Me,
  type OAuthAttempt,
  type TokenPair,
} from '@couple-verdict/contract';
import { OAuth2Server } from 'oauth2-mock-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { succeeded } from '../../../testing/client';
import { redirectFrom } from '../../../testing/openIdProvider';
import { startTestServer } from '../../../testing/testServer';

const PUBLIC_URL = 'https://court.example.com';
const email = 'kim@example.com';

interface Habits {
  issuer: string;
  responseModes: string[];
  idToken: object;
  userInfo?: object;
  settings?: Record<string, string>;
}

async function signInWith({ issuer, responseModes, idToken, userInfo, settings }: Habits) {
  const mock = new OAuth2Server();
  await mock.issuer.keys.generate('RS256');
  await mock.start(0, '127.0.0.1');
  onTestFinished(() => mock.stop());
  mock.issuer.url = issuer;
  mock.service.on('beforeTokenSigning', ({ payload }) => Object.assign(payload, idToken));
  mock.service.on('beforeUserinfo', (reply) => Object.assign(reply.body, userInfo));

  const realFetch = fetch;
  const rerouted = vi.spyOn(globalThis, 'fetch').mockImplementation(async (address, init) => {
    const url = new URL(String(address).replace(issuer, `http://127.0.0.1:${mock.address().port}`));
    expect(url.hostname).toBe('127.0.0.1');
    const reply = await realFetch(url, init);
    if (!url.pathname.endsWith('openid-configuration')) return reply;
    return Response.json({
      ...((await reply.json()) as object),
      response_modes_supported: responseModes,
    });
  });
  onTestFinished(() => rerouted.mockRestore());

  const server = await startTestServer({
    settings: {
      PUBLIC_URL,
      SMTP_URL: 'smtp://127.0.0.1:1',
      OIDC_ISSUER: issuer,
      OIDC_CLIENT_ID: 'court',
      OIDC_CLIENT_SECRET: 'gavel',
      ...settings,
    },
  });
  onTestFinished(server.close);
  const { authorizationUrl, verifier } = await succeeded(
    server.nobody.post<OAuthAttempt>('/auth/oauth/start', { returnTo: OAUTH_APP_RETURN }),
  );
  const asked = Object.fromEntries(new URL(authorizationUrl).searchParams);
  const { pathname, search } = await redirectFrom(authorizationUrl);
  const returned = await (asked.response_mode === 'form_post'
    ? fetch(server.url + pathname, {
        method: 'POST',
        body: new URLSearchParams(`${search}&user={}`),
        redirect: 'manual',
      })
    : fetch(server.url + pathname + search, { redirect: 'manual' }));
  const code = new URL(returned.headers.get('Location')!).searchParams.get('code');
  const tokens = await succeeded(
    server.nobody.post<TokenPair>('/auth/oauth/finish', { code, verifier }),
  );
  return { asked, me: await succeeded(server.actor(tokens).get<Me>('/me')) };
}

test('Apple gives an address only in a posted form, and says in words that it is verified', async () => {
  const { asked, me } = await signInWith({
    issuer: 'https://appleid.apple.com',
    responseModes: ['query', 'fragment', 'form_post'],
    idToken: { email, email_verified: 'true' },
  });
  expect(asked).toMatchObject({ scope: 'openid email', response_mode: 'form_post' });
  expect(me.email).toBe(email);
});

test('Kakao has its own name for the scope, and vouches for the address in the user info', async () => {
  const { asked, me } = await signInWith({
    issuer: 'https://kauth.kakao.com',
    responseModes: ['query'],
    idToken: { email },
    userInfo: { email, email_verified: true },
    settings: { OIDC_SCOPE: 'openid,account_email' },
  });
  expect(asked).toMatchObject({ scope: 'openid,account_email', prompt: 'login' });
  expect(asked).not.toHaveProperty('response_mode');
  expect(me.email).toBe(email);
});

test('Google has no prompt to log in again, so it is asked to offer a choice of accounts', async () => {
  const { asked, me } = await signInWith({
    issuer: 'https://accounts.google.com',
    responseModes: ['query'],
    idToken: { email, email_verified: true },
  });
  expect(asked.prompt).toBe('select_account');
  expect(me.email).toBe(email);
});
