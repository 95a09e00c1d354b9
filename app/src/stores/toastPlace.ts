import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { create } from 'zustand';
import { space } from '../constants';

/** How far below the window's top a toast hangs. At the foot it would cover buttons and the keyboard. */
export const useToastTop = create<number>(() => space.sm);

/** Hangs toasts just below a view while its screen is open. Call `measure` when it may have moved. */
export function useToastsBelow(): [view: RefObject<View | null>, measure: () => void] {
  const view = useRef<View>(null);
  const isFocused = useIsFocused();
  const measure = (): void => {
    if (!isFocused) return;
    view.current?.measureInWindow((_x, y, _width, height) =>
      useToastTop.setState(y + height + space.sm, true),
    );
  };
  useEffect(measure, [isFocused]);
  return [view, measure];
}
