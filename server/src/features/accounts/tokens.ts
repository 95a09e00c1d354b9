import { LIMITS, type TokenPair } from '@couple-verdict/contract';
import { and, eq, getTableColumns, gt, isNull, not, sql } from 'drizzle-orm';
import { single, type Db } from '../../platform/database/database';
import { prepared } from '../../platform/database/prepared';
import { publish } from '../events';
import { hashToken, randomToken } from '../../platform/secrets';
import type { Services } from '../services';
import { MINUTE_MS, shifted } from '../../platform/time';
import { signIns, tokenPairs, users, type User } from './tables';

/** A user, as reached through one of their sign-ins. */
export type SignedInUser = User & { signInId: string };

interface SignIn {
  signInId: string;
  userId: string;
}

export async function issueTokens(
  db: Db,
  { signInId, userId }: SignIn,
  now: Date,
): Promise<TokenPair> {
  const [accessToken, refreshToken] = [randomToken(), randomToken()];
  await db.insert(tokenPairs).values({
    signInId,
    accessHash: hashToken(accessToken),
    refreshHash: hashToken(refreshToken),
    issuedAt: now,
  });
  return { accessToken, refreshToken, userId };
}

export async function startSignIn(db: Db, userId: string, now: Date): Promise<TokenPair> {
  const { id } = single(await db.insert(signIns).values({ userId }).returning());
  return issueTokens(db, { signInId: id, userId }, now);
}

export async function endSignIn(db: Db, { signInId, userId }: SignIn): Promise<void> {
  await db.delete(signIns).where(eq(signIns.id, signInId));
  await publish(db, { type: 'signedOut', userId, signInId });
}

/** Whatever the token's age, so that a device which signed out offline can say so later. */
export async function signInOf(db: Db, accessToken: string): Promise<SignIn | undefined> {
  const [signIn] = await db
    .select({ signInId: signIns.id, userId: signIns.userId })
    .from(tokenPairs)
    .innerJoin(signIns, eq(signIns.id, tokenPairs.signInId))
    .where(eq(tokenPairs.accessHash, hashToken(accessToken)));
  return signIn;
}

const selectSignedInUser = prepared('signed-in user', (db) =>
  db
    .select({ ...getTableColumns(users), signInId: tokenPairs.signInId })
    .from(tokenPairs)
    .innerJoin(signIns, eq(signIns.id, tokenPairs.signInId))
    .innerJoin(users, eq(users.id, signIns.userId))
    .where(
      and(
        eq(tokenPairs.accessHash, sql.placeholder('accessHash')),
        gt(tokenPairs.issuedAt, sql.placeholder('oldestValid')),
      ),
    ),
);

export async function signedInUserOf(
  { db, now }: Pick<Services, 'db' | 'now'>,
  accessToken: string,
): Promise<SignedInUser | null> {
  const [user] = await selectSignedInUser(db, {
    accessHash: hashToken(accessToken),
    oldestValid: shifted(now(), -LIMITS.accessTokenMinutes * MINUTE_MS),
  });
  return user ?? null;
}

/**
 * A token is served again until its successor is traded, since a reply can be lost or raced, and a
 * guest has no other way back in. Null when the token is refused.
 */
export function rotateTokens(
  { db, now }: Services,
  refreshToken: string,
): Promise<TokenPair | null> {
  return db.transaction(async (tx) => {
    const isPresented = eq(tokenPairs.refreshHash, hashToken(refreshToken));
    const [signIn] = await tx
      .select({ signInId: signIns.id, userId: signIns.userId })
      .from(tokenPairs)
      .innerJoin(signIns, eq(signIns.id, tokenPairs.signInId))
      .where(isPresented)
      .for('update', { of: signIns });
    // Read after the lock: the statement that waited for it would miss a rotation made meanwhile.
    const [presented] = await tx.select().from(tokenPairs).where(isPresented);
    if (!signIn || !presented) return null;
    if (presented.retiredAt) {
      await endSignIn(tx, signIn);
      return null;
    }
    if (!presented.rotatedAt) {
      // Its parent, and the spares from a race.
      const others = and(eq(tokenPairs.signInId, signIn.signInId), not(isPresented));
      await tx
        .update(tokenPairs)
        .set({ retiredAt: now() })
        .where(and(others, isNull(tokenPairs.retiredAt)));
      await tx.update(tokenPairs).set({ rotatedAt: now() }).where(isPresented);
    }
    return issueTokens(tx, signIn, now());
  });
}
