import { cleanText, TEXT_LIMITS, type CommentTarget } from '@couple-verdict/contract';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Composer } from '../../components';
import { commentDraftKey, useSendComment } from '../../queries/comments';
import { useDraft } from '../../services/drafts';
import { discardSentDraft } from '../../services/sendKeys';
import { toast } from '../../services/toast';

interface CommentComposerProps {
  target: CommentTarget;
  ref: Ref<TextInput>;
}

export function CommentComposer({ target, ref }: CommentComposerProps): ReactNode {
  const { t } = useTranslation();
  const draftKey = commentDraftKey(target);
  const [text, setText, clear] = useDraft(draftKey, '');
  const send = useSendComment(target, (sent) => {
    // Whatever was typed while it was on its way stays.
    const typed = cleanText(text);
    const unsent = typed.startsWith(sent) ? typed.slice(sent.length).trimStart() : text;
    discardSentDraft(draftKey);
    if (unsent) setText(unsent);
    else clear();
    toast.success(t('community.comments.sent'));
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
