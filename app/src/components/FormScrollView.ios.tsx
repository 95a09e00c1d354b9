import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';
import { space } from '../constants';

/** For the error and the counter under a field. */
const ROOM_BELOW = space.section;

/** React Native's types leave this method out. */
type Scroller = ScrollView & { getInnerViewRef(): View };

/** iOS leaves the focused field where it is when the view shrinks above the keyboard. */
export function FormScrollView({
  ref,
  onLayout,
  onScroll,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const scroller = useRef<Scroller>(null);
  const shown = useRef({ top: 0, height: 0 });
  useImperativeHandle(ref, () => scroller.current as ScrollView, []);

  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () => {
      if (!scroller.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        scroller.current.getInnerViewRef(),
        (_left, top, _width, height) => {
          const y = Math.min(top, top + height + ROOM_BELOW - shown.current.height);
          if (y > shown.current.top) scroller.current?.scrollTo({ y });
        },
        // The field is in a footer, or on another screen.
        () => undefined,
      );
    });
    return () => listener.remove();
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scroller}
      onLayout={(event) => {
        shown.current.height = event.nativeEvent.layout.height;
        onLayout?.(event);
      }}
      onScroll={(event) => {
        shown.current.top = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
    />
  );
}
