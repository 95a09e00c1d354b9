import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import type { WebSocketServer } from 'ws';
import type { Settings } from '../settings';
import { OperatorError } from '../terminal';
import { SECOND_MS } from '../time';
import { listeningUrl } from '../addresses';
import type { Router } from './router';

/** The standard code that asks a socket's client to connect again. */
export const SOCKET_CLOSE_RESTART = 1012;

const CONNECTION_TIMEOUTS = {
  /** To send a whole request. */
  requestTimeout: 60 * SECOND_MS,
  /** Above the 60 s of most proxies, which answer 502 when the server hangs up first. */
  keepAliveTimeout: 75 * SECOND_MS,
};

export interface Listener {
  url: string;
  /** Takes no new requests, and gives running ones this long. */
  close(drainMs: number): Promise<void>;
}

export async function listen(
  api: Router,
  sockets: WebSocketServer,
  { HOST, PORT }: Settings,
): Promise<Listener> {
  const server = serve({
    fetch: api.fetch,
    hostname: HOST,
    port: PORT,
    serverOptions: CONNECTION_TIMEOUTS,
    websocket: { server: sockets },
  }) as Server;
  await once(server, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `Cannot listen on ${HOST}:${PORT} (${code}). Set another PORT or HOST.`,
    );
  });
  return {
    url: listeningUrl(HOST, (server.address() as AddressInfo).port),
    async close(drainMs): Promise<void> {
      for (const socket of sockets.clients) socket.close(SOCKET_CLOSE_RESTART);
      // Node closes only the connections that are idle at the moment of asking.
      const sweep = setInterval(() => server.closeIdleConnections(), 100);
      const deadline = setTimeout(() => {
        server.closeAllConnections();
        for (const socket of sockets.clients) socket.terminate();
      }, drainMs);
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
