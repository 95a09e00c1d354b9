import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dot, IconButton } from '../../components';
import { space } from '../../constants';
import { useHasUnreadNotices } from '../../queries/notices';

/** Lies over the hero's upper corner, clear of a title that takes the whole width. */
export function InboxButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnread = useHasUnreadNotices();
  const name = t('inbox.title');
  return (
    <View style={styles.corner}>
      <IconButton
        variant="glass"
        icon="notifications-outline"
        label={hasUnread ? t('inbox.withNews', { name }) : name}
        onPress={() => navigation.navigate('Inbox')}
      />
      {hasUnread && <Dot style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: space.sm, right: space.lg },
  dot: { position: 'absolute', top: 0, right: 0 },
});
