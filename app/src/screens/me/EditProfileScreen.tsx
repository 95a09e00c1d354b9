import { onboardingSchema, type Me } from '@couple-verdict/contract';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  ConfirmSheet,
  DetailHeader,
  QueryView,
  Screen,
} from '../../components';
import { useGoBack } from '../../utils/useGoBack';
import { useChangeMe, useMe } from '../../queries/me';
import { toast } from '../../services/toast';
import { formatDeadline } from '../../locales/dates';
import { jurorTraits } from '../../locales/jurors';
import { useSchemaForm } from '../../sync/useSchemaForm';
import { ProfileChoices } from '../../profile/ProfileChoices';

const profileSchema = onboardingSchema.pick({ gender: true, ageBand: true });

export default function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useMe();
  return (
    <Screen header={<DetailHeader title={t('me.profile.title')} />}>
      <QueryView query={query}>
        {(me) => <ProfileForm key={me.profileEditedAt} me={me} />}
      </QueryView>
    </Screen>
  );
}

function ProfileForm({ me }: { me: Me }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [confirming, setConfirming] = useState(false);
  const { control, handleSubmit } = useSchemaForm({
    schema: profileSchema,
    names: { gender: t('auth.profile.gender'), ageBand: t('auth.profile.ageBand') },
    defaultValues: { gender: me.gender ?? undefined, ageBand: me.ageBand ?? undefined },
  });
  const [gender, ageBand] = useWatch({ control, name: ['gender', 'ageBand'] });
  const change = useChangeMe(() => {
    toast.success(t('me.profile.saved'));
    goBack();
  });
  const lockedUntil = me.profileLockedUntil;

  return (
    <>
      {lockedUntil ? (
        <Banner
          tone="warning"
          icon="time-outline"
          message={t('me.profile.locked', { date: formatDeadline(lockedUntil) })}
        />
      ) : (
        <Banner message={t('me.profile.rule')} />
      )}
      <Card>
        <ProfileChoices control={control} disabled={lockedUntil !== null} />
      </Card>
      {!lockedUntil && (
        <Button
          label={t('common.save')}
          disabled={gender === me.gender && ageBand === me.ageBand}
          onPress={() => setConfirming(true)}
        />
      )}
      <ConfirmSheet
        visible={confirming}
        onClose={() => setConfirming(false)}
        title={t('me.profile.confirmTitle')}
        message={t('me.profile.confirmBody', { traits: jurorTraits({ gender, ageBand }) })}
        confirmLabel={t('me.profile.confirm')}
        busy={change.isPending}
        onConfirm={handleSubmit(change.run)}
      />
    </>
  );
}
