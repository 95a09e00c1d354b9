import { TEXT_LIMITS, type CounselThread } from '@couple-verdict/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Composer } from '../../components';
import { useRetryCounsel } from '../../queries/counsel';

interface ThreadFooterProps {
  thread: CounselThread;
  draft: string;
  onChangeDraft: (text: string) => void;
  onSend: (text: string) => void;
  sending: boolean;
}

export function ThreadFooter({
  thread,
  draft,
  onChangeDraft,
  onSend,
  sending,
}: ThreadFooterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const retry = useRetryCounsel(thread.id);
  const [editing, setEditing] = useState(false);
  const failed = thread.state === 'failed';
  if (editing && !failed) setEditing(false);

  if (thread.turnsLeft === 0) {
    return (
      <>
        <Note text={t('errors.code.turnLimit')} />
        <Button label={t('counsel.start')} onPress={() => navigation.navigate('NewCounsel')} />
      </>
    );
  }

  function editFailedMessage(): void {
    const unanswered = thread.turns.at(-1)?.text ?? '';
    // An edit that was begun earlier is in the draft already.
    if (!draft.includes(unanswered)) onChangeDraft([unanswered, draft].filter(Boolean).join('\n'));
    setEditing(true);
  }

  if (failed && !editing) {
    return (
      <>
        <Button
          icon="refresh"
          label={t('common.retry')}
          busy={retry.isPending}
          onPress={() => retry.run()}
        />
        <Button variant="bare" label={t('counsel.editMessage')} onPress={editFailedMessage} />
      </>
    );
  }

  return (
    <>
      {failed && <Note text={t('counsel.replacing')} />}
      <Composer
        label={t('counsel.message')}
        placeholder={t('counsel.messagePlaceholder')}
        value={draft}
        onChangeText={onChangeDraft}
        onSend={onSend}
        limit={TEXT_LIMITS.counselFollowUp}
        busy={sending}
        disabled={thread.state === 'answering'}
      />
    </>
  );
}

function Note({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="caption" color="textSoft" align="center">
      {text}
    </AppText>
  );
}
