import * as z from 'zod';
import { hashToken, randomToken } from '../secrets';

export const idempotencyHeaders = z.object({ 'idempotency-key': z.string().optional() });

/** The same for a repeat of one request. An edited form, or one sent with no key, gets a new one. */
export function requestFingerprint(idempotencyKey: string | undefined, form: unknown): string {
  return hashToken(JSON.stringify([idempotencyKey || randomToken(), form]));
}
