import { eq } from 'drizzle-orm';
import { ApiError } from '../../../platform/http/apiError';
import { recordNotice } from '../../notices/recordNotice';
import type { Services } from '../../services';
import { tellParties } from '../cases/caseEvents';
import { saveConsent, tellOfChoice } from '../cases/consent';
import { disclosureOf, statementOf } from '../cases/disclosures';
import { lockCase, openCase, type Standing } from '../cases/standing';
import { cases, statements } from '../cases/tables';
import { lockOpenInvite } from './links';

/** The owner is told once, until they make another link. So a link cannot be used to pester them. */
export function askToTalk(
  services: Services,
  token: string,
  userId: string | undefined,
): Promise<void> {
  return services.db.transaction(async (tx) => {
    const { file } = await lockOpenInvite(tx, token, userId, services.now());
    const { id: caseId, ownerId, partnerWantsToTalk } = file;
    if (partnerWantsToTalk) return;
    await tx.update(cases).set({ partnerWantsToTalk: true }).where(eq(cases.id, caseId));
    await recordNotice(services, tx, { kind: 'partnerWantsToTalk', caseId, userIds: [ownerId] });
    await tellParties(tx, { type: 'case.changed', caseId });
  });
}

export function setConsent(
  { db }: Services,
  caseId: string,
  partnerId: string,
  mayPublish: boolean,
): Promise<Standing> {
  return db.transaction(async (tx) => {
    const { file } = await lockCase(tx, caseId, partnerId, ['partner']);
    if (mayPublish && disclosureOf(file, 'B')) throw new ApiError('mustStayPrivate');
    await saveConsent(tx, file, mayPublish);
    return openCase(tx, caseId, partnerId);
  });
}

/** The statement stays for the owner, and its consent goes with its author. */
export function leaveCase({ db }: Services, caseId: string, partnerId: string): Promise<void> {
  return db.transaction(async (tx) => {
    const { file } = await lockCase(tx, caseId, partnerId, ['partner']);
    await tx
      .update(statements)
      .set({ authorId: null, formerAuthorId: partnerId })
      .where(statementOf(caseId, 'B'));
    await tellOfChoice(tx, file);
  });
}
