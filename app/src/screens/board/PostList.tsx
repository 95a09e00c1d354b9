import type { Post, PostListQuery } from '@couple-verdict/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Divider, PagedList, Pill } from '../../components';
import { space } from '../../constants';
import { usePosts } from '../../queries/posts';
import { Byline } from '../../community/Byline';
import { excerptOf } from '../../utils/excerpt';

function PostCard({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Post', { postId: post.id })}>
      <View style={styles.words}>
        <AppText weight="bold">{post.title}</AppText>
        <AppText variant="small" color="textSoft" numberOfLines={2}>
          {excerptOf(post.body)}
        </AppText>
      </View>
      <Divider />
      <Byline item={post}>
        {post.commentCount > 0 && (
          <Pill
            icon="chatbubble-outline"
            label={t('board.comments', { count: post.commentCount })}
          />
        )}
      </Byline>
    </Card>
  );
}

export function PostList({
  scope,
  hero,
}: {
  scope: PostListQuery['scope'];
  hero?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedList
      query={usePosts(scope)}
      hero={hero}
      keyOf={({ id }) => id}
      renderItem={(post) => <PostCard post={post} />}
      empty={{
        icon: 'newspaper-outline',
        title: t('board.empty.title'),
        message: t(`board.empty.${scope}`),
        action: { label: t('board.empty.action'), onPress: () => navigation.navigate('PostForm') },
      }}
    />
  );
}

const styles = StyleSheet.create({ words: { gap: space.xs } });
