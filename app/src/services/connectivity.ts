import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { sendRequest } from './http';

const PROBE_INTERVAL_MS = 4000;

const onOnlineChange = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

export function useIsOnline(): boolean {
  return useSyncExternalStore(onOnlineChange, () => onlineManager.isOnline());
}

/** Devices often go on reporting "offline" after waking, so the server has the last word. */
export function doubtOffline(): void {
  if (onlineManager.isOnline() || !focusManager.isFocused()) return;
  sendRequest('GET /health', {}, { timeout: PROBE_INTERVAL_MS }).then(
    () => onlineManager.setOnline(true),
    () => undefined,
  );
}

export function probeWhileOffline(): () => void {
  const timer = setInterval(doubtOffline, PROBE_INTERVAL_MS);
  const stopFocus = focusManager.subscribe(doubtOffline);
  doubtOffline();
  return () => {
    clearInterval(timer);
    stopFocus();
  };
}
