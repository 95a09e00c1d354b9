import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, ConfirmSheet, IconTile, Screen } from '../../../components';
import { space } from '../../../constants';
import { giveUpOnLock } from '../../../services/leaving';
import { useLock } from '../../../stores/lock';
import { Unlock } from './Unlock';

export default function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const [confirming, setConfirming] = useState(false);
  const hasPin = useLock(({ setting }) => Boolean(setting?.pin));
  return (
    <Screen>
      <View style={styles.top}>
        <IconTile icon="lock-closed" size={64} />
        <AppText role="heading" variant="heading" align="center">
          {t('lock.locked')}
        </AppText>
      </View>
      <Unlock />
      <Button
        compact
        variant="bare"
        label={t(hasPin ? 'lock.forgot.pin' : 'lock.forgot.phone')}
        onPress={() => setConfirming(true)}
      />
      <ConfirmSheet
        visible={confirming}
        onClose={() => setConfirming(false)}
        title={t('lock.forgot.title')}
        message={t('lock.forgot.body')}
        confirmLabel={t('lock.forgot.confirm')}
        onConfirm={giveUpOnLock}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'center', gap: space.md, marginTop: 2 * space.page, marginBottom: space.lg },
});
