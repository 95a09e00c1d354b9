import type { Byline as Written, Juror } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Pill } from '../components';
import { space } from '../constants';
import { timeAgo } from '../locales/dates';
import { jurorName, jurorTraits } from '../locales/jurors';

interface BylineProps {
  item: Juror &
    Pick<Written, 'createdAt'> &
    Partial<Written> & { byAuthor?: boolean; withheld?: boolean };
  /** Stands at the right. */
  children?: ReactNode;
}

export function Byline({ item, children }: BylineProps): ReactNode {
  const { t } = useTranslation();
  const details = [
    jurorTraits(item),
    timeAgo(item.createdAt),
    item.editedAt && t('community.edited'),
  ];
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <View style={styles.name}>
          <AppText variant="small" weight="bold">
            {jurorName(item)}
          </AppText>
          {(item.mine || item.byAuthor) && (
            <Pill tone="brand" label={t(item.mine ? 'community.you' : 'community.author')} />
          )}
          {item.hidden && (
            <Pill tone="warning" icon="eye-off-outline" label={t('community.hidden')} />
          )}
          {item.withheld && !item.hidden && (
            <Pill icon="eye-off-outline" tone="neutral" label={t('deal.commentWithheld')} />
          )}
        </View>
        <AppText variant="caption" color="textSoft">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
