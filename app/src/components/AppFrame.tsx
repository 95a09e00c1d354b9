import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, shadow, space } from '../constants';
import { useHealth } from '../queries/health';
import { useLanguageSync } from '../queries/me';
import { useIsOnline } from '../services/connectivity';
import { useSystemChrome } from '../services/device';
import { themedStyles, useTheme } from '../stores/theme';
import { useKeyboardOpen } from '../utils/useKeyboardOpen';
import { AppText } from './AppText';

/** The centred column that every screen stands in. It shrinks above the keyboard. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardOpen = useKeyboardOpen();
  const online = useIsOnline();
  const standIn = useHealth().data?.standIn;
  useSystemChrome();
  useLanguageSync();

  const notices = [
    ...(standIn ? [t('common.standIn')] : []),
    ...(online ? [] : [t('common.offlineStrip')]),
  ];
  const uncoveredInsets = {
    ...insets,
    top: notices.length > 0 ? 0 : insets.top,
    bottom: keyboardOpen ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView testID="app-frame" behavior="padding" style={styles.window}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View role="main" style={styles.column}>
        {notices.length > 0 && (
          <View role="status" style={[styles.notices, { paddingTop: insets.top + space.xs }]}>
            {notices.map((notice) => (
              <AppText
                key={notice}
                variant="caption"
                weight="semibold"
                color="warning"
                align="center"
              >
                {notice}
              </AppText>
            ))}
          </View>
        )}
        <SafeAreaInsetsContext value={uncoveredInsets}>{children}</SafeAreaInsetsContext>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.inset },
  column: {
    ...shadow.mid,
    flex: 1,
    width: '100%',
    maxWidth: layout.columnWidth,
    backgroundColor: colors.page,
  },
  notices: {
    paddingHorizontal: space.lg,
    paddingBottom: space.xs,
    backgroundColor: colors.warningTint,
  },
}));
