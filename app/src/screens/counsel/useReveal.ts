import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

/** Keeps the end of what came before in view. */
const LEAD_IN = 120;

/** Scrolls to the start of a view as it appears or grows, so that long news is read from its top. */
export function useReveal(): [
  scroller: RefObject<ScrollView | null>,
  onLayout: (event: LayoutChangeEvent) => void,
] {
  const scroller = useRef<ScrollView>(null);
  return [
    scroller,
    ({ nativeEvent: { layout } }): void =>
      scroller.current?.scrollTo({ y: Math.max(0, layout.y - LEAD_IN), animated: false }),
  ];
}
