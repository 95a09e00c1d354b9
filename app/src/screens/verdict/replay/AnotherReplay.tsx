import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, ConfirmSheet } from '../../../components';
import type { ReplayOrder } from '../../../queries/replays';
import { useSessionStatus } from '../../../stores/session';
import { useCostNote } from './useCostNote';

interface AnotherReplayProps {
  remaining: number;
  order: ReplayOrder;
}

export function AnotherReplay({ remaining, order }: AnotherReplayProps): ReactNode {
  const { t } = useTranslation();
  const isGuest = useSessionStatus() === 'guest';
  const costNote = useCostNote(remaining);
  const [asking, setAsking] = useState(false);

  if (order.failure)
    return <Button compact icon="refresh" label={t('common.retry')} onPress={order.place} />;

  return (
    <>
      <Button
        compact
        variant="outline"
        icon="refresh"
        label={t('replay.another.left', { remaining })}
        aria-label={t('replay.another.button', { remaining })}
        busy={order.isPending}
        disabled={remaining === 0}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        onClose={() => setAsking(false)}
        title={t('replay.another.title')}
        message={t('replay.another.message')}
        confirmLabel={t(isGuest ? 'replay.signInFirst' : 'replay.another.confirm')}
        onConfirm={() => {
          // A guest comes back from Sign-in to the same question.
          setAsking(isGuest);
          order.place();
        }}
      >
        <AppText variant="small" weight="semibold">
          {costNote}
        </AppText>
      </ConfirmSheet>
    </>
  );
}
