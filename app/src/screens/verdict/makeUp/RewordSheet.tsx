import { stepWordsSchema, TEXT_LIMITS, type Side, type Verdict } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CouplesStep } from '../../../cases/nextMove';
import { Button } from '../../../components';
import { useRewordStep } from '../../../queries/makingUp';
import { discardDraft } from '../../../sync/drafts';
import { stepDraftKey } from './drafts';
import { WordsSheet } from './WordsSheet';

interface RewordSheetProps {
  verdict: Verdict;
  step: CouplesStep;
  ownSide: Side | null;
  onClose: () => void;
}

export function RewordSheet({ verdict, step, ownSide, onClose }: RewordSheetProps): ReactNode {
  const { t } = useTranslation();
  const { position, action, reworded } = step;
  const draftKey = stepDraftKey('step', verdict.id, position);
  const theirs = reworded && reworded.by !== ownSide ? reworded.text : null;
  const rewording = useRewordStep(verdict.caseId, position, () => {
    discardDraft(draftKey);
    onClose();
  });
  const save = (text: string | null): void =>
    rewording.run({ verdictId: verdict.id, text, basedOn: theirs });

  return (
    <WordsSheet
      kind="reword"
      schema={stepWordsSchema}
      limit={TEXT_LIMITS.step}
      startingWith={action}
      busy={rewording.isPending}
      onSave={save}
      {...{ draftKey, theirs, onClose }}
    >
      {reworded && (
        <Button
          compact
          variant="bare"
          label={t('makingUp.reword.restore')}
          disabled={rewording.isPending}
          onPress={() => save(null)}
        />
      )}
    </WordsSheet>
  );
}
