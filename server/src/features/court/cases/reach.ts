import type { Holdings } from '../../services';
import { findCaseFile } from './caseFile';
import { standingOf } from './standing';

/** Someone else may read the mail or the lock screen of a person who was shown helplines. */
export const reachOf: Holdings['reachOf'] = async (db, { userId, caseId }) => {
  if (!caseId) return 'anywhere';
  const standing = standingOf(await findCaseFile(db, caseId), userId);
  if (!standing || standing.role === 'juror' || standing.isProtected) return 'nowhere';
  const { story, answer } = standing.file;
  const own = standing.role === 'owner' ? story : answer;
  return standing.notice || own?.hadSafetyNotice ? 'inbox' : 'anywhere';
};
