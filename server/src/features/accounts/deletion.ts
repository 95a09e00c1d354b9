import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { publish } from '../events';
import type { Services } from '../services';
import { mailboxOf } from './mailbox';
import { emailCodes, users, type User } from './tables';

/** Foreign keys take everything of the user's with them, and leave their statements to others authorless. */
export async function removeUser(tx: Db, userId: string): Promise<void> {
  await tx.delete(users).where(eq(users.id, userId));
  await publish(tx, { type: 'signedOut', userId });
}

export async function deleteAccount(
  { db, keyedHash, rateLimits, holdings }: Services,
  { id, email }: User,
): Promise<void> {
  await db.transaction(async (tx) => {
    if (email) await tx.delete(emailCodes).where(eq(emailCodes.addressKey, keyedHash(email)));
    await holdings.beforeDeletion(tx, id);
    await removeUser(tx, id);
  });
  await rateLimits.forget('writesPerAccount', id);
  if (email) await rateLimits.forget('codesPerMailbox', mailboxOf(email));
}
