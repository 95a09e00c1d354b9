import { STAND_IN_CODE, type Me } from '@couple-verdict/contract';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { DAY_MS } from '../../platform/time';
import { succeeded } from '../../testing/client';
import { startTestServer, type Actor, type TestServer } from '../../testing/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const refresh = ({ tokens }: Actor) => server.nobody.post('/auth/refresh', tokens);
const REFUSED = { error: { code: 'unauthenticated', message: expect.any(String) } };

it('tells the devices of a deleted account so, and no others', async () => {
  const [leaver, signedOut, folded] = [
    await server.member(),
    await server.member(),
    await server.guest(),
  ];
  const { email } = await succeeded(signedOut.get<Me>('/me'));
  await succeeded(folded.post('/auth/email/verify', { email, code: STAND_IN_CODE }));
  await succeeded(signedOut.post('/auth/sign-out'));
  await succeeded(leaver.delete('/me'));

  expect((await refresh(leaver)).body).toEqual({ ...REFUSED, accountDeleted: true });
  for (const other of [signedOut, folded]) expect((await refresh(other)).body).toEqual(REFUSED);
});

it('ends a sign-in with an access token that is good for nothing else', async () => {
  const member = await server.member();
  server.advanceClock(DAY_MS);
  expect((await member.get('/me')).status).toBe(401);
  expect((await member.post('/auth/sign-out')).status).toBe(204);
  expect((await refresh(member)).status).toBe(401);
  expect((await server.nobody.post('/auth/sign-out')).status).toBe(401);
});
