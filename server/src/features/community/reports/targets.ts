import type { ReportTargetType } from '@couple-verdict/contract';
import { eq } from 'drizzle-orm';
import { holdAccount } from '../../accounts/holdAccount';
import { openCase, type Standing } from '../../court/cases/standing';
import { cases } from '../../court/cases/tables';
import { sightOfVersion } from '../../court/cases/verdictView';
import { lockComment } from '../comments/comments';
import { lockDiscussion, openDiscussion } from '../comments/discussion';
import { comments } from '../comments/tables';
import { lockThread } from '../../counsel/threads';
import type { Db } from '../../../platform/database/database';
import { ApiError } from '../../../platform/http/apiError';
import { posts } from '../posts/tables';
import { replays } from '../../court/replays/tables';
import type { ReportRow } from './tables';

interface Reportable {
  /** The rows whose deletion takes the report along. */
  parents: Partial<Pick<ReportRow, 'caseId' | 'postId' | 'commentId' | 'threadId'>>;
  /** Absent for an AI answer, which reaches the moderator and is never hidden. */
  content?: {
    table: typeof cases | typeof posts | typeof comments;
    authorId: string;
    /** The reporter is the partner in this case. */
    aboutReporter?: boolean;
  };
}

/** Locks the target, and throws `notFound` unless the user can see it. */
type OpenTarget = (tx: Db, targetId: string, userId: string) => Promise<Reportable>;

async function lockVisibleCase(tx: Db, caseId: string, userId: string): Promise<Standing> {
  await lockDiscussion(tx, { targetType: 'case', targetId: caseId }, userId);
  return openCase(tx, caseId, userId);
}

export const OPEN_TARGET: Record<ReportTargetType, OpenTarget> = {
  async case(tx, caseId, userId) {
    const { file, role } = await lockVisibleCase(tx, caseId, userId);
    return {
      parents: { caseId },
      content: { table: cases, authorId: file.ownerId, aboutReporter: role === 'partner' },
    };
  },

  async post(tx, postId, userId) {
    const target = { targetType: 'post', targetId: postId } as const;
    await lockDiscussion(tx, target, userId);
    const { authorId } = await openDiscussion(tx, target, userId);
    return { parents: { postId }, content: { table: posts, authorId } };
  },

  async comment(tx, commentId, userId) {
    const { caseId, postId, authorId } = (await lockComment(tx, commentId, userId)).row;
    return { parents: { caseId, postId, commentId }, content: { table: comments, authorId } };
  },

  async verdict(tx, caseId, userId) {
    const { file } = await lockVisibleCase(tx, caseId, userId);
    if (!file.first) throw new ApiError('notFound');
    return { parents: { caseId } };
  },

  async replay(tx, replayId, userId) {
    const [replay] = await tx.select().from(replays).where(eq(replays.id, replayId));
    if (!replay) throw new ApiError('notFound');
    const standing = await lockVisibleCase(tx, replay.caseId, userId);
    if (sightOfVersion(standing, replay.verdictVersion) === 'none') throw new ApiError('notFound');
    return { parents: { caseId: replay.caseId } };
  },

  async counsel(tx, threadId, userId) {
    await holdAccount(tx, userId);
    const [thread] = await lockThread(tx, threadId, userId);
    if (!thread) throw new ApiError('notFound');
    return { parents: { threadId } };
  },
};
