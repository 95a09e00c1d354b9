import { safetyNotice, type SafetyKind } from '@couple-verdict/contract';
import { getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafetyNotice, Sheet } from '../components';
import { currentLanguage } from '../locales';
import { useMe } from '../queries/me';
import { helplineRegion } from '../services/region';
import { closeHelplines, useHelplineOffer } from '../stores/helplines';
import { useIsLocked } from '../stores/lock';

/** Every screen has one, and the screen in front shows it. It needs no network. */
export function HelplineSheet(): ReactNode {
  const { kind } = useHelplineOffer();
  const isLocked = useIsLocked();
  return kind && !isLocked && <Offer kind={kind} />;
}

function Offer({ kind }: { kind: SafetyKind }): ReactNode {
  const { t } = useTranslation();
  const ageBand = useMe().data?.ageBand ?? null;
  const region = helplineRegion(getLocales(), currentLanguage());
  return (
    <Sheet visible title={t('safety.notSent')} onClose={closeHelplines}>
      <SafetyNotice notice={safetyNotice(kind, { region, ageBand })} />
    </Sheet>
  );
}
