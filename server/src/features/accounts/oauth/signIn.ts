import {
  OAUTH_CANCELLED,
  OAUTH_WEB_RETURN_PATH,
  type OAuthAttempt,
  type OAuthFinish,
  type TokenPair,
} from '@couple-verdict/contract';
import { and, eq, gt, sql } from 'drizzle-orm';
import { randomPKCECodeVerifier } from 'openid-client';
import { emailIdentity, signInAs, type Identity } from '../signIn';
import { users } from '../tables';
import type { SignedInUser } from '../tokens';
import type { Db } from '../../../platform/database/database';
import { ApiError, invalidFields } from '../../../platform/http/apiError';
import { hashToken, randomToken } from '../../../platform/secrets';
import type { Services } from '../../services';
import { MINUTE_MS, shifted } from '../../../platform/time';
import type { Provider } from './provider';
import { returnAddresses } from './returnAddress';
import { oauthAttempts, oauthCodes, oauthLinks } from './tables';

export const CALLBACK_PATH = '/auth/oauth/callback';
export const ATTEMPT_MS = 15 * MINUTE_MS;
export const CODE_MS = 2 * MINUTE_MS;

export async function startAttempt(
  { db, log, now, publicUrl }: Services,
  provider: Provider,
  returnTo: string,
): Promise<OAuthAttempt> {
  const allowed = returnAddresses(publicUrl());
  if (!allowed.includes(returnTo)) {
    throw invalidFields({ returnTo: `returnTo must be ${allowed.slice(0, 2).join(' or ')}.` });
  }
  const checks = {
    state: randomToken(),
    nonce: randomToken(),
    pkceVerifier: randomPKCECodeVerifier(),
  };
  const authorizationUrl = await provider
    .authorizationUrl(new URL(CALLBACK_PATH, publicUrl()).href, checks)
    .catch((error: unknown) => {
      log.error({ error }, 'no OpenID configuration could be read from OIDC_ISSUER');
      throw new ApiError('unavailable');
    });
  const verifier = randomToken();
  const { state, ...kept } = checks;
  await db.insert(oauthAttempts).values({
    ...kept,
    stateHash: hashToken(state),
    verifierHash: hashToken(verifier),
    returnTo,
    expiresAt: shifted(now(), ATTEMPT_MS),
  });
  return { authorizationUrl, verifier };
}

/** Takes the provider's answer, and gives the address that the browser goes on to. */
export async function receiveCallback(
  { db, log, now, publicUrl, keyedHash }: Services,
  provider: Provider,
  query: string,
): Promise<string> {
  const callback = new URL(CALLBACK_PATH + query, publicUrl());
  const state = callback.searchParams.get('state') ?? '';
  const [attempt] = await db
    .delete(oauthAttempts)
    .where(eq(oauthAttempts.stateHash, hashToken(state)))
    .returning();
  const failed = `${attempt?.returnTo ?? OAUTH_WEB_RETURN_PATH}?error=failed`;
  if (!attempt || attempt.expiresAt <= now()) return failed;
  if (callback.searchParams.get('error') === 'access_denied') {
    return `${attempt.returnTo}?error=${OAUTH_CANCELLED}`;
  }
  try {
    const { subject, verifiedEmail } = await provider.identify(callback, { ...attempt, state });
    const code = randomToken();
    await db.insert(oauthCodes).values({
      codeHash: hashToken(code),
      verifierHash: attempt.verifierHash,
      subjectKey: keyedHash(subject),
      verifiedEmail,
      expiresAt: shifted(now(), CODE_MS),
    });
    return `${attempt.returnTo}?code=${code}`;
  } catch (error) {
    log.warn({ error }, 'a sign-in with the OpenID provider failed');
    return failed;
  }
}

async function identityOf(
  services: Services,
  tx: Db,
  { subjectKey, verifiedEmail }: typeof oauthCodes.$inferSelect,
): Promise<Identity> {
  // Two first sign-ins at once make one account.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${subjectKey}, 0))`);
  const [link] = await tx
    .select({ user: users })
    .from(oauthLinks)
    .innerJoin(users, eq(users.id, oauthLinks.userId))
    .where(eq(oauthLinks.subjectKey, subjectKey));
  if (!link && verifiedEmail) return emailIdentity(services, tx, verifiedEmail);
  return { known: link?.user, email: null, mailboxKey: subjectKey };
}

export function redeemCode(
  services: Services,
  { code, verifier }: OAuthFinish,
  caller: SignedInUser | null,
): Promise<TokenPair> {
  return services.db.transaction(async (tx) => {
    const [vouched] = await tx
      .delete(oauthCodes)
      .where(
        and(
          eq(oauthCodes.codeHash, hashToken(code)),
          eq(oauthCodes.verifierHash, hashToken(verifier)),
          gt(oauthCodes.expiresAt, services.now()),
        ),
      )
      .returning();
    if (!vouched) throw new ApiError('oauthFailed');
    const tokens = await signInAs(services, tx, await identityOf(services, tx, vouched), caller);
    await tx
      .insert(oauthLinks)
      .values({ subjectKey: vouched.subjectKey, userId: tokens.userId })
      .onConflictDoNothing();
    return tokens;
  });
}
