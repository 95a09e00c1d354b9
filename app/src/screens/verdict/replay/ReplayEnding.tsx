import type { Replay } from '@couple-verdict/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Divider } from '../../../components';
import { space } from '../../../constants';
import type { ScreenProps } from '../../../constants/routes';
import { ReportSheet } from '../../../community/ReportSheet';
import { isVerbatim } from './timeline';

export function ReplayEnding({ replay, isParty }: { replay: Replay; isParty: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Verdict'>['navigation']>();
  const [reporting, setReporting] = useState(false);
  const { messages } = replay;
  const quotes = messages.some(({ quoted }) => quoted) ? 'withQuotes' : 'noQuotes';
  return (
    <View style={styles.ending}>
      <Divider />
      <AppText variant="caption" color="textSoft" align="center">
        {messages[0]?.suppliedBy
          ? t('exhibit.filed.unverified')
          : t(`replay.ending.${isVerbatim(messages) ? 'verbatim' : quotes}`)}
      </AppText>
      {messages.some(({ timeGiven }) => !timeGiven) && (
        <AppText variant="caption" color="textSoft" align="center">
          {t('replay.ending.guessedTimes')}
        </AppText>
      )}
      {isParty && (
        <Button
          compact
          icon="heart"
          label={t('verdict.makeUp.see')}
          onPress={() => navigation.setParams({ view: 'makeUp' })}
          style={styles.wayOn}
        />
      )}
      <Button
        compact
        variant="bare"
        icon="flag-outline"
        label={t('replay.report')}
        onPress={() => setReporting(true)}
      />
      <ReportSheet
        targetType="replay"
        targetId={replay.id}
        visible={reporting}
        onClose={() => setReporting(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ending: { alignItems: 'center', gap: space.sm, marginTop: space.xxl },
  wayOn: { alignSelf: 'stretch', marginTop: space.sm },
});
