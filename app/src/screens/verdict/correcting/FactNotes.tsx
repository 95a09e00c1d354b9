import { noteWordsSchema, TEXT_LIMITS, type Case } from '@couple-verdict/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OWN_SIDE } from '../../../cases/partyNames';
import { AppText, Button, Field, Sheet } from '../../../components';
import { corner, SIDE_TONES, space, TONES } from '../../../constants';
import { useNoteFact } from '../../../queries/corrections';
import { useTheme } from '../../../stores/theme';
import { discardDraft } from '../../../sync/drafts';
import { useSchemaForm } from '../../../sync/useSchemaForm';
import type { PaperWords } from '../paper/paperWords';
import { noteDraftKey } from './drafts';

interface FactNotesProps {
  courtCase: Case;
  position: number;
  words: PaperWords;
  /** The fact has been tapped, so a note is offered. */
  isOpen: boolean;
}

/** The parties' notes under one fact of version 2. They are not the court's, so not in its type. */
export function FactNotes({ courtCase, position, words, isOpen }: FactNotesProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isWriting, setWriting] = useState(false);
  const notes = courtCase.factNotes?.filter((note) => note.position === position) ?? [];
  const own = notes.find(({ by }) => by === OWN_SIDE[courtCase.role]);
  if (notes.length === 0 && !isOpen) return null;
  return (
    <View style={styles.notes}>
      {notes.map(({ by, text }) => {
        const tone = TONES[SIDE_TONES[by]];
        return (
          <View key={by} style={[styles.note, { backgroundColor: colors[tone.tint] }]}>
            <AppText variant="caption" weight="bold" color={tone.text}>
              {words.t('corrections.note.by', { name: words.names[by] })}
            </AppText>
            <AppText variant="small">{text}</AppText>
          </View>
        );
      })}
      {isOpen && (
        <Button
          compact
          variant="outline"
          icon="create-outline"
          label={t(own ? 'corrections.note.change' : 'corrections.note.open')}
          onPress={() => setWriting(true)}
        />
      )}
      {isWriting && (
        <NoteSheet
          {...{ courtCase, position }}
          saved={own?.text}
          onClose={() => setWriting(false)}
        />
      )}
    </View>
  );
}

interface NoteSheetProps extends Pick<FactNotesProps, 'courtCase' | 'position'> {
  saved: string | undefined;
  onClose: () => void;
}

function NoteSheet({
  courtCase: { id, verdict },
  position,
  saved,
  onClose,
}: NoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const draftKey = noteDraftKey(id, position);
  const { control, handleSubmit } = useSchemaForm({
    schema: noteWordsSchema,
    names: { text: t('corrections.note.name') },
    defaultValues: { text: saved ?? '' },
    draftKey,
  });
  const { run, isPending } = useNoteFact(id, position, () => {
    discardDraft(draftKey);
    onClose();
  });
  return (
    <Sheet
      visible
      title={t('corrections.note.title', { number: position + 1 })}
      onClose={onClose}
      footer={
        <Button
          label={t('corrections.note.save')}
          busy={isPending}
          onPress={handleSubmit((note) => run(note))}
        />
      }
    >
      <AppText serif>{verdict?.detail.facts[position]?.text}</AppText>
      <Field
        multiline
        control={control}
        name="text"
        label={t('corrections.note.field')}
        hint={t('corrections.note.about')}
        limit={TEXT_LIMITS.factNote}
        readOnly={isPending}
        style={styles.field}
      />
      {saved !== undefined && (
        <Button
          compact
          variant="bare"
          label={t('corrections.note.remove')}
          disabled={isPending}
          onPress={() => run({ text: null })}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // As wide as the fact's text.
  notes: { gap: space.sm, marginLeft: 22, marginRight: space.xl },
  note: { gap: 2, padding: space.md, borderRadius: corner.sm },
  field: { minHeight: 96 },
});
