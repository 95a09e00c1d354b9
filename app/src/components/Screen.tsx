import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, type ReactNode, type Ref } from 'react';
import { View, type ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GRADIENTS, layout, space } from '../constants';
import { themedStyles } from '../stores/theme';
import { useToastsBelow } from '../stores/toastPlace';
import { FormScrollView } from './FormScrollView';

/** True inside a tab, where the tab bar floats over the foot of the screen. */
export const UnderTabBar = createContext(false);

/** The room that scrolling content leaves at its end, for the home bar and the floating tabs. */
export function useBottomClearance(): number {
  const tabBar = use(UnderTabBar) ? layout.tabBarHeight + layout.tabBarInset : 0;
  return useSafeAreaInsets().bottom + tabBar + space.lg;
}

interface ScreenProps {
  /** Stays at the top. */
  header?: ReactNode;
  /** Scrolls with the content, edge to edge. */
  hero?: ReactNode;
  /** Says that a list inside brings its own hero, so the status bar matches it. */
  underHero?: boolean;
  /** Lies over the top of the scrolling content, and does not move it. */
  pinned?: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls by itself. It then gets no padding. */
  scroll?: boolean;
  scrollProps?: ScrollViewProps & { ref?: Ref<ScrollView> };
  children?: ReactNode;
}

export function Screen({
  header,
  hero,
  underHero = Boolean(hero),
  pinned,
  footer,
  scroll = true,
  scrollProps,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const clearance = useBottomClearance();
  const isFocused = useIsFocused();
  const [headerView, placeToasts] = useToastsBelow();
  return (
    <View style={styles.screen} onLayout={placeToasts}>
      {underHero && isFocused && top > 0 && <StatusBar style="light" />}
      {underHero ? (
        <LinearGradient
          colors={GRADIENTS.heroEdge}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={{ height: top }}
        />
      ) : (
        <View style={[{ height: top }, Boolean(header) && styles.aboveHeader]} />
      )}
      <View ref={headerView} collapsable={false} onLayout={placeToasts}>
        {header}
      </View>
      {scroll ? (
        <View style={styles.fixed}>
          <FormScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrolled}
            {...scrollProps}
          >
            {hero}
            <View style={[styles.content, !footer && { paddingBottom: clearance }]}>
              {children}
            </View>
          </FormScrollView>
          {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
        </View>
      ) : (
        <View style={styles.fixed}>{children}</View>
      )}
      {footer ? <View style={[styles.footer, { paddingBottom: clearance }]}>{footer}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  aboveHeader: { backgroundColor: colors.card },
  scrolled: { flexGrow: 1 },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg },
  fixed: { flex: 1 },
  pinned: { position: 'absolute', top: 0, left: 0, right: 0 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
}));
