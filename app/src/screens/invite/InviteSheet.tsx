import { caseChangesSchema, TEXT_LIMITS, type Case } from '@couple-verdict/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, Sheet } from '../../components';
import { useChangeCase } from '../../queries/cases';
import { useCreateInvite, useInvitation } from '../../queries/invites';
import { useDraft } from '../../services/drafts';
import { useSchemaForm } from '../../utils/useSchemaForm';
import { InvitationPreview } from './InvitationPreview';
import { LinkActions, LinkMessage } from './LinkMessage';

const titleSchema = caseChangesSchema.pick({ title: true });

export const inviteDraftKey = (caseId: string): string => `invite:${caseId}`;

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
  const { id, title } = courtCase;
  const invitation = useInvitation(id, visible);
  const link = useCreateInvite(id);
  const [message, setMessage] = useDraft<string>(inviteDraftKey(id), t('invite.share.message'));
  const [retitling, setRetitling] = useState(false);
  const retitle = useChangeCase(id, () => setRetitling(false));
  const titleForm = useSchemaForm({
    schema: titleSchema,
    names: { title: t('invite.retitle.label') },
    defaultValues: { title },
  });
  const saveTitle = titleForm.handleSubmit((changes) => retitle.run(changes));

  const sheet = {
    visible,
    onClose: (): void => {
      link.reset();
      setRetitling(false);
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
      </Sheet>
    );

  if (retitling)
    return (
      <Sheet
        {...sheet}
        title={t('invite.retitle.title')}
        footer={
          <>
            <Button label={t('invite.retitle.save')} busy={retitle.isPending} onPress={saveTitle} />
            <Button
              compact
              variant="bare"
              label={t('common.cancel')}
              onPress={() => {
                titleForm.reset({ title });
                setRetitling(false);
              }}
            />
          </>
        }
      >
        <Field
          autoFocus
          control={titleForm.control}
          name="title"
          label={t('invite.retitle.label')}
          hint={t('invite.retitle.hint')}
          limit={TEXT_LIMITS.caseTitle}
          returnKeyType="done"
          onSubmitEditing={() => saveTitle()}
        />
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
            onPress={link.run}
          />
          <Button
            compact
            variant="bare"
            icon="create-outline"
            label={t('invite.retitle.title')}
            onPress={() => setRetitling(true)}
          />
        </>
      }
    >
      <InvitationPreview invitation={invitation} earlierLink={courtCase.invite} />
    </Sheet>
  );
}
