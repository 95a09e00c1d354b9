import {
  isBeingHeard,
  partnerStatementSchema,
  TEXT_LIMITS,
  type Case,
} from '@couple-verdict/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { askingSpeaker, speakerNames } from '../../../cases/chatSpeaker';
import { ChatSpeakerField } from '../../../cases/ChatSpeakerField';
import { ExhibitField } from '../../../cases/exhibit/ExhibitField';
import { ownExhibit } from '../../../cases/exhibit/ownExhibit';
import { AppText, Button, Card, Field } from '../../../components';
import { useRewordStatement } from '../../../queries/cases';
import { useSchemaForm } from '../../../sync/useSchemaForm';

const schema = askingSpeaker(partnerStatementSchema, 'text');

/** What a partner who told of abuse can do with their statement. */
export function OwnStatement({ courtCase }: { courtCase: Case }): ReactNode {
  const { t } = useTranslation();
  const [rewording, setRewording] = useState(false);
  return (
    <Card>
      <AppText variant="small" color="textSoft">
        {t('safety.eraseNote')}
      </AppText>
      {rewording && <Rewording courtCase={courtCase} onSent={() => setRewording(false)} />}
      {!rewording && !isBeingHeard(courtCase.state) && (
        <Button
          variant="outline"
          icon="create-outline"
          label={t('safety.reword')}
          onPress={() => setRewording(true)}
        />
      )}
    </Card>
  );
}

function Rewording({ courtCase, onSent }: { courtCase: Case; onSent: () => void }): ReactNode {
  const { t } = useTranslation();
  const rewording = useRewordStatement(courtCase.id, onSent);
  // It keeps no draft, which would be one more trace on the phone.
  const { control, handleSubmit, setValue } = useSchemaForm({
    schema,
    names: { text: t('invite.statement.name'), ...speakerNames(t) },
    defaultValues: { text: courtCase.partnerStatement ?? '', exhibit: ownExhibit(courtCase) },
  });
  return (
    <>
      <Field
        multiline
        control={control}
        name="text"
        label={t('invite.statement.label')}
        hint={t('safety.rewordHint')}
        limit={TEXT_LIMITS.statement}
        readOnly={rewording.isPending}
      />
      <ChatSpeakerField control={control} name="chatSpeaker" textName="text" />
      <ExhibitField
        control={control}
        name="exhibit"
        textName="text"
        side="B"
        readOnly={rewording.isPending}
        onChangeText={(text) => setValue('text', text)}
      />
      <Button
        variant="outline"
        label={t('safety.sendReworded')}
        busy={rewording.isPending}
        onPress={handleSubmit((statement) => rewording.run(statement))}
      />
    </>
  );
}
