import { TEXT_LIMITS, type CommentTarget } from '@couple-verdict/contract';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type TextInput } from 'react-native';
import { Composer } from '../components';
import { commentDraftKey, useSendComment } from '../queries/comments';
import { useMessageDraft } from '../sync/useMessageDraft';

interface CommentComposerProps {
  target: CommentTarget;
  onPosted: () => void;
  ref: Ref<TextInput>;
}

export function CommentComposer({ target, onPosted, ref }: CommentComposerProps): ReactNode {
  const { t } = useTranslation();
  const { text, setText, onSent } = useMessageDraft(commentDraftKey(target));
  const send = useSendComment(target, (sent) => {
    onSent(sent);
    onPosted();
    AccessibilityInfo.announceForAccessibility(t('community.comments.sent'));
  });
  return (
    <Composer
      ref={ref}
      label={t('community.comments.field')}
      placeholder={t('community.comments.placeholder')}
      limit={TEXT_LIMITS.comment}
      value={text}
      onChangeText={setText}
      busy={send.isPending}
      onSend={send.run}
    />
  );
}
