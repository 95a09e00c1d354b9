import * as z from 'zod';
import { idSchema, instantSchema, languageSchema } from './common';
import { LIMITS } from './limits';
import { cleanableText, cleanText } from './text';

export const genderSchema = z.enum(['female', 'male', 'undisclosed']);
export type Gender = z.infer<typeof genderSchema>;

export const ageBandSchema = z.enum(['10s', '20s', '30s', '40s', '50plus']);
export type AgeBand = z.infer<typeof ageBandSchema>;

/** All that one user ever learns of another. */
export const jurorSchema = z.object({
  jurorNo: z.int(),
  gender: genderSchema.nullable(),
  ageBand: ageBandSchema.nullable(),
});
export type Juror = z.infer<typeof jurorSchema>;

export const onboardingSchema = z.object({
  gender: genderSchema,
  ageBand: ageBandSchema,
  acceptedNotice: z.literal(true),
  language: languageSchema.optional(),
});
export type Onboarding = z.infer<typeof onboardingSchema>;

// NFKC turns the full-width letters and digits of East Asian keyboards into plain ones.
const asTyped = (raw: string): string => cleanText(raw).normalize('NFKC');

const LONGEST_ADDRESS = 254;

export const emailSchema = cleanableText(LONGEST_ADDRESS)
  .overwrite((raw) => asTyped(raw).toLowerCase())
  .max(LONGEST_ADDRESS)
  .check(z.email());

export const emailStartSchema = z.object({
  email: emailSchema,
  language: languageSchema.optional(),
});
export type EmailStart = z.infer<typeof emailStartSchema>;

export const emailVerifySchema = z.object({
  email: emailSchema,
  code: cleanableText(LIMITS.emailCode.digits)
    .overwrite((raw) => asTyped(raw).replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${LIMITS.emailCode.digits}}$`)),
});
export type EmailVerify = z.infer<typeof emailVerifySchema>;

export const refreshSchema = z.object({ refreshToken: z.string().max(200) });

export const tokenPairSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), userId: idSchema })
  .meta({ id: 'TokenPair' });
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const notificationSettingsSchema = z.object({
  verdicts: z.boolean(),
  partner: z.boolean(),
  comments: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

const pushPermissionSchema = z.enum(['granted', 'denied']);
export type PushPermission = z.infer<typeof pushPermissionSchema>;

export const meSchema = jurorSchema
  .extend({
    id: idSchema,
    email: z.string().nullable(),
    isGuest: z.boolean(),
    onboarded: z.boolean(),
    language: languageSchema,
    profileEditedAt: instantSchema.nullable(),
    /** Null when the profile can be edited now. */
    profileLockedUntil: instantSchema.nullable(),
    aiRequestsLeft: z.int(),
    notifications: notificationSettingsSchema,
    pushPermission: pushPermissionSchema,
    /** `unavailable` when the server sends no mail, or the account has no address. */
    emailNotices: z.enum(['on', 'off', 'unavailable']),
    createdAt: instantSchema,
  })
  .meta({ id: 'User' });
export type Me = z.infer<typeof meSchema>;

export const meChangesSchema = onboardingSchema
  .extend({
    notifications: notificationSettingsSchema.partial(),
    pushEnabled: z.boolean(),
    emailEnabled: z.boolean(),
  })
  .partial();
export type MeChanges = z.infer<typeof meChangesSchema>;
