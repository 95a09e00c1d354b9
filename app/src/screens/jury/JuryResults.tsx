import type { ChartRow, Tally } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../components';
import { space } from '../../constants';
import type { PartyNames } from '../../cases/partyNames';
import { RatioLine } from '../../cases/RatioLine';
import { RowTitle, SplitRow } from './SplitRow';

function Panel({
  title,
  note,
  children,
}: {
  title: string;
  note?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Card style={styles.panel}>
      <AppText role="heading" aria-level={2} variant="subheading">
        {title}
      </AppText>
      {children}
      {note ? (
        <AppText variant="caption" color="textSoft">
          {note}
        </AppText>
      ) : null}
    </Card>
  );
}

function Chart({
  title,
  rows,
  names,
}: {
  title: string;
  rows: ChartRow[];
  names: PartyNames;
}): ReactNode {
  const { t } = useTranslation();
  const groupNames = {
    ...t('common.gender', { returnObjects: true }),
    ...t('common.ageBand', { returnObjects: true }),
    others: t(rows.length > 1 ? 'jury.charts.others' : 'jury.charts.everyone'),
  };
  const isPooled = rows.some(({ group }) => group === 'others');
  return (
    <Panel title={title} note={isPooled ? t('jury.charts.pooled') : undefined}>
      {rows.map(({ group, total, percentages }) => (
        <SplitRow
          key={group}
          group={groupNames[group]}
          total={total}
          split={percentages}
          names={names}
        />
      ))}
    </Panel>
  );
}

interface JuryResultsProps {
  tally: Tally;
  faultA: number;
  names: PartyNames;
}

export function JuryResults({
  tally: { total, percentages, charts },
  faultA,
  names,
}: JuryResultsProps): ReactNode {
  const { t } = useTranslation();
  if (!percentages) return null;
  return (
    <>
      <Panel title={t('jury.result.title')} note={charts ? undefined : t('jury.charts.tooFew')}>
        <SplitRow group={t('jury.result.jury')} total={total} split={percentages} names={names} />
        <View style={styles.judge}>
          <RowTitle title={t('jury.result.judge')} note={t('trial.ratio.share')} />
          <RatioLine names={names} faultA={faultA} />
        </View>
      </Panel>
      {charts && <Chart title={t('jury.charts.gender')} rows={charts.gender} names={names} />}
      {charts && <Chart title={t('jury.charts.ageBand')} rows={charts.ageBand} names={names} />}
    </>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.lg }, judge: { gap: space.xs } });
