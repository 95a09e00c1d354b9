import { and, eq } from 'drizzle-orm';
import type { Holdings } from '../../services';
import { findCaseFile } from './caseFile';
import { standingOf } from './standing';
import { statements } from './tables';

export const noteSafetyNotice: Holdings['noteSafetyNotice'] = async (db, userId, caseId) => {
  await db
    .update(statements)
    .set({ hadSafetyNotice: true })
    .where(and(eq(statements.caseId, caseId), eq(statements.authorId, userId)));
};

/** Someone else may read the mail or the lock screen of a person who was shown helplines. */
export const reachOf: Holdings['reachOf'] = async (db, { userId, caseId }) => {
  if (!caseId) return 'anywhere';
  const standing = standingOf(await findCaseFile(db, caseId), userId);
  if (!standing || standing.role === 'juror' || standing.isProtected) return 'nowhere';
  const { story, answer } = standing.file;
  const own = standing.role === 'owner' ? story : answer;
  return standing.notice || own?.hadSafetyNotice ? 'inbox' : 'anywhere';
};
