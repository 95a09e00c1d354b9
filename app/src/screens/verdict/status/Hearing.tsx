import type { Case, HearingProgress } from '@couple-verdict/contract';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText, GradientPanel, Icon } from '../../../components';
import { corner, space } from '../../../constants';
import { themedStyles, useTheme } from '../../../stores/theme';
import { useReducedMotion } from '../../../utils/motion';
import { ModelStatus } from '../../../components/ModelStatus';
import { judgeTone } from '../../../cases/judgeArt';
import { JudgeFace } from '../../../cases/JudgeFace';
import { usePartyNames } from '../../../cases/partyNames';
import { RatioFigures } from '../../../cases/RatioCard';

const STEP_OF = { queued: 0, loadingModel: 0, recording: 1, weighing: 2, writing: 3 } as const;
const STEPS = [...new Set(Object.values(STEP_OF))];

/** Everything here is what the server last reported. Nothing moves on a timer. */
export function Hearing({
  courtCase,
  progress,
}: {
  courtCase: Case;
  progress: HearingProgress;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const names = usePartyNames(courtCase);
  const { stage, ahead, draft } = progress;
  const isSecond = courtCase.state === 'rejudging';
  return (
    <>
      <GradientPanel>
        <View style={styles.bench}>
          <JudgeFace tone={judgeTone(courtCase)} size={72} />
          <View style={styles.judge}>
            <AppText variant="subheading" color="onBrand">
              {t('verdict.judge')}
            </AppText>
            <AppText variant="small" color="onBrandSoft">
              {courtCase.amendment?.state === 'hearing'
                ? t('corrections.amend.hearing')
                : t(isSecond ? 'verdict.hearing.second' : 'verdict.hearing.first')}
            </AppText>
          </View>
        </View>
        <View role="status" aria-live="polite" style={styles.words}>
          <AppText variant="heading" color="onBrand">
            {t(`verdict.hearing.stage.${stage}`)}
          </AppText>
          <AppText variant="small" color="onBrandSoft">
            {stage === 'queued' && ahead > 0
              ? t('verdict.hearing.ahead', { count: ahead })
              : t(`verdict.hearing.detail.${stage}`)}
          </AppText>
        </View>
        <Steps current={STEP_OF[stage]} />
        {draft.faultA !== undefined && <RatioFigures names={names} faultA={draft.faultA} />}
      </GradientPanel>
      {stage === 'loadingModel' && <ModelStatus />}
      <AppText variant="caption" color="textSoft" align="center">
        {t('verdict.hearing.mayLeave')}
      </AppText>
    </>
  );
}

function Steps({ current }: { current: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const busy = useReducedMotion() ? (
    <Icon name="ellipse" size={12} color="sideBOnHero" />
  ) : (
    <ActivityIndicator aria-hidden color={colors.sideBOnHero} />
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('verdict.hearing.step', { step: current + 1, total: STEPS.length })}
      style={styles.steps}
    >
      {STEPS.map((step) => (
        <Fragment key={step}>
          {step > 0 && <View style={[styles.link, step <= current && styles.reached]} />}
          <View style={[styles.dot, step < current && styles.reached]}>
            {step < current && <Icon name="checkmark" size={16} color="onAccent" />}
            {step === current && busy}
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bench: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  judge: { flex: 1 },
  words: { gap: 2 },
  steps: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginVertical: space.xs },
  dot: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    backgroundColor: colors.glassLine,
  },
  link: { flex: 1, height: 2, backgroundColor: colors.glassLine },
  reached: { backgroundColor: colors.sideAOnHero },
}));
