import {
  inQuotes,
  type Case,
  type ReconciliationStep,
  type Verdict,
} from '@couple-verdict/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Card, Pill } from '../../../components';
import { corner, SIDE_TONES, space } from '../../../constants';
import { copyText } from '../../../services/share';
import { themedStyles } from '../../../stores/theme';
import { OWN_SIDE, usePartyNames } from '../../../cases/partyNames';
import { lineDraftKey, SendLineSheet } from './SendLineSheet';
import { StepTick } from './StepTick';

interface StepCardProps {
  courtCase: Case;
  verdict: Verdict;
  step: ReconciliationStep;
  position: number;
}

export function StepCard({ courtCase, verdict, step, position }: StepCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const names = usePartyNames(courtCase);
  const [editing, setEditing] = useState(false);
  const { who, when, issue, action, line } = step;
  const tick = courtCase.ticks?.[position];
  const ownSide = OWN_SIDE[courtCase.role];
  const isReadersLine = ownSide !== null && (who === ownSide || who === 'both');

  return (
    <Card>
      <View style={styles.top}>
        <View style={styles.tags}>
          {who === 'both' ? (
            <Pill label={t('verdict.makeUp.together')} />
          ) : (
            <Pill tone={SIDE_TONES[who]} label={names[who]} />
          )}
          <AppText variant="caption" color="textSoft">
            {t(`verdict.makeUp.when.${when}`, { issue })}
          </AppText>
        </View>
        {tick && <StepTick caseId={courtCase.id} position={position} label={action} {...tick} />}
      </View>
      <View style={styles.words}>
        <AppText weight="bold">{action}</AppText>
        <AppText variant="caption" color="textSoft" numberOfLines={2}>
          {t('verdict.makeUp.mends', { issue: verdict.detail.issues[issue - 1] })}
        </AppText>
      </View>
      <View style={styles.line}>
        <AppText selectable>{inQuotes(line)}</AppText>
      </View>
      {isReadersLine && (
        <View style={styles.actions}>
          <Button
            compact
            variant="outline"
            icon="copy-outline"
            label={t('common.copy')}
            style={styles.action}
            onPress={() => copyText(line)}
          />
          <Button
            compact
            icon="paper-plane-outline"
            label={t('verdict.makeUp.edit')}
            style={styles.action}
            onPress={() => setEditing(true)}
          />
        </View>
      )}
      {editing && (
        <SendLineSheet
          line={line}
          draftKey={lineDraftKey(verdict.id, position)}
          onClose={() => setEditing(false)}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  tags: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  words: { gap: 2 },
  line: { padding: space.md, borderRadius: corner.md, backgroundColor: colors.inset },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
}));
