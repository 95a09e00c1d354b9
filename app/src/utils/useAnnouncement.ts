import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A browser's screen reader speaks an alert when it appears. A phone's has to be told to. */
export function useAnnouncement(words: string | undefined): void {
  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
}
