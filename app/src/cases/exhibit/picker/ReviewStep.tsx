import type { ExhibitMessage } from '@couple-verdict/contract';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText, Button, Divider, type ButtonProps } from '../../../components';
import { space } from '../../../constants';
import type { Seating } from '../ChatRow';
import { EditStep, type MessageEdit } from './EditStep';
import { PickedRow } from './PickedRow';
import { StepFooter } from './Step';

interface ReviewStepProps {
  messages: ExhibitMessage[];
  seating: Seating;
  edit: MessageEdit | null;
  onEdit: (edit: MessageEdit | null) => void;
  onChange: (messages: ExhibitMessage[]) => void;
  onDone: () => void;
  onBack?: () => void;
}

/** Each change goes straight into the draft, and can be undone while this stays open. */
export function ReviewStep(props: ReviewStepProps): ReactNode {
  const { messages, seating, edit, onEdit, onChange, onDone, onBack } = props;
  const { t } = useTranslation();
  const [picked, setPicked] = useState<number | null>(null);
  const [history, setHistory] = useState<ExhibitMessage[][]>([]);
  const tap = useCallback((at: number) => setPicked((last) => (last === at ? null : at)), []);

  function show(changed: ExhibitMessage[], past = [...history, messages]): void {
    setHistory(past);
    setPicked(null);
    onEdit(null);
    onChange(changed);
  }

  const moved = (message: ExhibitMessage, at: number): ExhibitMessage =>
    at === picked ? { ...message, from: message.from === 'me' ? 'partner' : 'me' } : message;
  const onPicked: ButtonProps[] = [
    {
      icon: 'swap-horizontal',
      label: t('exhibit.review.move'),
      onPress: () => show(messages.map(moved)),
    },
    {
      icon: 'create-outline',
      label: t('common.edit'),
      onPress: () =>
        picked !== null && onEdit({ place: picked, typed: messages[picked]?.text ?? '' }),
    },
    {
      icon: 'trash-outline',
      label: t('exhibit.review.drop'),
      onPress: () => show(messages.filter((_message, at) => at !== picked)),
    },
  ];
  const onWhole: ButtonProps[] = [
    {
      icon: 'arrow-undo',
      label: t('exhibit.review.undo'),
      disabled: history.length === 0,
      onPress: () => show(history.at(-1) ?? messages, history.slice(0, -1)),
    },
    {
      icon: 'trash-outline',
      label: t('exhibit.review.remove'),
      disabled: messages.length === 0,
      onPress: () => show([]),
    },
  ];

  return (
    <>
      {edit && <EditStep {...{ messages, edit, onEdit }} onSave={(edited) => show(edited)} />}
      {/* Only hidden during an edit, so that the list comes back where it was. */}
      <View style={edit ? styles.hidden : styles.shown}>
        <AppText variant="small" weight="semibold" style={styles.prompt}>
          {t(messages.length > 0 ? 'exhibit.review.prompt' : 'exhibit.review.removed')}
        </AppText>
        <Divider />
        <FlatList
          data={messages}
          extraData={picked}
          initialNumToRender={14}
          renderItem={({ index: place }) => (
            <PickedRow
              {...{ messages, place, seating }}
              role="button"
              isPicked={place === picked}
              onPress={tap}
            />
          )}
        />
        <Divider />
        <StepFooter onBack={onBack} next={{ label: t('common.done'), onPress: onDone }}>
          <View style={styles.actions}>
            {(picked === null ? onWhole : onPicked).map((action) => (
              <Button
                key={action.label}
                compact
                variant={picked === null ? 'bare' : 'outline'}
                style={styles.action}
                {...action}
              />
            ))}
          </View>
        </StepFooter>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
  prompt: { paddingHorizontal: space.xl, paddingBottom: space.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
