import type { CommentTarget, ModelStatus, ServerFrame } from '@couple-verdict/contract';
import { sql } from 'drizzle-orm';
import type { PgBoss } from 'pg-boss';
import type { Db } from '../platform/database/database';

const CHANNEL = 'couple_verdict';

/** What servers tell each other. A notification stops at 8,000 bytes, so these hold ids, never text. */
export type ServerEvent =
  | { type: 'frame'; userIds: string[]; frame: ServerFrame }
  | { type: 'comment'; target: CommentTarget; commentId: string }
  | { type: 'signedOut'; userId: string; signInId?: string }
  | { type: 'requestQueued' }
  | { type: 'deliveryQueued'; queue: string }
  /** Sent by a trigger, so that a request deleted with its case or account is heard of too. */
  | { type: 'requestEnded'; requestId: string }
  | { type: 'modelStatus'; status: ModelStatus }
  /** This server lost the database for a while, and may have missed events. */
  | { type: 'reconnected' }
  /** This server is shutting down, and will hear no more. */
  | { type: 'closed' };

export interface Events {
  /** Returns the function that ends the subscription. */
  subscribe(listener: (event: ServerEvent) => void): () => void;
  close(): Promise<void>;
}

/** Reaches every server. Inside a transaction, it is sent only on commit. */
export async function publish(db: Db, event: ServerEvent): Promise<void> {
  await db.execute(sql`select pg_notify(${CHANNEL}, ${JSON.stringify(event)})`);
}

/** Listens through pg-boss, whose connection checks itself and reconnects. */
export async function listenForEvents(jobs: PgBoss): Promise<Events> {
  const listeners = new Set<(event: ServerEvent) => void>();
  const emit = (event: ServerEvent): void => listeners.forEach((listener) => listener(event));
  const connection = await jobs.getDb().listen?.(
    CHANNEL,
    (payload) => emit(JSON.parse(payload) as ServerEvent),
    () => emit({ type: 'reconnected' }),
  );
  return {
    subscribe(listener): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async close(): Promise<void> {
      emit({ type: 'closed' });
      await connection?.close();
    },
  };
}
