import { act, renderHook } from '@testing-library/react-native';
import { layOutTimeline } from './timeline';
import { usePlayback } from './usePlayback';

let mockIsFocused = true;
let mockReducedMotion = false;
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => mockIsFocused }));
jest.mock('../../../utils/motion', () => ({ useReducedMotion: () => mockReducedMotion }));

const rows = layOutTimeline(
  (['A', 'B'] as const).map((sender) => ({
    sender,
    text: 'Hello',
    time: '19:00',
    timeGiven: true,
    quoted: false,
    caption: null,
    epilogue: null,
    instead: null,
  })),
);
const open = (replayId: string) => renderHook(() => usePlayback(replayId, rows));
const nextBeat = () => act(() => jest.runOnlyPendingTimers());

beforeEach(() => {
  jest.useFakeTimers();
  mockIsFocused = true;
  mockReducedMotion = false;
});

test('each message is typed, then shown, and the ended chat can start over', () => {
  const { result } = open('played');
  expect(result.current).toMatchObject({ shown: 0, typing: true });
  nextBeat();
  expect(result.current).toMatchObject({ shown: 1, typing: false });
  nextBeat();
  expect(result.current).toMatchObject({ shown: 1, typing: true });
  nextBeat();
  expect(result.current).toMatchObject({ shown: 2, typing: false, status: 'ended' });
  act(result.current.play);
  expect(result.current).toMatchObject({ shown: 0, status: 'playing' });
});

test('it stands still while paused or covered, and goes on from there', () => {
  const { result, rerender } = open('paused');
  nextBeat();
  act(result.current.pause);
  nextBeat();
  mockIsFocused = false;
  act(result.current.play);
  nextBeat();
  expect(result.current).toMatchObject({ shown: 1, typing: false });
  mockIsFocused = true;
  rerender({});
  nextBeat();
  expect(result.current).toMatchObject({ shown: 1, typing: true });
});

test('a replay that was seen to its end opens whole', () => {
  act(open('seen').result.current.showAll);
  expect(open('seen').result.current.shown).toBe(2);
  expect(open('unseen').result.current.shown).toBe(0);
});

test('with reduced motion everything shows at once', () => {
  mockReducedMotion = true;
  expect(open('still').result.current).toMatchObject({ shown: 2, typing: false });
});
