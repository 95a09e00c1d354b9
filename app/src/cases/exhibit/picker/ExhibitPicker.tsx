import type { ExhibitMessage, NewExhibit, PastedChat, Side } from '@couple-verdict/contract';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components';
import type { Seating } from '../ChatRow';
import { CastStep } from './CastStep';
import { cleaned, messagesOf, spokenIn, type SpokenLine } from './chat';
import type { MessageEdit } from './EditStep';
import { ReviewStep } from './ReviewStep';
import { SourceStep, type ProfileQuestions } from './SourceStep';
import { StretchStep } from './StretchStep';

export interface PickerProps {
  /** Of the user, which gives the bubbles their colours. */
  side: Side;
  exhibit: NewExhibit | null;
  /** A chat that has been read already. */
  pasted?: PastedChat;
  profile?: ProfileQuestions;
  onChange: (exhibit: NewExhibit | null) => void;
  onClose: () => void;
}

/** Where the chat comes from, who is who, which stretch, and then a look at how it was read. */
export function ExhibitPicker(props: PickerProps): ReactNode {
  const { side, exhibit, pasted, profile, onChange, onClose } = props;
  const { t } = useTranslation();
  const [lines, setLines] = useState<SpokenLine[] | null>(() =>
    pasted ? spokenIn(pasted.lines) : null,
  );
  const [ofTheTwo, setOfTheTwo] = useState<ExhibitMessage[] | null>(null);
  const [isReviewing, setReviewing] = useState(exhibit !== null && !pasted);
  // Typed text is held here, since the lock empties the sheet whenever the user visits their messenger.
  const [pasting, setPasting] = useState<string | null>(null);
  const [edit, setEdit] = useState<MessageEdit | null>(null);
  const seating = useMemo((): Seating => {
    const [me, partner] = [t('trial.party.me'), t('trial.party.B')];
    return { rightSide: side, names: side === 'A' ? { A: me, B: partner } : { A: partner, B: me } };
  }, [side, t]);

  const save = (messages: ExhibitMessage[]): void =>
    onChange(messages.length > 0 ? { messages } : null);

  function currentStep(): ReactNode {
    if (isReviewing)
      return (
        <ReviewStep
          messages={exhibit?.messages ?? []}
          seating={seating}
          edit={edit}
          onEdit={setEdit}
          onChange={save}
          onDone={onClose}
          onBack={() => setReviewing(false)}
        />
      );
    if (ofTheTwo)
      return (
        <StretchStep
          messages={ofTheTwo}
          seating={seating}
          onChosen={(messages) => {
            save(cleaned(messages));
            setReviewing(true);
          }}
          onBack={() => setOfTheTwo(null)}
        />
      );
    if (lines)
      return (
        <CastStep
          lines={lines}
          intro={pasted && t(exhibit ? 'exhibit.offer.replacing' : 'exhibit.offer.message')}
          onChosen={(cast) => setOfTheTwo(messagesOf(lines, cast))}
          onBack={pasted ? undefined : () => setLines(null)}
        />
      );
    return (
      <SourceStep
        readers={t(`exhibit.source.readers.${side}`)}
        profile={profile}
        pasting={pasting}
        onPasting={setPasting}
        onRead={(read) => {
          setPasting(null);
          setLines(read);
        }}
      />
    );
  }

  return (
    <Sheet
      visible
      scroll={false}
      tall={isReviewing || ofTheTwo !== null}
      title={t(isReviewing ? 'exhibit.review.title' : 'exhibit.field.add')}
      onClose={onClose}
    >
      {currentStep()}
    </Sheet>
  );
}
