import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { corner, GRADIENTS, space } from '../constants';
import { themedStyles } from '../stores/theme';
import { AppText } from './AppText';

/** Any larger, and one word of a title is wider than a small phone. */
const TITLE_SCALE = 1.4;

/** The brand's gradient with its two faint circles. By itself it is a card. */
export function GradientPanel({ style, children, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <LinearGradient
      colors={GRADIENTS.hero}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.panel, style]}
      {...props}
    >
      <View style={[styles.circle, styles.upperCircle]} />
      <View style={[styles.circle, styles.lowerCircle]} />
      {children}
    </LinearGradient>
  );
}

interface HeroProps {
  eyebrow?: string;
  title: string;
  subtitle?: string;
  /** Stands to the right of the title. */
  aside?: ReactNode;
  children?: ReactNode;
}

export function Hero({ eyebrow, title, subtitle, aside, children }: HeroProps): ReactNode {
  const styles = useStyles();
  return (
    <GradientPanel style={styles.hero}>
      <View style={styles.top}>
        <View style={styles.words}>
          {eyebrow ? (
            <AppText variant="small" color="onBrandSoft">
              {eyebrow}
            </AppText>
          ) : null}
          <AppText
            role="heading"
            variant="title"
            color="onBrand"
            maxFontSizeMultiplier={TITLE_SCALE}
          >
            {title}
          </AppText>
          {subtitle ? <AppText color="onBrandSoft">{subtitle}</AppText> : null}
        </View>
        {aside}
      </View>
      {children}
    </GradientPanel>
  );
}

interface HeroFigureProps {
  label: string;
  value: string;
  /** One small line, where something else leads. */
  quiet?: boolean;
}

/** The hero's translucent card, for one figure. */
export function HeroFigure({ label, value, quiet }: HeroFigureProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.figure, !quiet && styles.glass]}>
      <AppText variant="small" color={quiet ? 'onBrandSoft' : 'onBrand'} style={styles.figureLabel}>
        {label}
      </AppText>
      <AppText variant={quiet ? 'small' : 'heading'} weight="heavy" color="onBrand">
        {value}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: { gap: space.md, padding: space.lg, borderRadius: corner.lg, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    borderRadius: corner.pill,
    backgroundColor: colors.glass,
    opacity: 0.45,
    pointerEvents: 'none',
  },
  upperCircle: { width: 220, height: 220, top: -70, right: -60 },
  lowerCircle: { width: 150, height: 150, bottom: -40, left: -60 },
  hero: {
    paddingHorizontal: space.xl,
    paddingTop: space.section,
    paddingBottom: space.xxl,
    borderRadius: 0,
    borderBottomLeftRadius: corner.hero,
    borderBottomRightRadius: corner.hero,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: space.xs },
  words: { flex: 1, gap: space.xs },
  figure: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  glass: {
    paddingVertical: space.md,
    borderRadius: corner.lg,
    borderWidth: 1,
    borderColor: colors.glassLine,
    backgroundColor: colors.glass,
  },
  figureLabel: { flex: 1 },
}));
