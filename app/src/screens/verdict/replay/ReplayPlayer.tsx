import type { Case, Replay } from '@couple-verdict/contract';
import { useMemo, type ReactNode } from 'react';
import { OWN_SIDE, usePartyNames } from '../../../cases/partyNames';
import { Conversation } from './Conversation';
import { PlaybackControls } from './PlaybackControls';
import { ReplayEnding } from './ReplayEnding';
import { ReplayFooter } from './ReplayFooter';
import { layOutTimeline } from './timeline';
import { usePlayback } from './usePlayback';

interface ReplayPlayerProps {
  courtCase: Case;
  replay: Replay;
  /** Stands above the controls. */
  notice?: ReactNode;
  /** Stands beside the controls. */
  action?: ReactNode;
}

export function ReplayPlayer({ courtCase, replay, notice, action }: ReplayPlayerProps): ReactNode {
  const names = usePartyNames(courtCase);
  const rows = useMemo(() => layOutTimeline(replay.messages), [replay.messages]);
  const playback = usePlayback(replay.id, rows);
  return (
    <>
      <Conversation
        key={playback.restarts}
        rows={rows}
        playback={playback}
        names={names}
        rightSide={OWN_SIDE[courtCase.role] ?? 'A'}
        ending={<ReplayEnding replay={replay} isParty={courtCase.role !== 'juror'} />}
      />
      <ReplayFooter>
        {notice}
        <PlaybackControls playback={playback}>{action}</PlaybackControls>
      </ReplayFooter>
    </>
  );
}
