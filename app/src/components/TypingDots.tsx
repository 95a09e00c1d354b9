import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { space, TYPE_SCALE, type ColorName } from '../constants';
import { useTheme } from '../stores/theme';
import { NATIVE_DRIVER, useReducedMotion } from '../utils/motion';

/** When in the cycle each dot is brightest. */
const PEAKS = [0.25, 0.45, 0.65];

export function TypingDots({ color = 'textSoft' }: { color?: ColorName }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const reducedMotion = useReducedMotion();
  const [cycle] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (reducedMotion) return;
    const loop = Animated.loop(
      Animated.timing(cycle, {
        toValue: 1,
        duration: 1100,
        easing: Easing.linear,
        isInteraction: false,
        useNativeDriver: NATIVE_DRIVER,
      }),
    );
    loop.start();
    return () => loop.stop();
  }, [cycle, reducedMotion]);

  return (
    <View accessible role="img" aria-label={t('common.typing')} style={styles.dots}>
      {PEAKS.map((peak) => {
        const opacity = cycle.interpolate({
          inputRange: [peak - 0.25, peak, peak + 0.25],
          outputRange: [0.4, 1, 0.4],
          extrapolate: 'clamp',
        });
        return (
          <Animated.View
            key={peak}
            style={[styles.dot, { backgroundColor: colors[color], opacity }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    height: TYPE_SCALE.body.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
