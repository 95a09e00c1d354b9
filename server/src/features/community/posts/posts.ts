import type { Juror, NewPost, Page, Post, PostEdit, PostListQuery } from '@couple-verdict/contract';
import { and, desc, eq, not, type SQL } from 'drizzle-orm';
import { JUROR_COLUMNS, users, type User } from '../../accounts/tables';
import { notBlockedBy } from '../blocks/blocks';
import { single, type Db } from '../../../platform/database/database';
import { afterCursor, PAGE_FETCH, toPage } from '../../../platform/http/paging';
import { ApiError } from '../../../platform/http/apiError';
import { earlierTry, requestFingerprint } from '../../../platform/http/idempotency';
import type { Services } from '../../services';
import { assertBasedOn, isVisibleTo, viewByline, wordsFor } from './byline';
import { posts, type PostRow } from './tables';

interface SignedPost {
  post: PostRow;
  author: Juror;
}

function viewPost(readerId: string, { post, author }: SignedPost): Post {
  return {
    ...viewByline(readerId, post, author),
    title: wordsFor(readerId, post, post.title),
    body: wordsFor(readerId, post, post.body),
    commentCount: post.commentCount,
  };
}

function selectPosts(db: Db, where: SQL | undefined): Promise<SignedPost[]> {
  return db
    .select({ post: posts, author: JUROR_COLUMNS })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .where(where)
    .orderBy(desc(posts.seq))
    .limit(PAGE_FETCH);
}

export async function listPosts(
  db: Db,
  readerId: string,
  { scope, cursor }: PostListQuery,
): Promise<Page<Post>> {
  const inScope =
    scope === 'mine'
      ? eq(posts.authorId, readerId)
      : and(not(posts.hidden), notBlockedBy(readerId, posts.authorId));
  return toPage(
    await selectPosts(db, and(inScope, afterCursor(cursor, [posts.seq]))),
    ({ post }) => [post.seq],
    (signed) => viewPost(readerId, signed),
  );
}

export async function readPost(db: Db, postId: string, readerId: string): Promise<Post> {
  const [signed] = await selectPosts(db, eq(posts.id, postId));
  if (!signed || !isVisibleTo(readerId, signed.post)) throw new ApiError('notFound');
  return viewPost(readerId, signed);
}

async function readOwnPost(db: Db, postId: string, authorId: string): Promise<Post> {
  const post = await readPost(db, postId, authorId);
  if (!post.mine) throw new ApiError('forbidden');
  return post;
}

async function updatePost(tx: Db, postId: string, changes: Partial<PostRow>): Promise<PostRow> {
  return single(await tx.update(posts).set(changes).where(eq(posts.id, postId)).returning());
}

/** Tries under one key leave one post, as last sent. */
export async function writePost(
  { db, now }: Services,
  author: User,
  form: NewPost,
  idempotencyKey?: string,
): Promise<Post> {
  const fingerprint = requestFingerprint(idempotencyKey, form);
  const post = await db.transaction(async (tx) => {
    const [earlier] = await tx
      .select()
      .from(posts)
      .where(and(eq(posts.authorId, author.id), await earlierTry(tx, fingerprint, now(), posts)))
      .orderBy(posts.seq);
    if (earlier?.fingerprint === fingerprint) return earlier;
    if (earlier) return updatePost(tx, earlier.id, { ...form, fingerprint, editedAt: now() });
    const values = { ...form, authorId: author.id, fingerprint, createdAt: now() };
    return single(await tx.insert(posts).values(values).returning());
  });
  return viewPost(author.id, { post, author });
}

export function editPost(
  { db, now }: Services,
  postId: string,
  authorId: string,
  { basedOn, ...changes }: Partial<PostEdit>,
): Promise<Post> {
  return db.transaction(async (tx) => {
    const [row] = await tx.select().from(posts).where(eq(posts.id, postId)).for('no key update');
    const current = await readOwnPost(tx, postId, authorId);
    const { title = current.title, body = current.body } = changes;
    if (!row || (title === current.title && body === current.body)) return current;
    assertBasedOn(row, basedOn);
    await updatePost(tx, postId, { ...changes, editedAt: now() });
    return readPost(tx, postId, authorId);
  });
}

export async function deletePost(db: Db, postId: string, authorId: string): Promise<void> {
  await readOwnPost(db, postId, authorId);
  await db.delete(posts).where(eq(posts.id, postId));
}
