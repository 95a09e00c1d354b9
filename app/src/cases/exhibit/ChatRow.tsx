import type { Exhibit, Side } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChatBubble, Pill } from '../../components';
import { space } from '../../constants';
import { formatDate } from '../../locales/dates';
import type { PartyNames } from '../partyNames';

export type Bubble = Omit<Exhibit['messages'][number], 'number'>;

/** How a chat is drawn for its reader. */
export interface Seating {
  names: PartyNames;
  rightSide: Side;
}

export function DayMark({ day }: { day: string }): ReactNode {
  return <Pill label={formatDate(day)} style={styles.day} />;
}

interface ChatRowProps {
  message: Bubble;
  previous: Bubble | undefined;
  seating: Seating;
  note?: string;
  /** Draws the bubble inside a control. The day's mark stays outside it. */
  wrap?: (bubble: ReactNode) => ReactNode;
}

export function ChatRow({ message, previous, seating, note, wrap }: ChatRowProps): ReactNode {
  const { sender, text, time, day } = message;
  const newDay = day !== previous?.day ? day : null;
  const bubble = (
    <ChatBubble
      hideName
      align={sender === seating.rightSide ? 'right' : 'left'}
      tone={sender}
      speaker={seating.names[sender]}
      // A control is read out alone, so each one names its speaker.
      continued={!wrap && !newDay && previous?.sender === sender}
      {...{ text, note }}
      time={time ?? undefined}
    />
  );
  return (
    <View>
      {newDay ? <DayMark day={newDay} /> : null}
      {wrap ? wrap(bubble) : <View style={styles.plain}>{bubble}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { alignSelf: 'center', marginTop: space.md, marginBottom: space.xs },
  plain: { marginTop: space.xs },
});
