import type { Case } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { nextMove, type NextMove } from '../../cases/nextMove';
import { NextMoveCard } from '../../cases/NextMoveCard';
import { useNow } from '../../utils/useNow';
import type { LandmarkName } from './Landmark';

export function placeOf(move: NextMove | null): LandmarkName {
  if (!move || move.kind === 'theirTurn') return 'makeUp';
  if ('step' in move) return `step ${move.step.position}`;
  return move.kind === 'rule' ? 'rule' : 'checkIn';
}

interface NextStepProps {
  courtCase: Case;
  onOpen: (place: LandmarkName) => void;
}

export function NextStep({ courtCase, onOpen }: NextStepProps): ReactNode {
  const now = useNow();
  const move = nextMove(courtCase, now);
  if (!move) return null;
  return <NextMoveCard move={move} now={now} onPress={() => onOpen(placeOf(move))} />;
}
