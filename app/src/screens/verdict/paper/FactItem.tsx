import type { Fact, Side } from '@couple-verdict/contract';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Icon, Pill, Touchable } from '../../../components';
import { corner, SIDE_TONES, space, type Tone } from '../../../constants';
import { themedStyles } from '../../../stores/theme';
import { citationOf, factMark, type PaperWords } from './paperWords';
import { Paragraph } from './Paragraph';

export const FACT_TONES: Record<Fact['status'], Tone> = {
  agreed: 'good',
  disputed: 'violet',
  onlyA: SIDE_TONES.A,
  onlyB: SIDE_TONES.B,
};

interface FactItemProps {
  number: number;
  fact: Fact;
  words: PaperWords;
  ownSide: Side | null;
  /** Says whose account it is. */
  isMarked: boolean;
  /** Stands under the fact, outside its button. */
  below: (isOpen: boolean) => ReactNode;
}

/** A tap shows the sentences that the fact rests on. */
export function FactItem({
  number,
  fact,
  words,
  ownSide,
  isMarked,
  below,
}: FactItemProps): ReactNode {
  const { t, names } = words;
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  // Several withheld sentences of one side say the same thing, so they are shown once.
  const sources = new Map(fact.sources.map((source) => [`${source.side} ${source.quote}`, source]));
  const [own, other] = fact.sources;
  const citation = citationOf(own, words);
  return (
    <>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)}>
        <Paragraph
          number={number}
          text={fact.text}
          aside={<Icon name={open ? 'chevron-up' : 'chevron-down'} size={14} color="textSoft" />}
        >
          {own && citation && (
            <Pill
              icon="chatbubble-outline"
              tone={SIDE_TONES[own.side]}
              label={citation}
              style={styles.mark}
            />
          )}
          {isMarked && (!citation || other) && (
            <Pill
              tone={FACT_TONES[fact.status]}
              label={factMark(fact.status, words)}
              style={styles.mark}
            />
          )}
          {open &&
            [...sources].map(([key, { side, quote, message }]) => (
              <View key={key} style={styles.source}>
                <AppText variant="caption" weight="bold" color="textSoft">
                  {citationOf({ side, quote, message }, words) ??
                    (side === ownSide
                      ? t('verdict.paper.fromYours')
                      : t('verdict.paper.fromTheirs', { name: names[side] }))}
                </AppText>
                <AppText variant="small" color={quote === null ? 'textSoft' : 'text'}>
                  {quote === null
                    ? t(message ? 'exhibit.filed.sealed' : 'verdict.paper.withheld')
                    : `“${quote}”`}
                </AppText>
              </View>
            ))}
        </Paragraph>
      </Touchable>
      {below(open)}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  mark: { alignSelf: 'flex-start' },
  source: { gap: 2, padding: space.md, borderRadius: corner.sm, backgroundColor: colors.inset },
}));
