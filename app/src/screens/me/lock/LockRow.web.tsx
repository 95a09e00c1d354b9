import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Sheet, SwitchRow } from '../../../components';
import { PIN_DIGITS, pinSchema, setPin } from '../../../services/pin';
import { toast } from '../../../services/toast';
import { removeLock, useHasLock } from '../../../stores/lock';
import { PinField } from './PinField';

export function LockRow(): ReactNode {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <SwitchRow
        icon="keypad-outline"
        label={t('lock.title')}
        detail={t('lock.detail.pin')}
        value={useHasLock()}
        onChange={(wanted) => (wanted ? setChoosing(true) : removeLock())}
      />
      {choosing && <PinSheet onClose={() => setChoosing(false)} />}
    </>
  );
}

function PinSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [first, setFirst] = useState('');
  const [second, setSecond] = useState('');
  const [step, setStep] = useState<'typing' | 'refused' | 'saving'>('typing');
  const { data: pin } = pinSchema.safeParse(first);
  const isRepeated = pin === pinSchema.safeParse(second).data;

  async function save(): Promise<void> {
    if (!pin || !isRepeated) return setStep('refused');
    setStep('saving');
    await setPin(pin);
    onClose();
    toast.success(t('lock.on'));
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('lock.pin.choose')}
      footer={<Button label={t('lock.pin.save')} busy={step === 'saving'} onPress={save} />}
    >
      <PinField
        autoFocus
        label={t('lock.pin.label')}
        hint={t('lock.pin.hint', PIN_DIGITS)}
        value={first}
        error={step === 'refused' && !pin ? t('lock.pin.invalid', PIN_DIGITS) : undefined}
        onChangeText={setFirst}
      />
      <PinField
        label={t('lock.pin.again')}
        value={second}
        error={step === 'refused' && pin && !isRepeated ? t('lock.pin.differs') : undefined}
        onChangeText={setSecond}
        onSubmitEditing={save}
      />
      <AppText variant="small" color="textSoft">
        {t('lock.pin.terms')}
      </AppText>
    </Sheet>
  );
}
