import type { Comment, CommentTarget, CommentEdit } from '@couple-verdict/contract';
import { api } from '../services/api';
import { sendKeyOf } from '../sync/drafts';
import { useLiveComments } from '../sync/socket';
import { dropFromLists } from '../sync/client';
import { queryKeys } from '../sync/keys';
import { usePages, type PagedQuery } from './usePages';
import { useWrite, type Write } from './useWrite';

export const commentDraftKey = ({ targetId }: CommentTarget): string => `comment:${targetId}`;

export function useComments(target: CommentTarget): PagedQuery<Comment> {
  useLiveComments(target);
  return usePages(queryKeys.comments(target), (cursor) =>
    api(`GET /${target.targetType}s/{id}/comments`, {
      path: { id: target.targetId },
      query: { cursor },
    }),
  );
}

export function useSendComment(
  target: CommentTarget,
  onSent: (text: string) => void,
): Write<string, Comment> {
  return useWrite({
    send: (text: string) =>
      api(`POST /${target.targetType}s/{id}/comments`, {
        path: { id: target.targetId },
        header: sendKeyOf(commentDraftKey(target)),
        body: { text },
      }),
    refreshes: [queryKeys.comments(target)],
    onSuccess: (_comment, text) => onSent(text),
  });
}

export function useEditComment(comment: Comment, onSaved: () => void): Write<CommentEdit, unknown> {
  return useWrite({
    send: (form: CommentEdit) =>
      api('PATCH /comments/{id}', { path: { id: comment.id }, body: form }),
    refreshes: [queryKeys.comments(comment)],
    onSuccess: onSaved,
  });
}

export function useDeleteComment(comment: Comment, onDeleted: () => void): Write<void, unknown> {
  return useWrite({
    send: () => api('DELETE /comments/{id}', { path: { id: comment.id } }),
    refreshes: [queryKeys.comments(comment)],
    onSuccess: () => {
      dropFromLists(queryKeys.comments(comment), comment.id);
      onDeleted();
    },
  });
}
