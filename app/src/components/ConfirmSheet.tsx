import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  danger?: boolean;
  busy?: boolean;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  danger,
  busy,
  children,
  ...sheet
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button
            variant={danger ? 'danger' : 'filled'}
            label={confirmLabel}
            busy={busy}
            onPress={onConfirm}
          />
          <Button variant="bare" label={t('common.cancel')} onPress={sheet.onClose} />
        </>
      }
    >
      <AppText color="textSoft">{message}</AppText>
      {children}
    </Sheet>
  );
}
