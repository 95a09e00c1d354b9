import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, GRADIENTS, space } from '../constants';
import { useTheme } from '../stores/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TypingDots } from './TypingDots';

const AVATAR_SIZE = 28;

const LOOKS = {
  A: { text: 'onBrand', fill: 'brand', avatar: 'brand', onAvatar: 'onBrand' },
  B: { text: 'text', fill: 'warningTint', avatar: 'accent', onAvatar: 'onAccent' },
  tint: { text: 'text', fill: 'brandTint', avatar: 'brand', onAvatar: 'onBrand' },
} as const;

interface ChatBubbleProps {
  align: 'left' | 'right';
  /** A is teal and B amber, whichever side of the screen they stand on. `tint` is a third voice. */
  tone: keyof typeof LOOKS;
  speaker: string;
  /** Replaces the speaker's initial in the avatar. */
  avatarIcon?: IconName;
  /** It follows a bubble of the same speaker, so it has no avatar or name. */
  continued?: boolean;
  /** Leaves the name to screen readers, once the chat has shown who is who. */
  hideName?: boolean;
  /** Without text it shows typing dots. */
  text?: string;
  time?: string;
  /** A word above the time, such as "quoted". */
  note?: string;
}

export function ChatBubble({
  align,
  tone,
  speaker,
  avatarIcon,
  continued = false,
  hideName = false,
  text,
  time,
  note,
}: ChatBubbleProps): ReactNode {
  const { colors } = useTheme();
  const look = LOOKS[tone];
  const isRight = align === 'right';
  const fill = colors[look.fill];
  return (
    <View style={styles.message}>
      {!continued && (
        <AppText
          variant="caption"
          weight="semibold"
          color="textSoft"
          align={align}
          style={hideName ? styles.unseen : !isRight && styles.pastAvatar}
        >
          {speaker}
        </AppText>
      )}
      <View
        style={[styles.row, isRight && styles.reversed, !isRight && continued && styles.pastAvatar]}
      >
        {!isRight && !continued && (
          <View aria-hidden style={[styles.avatar, { backgroundColor: colors[look.avatar] }]}>
            {avatarIcon ? (
              <Icon name={avatarIcon} size={16} color={look.onAvatar} />
            ) : (
              <AppText
                variant="caption"
                weight="bold"
                color={look.onAvatar}
                allowFontScaling={false}
              >
                {Array.from(speaker)[0]?.toUpperCase()}
              </AppText>
            )}
          </View>
        )}
        <LinearGradient
          colors={tone === 'A' ? GRADIENTS.bubble : [fill, fill]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={[styles.bubble, isRight ? styles.fromRight : styles.fromLeft]}
        >
          {text === undefined ? (
            <TypingDots color={look.text} />
          ) : (
            <AppText selectable color={look.text}>
              {text}
            </AppText>
          )}
        </LinearGradient>
        <View style={styles.aside}>
          {note ? (
            <AppText variant="micro" weight="bold" color="textSoft" align={align}>
              {note}
            </AppText>
          ) : null}
          {time ? (
            <AppText variant="micro" color="textSoft" align={align}>
              {time}
            </AppText>
          ) : null}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: 2 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  reversed: { flexDirection: 'row-reverse' },
  pastAvatar: { paddingLeft: AVATAR_SIZE + 6 },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
  bubble: {
    maxWidth: '75%',
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.lg,
  },
  fromLeft: { borderBottomLeftRadius: corner.xs },
  fromRight: { borderBottomRightRadius: corner.xs },
  aside: { maxWidth: '25%' },
});
