import { randomInt } from 'node:crypto';
import { LIMITS } from '@couple-verdict/contract';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { BaseServices, EmailCodes } from '../services';
import { MINUTE_MS, shifted } from '../../platform/time';
import { createCodeDelivery } from './codeMail';
import { emailCodes } from './tables';

const { digits, minutes, tries } = LIMITS.emailCode;

export function createEmailCodes(services: BaseServices): EmailCodes {
  const { db, now, keyedHash } = services;
  const deliver = createCodeDelivery(services);
  const hashCode = (email: string, code: string): string => keyedHash(`${code} ${email}`);
  return {
    async send(email, language): Promise<void> {
      const code = String(randomInt(10 ** digits)).padStart(digits, '0');
      const fresh = {
        codeHash: hashCode(email, code),
        tries: 0,
        expiresAt: shifted(now(), minutes * MINUTE_MS),
      };
      // Stored only once it is sent, so a failure leaves the last code standing and none to guess.
      await deliver(email, code, language);
      await db
        .insert(emailCodes)
        .values({ addressKey: keyedHash(email), ...fresh })
        .onConflictDoUpdate({ target: emailCodes.addressKey, set: fresh });
    },

    redeem: (email, code, idempotencyKey) =>
      db.transaction(async (tx) => {
        const ofAddress = eq(emailCodes.addressKey, keyedHash(email));
        const [live] = await tx
          .update(emailCodes)
          .set({ tries: sql`${emailCodes.tries} + 1` })
          .where(and(ofAddress, lt(emailCodes.tries, tries), gt(emailCodes.expiresAt, now())))
          .returning();
        const usedHash = idempotencyKey && keyedHash(`${hashCode(email, code)} ${idempotencyKey}`);
        if (!live || ![hashCode(email, code), usedHash].includes(live.codeHash)) return false;
        // The reply may be lost, so the code goes on working for whoever holds this key.
        if (usedHash)
          await tx
            .update(emailCodes)
            .set({ codeHash: usedHash, tries: live.tries - 1 })
            .where(ofAddress);
        else await tx.delete(emailCodes).where(ofAddress);
        return true;
      }),
  };
}
