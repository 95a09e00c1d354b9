import type { ExhibitMessage } from '@couple-verdict/contract';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Touchable } from '../../../components';
import { space } from '../../../constants';
import { themedStyles } from '../../../stores/theme';
import { ChatRow, type Bubble, type Seating } from '../ChatRow';

function bubbleOf(message: ExhibitMessage, { rightSide }: Seating): Bubble {
  const { from, text, time = null, day = null } = message;
  const leftSide = rightSide === 'A' ? 'B' : 'A';
  return { sender: from === 'me' ? rightSide : leftSide, text, time, day };
}

interface PickedRowProps {
  messages: ExhibitMessage[];
  place: number;
  /** The user sits on the right. */
  seating: Seating;
  /** A checkbox is part of the stretch or not. A button opens the message's actions. */
  role: 'checkbox' | 'button';
  isPicked: boolean;
  onPress: (place: number) => void;
}

/** Remembered, so that a tap redraws only the rows that it changes. */
export const PickedRow = memo(function PickedRow({
  messages,
  place,
  seating,
  role,
  isPicked,
  onPress,
}: PickedRowProps): ReactNode {
  const styles = useStyles();
  const [message, previous] = [messages[place], messages[place - 1]];
  if (!message) return null;
  const isCheckbox = role === 'checkbox';
  return (
    <ChatRow
      message={bubbleOf(message, seating)}
      previous={previous && bubbleOf(previous, seating)}
      seating={seating}
      wrap={(bubble) => (
        <Touchable
          role={role}
          {...(isCheckbox ? { 'aria-checked': isPicked } : { 'aria-expanded': isPicked })}
          onPress={() => onPress(place)}
          style={[styles.row, isPicked && styles.picked]}
        >
          {isCheckbox && (
            <Icon
              name={isPicked ? 'checkmark-circle' : 'ellipse-outline'}
              color={isPicked ? 'brandText' : 'textSoft'}
            />
          )}
          <View style={styles.bubble}>{bubble}</View>
        </Touchable>
      )}
    />
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  picked: { backgroundColor: colors.brandTint },
  // Selectable text would take the tap for itself.
  bubble: { flex: 1, pointerEvents: 'none' },
}));
