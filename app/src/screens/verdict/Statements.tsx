import type { Case, Side } from '@couple-verdict/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, IconTile, MenuGroup, Touchable } from '../../components';
import { SIDE_TONES, space } from '../../constants';
import { courtNames, OWN_SIDE } from '../../cases/partyNames';

/** What the judge was told, as far as this reader may see it. */
export function Statements({ courtCase }: { courtCase: Case }): ReactNode {
  const { t } = useTranslation();
  const { story, summary, partnerStatement, role, state, verdict } = courtCase;
  const titleOf = (side: Side): string =>
    side === OWN_SIDE[role]
      ? t('verdict.statements.yours')
      : t('verdict.statements.theirs', { name: courtNames(courtCase, t)[side] });
  const ownerSide = story ?? summary;
  return (
    <MenuGroup>
      {ownerSide !== null && (
        <Statement
          side="A"
          title={story === null ? t('verdict.statements.summary') : titleOf('A')}
          text={ownerSide}
          startsOpen={role === 'owner' && state === 'failed' && !verdict}
        />
      )}
      {partnerStatement !== null && (
        <Statement side="B" title={titleOf('B')} text={partnerStatement} />
      )}
    </MenuGroup>
  );
}

interface StatementProps {
  side: Side;
  title: string;
  text: string;
  startsOpen?: boolean;
}

function Statement({ side, title, text, startsOpen = false }: StatementProps): ReactNode {
  const [chosen, setOpen] = useState<boolean>();
  const open = chosen ?? startsOpen;
  return (
    <View>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.row}>
        <IconTile icon="reader-outline" tone={SIDE_TONES[side]} size={36} />
        <AppText weight="semibold" style={styles.title}>
          {title}
        </AppText>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} color="textSoft" />
      </Touchable>
      {open && (
        <AppText selectable style={styles.text}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 10 },
  title: { flex: 1 },
  text: { marginBottom: space.md },
});
