import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components';
import { NoteCard } from './NoteCard';
import { Paragraph } from './paper/Paragraph';

export function OneSideHeard({ questions }: { questions: string[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <NoteCard
      icon="ear-outline"
      tone="warning"
      title={t('verdict.oneSide.title')}
      message={t('verdict.oneSide.body')}
    >
      {questions.length > 0 && (
        <AppText role="heading" aria-level={3} variant="small" weight="bold">
          {t('verdict.oneSide.questions')}
        </AppText>
      )}
      {questions.map((question, place) => (
        <Paragraph key={place} number={place + 1} text={question} />
      ))}
    </NoteCard>
  );
}
