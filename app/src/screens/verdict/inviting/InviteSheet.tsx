import { caseWordingSchema, TEXT_LIMITS, type Case } from '@couple-verdict/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, Sheet } from '../../../components';
import { useChangeCase } from '../../../queries/cases';
import { useCreateInvite, useInvitation } from '../../../queries/invites';
import { useSchemaForm } from '../../../sync/useSchemaForm';
import { allowingBlankLabels, wordingOf } from '../../../cases/caseForm';
import { LabelFields } from '../../../cases/LabelFields';
import { EmailSwitch } from '../../../profile/EmailSwitch';
import { InvitationPreview } from './InvitationPreview';
import { LinkActions, LinkMessage } from './LinkMessage';
import { useFactChoice } from './useFactChoice';
import { useLinkDrafts } from './useLinkDrafts';

const wordingSchema = allowingBlankLabels(caseWordingSchema);

interface InviteSheetProps {
  courtCase: Case;
  visible: boolean;
  onClose: () => void;
}

/**
 * Preview, then the link. Sharing takes a tap of its own, since a browser opens its share sheet
 * only straight after one. Every step is the same `Sheet`: iOS drops a modal that opens as
 * another closes.
 */
export function InviteSheet({ courtCase, visible, onClose }: InviteSheetProps): ReactNode {
  const { t } = useTranslation();
  const { id } = courtCase;
  const invitation = useInvitation(courtCase, visible);
  const choice = useFactChoice(invitation.data);
  const { message, setMessage, keepLink } = useLinkDrafts(id);
  const link = useCreateInvite(id, keepLink);
  const [softening, setSoftening] = useState(false);
  const soften = useChangeCase(id, () => setSoftening(false));
  const wordingForm = useSchemaForm({
    schema: wordingSchema,
    names: {
      title: t('invite.soften.label'),
      labelA: t('filing.labels.A'),
      labelB: t('filing.labels.B'),
    },
    defaultValues: wordingOf(courtCase),
  });
  const saveWording = wordingForm.handleSubmit((changes) => soften.run(changes));

  const sheet = {
    visible,
    onClose: (): void => {
      link.reset();
      setSoftening(false);
      onClose();
    },
  };

  if (link.data)
    return (
      <Sheet
        {...sheet}
        title={t('invite.share.title')}
        footer={<LinkActions url={link.data.url} message={message} />}
      >
        <LinkMessage invite={link.data} message={message} onChangeMessage={setMessage} />
        {/* After a safety notice, no e-mail is sent about the case. */}
        {!courtCase.safety && <EmailSwitch aboutPartner />}
      </Sheet>
    );

  if (softening)
    return (
      <Sheet
        {...sheet}
        title={t('invite.soften.title')}
        footer={
          <>
            <Button label={t('common.save')} busy={soften.isPending} onPress={saveWording} />
            <Button
              compact
              variant="bare"
              label={t('common.cancel')}
              onPress={() => {
                wordingForm.reset(wordingOf(courtCase));
                setSoftening(false);
              }}
            />
          </>
        }
      >
        <Field
          autoFocus
          control={wordingForm.control}
          name="title"
          label={t('invite.soften.label')}
          hint={t('invite.soften.hint')}
          limit={TEXT_LIMITS.caseTitle}
          returnKeyType="done"
          onSubmitEditing={() => saveWording()}
        />
        <LabelFields control={wordingForm.control} />
      </Sheet>
    );

  return (
    <Sheet
      {...sheet}
      title={t('invite.preview.title')}
      footer={
        <>
          <Button
            icon="link"
            label={t(courtCase.invite ? 'invite.preview.createAgain' : 'invite.preview.create')}
            disabled={!invitation.data}
            busy={link.isPending}
            onPress={() => link.run(choice.invite)}
          />
          <Button
            compact
            variant="bare"
            icon="create-outline"
            label={t('invite.soften.title')}
            onPress={() => setSoftening(true)}
          />
        </>
      }
    >
      <InvitationPreview invitation={invitation} choice={choice} courtCase={courtCase} />
    </Sheet>
  );
}
