import { LIMITS, REGION_HEADER } from '@couple-verdict/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { storedSession } from '../../../e2e/support/backstage';
import { backstage, network, type TestUser } from '../../testing';
import { forgetSession, sessionStatus, storeSession } from '../stores/session';
import { api } from './api';
import { httpClient } from './http';

let user: TestUser;

beforeEach(async () => {
  user = await backstage.member();
  storeSession({ ...user.tokens, accessToken: 'expired' }, 'registered');
});

test('five requests that meet 401 at once share one refresh, and nobody is signed out', async () => {
  const replies = await Promise.all(Array.from({ length: 5 }, () => api('GET /me')));
  expect(replies.map(({ id }) => id)).toEqual(Array(5).fill(user.me.id));
  expect(network.sentTo('POST /auth/refresh')).toHaveLength(1);
  expect(sessionStatus()).toBe('registered');
});

test.each([
  'timeout',
  'unreachable',
  { status: 502, data: '<h1>Bad gateway</h1>' },
  { status: 401, data: '<h1>Log in to this Wi-Fi</h1>' },
  { status: 429, data: { error: { code: 'rateLimited', message: '' } } },
] as const)('a refresh that ends in %j leaves the user signed in', async (outcome) => {
  network.answer('POST /auth/refresh', outcome);
  await expect(api('GET /me')).rejects.toThrow();
  expect(sessionStatus()).toBe('registered');

  network.restore();
  await expect(api('GET /me')).resolves.toMatchObject({ id: user.me.id });
});

test('a refused refresh ends the sign-in', async () => {
  await user.api.post('/auth/sign-out');
  await expect(api('GET /me')).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(sessionStatus()).toBe('expired');
});

test('a refresh token that another tab has rotated is not sent again', async () => {
  const { data: tokens } = await backstage.api().post('/auth/refresh', user.tokens);
  await AsyncStorage.setItem('session', storedSession({ ...user, tokens }));
  await api('GET /me');
  expect(network.sentTo('POST /auth/refresh').map(({ data }) => JSON.parse(data))).toEqual([
    { refreshToken: tokens.refreshToken },
  ]);
});

test('a refresh that lands after sign-out does not sign back in', async () => {
  const interceptor = httpClient.interceptors.response.use((response) => {
    forgetSession();
    return response;
  });
  await expect(api('GET /me')).rejects.toMatchObject({ code: 'unauthenticated' });
  httpClient.interceptors.response.eject(interceptor);
  expect(sessionStatus()).toBe('none');
});

test('a request is not repeated under an account that signed in meanwhile', async () => {
  const next = await backstage.member();
  const change = api('PATCH /me', { body: { ageBand: '40s' } });
  storeSession(next.tokens, 'registered');
  await expect(change).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(network.sentTo('PATCH /me')).toHaveLength(1);
});

test('requests name the device’s region, and outwait the long poll', async () => {
  await api('GET /health');
  const [request] = network.sentTo('GET /health');
  expect(request!.headers.get(REGION_HEADER)).toBe('US');
  expect(request!.timeout).toBeGreaterThan(LIMITS.longPollSeconds * 1000);
});
