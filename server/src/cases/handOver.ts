import { and, eq, ne } from 'drizzle-orm';
import type { Db } from '../database/database';
import { cases, statements } from './tables';

/** Nobody becomes both parties: an answer to the member's own case stays behind. */
export async function handOverStatements(tx: Db, guestId: string, memberId: string): Promise<void> {
  await tx
    .update(statements)
    .set({ authorId: memberId })
    .from(cases)
    .where(
      and(
        eq(statements.authorId, guestId),
        eq(cases.id, statements.caseId),
        ne(cases.ownerId, memberId),
      ),
    );
}
