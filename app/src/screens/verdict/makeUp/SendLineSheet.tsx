import { cleanText } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, TextField } from '../../../components';
import { useDraft } from '../../../sync/drafts';
import { shareText } from '../../../services/share';

interface SendLineSheetProps {
  line: string;
  draftKey: string;
  onClose: () => void;
}

export function SendLineSheet({ line, draftKey, onClose }: SendLineSheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText, discard] = useDraft(draftKey, line);
  const message = cleanText(text);

  // The edit stays afterwards: Android says "shared" even when its share sheet was dismissed.
  async function send(): Promise<void> {
    const outcome = await shareText(message);
    if (outcome === 'shared' || outcome === 'copied') onClose();
  }

  return (
    <Sheet
      visible
      title={t('verdict.makeUp.editTitle')}
      onClose={onClose}
      footer={
        <Button
          icon="paper-plane-outline"
          label={t('common.send')}
          disabled={!message}
          onPress={send}
        />
      }
    >
      <TextField
        multiline
        label={t('verdict.makeUp.message')}
        hint={t('verdict.makeUp.editHint')}
        value={text}
        onChangeText={setText}
      />
      {text !== line && (
        <Button compact variant="bare" label={t('verdict.makeUp.restore')} onPress={discard} />
      )}
    </Sheet>
  );
}
