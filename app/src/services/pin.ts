import { scryptAsync } from '@noble/hashes/scrypt';
import { bytesToHex } from '@noble/hashes/utils';
import * as z from 'zod';
import { openLock, setTriesLeft, useLock } from '../stores/lock';
import { randomId } from '../utils/randomId';
import { giveUpOnLock } from './leaving';

export const PIN_DIGITS = { min: 4, max: 8 };
const SCRYPT = { N: 2 ** 15, r: 8, p: 1, dkLen: 32 };

/** NFKC turns the full-width digits of East Asian keyboards into plain ones. */
export const pinSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .regex(new RegExp(`^\\d{${PIN_DIGITS.min},${PIN_DIGITS.max}}$`));

// Not the browser's own `crypto.subtle`, which plain http does not have.
async function hashOf(pin: string, salt: string): Promise<string> {
  return bytesToHex(await scryptAsync(pin, salt, SCRYPT));
}

export async function setPin(pin: string): Promise<void> {
  const salt = randomId();
  openLock({ salt, hash: await hashOf(pin, salt) });
}

/** The try is stored before it is checked, so that neither a reload nor another tab gives one back. */
export async function tryPin(typed: string): Promise<boolean> {
  await useLock.persist.rehydrate();
  const { pin, triesLeft = 0 } = useLock.getState().setting ?? {};
  if (!pin) return false;
  setTriesLeft(Math.max(0, triesLeft - 1));
  const isRight = triesLeft > 0 && (await hashOf(typed, pin.salt)) === pin.hash;
  if (isRight) openLock(pin);
  else if (triesLeft <= 1) giveUpOnLock();
  return isRight;
}
