import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { useEffect } from 'react';
import { Appearance, AppState, Platform } from 'react-native';
import { useHasLock } from '../stores/lock';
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

/** Android blanks its app switcher only together with screenshots. */
function hideFromAppSwitcher(): () => void {
  const isIos = Platform.OS === 'ios';
  void (isIos ? enableAppSwitcherProtectionAsync(1) : preventScreenCaptureAsync());
  return () => void (isIos ? disableAppSwitcherProtectionAsync() : allowScreenCaptureAsync());
}

/** Makes what the system draws, such as the keyboard, follow the app's preferences. */
export function useSystemChrome(): void {
  const appearance = usePreferences((preferences) => preferences.appearance);
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);
  const hasLock = useHasLock();
  useEffect(() => (hasLock ? hideFromAppSwitcher() : undefined), [hasLock]);
}
