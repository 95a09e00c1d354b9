import type { Case } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MenuRow, SwitchRow } from '../../components';
import { isBeforeJury } from '../../cases/caseStatus';
import type { OpenSheet } from './CaseSheets';
import { JuryRow } from './JuryRow';
import { PartnerConsent } from './status/PartnerChoices';

interface CaseMenuProps {
  courtCase: Case;
  openSheet: OpenSheet;
  onMakePrivate: () => void;
}

export function CaseMenu({ courtCase, openSheet, onMakePrivate }: CaseMenuProps): ReactNode {
  const { t } = useTranslation();
  const { role, visibility, verdict, can } = courtCase;
  const isOwner = role === 'owner';
  const mustStayPrivate = visibility === 'private' && !can.publish;
  return (
    <View>
      {isOwner && (
        <SwitchRow
          icon="people-outline"
          label={t('verdict.menu.public')}
          detail={t(mustStayPrivate ? 'errors.code.mustStayPrivate' : 'verdict.menu.publicDetail')}
          value={visibility === 'public'}
          disabled={mustStayPrivate}
          onChange={(toPublic) => (toPublic ? openSheet('publish') : onMakePrivate())}
        />
      )}
      {role === 'partner' && <PartnerConsent courtCase={courtCase} />}
      {isBeforeJury(courtCase) && <JuryRow courtCase={courtCase} onLeave={() => openSheet(null)} />}
      {can.amend && (
        <MenuRow
          icon="add"
          label={t('corrections.amend.open')}
          onPress={() => openSheet('amend')}
        />
      )}
      {isOwner && verdict?.version === 2 && (
        <MenuRow
          icon="time-outline"
          label={t('verdict.menu.first')}
          onPress={() => openSheet('firstRuling')}
        />
      )}
      {verdict && (
        <MenuRow
          icon="flag-outline"
          label={t('verdict.menu.report')}
          onPress={() => openSheet('reportVerdict')}
        />
      )}
      {isOwner && (
        <MenuRow
          danger
          icon="trash-outline"
          label={t('verdict.menu.delete')}
          onPress={() => openSheet('delete')}
        />
      )}
    </View>
  );
}
