import type { Replay } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Divider } from '../../components';
import { space } from '../../constants';

export function ReplayEnding({ replay }: { replay: Replay }): ReactNode {
  const { t } = useTranslation();
  const hasQuotes = replay.messages.some(({ quoted }) => quoted);
  return (
    <View style={styles.ending}>
      <Divider />
      <AppText variant="caption" color="textSoft" align="center">
        {t(hasQuotes ? 'replay.ending.withQuotes' : 'replay.ending.noQuotes')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ending: { alignItems: 'center', gap: space.md, marginTop: space.xxl },
});
