import { cleanText } from '@couple-verdict/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, LoadingState, SafetyNotice } from '../../components';
import { useCase } from '../../queries/cases';
import { useSessionStatus } from '../../stores/session';
import { UnsentText } from './UnsentText';
import type { Statement } from './useStatement';

const LOOKS = {
  used: { icon: 'checkmark-done', tone: 'good' },
  expired: { icon: 'time-outline', tone: 'warning' },
  own: { icon: 'paper-plane-outline', tone: 'brand' },
  unknown: { icon: 'unlink-outline', tone: 'neutral' },
} as const;

interface ClosedLinkProps {
  token: string;
  reason: keyof typeof LOOKS;
  /** Known only when the reader is one of the two parties. */
  caseId?: string;
  statement: Statement;
}

export function ClosedLink({ token, reason, caseId, statement }: ClosedLinkProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useSessionStatus() === 'registered';
  const { form, answer, confirmDelivery, discard } = statement;
  const text = cleanText(useWatch({ control: form.control, name: 'text' }));

  const wayOn = caseId
    ? {
        label: t(reason === 'own' ? 'invite.closed.toCase' : 'invite.closed.toVerdict'),
        onPress: (): void => navigation.navigate('Verdict', { caseId }),
      }
    : {
        label: t('invite.closed.home'),
        variant: 'outline' as const,
        onPress: (): void => navigation.reset({ routes: [{ name: 'Tabs' }] }),
      };

  const explanation = (
    <>
      {answer.safety && <SafetyNotice notice={answer.safety} />}
      <EmptyState
        {...LOOKS[reason]}
        title={t(`invite.closed.${reason}.title`)}
        message={t(`invite.closed.${reason}.message`)}
        action={wayOn}
      />
      {text !== '' && <UnsentText text={text} onDiscard={discard} />}
      {reason === 'used' && !caseId && !isSignedIn && (
        <Button
          variant="bare"
          label={t('invite.closed.signIn')}
          onPress={() => navigation.navigate('SignIn', { invite: token })}
        />
      )}
    </>
  );
  if (!caseId || text === '') return explanation;
  return (
    <UnlessDelivered caseId={caseId} text={text} onDelivered={confirmDelivery}>
      {explanation}
    </UnlessDelivered>
  );
}

interface UnlessDeliveredProps {
  caseId: string;
  text: string;
  onDelivered: (caseId: string) => void;
  children: ReactNode;
}

/** When a reply is lost, only the case itself can tell that this text is what used the link. */
function UnlessDelivered({ caseId, text, onDelivered, children }: UnlessDeliveredProps): ReactNode {
  const { data: courtCase, isLoading } = useCase(caseId);
  const isDelivered = courtCase?.role === 'partner' && courtCase.partnerStatement === text;
  useEffect(() => {
    if (isDelivered) onDelivered(caseId);
  }, [isDelivered, onDelivered, caseId]);
  return isLoading || isDelivered ? <LoadingState /> : children;
}
