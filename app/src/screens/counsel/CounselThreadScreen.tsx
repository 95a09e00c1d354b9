import { cleanText, type CounselThread } from '@couple-verdict/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  ConfirmSheet,
  DetailHeader,
  IconButton,
  QueryFallback,
  SafetyNotice,
  Screen,
} from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { isWithdrawn } from '../../queries/client';
import { useCounselThread, useDeleteCounsel, useFollowUp } from '../../queries/counsel';
import { discardDraft, readDraft, useDraft } from '../../services/drafts';
import { ReportSheet } from '../community/ReportSheet';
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
  const query = useCounselThread(route.params.threadId);
  if (!query.data || isWithdrawn(query.error)) {
    return (
      <Screen header={<DetailHeader title={title} />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <Conversation
      key={query.data.id}
      title={title}
      thread={query.data}
      onDeleted={() => navigation.popTo('Tabs', { screen: 'Counsel' })}
    />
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

  const draftKey = `counsel:${thread.id}`;
  const [draft, setDraft, clearDraft] = useDraft(draftKey, '');
  const followUp = useFollowUp(thread.id, ({ text }) => {
    // Words typed while the message was on its way must stay.
    if (cleanText(readDraft<string>(draftKey) ?? '') === text) clearDraft();
  });
  const deletion = useDeleteCounsel(thread.id, () => {
    discardDraft(draftKey);
    onDeleted();
  });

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
          draft={draft}
          onChangeDraft={setDraft}
          onSend={(text) => followUp.run({ text })}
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
