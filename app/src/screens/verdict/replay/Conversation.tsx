import type { Side } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components';
import { shadow, space } from '../../../constants';
import { MessageRow } from './MessageRow';
import type { TimelineRow } from './timeline';
import { useFollowNewest } from './useFollowNewest';
import type { Playback } from './usePlayback';

interface ConversationProps {
  rows: TimelineRow[];
  playback: Playback;
  names: Record<Side, string>;
  rightSide: Side;
  /** Follows the last message. */
  ending: ReactNode;
}

export function Conversation({
  rows,
  playback,
  names,
  rightSide,
  ending,
}: ConversationProps): ReactNode {
  const { t } = useTranslation();
  const { shown, total, status, typing } = playback;
  const { scrollProps, isLookingBack, catchUp } = useFollowNewest(status !== 'whole');
  return (
    <View style={styles.frame}>
      <ScrollView
        testID="replay-scroll"
        tabIndex={0}
        contentContainerStyle={styles.content}
        {...scrollProps}
      >
        <View role="log" aria-label={t('replay.title')}>
          {rows.slice(0, typing ? shown + 1 : shown).map((row, place) => (
            <MessageRow
              key={place}
              row={row}
              speaker={names[row.sender]}
              align={row.sender === rightSide ? 'right' : 'left'}
              typing={place === shown}
              onOpenTurningPoint={playback.pause}
            />
          ))}
        </View>
        {shown === total && ending}
      </ScrollView>
      {isLookingBack && status === 'playing' && (
        <IconButton
          icon="arrow-down"
          variant="filled"
          label={t('replay.toNewest')}
          onPress={catchUp}
          style={styles.toNewest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  toNewest: { ...shadow.high, position: 'absolute', bottom: space.md, alignSelf: 'center' },
});
