import {
  ruleWordsSchema,
  suggestedRule,
  TEXT_LIMITS,
  type Case,
  type MakingUp,
  type Verdict,
} from '@couple-verdict/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OWN_SIDE, usePartyNames } from '../../../cases/partyNames';
import { ConfirmSheet, type ButtonProps } from '../../../components';
import { formatDate } from '../../../locales/dates';
import { useOfferRule, useWithdrawProposal } from '../../../queries/makingUp';
import { haptics } from '../../../services/haptics';
import { discardDraft } from '../../../sync/drafts';
import { NoteCard } from '../NoteCard';
import { ButtonRow } from './ButtonRow';
import { ruleDraftKey } from './drafts';
import { RuleText } from './RuleText';
import { WordsSheet } from './WordsSheet';

type Stage = 'alone' | 'unwritten' | 'offered' | 'asked' | 'stands' | 'left';

interface OurRuleProps {
  courtCase: Case;
  verdict: Verdict;
  makingUp: MakingUp;
}

function stageOf({ isTogether, rule, proposedRule }: MakingUp, isTheirs: boolean): Stage {
  if (!isTogether) return rule ? 'left' : 'alone';
  if (proposedRule) return isTheirs ? 'asked' : 'offered';
  return rule ? 'stands' : 'unwritten';
}

export function OurRule({ courtCase, verdict, makingUp }: OurRuleProps): ReactNode {
  const { t } = useTranslation();
  const names = usePartyNames(courtCase);
  const { id, role } = courtCase;
  const { rule, proposedRule } = makingUp;
  const theirs = proposedRule && proposedRule.by !== OWN_SIDE[role] ? proposedRule.text : null;
  const stage = stageOf(makingUp, theirs !== null);

  const [isWriting, setWriting] = useState(false);
  // The words are held still while they are read, so that a change cannot slip in under the thumb.
  const [agreeingTo, setAgreeingTo] = useState<string | null>(null);
  const proposal = useOfferRule(id, () => {
    discardDraft(ruleDraftKey(id));
    setWriting(false);
  });
  const answer = useOfferRule(id);
  const withdrawal = useWithdrawProposal(id);
  if (stage === 'alone' && verdict.version > 1) return null;

  const write = (key: 'write' | 'change' | 'counter'): ButtonProps => ({
    variant: key === 'write' ? 'filled' : 'outline',
    icon: 'create-outline',
    label: t(`makingUp.rule.${key}`),
    onPress: () => setWriting(true),
  });
  const keep: ButtonProps | null = rule && {
    variant: 'bare',
    label: t('makingUp.rule.keep'),
    onPress: () => answer.run({ text: rule.text, basedOn: theirs }),
  };
  const buttons: Partial<Record<Stage, ButtonProps[]>> = {
    unwritten: [write('write')],
    offered: [
      write('change'),
      {
        variant: 'bare',
        label: t('makingUp.rule.withdraw'),
        busy: withdrawal.isPending,
        onPress: withdrawal.run,
      },
    ],
    asked: [
      write('counter'),
      {
        icon: 'checkmark',
        label: t('makingUp.rule.agree'),
        busy: answer.isPending,
        onPress: () => setAgreeingTo(theirs),
      },
      ...(keep ? [keep] : []),
    ],
    stands: [write('change')],
  };

  return (
    <NoteCard
      icon="ribbon-outline"
      tone="warning"
      title={t('makingUp.rule.title')}
      message={t(`makingUp.rule.stage.${stage}`)}
    >
      {rule && (
        <RuleText
          stands
          text={rule.text}
          caption={t('makingUp.rule.agreedOn', { date: formatDate(rule.agreedAt) })}
        />
      )}
      {proposedRule && (
        <RuleText
          text={proposedRule.text}
          caption={
            theirs === null
              ? t('makingUp.rule.proposedByYou')
              : t('makingUp.rule.proposedBy', { name: names[proposedRule.by] })
          }
        />
      )}
      {stage === 'unwritten' && (
        <RuleText text={suggestedRule(verdict)} caption={t('makingUp.rule.fromOrder')} />
      )}
      {buttons[stage] && <ButtonRow buttons={buttons[stage]} />}

      {isWriting && (
        <WordsSheet
          kind="rule"
          schema={ruleWordsSchema}
          limit={TEXT_LIMITS.rule}
          draftKey={ruleDraftKey(id)}
          startingWith={proposedRule?.text ?? rule?.text ?? suggestedRule(verdict)}
          theirs={theirs}
          busy={proposal.isPending}
          onSave={(text) => proposal.run({ text, basedOn: theirs })}
          onClose={() => setWriting(false)}
        />
      )}
      {agreeingTo !== null && (
        <ConfirmSheet
          visible
          title={t('makingUp.rule.agreeTitle')}
          message={t('makingUp.rule.agreeBody')}
          confirmLabel={t('makingUp.rule.agreeConfirm')}
          onClose={() => setAgreeingTo(null)}
          onConfirm={() => {
            haptics.tap();
            answer.run({ text: agreeingTo, basedOn: agreeingTo });
            setAgreeingTo(null);
          }}
        >
          <RuleText text={agreeingTo} />
        </ConfirmSheet>
      )}
    </NoteCard>
  );
}
