import { onboardingSchema, type Onboarding } from '@couple-verdict/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, FieldNote, Icon, QueryView, Touchable } from '../components';
import { space } from '../constants';
import { useHealth } from '../queries/health';
import { useSchemaForm } from '../sync/useSchemaForm';
import { ProfileChoices } from './ProfileChoices';

export type OnboardingForm = UseFormReturn<Onboarding, unknown, Onboarding>;

export function useOnboardingForm(): OnboardingForm {
  const { t } = useTranslation();
  return useSchemaForm({
    schema: onboardingSchema,
    names: { gender: t('auth.profile.gender'), ageBand: t('auth.profile.ageBand') },
    defaultValues: {},
  });
}

/** The profile and the notice. Nobody can agree before the server has said where its AI runs. */
export function OnboardingFields({ form }: { form: OnboardingForm }): ReactNode {
  const health = useHealth();
  return (
    <>
      <Card>
        <ProfileChoices control={form.control} />
      </Card>
      <QueryView query={health}>
        {({ model }) => <Notice form={form} outsideAi={model.outside} />}
      </QueryView>
    </>
  );
}

function Notice({ form, outsideAi }: { form: OnboardingForm; outsideAi: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'acceptedNotice' });
  const agreed = Boolean(value);
  return (
    <View style={styles.notice}>
      <Card style={styles.notice}>
        <AppText variant="small">{t('auth.notice.entertainment')}</AppText>
        {outsideAi && (
          <AppText variant="small" weight="bold">
            {t('auth.notice.outside')}
          </AppText>
        )}
        <Touchable
          role="checkbox"
          aria-checked={agreed}
          onPress={() => onChange(!agreed)}
          style={styles.agree}
        >
          <Icon
            name={agreed ? 'checkbox' : 'square-outline'}
            size={26}
            color={fieldState.error ? 'bad' : 'brandText'}
          />
          <AppText weight="bold" style={styles.agreeLabel}>
            {t('auth.notice.agree')}
          </AppText>
        </Touchable>
        <FieldNote error={fieldState.error?.message} />
      </Card>
      <Button
        compact
        variant="bare"
        icon="lock-closed-outline"
        label={t('auth.notice.privacy')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.xs },
  agree: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  agreeLabel: { flex: 1 },
});
