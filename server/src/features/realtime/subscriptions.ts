import type { CommentTarget } from '@couple-verdict/contract';
import { stillListening } from '../community/blocks/blocks';
import { findComment } from '../community/comments/comments';
import { findDiscussion } from '../community/comments/discussion';
import type { Db } from '../../platform/database/database';
import type { Services } from '../services';
import { ConnectionGroups, sendFrame, type Connection } from './connections';
import { SOCKET_LIMITS } from './limits';

async function readersAmong(db: Db, target: CommentTarget, userIds: string[]): Promise<string[]> {
  const discussion = await findDiscussion(db, target);
  return userIds.filter((userId) => discussion?.admits(userId));
}

const keyOf = ({ targetType, targetId }: CommentTarget): string => `${targetType}/${targetId}`;

/** Which sockets follow which comments. */
export class Subscriptions {
  private readonly byTarget = new ConnectionGroups();
  private readonly targetsOf = new WeakMap<Connection, Set<string>>();

  constructor(private readonly services: Services) {
    services.events.subscribe((event) => {
      if (event.type !== 'comment') return;
      this.announce(event.target, event.commentId).catch((error: unknown) =>
        services.log.warn({ error }, 'comment not announced'),
      );
    });
  }

  async subscribe(connection: Connection, target: CommentTarget): Promise<void> {
    const { socket, account } = connection;
    const targets = this.targetsOf.get(connection) ?? new Set<string>();
    if (targets.size >= SOCKET_LIMITS.subscriptions)
      return sendFrame(socket, { type: 'error', code: 'rateLimited' });
    const readers = await readersAmong(this.services.db, target, [account.id]);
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
    const { db } = this.services;
    const comment = await findComment(db, commentId);
    if (!comment) return;
    // Asked again, since the target may have gone private or been hidden.
    const readers = await readersAmong(
      db,
      target,
      followers.map(({ account }) => account.id),
    );
    const audience = new Set(await stillListening(db, comment.authorId, readers));
    for (const { socket, account } of followers) {
      if (audience.has(account.id))
        sendFrame(socket, { type: 'comment.new', ...target, commentId });
    }
  }
}
