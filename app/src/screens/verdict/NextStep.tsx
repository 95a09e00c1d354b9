import type { Case, Verdict } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OWN_SIDE } from '../../cases/partyNames';
import { AppText, Card, Icon } from '../../components';
import { space } from '../../constants';

interface NextStepProps {
  courtCase: Case;
  verdict: Verdict;
  onOpen: (position: number) => void;
}

/** The reader's first step that is not yet done: their own, and then those for the two together. */
export function NextStep({
  courtCase: { role, ticks },
  verdict,
  onOpen,
}: NextStepProps): ReactNode {
  const { t } = useTranslation();
  const ownSide = OWN_SIDE[role];
  if (!ownSide) return null;
  const open = verdict.detail.steps
    .map((step, position) => ({ ...step, position }))
    .filter(({ position }) => !ticks?.[position]?.done);
  const next = open.find(({ who }) => who === ownSide) ?? open.find(({ who }) => who === 'both');
  const color = next ? 'brandText' : 'good';
  return (
    <Card onPress={() => onOpen((next ?? open[0])?.position ?? 0)} style={styles.card}>
      <View style={styles.words}>
        <View style={styles.eyebrow}>
          <Icon name={next ? 'heart' : 'checkmark-circle'} size={14} color={color} />
          <AppText variant="caption" weight="bold" color={color}>
            {t(`verdict.next.${next?.who === 'both' ? 'together' : next ? 'own' : 'done'}`)}
          </AppText>
        </View>
        <AppText weight="semibold" numberOfLines={4}>
          {next?.action ?? t(open.length > 0 ? 'verdict.next.theirTurn' : 'verdict.next.nothing')}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textSoft" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.md },
  words: { flex: 1, gap: space.xs },
  eyebrow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
