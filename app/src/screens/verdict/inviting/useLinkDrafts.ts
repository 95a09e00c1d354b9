import type { Invite } from '@couple-verdict/contract';
import { useTranslation } from 'react-i18next';
import { discardDraft, useDraft } from '../../../sync/drafts';

const messageKey = (caseId: string): string => `invite:${caseId}`;
const linkKey = (caseId: string): string => `inviteLink:${caseId}`;

interface LinkDrafts {
  message: string;
  setMessage: (message: string) => void;
  /** The last link made on this device. The server keeps only its hash, and cannot show it again. */
  keptLink: Invite | null;
  keepLink: (link: Invite) => void;
}

export function useLinkDrafts(caseId: string): LinkDrafts {
  const { t } = useTranslation();
  const [message, setMessage] = useDraft<string>(messageKey(caseId), t('invite.share.message'));
  const [keptLink, keepLink] = useDraft<Invite | null>(linkKey(caseId), null);
  return { message, setMessage, keptLink, keepLink };
}

export function discardLinkDrafts(caseId: string): void {
  discardDraft(messageKey(caseId));
  discardDraft(linkKey(caseId));
}
