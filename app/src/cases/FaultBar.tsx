import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../stores/theme';
import { useReducedMotion } from '../utils/motion';

const GLIDE = { delay: 150, duration: 800, easing: Easing.out(Easing.cubic) };
/** In percent of the bar, like the shares. */
const GAP = 1;

interface FaultBarProps {
  faultA: number;
  /** Glides to `faultA` from `from`, as scales tip. */
  animated?: boolean;
  from?: number;
  height?: number;
  onHero?: boolean;
}

function useGlide(target: number, from: number, moves: boolean): number {
  const [position] = useState(() => new Animated.Value(from));
  const [shown, setShown] = useState(from);
  useEffect(() => {
    if (!moves) return;
    const listener = position.addListener(({ value }) => setShown(value));
    const glide = Animated.timing(position, { ...GLIDE, toValue: target, useNativeDriver: false });
    glide.start();
    return () => {
      glide.stop();
      position.removeListener(listener);
    };
  }, [position, target, moves]);
  return moves ? shown : target;
}

/** Decoration only: the names and figures beside it carry the meaning. */
export function FaultBar({
  faultA,
  animated = false,
  from = 50,
  height = 8,
  onHero = false,
}: FaultBarProps): ReactNode {
  const { colors } = useTheme();
  const reducedMotion = useReducedMotion();
  const share = useGlide(faultA, from, animated && !reducedMotion);
  const room = share > 0 && share < 100 ? 100 - GAP : 100;
  const widthA = (room * share) / 100;
  const widthB = room - widthA;
  const shape = { height, rx: height / 2, ry: height / 2 };
  return (
    <View aria-hidden style={{ height }}>
      <Svg width="100%" height={height}>
        {widthA > 0 && (
          <Rect {...shape} width={`${widthA}%`} fill={onHero ? colors.sideAOnHero : colors.sideA} />
        )}
        {widthB > 0 && (
          <Rect {...shape} x={`${100 - widthB}%`} width={`${widthB}%`} fill={colors.sideB} />
        )}
      </Svg>
    </View>
  );
}
