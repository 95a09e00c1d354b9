import type { PostEdit, Post, PostListQuery } from '@couple-verdict/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../services/api';
import { discardDraft, sendKeyOf } from '../sync/drafts';
import { dropFromLists, queryClient } from '../sync/client';
import { queryKeys } from '../sync/keys';
import { findInLists } from '../sync/listedItems';
import { usePages, type PagedQuery } from './usePages';
import { useWrite, type Write } from './useWrite';

export function postDraftKey(postId = 'new'): string {
  return `post:${postId}`;
}

export function usePosts(scope: PostListQuery['scope']): PagedQuery<Post> {
  return usePages(queryKeys.postList(scope), (cursor) =>
    api('GET /posts', { query: { scope, cursor } }),
  );
}

/** A list holds whole posts, so any listed post opens at once, offline too. */
export function usePost(postId: string): UseQueryResult<Post> {
  return useQuery({
    queryKey: queryKeys.post(postId),
    queryFn: () => api('GET /posts/{id}', { path: { id: postId } }),
    initialData: () => findInLists<Post>(queryKeys.posts, postId),
    initialDataUpdatedAt: 0,
  });
}

/** Without an id it makes a new post. */
export function useSavePost(
  postId: string | undefined,
  onSaved: (post: Post) => void,
): Write<PostEdit, Post> {
  const draftKey = postDraftKey(postId);
  return useWrite({
    send: (form: PostEdit) =>
      postId
        ? api('PATCH /posts/{id}', { path: { id: postId }, body: form })
        : api('POST /posts', {
            body: form,
            header: sendKeyOf(draftKey),
          }),
    refreshes: [queryKeys.posts, ...(postId ? [queryKeys.post(postId)] : [])],
    onSuccess: (post) => {
      discardDraft(draftKey);
      queryClient.setQueryData(queryKeys.post(post.id), post);
      onSaved(post);
    },
  });
}

export function useDeletePost(postId: string, onDeleted: () => void): Write<void, unknown> {
  return useWrite({
    send: () => api('DELETE /posts/{id}', { path: { id: postId } }),
    refreshes: [queryKeys.posts],
    onSuccess: () => {
      onDeleted();
      discardDraft(postDraftKey(postId));
      dropFromLists(queryKeys.posts, postId);
      queryClient.removeQueries({ queryKey: queryKeys.post(postId) });
    },
  });
}
