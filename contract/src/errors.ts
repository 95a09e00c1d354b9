import * as z from 'zod';
import { safetyNoticeSchema } from './safety';

/** Every error code, with the HTTP status that carries it. */
export const ERROR_STATUS = {
  invalidInput: 400,
  otherLanguage: 400,
  nothingNew: 400,
  wrongCode: 400,
  oauthFailed: 400,
  unreadableImage: 400,
  noChatInImage: 400,
  unauthenticated: 401,
  onboardingRequired: 403,
  signInRequired: 403,
  forbidden: 403,
  ownInvite: 403,
  ownCase: 403,
  notFound: 404,
  wrongState: 409,
  editConflict: 409,
  mustStayPrivate: 409,
  replayLimit: 409,
  turnLimit: 409,
  alreadyVoted: 409,
  gameClosed: 409,
  profileLocked: 409,
  inviteUsed: 410,
  inviteExpired: 410,
  bodyTooLarge: 413,
  imageTooLarge: 413,
  dailyLimit: 429,
  tooManyFailures: 429,
  rateLimited: 429,
  internal: 500,
  queueFull: 503,
  judgeUnavailable: 503,
  modelFailed: 503,
  mailUnavailable: 503,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
    safety: safetyNoticeSchema.optional(),
    /** On a refused refresh, when the token's account was deleted. */
    accountDeleted: z.literal(true).optional(),
  })
  .meta({ id: 'Error' });
export type ErrorReply = z.infer<typeof errorReplySchema>;

/** Why a request to the AI ended with no result. None of these costs a request. */
export const aiFailureSchema = z.enum([
  'modelFailed',
  'judgeUnavailable',
  'noDispute',
  'otherLanguage',
]);
export type AiFailure = z.infer<typeof aiFailureSchema>;
