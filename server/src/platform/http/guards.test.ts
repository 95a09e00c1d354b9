import { randomUUID } from 'node:crypto';
import { LIMITS, TEXT_LIMITS, type TokenPair } from '@couple-verdict/contract';
import { like } from 'drizzle-orm';
import { Hono } from 'hono';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { readSettings } from '../settings';
import type { Reply } from '../../testing/client';
import { ONBOARDING } from '../../testing/serverProcess';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { clientAddress } from './clientAddress';
import { RATE_LIMITS } from './rateLimits';
import { rateLimitCounts } from './tables';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ realSignIn: true, settings: { TRUSTED_PROXIES: '1' } });
});
afterAll(() => server.close());

const postFrom = <Body>(client: string, path: string, body: unknown) =>
  server.nobody.send<Body>('POST', path, body, { 'X-Forwarded-For': client });

async function expectLimit(
  limit: keyof typeof RATE_LIMITS,
  send: (turn: number) => Promise<Reply<unknown>>,
) {
  const { points, duration } = RATE_LIMITS[limit];
  const replies = await Promise.all(Array.from({ length: points + 3 }, (_, turn) => send(turn)));
  const refused = replies.filter(({ status }) => status >= 300);
  expect(refused.map(({ body }) => body.error.code)).toEqual(Array(3).fill('rateLimited'));
  const retryAfter = Number(refused[0]!.headers.get('Retry-After'));
  expect(retryAfter).toBeGreaterThan(0);
  expect(retryAfter).toBeLessThanOrEqual(duration);
}

describe('who counts as one client', () => {
  async function clientOf(trusted: number, peer: string, forwardedFor?: string) {
    const settings = readSettings({ TRUSTED_PROXIES: String(trusted) });
    const response = await new Hono()
      .get('/', (c) => c.text(clientAddress(c, settings)))
      .request(
        '/',
        { headers: forwardedFor ? { 'X-Forwarded-For': forwardedFor } : {} },
        { incoming: { socket: { remoteAddress: peer } } },
      );
    return response.text();
  }

  it.each([
    [0, '198.51.100.1', '192.0.2.9'],
    [1, '198.51.100.1', '198.51.100.1'],
    [1, '203.0.113.5, 198.51.100.1', '198.51.100.1'],
    [2, '203.0.113.5, 198.51.100.1, 192.0.2.8', '198.51.100.1'],
    [1, '198.51.100.1:50312', '198.51.100.1'],
    [1, '::ffff:198.51.100.1', '198.51.100.1'],
    [1, 'unknown', '192.0.2.9'],
    [1, undefined, '192.0.2.9'],
    [2, '198.51.100.1', '192.0.2.9'],
  ])('behind %i proxies, "%s" is %s', async (trusted, forwardedFor, client) => {
    expect(await clientOf(trusted, '::ffff:192.0.2.9', forwardedFor)).toBe(client);
  });

  it('takes an IPv6 network as one, however it is written', async () => {
    const client = await clientOf(0, '2001:db8:1:200::1');
    expect(await clientOf(0, '2001:0DB8:1:2ff:a:b:c:d')).toBe(client);
    expect(await clientOf(1, '::1', '[2001:db8:1:201::5]:443')).toBe(client);
    expect(await clientOf(0, '2001:db8:1:300::1')).not.toBe(client);
  });
});

describe('rates', () => {
  it('limits the guests of one client, whatever it claims to be, and spares its neighbour', async () => {
    await expectLimit('guestsPerClient', (turn) =>
      postFrom(`203.0.113.${turn}, 2001:db8::${turn}`, '/auth/guest', ONBOARDING),
    );
    expect((await postFrom('2001:db8:1::1', '/auth/guest', ONBOARDING)).status).toBe(200);
  });

  it('limits the writes of one account, but not its reads or other accounts', async () => {
    const writer = await server.guest();
    await expectLimit('writesPerAccount', () => writer.patch('/me', { language: 'ko' }));
    expect((await writer.get('/me')).status).toBe(200);
    expect((await (await server.guest()).patch('/me', { language: 'ko' })).status).toBe(200);
  });

  it.each([
    ['codesPerClient', '/auth/email/start'],
    ['refreshesPerClient', '/auth/refresh'],
  ] as const)('holds to %s', async (limit, path) => {
    const { refreshToken } = (await server.guest()).tokens;
    const send = (client: string) =>
      postFrom<TokenPair>(client, path, { refreshToken, email: `${randomUUID()}@example.com` });
    await send('198.51.100.7');
    await server.services.db
      .update(rateLimitCounts)
      .set({ points: RATE_LIMITS[limit].points - 1 })
      .where(like(rateLimitCounts.key, `${limit}%`));

    expect((await send('198.51.100.7')).status).toBeLessThan(300);
    expect((await send('198.51.100.7')).status).toBe(429);
    expect((await send('198.51.100.8')).status).toBeLessThan(300);
  });
});

describe.each(['declared', 'chunked'])('a %s body', (framing) => {
  it.each([
    [LIMITS.bodyBytes, 200],
    [LIMITS.bodyBytes + 1, 413],
  ])('of %i bytes gets %i', async (bytes, status) => {
    const body = new Blob([JSON.stringify(ONBOARDING).padEnd(bytes)]);
    const response = await fetch(`${server.url}/auth/guest`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: framing === 'chunked' ? body.stream() : body,
      duplex: 'half',
    });
    expect(response.status).toBe(status);
  });
});

it('has room for the longest story, even in emoji that are sent as escapes', () => {
  expect(TEXT_LIMITS.statement.max * String.raw`\ud83d\ude00`.length).toBeLessThan(
    LIMITS.bodyBytes * 0.75,
  );
});

it.each(['/health', '/me', '/app/invite/a-token', '/no/such/page', '/openapi.json'])(
  'sends the security headers with %s, and lets no other site read it',
  async (path) => {
    const { headers } = await fetch(server.url + path, {
      headers: { Origin: 'https://example.com' },
    });
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringMatching(
        /^default-src 'self';.*frame-ancestors 'none'/,
      ),
      'referrer-policy': 'no-referrer',
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
    });
    expect(headers.has('access-control-allow-origin')).toBe(false);
  },
);
