import type { MakingUp } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { space } from '../../../constants';
import { formatDate } from '../../../locales/dates';
import { RuleText } from '../makeUp/RuleText';
import type { PaperWords } from './paperWords';

interface RuleAnnexProps {
  rule: NonNullable<MakingUp['rule']>;
  words: PaperWords;
  language: string;
}

/** It stands under the judge's signature, since the judge did not write it. */
export function RuleAnnex({ rule, words: { t }, language }: RuleAnnexProps): ReactNode {
  return (
    <View style={styles.annex}>
      <AppText serif role="heading" aria-level={3} variant="subheading" align="center">
        {t('makingUp.rule.onPaper')}
      </AppText>
      <RuleText
        stands
        text={rule.text}
        caption={t('makingUp.rule.agreedOn', { date: formatDate(rule.agreedAt, language) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ annex: { gap: space.md } });
