import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, type Tone } from '../constants';
import { errorMessage } from '../services/errorMessage';
import { isWithdrawn } from '../sync/client';
import type { ApiError } from '../services/apiError';
import { useTheme } from '../stores/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconTile, type IconName } from './Icon';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={64} />
      <AppText
        role="heading"
        aria-level={2}
        variant="subheading"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      {message ? (
        <AppText variant="small" color="textSoft" align="center">
          {message}
        </AppText>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.brandText} />
    </View>
  );
}

export function OfflineState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title={t('common.offlineTitle')}
      message={t('common.offlineBody')}
    />
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: ApiError;
  onRetry: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  const message = errorMessage(error);
  if (isWithdrawn(error))
    return (
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title={t('common.gone')}
        message={message}
      />
    );
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="bad"
      title={t('common.loadFailed')}
      message={message}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xxl,
    paddingVertical: space.section,
  },
  title: { marginTop: space.sm },
  action: { maxWidth: '100%', marginTop: space.md, paddingHorizontal: space.xxl },
});
