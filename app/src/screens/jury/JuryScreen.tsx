import type { Case, CaseListQuery } from '@couple-verdict/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Choices, Hero, PagedList, Screen } from '../../components';
import type { TabProps } from '../../constants/routes';
import { useCases } from '../../queries/cases';
import { timeAgo } from '../../locales/dates';
import { jurorName, jurorTraits } from '../../locales/jurors';
import { excerptOf } from '../../utils/excerpt';
import { CaseCard } from '../../cases/CaseCard';

function PublicCase({ courtCase }: { courtCase: Case }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, owner, story, verdict, voteCount, createdAt } = courtCase;
  const heard = t(verdict?.version === 2 ? 'trial.note.final' : 'trial.note.judged');
  return (
    <CaseCard
      courtCase={courtCase}
      subtitle={owner ? `${jurorName(owner)} · ${jurorTraits(owner)}` : undefined}
      badge={{ tone: 'brand', label: t('jury.votes', { count: voteCount }) }}
      note={`${heard} · ${timeAgo(createdAt)}`}
      onPress={() => navigation.navigate('JuryCase', { caseId: id })}
    >
      {story !== null && (
        <AppText variant="small" color="textSoft" numberOfLines={3}>
          {excerptOf(story)}
        </AppText>
      )}
    </CaseCard>
  );
}

export default function JuryScreen({ navigation }: TabProps<'Jury'>): ReactNode {
  const { t } = useTranslation();
  const [sort, setSort] = useState<CaseListQuery['sort']>('newest');
  return (
    <Screen scroll={false} underHero>
      <PagedList
        query={useCases('public', sort)}
        keyOf={({ id }) => id}
        renderItem={(courtCase) => <PublicCase courtCase={courtCase} />}
        hero={<Hero title={t('jury.title')} subtitle={t('jury.subtitle')} />}
        header={
          <Choices
            hideLabel
            label={t('jury.sort.label')}
            value={sort}
            onChange={setSort}
            options={[
              { value: 'newest', icon: 'time-outline', label: t('jury.sort.newest') },
              { value: 'votes', icon: 'flame-outline', label: t('jury.sort.votes') },
            ]}
          />
        }
        empty={{
          icon: 'people-outline',
          title: t('jury.empty.title'),
          message: t('jury.empty.body'),
          action: { label: t('trial.file'), onPress: () => navigation.navigate('NewCase') },
        }}
      />
    </Screen>
  );
}
