import type { ExhibitMessage } from '@couple-verdict/contract';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Divider, IconButton } from '../../../components';
import { space } from '../../../constants';
import type { Seating } from '../ChatRow';
import { afterTap, sizeOf, type Stretch } from './chat';
import { Finder } from './Finder';
import { LongChat, type Anchor } from './LongChat';
import { PickedRow } from './PickedRow';
import { SizeNote } from './SizeNote';
import { StepFooter } from './Step';

/** A message that was found opens with a little of what led up to it. */
const LEAD_UP = 2;

interface StretchStepProps {
  messages: ExhibitMessage[];
  seating: Seating;
  onChosen: (messages: ExhibitMessage[]) => void;
  onBack: () => void;
}

/** A chat within the limits is taken whole until a message is tapped. A longer one opens at its end. */
export function StretchStep({ messages, seating, onChosen, onBack }: StretchStepProps): ReactNode {
  const { t } = useTranslation();
  const fitsWhole = useMemo(() => sizeOf(messages).fits, [messages]);
  const [tapped, setTapped] = useState<Stretch | null>(null);
  const [isFinding, setFinding] = useState(false);
  const [anchor, setAnchor] = useState<Anchor>(
    fitsWhole ? { place: 0, runs: 'forward' } : { place: messages.length - 1, runs: 'back' },
  );
  const tap = useCallback((place: number) => setTapped((last) => afterTap(last, place)), []);

  const first = tapped?.first ?? 0;
  const end = tapped ? (tapped.last ?? first) + 1 : fitsWhole ? messages.length : 0;
  const chosen = messages.slice(first, end);
  const size = sizeOf(chosen);
  const untouched = fitsWhole ? 'whole' : 'first';
  const prompt = !tapped ? untouched : tapped.last === null ? 'last' : 'adjust';

  if (isFinding)
    return (
      <>
        <Finder
          messages={messages}
          onFound={(place) => {
            setAnchor({ place: Math.max(place - LEAD_UP, 0), runs: 'forward' });
            setFinding(false);
          }}
        />
        <StepFooter onBack={() => setFinding(false)} />
      </>
    );

  return (
    <>
      <View style={styles.prompt}>
        <AppText aria-live="polite" variant="small" weight="semibold" style={styles.words}>
          {t(`exhibit.stretch.${prompt}`)}
        </AppText>
        {tapped && (
          <Button
            compact
            variant="bare"
            label={t('exhibit.stretch.restart')}
            onPress={() => setTapped(null)}
          />
        )}
        {!fitsWhole && (
          <IconButton
            icon="search"
            label={t('exhibit.find.label')}
            onPress={() => setFinding(true)}
          />
        )}
      </View>
      <Divider />
      <LongChat
        count={messages.length}
        anchor={anchor}
        onMove={setAnchor}
        renderRow={(place) => (
          <PickedRow
            {...{ messages, place, seating }}
            role="checkbox"
            isPicked={first <= place && place < end}
            onPress={tap}
          />
        )}
      />
      <Divider />
      <StepFooter
        onBack={onBack}
        next={{
          label: t('exhibit.next'),
          disabled: size.count === 0 || !size.fits,
          onPress: () => onChosen(chosen),
        }}
      >
        <SizeNote size={size} />
      </StepFooter>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xl,
    paddingBottom: space.sm,
  },
  words: { flex: 1 },
});
