import { cleanText, type ExhibitMessage } from '@couple-verdict/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components';
import { sizeOf } from './chat';
import { SizeNote } from './SizeNote';
import { StepBody, StepFooter } from './Step';

interface EditStepProps {
  messages: ExhibitMessage[];
  place: number;
  onSave: (messages: ExhibitMessage[]) => void;
  onBack: () => void;
}

export function EditStep({ messages, place, onSave, onBack }: EditStepProps): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(messages[place]?.text ?? '');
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
          onChangeText={setTyped}
          error={text ? undefined : t('form.required', { field: label })}
        />
      </StepBody>
      <StepFooter
        onBack={onBack}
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
