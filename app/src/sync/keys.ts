import type { CaseListQuery, CommentTarget, PostListQuery } from '@couple-verdict/contract';
import type { QueryKey } from '@tanstack/react-query';

/** A key also matches the keys that extend it: refreshing `case(id)` refreshes its replays too. */
export const queryKeys = {
  all: [],
  health: ['health'],
  me: ['me'],
  blocks: ['blocks'],

  notices: ['notices'],
  inbox: ['notices', 'all'],
  unreadNotices: ['notices', 'unread'],

  cases: ['cases'],
  caseList: (scope: CaseListQuery['scope'], sort: CaseListQuery['sort'] = 'newest') =>
    ['cases', scope, sort] as const,
  case: (caseId: string) => ['case', caseId] as const,
  verdict: (caseId: string, version: number) => ['case', caseId, 'verdict', version] as const,
  replays: (caseId: string) => ['case', caseId, 'replays'] as const,
  votes: (caseId: string) => ['case', caseId, 'votes'] as const,

  invites: ['invite'],
  invite: (token: string) => ['invite', token] as const,

  allComments: ['comments'],
  comments: ({ targetType, targetId }: CommentTarget) =>
    ['comments', targetType, targetId] as const,

  posts: ['posts'],
  postList: (scope: PostListQuery['scope']) => ['posts', scope] as const,
  post: (postId: string) => ['post', postId] as const,

  counselThreads: ['counselThreads'],
  counselThread: (threadId: string) => ['counselThread', threadId] as const,

  balance: ['balance'],
  balanceToday: ['balance', 'today'],
  balanceArchive: ['balance', 'archive'],
} as const;

/** Where a single case or post is also listed. */
export function listingOf([kind, itemId, ...part]: QueryKey):
  { lists: QueryKey; itemId: string } | undefined {
  if (typeof itemId !== 'string' || part.length > 0) return undefined;
  if (kind === 'case') return { lists: queryKeys.cases, itemId };
  return kind === 'post' ? { lists: queryKeys.posts, itemId } : undefined;
}
