import type { Post } from '@couple-verdict/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, DetailHeader, Divider, IconButton, QueryScreen } from '../../components';
import type { ScreenProps } from '../../constants/routes';
import { useGoBack } from '../../utils/useGoBack';
import { useReadOnSight } from '../../queries/notices';
import { useDeletePost, usePost } from '../../queries/posts';
import { Byline } from '../../community/Byline';
import { Discussion } from '../../community/Discussion';
import { AuthorMenu, ReaderMenu } from '../../community/ItemMenus';

function PostMenu({ post, onClose }: { post: Post; onClose: () => void }): ReactNode {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const deletion = useDeletePost(post.id, goBack);
  function edit(): void {
    onClose();
    navigation.navigate('PostForm', { postId: post.id });
  }
  return post.mine ? (
    <AuthorMenu targetType="post" deletion={deletion} onEdit={edit} onClose={onClose} />
  ) : (
    <ReaderMenu
      targetType="post"
      targetId={post.id}
      jurorNo={post.jurorNo}
      onClose={onClose}
      onBlocked={goBack}
    />
  );
}

function OpenPost({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const [menuOpen, setMenuOpen] = useState(false);
  useReadOnSight({ postId: post.id });
  return (
    <>
      <Discussion
        target={{ targetType: 'post', targetId: post.id }}
        audience={post.hidden ? 'hidden' : 'public'}
        header={
          <DetailHeader
            title={t('board.post')}
            actions={
              <IconButton
                icon="ellipsis-horizontal"
                label={t('community.options.post')}
                onPress={() => setMenuOpen(true)}
              />
            }
          />
        }
      >
        <Card>
          <AppText role="heading" aria-level={2} variant="heading">
            {post.title}
          </AppText>
          <Byline item={post} />
          <Divider />
          <AppText selectable>{post.body}</AppText>
        </Card>
      </Discussion>
      {menuOpen && <PostMenu post={post} onClose={() => setMenuOpen(false)} />}
    </>
  );
}

export default function PostScreen({ route }: ScreenProps<'Post'>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen query={usePost(route.params.postId)} title={t('board.post')}>
      {(post) => <OpenPost key={post.id} post={post} />}
    </QueryScreen>
  );
}
