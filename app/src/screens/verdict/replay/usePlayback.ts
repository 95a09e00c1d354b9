import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useReducedMotion } from '../../../utils/motion';
import { paceOf, readingTime, typingTime, type TimelineRow } from './timeline';

/** A replay that was seen to its end opens whole, until the app is closed. */
const watched = new Set<string>();

const START = { shown: 0, typing: true };

export interface Playback {
  shown: number;
  total: number;
  /** `whole` when everything appeared at once, `ended` when it played to the last message. */
  status: 'playing' | 'paused' | 'ended' | 'whole';
  /** The next message is being typed. */
  typing: boolean;
  /** How often it was started over. */
  restarts: number;
  play: () => void;
  pause: () => void;
  showAll: () => void;
}

export function usePlayback(replayId: string, rows: TimelineRow[]): Playback {
  const reducedMotion = useReducedMotion();
  const isFocused = useIsFocused();
  const [wish, setWish] = useState<Playback['status']>(() =>
    watched.has(replayId) ? 'whole' : 'playing',
  );
  const [position, setPosition] = useState(START);
  const [restarts, setRestarts] = useState(0);

  const pause = useCallback(
    () => setWish((current) => (current === 'playing' ? 'paused' : current)),
    [],
  );

  const total = rows.length;
  const isWhole = reducedMotion || wish === 'whole';
  const shown = isWhole ? total : position.shown;
  const isOver = shown >= total;
  const status = isWhole ? 'whole' : isOver ? 'ended' : wish;

  useEffect(() => {
    const { shown, typing } = position;
    const row = rows[typing ? shown : shown - 1];
    if (status !== 'playing' || !isFocused || !row) return;
    const pace = paceOf(rows.length);
    const timer = typing
      ? setTimeout(() => setPosition({ shown: shown + 1, typing: false }), pace * typingTime(row))
      : setTimeout(() => setPosition({ shown, typing: true }), pace * readingTime(row));
    return () => clearTimeout(timer);
  }, [status, isFocused, position, rows]);

  useEffect(() => {
    if (isOver) watched.add(replayId);
  }, [isOver, replayId]);

  return {
    shown,
    total,
    status,
    typing: status === 'playing' && position.typing,
    restarts,
    play: () => {
      setWish('playing');
      if (!isOver) return;
      setPosition(START);
      setRestarts(restarts + 1);
    },
    pause,
    showAll: () => setWish('whole'),
  };
}
