import type { Case } from '@couple-verdict/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsentSwitch } from '../../../cases/ConsentSwitch';
import { ConfirmSheet, MenuGroup, MenuRow } from '../../../components';
import { useLeaveCase, useSetConsent } from '../../../queries/cases';
import { toast } from '../../../services/toast';
import { discardCorrectionDrafts } from '../correcting/drafts';
import { discardMakingUpDrafts } from '../makeUp/drafts';

export function PartnerConsent({ courtCase }: { courtCase: Case }): ReactNode {
  const { t } = useTranslation();
  const consent = useSetConsent(courtCase.id);
  const mayPublish = consent.pending.at(-1) ?? courtCase.mayPublish ?? false;
  const isBarred = courtCase.safety !== null && !mayPublish;
  return (
    <ConsentSwitch
      value={mayPublish}
      disabled={isBarred}
      detail={isBarred ? t('deal.consent.barred') : undefined}
      onChange={consent.run}
    />
  );
}

/** What the partner can do about their words, from the moment they are sent. */
export function PartnerChoices({ courtCase }: { courtCase: Case }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const leaving = useLeaveCase(courtCase.id, () => {
    discardMakingUpDrafts(courtCase);
    discardCorrectionDrafts(courtCase);
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    toast.success(t('deal.leave.done'));
  });
  // A statement that tells of abuse is never public, and has its own way out.
  if (courtCase.safety?.kind === 'abuse' && courtCase.heldWords === null) return null;
  return (
    <>
      <MenuGroup title={t('deal.choices')}>
        <PartnerConsent courtCase={courtCase} />
        <MenuRow
          danger
          icon="exit-outline"
          label={t('deal.leave.action')}
          onPress={() => setAsking(true)}
        />
      </MenuGroup>
      <ConfirmSheet
        danger
        visible={asking}
        onClose={() => setAsking(false)}
        title={t('deal.leave.title')}
        message={t('deal.leave.body')}
        confirmLabel={t('deal.leave.confirm')}
        busy={leaving.isPending}
        onConfirm={leaving.run}
      />
    </>
  );
}
