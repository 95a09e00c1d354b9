import type { CounselThread } from '@couple-verdict/contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Divider, IconTile, Pill } from '../../components';
import { space } from '../../constants';
import { timeAgo } from '../../locales/dates';
import { excerptOf } from '../../utils/excerpt';

const STATE_TONES = { answering: 'violet', answered: 'neutral', failed: 'bad' } as const;

function progressOf({ state, turnsLeft }: CounselThread, t: TFunction): string {
  if (state !== 'answered') return t(`counsel.${state}`);
  return turnsLeft > 0 ? t('counsel.turnsLeft', { count: turnsLeft }) : t('counsel.finished');
}

export function ThreadCard({
  thread,
  onPress,
}: {
  thread: CounselThread;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress}>
      <View style={styles.row}>
        <IconTile icon="chatbubble-ellipses-outline" />
        <AppText weight="semibold" numberOfLines={2} style={styles.words}>
          {excerptOf(thread.turns[0]?.text ?? '')}
        </AppText>
      </View>
      <Divider />
      <View style={styles.row}>
        <AppText variant="caption" color="textSoft" style={styles.words}>
          {timeAgo(thread.createdAt)}
        </AppText>
        <Pill label={progressOf(thread, t)} tone={STATE_TONES[thread.state]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
