import {
  COUNSELLORS,
  LIMITS,
  safetyNotice,
  type CounselThread,
  type CounselTurn,
  type Page,
} from '@couple-verdict/contract';
import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';
import type { Caller } from '../accounts/access';
import type { Db } from '../../platform/database/database';
import { afterCursor, PAGE_FETCH, toPage } from '../../platform/http/paging';
import { ApiError } from '../../platform/http/apiError';
import { publish } from '../events';
import { counselExchanges, counselThreads, type Exchange, type ThreadRow } from './tables';

function ownThread(threadId: string, ownerId: string): SQL | undefined {
  return and(eq(counselThreads.id, threadId), eq(counselThreads.ownerId, ownerId));
}

function found<Row>([row]: Row[]): Row {
  if (!row) throw new ApiError('notFound');
  return row;
}

/** Every change to a thread takes this lock first. It finds nothing once the thread is deleted. */
export function lockThread(tx: Db, threadId: string, ownerId: string): Promise<ThreadRow[]> {
  return tx.select().from(counselThreads).where(ownThread(threadId, ownerId)).for('update');
}

export function exchangesOf(db: Db, threadIds: string[]): Promise<Exchange[]> {
  return db
    .select()
    .from(counselExchanges)
    .where(inArray(counselExchanges.threadId, threadIds))
    .orderBy(counselExchanges.turn);
}

export async function lockLatestExchange(
  tx: Db,
  threadId: string,
  ownerId: string,
): Promise<Exchange> {
  found(await lockThread(tx, threadId, ownerId));
  return found((await exchangesOf(tx, [threadId])).slice(-1));
}

export function tellOwner(tx: Db, threadId: string, ownerId: string): Promise<void> {
  return publish(tx, {
    type: 'frame',
    userIds: [ownerId],
    frame: { type: 'counsel.changed', threadId },
  });
}

/** Where nothing was left for the characters to read, the safety notice is the whole answer. */
export function stateOf({ heard, answer, failure }: Exchange): CounselThread['state'] {
  if (failure) return 'failed';
  return answer || heard === '' ? 'answered' : 'answering';
}

function turnsOf({ message, safetyKind, answer }: Exchange, owner: Caller): CounselTurn[] {
  return [
    { role: 'user', text: message, safety: safetyKind && safetyNotice(safetyKind, owner) },
    ...(answer ? COUNSELLORS.map((role) => ({ role, text: answer[role], safety: null })) : []),
  ];
}

function viewThread(
  thread: ThreadRow,
  exchanges: Exchange[],
  owner: Caller,
  shown = exchanges.length,
): CounselThread {
  const latest = found(exchanges.slice(-1));
  const disclosed = exchanges.findLast(({ safetyKind }) => safetyKind)?.safetyKind;
  return {
    id: thread.id,
    state: stateOf(latest),
    failure: latest.failure,
    turns: exchanges.slice(0, shown).flatMap((exchange) => turnsOf(exchange, owner)),
    turnsLeft: LIMITS.counselTurns - exchanges.filter(({ failure }) => !failure).length,
    safety: disclosed ? safetyNotice(disclosed, owner) : null,
    createdAt: thread.createdAt.toISOString(),
  };
}

export async function readThread(db: Db, threadId: string, owner: Caller): Promise<CounselThread> {
  const thread = found(await db.select().from(counselThreads).where(ownThread(threadId, owner.id)));
  return viewThread(thread, await exchangesOf(db, [threadId]), owner);
}

export function listThreads(db: Db, owner: Caller, cursor?: string): Promise<Page<CounselThread>> {
  async function read(tx: Db): Promise<Page<CounselThread>> {
    const threads = await tx
      .select()
      .from(counselThreads)
      .where(and(eq(counselThreads.ownerId, owner.id), afterCursor(cursor, [counselThreads.seq])))
      .orderBy(desc(counselThreads.seq))
      .limit(PAGE_FETCH);
    const exchanges = await exchangesOf(
      tx,
      threads.map(({ id }) => id),
    );
    const within = ({ id }: ThreadRow): Exchange[] =>
      exchanges.filter(({ threadId }) => threadId === id);
    return toPage(
      threads,
      ({ seq }) => [seq],
      (thread) => viewThread(thread, within(thread), owner, 1),
    );
  }
  // One snapshot, so that a thread which is being deleted is whole or absent.
  return db.transaction(read, { isolationLevel: 'repeatable read' });
}

export async function deleteThread(db: Db, threadId: string, ownerId: string): Promise<void> {
  found(await db.delete(counselThreads).where(ownThread(threadId, ownerId)).returning());
  await tellOwner(db, threadId, ownerId);
}
