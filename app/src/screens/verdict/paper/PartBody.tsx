import type { Case, Side, VerdictDraft } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Foldout } from '../../../components';
import { corner, space } from '../../../constants';
import { themedStyles } from '../../../stores/theme';
import { RatioLine } from '../../../cases/RatioLine';
import { FactNotes } from '../correcting/FactNotes';
import { FactItem } from './FactItem';
import { issueHeads, ratioNotes, type PaperWords, type PartName } from './paperWords';
import { Paragraph } from './Paragraph';

interface PartBodyProps {
  part: PartName;
  content: VerdictDraft;
  words: PaperWords;
  ownSide: Side | null;
  /** The case, where its facts take the reader's notes. */
  noting: Case | null;
}

export function PartBody({ part, content, words, ownSide, noting }: PartBodyProps): ReactNode {
  if (part === 'considerations') return <Considerations content={content} words={words} />;
  if (part === 'facts') return <Facts {...{ content, words, ownSide, noting }} />;
  return content[part]?.map((text, place) => (
    <Paragraph key={place} number={place + 1} text={text} strong={part === 'orders'} />
  ));
}

function Facts({
  content: { facts = [] },
  words,
  ownSide,
  noting,
}: Omit<PartBodyProps, 'part'>): ReactNode {
  // With one side heard every fact would bear the same mark, so it is given once.
  const isOneAccount = facts.length > 0 && facts.every(({ status }) => status === 'onlyA');
  return (
    <>
      {isOneAccount && (
        <AppText variant="small" color="textSoft">
          {words.t('verdict.paper.oneAccount', words.names)}
        </AppText>
      )}
      {noting && (
        <AppText variant="small" color="textSoft">
          {words.t('corrections.note.hint')}
        </AppText>
      )}
      {facts.map((fact, place) => (
        <FactItem
          key={`${place} ${fact.text}`}
          number={place + 1}
          isMarked={!isOneAccount}
          below={(isOpen) =>
            noting && <FactNotes courtCase={noting} position={place} {...{ words, isOpen }} />
          }
          {...{ fact, words, ownSide }}
        />
      ))}
    </>
  );
}

type Reasons = Pick<PartBodyProps, 'content' | 'words'>;

/** In a running hearing the splits arrive before their prose. */
function Considerations({ content, words }: Reasons): ReactNode {
  return (
    <>
      {content.considerations?.map((text, place) => (
        <Paragraph key={place} number={place + 1} text={text} />
      ))}
      {content.splits && (
        <Foldout label={words.t('verdict.paper.arithmetic')}>
          <Arithmetic content={content} words={words} />
        </Foldout>
      )}
    </>
  );
}

function Arithmetic({ content, words }: Reasons): ReactNode {
  const styles = useStyles();
  return (
    <>
      {issueHeads(content, words).map((head, place) => (
        <View key={place} style={styles.split}>
          <AppText variant="caption" weight="semibold" color="textSoft">
            {head.title}
          </AppText>
          {'side' in head ? (
            <View style={styles.share}>
              <View style={[styles.dot, styles[head.side]]} />
              <AppText variant="small" weight="bold">
                {head.share}
              </AppText>
            </View>
          ) : (
            <RatioLine names={words.names} faultA={head.faultA} />
          )}
        </View>
      ))}
      {ratioNotes(content, words).map((note) => (
        <AppText key={note} variant="caption" color="textSoft">
          {note}
        </AppText>
      ))}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  split: {
    gap: space.xs,
    padding: space.md,
    borderRadius: corner.sm,
    backgroundColor: colors.inset,
  },
  share: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  dot: { width: 10, height: 10, borderRadius: corner.pill },
  A: { backgroundColor: colors.sideA },
  B: { backgroundColor: colors.sideB },
}));
