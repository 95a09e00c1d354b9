import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../components';
import { useBlock } from '../queries/blocks';
import { toast } from '../services/toast';
import { jurorName } from '../locales/jurors';

interface BlockSheetProps {
  jurorNo: number;
  onClose: () => void;
  onBlocked?: () => void;
}

export function BlockSheet({ jurorNo, onClose, onBlocked }: BlockSheetProps): ReactNode {
  const { t } = useTranslation();
  const juror = jurorName({ jurorNo });
  const block = useBlock(jurorNo, () => {
    toast.success(t('community.block.done', { juror }));
    onClose();
    onBlocked?.();
  });
  return (
    <ConfirmSheet
      visible
      danger
      onClose={onClose}
      title={t('community.block.title', { juror })}
      message={t('community.block.message')}
      confirmLabel={t('community.block.confirm')}
      busy={block.isPending}
      onConfirm={block.run}
    />
  );
}
