import type { Case, Verdict } from '@couple-verdict/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, GradientPanel, Icon, MenuGroup, MenuRow, Pill } from '../../../components';
import { space } from '../../../constants';
import { isMadeUp, stepCount } from '../../../cases/caseStatus';
import { usePartyNames } from '../../../cases/partyNames';
import { useNow } from '../../../utils/useNow';
import { Landmark } from '../Landmark';
import { CheckIn } from './CheckIn';
import { EarlierSteps } from './EarlierSteps';
import { OurRule } from './OurRule';
import { StepCard } from './StepCard';

interface MakeUpProps {
  courtCase: Case;
  verdict: Verdict;
  /** Called once the closing panel is laid out. */
  onMadeUp?: () => void;
}

/** In the order of the days: what was done, the steps, the rule, the check-in and the ending. */
export function MakeUp({ courtCase, verdict, onMadeUp }: MakeUpProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const names = usePartyNames(courtCase);
  const { id, role, makingUp } = courtCase;
  const count = stepCount(courtCase);
  const isAllDone = count.done === count.total;
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText role="heading" aria-level={2} variant="subheading">
          {t(role === 'juror' ? 'verdict.makeUp.titleForOthers' : 'verdict.makeUp.title')}
        </AppText>
        {count.total > 0 && (
          <Pill
            tone={count.done > 0 ? 'good' : 'neutral'}
            label={t('verdict.makeUp.count', count)}
          />
        )}
      </View>
      {makingUp && <EarlierSteps steps={makingUp.earlierSteps} names={names} now={now} />}
      {verdict.detail.steps.map((_step, position) => (
        <Landmark key={`${verdict.id} ${position}`} name={`step ${position}`}>
          <StepCard {...{ courtCase, verdict, position, now }} />
        </Landmark>
      ))}
      {makingUp && (
        <>
          {makingUp.isTogether && !isAllDone && (
            <AppText variant="caption" color="textSoft" align="center">
              {t('verdict.makeUp.shared')}
            </AppText>
          )}
          <Landmark name="rule">
            <OurRule {...{ courtCase, verdict, makingUp }} />
          </Landmark>
          <Landmark name="checkIn">
            <CheckIn {...{ courtCase, makingUp, now }} />
          </Landmark>
          {isMadeUp(courtCase) && (
            <GradientPanel role="status" onLayout={onMadeUp} style={styles.madeUp}>
              <Icon name="heart" size={40} color="sideBOnHero" />
              <AppText serif variant="title" color="onBrand" align="center">
                {t('trial.status.madeUp')}
              </AppText>
              <AppText variant="small" color="onBrandSoft" align="center">
                {t(isAllDone ? 'verdict.makeUp.adjourned' : 'makingUp.adjourned')}
              </AppText>
            </GradientPanel>
          )}
          <MenuGroup>
            <MenuRow
              icon="repeat"
              label={t('makingUp.again.title')}
              detail={t('makingUp.again.detail')}
              onPress={() => navigation.navigate('NewCase', { repeats: id })}
            />
          </MenuGroup>
        </>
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
