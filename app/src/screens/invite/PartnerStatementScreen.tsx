import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader, LoadingState, QueryFallback, Screen } from '../../components';
import type { ScreenProps } from '../../constants/routes';
import { offerHelplines } from '../../stores/helplines';
import { isWithdrawn } from '../../sync/client';
import { useInvite } from '../../queries/invites';
import { useKeepFresh } from '../../queries/useKeepFresh';
import { ClosedLink } from './ClosedLink';
import { OpenLink } from './OpenLink';
import { useStatement } from './useStatement';

export default function PartnerStatementScreen({
  route,
}: ScreenProps<'PartnerStatement'>): ReactNode {
  const token = route.params?.token ?? '';
  // A second link can open in this same screen, and must not get the first one's text.
  return <LinkPage key={token} token={token} />;
}

function LinkPage({ token }: { token: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const link = useInvite(token);
  const statement = useStatement(token);
  const { answer, deliveredTo } = statement;
  useKeepFresh(link.refetch);

  useFocusEffect(
    useCallback(() => {
      if (deliveredTo)
        navigation.dispatch(StackActions.replace('Verdict', { caseId: deliveredTo }));
    }, [navigation, deliveredTo]),
  );

  /** If the link has closed, the text never reaches the server, whose refusal would bring helplines. */
  async function recheck(): Promise<void> {
    const { data, error } = await link.refetch();
    if (isWithdrawn(error) || data?.status !== 'open') offerHelplines(statement.form.getValues());
  }

  const page = (content: ReactNode): ReactNode => (
    <Screen header={<DetailHeader title={t('invite.statement.header')} />}>{content}</Screen>
  );

  if (isWithdrawn(link.error))
    return page(<ClosedLink token={token} reason="unknown" statement={statement} />);
  if (!link.data) return page(<QueryFallback query={link} />);
  const { status, caseId } = link.data;
  if (status === 'open')
    return (
      <OpenLink token={token} invitation={link.data} onRecheck={recheck} statement={statement} />
    );
  // Their own answer uses the link up, which is no news to show them.
  if (answer.isPending || deliveredTo) return page(<LoadingState />);
  return page(<ClosedLink token={token} reason={status} caseId={caseId} statement={statement} />);
}
