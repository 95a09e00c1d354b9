import type {
  Comment,
  CommentEdit,
  CommentTarget,
  Juror,
  NewComment,
  Page,
} from '@couple-verdict/contract';
import { and, desc, eq, not, or } from 'drizzle-orm';
import { assertMember } from '../../accounts/access';
import { JUROR_COLUMNS, users, type User } from '../../accounts/tables';
import { notBlockedBy, stillListening } from '../blocks/blocks';
import { single, type Db } from '../../../platform/database/database';
import { afterCursor, PAGE_FETCH, toPage } from '../../../platform/http/paging';
import { ApiError } from '../../../platform/http/apiError';
import { earlierTry, requestFingerprint } from '../../../platform/http/idempotency';
import { assertBasedOn, isVisibleTo, viewByline, wordsFor } from '../posts/byline';
import { recordNotice } from '../../notices/recordNotice';
import { publish } from '../../events';
import type { Services } from '../../services';
import { lockDiscussion, openDiscussion, type Discussion } from './discussion';
import { comments, PARENT_KEYS, type CommentRow } from './tables';

function targetOf({ caseId, postId }: CommentRow): CommentTarget {
  if (caseId) return { targetType: 'case', targetId: caseId };
  if (postId) return { targetType: 'post', targetId: postId };
  throw new Error('The comment has no target');
}

function isWithheld({ showsAnswer }: Discussion, { followsAnswer }: CommentRow): boolean {
  return followsAnswer && !showsAnswer;
}

/** A comment that went from view with the partner's words stays for its author and the parties. */
export function isWithheldFrom(readerId: string, discussion: Discussion, row: CommentRow): boolean {
  return isWithheld(discussion, row) && row.authorId !== readerId && !discussion.isParty(readerId);
}

function rewritten(
  row: CommentRow,
  { showsAnswer }: Discussion,
  text: string,
  editedAt: Date,
): Pick<CommentRow, 'text' | 'editedAt' | 'followsAnswer'> {
  return { text, editedAt, followsAnswer: row.followsAnswer || showsAnswer };
}

function viewComment(
  readerId: string,
  discussion: Discussion,
  row: CommentRow,
  author: Juror,
): Comment {
  return {
    ...viewByline(readerId, row, author),
    ...targetOf(row),
    text: wordsFor(readerId, row, row.text),
    withheld: isWithheld(discussion, row),
    // A private case keeps its owner's juror number from the partner.
    byAuthor: discussion.isPublic && row.authorId === discussion.authorId,
  };
}

export async function findComment(db: Db, commentId: string): Promise<CommentRow | undefined> {
  const [row] = await db.select().from(comments).where(eq(comments.id, commentId));
  return row;
}

export async function listComments(
  db: Db,
  target: CommentTarget,
  readerId: string,
  cursor: string | undefined,
): Promise<Page<Comment>> {
  const discussion = await openDiscussion(db, target, readerId);
  const own = eq(comments.authorId, readerId);
  const readsAll = discussion.showsAnswer || discussion.isParty(readerId);
  const found = await db
    .select({ row: comments, author: JUROR_COLUMNS })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId))
    .where(
      and(
        eq(comments[PARENT_KEYS[target.targetType]], target.targetId),
        or(not(comments.hidden), own),
        readsAll ? undefined : or(not(comments.followsAnswer), own),
        notBlockedBy(readerId, comments.authorId),
        afterCursor(cursor, [comments.seq]),
      ),
    )
    .orderBy(desc(comments.seq))
    .limit(PAGE_FETCH);
  return toPage(
    found,
    ({ row }) => [row.seq],
    ({ row, author }) => viewComment(readerId, discussion, row, author),
  );
}

/** Tries under one key leave one comment, as last sent. */
export function writeComment(
  services: Services,
  target: CommentTarget,
  author: User,
  { text }: NewComment,
  idempotencyKey?: string,
): Promise<Comment> {
  const fingerprint = requestFingerprint(idempotencyKey, [target, text]);
  return services.db.transaction(async (tx) => {
    await lockDiscussion(tx, target, author.id);
    const discussion = await openDiscussion(tx, target, author.id);
    assertMember(author);
    const view = (row: CommentRow): Comment => viewComment(author.id, discussion, row, author);
    const parentKey = PARENT_KEYS[target.targetType];
    const [earlier] = await tx
      .select()
      .from(comments)
      .where(
        and(
          eq(comments.authorId, author.id),
          eq(comments[parentKey], target.targetId),
          await earlierTry(tx, fingerprint, services.now(), comments),
        ),
      )
      .orderBy(comments.seq);
    if (earlier?.fingerprint === fingerprint) return view(earlier);
    if (earlier) {
      const changes = { ...rewritten(earlier, discussion, text, services.now()), fingerprint };
      await tx.update(comments).set(changes).where(eq(comments.id, earlier.id));
      return view({ ...earlier, ...changes });
    }
    if (!discussion.isPublic) throw new ApiError('wrongState');

    const parent = { [parentKey]: target.targetId };
    const row = single(
      await tx
        .insert(comments)
        .values({
          ...parent,
          authorId: author.id,
          text,
          fingerprint,
          followsAnswer: discussion.showsAnswer,
          createdAt: services.now(),
        })
        .returning(),
    );
    await publish(tx, { type: 'comment', target: targetOf(row), commentId: row.id });
    const others = [discussion.authorId].filter((id) => id !== author.id);
    await recordNotice(services, tx, {
      kind: 'newComment',
      userIds: await stillListening(tx, author.id, others),
      ...(target.targetType === 'case' ? { caseId: target.targetId } : { postId: target.targetId }),
    });
    return view(row);
  });
}

interface LockedComment {
  row: CommentRow;
  discussion: Discussion;
}

/** A comment that the user can see, which stays as it is until the transaction ends. */
export async function lockComment(
  tx: Db,
  commentId: string,
  userId: string,
): Promise<LockedComment> {
  const beforeLock = await findComment(tx, commentId);
  if (beforeLock) await lockDiscussion(tx, targetOf(beforeLock), userId);
  const row = await findComment(tx, commentId);
  if (!row || !isVisibleTo(userId, row)) throw new ApiError('notFound');
  const discussion = await openDiscussion(tx, targetOf(row), userId);
  if (isWithheldFrom(userId, discussion, row)) throw new ApiError('notFound');
  return { row, discussion };
}

async function lockOwnComment(tx: Db, commentId: string, userId: string): Promise<LockedComment> {
  const locked = await lockComment(tx, commentId, userId);
  if (locked.row.authorId !== userId) throw new ApiError('forbidden');
  return locked;
}

export function editComment(
  { db, now }: Services,
  commentId: string,
  author: User,
  { text, basedOn }: CommentEdit,
): Promise<Comment> {
  return db.transaction(async (tx) => {
    const { row, discussion } = await lockOwnComment(tx, commentId, author.id);
    if (text === row.text) return viewComment(author.id, discussion, row, author);
    assertBasedOn(row, basedOn);
    const changes = rewritten(row, discussion, text, now());
    await tx.update(comments).set(changes).where(eq(comments.id, commentId));
    return viewComment(author.id, discussion, { ...row, ...changes }, author);
  });
}

export function deleteComment(db: Db, commentId: string, authorId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockOwnComment(tx, commentId, authorId);
    await tx.delete(comments).where(eq(comments.id, commentId));
  });
}
