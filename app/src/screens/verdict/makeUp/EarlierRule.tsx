import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import type { ScreenProps } from '../../../constants/routes';
import { formatDate } from '../../../locales/dates';
import { useCase } from '../../../queries/cases';
import { NoteCard } from '../NoteCard';
import { RuleText } from './RuleText';

/** The earlier case is read by its own rules, so nothing shows of one that was deleted or left. */
export function EarlierRule({ caseId }: { caseId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Verdict'>['navigation']>();
  const earlier = useCase(caseId).data;
  if (!earlier?.makingUp) return null;
  const { rule } = earlier.makingUp;
  return (
    <NoteCard
      icon="repeat"
      tone="warning"
      title={t(rule ? 'makingUp.again.lastRule' : 'makingUp.again.noRule')}
      message={t('makingUp.again.onlyYou')}
    >
      {rule && (
        <RuleText
          stands
          text={rule.text}
          caption={t('makingUp.rule.agreedOn', { date: formatDate(rule.agreedAt) })}
        />
      )}
      <Button
        compact
        variant="bare"
        label={t('makingUp.again.openEarlier', { title: earlier.title })}
        onPress={() => navigation.push('Verdict', { caseId })}
      />
    </NoteCard>
  );
}
