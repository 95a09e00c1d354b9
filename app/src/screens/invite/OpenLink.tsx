import { TEXT_LIMITS, type InvitePreview, type PartnerStatement } from '@couple-verdict/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';
import {
  AppText,
  Banner,
  Button,
  Disclaimer,
  Field,
  Hero,
  IconButton,
  SafetyNotice,
  Screen,
} from '../../components';
import { space } from '../../constants';
import { errorMessage } from '../../services/errorMessage';
import { useGoBack } from '../../utils/useGoBack';
import { useNeedsOnboarding } from '../../queries/auth';
import { ANSWER_FAILURES } from '../../queries/invites';
import { useSessionStatus } from '../../stores/session';
import { useReducedMotion } from '../../utils/motion';
import { OnboardingFields, useOnboardingForm } from '../../profile/OnboardingFields';
import { ChatSpeakerField } from '../../cases/ChatSpeakerField';
import { InvitationCard } from '../../cases/InvitationCard';
import { OpenInApp } from './OpenInApp';
import type { Statement } from './useStatement';

/** React Native's types leave this method out. */
type Scroller = ScrollView & { getInnerViewRef(): View };

interface OpenLinkProps {
  invitation: InvitePreview;
  statement: Statement;
}

export function OpenLink({ invitation, statement: { form, answer } }: OpenLinkProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const isSignedIn = useSessionStatus() === 'registered';
  const needsOnboarding = useNeedsOnboarding();
  const profileForm = useOnboardingForm();
  const animated = !useReducedMotion();
  const scrollView = useRef<Scroller>(null);
  const statementFields = useRef<View>(null);
  const profileFields = useRef<View>(null);
  const hasShownProfile = useRef(false);

  useEffect(() => {
    if (answer.safety) scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [answer.safety]);

  function reveal(part: View | null): void {
    const scroller = scrollView.current;
    if (!scroller) return;
    part?.measureLayout(scroller.getInnerViewRef(), (_x, y) =>
      scroller.scrollTo({ y: y - space.lg, animated }),
    );
  }

  function showProfile(): void {
    Keyboard.dismiss();
    hasShownProfile.current = true;
    const { gender, ageBand } = profileForm.getValues();
    if (gender && ageBand) scrollView.current?.scrollToEnd({ animated });
    else reveal(profileFields.current);
  }

  async function sendWithProfile(statement: PartnerStatement): Promise<void> {
    // The questions lie below the fold, and get no errors before they have been seen.
    const isUntouched = !Object.values(profileForm.getValues()).some(Boolean);
    if (isUntouched && !hasShownProfile.current) return showProfile();
    await profileForm.handleSubmit((profile) => answer.run({ statement, profile }), showProfile)();
  }

  function send(): Promise<unknown> {
    return form.handleSubmit(
      (statement) => (needsOnboarding ? sendWithProfile(statement) : answer.run({ statement })),
      () => reveal(statementFields.current),
    )();
  }

  return (
    <Screen
      scrollProps={{ ref: scrollView }}
      hero={
        <Hero
          title={t('invite.statement.title')}
          subtitle={t('invite.statement.subtitle')}
          aside={
            <IconButton
              variant="glass"
              icon="close"
              label={t('common.close')}
              onPress={goBack}
              style={styles.close}
            />
          }
        >
          <OpenInApp />
        </Hero>
      }
      footer={
        <>
          {answer.error && ANSWER_FAILURES.includes(answer.error.code) && (
            <Banner
              tone="bad"
              icon="alert-circle-outline"
              message={t('invite.statement.notSent', { reason: errorMessage(answer.error) })}
            />
          )}
          <Button
            label={t(isSignedIn ? 'invite.statement.send' : 'invite.statement.sendAsGuest')}
            busy={answer.isPending}
            onPress={send}
          />
        </>
      }
    >
      {answer.safety && <SafetyNotice notice={answer.safety} />}
      <InvitationCard invitation={invitation} />
      <Banner
        tone={invitation.isPublic ? 'warning' : 'brand'}
        icon={invitation.isPublic ? 'globe-outline' : 'eye-outline'}
        title={t('invite.statement.readers.title')}
        message={t(`invite.statement.readers.${invitation.isPublic ? 'public' : 'private'}`)}
      />
      <View ref={statementFields} style={styles.fields}>
        <Field
          multiline
          control={form.control}
          name="text"
          label={t('invite.statement.label')}
          hint={t('invite.statement.hint')}
          placeholder={t('invite.statement.placeholder')}
          limit={TEXT_LIMITS.statement}
          readOnly={answer.isPending}
        />
        <ChatSpeakerField control={form.control} name="chatSpeaker" textName="text" />
        <AppText variant="caption" color="textSoft">
          {t('invite.statement.once')}
        </AppText>
      </View>
      {!isSignedIn && (
        <View style={styles.account}>
          <AppText variant="small" color="textSoft" style={styles.accountNote}>
            {t('invite.statement.asGuest')}
          </AppText>
          <Button
            compact
            variant="outline"
            label={t('common.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </View>
      )}
      {needsOnboarding ? (
        <View ref={profileFields} style={styles.profile}>
          <AppText role="heading" aria-level={2} variant="subheading">
            {t('invite.statement.lastStep')}
          </AppText>
          <OnboardingFields form={profileForm} />
        </View>
      ) : (
        <Disclaimer />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  close: { alignSelf: 'flex-start' },
  profile: { gap: space.md },
  fields: { gap: space.sm },
  account: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  accountNote: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
