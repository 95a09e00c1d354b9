import type { Case, Verdict, VoteChoice } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, QueryView } from '../../components';
import { useTally, useVote } from '../../queries/votes';
import { haptics } from '../../services/haptics';
import { courtNames } from '../../cases/partyNames';
import { JuryResults } from './JuryResults';
import { VoteButtons } from './VoteButtons';

export function JuryBox({ courtCase, verdict }: { courtCase: Case; verdict: Verdict }): ReactNode {
  const { t } = useTranslation();
  // The parties see the ballot as it was put to the jurors.
  const names = courtNames(courtCase, t);
  const tally = useTally(courtCase.id);
  const vote = useVote(courtCase.id);
  const isParty = !courtCase.can.vote;
  const chosen = vote.isPending ? vote.input : tally.data?.myChoice;
  const total = tally.data?.total ?? courtCase.voteCount;
  const jurorHint = chosen ? 'voted' : 'notVoted';

  function cast(choice: VoteChoice): void {
    if (choice === chosen) return;
    haptics.tap();
    vote.run(choice);
  }

  return (
    <>
      <Card>
        <AppText role="heading" aria-level={2} variant="subheading">
          {t('jury.question')}
        </AppText>
        <VoteButtons names={names} chosen={chosen} disabled={isParty} onVote={cast} />
        <AppText variant="caption" color="textSoft" aria-live="polite">
          {`${t('jury.votes', { count: total })} · ${t(`jury.hint.${isParty ? 'party' : jurorHint}`)}`}
        </AppText>
      </Card>
      <QueryView query={tally}>
        {(counted) => <JuryResults tally={counted} faultA={verdict.faultA} names={names} />}
      </QueryView>
    </>
  );
}
