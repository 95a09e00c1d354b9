import { LIMITS, onboardingSchema, type Me, type MeChanges } from '@couple-verdict/contract';
import { eq } from 'drizzle-orm';
import { single } from '../../platform/database/database';
import { ApiError, invalidFields } from '../../platform/http/apiError';
import { describeIssues } from '../../platform/http/fieldErrors';
import type { PushGateway, Services } from '../services';
import { DAY_MS, shifted } from '../../platform/time';
import { assertMember, isGuest } from './access';
import { users, type User } from './tables';

function lockedUntil({ profileEditedAt }: User, now: Date): Date | null {
  const until = profileEditedAt && shifted(profileEditedAt, LIMITS.profileEditDays * DAY_MS);
  return until && until > now ? until : null;
}

export function canPushTo(push: PushGateway, user: User): boolean {
  return push.permission() === 'granted' && user.pushToken !== null;
}

function emailNoticesOf({ emailPush }: Services, user: User): Me['emailNotices'] {
  if (emailPush.permission() === 'denied' || !user.email) return 'unavailable';
  return user.emailEnabled ? 'on' : 'off';
}

export async function viewMe(services: Services, user: User): Promise<Me> {
  const { id, jurorNo, gender, ageBand, email, language, notifications } = user;
  return {
    id,
    jurorNo,
    gender,
    ageBand,
    email,
    language,
    notifications,
    isGuest: isGuest(user),
    onboarded: user.noticeAcceptedAt !== null,
    profileEditedAt: user.profileEditedAt?.toISOString() ?? null,
    profileLockedUntil: lockedUntil(user, services.now())?.toISOString() ?? null,
    aiRequestsLeft: await services.holdings.aiRequestsLeft(services, user),
    pushPermission: canPushTo(services.push, user) ? 'granted' : 'denied',
    emailNotices: emailNoticesOf(services, user),
    createdAt: user.createdAt.toISOString(),
  };
}

function profileChanges(user: User, changes: MeChanges, now: Date): Partial<User> {
  const { gender = user.gender, ageBand = user.ageBand } = changes;
  const edited = gender !== user.gender || ageBand !== user.ageBand;
  if (!user.noticeAcceptedAt && (edited || changes.acceptedNotice)) {
    const onboarding = onboardingSchema.safeParse(changes);
    if (!onboarding.success) throw invalidFields(describeIssues(onboarding.error.issues));
    return { gender, ageBand, noticeAcceptedAt: now };
  }
  if (!edited) return {};
  assertMember(user);
  if (lockedUntil(user, now)) throw new ApiError('profileLocked');
  return { gender, ageBand, profileEditedAt: now };
}

export function changeMe(services: Services, userId: string, changes: MeChanges): Promise<User> {
  const { db, now, push } = services;
  return db.transaction(async (tx) => {
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
    if (!user) throw new ApiError('unauthenticated');
    const { pushEnabled = user.pushToken !== null, emailEnabled } = changes;
    if (emailEnabled && emailNoticesOf(services, user) === 'unavailable')
      throw invalidFields({ emailEnabled: 'This needs an address, and a server that sends mail.' });
    const changed = await tx
      .update(users)
      .set({
        ...profileChanges(user, changes, now()),
        language: changes.language,
        notifications: { ...user.notifications, ...changes.notifications },
        pushToken: pushEnabled ? (user.pushToken ?? push.register(userId)) : null,
        emailEnabled,
      })
      .where(eq(users.id, userId))
      .returning();
    return single(changed);
  });
}
