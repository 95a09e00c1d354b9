import { getRandomValues } from 'expo-crypto';

/** 32 hex digits. `randomUUID` would be shorter to write, but plain http does not have it. */
export function randomId(): string {
  const bytes = getRandomValues(new Uint8Array(16));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
