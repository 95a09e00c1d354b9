import type { Case, ReplayList } from '@couple-verdict/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState, QueryView } from '../../../components';
import { useReplayOrder, useReplays } from '../../../queries/replays';
import { AnotherReplay } from './AnotherReplay';
import { FirstReplay } from './FirstReplay';
import { OrderStatus } from './OrderStatus';
import { ReplayBar } from './ReplayBar';
import { ReplayPlayer } from './ReplayPlayer';

/** Fills the Verdict screen under its strip, and brings its own footer. */
export function ReplayView({ courtCase }: { courtCase: Case }): ReactNode {
  const replays = useReplays(courtCase.id);
  return (
    <View style={styles.view}>
      <QueryView query={replays}>
        {(list) => <KeptReplays courtCase={courtCase} list={list} />}
      </QueryView>
    </View>
  );
}

function KeptReplays({ courtCase, list }: { courtCase: Case; list: ReplayList }): ReactNode {
  const order = useReplayOrder(courtCase.id, list);
  const { items, remaining } = list;
  const canOrder = courtCase.can.replay;
  const newest = items[items.length - 1];
  // A choice holds until a newer replay arrives.
  const [choice, setChoice] = useState({ id: '', newestId: '' });

  if (!newest) {
    if (canOrder && (remaining > 0 || order.isPending))
      return (
        <FirstReplay
          playsExhibit={courtCase.exhibits.length > 0}
          remaining={remaining}
          order={order}
        />
      );
    const partyReason = canOrder ? 'spent' : 'unheard';
    const jurorReason = courtCase.replayCount > 0 ? 'private' : 'juror';
    return <NoReplay reason={courtCase.role === 'juror' ? jurorReason : partyReason} />;
  }

  const replay =
    items.find(({ id }) => id === choice.id && choice.newestId === newest.id) ?? newest;
  return (
    <>
      <ReplayBar
        courtCase={courtCase}
        replay={replay}
        kept={items}
        onChoose={({ id }) => setChoice({ id, newestId: newest.id })}
      />
      <ReplayPlayer
        key={replay.id}
        courtCase={courtCase}
        replay={replay}
        notice={<OrderStatus order={order} />}
        action={canOrder && <AnotherReplay remaining={remaining} order={order} />}
      />
    </>
  );
}

function NoReplay({ reason }: { reason: 'juror' | 'private' | 'unheard' | 'spent' }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.empty}>
      <EmptyState
        icon="chatbubbles-outline"
        title={t('replay.none.title')}
        message={t(`replay.none.${reason}`)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  empty: { flexGrow: 1 },
});
