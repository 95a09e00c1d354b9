import {
  commentEditSchema,
  TEXT_LIMITS,
  type Comment,
  type CommentEdit,
} from '@couple-verdict/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, Sheet } from '../components';
import { useDeleteComment, useEditComment } from '../queries/comments';
import { discardDraft } from '../sync/drafts';
import { useSchemaForm } from '../sync/useSchemaForm';
import { useGoBack } from '../utils/useGoBack';
import { AuthorMenu, ReaderMenu } from './ItemMenus';
import { UnsavedChanges } from '../components/UnsavedChanges';

interface CommentMenuProps {
  comment: Comment;
  onClose: () => void;
}

function OwnCommentMenu({ comment, onClose }: CommentMenuProps): ReactNode {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  const draftKey = `commentEdit:${comment.id}`;
  const label = t('community.comments.field');
  const published: CommentEdit = { text: comment.text, basedOn: comment.editedAt };
  const form = useSchemaForm({
    schema: commentEditSchema,
    names: { text: label },
    defaultValues: published,
    draftKey,
  });
  function finish(): void {
    discardDraft(draftKey);
    onClose();
  }
  const edit = useEditComment(comment, finish);
  const deletion = useDeleteComment(comment, finish);

  if (!editing)
    return (
      <AuthorMenu
        targetType="comment"
        deletion={deletion}
        onEdit={() => setEditing(true)}
        onClose={onClose}
      />
    );
  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('community.comments.edit')}
      footer={
        <Button
          label={t('common.save')}
          busy={edit.isPending}
          onPress={form.handleSubmit(edit.run)}
        />
      }
    >
      <Field
        multiline
        control={form.control}
        name="text"
        label={label}
        limit={TEXT_LIMITS.comment}
        readOnly={edit.isPending}
      />
      <UnsavedChanges form={form} published={published} />
    </Sheet>
  );
}

export function CommentMenu({ comment, onClose }: CommentMenuProps): ReactNode {
  const goBack = useGoBack();
  if (comment.mine) return <OwnCommentMenu comment={comment} onClose={onClose} />;
  return (
    <ReaderMenu
      targetType="comment"
      targetId={comment.id}
      jurorNo={comment.jurorNo}
      onClose={onClose}
      onBlocked={comment.byAuthor ? goBack : undefined}
    />
  );
}
