import type { Case, CaseListQuery, Page } from '@couple-verdict/contract';
import { and, desc, eq, inArray, sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import type { Caller } from '../../accounts/access';
import type { Db } from '../../../platform/database/database';
import { afterKeys, keysIn, PAGE_FETCH, toPage } from '../../../platform/http/paging';
import { prepared, type Prepared } from '../../../platform/database/prepared';
import { selectCaseFiles, type CaseFile } from './caseFile';
import { viewCase } from './caseView';
import { requireStanding } from './standing';
import { cases, IN_PUBLIC_VIEW, statements, verdicts } from './tables';

const SORT_KEYS = {
  mine: { newest: ['seq'], votes: ['voteCount', 'seq'] },
  public: { newest: ['feedSeq'], votes: ['voteCount', 'seq'] },
} as const;

/** The condition that an author's cases are shown in a reader's feed. */
export type AuthorFilter = (readerId: Placeholder, authorId: Column) => SQL;

function inScope(
  db: Db,
  scope: CaseListQuery['scope'],
  showsAuthor: AuthorFilter,
): SQL | undefined {
  const userId = sql.placeholder('userId');
  if (scope === 'mine') {
    return inArray(
      cases.id,
      db.select({ id: statements.caseId }).from(statements).where(eq(statements.authorId, userId)),
    );
  }
  return and(
    IN_PUBLIC_VIEW,
    sql`${cases.state} <> 'judging'`,
    showsAuthor(userId, cases.ownerId),
    sql`exists (select from ${verdicts} where ${verdicts.caseId} = ${cases.id})`,
  );
}

function pageQuery(
  scope: CaseListQuery['scope'],
  sort: CaseListQuery['sort'],
  showsAuthor: AuthorFilter,
): Prepared<CaseFile[]> {
  const columns = SORT_KEYS[scope][sort].map((key) => cases[key]);
  const after = columns.map((_column, place) => sql.placeholder(`${place}`));
  const order = columns.map(desc);
  return prepared(`${scope} cases by ${sort}`, (db) => {
    // The page is picked first, so that only its rows are joined.
    const pageIds = db
      .select({ id: cases.id })
      .from(cases)
      .where(and(inScope(db, scope, showsAuthor), afterKeys(after, columns)))
      .orderBy(...order);
    // Given the limit as a parameter, PostgreSQL would expect a tenth of the table and keep no plan.
    const limit = sql`${PAGE_FETCH}`.inlineParams();
    return selectCaseFiles(db, sql`${cases.id} = any(array(${pageIds} limit ${limit}))`, order);
  });
}

type ListCases = (db: Db, caller: Caller, query: CaseListQuery) => Promise<Page<Case>>;

export function caseLister(showsAuthor: AuthorFilter): ListCases {
  const pagesOf = (
    scope: CaseListQuery['scope'],
  ): Record<CaseListQuery['sort'], Prepared<CaseFile[]>> => ({
    newest: pageQuery(scope, 'newest', showsAuthor),
    votes: pageQuery(scope, 'votes', showsAuthor),
  });
  const selectPage = { mine: pagesOf('mine'), public: pagesOf('public') };
  return async (db, caller, { scope, sort, cursor }) => {
    const keys = SORT_KEYS[scope][sort];
    return toPage(
      await selectPage[scope][sort](db, { ...keysIn(cursor, keys.length), userId: caller.id }),
      (file) => keys.map((key) => file[key]),
      (file) => viewCase(requireStanding(file, caller.id), caller),
    );
  };
}
