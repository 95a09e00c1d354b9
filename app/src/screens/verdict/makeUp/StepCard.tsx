import { inQuotes, type Case, type Verdict } from '@couple-verdict/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, IconButton } from '../../../components';
import { corner, space } from '../../../constants';
import { copyText } from '../../../services/share';
import { themedStyles } from '../../../stores/theme';
import { couplesSteps } from '../../../cases/nextMove';
import { OWN_SIDE, usePartyNames } from '../../../cases/partyNames';
import { doneLabel, dueLabel } from '../../../cases/stepDates';
import { ButtonRow } from './ButtonRow';
import { Doer } from './Doer';
import { stepDraftKey } from './drafts';
import { RewordSheet } from './RewordSheet';
import { SendLineSheet } from './SendLineSheet';
import { StepTick } from './StepTick';

interface StepCardProps {
  courtCase: Case;
  verdict: Verdict;
  position: number;
  now: Date;
}

export function StepCard({ courtCase, verdict, position, now }: StepCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const names = usePartyNames(courtCase);
  const [sheet, setSheet] = useState<'send' | 'reword' | null>(null);
  // A juror has only the judge's.
  const ours = couplesSteps(courtCase)[position];
  const step = ours ?? verdict.detail.steps[position];
  if (!step) return null;
  const { who, when, issue, action, line } = step;
  const ownSide = OWN_SIDE[courtCase.role];
  const date = ours && (ours.done ? doneLabel(ours.doneAt, now) : dueLabel(ours.dueAt, now));
  const onClose = (): void => setSheet(null);

  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.tags}>
          <Doer who={who} names={names} />
          <AppText variant="caption" weight="semibold" color={ours?.done ? 'good' : 'textSoft'}>
            {date ?? t(`verdict.makeUp.when.${when}`, { issue })}
          </AppText>
        </View>
        {ours && <StepTick verdict={verdict} step={ours} />}
      </View>
      <View style={[styles.row, styles.action]}>
        <View style={styles.words}>
          <AppText weight="bold">{action}</AppText>
          {ours?.reworded && (
            <AppText variant="caption" weight="semibold" color="brandText">
              {ours.reworded.by === ownSide
                ? t('makingUp.reword.byYou')
                : t('makingUp.reword.by', { name: names[ours.reworded.by] })}
            </AppText>
          )}
          <AppText variant="caption" color="textSoft" numberOfLines={2}>
            {t('verdict.makeUp.mends', { issue: verdict.detail.issues[issue - 1] })}
          </AppText>
        </View>
        {ours?.canReword && !ours.done && (
          <IconButton
            icon="create-outline"
            variant="bare"
            label={t('makingUp.reword.open')}
            style={styles.reword}
            onPress={() => setSheet('reword')}
          />
        )}
      </View>
      <View style={styles.line}>
        <AppText selectable>{inQuotes(line)}</AppText>
      </View>
      {ours?.canReword && (
        <ButtonRow
          buttons={[
            {
              variant: 'outline',
              icon: 'copy-outline',
              label: t('common.copy'),
              onPress: () => copyText(line),
            },
            {
              variant: ours.done ? 'outline' : 'filled',
              icon: 'paper-plane-outline',
              label: t('verdict.makeUp.edit'),
              onPress: () => setSheet('send'),
            },
          ]}
        />
      )}
      {sheet === 'send' && (
        <SendLineSheet
          line={line}
          draftKey={stepDraftKey('line', verdict.id, position)}
          onClose={onClose}
        />
      )}
      {sheet === 'reword' && ours && <RewordSheet step={ours} {...{ verdict, ownSide, onClose }} />}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  tags: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  action: { alignItems: 'flex-start' },
  words: { flex: 1, gap: 2 },
  reword: { marginHorizontal: -space.sm, marginTop: -space.xs },
  line: { padding: space.md, borderRadius: corner.md, backgroundColor: colors.inset },
}));
