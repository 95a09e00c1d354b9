import type { Case, Verdict } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, GradientPanel, Icon, Pill } from '../../../components';
import { space } from '../../../constants';
import { isMadeUp, stepCount } from '../../../cases/caseStatus';
import { Landmark } from '../Landmark';
import { StepCard } from './StepCard';

interface MakeUpProps {
  courtCase: Case;
  verdict: Verdict;
  /** Called once the closing panel is laid out. */
  onMadeUp?: () => void;
}

export function MakeUp({ courtCase, verdict, onMadeUp }: MakeUpProps): ReactNode {
  const { t } = useTranslation();
  const count = stepCount(courtCase);
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText role="heading" aria-level={2} variant="subheading">
          {t(courtCase.role === 'juror' ? 'verdict.makeUp.titleForOthers' : 'verdict.makeUp.title')}
        </AppText>
        {count.total > 0 && (
          <Pill
            tone={count.done > 0 ? 'good' : 'neutral'}
            label={t('verdict.makeUp.count', count)}
          />
        )}
      </View>
      {verdict.detail.steps.map((step, position) => (
        <Landmark key={`${verdict.id} ${position}`} name={`step ${position}`}>
          <StepCard {...{ courtCase, verdict, step, position }} />
        </Landmark>
      ))}
      {isMadeUp(courtCase) ? (
        <GradientPanel role="status" onLayout={onMadeUp} style={styles.madeUp}>
          <Icon name="heart" size={40} color="sideBOnHero" />
          <AppText serif variant="title" color="onBrand" align="center">
            {t('trial.status.madeUp')}
          </AppText>
          <AppText variant="small" color="onBrandSoft" align="center">
            {t('verdict.makeUp.adjourned')}
          </AppText>
        </GradientPanel>
      ) : (
        courtCase.ticks?.some(({ canTick }) => !canTick) && (
          <AppText variant="caption" color="textSoft" align="center">
            {t('verdict.makeUp.shared')}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.xs,
  },
  madeUp: { alignItems: 'center', gap: space.xs, paddingVertical: space.xxl },
});
