import { useEffect, useRef, useState, type Ref } from 'react';
import type { ScrollView, ScrollViewProps, View, ViewProps } from 'react-native';
import { space } from '../../constants';
import { useReducedMotion } from '../../utils/motion';
import type { LandmarkName } from './Landmark';
import { CONTENTS_HEIGHT } from './paper/Contents';
import { PARTS, type PartName } from './paper/paperWords';
import type { Section } from './SectionStrip';

const PART_NAMES = PARTS.map(([, part]) => part);
/** How far under the top a part comes to rest, clear of the pinned contents. */
const PART_MARGIN = CONTENTS_HEIGHT + space.md;

interface Sections {
  current: Section;
  /** Set while the paper is being read, with its contents scrolled out of view. */
  reading: PartName | 'opening' | null;
  open: (section: Section) => void;
  openPart: (part: PartName) => void;
  openStep: (place: LandmarkName) => void;
  showTop: () => void;
  /** Scrolls to what follows the last step, unless the reader is still in the ruling. */
  showEnding: () => void;
  scrollProps: ScrollViewProps & { ref: Ref<ScrollView> };
  /** For the one view that fills the scroll. Landmarks are measured within it. */
  pageProps: ViewProps & { ref: Ref<View> };
  landmarks: Map<LandmarkName, View>;
}

/** Where Make up opens for a reader who comes from another screen. */
interface Entrance {
  place: LandmarkName;
  /** False while it rests on the device's copy of the case. */
  isSure: boolean;
}

/** Ruling and Make up share one scroll, which the strip and the contents follow and jump within. */
export function useSections(
  view: Section | undefined,
  setView: (view: Section) => void,
  entrance: Entrance,
): Sections {
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const page = useRef<View>(null);
  const [landmarks] = useState(() => new Map<LandmarkName, View>());
  const tops = useRef(new Map<LandmarkName, number>());
  const [scrolledTo, setScrolledTo] = useState<Section>('ruling');
  const [reading, setReading] = useState<Sections['reading']>(null);
  const isArriving = useRef(view === 'makeUp');
  const guessedPlace = useRef<LandmarkName>(null);

  function measure(name: LandmarkName, onMeasured: (top: number) => void): void {
    if (page.current)
      landmarks.get(name)?.measureLayout(page.current, (_left, top) => onMeasured(top + space.lg));
  }

  function jumpTo(name: LandmarkName, margin: number, glides = animated): void {
    measure(name, (top) => scroller.current?.scrollTo({ y: top - margin, animated: glides }));
  }

  function enterMakeUp(): void {
    jumpTo(isArriving.current ? entrance.place : 'makeUp', space.lg, false);
    if (isArriving.current && !entrance.isSure) guessedPlace.current = entrance.place;
    isArriving.current = false;
  }

  useEffect(() => {
    if (!entrance.isSure || !guessedPlace.current) return;
    if (guessedPlace.current !== entrance.place) jumpTo(entrance.place, space.lg);
    guessedPlace.current = null;
  });

  return {
    current: view === 'replay' ? view : scrolledTo,
    reading,
    landmarks,
    open(section) {
      setView(section);
      if (section === 'replay') {
        tops.current.clear();
        setScrolledTo('ruling');
        setReading(null);
      } else if (section === 'makeUp') jumpTo(section, space.lg);
      else scroller.current?.scrollTo({ y: 0, animated });
    },
    openPart: (part) => jumpTo(part, PART_MARGIN),
    openStep: (place) => jumpTo(place, space.lg),
    showTop: () => scroller.current?.scrollTo({ y: 0, animated: false }),
    showEnding() {
      if (scrolledTo === 'makeUp') scroller.current?.scrollToEnd({ animated });
    },
    pageProps: {
      ref: page,
      collapsable: false,
      onLayout() {
        if (tops.current.size === 0 && view === 'makeUp') enterMakeUp();
        for (const name of landmarks.keys()) measure(name, (top) => tops.current.set(name, top));
      },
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
        const isPast = (name: LandmarkName, line: number): boolean =>
          y + line >= (tops.current.get(name) ?? Infinity);
        const isAtEnd = y > 0 && y + height >= contentSize.height - 1;
        const isPastPaper = isPast('paperEnd', PART_MARGIN);
        const isMakingUp = isAtEnd || (isPastPaper && isPast('makeUp', height / 2));
        setScrolledTo(isMakingUp ? 'makeUp' : 'ruling');
        const part = PART_NAMES.findLast((name) => isPast(name, PART_MARGIN + space.page));
        setReading(isPast('contents', 0) && !isPastPaper ? (part ?? 'opening') : null);
      },
    },
  };
}
