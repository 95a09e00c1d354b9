import { LIMITS } from '@couple-verdict/contract';
import { sql, type Column, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import type { Db } from '../database/database';
import { hashToken, randomToken } from '../secrets';
import { MINUTE_MS, shifted } from '../time';

export const idempotencyHeaders = z.object({ 'idempotency-key': z.string().optional() });

/** Two hashes: of the key, which all tries at one write share, and of what this try holds. */
export function requestFingerprint(idempotencyKey: string | undefined, form: unknown): string {
  const key = idempotencyKey || randomToken();
  return `${hashToken(key)}.${hashToken(JSON.stringify([key, form]))}`;
}

/**
 * Makes the tries under one key take turns, and gives the condition that finds what an earlier one
 * stored. A changed try finds it only for a while: an old draft may have become something else.
 */
export async function earlierTry(
  tx: Db,
  fingerprint: string,
  now: Date,
  stored: { fingerprint: Column; createdAt: Column },
): Promise<SQL> {
  const [keyHash] = fingerprint.split('.');
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${keyHash}, 0))`);
  const since = shifted(now, -LIMITS.resendMinutes * MINUTE_MS).toISOString();
  return sql`(${stored.fingerprint} = ${fingerprint}
    or starts_with(${stored.fingerprint}, ${keyHash}) and ${stored.createdAt} > ${since})`;
}
