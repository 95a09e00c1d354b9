import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader, Screen } from '../../components';
import { PostList } from './PostList';

export default function MyPostsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen scroll={false} header={<DetailHeader title={t('board.mine')} />}>
      <PostList scope="mine" />
    </Screen>
  );
}
