// What higher features hand to lower ones, which may not import them.
import { requestsLeft } from '../features/aiRequests/allowance';
import type { TaskLoaders } from '../features/aiRequests/task';
import { handOverReports } from '../features/community/reports/reports';
import { loadCounselTask } from '../features/counsel/counselTask';
import { tellPartiesOfLeaving } from '../features/court/cases/caseEvents';
import { handOverStatements } from '../features/court/cases/handOver';
import { loadHearingTask } from '../features/court/cases/hearingTask';
import { noteSafetyNotice, reachOf } from '../features/court/cases/reach';
import { loadReplayTask } from '../features/court/replays/replayTask';
import type { Holdings } from '../features/services';

export const AI_TASKS: TaskLoaders = {
  hearing: loadHearingTask,
  replay: loadReplayTask,
  counsel: loadCounselTask,
};

export const HOLDINGS: Holdings = {
  aiRequestsLeft: requestsLeft,
  noteSafetyNotice,
  reachOf,
  beforeDeletion: tellPartiesOfLeaving,
  async handOver(tx, guestId, memberId) {
    await handOverStatements(tx, guestId, memberId);
    await handOverReports(tx, guestId, memberId);
  },
};
