import { postEditSchema, TEXT_LIMITS, type Post, type PostEdit } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, DetailHeader, Field, QueryScreen, Screen } from '../../components';
import type { ScreenProps } from '../../constants/routes';
import { useGoBack } from '../../utils/useGoBack';
import { postDraftKey, usePost, useSavePost } from '../../queries/posts';
import { useSchemaForm } from '../../sync/useSchemaForm';
import { UnsavedChanges } from '../../components/UnsavedChanges';

function PostForm({ post }: { post?: Post }): ReactNode {
  const { t } = useTranslation();
  const names = { title: t('board.form.title'), body: t('board.form.body') };
  const published: PostEdit = {
    title: post?.title ?? '',
    body: post?.body ?? '',
    basedOn: post?.editedAt,
  };
  const form = useSchemaForm({
    schema: postEditSchema,
    names,
    defaultValues: published,
    draftKey: postDraftKey(post?.id),
  });
  const { control, handleSubmit, setFocus } = form;
  const save = useSavePost(post?.id, useGoBack());

  return (
    <Screen
      header={<DetailHeader title={t(post ? 'board.form.edit' : 'board.form.new')} />}
      footer={
        <Button
          label={t(post ? 'common.save' : 'board.form.publish')}
          busy={save.isPending}
          onPress={handleSubmit(save.run)}
        />
      }
    >
      <Field
        control={control}
        name="title"
        label={names.title}
        limit={TEXT_LIMITS.postTitle}
        readOnly={save.isPending}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('body')}
      />
      <Field
        multiline
        control={control}
        name="body"
        label={names.body}
        placeholder={t('board.form.placeholder')}
        limit={TEXT_LIMITS.postBody}
        readOnly={save.isPending}
      />
      {post && <UnsavedChanges form={form} published={published} />}
      <Banner icon="eye-outline" message={t('board.form.audience')} />
    </Screen>
  );
}

/** When the post changes, the form starts again: from its draft if it has one, else from the new text. */
function EditPost({ postId }: { postId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen query={usePost(postId)} title={t('board.form.edit')}>
      {(post) => <PostForm key={`${post.id} ${post.editedAt}`} post={post} />}
    </QueryScreen>
  );
}

export default function PostFormScreen({ route }: ScreenProps<'PostForm'>): ReactNode {
  const postId = route.params?.postId;
  return postId ? <EditPost postId={postId} /> : <PostForm />;
}
