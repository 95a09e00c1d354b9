import type { CounselThread } from '@couple-verdict/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  ConfirmSheet,
  DetailHeader,
  IconButton,
  QueryScreen,
  SafetyNotice,
  Screen,
} from '../../components';
import type { ScreenProps } from '../../constants/routes';
import {
  counselDraftKey,
  useCounselThread,
  useDeleteCounsel,
  useFollowUp,
} from '../../queries/counsel';
import { useMessageDraft } from '../../sync/useMessageDraft';
import { ReportSheet } from '../../community/ReportSheet';
import { AiNote, useCounsellorNames } from './counsellors';
import { ThreadFooter } from './ThreadFooter';
import { Transcript } from './Transcript';
import { useReveal } from './useReveal';

export default function CounselThreadScreen({
  route,
  navigation,
}: ScreenProps<'CounselThread'>): ReactNode {
  const { t } = useTranslation();
  const title = t('counsel.pair', useCounsellorNames());
  return (
    <QueryScreen query={useCounselThread(route.params.threadId)} title={title}>
      {(thread) => (
        <Conversation
          key={thread.id}
          title={title}
          thread={thread}
          onDeleted={() =>
            navigation.isFocused() && navigation.popTo('Tabs', { screen: 'Counsel' })
          }
        />
      )}
    </QueryScreen>
  );
}

interface ConversationProps {
  title: string;
  thread: CounselThread;
  onDeleted: () => void;
}

function Conversation({ title, thread, onDeleted }: ConversationProps): ReactNode {
  const { t } = useTranslation();
  const [scroller, reveal] = useReveal();
  const [sheet, setSheet] = useState<'report' | 'delete' | null>(null);
  const closeSheet = (): void => setSheet(null);

  const draft = useMessageDraft(counselDraftKey(thread.id));
  const followUp = useFollowUp(thread.id, draft.onSent);
  const deletion = useDeleteCounsel(thread.id, onDeleted);

  return (
    <Screen
      scrollProps={{ ref: scroller }}
      header={
        <DetailHeader
          title={title}
          subtitle={t('counsel.turnsLeft', { count: thread.turnsLeft })}
          actions={
            <IconButton
              icon="trash-outline"
              label={t('counsel.delete')}
              onPress={() => setSheet('delete')}
            />
          }
        />
      }
      footer={
        <ThreadFooter
          thread={thread}
          draft={draft.text}
          onChangeDraft={draft.setText}
          onSend={followUp.run}
          sending={followUp.isPending}
        />
      }
    >
      <AiNote />
      <Transcript thread={thread} onLatestLayout={reveal} />
      {thread.turns.some(({ role }) => role !== 'user') && (
        <Button
          compact
          variant="bare"
          icon="flag-outline"
          label={t('counsel.report')}
          onPress={() => setSheet('report')}
        />
      )}
      {followUp.safety && (
        <View onLayout={reveal}>
          <SafetyNotice notice={followUp.safety} />
        </View>
      )}
      <ReportSheet
        targetType="counsel"
        targetId={thread.id}
        visible={sheet === 'report'}
        onClose={closeSheet}
      />
      <ConfirmSheet
        danger
        visible={sheet === 'delete'}
        onClose={closeSheet}
        title={t('counsel.deleteTitle')}
        message={t('counsel.deleteBody')}
        confirmLabel={t('common.delete')}
        busy={deletion.isPending}
        onConfirm={() => deletion.run()}
      />
    </Screen>
  );
}
