import type { Case, MakingUp } from '@couple-verdict/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isCheckInDue } from '../../../cases/nextMove';
import { dayName } from '../../../cases/stepDates';
import { AppText, Banner, type ButtonProps } from '../../../components';
import { useAnswerCheckIn } from '../../../queries/makingUp';
import { NoteCard } from '../NoteCard';
import { ButtonRow } from './ButtonRow';

interface CheckInProps {
  courtCase: Case;
  makingUp: MakingUp;
  now: Date;
}

export function CheckIn({ courtCase: { id }, makingUp, now }: CheckInProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dueAt, own, other } = makingUp.checkIn;
  const openCounsel = (): void => navigation.navigate('NewCounsel', { caseId: id });
  const answer = useAnswerCheckIn(id, (helped) => {
    if (!helped && navigation.isFocused()) openCounsel();
  });

  if (!isCheckInDue(makingUp, now))
    return (
      <AppText variant="caption" color="textSoft" align="center">
        {t('makingUp.checkIn.ahead', { day: dayName(dueAt, now) })}
      </AppText>
    );

  const answering = (helped: boolean): Pick<ButtonProps, 'busy' | 'onPress'> => ({
    busy: answer.isPending && answer.input === helped,
    onPress: () => answer.run(helped),
  });
  const stage = own ? (own.helped ? 'helped' : 'notYet') : 'ask';
  const buttons: Record<typeof stage, ButtonProps[]> = {
    ask: [
      { variant: 'outline', label: t('makingUp.checkIn.no'), ...answering(false) },
      { icon: 'heart', label: t('makingUp.checkIn.yes'), ...answering(true) },
    ],
    notYet: [
      { icon: 'chatbubbles-outline', label: t('makingUp.checkIn.counsel'), onPress: openCounsel },
      { variant: 'outline', label: t('makingUp.checkIn.better'), ...answering(true) },
    ],
    helped: [{ variant: 'bare', label: t('makingUp.checkIn.worse'), ...answering(false) }],
  };

  return (
    <NoteCard
      icon={stage === 'notYet' ? 'partly-sunny-outline' : 'sunny-outline'}
      tone={stage === 'helped' ? 'good' : 'warning'}
      title={t(`makingUp.checkIn.${stage}.title`)}
      message={t(`makingUp.checkIn.${stage}.body`)}
    >
      {/* Theirs follows one's own, so that it does not sway it. */}
      {own && other && (
        <Banner
          tone={other.helped ? 'good' : 'warning'}
          icon="chatbubble-ellipses-outline"
          message={t(`makingUp.checkIn.theirs.${other.helped ? 'helped' : 'notYet'}`)}
        />
      )}
      <ButtonRow buttons={buttons[stage]} />
      {!own && makingUp.isTogether && (
        <AppText variant="caption" color="textSoft" align="center">
          {t('makingUp.checkIn.shared')}
        </AppText>
      )}
    </NoteCard>
  );
}
