import type { NewCase } from '@couple-verdict/contract';
import { and, eq } from 'drizzle-orm';
import { assertMember, type Caller } from '../../accounts/access';
import { chargeRequest } from '../../aiRequests/allowance';
import { enqueue } from '../../aiRequests/queue';
import { single, type Db } from '../../../platform/database/database';
import { requestFingerprint } from '../../../platform/http/idempotency';
import type { Services } from '../../services';
import { tellParties } from './caseEvents';
import { openCase, type Standing } from './standing';
import { cases, statements } from './tables';

interface Filing extends NewCase {
  filingKey: string;
}

async function saveCase(
  services: Services,
  tx: Db,
  owner: Caller,
  filing: Filing,
): Promise<string> {
  assertMember(owner);
  const { story, chatSpeaker, ...columns } = filing;
  const createdAt = services.now();
  const [saved] = await tx
    .insert(cases)
    .values({ ...columns, ownerId: owner.id, state: 'judging', createdAt })
    .onConflictDoNothing()
    .returning();
  if (!saved) {
    const sameFiling = and(eq(cases.ownerId, owner.id), eq(cases.filingKey, filing.filingKey));
    return single(await tx.select().from(cases).where(sameFiling)).id;
  }

  const caseId = saved.id;
  await tx.insert(statements).values({
    caseId,
    side: 'A',
    authorId: owner.id,
    text: story,
    chatSpeaker,
    createdAt,
  });
  const charge = await chargeRequest(services, tx, owner);
  await enqueue(services, tx, { kind: 'hearing', userId: owner.id, caseId, charge });
  await tellParties(tx, { type: 'case.state', caseId, state: saved.state });
  return caseId;
}

/** The same key and form give the same case; an edited form is a new one. */
export function fileCase(
  services: Services,
  owner: Caller,
  form: NewCase,
  idempotencyKey: string | undefined,
): Promise<Standing> {
  const filingKey = requestFingerprint(idempotencyKey, form);
  return services.db.transaction(async (tx) => {
    const caseId = await saveCase(services, tx, owner, { ...form, filingKey });
    return openCase(tx, caseId, owner.id);
  });
}
