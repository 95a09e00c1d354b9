import type { CommentTarget } from '@couple-verdict/contract';
import { eq } from 'drizzle-orm';
import { holdAccount } from '../../accounts/holdAccount';
import { findCaseFile, partyIds } from '../../court/cases/caseFile';
import { isAnswerForJurors, isInPublicView, standingOf } from '../../court/cases/standing';
import { cases } from '../../court/cases/tables';
import type { Db } from '../../../platform/database/database';
import { ApiError } from '../../../platform/http/apiError';
import { isVisibleTo } from '../posts/byline';
import { posts } from '../posts/tables';

/** A case or a post, as far as its comments are concerned. Routes and the socket both ask here. */
export interface Discussion {
  authorId: string;
  /** Out of public view it takes no comments, which would tell one party the other's number. */
  isPublic: boolean;
  /** Jurors may read the partner's words, and so the comments that followed them. */
  showsAnswer: boolean;
  admits(userId: string): boolean;
  isParty(userId: string): boolean;
}

export async function findDiscussion(
  db: Db,
  { targetType, targetId }: CommentTarget,
): Promise<Discussion | undefined> {
  if (targetType === 'case') {
    const file = await findCaseFile(db, targetId);
    return (
      file && {
        authorId: file.ownerId,
        isPublic: isInPublicView(file),
        showsAnswer: isAnswerForJurors(file),
        admits: (userId) => standingOf(file, userId) !== null,
        isParty: (userId) => partyIds(file).includes(userId),
      }
    );
  }
  const [post] = await db.select().from(posts).where(eq(posts.id, targetId));
  return (
    post && {
      authorId: post.authorId,
      isPublic: !post.hidden,
      showsAnswer: false,
      admits: (userId) => isVisibleTo(userId, post),
      isParty: () => false,
    }
  );
}

export async function openDiscussion(
  db: Db,
  target: CommentTarget,
  userId: string,
): Promise<Discussion> {
  const discussion = await findDiscussion(db, target);
  if (!discussion?.admits(userId)) throw new ApiError('notFound');
  return discussion;
}

/** Writes under one case or post take turns, and lock it before any of its comments or reports. */
export async function lockDiscussion(
  tx: Db,
  { targetType, targetId }: CommentTarget,
  userId: string,
): Promise<void> {
  await holdAccount(tx, userId);
  const table = targetType === 'case' ? cases : posts;
  await tx.select({ id: table.id }).from(table).where(eq(table.id, targetId)).for('no key update');
}
