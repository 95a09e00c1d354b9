import { useRef, useState, type Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

/** Distances from the end, in pixels. Any move up lets go; coming back need not be exact. */
const SLACK = { goingUp: 2, goingDown: 48 };

interface Following {
  scrollProps: ScrollViewProps & { ref: Ref<ScrollView> };
  /** The reader has scrolled up, so new messages arrive out of sight. */
  isLookingBack: boolean;
  catchUp: () => void;
}

/** Keeps the newest message in view, except while the reader looks at earlier ones. */
export function useFollowNewest(enabled: boolean): Following {
  const scrollView = useRef<ScrollView>(null);
  const lastOffset = useRef(0);
  const [isLookingBack, setLookingBack] = useState(false);

  return {
    isLookingBack,
    catchUp: () => {
      setLookingBack(false);
      scrollView.current?.scrollToEnd();
    },
    scrollProps: {
      ref: scrollView,
      scrollEventThrottle: 16,
      onContentSizeChange: () => {
        if (enabled && !isLookingBack) scrollView.current?.scrollToEnd();
      },
      // Following only ever scrolls down, so a move up is the reader's own.
      onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        const fromEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
        if (contentOffset.y < lastOffset.current) setLookingBack(fromEnd > SLACK.goingUp);
        if (contentOffset.y > lastOffset.current && fromEnd <= SLACK.goingDown)
          setLookingBack(false);
        lastOffset.current = contentOffset.y;
      },
    },
  };
}
