import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, IconButton } from '../../../components';
import type { ReplayOrder } from '../../../queries/replays';

/** Says that a replay is being written, or why the last one was not. */
export function OrderStatus({ order }: { order: ReplayOrder }): ReactNode {
  const { t } = useTranslation();
  const { isPending, failure } = order;
  if (isPending)
    return (
      <Banner
        icon="hourglass-outline"
        title={t('replay.pending.title')}
        message={t('replay.pending.message')}
      />
    );
  if (!failure) return null;
  const reason = t(`errors.code.${failure}`);
  const wasRefunded = failure === 'modelFailed' || failure === 'judgeUnavailable';
  return (
    <View style={styles.row}>
      <View style={styles.banner}>
        <Banner
          tone="bad"
          icon="alert-circle-outline"
          message={wasRefunded ? t('replay.failedForFree', { reason }) : reason}
        />
      </View>
      <IconButton
        variant="bare"
        icon="close"
        label={t('common.close')}
        onPress={order.dismissFailure}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  banner: { flex: 1 },
});
