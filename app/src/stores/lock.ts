import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const TRIES = 5;

export interface PinHash {
  salt: string;
  hash: string;
}

interface LockSetting {
  /** Null on a phone, which has a lock of its own. */
  pin: PinHash | null;
  /** With none left, only signing in again opens the app. */
  triesLeft: number;
}

export const useLock = create<{ setting: LockSetting | null }>()(
  persist((): { setting: LockSetting | null } => ({ setting: null }), {
    name: 'lock',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** The user has unlocked the app since it was last out of sight. */
const useIsOpen = create<boolean>(() => false);

/** True for the app's own screens while the lock covers them, and false for the lock's. */
export const BehindLock = createContext(false);

export function useHasLock(): boolean {
  return useLock(({ setting }) => setting !== null);
}

export function useIsLocked(): boolean {
  const isOpen = useIsOpen();
  return useHasLock() && !isOpen;
}

export function closeLock(): void {
  useIsOpen.setState(false, true);
}

/** Turns the lock on or leaves it on, and lets in the user, who has just proved who they are. */
export function openLock(pin: PinHash | null): void {
  useIsOpen.setState(true, true);
  useLock.setState({ setting: { pin, triesLeft: TRIES } });
}

export function setTriesLeft(triesLeft: number): void {
  useLock.setState(({ setting }) => ({ setting: setting && { ...setting, triesLeft } }));
}

export function removeLock(): void {
  useLock.setState({ setting: null });
}
