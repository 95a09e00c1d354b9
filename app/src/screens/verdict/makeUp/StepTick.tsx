import type { Verdict } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CouplesStep } from '../../../cases/nextMove';
import { Icon, Touchable } from '../../../components';
import { corner, space } from '../../../constants';
import { useTickStep } from '../../../queries/makingUp';
import { haptics } from '../../../services/haptics';
import { themedStyles } from '../../../stores/theme';

export function StepTick({ verdict, step }: { verdict: Verdict; step: CouplesStep }): ReactNode {
  const { position, action, done, canTick } = step;
  const styles = useStyles();
  const tick = useTickStep(verdict.caseId, position);
  const checked = tick.isPending && tick.input ? tick.input.done : done;
  return (
    <Touchable
      role="checkbox"
      aria-label={action}
      aria-checked={checked}
      aria-busy={tick.isPending}
      disabled={!canTick}
      style={styles.target}
      onPress={() => {
        haptics.tap();
        tick.run({ done: !checked, verdictId: verdict.id });
      }}
    >
      <View style={[styles.ring, !canTick && styles.theirs, checked && styles.checked]}>
        {checked && <Icon name="checkmark" size={18} color="card" />}
        {!checked && !canTick && <Icon name="hourglass-outline" size={14} color="textSoft" />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { alignItems: 'center', justifyContent: 'center', margin: -space.sm },
  ring: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  theirs: { borderColor: colors.inset, backgroundColor: colors.inset },
  checked: { borderColor: colors.good, backgroundColor: colors.good },
}));
