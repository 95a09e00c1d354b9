import {
  caseWordingSchema,
  gravest,
  plainDisclosure,
  type CaseChanges,
} from '@couple-verdict/contract';
import { eq, sql } from 'drizzle-orm';
import type { User } from '../../accounts/tables';
import { chargeFreeTry, chargeRequest } from '../../aiRequests/allowance';
import { enqueue } from '../../aiRequests/queue';
import type { Db } from '../../../platform/database/database';
import { ApiError, invalidFields } from '../../../platform/http/apiError';
import { describeIssues } from '../../../platform/http/fieldErrors';
import { readAtOnce } from '../../notices/readAtOnce';
import { recordNotice } from '../../notices/recordNotice';
import type { Services } from '../../services';
import { advanceCase, tellParties } from './caseEvents';
import { partnerIds, type CaseFile } from './caseFile';
import { lockCase, openCase } from './standing';
import { cases } from './tables';

export async function editCase(
  services: Services,
  caseId: string,
  user: User,
  changes: CaseChanges,
): Promise<void> {
  const before = await openCase(services.db, caseId, user.id);
  const { title } = changes;
  const isNewTitle = before.role === 'owner' && title !== undefined && title !== before.file.title;
  const inNewTitle = isNewTitle ? await readAtOnce(services, user.id, title) : null;

  await services.db.transaction(async (tx) => {
    const { file, can } = await lockCase(tx, caseId, user.id, ['owner']);
    const { data: wording, error } = caseWordingSchema.safeParse({ ...file, ...changes });
    if (error) throw invalidFields(describeIssues(error.issues));
    const wordingSafetyKind = gravest(
      isNewTitle ? inNewTitle : file.wordingSafetyKind,
      plainDisclosure([wording.labelA, wording.labelB]),
    );
    const { visibility = file.visibility } = changes;
    const publishing = visibility === 'public' && file.visibility === 'private';
    if (publishing && (!can.publish || wordingSafetyKind)) throw new ApiError('mustStayPrivate');
    // A case that has had its jury keeps its place, or toggling would pin it to the top.
    const feedSeq = publishing && file.voteCount === 0 ? sql`default` : undefined;
    await tx
      .update(cases)
      .set({
        ...wording,
        wordingSafetyKind,
        visibility: wordingSafetyKind ? 'private' : visibility,
        feedSeq,
      })
      .where(eq(cases.id, caseId));
    await tellParties(tx, { type: 'case.changed', caseId });
    if (publishing && !file.hidden)
      await recordNotice(services, tx, {
        kind: 'casePublished',
        userIds: partnerIds(file),
        caseId,
      });
  });
}

/** The caller holds the case's lock. */
export async function removeCase(tx: Db, caseId: string): Promise<void> {
  await tellParties(tx, { type: 'case.changed', caseId });
  await tx.delete(cases).where(eq(cases.id, caseId));
}

export function deleteCase({ db }: Services, caseId: string, user: User): Promise<void> {
  return db.transaction(async (tx) => {
    await lockCase(tx, caseId, user.id, ['owner']);
    await removeCase(tx, caseId);
  });
}

/** Returns the running hearing's request, after starting one if the last failed. A judged case has none. */
export function ensureHearing(
  services: Services,
  caseId: string,
  user: User,
): Promise<string | null> {
  return services.db.transaction(async (tx) => {
    const { file, can } = await lockCase(tx, caseId, user.id, ['owner', 'partner']);
    return can.retry ? hearAgain(services, tx, file, user) : (file.hearing?.id ?? null);
  });
}

export async function hearAgain(
  services: Services,
  tx: Db,
  file: CaseFile,
  user: User,
): Promise<string> {
  const charge = await (file.answer ? chargeFreeTry : chargeRequest)(services, tx, user);
  await advanceCase(tx, file, file.answer ? 'secondRetried' : 'firstRetried');
  return enqueue(services, tx, { kind: 'hearing', userId: file.ownerId, caseId: file.id, charge });
}
