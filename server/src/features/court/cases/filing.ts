import type { NewCase } from '@couple-verdict/contract';
import { and, eq } from 'drizzle-orm';
import { assertMember, type Caller } from '../../accounts/access';
import { holdAccount } from '../../accounts/holdAccount';
import { chargeRequest } from '../../aiRequests/allowance';
import { enqueue } from '../../aiRequests/queue';
import { single, type Db } from '../../../platform/database/database';
import { earlierTry, requestFingerprint } from '../../../platform/http/idempotency';
import type { Services } from '../../services';
import { tellParties } from './caseEvents';
import { lockCaseFile } from './caseFile';
import { editCase, removeCase } from './changes';
import { openCase, type Standing } from './standing';
import { cases, statements } from './tables';

export interface Filing {
  form: NewCase;
  idempotencyKey?: string;
  /** A case of the owner's with no verdict, which goes when this one is filed. */
  replaces?: string;
  /** A case in which the owner is a party, and whose quarrel came back. */
  repeats?: string;
}

/** A case that has gone since the form was opened is no reason to refuse the new one. */
async function holdEarlierCase(
  tx: Db,
  ownerId: string,
  caseId?: string | null,
): Promise<string | null> {
  if (!caseId) return null;
  const [earlier] = await tx
    .select({ id: cases.id })
    .from(cases)
    .innerJoin(statements, and(eq(statements.caseId, cases.id), eq(statements.authorId, ownerId)))
    .where(eq(cases.id, caseId))
    .for('key share', { of: cases });
  return earlier?.id ?? null;
}

async function saveCase(
  services: Services,
  tx: Db,
  owner: Caller,
  {
    story,
    chatSpeaker,
    chatPartner,
    exhibit,
    ...columns
  }: NewCase & { filingKey: string; earlierCaseId: string | null },
): Promise<string> {
  const createdAt = services.now();
  const { id: caseId, state } = single(
    await tx
      .insert(cases)
      .values({ ...columns, ownerId: owner.id, state: 'judging', createdAt })
      .returning(),
  );
  await tx.insert(statements).values({
    caseId,
    side: 'A',
    authorId: owner.id,
    text: story,
    chatSpeaker,
    chatPartner,
    exhibit,
    createdAt,
  });
  const charge = await chargeRequest(services, tx, owner);
  await enqueue(services, tx, { kind: 'hearing', userId: owner.id, caseId, charge });
  await tellParties(tx, { type: 'case.state', caseId, state });
  return caseId;
}

/** The case that holds what the judge is to hear, and whether an earlier try had saved it. */
async function saveOnce(
  services: Services,
  tx: Db,
  owner: Caller,
  { form, idempotencyKey, replaces, repeats }: Filing,
): Promise<{ caseId: string; isRepeat: boolean }> {
  const { title, labelA, labelB, visibility, ...toHear } = form;
  const filingKey = requestFingerprint(idempotencyKey, toHear);
  await holdAccount(tx, owner.id);
  const columns = { fingerprint: cases.filingKey, createdAt: cases.createdAt };
  const tries = await tx
    .select()
    .from(cases)
    .where(
      and(eq(cases.ownerId, owner.id), await earlierTry(tx, filingKey, services.now(), columns)),
    )
    .for('update');
  const repeated = tries.find((earlier) => earlier.filingKey === filingKey);
  if (repeated) return { caseId: repeated.id, isRepeat: true };

  // A case that the partner has been invited to is theirs as well.
  for (const { id } of tries.filter(({ invitedAt }) => !invitedAt)) await removeCase(tx, id);
  const unheard = replaces ? await lockCaseFile(tx, replaces) : undefined;
  if (unheard?.ownerId === owner.id && !unheard.first) await removeCase(tx, unheard.id);
  const earlierCaseId = await holdEarlierCase(tx, owner.id, repeats ?? unheard?.earlierCaseId);
  const caseId = await saveCase(services, tx, owner, { ...form, filingKey, earlierCaseId });
  return { caseId, isRepeat: false };
}

/** Tries under one key leave one case, as last sent. Only a changed story or mode is heard anew. */
export async function fileCase(
  services: Services,
  owner: Caller,
  filing: Filing,
): Promise<Standing> {
  assertMember(owner);
  const { db } = services;
  const { isRepeat, filed } = await db.transaction(async (tx) => {
    const { caseId, isRepeat } = await saveOnce(services, tx, owner, filing);
    return { isRepeat, filed: await openCase(tx, caseId, owner.id) };
  });
  if (!isRepeat) return filed;

  const { title, labelA, labelB, visibility: wanted } = filing.form;
  const visibility = wanted === 'public' && !filed.can.publish ? undefined : wanted;
  await editCase(services, filed.file.id, owner, { title, labelA, labelB, visibility });
  return openCase(db, filed.file.id, owner.id);
}
