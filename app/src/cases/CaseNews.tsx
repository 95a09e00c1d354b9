import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Dot } from '../components';
import { space } from '../constants';
import { useUnreadNotices } from '../queries/notices';

/** What happened in a case since the user last opened it. */
export function CaseNews({ caseId }: { caseId: string }): ReactNode {
  const { t } = useTranslation();
  const unread = useUnreadNotices().data?.items.filter((notice) => notice.caseId === caseId) ?? [];
  // The hearing that follows an answer must not take its place.
  const news = unread.find(({ kind }) => kind === 'partnerAnswered') ?? unread[0];
  if (!news) return null;
  return (
    <View style={styles.row}>
      <Dot />
      <AppText variant="small" weight="bold" style={styles.words}>
        {t(`inbox.kind.${news.kind}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
