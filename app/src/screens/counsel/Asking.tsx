import { COUNSELLORS } from '@couple-verdict/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Card, DetailHeader, SafetyNotice, Screen } from '../../components';
import { space } from '../../constants';
import type { ScreenProps } from '../../constants/routes';
import { useStartCounsel } from '../../queries/counsel';
import { useSessionStatus } from '../../stores/session';
import { AiNote, CounsellorIntro, useCounsellorNames } from './counsellors';
import { useReveal } from './useReveal';

interface AskingProps {
  draftKey: string;
  /** Checks the fields, and sends the question that they make. */
  onAsk: (send: (text: string) => void) => unknown;
  children: (readOnly: boolean) => ReactNode;
}

/** The screen around a new question's fields. */
export function Asking({ draftKey, onAsk, children }: AskingProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'NewCounsel'>['navigation']>();
  const names = useCounsellorNames();
  const isGuest = useSessionStatus() === 'guest';
  const [scroller, reveal] = useReveal();
  const start = useStartCounsel(draftKey, ({ id }) => {
    if (navigation.isFocused()) navigation.replace('CounselThread', { threadId: id });
  });

  return (
    <Screen
      header={<DetailHeader title={t('counsel.start')} />}
      scrollProps={{ ref: scroller }}
      footer={
        <Button
          label={t('counsel.ask', names)}
          busy={start.isPending}
          onPress={() => onAsk((text) => start.run({ text }))}
        />
      }
    >
      {children(start.isPending)}
      {start.safety && (
        <View onLayout={reveal} style={styles.refusal}>
          <SafetyNotice notice={start.safety} />
          {isGuest && (
            <Banner
              message={t('counsel.signInFirst', names)}
              action={{ label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') }}
            />
          )}
        </View>
      )}
      <Card>
        {COUNSELLORS.map((who) => (
          <CounsellorIntro key={who} who={who} />
        ))}
      </Card>
      <AiNote />
    </Screen>
  );
}

const styles = StyleSheet.create({ refusal: { gap: space.md } });
