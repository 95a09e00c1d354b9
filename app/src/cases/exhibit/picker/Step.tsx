import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, type ButtonProps } from '../../../components';
import { FormScrollView } from '../../../components/FormScrollView';
import { space } from '../../../constants';

export function StepBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <FormScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
    >
      {children}
    </FormScrollView>
  );
}

interface StepFooterProps {
  onBack?: () => void;
  next?: ButtonProps;
  /** Stands above the buttons. */
  children?: ReactNode;
}

export function StepFooter({ onBack, next, children }: StepFooterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      {children}
      <View style={styles.buttons}>
        {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
        {next && <Button {...next} style={styles.next} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md, paddingHorizontal: space.xl, paddingVertical: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.md },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  next: { flex: 1 },
});
