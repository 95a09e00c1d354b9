import {
  TOKEN_CASE_PART,
  partnerStatementSchema,
  type Case,
  type PartnerStatement,
} from '@couple-verdict/contract';
import { useCallback, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { rememberCase } from '../../queries/cases';
import { useAnswerInvite, type Answer } from '../../queries/invites';
import type { Write } from '../../queries/useWrite';
import { discardDraft, saveDraft } from '../../sync/drafts';
import { useSchemaForm } from '../../sync/useSchemaForm';
import { askingSpeaker, speakerNames } from '../../cases/chatSpeaker';

const schema = askingSpeaker(partnerStatementSchema, 'text');
const BLANK = { text: '', exhibit: null, mayPublish: false };

export interface Statement {
  form: UseFormReturn<PartnerStatement, unknown, PartnerStatement>;
  answer: Write<Answer, Case>;
  /** The case's id, once the statement is known to have arrived. */
  deliveredTo: string | null;
  confirmDelivery: (caseId: string) => void;
  discard: () => void;
}

/** The partner's text. It outlives the form, which goes when the link closes under them. */
export function useStatement(token: string): Statement {
  const { t } = useTranslation();
  // It names the case, and is too little to leave a working link in the device's storage.
  const draftKey = `statement:${token.slice(0, TOKEN_CASE_PART)}`;
  const [deliveredTo, setDeliveredTo] = useState<string | null>(null);
  const form = useSchemaForm({
    schema,
    names: { text: t('invite.statement.name'), ...speakerNames(t) },
    defaultValues: BLANK,
    draftKey,
  });

  const confirmDelivery = useCallback(
    (caseId: string) => {
      discardDraft(draftKey);
      setDeliveredTo(caseId);
    },
    [draftKey],
  );

  const answer = useAnswerInvite(token, {
    onSuccess: (courtCase) => {
      rememberCase(courtCase);
      confirmDelivery(courtCase.id);
    },
    // Going on as a guest wipes the drafts of an account whose sign-in has ended, this one too.
    onError: () => saveDraft(draftKey, form.getValues()),
  });

  const discard = (): void => {
    form.reset(BLANK);
    discardDraft(draftKey);
  };
  return { form, answer, deliveredTo, confirmDelivery, discard };
}
