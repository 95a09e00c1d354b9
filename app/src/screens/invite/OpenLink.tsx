import { TEXT_LIMITS, type InvitePreview, type PartnerStatement } from '@couple-verdict/contract';
import { useNavigation } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactNode } from 'react';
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
import { ANSWER_FAILURES, type Answer } from '../../queries/invites';
import { useSessionStatus } from '../../stores/session';
import { useReducedMotion } from '../../utils/motion';
import { OnboardingFields, useOnboardingForm } from '../../profile/OnboardingFields';
import { ChatSpeakerField } from '../../cases/ChatSpeakerField';
import { ExhibitField } from '../../cases/exhibit/ExhibitField';
import { InvitationCard } from '../../cases/InvitationCard';
import { ConsentField } from './ConsentField';
import { OfferRow } from './OfferRow';
import { OpenInApp } from './OpenInApp';
import { RatherTalk } from './RatherTalk';
import { SendSheet } from './SendSheet';
import { TheDeal } from './TheDeal';
import type { Statement } from './useStatement';

/** React Native's types leave this method out. */
type Scroller = ScrollView & { getInnerViewRef(): View };

interface OpenLinkProps {
  token: string;
  invitation: InvitePreview;
  /** Reads the link again. */
  onRecheck: () => unknown;
  statement: Statement;
}

export function OpenLink({
  token,
  invitation,
  onRecheck,
  statement: { form, answer },
}: OpenLinkProps): ReactNode {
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
  const [unconfirmed, setUnconfirmed] = useState<Answer | null>(null);
  const { isPublic = false, wantsToTalk = false } = invitation;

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

  function askFirst(ready: Answer): void {
    // Offline there is nothing to confirm, and the refusal may bring helplines.
    if (!onlineManager.isOnline()) return answer.run(ready);
    Keyboard.dismiss();
    onRecheck();
    setUnconfirmed(ready);
  }

  function confirm({ statement, profile }: Answer): void {
    setUnconfirmed(null);
    answer.run({ profile, statement: { ...statement, ifPrivate: !isPublic } });
  }

  async function sendWithProfile(statement: PartnerStatement): Promise<void> {
    // The questions lie below the fold, and get no errors before they have been seen.
    const isUntouched = !Object.values(profileForm.getValues()).some(Boolean);
    if (isUntouched && !hasShownProfile.current) return showProfile();
    await profileForm.handleSubmit((profile) => askFirst({ statement, profile }), showProfile)();
  }

  function send(): Promise<unknown> {
    return form.handleSubmit(
      (statement) => (needsOnboarding ? sendWithProfile(statement) : askFirst({ statement })),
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
          <OpenInApp token={token} />
        </Hero>
      }
      footer={
        <>
          {answer.error && ANSWER_FAILURES.includes(answer.error.code) && (
            <Banner
              tone="bad"
              icon="alert-circle-outline"
              message={t('invite.statement.notSent', {
                reason:
                  answer.error.code === 'wrongState'
                    ? t('invite.statement.turnedPublic')
                    : errorMessage(answer.error),
              })}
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
      <TheDeal isPublic={isPublic} />
      <RatherTalk token={token} isTold={wantsToTalk} />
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
      <ExhibitField
        control={form.control}
        name="exhibit"
        textName="text"
        side="B"
        readOnly={answer.isPending}
        onChangeText={(text) =>
          form.setValue('text', text, { shouldValidate: form.formState.isSubmitted })
        }
        profile={
          needsOnboarding
            ? {
                fields: <OnboardingFields form={profileForm} />,
                submit: (onAnswered) => profileForm.handleSubmit(onAnswered)(),
              }
            : undefined
        }
      />
      <ConsentField control={form.control} disabled={answer.isPending} />
      {!isSignedIn && (
        <OfferRow
          note={t('invite.statement.asGuest')}
          label={t('common.signIn')}
          onPress={() => navigation.navigate('SignIn', { invite: token })}
        />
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
      {unconfirmed && (
        <SendSheet
          isPublic={isPublic}
          mayPublish={unconfirmed.statement.mayPublish ?? false}
          onConfirm={() => confirm(unconfirmed)}
          onClose={() => setUnconfirmed(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  close: { alignSelf: 'flex-start' },
  profile: { gap: space.md },
  fields: { gap: space.sm },
});
