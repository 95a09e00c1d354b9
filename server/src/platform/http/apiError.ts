import { EXHIBIT_LIMITS, LIMITS, type ErrorCode, type ErrorReply } from '@couple-verdict/contract';

const MESSAGES: Record<ErrorCode, string> = {
  invalidInput: 'The body must be valid JSON, sent as application/json.',
  otherLanguage: 'The judge reads English and Korean only.',
  nothingNew: 'The story already says this, and the same words are never judged twice.',
  wrongCode: 'The code is wrong or has expired.',
  oauthFailed: 'The sign-in could not be completed.',
  unreadableImage: 'An image is damaged, or is not a PNG, JPEG or WebP.',
  noChatInImage: 'No chat was found in an image.',
  unauthenticated: 'The token is missing, expired or signed out.',
  onboardingRequired: 'Accept the notice and set a profile first.',
  signInRequired: 'Sign in to do this.',
  forbidden: 'This account may not do that.',
  ownInvite: 'This link is for your partner.',
  ownCase: 'The parties cannot vote on their own case.',
  notFound: 'Not found.',
  wrongState: 'That cannot be done in the present state.',
  editConflict: 'This was edited after the version in basedOn. Read it again.',
  mustStayPrivate: 'This case cannot be made public.',
  replayLimit: `A case has at most ${LIMITS.replaysPerCase} replays.`,
  turnLimit: `A thread has at most ${LIMITS.counselTurns} turns.`,
  alreadyVoted: 'You have already picked.',
  gameClosed: 'This game no longer takes votes.',
  profileLocked: `The profile can be edited once every ${LIMITS.profileEditDays} days.`,
  inviteUsed: 'This link was already used.',
  inviteExpired: 'This link has expired.',
  bodyTooLarge: `The body must be at most ${LIMITS.bodyBytes / 1024} KB.`,
  imageTooLarge: `An image must be at most ${EXHIBIT_LIMITS.screenshotBytes / 2 ** 20} MB and ${EXHIBIT_LIMITS.screenshotPixels / 1e6} megapixels.`,
  dailyLimit: `The limit of ${LIMITS.aiRequestsPerDay} AI requests a day is reached. It resets at midnight KST.`,
  tooManyFailures: `The limit of ${LIMITS.refundedTriesPerDay} failed tries a day is reached. It resets at midnight KST.`,
  rateLimited: 'Too many requests. Try again shortly.',
  internal: 'Something went wrong on the server.',
  queueFull: 'Too many requests are waiting for the judge. Try again shortly.',
  judgeUnavailable: 'The judge is unavailable. Try again later.',
  modelFailed: 'The AI gave no usable answer. Try again.',
  mailUnavailable: 'The code could not be sent. Try again shortly.',
  unavailable: 'The server cannot do this right now. Try again shortly.',
};

interface Details {
  message?: string;
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
  accountDeleted?: true;
}

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: Details = {},
  ) {
    super(details.message ?? MESSAGES[code]);
  }

  toReply(): ErrorReply {
    const { fields, accountDeleted } = this.details;
    return { error: { code: this.code, message: this.message, fields }, accountDeleted };
  }
}

export function invalidFields(fields: Record<string, string>): ApiError {
  return new ApiError('invalidInput', { fields, message: Object.values(fields).join(' ') });
}
