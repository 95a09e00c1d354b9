import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmSheet, MenuRow, Sheet } from '../components';
import type { Write } from '../queries/useWrite';
import { BlockSheet } from './BlockSheet';
import { ReportSheet } from './ReportSheet';

// Both menus are open for as long as they are mounted.

interface ReaderMenuProps {
  targetType: 'case' | 'post' | 'comment';
  targetId: string;
  /** The author. Without one, the item can only be reported. */
  jurorNo: number | undefined;
  onClose: () => void;
  onBlocked?: () => void;
}

export function ReaderMenu({ jurorNo, onClose, onBlocked, ...target }: ReaderMenuProps): ReactNode {
  const { t } = useTranslation();
  const [picked, setPicked] = useState<'report' | 'block'>();
  if (picked === 'report') return <ReportSheet visible onClose={onClose} {...target} />;
  if (picked === 'block' && jurorNo !== undefined)
    return <BlockSheet jurorNo={jurorNo} onClose={onClose} onBlocked={onBlocked} />;
  return (
    <Sheet visible onClose={onClose} title={t(`community.options.${target.targetType}`)}>
      <View>
        <MenuRow
          icon="flag-outline"
          label={t('community.report.action')}
          onPress={() => setPicked('report')}
        />
        {jurorNo !== undefined && (
          <MenuRow
            icon="ban-outline"
            label={t('community.block.action')}
            onPress={() => setPicked('block')}
          />
        )}
      </View>
    </Sheet>
  );
}

interface AuthorMenuProps {
  targetType: 'post' | 'comment';
  deletion: Write<void, unknown>;
  onEdit: () => void;
  onClose: () => void;
}

export function AuthorMenu({ targetType, deletion, onEdit, onClose }: AuthorMenuProps): ReactNode {
  const { t } = useTranslation();
  const [confirming, setConfirming] = useState(false);
  if (confirming)
    return (
      <ConfirmSheet
        visible
        danger
        onClose={onClose}
        title={t(`community.remove.${targetType}.title`)}
        message={t(`community.remove.${targetType}.message`)}
        confirmLabel={t('common.delete')}
        busy={deletion.isPending}
        onConfirm={deletion.run}
      />
    );
  return (
    <Sheet visible onClose={onClose} title={t(`community.options.${targetType}`)}>
      <View>
        <MenuRow icon="create-outline" label={t('common.edit')} onPress={onEdit} />
        <MenuRow
          danger
          icon="trash-outline"
          label={t('common.delete')}
          onPress={() => setConfirming(true)}
        />
      </View>
    </Sheet>
  );
}
