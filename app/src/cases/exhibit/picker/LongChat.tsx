import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '../../../components';

/** Where the list opens, and which way it runs from there. */
export interface Anchor {
  place: number;
  runs: 'back' | 'forward';
}

/** Messages that stay in view when the list turns round. */
const OVERLAP = 2;

interface LongChatProps {
  count: number;
  anchor: Anchor;
  onMove: (anchor: Anchor) => void;
  renderRow: (place: number) => ReactElement;
}

/**
 * A list cannot scroll to a far row of unknown height, so this one starts at its anchor instead.
 * It then only ever grows at its far end, and never jumps under the thumb.
 */
export function LongChat({ count, anchor, onMove, renderRow }: LongChatProps): ReactNode {
  const { t } = useTranslation();
  const { place, runs } = anchor;
  const isBack = runs === 'back';
  const places = useMemo(
    () =>
      Array.from({ length: isBack ? place + 1 : count - place }, (_, step) =>
        isBack ? place - step : place + step,
      ),
    [count, place, isBack],
  );
  const turned: Anchor = isBack
    ? { place: Math.max(place - OVERLAP, 0), runs: 'forward' }
    : { place: Math.min(place + OVERLAP, count - 1), runs: 'back' };
  return (
    <FlatList
      key={`${runs} ${place}`}
      testID="long-chat"
      inverted={isBack}
      data={places}
      keyExtractor={String}
      renderItem={({ item }) => renderRow(item)}
      initialNumToRender={14}
      windowSize={7}
      ListHeaderComponent={
        places.length < count ? (
          <Button
            compact
            variant="bare"
            icon={isBack ? 'chevron-down' : 'chevron-up'}
            label={t(isBack ? 'exhibit.stretch.later' : 'exhibit.stretch.earlier')}
            onPress={() => onMove(turned)}
          />
        ) : null
      }
    />
  );
}
