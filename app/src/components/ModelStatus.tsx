import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from './Banner';
import { corner, space } from '../constants';
import { useHealth } from '../queries/health';
import { themedStyles } from '../stores/theme';

/** Says why the judge cannot hear a case yet. Shows nothing once it can. */
export function ModelStatus(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const model = useHealth().data?.model;
  if (!model || model.state === 'ready') return null;
  if (model.state === 'unavailable')
    return (
      <Banner
        tone="warning"
        icon="alert-circle-outline"
        title={t('trial.model.unavailable')}
        message={t('trial.model.unavailableBody')}
      />
    );

  const percent = model.progress === null ? null : Math.floor(model.progress * 100);
  const title =
    percent === null ? t('trial.model.loading') : t('trial.model.downloading', { percent });
  return (
    <Banner icon="cloud-download-outline" title={title} message={t('trial.model.loadingBody')}>
      {percent !== null && (
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.filled, { width: `${percent}%` }]} />
        </View>
      )}
    </Banner>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { marginTop: space.sm, borderRadius: corner.pill, backgroundColor: colors.card },
  filled: { height: 6, borderRadius: corner.pill, backgroundColor: colors.sideA },
}));
