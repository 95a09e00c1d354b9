import { minutesInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon } from '../../../components';
import { space } from '../../../constants';
import { themedStyles } from '../../../stores/theme';
import { LONG_GAP_MINUTES, type Gap } from './timeline';

export function GapMarker({ gap }: { gap: Gap }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function describe(): string {
    if (gap.minutes < LONG_GAP_MINUTES) return t('replay.gap.midnight');
    const hours = Math.floor(gap.minutes / minutesInHour);
    const minutes = gap.minutes % minutesInHour;
    const span = [
      hours > 0 && t('common.hours', { count: hours }),
      minutes > 0 && t('common.minutes', { count: minutes }),
    ]
      .filter(Boolean)
      .join(' ');
    const later = t(gap.isExact ? 'replay.gap.later' : 'replay.gap.aboutLater', { span });
    return gap.crossesMidnight ? t('replay.gap.nextDay', { later }) : later;
  }

  return (
    <View style={styles.marker}>
      <View style={styles.rule} />
      <Icon name={gap.crossesMidnight ? 'moon' : 'time-outline'} size={12} color="textSoft" />
      <AppText variant="caption" color="textSoft" align="center" style={styles.words}>
        {describe()}
      </AppText>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  marker: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: space.md },
  rule: { flexGrow: 1, height: 1, marginHorizontal: space.xs, backgroundColor: colors.line },
  words: { flexShrink: 1 },
}));
