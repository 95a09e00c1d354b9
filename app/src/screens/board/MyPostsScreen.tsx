import type { ReactNode } from 'react';
import { DetailHeader, Screen } from '../../components';

export default function MyPostsScreen(): ReactNode {
  return <Screen header={<DetailHeader title="MyPosts" />} />;
}
