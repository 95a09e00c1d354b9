import { useIsFocused } from '@react-navigation/native';
import { use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, layout, space } from '../constants';
import { BehindLock } from '../stores/lock';
import { themedStyles } from '../stores/theme';
import { NATIVE_DRIVER, useReducedMotion } from '../utils/motion';
import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { SheetWindow } from './SheetWindow';

const RISE = { distance: 160, duration: 220 };

export interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  /** False when the content scrolls by itself. It then gets no padding. */
  scroll?: boolean;
  /** Takes all the height that it may, as a long list needs. */
  tall?: boolean;
  children?: ReactNode;
}

/** It steps aside while the lock or another screen, such as Sign-in, covers its own, and then comes back. */
export function Sheet({ visible, ...props }: SheetProps): ReactNode {
  const isFocused = useIsFocused();
  const isBehindLock = use(BehindLock);
  return visible && isFocused && !isBehindLock ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  onClose,
  title,
  footer,
  scroll = true,
  tall,
  children,
}: Omit<SheetProps, 'visible'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(reducedMotion ? 0 : RISE.distance));

  useEffect(() => {
    const rise = Animated.timing(translateY, {
      toValue: 0,
      duration: RISE.duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: NATIVE_DRIVER,
    });
    rise.start();
    return () => rise.stop();
  }, [translateY]);

  return (
    <SheetWindow
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) => {
          // A browser would follow the touch with a click on whatever lies under the scrim.
          event.preventDefault();
          onClose();
        }}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, { paddingTop: insets.top + space.page }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            tall && styles.tall,
            { paddingBottom: insets.bottom + space.lg, transform: [{ translateY }] },
          ]}
        >
          <View style={styles.handle} />
          <View style={styles.titleRow}>
            <AppText role="heading" variant="subheading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {scroll ? (
            <FormScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </FormScrollView>
          ) : (
            children
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </SheetWindow>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    width: '100%',
    maxWidth: layout.columnWidth,
    flexShrink: 1,
    borderTopLeftRadius: corner.xl,
    borderTopRightRadius: corner.xl,
    backgroundColor: colors.card,
  },
  tall: { flex: 1 },
  handle: {
    width: 40,
    height: 4,
    marginTop: space.sm,
    alignSelf: 'center',
    borderRadius: corner.pill,
    backgroundColor: colors.line,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
  },
  title: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.xl, paddingVertical: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.lg },
}));
