import { cleanText, type ExhibitMessage } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components';
import { sizeOf } from './chat';
import { SizeNote } from './SizeNote';
import { StepBody, StepFooter } from './Step';

export interface MessageEdit {
  place: number;
  typed: string;
}

interface EditStepProps {
  messages: ExhibitMessage[];
  edit: MessageEdit;
  onEdit: (edit: MessageEdit | null) => void;
  onSave: (messages: ExhibitMessage[]) => void;
}

export function EditStep({ messages, edit, onEdit, onSave }: EditStepProps): ReactNode {
  const { t } = useTranslation();
  const { place, typed } = edit;
  const text = cleanText(typed);
  const edited = messages.map((message, at) => (at === place ? { ...message, text } : message));
  const size = sizeOf(edited);
  const label = t('exhibit.review.message');
  return (
    <>
      <StepBody>
        <TextField
          autoFocus
          multiline
          label={label}
          value={typed}
          onChangeText={(next) => onEdit({ place, typed: next })}
          error={text ? undefined : t('form.required', { field: label })}
        />
      </StepBody>
      <StepFooter
        onBack={() => onEdit(null)}
        next={{
          label: t('common.save'),
          disabled: !text || !size.fits,
          onPress: () => onSave(edited),
        }}
      >
        <SizeNote size={size} />
      </StepFooter>
    </>
  );
}
