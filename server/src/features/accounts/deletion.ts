import { serviceDay } from '@couple-verdict/contract';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { hashToken } from '../../platform/secrets';
import { DAY_MS, shifted } from '../../platform/time';
import { publish } from '../events';
import type { Services } from '../services';
import { mailboxOf } from './mailbox';
import { deletedTokens, emailCodes, signIns, tokenPairs, users, type User } from './tables';

/** How long a device that is away can still learn of the deletion. */
const DELETED_TOKEN_DAYS = 365;

/** Foreign keys take everything of the user's with them, and leave their statements to others authorless. */
export async function removeUser(tx: Db, userId: string): Promise<void> {
  await tx.delete(users).where(eq(users.id, userId));
  await publish(tx, { type: 'signedOut', userId });
}

async function rememberTokens(tx: Db, userId: string, now: Date): Promise<void> {
  const day = serviceDay(shifted(now, DELETED_TOKEN_DAYS * DAY_MS));
  const live = tx
    .select({ refreshHash: tokenPairs.refreshHash, expiresOn: sql<string>`${day}::date`.as('day') })
    .from(tokenPairs)
    .innerJoin(signIns, eq(signIns.id, tokenPairs.signInId))
    .where(and(eq(signIns.userId, userId), isNull(tokenPairs.retiredAt)));
  await tx.insert(deletedTokens).select(live).onConflictDoNothing();
}

export async function isOfDeletedAccount(db: Db, refreshToken: string): Promise<boolean> {
  return (
    (await db.$count(deletedTokens, eq(deletedTokens.refreshHash, hashToken(refreshToken)))) > 0
  );
}

export async function deleteAccount(
  { db, keyedHash, rateLimits, holdings, now }: Services,
  { id, email }: User,
): Promise<void> {
  await db.transaction(async (tx) => {
    if (email) await tx.delete(emailCodes).where(eq(emailCodes.addressKey, keyedHash(email)));
    await holdings.beforeDeletion(tx, id);
    await rememberTokens(tx, id, now());
    await removeUser(tx, id);
  });
  for (const limit of ['writesPerAccount', 'exportsPerAccount', 'readingsAtOnce'] as const)
    await rateLimits.forget(limit, id);
  if (email) await rateLimits.forget('codesPerMailbox', mailboxOf(email));
}
