import {
  clientFrameSchema,
  SOCKET_CLOSE_UNAUTHENTICATED,
  type ClientFrame,
} from '@couple-verdict/contract';
import { upgradeWebSocket } from '@hono/node-server';
import type { MiddlewareHandler } from 'hono';
import type { WSContext, WSEvents, WSMessageReceive } from 'hono/ws';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { WebSocket } from 'ws';
import { signedInUserOf } from '../accounts/tokens';
import { ApiError } from '../../platform/http/apiError';
import { clientAddress } from '../../platform/http/clientAddress';
import { SOCKET_CLOSE_RESTART } from '../../platform/http/listen';
import { randomToken } from '../../platform/secrets';
import type { Services } from '../services';
import { SECOND_MS } from '../../platform/time';
import { connectionsByUser, sendFrame, type Connection } from './connections';
import { SOCKET_LIMITS } from './limits';
import { Subscriptions, type CommentAudience } from './subscriptions';

const CLOSE_OVER_LIMIT = 1008;

function readFrame(data: WSMessageReceive): ClientFrame | null {
  try {
    return clientFrameSchema.parse(JSON.parse(String(data)));
  } catch {
    return null;
  }
}

export function socketRoute(services: Services, audience: CommentAudience): MiddlewareHandler {
  const byUser = connectionsByUser(services.events);
  const subscriptions = new Subscriptions(services, audience);
  const openByClient = new Map<string, number>();
  const frameRate = new RateLimiterMemory({ points: SOCKET_LIMITS.framesPerMinute, duration: 60 });

  async function signIn(socket: WSContext, frame: ClientFrame | null): Promise<Connection | null> {
    const user = frame?.type === 'auth' ? await signedInUserOf(services, frame.token) : null;
    if (!user) {
      socket.close(SOCKET_CLOSE_UNAUTHENTICATED);
      return null;
    }
    const connection = { user, socket };
    byUser.add(user.id, connection);
    for (const surplus of byUser.under(user.id).slice(0, -SOCKET_LIMITS.perAccount))
      surplus.socket.close(CLOSE_OVER_LIMIT);
    sendFrame(socket, { type: 'ready' });
    return connection;
  }

  async function obey(connection: Connection, frame: ClientFrame | null): Promise<void> {
    if (!frame || frame.type === 'auth')
      return sendFrame(connection.socket, { type: 'error', code: 'invalidInput' });
    const { type, ...target } = frame;
    await subscriptions[type](connection, target);
  }

  function countOpen(client: string, change: 1 | -1): void {
    const open = (openByClient.get(client) ?? 0) + change;
    if (open > 0) openByClient.set(client, open);
    else openByClient.delete(client);
  }

  return upgradeWebSocket((c): WSEvents => {
    const client = clientAddress(c, services.settings);
    if ((openByClient.get(client) ?? 0) >= SOCKET_LIMITS.perClient)
      throw new ApiError('rateLimited');
    const socketId = randomToken();
    let connection: Connection | null = null;
    let signInDeadline: NodeJS.Timeout | undefined;
    // Frames are handled in order, so a client may subscribe without waiting for `ready`.
    let turn = Promise.resolve();
    return {
      onOpen(_event, socket): void {
        countOpen(client, 1);
        signInDeadline = setTimeout(
          () => socket.close(SOCKET_CLOSE_UNAUTHENTICATED),
          SOCKET_LIMITS.secondsToSignIn * SECOND_MS,
        );
      },
      onMessage({ data }, socket): void {
        clearTimeout(signInDeadline);
        frameRate.consume(socketId).catch(() => socket.close(CLOSE_OVER_LIMIT));
        turn = turn
          .then(async () => {
            if (socket.readyState !== WebSocket.OPEN) return;
            if (connection) await obey(connection, readFrame(data));
            else connection = await signIn(socket, readFrame(data));
          })
          .catch((error: unknown) => {
            services.log.warn({ error }, 'socket frame failed');
            socket.close(SOCKET_CLOSE_RESTART);
          });
      },
      onClose(): void {
        countOpen(client, -1);
        clearTimeout(signInDeadline);
        turn = turn.then(() => {
          if (!connection) return;
          byUser.remove(connection.user.id, connection);
          subscriptions.forget(connection);
        });
      },
    };
  });
}
