import { singleSpaced, type Case, type Verdict } from '@couple-verdict/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { courtNames } from '../../cases/partyNames';
import { AppText, Button, Card } from '../../components';
import { space } from '../../constants';
import { themedStyles } from '../../stores/theme';
import { excerptOf } from '../../utils/excerpt';

/** The partner reads of the story only the sentences that its owner shared. */
function quotedFromStory({ detail }: Verdict): string {
  const sources = detail.facts.flatMap((fact) => fact.sources);
  const quotes = sources.flatMap(({ side, quote, message }) =>
    side === 'A' && quote && !message ? quote : [],
  );
  return [...new Set(quotes)].join('\n');
}

/** What the other party wrote, before anything that the court made of it. */
export function TheirWords({
  courtCase,
  verdict,
}: {
  courtCase: Case;
  verdict: Verdict;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isWhole, setWhole] = useState(false);
  const side = courtCase.role === 'partner' ? 'A' : 'B';
  const text = side === 'A' ? quotedFromStory(verdict) : courtCase.partnerStatement;
  if (!text) return null;
  const opening = excerptOf(text);
  const isLong = opening !== singleSpaced(text);
  return (
    <Card>
      <AppText role="heading" aria-level={2} weight="bold">
        {t('verdict.theirWords.title', { name: courtNames(courtCase, t)[side] })}
      </AppText>
      <View style={[styles.quotation, styles[side]]}>
        <AppText selectable>{isLong && !isWhole ? opening : text}</AppText>
      </View>
      {isLong && (
        <Button
          compact
          variant="bare"
          label={t(isWhole ? 'verdict.theirWords.less' : 'verdict.theirWords.more')}
          style={styles.more}
          onPress={() => setWhole(!isWhole)}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  quotation: { paddingLeft: space.md, borderLeftWidth: 3 },
  A: { borderLeftColor: colors.sideA },
  B: { borderLeftColor: colors.sideB },
  more: { marginVertical: -space.sm },
}));
