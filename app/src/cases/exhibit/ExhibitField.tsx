import {
  cleanText,
  parsePastedChat,
  TEXT_LIMITS,
  type NewExhibit,
  type PastedChat,
} from '@couple-verdict/contract';
import {
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { useController, useWatch, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Banner, FieldNote, MenuGroup, MenuRow, type BoundTo } from '../../components';
import { toast } from '../../services/toast';
import type { PickerProps } from './picker/ExhibitPicker';

/** A shorter chat reads well enough where it was pasted. */
const LONG_CHAT_MESSAGES = 10;

function longChatIn(typed: string): PastedChat | null {
  const text = cleanText(typed);
  const chat = parsePastedChat(text);
  const messages = chat?.lines.filter(({ speaker }) => speaker !== null).length ?? 0;
  return messages >= LONG_CHAT_MESSAGES || text.length > TEXT_LIMITS.statement.max ? chat : null;
}

function proseAround({ lines }: PastedChat): string {
  return lines.flatMap(({ speaker, text }) => (speaker === null ? text : [])).join('\n');
}

interface ExhibitFieldProps<Values extends FieldValues, Output>
  extends BoundTo<Values, Output>, Pick<PickerProps, 'side' | 'profile'> {
  /** The statement's field. A long chat that is pasted there is offered as the exhibit. */
  textName: FieldPath<Values>;
  onChangeText: (text: string) => void;
  readOnly: boolean;
}

export function ExhibitField<Values extends FieldValues, Output>({
  control,
  name,
  textName,
  onChangeText,
  readOnly,
  ...pickerProps
}: ExhibitFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const exhibit = (field.value ?? null) as NewExhibit | null;
  const text: string = useDeferredValue(useWatch({ control, name: textName }) ?? '');
  const offered = useMemo(() => longChatIn(text), [text]);
  const [opened, setOpened] = useState<{
    Picker: ComponentType<PickerProps>;
    pasted?: PastedChat;
  }>();

  // Its code loads on the first tap, so that it does not weigh on an invite link's first load.
  function open(pasted?: PastedChat): void {
    Keyboard.dismiss();
    import('./picker/ExhibitPicker').then(
      ({ ExhibitPicker }) => setOpened({ Picker: ExhibitPicker, pasted }),
      () => toast.error(t('common.crashed')),
    );
  }

  // The banner would lie below the fold, and such a paste cannot be sent as it is.
  const lastLength = useRef(text.length);
  const offerAtOnce = useEffectEvent(() => offered && open(offered));
  useEffect(() => {
    if (text.length - lastLength.current > TEXT_LIMITS.statement.max) offerAtOnce();
    lastLength.current = text.length;
  }, [text]);

  function save(changed: NewExhibit | null): void {
    field.onChange(changed);
    if (opened?.pasted) onChangeText(proseAround(opened.pasted));
  }

  return (
    <>
      {offered && (
        <Banner
          icon="chatbubbles-outline"
          title={t('exhibit.offer.title')}
          message={t(exhibit ? 'exhibit.offer.replacing' : 'exhibit.offer.message')}
          action={{
            variant: 'filled',
            label: t('exhibit.offer.action'),
            disabled: readOnly,
            onPress: () => open(offered),
          }}
        />
      )}
      {(exhibit || !offered) && (
        <MenuGroup>
          <MenuRow
            icon={exhibit ? 'chatbubbles' : 'chatbubbles-outline'}
            label={t(exhibit ? 'exhibit.field.added' : 'exhibit.field.add')}
            detail={
              exhibit
                ? t('exhibit.count', { count: exhibit.messages.length })
                : t('exhibit.field.ways')
            }
            value={exhibit ? t('common.edit') : undefined}
            disabled={readOnly}
            onPress={() => open()}
          />
        </MenuGroup>
      )}
      <FieldNote error={fieldState.invalid ? t('exhibit.field.invalid') : undefined} />
      {opened && (
        <opened.Picker
          {...pickerProps}
          exhibit={exhibit}
          pasted={opened.pasted}
          onChange={save}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
