import { randomUUID } from 'node:crypto';
import type { Onboarding, TokenPair } from '@couple-verdict/contract';
import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import type { Services } from '../services';
import { isGuest } from './access';
import { removeUser } from './deletion';
import { mailboxOf } from './mailbox';
import { users, type User } from './tables';
import { issueTokens, startSignIn, type SignedInUser } from './tokens';

/** Who someone has proved to be. */
export interface Identity {
  /** The account that already belongs to them. */
  known: User | undefined;
  email: string | null;
  mailboxKey: string;
}

async function register(
  { push, now }: Services,
  tx: Db,
  user: typeof users.$inferInsert,
): Promise<TokenPair> {
  const id = randomUUID();
  await tx.insert(users).values({ ...user, id, pushToken: push.register(id), createdAt: now() });
  return startSignIn(tx, id, now());
}

export function createGuest(
  services: Services,
  { gender, ageBand, language }: Onboarding,
): Promise<TokenPair> {
  return services.db.transaction((tx) =>
    register(services, tx, { gender, ageBand, language, noticeAcceptedAt: services.now() }),
  );
}

async function absorbGuest(
  { holdings }: Services,
  tx: Db,
  guest: User,
  member: User,
): Promise<void> {
  if (!member.noticeAcceptedAt) {
    const { gender, ageBand, noticeAcceptedAt } = guest;
    await tx
      .update(users)
      .set({ gender, ageBand, noticeAcceptedAt })
      .where(eq(users.id, member.id));
  }
  await holdings.handOver(tx, guest.id, member.id);
  await removeUser(tx, guest.id);
}

/** A guest who signs in becomes the new account, or is folded into the known one. */
export async function signInAs(
  services: Services,
  tx: Db,
  { known, ...identity }: Identity,
  caller: SignedInUser | null,
): Promise<TokenPair> {
  // Read again under lock: of two sign-ins at once, only one finds a guest.
  const [current] = caller
    ? await tx.select().from(users).where(eq(users.id, caller.id)).for('update')
    : [];
  const guest = current && isGuest(current) ? caller : null;
  if (known) {
    if (guest) await absorbGuest(services, tx, guest, known);
    return startSignIn(tx, known.id, services.now());
  }
  if (!guest) return register(services, tx, identity);
  await tx.update(users).set(identity).where(eq(users.id, guest.id));
  return issueTokens(tx, { signInId: guest.signInId, userId: guest.id }, services.now());
}

/** For an address that has just been verified. */
export async function emailIdentity(
  { keyedHash }: Services,
  tx: Db,
  email: string,
): Promise<Identity> {
  const [known] = await tx.select().from(users).where(eq(users.email, email));
  return { known, email, mailboxKey: keyedHash(mailboxOf(email)) };
}
