import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Hero, Screen } from '../../components';
import type { TabProps } from '../../constants/routes';
import { PostList } from './PostList';

export default function BoardScreen({ navigation }: TabProps<'Board'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen scroll={false} underHero>
      <PostList
        scope="public"
        hero={
          <Hero title={t('board.title')} subtitle={t('board.subtitle')}>
            <Button
              variant="accent"
              icon="create-outline"
              label={t('board.write')}
              onPress={() => navigation.navigate('PostForm')}
            />
          </Hero>
        }
      />
    </Screen>
  );
}
