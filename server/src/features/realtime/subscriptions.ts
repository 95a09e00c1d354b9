import type { CommentTarget } from '@couple-verdict/contract';
import type { Db } from '../../platform/database/database';
import type { Services } from '../services';
import { ConnectionGroups, sendFrame, type Connection } from './connections';
import { SOCKET_LIMITS } from './limits';

/** Each function picks from the given users. */
export interface CommentAudience {
  mayFollow(db: Db, target: CommentTarget, userIds: string[]): Promise<string[]>;
  mayHearOf(db: Db, target: CommentTarget, commentId: string, userIds: string[]): Promise<string[]>;
}

const keyOf = ({ targetType, targetId }: CommentTarget): string => `${targetType}/${targetId}`;

/** Which sockets follow which comments. */
export class Subscriptions {
  private readonly byTarget = new ConnectionGroups();
  private readonly targetsOf = new WeakMap<Connection, Set<string>>();

  constructor(
    private readonly services: Services,
    private readonly audience: CommentAudience,
  ) {
    services.events.subscribe((event) => {
      if (event.type !== 'comment') return;
      this.announce(event.target, event.commentId).catch((error: unknown) =>
        services.log.warn({ error }, 'comment not announced'),
      );
    });
  }

  async subscribe(connection: Connection, target: CommentTarget): Promise<void> {
    const { socket, user } = connection;
    const targets = this.targetsOf.get(connection) ?? new Set<string>();
    if (targets.size >= SOCKET_LIMITS.subscriptions)
      return sendFrame(socket, { type: 'error', code: 'rateLimited' });
    const readers = await this.audience.mayFollow(this.services.db, target, [user.id]);
    if (readers.length === 0) return sendFrame(socket, { type: 'error', code: 'notFound' });
    this.targetsOf.set(connection, targets.add(keyOf(target)));
    this.byTarget.add(keyOf(target), connection);
    sendFrame(socket, { type: 'subscribed', ...target });
  }

  unsubscribe(connection: Connection, target: CommentTarget): void {
    this.targetsOf.get(connection)?.delete(keyOf(target));
    this.byTarget.remove(keyOf(target), connection);
  }

  forget(connection: Connection): void {
    for (const key of this.targetsOf.get(connection) ?? []) this.byTarget.remove(key, connection);
  }

  private async announce(target: CommentTarget, commentId: string): Promise<void> {
    const followers = this.byTarget.under(keyOf(target));
    if (followers.length === 0) return;
    const userIds = followers.map(({ user }) => user.id);
    const told = new Set(
      await this.audience.mayHearOf(this.services.db, target, commentId, userIds),
    );
    for (const { socket, user } of followers) {
      if (told.has(user.id)) sendFrame(socket, { type: 'comment.new', ...target, commentId });
    }
  }
}
