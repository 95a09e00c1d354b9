import { useRef, useState, type Ref } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from '../../utils/motion';
import type { Section } from './SectionStrip';

interface Sections {
  current: Section;
  open: (section: Section) => void;
  /** Scrolls to what follows the last step, unless the reader is still in the ruling. */
  showEnding: () => void;
  scrollProps: ScrollViewProps & { ref: Ref<ScrollView> };
  /** For the view that holds the ruling. The steps to make up begin where it ends. */
  onRulingLayout: (event: LayoutChangeEvent) => void;
}

/** Ruling and Make up share one scroll, which the strip follows and jumps within. */
export function useSections(view: Section | undefined, setView: (view: Section) => void): Sections {
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const rulingEnd = useRef<number>(null);
  const [scrolledTo, setScrolledTo] = useState<Section>('ruling');

  return {
    current: view === 'replay' ? view : scrolledTo,
    open(section) {
      setView(section);
      if (section === 'replay') {
        rulingEnd.current = null;
        setScrolledTo('ruling');
      } else {
        const y = section === 'makeUp' ? (rulingEnd.current ?? 0) : 0;
        scroller.current?.scrollTo({ y, animated });
      }
    },
    showEnding() {
      if (scrolledTo === 'makeUp') scroller.current?.scrollToEnd({ animated });
    },
    onRulingLayout({ nativeEvent: { layout } }) {
      const isFirstLayout = rulingEnd.current === null;
      rulingEnd.current = layout.y + layout.height;
      if (isFirstLayout && view === 'makeUp')
        scroller.current?.scrollTo({ y: rulingEnd.current, animated: false });
    },
    scrollProps: {
      ref: scroller,
      scrollEventThrottle: 50,
      onScroll({
        nativeEvent: {
          contentOffset: { y },
          layoutMeasurement: { height },
          contentSize,
        },
      }) {
        const isAtEnd = y > 0 && y + height >= contentSize.height - 1;
        const isPastRuling = y + height / 2 > (rulingEnd.current ?? Infinity);
        setScrolledTo(isAtEnd || isPastRuling ? 'makeUp' : 'ruling');
      },
    },
  };
}
