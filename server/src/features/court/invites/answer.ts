import type { InviteAnswer } from '@couple-verdict/contract';
import type { Caller } from '../../accounts/access';
import { enqueue } from '../../aiRequests/queue';
import { advanceCase } from '../cases/caseEvents';
import { narrowerOf } from '../cases/sharing';
import { openCase, type Standing } from '../cases/standing';
import { statements } from '../cases/tables';
import { ApiError } from '../../../platform/http/apiError';
import { recordNotice } from '../../notices/recordNotice';
import { isHeardLanguage } from '../../../text/language';
import type { Services } from '../../services';
import { lockOpenInvite } from './links';

/** A statement that discloses abuse is queued like any other, so the owner sees no difference. */
export function answerInvite(
  services: Services,
  token: string,
  partner: Caller,
  { ifPrivate, ...statement }: InviteAnswer,
): Promise<Standing> {
  const { db, now } = services;
  return db.transaction(async (tx) => {
    const { invite, file } = await lockOpenInvite(tx, token, partner.id, now());
    const { caseId } = invite;
    if (ifPrivate && file.visibility === 'public') throw new ApiError('wrongState');
    if (!isHeardLanguage(statement.text)) throw new ApiError('otherLanguage');

    await tx.insert(statements).values({
      ...statement,
      caseId,
      side: 'B',
      authorId: partner.id,
      createdAt: now(),
    });
    await advanceCase(tx, file, 'answered', { sharing: narrowerOf(invite.sharing, file.sharing) });
    await enqueue(services, tx, { kind: 'hearing', userId: file.ownerId, caseId });
    await recordNotice(services, tx, { kind: 'partnerAnswered', userIds: [file.ownerId], caseId });
    return openCase(tx, caseId, partner.id);
  });
}
