import type { Case, Ratio, Verdict } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Foldout, Pill } from '../../components';
import { space } from '../../constants';
import { NoteCard } from './NoteCard';
import { FACT_TONES } from './paper/FactItem';
import { OWN_SIDE, usePartyNames } from '../../cases/partyNames';
import { RatioLine } from '../../cases/RatioLine';

interface WhatChangedProps {
  courtCase: Case;
  before: Ratio;
  after: Verdict;
}

export function WhatChanged({ courtCase, before, after }: WhatChangedProps): ReactNode {
  const { t } = useTranslation();
  const names = usePartyNames(courtCase);
  const ownSide = OWN_SIDE[courtCase.role];
  const share = `fault${ownSide ?? 'A'}` as const;
  const shift = after[share] - before[share];
  const message =
    shift === 0
      ? t('verdict.changed.same')
      : t(shift > 0 ? 'verdict.changed.rose' : 'verdict.changed.fell', {
          count: Math.abs(shift),
          share: t(ownSide ? 'verdict.changed.yours' : 'verdict.changed.submitters'),
        });
  const groups = (['onlyB', 'disputed'] as const)
    .map((status) => ({
      status,
      facts: after.detail.facts.filter((fact) => fact.status === status),
    }))
    .filter(({ facts }) => facts.length > 0);
  const count = groups.flatMap(({ facts }) => facts).length;

  return (
    <NoteCard icon="swap-horizontal" title={t('verdict.changed.title')} message={message}>
      {(
        [
          ['before', before],
          ['after', after],
        ] as const
      ).map(([moment, { faultA }]) => (
        <View key={moment}>
          <AppText variant="caption" color="textSoft">
            {t(`verdict.changed.${moment}`)}
          </AppText>
          <RatioLine names={names} faultA={faultA} />
        </View>
      ))}
      {count > 0 ? (
        <Foldout label={t('verdict.changed.facts', { count })}>
          {groups.map(({ status, facts }) => (
            <View key={status} style={styles.group}>
              <Pill tone={FACT_TONES[status]} label={t(`verdict.changed.${status}`)} />
              {facts.map(({ text }, place) => (
                <AppText key={place} variant="small">
                  {text}
                </AppText>
              ))}
            </View>
          ))}
        </Foldout>
      ) : (
        <AppText variant="small">{t('verdict.changed.noFacts')}</AppText>
      )}
    </NoteCard>
  );
}

const styles = StyleSheet.create({ group: { alignItems: 'flex-start', gap: space.sm } });
