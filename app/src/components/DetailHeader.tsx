import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space } from '../constants';
import { useGoBack } from '../utils/useGoBack';
import { themedStyles } from '../stores/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface DetailHeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces going back. Null removes the button. */
  onBack?: (() => void) | null;
  /** Round buttons on the right. */
  actions?: ReactNode;
  /** Stands under the title, such as a strip of sections. */
  children?: ReactNode;
}

export function DetailHeader({
  title,
  subtitle,
  onBack,
  actions,
  children,
}: DetailHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        {onBack !== null && (
          <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack ?? goBack} />
        )}
        <View style={styles.words}>
          <AppText role="heading" weight="bold" numberOfLines={subtitle ? 1 : 2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSoft" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.line },
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1, marginLeft: space.xs },
}));
