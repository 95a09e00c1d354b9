import type { EarlierStep } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PartyNames } from '../../../cases/partyNames';
import { doneLabel } from '../../../cases/stepDates';
import { AppText, Card, Icon } from '../../../components';
import { space } from '../../../constants';
import { themedStyles } from '../../../stores/theme';
import { Doer } from './Doer';

interface EarlierStepsProps {
  steps: EarlierStep[];
  names: PartyNames;
  now: Date;
}

/** What was done under the first ruling, as a line of dots. */
export function EarlierSteps({ steps, names, now }: EarlierStepsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (steps.length === 0) return null;
  return (
    <Card>
      <AppText role="heading" aria-level={3} variant="small" weight="bold" color="good">
        {t('makingUp.earlier.title')}
      </AppText>
      {steps.map(({ who, action, doneAt }, place) => (
        <View key={place} style={styles.step}>
          <View style={styles.track}>
            <Icon name="checkmark-circle" size={22} color="good" />
            {place < steps.length - 1 && <View style={styles.thread} />}
          </View>
          <View style={styles.words}>
            <View style={styles.tags}>
              <Doer who={who} names={names} />
              <AppText variant="caption" color="textSoft">
                {doneLabel(doneAt, now)}
              </AppText>
            </View>
            <AppText variant="small" color={action ? 'text' : 'textSoft'}>
              {action ?? t('makingUp.earlier.unread')}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  step: { flexDirection: 'row', gap: space.md },
  track: { alignItems: 'center' },
  thread: { flex: 1, width: 2, marginBottom: -space.md, backgroundColor: colors.goodTint },
  words: { flex: 1, gap: space.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
}));
