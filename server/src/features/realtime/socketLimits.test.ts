import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { SOCKET_CLOSE_UNAUTHENTICATED } from '@couple-verdict/contract';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { WebSocket, type ClientOptions } from 'ws';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { SOCKET_LIMITS } from './limits';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ settings: { TRUSTED_PROXIES: '1' } });
});
afterAll(() => server.close());

function changeLimits(limit: Partial<Record<keyof typeof SOCKET_LIMITS, number>>) {
  const real = { ...SOCKET_LIMITS };
  Object.assign(SOCKET_LIMITS, limit);
  onTestFinished(() => void Object.assign(SOCKET_LIMITS, real));
}

async function openRaw(options: ClientOptions) {
  const socket = new WebSocket(`${server.url}/ws`, options);
  await once(socket, 'open');
  onTestFinished(() => socket.close());
  return socket;
}

it('reads a frame at the size limit, and closes the socket on a larger one', async () => {
  const socket = await (await server.guest()).openSocket();
  socket.raw.send('x'.repeat(SOCKET_LIMITS.frameBytes));
  await expect.poll(() => socket.frames).toContainEqual({ type: 'error', code: 'invalidInput' });
  socket.raw.send('x'.repeat(SOCKET_LIMITS.frameBytes + 1));
  expect(await socket.closed).toBe(1009);
});

it('closes a socket that sends too many frames', async () => {
  const socket = await (await server.guest()).openSocket();
  for (let sent = 0; sent < SOCKET_LIMITS.framesPerMinute; sent++) {
    socket.send({ type: 'unsubscribe', targetType: 'post', targetId: randomUUID() });
  }
  expect(await socket.closed).toBe(1008);
});

it("closes an account's oldest socket to make room for one more", async () => {
  const guest = await server.guest();
  const oldest = await guest.openSocket();
  const others = [];
  while (others.length < SOCKET_LIMITS.perAccount) others.push(await guest.openSocket());
  expect(await oldest.closed).toBe(1008);
  for (const { raw } of others) expect(raw.readyState).toBe(WebSocket.OPEN);
});

it('refuses a client with too many sockets until one closes, and spares other clients', async () => {
  changeLimits({ perClient: 1, secondsToSignIn: 60 });
  const openFrom = (client: string) => openRaw({ headers: { 'X-Forwarded-For': client } });
  const first = await openFrom('192.0.2.1');
  await expect(openFrom('192.0.2.1')).rejects.toThrow('429');
  await openFrom('192.0.2.2');
  first.close();
  await expect.poll(() => openFrom('192.0.2.1')).toBeInstanceOf(WebSocket);
});

it('turns new sockets away when the server is full, and keeps the old', async () => {
  const old = await (await server.guest()).openSocket();
  changeLimits({ perServer: 1 });
  expect(await (await server.nobody.openSocket()).closed).toBe(1013);
  expect(old.raw.readyState).toBe(WebSocket.OPEN);
});

it('closes a socket that never signs in', async () => {
  changeLimits({ secondsToSignIn: 0.05 });
  expect(await (await server.nobody.openSocket()).closed).toBe(SOCKET_CLOSE_UNAUTHENTICATED);
});

it('drops a socket that answers no ping', async () => {
  changeLimits({ pingSeconds: 0.2 });
  const [code] = await once(await openRaw({ autoPong: false }), 'close');
  expect(code).toBe(1006);
});
