import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { PIN_DIGITS, pinSchema, tryPin } from '../../../services/pin';
import { useLock } from '../../../stores/lock';
import { PinField } from './PinField';

export function Unlock(): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [isChecking, setChecking] = useState(false);

  async function submit(): Promise<void> {
    if (isChecking) return;
    const { data: pin } = pinSchema.safeParse(typed);
    if (!pin) return setError(t('lock.pin.invalid', PIN_DIGITS));
    setChecking(true);
    if (await tryPin(pin)) return;
    setChecking(false);
    setTyped('');
    setError(t('lock.pin.wrong', { count: useLock.getState().setting?.triesLeft ?? 0 }));
  }

  return (
    <>
      <PinField
        autoFocus
        label={t('lock.pin.label')}
        value={typed}
        error={error}
        blurOnSubmit={false}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      <Button label={t('lock.unlock')} busy={isChecking} onPress={submit} />
    </>
  );
}
