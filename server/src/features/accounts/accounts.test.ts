import {
  SOCKET_CLOSE_UNAUTHENTICATED,
  STAND_IN_CODE,
  type Case,
  type Me,
  type TokenPair,
} from '@couple-verdict/contract';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ANSWER, CASE_FORM, finalCase } from '../../testing/caseSteps';
import type { Client } from '../../testing/client';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { DAY_MS, MINUTE_MS } from '../../platform/time';
import { removeExpired } from '../../cli/housekeeping';
import { tokenPairs } from './tables';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const me = async (client: Client) => (await client.get<Me>('/me')).body;
const refresh = ({ refreshToken }: TokenPair) =>
  server.nobody.post<TokenPair>('/auth/refresh', { refreshToken });
const signIn = async (client: Client, email: string) =>
  server.actor(
    (await client.post<TokenPair>('/auth/email/verify', { email, code: STAND_IN_CODE })).body,
  );

describe('onboarding and sign-in', () => {
  it('needs the notice accepted', async () => {
    const reply = await server.nobody.post('/auth/guest', {
      gender: 'male',
      ageBand: '30s',
      acceptedNotice: false,
    });
    expect(reply.body.error.fields).toEqual({ acceptedNotice: 'acceptedNotice must be true.' });
  });

  it("keeps a guest's number and profile", async () => {
    const guest = await server.guest({ gender: 'male', ageBand: '40s' });
    const { id, jurorNo } = await me(guest);
    expect((await guest.post('/cases', CASE_FORM)).body.error.code).toBe('signInRequired');

    expect(await me(await signIn(guest, 'new@example.com'))).toMatchObject({
      id,
      jurorNo,
      gender: 'male',
      ageBand: '40s',
      isGuest: false,
    });
  });

  it("takes a known account's profile, and brings the guest's statement along", async () => {
    const known = await me(await server.member({ email: 'known@example.com', ageBand: '50plus' }));
    const guest = await server.guest();
    const { id } = await finalCase(await server.member(), guest);

    const member = await signIn(guest, 'known@example.com');

    expect(await me(member)).toEqual(known);
    expect((await member.get<Case>(`/cases/${id}`)).body.role).toBe('partner');
    expect((await guest.get('/me')).status).toBe(401);
  });

  it("leaves behind a guest's answer to the account's own case", async () => {
    const guest = await server.guest();
    const { id } = await finalCase(await server.member({ email: 'both@example.com' }), guest);
    const socket = await (await signIn(guest, 'both@example.com')).openSocket();
    const owner = await signIn(server.nobody, 'both@example.com');

    const published = await owner.patch<Case>(`/cases/${id}`, { visibility: 'public' });

    expect(published.body).toMatchObject({ role: 'owner', partnerStatement: ANSWER });
    await expect
      .poll(() => socket.frames)
      .toEqual([{ type: 'ready' }, { type: 'case.changed', caseId: id }]);
  });

  it('takes no write before onboarding', async () => {
    const member = await signIn(server.nobody, 'direct@example.com');
    expect((await member.post('/cases', CASE_FORM)).body.error.code).toBe('onboardingRequired');
    expect((await member.patch('/me', { gender: 'male', ageBand: '30s' })).status).toBe(400);

    const { body } = await member.patch<Me>('/me', {
      gender: 'male',
      ageBand: '30s',
      acceptedNotice: true,
    });

    expect(body).toMatchObject({ onboarded: true, profileLockedUntil: null });
    expect((await member.post('/cases', CASE_FORM)).status).toBe(201);
  });

  it("never turns one member's account into another's", async () => {
    const first = await server.member({ email: 'first@example.com' });
    const second = await signIn(first, 'second@example.com');
    expect(second.tokens.userId).not.toBe(first.tokens.userId);
    expect((await me(first)).email).toBe('first@example.com');
  });
});

describe('tokens', () => {
  it('last 15 minutes, and are stored hashed', async () => {
    const member = await server.member();
    const stored = JSON.stringify(await server.services.db.select().from(tokenPairs));
    expect(stored).not.toContain(member.tokens.accessToken);
    expect(stored).not.toContain(member.tokens.refreshToken);
    server.advanceClock(14 * MINUTE_MS);
    expect((await member.get('/me')).status).toBe(200);
    server.advanceClock(MINUTE_MS);
    expect((await member.get('/me')).status).toBe(401);
    expect(await (await member.openSocket()).closed).toBe(SOCKET_CLOSE_UNAUTHENTICATED);
    expect((await server.actor((await refresh(member.tokens)).body).get('/me')).status).toBe(200);
  });

  it.each(['parent', 'spare'] as const)(
    'serve a race, but once a successor is traded, reuse of the %s ends that sign-in',
    async (reused) => {
      const { tokens } = await server.member();
      const raced = await Promise.all([1, 2, 3, 4, 5].map(() => refresh(tokens)));
      for (const { body } of raced) expect((await server.actor(body).get('/me')).status).toBe(200);

      const latest = await refresh(raced[0]!.body);
      expect(latest.status).toBe(200);

      expect((await refresh({ parent: tokens, spare: raced[1]!.body }[reused])).status).toBe(401);
      expect((await refresh(latest.body)).status).toBe(401);
      expect((await server.actor(latest.body).get('/me')).status).toBe(401);
    },
  );

  it('let a guest partner whose reply was lost come back to the case weeks later', async () => {
    const partner = await server.guest();
    const { id } = await finalCase(await server.member(), partner);
    await refresh(partner.tokens);

    server.advanceClock(40 * DAY_MS);
    await removeExpired(server.services);

    const again = await refresh(partner.tokens);
    expect(again.status).toBe(200);
    expect((await server.actor(again.body).get<Case>(`/cases/${id}`)).body.role).toBe('partner');
  });

  it.each([0, 1, 2, 3, 4])('keep a client signed in that kept reply %i of a race', async (kept) => {
    const { tokens } = await server.guest();
    const raced = await Promise.all([1, 2, 3, 4, 5].map(() => refresh(tokens)));
    server.advanceClock(DAY_MS);
    expect((await refresh(raced[kept]!.body)).status).toBe(200);
  });

  it('end at sign-out with their sockets, on that device alone', async () => {
    const phone = await server.member({ email: 'two@example.com' });
    const laptop = await signIn(server.nobody, 'two@example.com');
    const socket = await phone.openSocket();

    await phone.post('/auth/sign-out');

    expect(await socket.closed).toBe(SOCKET_CLOSE_UNAUTHENTICATED);
    expect((await phone.get('/me')).status).toBe(401);
    expect((await refresh(phone.tokens)).status).toBe(401);
    expect((await laptop.get('/me')).status).toBe(200);
  });
});

describe('the account', () => {
  it('takes a profile edit once in 30 days, counted from the first edit', async () => {
    const member = await server.member({ email: 'edits@example.com' });
    expect((await member.patch<Me>('/me', { ageBand: '30s' })).body.ageBand).toBe('30s');
    expect((await member.patch<Me>('/me', { ageBand: '30s', language: 'ko' })).body.language).toBe(
      'ko',
    );
    const editAfter = async (days: number) => {
      server.advanceClock(days * DAY_MS);
      return (await signIn(server.nobody, 'edits@example.com')).patch<Me>('/me', {
        gender: 'undisclosed',
      });
    };
    expect((await editAfter(29)).body.error.code).toBe('profileLocked');
    expect((await editAfter(1)).body.gender).toBe('undisclosed');
  });

  it("takes a guest's settings, but sends them to sign in for a profile edit", async () => {
    const guest = await server.guest();
    expect((await guest.patch<Me>('/me', { language: 'ko' })).body.language).toBe('ko');
    expect((await guest.patch('/me', { ageBand: '30s' })).body.error.code).toBe('signInRequired');
  });

  it("leaves a deleted partner's statement, and takes a deleted owner's case", async () => {
    const [owner, partner, other] = await Promise.all([
      server.member(),
      server.guest(),
      server.guest(),
    ]);
    const [kept, removed] = [await finalCase(owner, partner), await finalCase(owner, other)];
    const socket = await partner.openSocket();

    await partner.delete('/me');
    expect(await socket.closed).toBe(SOCKET_CLOSE_UNAUTHENTICATED);
    expect((await owner.get<Case>(`/cases/${kept.id}`)).body.partnerStatement).toBe(ANSWER);

    const { frames } = await other.openSocket();
    await owner.delete('/me');
    expect((await other.get(`/cases/${removed.id}`)).status).toBe(404);
    await expect.poll(() => frames).toContainEqual({ type: 'case.changed', caseId: removed.id });
  });
});
