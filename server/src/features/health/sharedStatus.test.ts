import { expect, test, vi } from 'vitest';
import { followJudges } from './sharedStatus';

test('stories count as leaving while any judge sends them outside', () => {
  const subscribe = vi.fn();
  const status = followJudges({ subscribe });
  const [announce] = subscribe.mock.calls[0];
  const afterAJudge = (outside: boolean) => {
    announce({
      type: 'modelStatus',
      status: { state: 'ready', name: 'any', progress: null, outside },
    });
    return status().outside;
  };
  expect([false, true, false].map(afterAJudge)).toEqual([false, true, true]);
});
