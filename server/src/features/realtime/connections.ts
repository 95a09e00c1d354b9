import { SOCKET_CLOSE_UNAUTHENTICATED, type ServerFrame } from '@couple-verdict/contract';
import type { WSContext } from 'hono/ws';
import type { SignedInUser } from '../accounts/tokens';
import { SOCKET_CLOSE_RESTART } from '../../platform/http/listen';
import type { Events } from '../events';

export interface Connection {
  user: SignedInUser;
  socket: WSContext;
}

export function sendFrame(socket: WSContext, frame: ServerFrame): void {
  socket.send(JSON.stringify(frame));
}

/** Connections grouped under keys, such as their user. */
export class ConnectionGroups {
  private readonly groups = new Map<string, Set<Connection>>();

  add(key: string, connection: Connection): void {
    this.groups.set(key, (this.groups.get(key) ?? new Set<Connection>()).add(connection));
  }

  remove(key: string, connection: Connection): void {
    const group = this.groups.get(key);
    if (group?.delete(connection) && group.size === 0) this.groups.delete(key);
  }

  /** Oldest first. */
  under(key: string): Connection[] {
    return [...(this.groups.get(key) ?? [])];
  }

  all(): Connection[] {
    return [...this.groups.keys()].flatMap((key) => this.under(key));
  }
}

/** This server's signed-in sockets by user, which get the events meant for that user. */
export function connectionsByUser(events: Events): ConnectionGroups {
  const byUser = new ConnectionGroups();
  events.subscribe((event) => {
    if (event.type === 'frame') {
      for (const { socket } of event.userIds.flatMap((id) => byUser.under(id)))
        sendFrame(socket, event.frame);
    } else if (event.type === 'signedOut') {
      for (const { socket, user } of byUser.under(event.userId)) {
        if (!event.signInId || event.signInId === user.signInId)
          socket.close(SOCKET_CLOSE_UNAUTHENTICATED);
      }
    } else if (event.type === 'reconnected') {
      // Reconnecting checks each token again, and the app refetches what it missed.
      for (const { socket } of byUser.all()) socket.close(SOCKET_CLOSE_RESTART);
    }
  });
  return byUser;
}
