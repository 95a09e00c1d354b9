import type { Case, Replay } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { courtNames, OWN_SIDE } from '../../../cases/partyNames';
import { AppText, Icon, IconButton } from '../../../components';
import { space } from '../../../constants';
import { themedStyles } from '../../../stores/theme';
import { isVerbatim } from './timeline';

interface ReplayBarProps {
  courtCase: Case;
  replay: Replay;
  /** Every replay that this reader may see, oldest first. */
  kept: Replay[];
  onChoose: (replay: Replay) => void;
}

/** It never scrolls away, so no screenshot passes for the real chat. */
export function ReplayBar({ courtCase, replay, kept, onChoose }: ReplayBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const place = kept.indexOf(replay);
  const verbatim = isVerbatim(replay.messages);
  const heard = replay.verdictVersion === 1 ? 'One' : 'Both';
  const supplier = replay.messages[0]?.suppliedBy;
  const { verdict } = courtCase;
  const isBeforeAmendment = verdict?.amended && replay.createdAt < verdict.createdAt;

  function origin(): string {
    if (!supplier) return t(`replay.${verbatim ? 'quotedFrom' : 'from'}${heard}`);
    return supplier === OWN_SIDE[courtCase.role]
      ? t('replay.fromOwnExhibit')
      : t('replay.fromExhibit', { name: courtNames(courtCase, t)[supplier] });
  }

  const stepTo = (direction: 'back' | 'forward', other: Replay | undefined): ReactNode => (
    <IconButton
      variant="bare"
      icon={`chevron-${direction}`}
      label={t(`replay.kept.${direction}`)}
      disabled={!other}
      onPress={() => other && onChoose(other)}
    />
  );

  return (
    <View style={styles.bar}>
      <View style={styles.label}>
        <Icon name={verbatim ? 'chatbubbles-outline' : 'sparkles'} size={14} color="textSoft" />
        <AppText variant="caption" weight="semibold" color="textSoft" style={styles.words}>
          {origin()}
          {isBeforeAmendment && ` · ${t('corrections.amend.earlierReplay')}`}
        </AppText>
      </View>
      {kept.length > 1 && (
        <View style={styles.pager}>
          {stepTo('back', kept[place - 1])}
          <AppText aria-live="polite" variant="small" weight="bold" color="brandText">
            {t('replay.kept.take', { number: place + 1 })}
          </AppText>
          {stepTo('forward', kept[place + 1])}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    backgroundColor: colors.inset,
  },
  label: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 6,
  },
  words: { flexShrink: 1 },
  pager: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto', marginRight: -space.md },
}));
