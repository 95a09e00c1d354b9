import type { KeyboardEvent, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { layout } from '../constants';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** react-native-web lets Space press only buttons, but it is also the key for a choice. */
function pressOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ' || event.target !== event.currentTarget) return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

const CHOICE_ROLES = ['checkbox', 'radio', 'switch', 'tab'];
const CHOICE_PROPS = Platform.select({ web: { onKeyDown: pressOnSpace } });

/** The base of every control: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ role = 'button', style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...(CHOICE_ROLES.includes(role) && CHOICE_PROPS)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: layout.touchTarget, minHeight: layout.touchTarget },
  pressed: { opacity: 0.7 },
});
