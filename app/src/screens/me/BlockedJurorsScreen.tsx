import type { Block } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, DetailHeader, PagedList, Screen } from '../../components';
import type { ScreenProps } from '../../constants/routes';
import { useBlocks, useUnblock } from '../../queries/blocks';
import { formatDate } from '../../locales/dates';
import { jurorName } from '../../locales/jurors';

function BlockedJuror({ block }: { block: Block }): ReactNode {
  const { t } = useTranslation();
  const unblock = useUnblock(block.jurorNo);
  const juror = jurorName(block);
  return (
    <Card style={styles.row}>
      <View style={styles.words}>
        <AppText weight="bold">{juror}</AppText>
        <AppText variant="caption" color="textSoft">
          {t('community.block.since', { date: formatDate(block.createdAt) })}
        </AppText>
      </View>
      <Button
        compact
        variant="outline"
        label={t('community.block.undo')}
        aria-label={t('community.block.undoFor', { juror })}
        busy={unblock.isPending}
        onPress={unblock.run}
      />
    </Card>
  );
}

export default function BlockedJurorsScreen({
  navigation,
}: ScreenProps<'BlockedJurors'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen scroll={false} header={<DetailHeader title={t('community.block.listTitle')} />}>
      <PagedList
        query={useBlocks()}
        keyOf={({ jurorNo }) => String(jurorNo)}
        renderItem={(block) => <BlockedJuror block={block} />}
        empty={{
          icon: 'ban-outline',
          title: t('community.block.emptyTitle'),
          message: t('community.block.emptyBody'),
          action: {
            label: t('community.block.emptyAction'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Board' }),
          },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  words: { flexGrow: 1 },
});
