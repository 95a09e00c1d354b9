import type { Case } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExhibitChat } from '../../../cases/exhibit/ExhibitChat';
import { Foldout, SwitchRow } from '../../../components';
import type { FactChoice } from './useFactChoice';

interface ExhibitChoiceProps {
  courtCase: Case;
  choice: FactChoice;
}

export function ExhibitChoice({ courtCase, choice }: ExhibitChoiceProps): ReactNode {
  const { t } = useTranslation();
  const { facts, sharesExhibit, setSharesExhibit } = choice;
  if (sharesExhibit === undefined) return null;
  const keptBack = facts.flatMap(({ keptBack, message }) => (keptBack && message) || []);
  const shared = (courtCase.exhibits[0]?.messages ?? []).filter(
    ({ number }) => number !== null && !keptBack.includes(number),
  );
  return (
    <>
      <SwitchRow
        icon="chatbubbles-outline"
        label={t('exhibit.share.label')}
        detail={t(sharesExhibit ? 'exhibit.share.shared' : 'exhibit.share.keptBack')}
        value={sharesExhibit}
        onChange={setSharesExhibit}
      />
      {sharesExhibit && (
        <Foldout label={t('exhibit.share.preview')}>
          <ExhibitChat courtCase={courtCase} messages={shared} />
        </Foldout>
      )}
    </>
  );
}
