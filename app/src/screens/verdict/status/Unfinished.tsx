import type { Case } from '@couple-verdict/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, type ButtonProps } from '../../../components';
import { aiFailureMessage } from '../../../services/errorMessage';
import { caseStatus } from '../../../cases/caseStatus';
import { useTakeToCounsel } from '../../../cases/toCounsel';
import type { ScreenProps } from '../../../constants/routes';
import { NoteCard } from '../NoteCard';

const BROKEN = { icon: 'alert-circle-outline', tone: 'bad' } as const;
const LOOKS = {
  modelFailed: BROKEN,
  judgeUnavailable: BROKEN,
  noDispute: { icon: 'help-circle-outline', tone: 'warning' },
  otherLanguage: { icon: 'language-outline', tone: 'warning' },
} as const;

interface UnfinishedProps {
  courtCase: Case;
  /** The way on that is not the screen's main button. */
  otherAction?: ButtonProps;
}

/** Why a hearing gave no verdict. */
export function Unfinished({ courtCase, otherAction }: UnfinishedProps): ReactNode {
  const { t } = useTranslation();
  const { failure, firstRatio, role } = courtCase;
  if (role === 'juror' || (courtCase.heldWords && !courtCase.verdict)) return null;
  if (caseStatus(courtCase) === 'notHeard')
    return (
      <NoteCard
        icon="lock-closed-outline"
        title={t('verdict.notHeard.title')}
        message={t(`verdict.notHeard.${role}`)}
      />
    );
  if (!failure) return null;

  return (
    <NoteCard
      role="alert"
      {...LOOKS[failure]}
      title={t(`verdict.failed.${firstRatio ? 'second' : failure}`)}
      message={firstRatio ? t('verdict.failed.secondBody') : aiFailureMessage(failure)}
    >
      {failure === 'noDispute' && <WaysToTellMore courtCase={courtCase} />}
      {otherAction && <Button compact {...otherAction} variant="outline" />}
    </NoteCard>
  );
}

function WaysToTellMore({ courtCase: { id, story } }: { courtCase: Case }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Verdict'>['navigation']>();
  const takeToCounsel = useTakeToCounsel();
  return (
    <>
      <AppText variant="small">{t('verdict.failed.whatToAdd')}</AppText>
      <Button
        compact
        icon="help-circle-outline"
        label={t('filing.help.questions')}
        onPress={() => navigation.replace('NewCase', { fromCaseId: id, help: 'questions' })}
      />
      <Button
        compact
        variant="outline"
        icon="chatbubble-ellipses-outline"
        label={t('filing.help.counsel')}
        onPress={() => takeToCounsel(story ?? '')}
      />
    </>
  );
}
