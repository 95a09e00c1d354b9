import type { Onboarding } from '@couple-verdict/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import courtMark from '../../../assets/mark.png';
import { AppText, Button, GradientPanel, Hero, Pill, QueryView, Screen } from '../../components';
import { space } from '../../constants';
import { completeOnboarding, useNeedsOnboarding } from '../../queries/auth';
import { useMe } from '../../queries/me';
import { useWrite } from '../../queries/useWrite';
import { useSessionStatus } from '../../stores/session';
import { jurorName, jurorTraits } from '../../locales/jurors';
import { OnboardingFields, useOnboardingForm } from '../../profile/OnboardingFields';

interface OnboardingScreenProps {
  /** Keeps this screen up after the account exists, to show the juror number. */
  onHold: (held: boolean) => void;
}

export default function OnboardingScreen({ onHold }: OnboardingScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useSessionStatus();
  const needsOnboarding = useNeedsOnboarding();
  const form = useOnboardingForm();
  const onboarding = useWrite({
    allowGuest: true,
    send: (answers: Onboarding) => {
      onHold(true);
      return completeOnboarding(answers);
    },
    onError: () => onHold(false),
  });

  if (!needsOnboarding) return <NumberAssigned onEnter={() => onHold(false)} />;
  return (
    <Screen
      hero={
        <Hero
          eyebrow={t('common.appName')}
          title={t('auth.welcome.title')}
          subtitle={t('auth.welcome.subtitle')}
        />
      }
    >
      <OnboardingFields form={form} />
      <Button
        label={t('auth.welcome.submit')}
        busy={onboarding.isPending}
        onPress={form.handleSubmit(onboarding.run)}
      />
      {status === 'none' && (
        <Button
          compact
          variant="bare"
          label={t('auth.welcome.haveAccount')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </Screen>
  );
}

function NumberAssigned({ onEnter }: { onEnter: () => void }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <Screen footer={<Button label={t('auth.assigned.enter')} onPress={onEnter} />}>
      <QueryView query={me}>
        {(juror) => (
          <View style={styles.welcome}>
            <AppText role="heading" variant="title" align="center">
              {t('auth.assigned.title')}
            </AppText>
            <GradientPanel style={styles.pass}>
              <Image source={courtMark} aria-hidden style={styles.mark} />
              <AppText variant="title" color="onBrand" align="center">
                {jurorName(juror)}
              </AppText>
              <Pill tone="glass" label={jurorTraits(juror)} />
            </GradientPanel>
            <AppText color="textSoft" align="center">
              {t('auth.assigned.body')}
            </AppText>
          </View>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, justifyContent: 'center', gap: space.xxl, padding: space.sm },
  pass: { alignItems: 'center', paddingBottom: space.section },
  mark: { width: 140, height: 140 },
});
