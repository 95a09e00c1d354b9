import type { Case, CaseListQuery, Page } from '@couple-verdict/contract';
import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Caller } from '../accounts/access';
import { notBlockedBy } from '../blocks/blocks';
import type { Db } from '../database/database';
import { afterCursor, PAGE_FETCH, toPage } from '../database/paging';
import { selectCaseFiles } from './caseFile';
import { viewCase } from './caseView';
import { requireStanding } from './standing';
import { cases, IN_PUBLIC_VIEW, statements, verdicts } from './tables';

const SORT_KEYS = { newest: ['seq'], votes: ['voteCount', 'seq'] } as const;

function inScope(db: Db, scope: CaseListQuery['scope'], userId: string): SQL | undefined {
  if (scope === 'mine') {
    return inArray(
      cases.id,
      db.select({ id: statements.caseId }).from(statements).where(eq(statements.authorId, userId)),
    );
  }
  return and(
    IN_PUBLIC_VIEW,
    notBlockedBy(userId, cases.ownerId),
    sql`exists (select from ${verdicts} where ${verdicts.caseId} = ${cases.id})`,
  );
}

export async function listCases(
  db: Db,
  caller: Caller,
  { scope, sort, cursor }: CaseListQuery,
): Promise<Page<Case>> {
  const keys = SORT_KEYS[sort];
  const columns = keys.map((key) => cases[key]);
  const order = columns.map(desc);
  // The page is picked first, so that only its rows are joined.
  const pageIds = db
    .select({ id: cases.id })
    .from(cases)
    .where(and(inScope(db, scope, caller.id), afterCursor(cursor, columns)))
    .orderBy(...order)
    .limit(PAGE_FETCH);
  return toPage(
    await selectCaseFiles(db, inArray(cases.id, pageIds), order),
    (file) => keys.map((key) => file[key]),
    (file) => viewCase(requireStanding(file, caller.id), caller),
  );
}
