import type { Notice, NoticeKind } from '@couple-verdict/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  DetailHeader,
  Dot,
  IconTile,
  PagedList,
  Screen,
  type IconName,
} from '../../components';
import type { ScreenProps } from '../../constants/routes';
import { timeAgo } from '../../locales/dates';
import { useCase } from '../../queries/cases';
import { usePost } from '../../queries/posts';
import { useHasUnreadNotices, useInbox, useMarkAllRead } from '../../queries/notices';

const ICONS: Record<NoticeKind, IconName> = {
  verdictReady: 'document-text-outline',
  hearingFailed: 'refresh',
  partnerWantsToTalk: 'chatbubbles-outline',
  partnerAnswered: 'mail-open-outline',
  secondHearingEnded: 'hammer-outline',
  casePublished: 'people-outline',
  ruleProposed: 'create-outline',
  ruleAgreed: 'ribbon-outline',
  checkInDue: 'heart-outline',
  newComment: 'chatbubble-outline',
};
const ABOUT_MAKING_UP: NoticeKind[] = ['ruleProposed', 'ruleAgreed', 'checkInDue'];

const idOf = ({ id }: Notice): string => id;

// A notice holds no text, so its title comes through the rules of its case or post.
function CaseNotice({ notice, caseId }: { notice: Notice; caseId: string }): ReactNode {
  return <NoticeCard notice={notice} title={useCase(caseId).data?.title} />;
}

function PostNotice({ notice, postId }: { notice: Notice; postId: string }): ReactNode {
  return <NoticeCard notice={notice} title={usePost(postId).data?.title} />;
}

function renderNotice(notice: Notice): ReactNode {
  const { caseId, postId } = notice;
  if (caseId) return <CaseNotice notice={notice} caseId={caseId} />;
  return postId && <PostNotice notice={notice} postId={postId} />;
}

function NoticeCard({ notice, title }: { notice: Notice; title?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, caseId, postId, read, createdAt } = notice;
  const name = [t(`inbox.kind.${kind}`), title, timeAgo(createdAt)].filter(Boolean).join(', ');

  function open(): void {
    if (postId) navigation.navigate('Post', { postId });
    else if (caseId && kind === 'newComment') navigation.navigate('JuryCase', { caseId });
    else if (caseId)
      navigation.navigate('Verdict', {
        caseId,
        ...(ABOUT_MAKING_UP.includes(kind) && { view: 'makeUp' }),
      });
  }

  return (
    <Card
      aria-label={read ? name : t('inbox.withNews', { name })}
      onPress={open}
      style={styles.row}
    >
      <IconTile icon={ICONS[kind]} tone={read ? 'neutral' : 'brand'} />
      <View style={styles.words}>
        <AppText weight={read ? 'regular' : 'bold'}>{t(`inbox.kind.${kind}`)}</AppText>
        <AppText variant="small" color="textSoft" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSoft">
          {timeAgo(createdAt)}
        </AppText>
      </View>
      {!read && <Dot />}
    </Card>
  );
}

export default function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactNode {
  const { t } = useTranslation();
  const markAll = useMarkAllRead();
  const markAllButton = useHasUnreadNotices() && (
    <Button
      compact
      variant="bare"
      label={t('inbox.markAllRead')}
      busy={markAll.isPending}
      onPress={markAll.run}
      style={styles.markAll}
    />
  );
  return (
    <Screen
      scroll={false}
      header={<DetailHeader title={t('inbox.title')} actions={markAllButton} />}
    >
      <PagedList
        query={useInbox()}
        keyOf={idOf}
        renderItem={renderNotice}
        empty={{
          icon: 'notifications-outline',
          title: t('inbox.empty.title'),
          message: t('inbox.empty.body'),
          action: {
            label: t('inbox.empty.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Trial' }),
          },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  markAll: { maxWidth: '50%' },
});
