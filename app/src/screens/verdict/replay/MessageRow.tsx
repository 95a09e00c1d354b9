import { memo, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { DayMark } from '../../../cases/exhibit/ChatRow';
import { ChatBubble } from '../../../components';
import { space } from '../../../constants';
import { NATIVE_DRIVER } from '../../../utils/motion';
import { Caption } from './Caption';
import { GapMarker } from './GapMarker';
import type { TimelineRow } from './timeline';
import { TurningPoint } from './TurningPoint';

interface MessageRowProps {
  row: TimelineRow;
  speaker: string;
  align: 'left' | 'right';
  typing: boolean;
  onOpenTurningPoint: () => void;
}

/** Remembered, since a long chat would otherwise be drawn anew for each message. */
export const MessageRow = memo(function MessageRow({
  row,
  speaker,
  align,
  typing,
  onOpenTurningPoint,
}: MessageRowProps): ReactNode {
  const { t } = useTranslation();
  // Only a row that starts as typing dots slides in. The others were shown all at once.
  const [translateY] = useState(() => new Animated.Value(typing ? space.md : 0));

  useEffect(() => {
    if (!typing) return;
    Animated.timing(translateY, {
      toValue: 0,
      duration: 200,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: NATIVE_DRIVER,
    }).start();
    return () => translateY.setValue(0);
  }, [translateY, typing]);

  const time = row.timeGiven ? row.time : t('replay.aboutTime', { time: row.time });
  const sent = {
    text: row.text,
    time: row.showsTime ? time : undefined,
    note: row.marksQuote ? t('replay.quoted') : undefined,
  };
  return (
    <View>
      {row.newDay ? <DayMark day={row.newDay} /> : null}
      {row.gap && <GapMarker gap={row.gap} />}
      {row.caption ? <Caption text={row.caption} /> : null}
      <Animated.View
        style={[row.continued ? styles.close : styles.apart, { transform: [{ translateY }] }]}
      >
        <ChatBubble
          align={align}
          tone={row.sender}
          speaker={speaker}
          continued={row.continued}
          hideName={!row.introduces}
          {...(!typing && sent)}
        />
      </Animated.View>
      {!typing && row.instead !== null && (
        <TurningPoint instead={row.instead} onOpen={onOpenTurningPoint} />
      )}
      {!typing && row.epilogue ? <Caption text={row.epilogue} /> : null}
    </View>
  );
});

const styles = StyleSheet.create({ close: { marginTop: 3 }, apart: { marginTop: space.md } });
