import type { Case } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Sheet, type SheetProps } from '../../components';
import { useGoBack } from '../../utils/useGoBack';
import { useChangeCase, useDeleteCase } from '../../queries/cases';
import { discardDraft } from '../../sync/drafts';
import { toast } from '../../services/toast';
import { ReportSheet } from '../../community/ReportSheet';
import { caseDraftKey } from '../../cases/caseDraft';
import { PublishSheet } from '../../cases/PublishSheet';
import { InviteSheet } from './inviting/InviteSheet';
import { discardLinkDrafts } from './inviting/useLinkDrafts';
import { CaseMenu } from './CaseMenu';
import { AmendSheet } from './correcting/AmendSheet';
import { discardCorrectionDrafts } from './correcting/drafts';
import { FirstRulingSheet } from './FirstRulingSheet';
import { discardMakingUpDrafts } from './makeUp/drafts';
import { ShareSheet } from './sharing/ShareSheet';

export type SheetName =
  | 'menu'
  | 'invite'
  | 'amend'
  | 'share'
  | 'publish'
  | 'firstRuling'
  | 'reportVerdict'
  | 'reportCase'
  | 'delete';
export type OpenSheet = (name: SheetName | null) => void;

interface CaseSheetsProps {
  courtCase: Case;
  sheet: SheetName | null;
  openSheet: OpenSheet;
}

/** The screen's sheets, of which at most one is open. */
export function CaseSheets({ courtCase, sheet, openSheet }: CaseSheetsProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { id, verdict, can, mayPublish, hidden } = courtCase;
  const onClose = (): void => openSheet(null);
  const named = (name: SheetName): Pick<SheetProps, 'visible' | 'onClose'> => ({
    visible: sheet === name,
    onClose,
  });

  const change = useChangeCase(id, (changed) => {
    onClose();
    if (changed.visibility === 'public' && changed.hidden)
      toast.info(t('deal.publish.staysHidden'));
    else toast.success(t(`verdict.madeVisible.${changed.visibility}`));
  });
  const deletion = useDeleteCase(id, () => {
    discardDraft(caseDraftKey(id));
    discardCorrectionDrafts(courtCase);
    discardLinkDrafts(id);
    discardMakingUpDrafts(courtCase);
    onClose();
    goBack();
    toast.success(t('verdict.deletion.done'));
  });

  return (
    <>
      <Sheet {...named('menu')} title={courtCase.title}>
        <CaseMenu
          courtCase={courtCase}
          openSheet={openSheet}
          onMakePrivate={() => change.run({ visibility: 'private' })}
        />
      </Sheet>
      <PublishSheet
        {...named('publish')}
        mayPublish={mayPublish}
        hidden={hidden}
        confirmLabel={t('filing.publish.confirm')}
        busy={change.isPending}
        onConfirm={() => change.run({ visibility: 'public' })}
      />
      <ConfirmSheet
        {...named('delete')}
        danger
        title={t('verdict.deletion.title')}
        message={t('verdict.deletion.body')}
        confirmLabel={t('common.delete')}
        busy={deletion.isPending}
        onConfirm={deletion.run}
      />
      {/* Facts are kept back by their place, which an amended ruling changes. */}
      {can.invite && <InviteSheet key={verdict?.id} {...named('invite')} courtCase={courtCase} />}
      <ReportSheet {...named('reportVerdict')} targetType="verdict" targetId={id} />
      <ReportSheet {...named('reportCase')} targetType="case" targetId={id} />
      {sheet === 'amend' && <AmendSheet courtCase={courtCase} onClose={onClose} />}
      {sheet === 'firstRuling' && <FirstRulingSheet courtCase={courtCase} onClose={onClose} />}
      {sheet === 'share' && verdict && (
        <ShareSheet key={verdict.id} courtCase={courtCase} verdict={verdict} onClose={onClose} />
      )}
    </>
  );
}
