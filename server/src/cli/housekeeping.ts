import { serviceDay } from '@couple-verdict/contract';
import { lt } from 'drizzle-orm';
import { deletedTokens, emailCodes, tokenPairs } from '../features/accounts/tables';
import { aiUsage } from '../features/aiRequests/tables';
import { rateLimitCounts } from '../platform/http/tables';
import { oauthAttempts, oauthCodes } from '../features/accounts/oauth/tables';
import type { Services } from '../features/services';
import { DAY_MS, MINUTE_MS, shifted } from '../platform/time';

export const HOUSEKEEPING_MS = 10 * MINUTE_MS;
/** How long the reuse of a retired token can still be recognised. */
const RETIRED_TOKEN_DAYS = 30;

export async function removeExpired({ db, now }: Services): Promise<void> {
  await db.delete(aiUsage).where(lt(aiUsage.day, serviceDay(now())));
  await db.delete(deletedTokens).where(lt(deletedTokens.expiresOn, serviceDay(now())));
  await db.delete(emailCodes).where(lt(emailCodes.expiresAt, now()));
  await db.delete(oauthAttempts).where(lt(oauthAttempts.expiresAt, now()));
  await db.delete(oauthCodes).where(lt(oauthCodes.expiresAt, now()));
  await db.delete(rateLimitCounts).where(lt(rateLimitCounts.expire, now()));
  await db
    .delete(tokenPairs)
    .where(lt(tokenPairs.retiredAt, shifted(now(), -RETIRED_TOKEN_DAYS * DAY_MS)));
}
