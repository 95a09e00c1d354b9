import { inQuotes } from '@couple-verdict/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components';
import { corner, space } from '../../../constants';
import { themedStyles } from '../../../stores/theme';

interface TurningPointProps {
  instead: string;
  onOpen: () => void;
}

export function TurningPoint({ instead, onOpen }: TurningPointProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.card}>
      <Touchable
        aria-expanded={open}
        onPress={() => {
          if (!open) onOpen();
          setOpen(!open);
        }}
        style={styles.head}
      >
        <View style={styles.words}>
          <View style={styles.title}>
            <Icon name="git-branch-outline" size={16} color="brandText" />
            <AppText variant="small" weight="bold" color="brandText" style={styles.words}>
              {t('replay.turningPoint.title')}
            </AppText>
          </View>
          <AppText variant="small" color="textSoft">
            {t(open ? 'replay.turningPoint.opened' : 'replay.turningPoint.closed')}
          </AppText>
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color="brandText" />
      </Touchable>
      {open && (
        <AppText selectable weight="semibold" style={styles.instead}>
          {inQuotes(instead)}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    marginTop: space.sm,
    marginLeft: space.section,
    borderRadius: corner.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.sideA,
    backgroundColor: colors.card,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flex: 1 },
  instead: { marginTop: -space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
}));
