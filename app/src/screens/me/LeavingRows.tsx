import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, MenuRow } from '../../components';
import { useDeleteAccount, useSignOut } from '../../queries/auth';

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
      />
    </>
  );
}
