import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { corner, space } from '../constants';
import { themedStyles } from '../stores/theme';
import { AppText } from './AppText';
import { Card, Divider } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** A card of rows, with a hairline between them. */
export function MenuGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title ? (
        <AppText
          role="heading"
          aria-level={2}
          variant="small"
          weight="bold"
          color="textSoft"
          style={styles.title}
        >
          {title}
        </AppText>
      ) : null}
      <Card style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </Card>
    </View>
  );
}

interface RowProps {
  icon?: IconName;
  label: string;
  detail?: string;
  danger?: boolean;
  disabled?: boolean;
}

function RowWords({ icon, label, detail, danger }: RowProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      {icon && <IconTile icon={icon} tone={danger ? 'bad' : 'brand'} size={36} />}
      <View style={styles.words}>
        <AppText weight="semibold" color={danger ? 'bad' : 'text'}>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="small" color="textSoft">
            {detail}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

export function MenuRow({
  value,
  onPress,
  disabled,
  ...words
}: RowProps & { value?: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, disabled && styles.disabled]}
    >
      <RowWords {...words} />
      {value ? (
        <AppText variant="small" color="textSoft" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      <Icon name="chevron-forward" size={16} color="textSoft" />
    </Touchable>
  );
}

/** The whole row is the switch: the system's own is too small a target, and cannot nest in it. */
export function SwitchRow({
  value,
  onChange,
  disabled,
  ...words
}: RowProps & { value: boolean; onChange: (value: boolean) => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, disabled && styles.disabled]}
    >
      <RowWords {...words} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { gap: space.sm },
  title: { marginLeft: space.xs },
  card: { gap: 0, paddingVertical: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 10 },
  words: { flex: 1 },
  value: { maxWidth: '40%' },
  disabled: { opacity: 0.5 },
  track: { width: 50, padding: 3, borderRadius: corner.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.sideA },
  thumb: { width: 24, height: 24, borderRadius: corner.pill, backgroundColor: colors.card },
}));
