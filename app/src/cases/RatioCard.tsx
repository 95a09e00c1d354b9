import type { Case, Verdict } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, GradientPanel, Icon, Touchable } from '../components';
import { space } from '../constants';
import { rulingCaption } from './caseStatus';
import { FaultBar } from './FaultBar';
import { judgeTone } from './judgeArt';
import { JudgeFace } from './JudgeFace';
import { usePartyNames, type PartyNames } from './partyNames';

/** A longer headline is set smaller, so that the reader's next step stays on the first screen. */
const LARGE_HEADLINE = { en: 110, ko: 60 };

interface RatioFiguresProps {
  names: PartyNames;
  faultA: number;
  from?: number;
}

/** For the gradient. A screen reader hears it as one sentence. */
export function RatioFigures({ names, faultA, from }: RatioFiguresProps): ReactNode {
  const { t } = useTranslation();
  const faultB = 100 - faultA;
  return (
    <View accessible role="img" aria-label={t('trial.ratio.spoken', { ...names, faultA, faultB })}>
      <View style={styles.names}>
        <AppText variant="small" weight="semibold" color="onBrand" style={styles.fill}>
          {names.A}
        </AppText>
        <AppText
          variant="small"
          weight="semibold"
          color="onBrand"
          align="right"
          style={styles.fill}
        >
          {names.B}
        </AppText>
      </View>
      <View style={styles.figures}>
        <AppText variant="display" color="sideAOnHero" style={styles.figure}>
          {faultA}
        </AppText>
        <AppText variant="caption" color="onBrandSoft" align="center" style={styles.fill}>
          {t('trial.ratio.share')}
        </AppText>
        <AppText variant="display" color="sideBOnHero" align="right" style={styles.figure}>
          {faultB}
        </AppText>
      </View>
      <FaultBar animated onHero height={14} faultA={faultA} from={from} />
    </View>
  );
}

interface RatioCardProps {
  courtCase: Case;
  verdict: Verdict;
  onOpenFirst?: () => void;
}

export function RatioCard({ courtCase, verdict, onOpenFirst }: RatioCardProps): ReactNode {
  const { t } = useTranslation();
  const names = usePartyNames(courtCase);
  const firstRatio = verdict.version > 1 ? courtCase.firstRatio : null;
  const { headline, language } = verdict.detail;
  const first = firstRatio && (
    <AppText variant="caption" color="onBrandSoft" style={styles.shrink}>
      {t('trial.ratio.first', firstRatio)}
    </AppText>
  );
  return (
    <GradientPanel>
      <View style={styles.top}>
        <JudgeFace tone={judgeTone(courtCase)} size={48} />
        <View style={styles.fill}>
          <View style={styles.bench}>
            <AppText weight="bold" color="onBrand">
              {t('verdict.judge')}
            </AppText>
            {first && onOpenFirst ? (
              <Touchable onPress={onOpenFirst} style={styles.link}>
                {first}
                <Icon name="chevron-forward" size={14} color="onBrandSoft" />
              </Touchable>
            ) : (
              first
            )}
          </View>
          <AppText variant="caption" color="onBrandSoft">
            {rulingCaption(verdict, t)}
          </AppText>
        </View>
      </View>
      <RatioFigures names={names} faultA={verdict.faultA} from={firstRatio?.faultA} />
      <AppText
        serif
        variant={headline.length > LARGE_HEADLINE[language] ? 'body' : 'subheading'}
        weight="bold"
        color="onBrand"
      >
        {headline}
      </AppText>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  bench: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  // The margin lets a full-size target sit in a line of small text.
  link: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', marginVertical: -10 },
  names: { flexDirection: 'row', alignItems: 'flex-end', gap: space.lg },
  figures: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm, marginBottom: space.xs },
  // As wide as "100", so that the caption stays centred at any ratio.
  figure: { minWidth: 64, flexShrink: 0 },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});
