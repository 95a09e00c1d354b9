import type { Case } from '@couple-verdict/contract';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Divider, Icon, IconTile, Pill, type IconName } from '../components';
import { space, type Tone } from '../constants';
import { usePartyNames } from './partyNames';
import { RatioLine } from './RatioLine';
import { caseCaption, caseNote, caseStatus, type CaseStatus } from './caseStatus';

const LOOKS: Record<CaseStatus, { icon: IconName; tone: Tone }> = {
  judging: { icon: 'hourglass-outline', tone: 'brand' },
  judged: { icon: 'document-text-outline', tone: 'neutral' },
  awaitingPartner: { icon: 'mail-outline', tone: 'violet' },
  linkExpired: { icon: 'mail-outline', tone: 'warning' },
  rejudging: { icon: 'hourglass-outline', tone: 'brand' },
  final: { icon: 'ribbon-outline', tone: 'good' },
  madeUp: { icon: 'heart', tone: 'good' },
  failed: { icon: 'refresh', tone: 'bad' },
  noDispute: { icon: 'create-outline', tone: 'warning' },
  otherLanguage: { icon: 'language-outline', tone: 'warning' },
  // Plain on purpose: someone else may glance at this list.
  notHeard: { icon: 'document-outline', tone: 'neutral' },
};

interface CaseCardProps {
  courtCase: Case;
  onPress: () => void;
  subtitle?: string;
  badge?: ComponentProps<typeof Pill>;
  note?: string;
  /** Stands above the bar. The card is one button, so this holds no control. */
  children?: ReactNode;
}

export function CaseCard({
  courtCase,
  onPress,
  subtitle,
  badge,
  note,
  children,
}: CaseCardProps): ReactNode {
  const { t } = useTranslation();
  const names = usePartyNames(courtCase);
  const status = caseStatus(courtCase);
  const { icon, tone } = LOOKS[status];
  return (
    <Card onPress={onPress}>
      <View style={styles.top}>
        <IconTile icon={icon} />
        <View style={styles.heading}>
          <View style={styles.words}>
            <AppText weight="bold">{courtCase.title}</AppText>
            <AppText variant="caption" color="textSoft">
              {subtitle ?? caseCaption(courtCase, t)}
            </AppText>
          </View>
          <Pill {...(badge ?? { tone, label: t(`trial.status.${status}`) })} />
        </View>
      </View>
      {children}
      {courtCase.verdict && <RatioLine names={names} faultA={courtCase.verdict.faultA} />}
      <Divider />
      <View style={styles.foot}>
        <AppText variant="caption" color="textSoft" style={styles.note}>
          {note ?? caseNote(courtCase, t)}
        </AppText>
        <Icon name="chevron-forward" size={16} color="textSoft" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', gap: space.md },
  // With large text the pill drops under the title instead of squeezing it.
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: space.sm,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  foot: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  note: { flex: 1 },
});
