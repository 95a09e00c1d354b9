import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';

interface CardEndInView {
  /** Shows the card's end until the next touch, even if the keyboard opens meanwhile. */
  holdCardEnd: (held: boolean) => void;
  onCardLayout: (event: LayoutChangeEvent) => void;
  scrollProps: ScrollViewProps;
}

/** Focus brings only a tall field's caret into view, and not what stands under the field. */
export function useCardEndInView(scroller: RefObject<ScrollView | null>): CardEndInView {
  const cardEnd = useRef(0);
  const windowHeight = useRef(0);
  const isHeld = useRef(false);

  function align(): void {
    const y = Math.max(0, cardEnd.current - windowHeight.current);
    if (isHeld.current) scroller.current?.scrollTo({ y, animated: false });
  }

  function holdCardEnd(held: boolean): void {
    isHeld.current = held;
    align();
  }

  return {
    holdCardEnd,
    onCardLayout({ nativeEvent: { layout } }) {
      cardEnd.current = layout.y + layout.height;
      align();
    },
    scrollProps: {
      onTouchStart: () => holdCardEnd(false),
      onLayout({ nativeEvent: { layout } }) {
        windowHeight.current = layout.height;
        align();
      },
    },
  };
}
