import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Appearance, AppState } from 'react-native';
import { usePreferences } from '../stores/preferences';

/** Tells react-query when the device is online and when the app is in front. */
export function watchDevice(): () => void {
  // By default NetInfo pings an outside host. Only our own server's answer matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopNetwork();
    appState.remove();
  };
}

/** Makes what the system draws, such as the keyboard, follow the app's preferences. */
export function useSystemChrome(): void {
  const appearance = usePreferences((preferences) => preferences.appearance);
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);
}
