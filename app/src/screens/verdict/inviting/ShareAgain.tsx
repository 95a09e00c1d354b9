import { isPast } from 'date-fns/isPast';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../../components';
import { LinkActions, LinkMessage } from './LinkMessage';
import { useLinkDrafts } from './useLinkDrafts';

/** Brings back the link that was made on this device, for as long as it works. */
export function ShareAgain({ caseId }: { caseId: string }): ReactNode {
  const { t } = useTranslation();
  const { keptLink, message, setMessage } = useLinkDrafts(caseId);
  const [visible, setVisible] = useState(false);
  if (!keptLink || isPast(keptLink.expiresAt)) return null;
  return (
    <>
      <Button
        compact
        variant="outline"
        icon="share-outline"
        label={t('deal.shareAgain')}
        onPress={() => setVisible(true)}
      />
      <Sheet
        visible={visible}
        onClose={() => setVisible(false)}
        title={t('invite.share.title')}
        footer={<LinkActions url={keptLink.url} message={message} />}
      >
        <LinkMessage invite={keptLink} message={message} onChangeMessage={setMessage} />
      </Sheet>
    </>
  );
}
