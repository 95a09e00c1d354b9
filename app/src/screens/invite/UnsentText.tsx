import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Card, ConfirmSheet } from '../../components';
import { corner, space } from '../../constants';
import { copyText } from '../../services/share';
import { themedStyles } from '../../stores/theme';

interface UnsentTextProps {
  text: string;
  onDiscard: () => void;
}

export function UnsentText({ text, onDiscard }: UnsentTextProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [asking, setAsking] = useState(false);
  return (
    <Card>
      <View>
        <AppText role="heading" aria-level={2} weight="bold">
          {t('invite.unsent.title')}
        </AppText>
        <AppText variant="small" color="textSoft">
          {t('invite.unsent.message')}
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button
          compact
          icon="copy-outline"
          label={t('invite.unsent.copy')}
          onPress={() => copyText(text)}
          style={styles.action}
        />
        <Button
          compact
          variant="outline"
          label={t('invite.unsent.discard')}
          onPress={() => setAsking(true)}
          style={styles.action}
        />
      </View>
      <View style={styles.text}>
        <AppText selectable>{text}</AppText>
      </View>
      <ConfirmSheet
        danger
        visible={asking}
        onClose={() => setAsking(false)}
        title={t('invite.unsent.confirmTitle')}
        message={t('invite.unsent.confirmMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={onDiscard}
      />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
  text: { padding: space.md, borderRadius: corner.md, backgroundColor: colors.inset },
}));
