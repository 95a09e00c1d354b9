import { createHash, randomBytes } from 'node:crypto';

/** 32 letters and digits: a messenger can drop punctuation from the end of a link. */
export function randomToken(): string {
  return randomBytes(16).toString('hex');
}

/** For values too random to guess, which need no key. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
