import { useSyncExternalStore } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** For `Animated`'s `useNativeDriver`, which browsers lack. */
export const NATIVE_DRIVER = Platform.OS !== 'web';

// Asked once at start-up, so that a screen knows the answer in its first frame.
let reduced = false;
const listeners = new Set<() => void>();

function update(value: boolean): void {
  reduced = value;
  listeners.forEach((listener) => listener());
}

void AccessibilityInfo.isReduceMotionEnabled().then(update);
AccessibilityInfo.addEventListener('reduceMotionChanged', update);

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribe, () => reduced);
}
