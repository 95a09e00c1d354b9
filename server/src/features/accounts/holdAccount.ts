import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { ApiError } from '../../platform/http/apiError';
import { users } from './tables';

/**
 * Keeps the account from being deleted until the transaction ends. Deletion locks the account and
 * then its cases and posts, so a write that locks in the same order cannot deadlock with it.
 */
export async function holdAccount(tx: Db, userId: string): Promise<void> {
  const [held] = await tx
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('key share');
  if (!held) throw new ApiError('unauthenticated');
}
