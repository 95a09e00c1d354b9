import { inQuotes, type LengthLimit } from '@couple-verdict/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type * as z from 'zod';
import { Banner, Button, Field, Sheet } from '../../../components';
import { useSchemaForm } from '../../../sync/useSchemaForm';

interface WordsSheetProps {
  kind: 'reword' | 'rule';
  schema: z.ZodType<{ text: string }, { text: string }>;
  limit: LengthLimit;
  draftKey: string;
  startingWith: string;
  /** The other's words that these would replace. They can change while the sheet is open. */
  theirs: string | null;
  busy: boolean;
  onSave: (text: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** A few words that both will read. They stay on the device until the server has them. */
export function WordsSheet({
  kind,
  schema,
  limit,
  draftKey,
  startingWith,
  theirs,
  busy,
  onSave,
  onClose,
  children,
}: WordsSheetProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`makingUp.${kind}.field`);
  const [defaultValues] = useState({ text: startingWith });
  const form = useSchemaForm({ schema, names: { text: label }, defaultValues, draftKey });
  const [opensWith] = useState(() => form.getValues('text'));
  return (
    <Sheet
      visible
      title={t(`makingUp.${kind}.sheet`)}
      onClose={onClose}
      footer={
        <Button
          label={t(`makingUp.${kind}.save`)}
          busy={busy}
          onPress={form.handleSubmit(({ text }) => onSave(text))}
        />
      }
    >
      {theirs !== null && theirs !== opensWith && (
        <Banner
          tone="warning"
          icon="create-outline"
          title={t('makingUp.theirWords')}
          message={inQuotes(theirs)}
        />
      )}
      <Field
        multiline
        control={form.control}
        name="text"
        label={label}
        hint={t(`makingUp.${kind}.hint`)}
        limit={limit}
        readOnly={busy}
        style={styles.field}
      />
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ field: { minHeight: 120 } });
