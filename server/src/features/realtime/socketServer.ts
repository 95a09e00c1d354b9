import { WebSocketServer } from 'ws';
import { SECOND_MS } from '../../platform/time';
import { SOCKET_LIMITS } from './limits';

const CLOSE_OVERLOADED = 1013;

export function createSocketServer(): WebSocketServer {
  const server = new WebSocketServer({ noServer: true, maxPayload: SOCKET_LIMITS.frameBytes });
  server.on('connection', (socket) => {
    if (server.clients.size > SOCKET_LIMITS.perServer) socket.close(CLOSE_OVERLOADED);
    // Pings find phones that vanished, and keep proxies from cutting a quiet socket.
    let answered = true;
    const pings = setInterval(() => {
      if (!answered) return socket.terminate();
      answered = false;
      socket.ping();
    }, SOCKET_LIMITS.pingSeconds * SECOND_MS);
    socket.on('pong', () => (answered = true)).on('close', () => clearInterval(pings));
  });
  return server;
}
