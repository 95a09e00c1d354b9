import type { Db } from '../../../platform/database/database';
import { ApiError } from '../../../platform/http/apiError';
import { recordNotice } from '../../notices/recordNotice';
import type { Services } from '../../services';
import { asParty, type Acting } from './party';
import { saveOwn, tellBoth } from './records';
import { checkInDue } from './view';

/** For the readers of a new verdict. It takes the place of the earlier verdict's question. */
export function scheduleCheckIn(
  services: Services,
  tx: Db,
  caseId: string,
  userIds: string[],
): Promise<void> {
  const dueAt = checkInDue(services.now());
  return recordNotice(services, tx, { kind: 'checkInDue', caseId, userIds, dueAt });
}

/** The last answer stands, since things can get better, or worse, after the third day. */
export function answerCheckIn(acting: Acting, helped: boolean): Promise<void> {
  return asParty(acting, async (tx, party) => {
    const now = acting.services.now();
    const { id: verdictId, createdAt } = party.verdict;
    if (now < checkInDue(createdAt)) throw new ApiError('wrongState');
    await saveOwn(tx, party, { checkIn: { verdictId, helped, answeredAt: now.toISOString() } });
    await tellBoth(tx, party);
  });
}
