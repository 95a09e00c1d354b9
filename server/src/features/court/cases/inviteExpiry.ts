import { LIMITS } from '@couple-verdict/contract';
import { DAY_MS, shifted } from '../../../platform/time';

export function inviteExpiry(createdAt: Date): Date {
  return shifted(createdAt, LIMITS.inviteDays * DAY_MS);
}
