import { useFocusEffect } from '@react-navigation/native';
import type { RefetchOptions } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

/** Tabs and covered screens stay mounted, so coming back to one would not refetch by itself. */
export function useRefetchOnReturn(refetch: (options: RefetchOptions) => unknown): void {
  const hasBeenSeen = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenSeen.current) refetch({ cancelRefetch: false });
      hasBeenSeen.current = true;
    }, [refetch]),
  );
}
