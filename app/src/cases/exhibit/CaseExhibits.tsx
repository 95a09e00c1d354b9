import type { Case, Side } from '@couple-verdict/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, MenuGroup, MenuRow, Sheet, SwitchRow } from '../../components';
import { useExhibitConsent } from '../../queries/exhibits';
import { courtNames, OWN_SIDE } from '../partyNames';
import { ExhibitChat } from './ExhibitChat';

/** The chats that were filed, as far as this reader may see them, and their say in who else does. */
export function CaseExhibits({ courtCase }: { courtCase: Case }): ReactNode {
  const { t } = useTranslation();
  const { id, exhibits, mayPublishExhibits, role, visibility } = courtCase;
  const [openSide, setOpenSide] = useState<Side | null>(null);
  const consent = useExhibitConsent(id);
  const asksConsent =
    mayPublishExhibits || (mayPublishExhibits !== null && visibility === 'public');
  if (exhibits.length === 0 && !asksConsent) return null;

  const open = exhibits.find(({ side }) => side === openSide);
  const titleOf = (side: Side): string =>
    side === OWN_SIDE[role]
      ? t('exhibit.filed.yours')
      : t('exhibit.filed.theirs', { name: courtNames(courtCase, t)[side] });
  return (
    <>
      <MenuGroup>
        {exhibits.map(({ side, messages }) => (
          <MenuRow
            key={side}
            icon="chatbubbles-outline"
            label={titleOf(side)}
            detail={t('exhibit.count', { count: messages.length })}
            onPress={() => setOpenSide(side)}
          />
        ))}
        {asksConsent && (
          <SwitchRow
            icon="people-outline"
            label={t('exhibit.consent.label')}
            detail={t('exhibit.consent.detail')}
            value={consent.pending.at(-1) ?? mayPublishExhibits}
            onChange={consent.run}
          />
        )}
      </MenuGroup>
      {open && (
        <Sheet visible title={titleOf(open.side)} onClose={() => setOpenSide(null)}>
          <AppText variant="caption" color="textSoft">
            {t('exhibit.filed.unverified')}
          </AppText>
          <ExhibitChat courtCase={courtCase} messages={open.messages} />
        </Sheet>
      )}
    </>
  );
}
