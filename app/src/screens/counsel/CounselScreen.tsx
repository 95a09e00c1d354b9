import type { CounselThread } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Hero, PagedList, Screen } from '../../components';
import type { TabProps } from '../../constants/routes';
import { useCounselThreads } from '../../queries/counsel';
import { useCounsellorNames } from './counsellors';
import { ThreadCard } from './ThreadCard';

const idOf = ({ id }: CounselThread): string => id;

export default function CounselScreen({ navigation }: TabProps<'Counsel'>): ReactNode {
  const { t } = useTranslation();
  const names = useCounsellorNames();
  const threads = useCounselThreads();
  const start = (): void => navigation.navigate('NewCounsel');
  return (
    <Screen scroll={false} underHero>
      <PagedList
        query={threads}
        keyOf={idOf}
        hero={
          <Hero
            eyebrow={t('counsel.pair', names)}
            title={t('counsel.title')}
            subtitle={t('counsel.subtitle')}
          >
            <Button variant="accent" icon="add" label={t('counsel.start')} onPress={start} />
          </Hero>
        }
        header={
          <AppText role="heading" aria-level={2} variant="subheading">
            {t('counsel.threads')}
          </AppText>
        }
        renderItem={(thread) => (
          <ThreadCard
            thread={thread}
            onPress={() => navigation.navigate('CounselThread', { threadId: thread.id })}
          />
        )}
        empty={{
          icon: 'chatbubble-ellipses-outline',
          title: t('counsel.emptyTitle'),
          message: t('counsel.emptyBody', names),
          action: { label: t('counsel.emptyAction'), onPress: start },
        }}
      />
    </Screen>
  );
}
