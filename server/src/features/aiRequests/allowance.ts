import { LIMITS, serviceDay } from '@couple-verdict/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { User } from '../accounts/tables';
import { single, type Db } from '../../platform/database/database';
import { ApiError } from '../../platform/http/apiError';
import type { Services } from '../services';
import { aiUsage, type Charge } from './tables';

type Payer = Pick<User, 'id' | 'mailboxKey'>;
type UsageKey = Omit<Charge, 'cost'>;

function todayOf({ now, keyedHash }: Services, user: Payer): UsageKey {
  return { payerKey: user.mailboxKey ?? keyedHash(user.id), day: serviceDay(now()) };
}

function usageAt({ payerKey, day }: UsageKey): SQL | undefined {
  return and(eq(aiUsage.payerKey, payerKey), eq(aiUsage.day, day));
}

/** A refusal throws, which rolls the count back. A free try still counts if it fails. */
export async function chargeRequest(
  services: Services,
  tx: Db,
  payer: Payer,
  cost: Charge['cost'] = 1,
): Promise<Charge> {
  const today = todayOf(services, payer);
  const usage = single(
    await tx
      .insert(aiUsage)
      .values({ ...today, used: cost })
      .onConflictDoUpdate({
        target: [aiUsage.payerKey, aiUsage.day],
        set: { used: sql`${aiUsage.used} + ${cost}` },
      })
      .returning(),
  );
  if (usage.used > LIMITS.aiRequestsPerDay) throw new ApiError('dailyLimit');
  if (usage.refunded >= LIMITS.refundedTriesPerDay) throw new ApiError('tooManyFailures');
  return { ...today, cost };
}

export async function refund(tx: Db, charge: Charge): Promise<void> {
  await tx
    .update(aiUsage)
    .set({ used: sql`${aiUsage.used} - ${charge.cost}`, refunded: sql`${aiUsage.refunded} + 1` })
    .where(usageAt(charge));
}

export async function requestsLeft(services: Services, user: Payer): Promise<number> {
  const [usage] = await services.db
    .select()
    .from(aiUsage)
    .where(usageAt(todayOf(services, user)));
  return LIMITS.aiRequestsPerDay - (usage?.used ?? 0);
}
