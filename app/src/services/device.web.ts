import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useLock } from '../stores/lock';
import { useSession } from '../stores/session';
import { useTheme } from '../stores/theme';
import { watchOtherTabs } from './otherTabs';

/** react-query follows the browser's own events. This adds the first state, and the other tabs. */
export function watchDevice(): () => void {
  onlineManager.setOnline(navigator.onLine);
  const stops = [useSession, useLock].map(({ persist }) =>
    watchOtherTabs(persist.getOptions().name ?? '', () => void persist.rehydrate()),
  );
  return () => stops.forEach((stop) => stop());
}

/** Makes scroll bars and screen readers follow the app's preferences. */
export function useSystemChrome(): void {
  const { scheme } = useTheme();
  const { language } = useTranslation().i18n;
  useEffect(() => {
    document.documentElement.style.colorScheme = scheme;
    document.documentElement.lang = language;
  }, [scheme, language]);
}
