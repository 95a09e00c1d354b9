import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, MenuRow } from '../../components';
import { useDeleteAccount, useSignOut } from '../../queries/auth';
import { useDownloadData } from '../../queries/dataExport';

export function DownloadRow(): ReactNode {
  const { t } = useTranslation();
  const download = useDownloadData();
  return (
    <MenuRow
      icon="download-outline"
      label={t('me.download')}
      value={download.isPending ? t('common.loading') : undefined}
      disabled={download.isPending}
      onPress={download.run}
    />
  );
}

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const [confirming, setConfirming] = useState(false);
  const signOut = useSignOut();
  return (
    <>
      <MenuRow
        icon="log-out-outline"
        label={t('me.signOut.label')}
        onPress={() => setConfirming(true)}
      />
      <ConfirmSheet
        visible={confirming}
        onClose={() => setConfirming(false)}
        title={t('me.signOut.title')}
        message={t('me.signOut.body')}
        confirmLabel={t('me.signOut.label')}
        onConfirm={signOut}
      />
    </>
  );
}

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation();
  const [confirming, setConfirming] = useState(false);
  const deletion = useDeleteAccount();
  const download = useDownloadData();
  return (
    <>
      <MenuRow
        danger
        icon="trash-outline"
        label={t('me.deletion.label')}
        onPress={() => setConfirming(true)}
      />
      <ConfirmSheet
        danger
        visible={confirming}
        onClose={() => setConfirming(false)}
        title={t('me.deletion.title')}
        message={t('me.deletion.body')}
        confirmLabel={t('me.deletion.confirm')}
        busy={deletion.isPending}
        onConfirm={deletion.run}
      >
        <Button
          compact
          variant="outline"
          icon="download-outline"
          label={t('me.download')}
          busy={download.isPending}
          onPress={download.run}
        />
      </ConfirmSheet>
    </>
  );
}
