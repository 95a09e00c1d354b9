import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Dot, Icon, Touchable } from '../components';
import { corner, layout, shadow, space } from '../constants';
import { useHasUnreadNotices } from '../queries/notices';
import { themedStyles } from '../stores/theme';
import { useKeyboardOpen } from '../utils/useKeyboardOpen';
import type { TabParams } from '../constants/routes';

const ICONS = {
  Trial: 'hammer',
  Jury: 'people',
  Counsel: 'chatbubble-ellipses',
  Balance: 'swap-horizontal',
  Board: 'newspaper',
  Me: 'person',
} as const satisfies Record<keyof TabParams, string>;

// Six labels share one row. With larger text, a long press on iOS shows the label enlarged.
const LABEL_SCALE = 1.3;

export function TabPill({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasUnread = useHasUnreadNotices();
  if (useKeyboardOpen()) return null;
  return (
    <View
      role="tablist"
      aria-label={t('common.appName')}
      style={[styles.pill, { bottom: insets.bottom + layout.tabBarInset }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const label = t(`common.tabs.${name}`);
        const active = index === state.index;
        const color = active ? 'brandText' : 'textSoft';
        const hasNews = hasUnread && name === 'Trial';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={hasNews ? t('inbox.withNews', { name: label }) : undefined}
            aria-selected={active}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View>
              <Icon
                name={active ? ICONS[name] : `${ICONS[name]}-outline`}
                size={23}
                color={color}
              />
              {hasNews && <Dot style={styles.dot} />}
            </View>
            <AppText
              variant="micro"
              weight={active ? 'heavy' : 'semibold'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={LABEL_SCALE}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    ...shadow.high,
    position: 'absolute',
    left: layout.tabBarInset,
    right: layout.tabBarInset,
    height: layout.tabBarHeight,
    flexDirection: 'row',
    paddingHorizontal: space.sm,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  dot: { position: 'absolute', top: -3, right: -9 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: corner.lg },
}));
