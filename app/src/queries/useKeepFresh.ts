import { useFocusEffect } from '@react-navigation/native';
import { focusManager, type RefetchOptions } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

const FRESH_MS = 15_000;

/**
 * Reads again when the user comes back to a screen, and now and then while they look at it: the
 * socket tells nobody of a deletion, a hiding, a block or a vote. A longer list is read less often.
 */
export function useKeepFresh(refetch: (options: RefetchOptions) => unknown, pages = 1): void {
  const hasBeenSeen = useRef(false);
  const readAgain = useCallback(() => refetch({ cancelRefetch: false }), [refetch]);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenSeen.current) readAgain();
      hasBeenSeen.current = true;
    }, [readAgain]),
  );
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(() => focusManager.isFocused() && readAgain(), FRESH_MS * pages);
      return () => clearInterval(timer);
    }, [readAgain, pages]),
  );
}
