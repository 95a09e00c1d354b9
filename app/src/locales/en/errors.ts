import type { AiFailure } from '@couple-verdict/contract';

const code = {
  unreachable: 'Can’t reach the server. You may be offline.',
  timeout: 'The server took too long to answer.',
  invalidInput: 'Something you entered wasn’t accepted. Check it and send it again.',
  otherLanguage: 'The judge reads English and Korean only. Please write in one of them.',
  nothingNew: 'Your story already says this. Add something that the judge hasn’t heard.',
  wrongCode: 'That code is wrong or has expired. Check it, or ask for a new one.',
  oauthFailed: 'Sign-in didn’t finish. Try again, or use an e-mail code.',
  unauthenticated: 'Your sign-in has ended. Please sign in again.',
  onboardingRequired: 'Set up your juror profile first.',
  signInRequired: 'Sign in to do that.',
  forbidden: 'This account can’t do that.',
  ownInvite: 'This link is for your partner.',
  ownCase: 'You can’t vote on your own case.',
  notFound: 'It may have been deleted, hidden or made private.',
  editConflict: 'This was edited elsewhere, so nothing was saved. Choose between the two texts.',
  wrongState: 'Things have changed since this screen loaded, so that can’t be done now.',
  mustStayPrivate: 'This case has to stay private.',
  replayLimit: 'All {{limits.replaysPerCase}} replays of this case have been made.',
  turnLimit: 'This conversation has reached its {{limits.counselTurns}} turns. Start a new one.',
  alreadyVoted: 'You’ve already made your pick.',
  gameClosed: 'This game has closed.',
  profileLocked: 'Your profile can be changed once every {{limits.profileEditDays}} days.',
  inviteUsed: 'This link was already used.',
  inviteExpired: 'This link has expired. Ask your partner for a new one.',
  bodyTooLarge: 'That’s too long to send. Shorten it and try again.',
  unreadableImage: 'A picture couldn’t be opened. Pick screenshots saved as PNG, JPEG or WebP.',
  noChatInImage: 'No chat was found in a picture. Pick screenshots that show the chat’s bubbles.',
  imageTooLarge: 'A picture is too large to read. Pick ordinary screenshots, one screen each.',
  dailyLimit:
    'You’ve reached today’s limit of {{limits.aiRequestsPerDay}} AI requests. It resets at midnight, Korea time.',
  tooManyFailures: 'Too many AI requests failed today. Try again after midnight, Korea time.',
  rateLimited: 'That’s too many tries for now. Wait a few minutes.',
  internal: 'Something went wrong on our side.',
  queueFull: 'The court is full right now. Try again in a few minutes.',
  judgeUnavailable: 'The judge is unavailable right now.',
  modelFailed: 'The AI couldn’t finish its answer.',
  mailUnavailable: 'The e-mail couldn’t be sent. Try again shortly.',
  unavailable: 'The server is unavailable right now.',
};

const ai: Record<AiFailure, string> = {
  modelFailed:
    'The AI couldn’t finish its answer. Your text is kept, and this didn’t use a request.',
  judgeUnavailable:
    'The judge is unavailable right now. Your text is kept, and this didn’t use a request.',
  noDispute:
    'The judge found no dispute between two partners in this story. This didn’t use a request.',
  otherLanguage:
    'The judge reads English and Korean only. Edit your story into one of them, and file it again. This didn’t use a request.',
};

export const errors = { code, ai };
