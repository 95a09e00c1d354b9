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

export function chargeRequest(services: Services, tx: Db, payer: User): Promise<Charge> {
  return charge(tx, todayOf(services, payer), 1);
}

/** Free tries that fail are counted apart, so that they never bar anyone from other requests. */
export function chargeFreeTry(services: Services, tx: Db, payer: User): Promise<Charge> {
  const { payerKey, day } = todayOf(services, payer);
  return charge(tx, { payerKey: `${payerKey} free`, day }, 0);
}

/** A refusal throws, which rolls the count back. */
async function charge(tx: Db, today: UsageKey, cost: Charge['cost']): Promise<Charge> {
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
