import { limitedText, TEXT_LIMITS, type Case, type ReportTarget } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { AppText, Button, ChoiceField, Field, Sheet } from '../components';
import { queryClient } from '../sync/client';
import { queryKeys } from '../sync/keys';
import { useReport } from '../queries/reports';
import { toast } from '../services/toast';
import { useSchemaForm } from '../sync/useSchemaForm';

const REASONS = {
  content: ['abusive', 'identifying', 'sexual', 'spam', 'other'],
  ownCase: ['noConsent', 'identifying', 'abusive', 'other'],
  answer: ['harmful', 'abusive', 'invented', 'other'],
} as const;

// The note is sent after the reason's name, and the two share one limit.
const ROOM_FOR_REASON = 20;
const NOTE_LIMIT = { min: 0, max: TEXT_LIMITS.reportReason.max - ROOM_FOR_REASON };
const reportFormSchema = z.object({
  reason: z.enum(Object.values(REASONS).flat()),
  note: limitedText(NOTE_LIMIT),
});

function subjectOf({ targetType, targetId }: ReportTarget): keyof typeof REASONS {
  if (targetType === 'post' || targetType === 'comment') return 'content';
  if (targetType !== 'case') return 'answer';
  const shown = queryClient.getQueryData<Case>(queryKeys.case(targetId));
  return shown?.role === 'partner' ? 'ownCase' : 'content';
}

interface ReportSheetProps extends ReportTarget {
  visible: boolean;
  onClose: () => void;
}

export function ReportSheet({ visible, onClose, ...target }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const subject = subjectOf(target);
  const { control, handleSubmit, reset } = useSchemaForm({
    schema: reportFormSchema,
    names: { reason: t('community.report.reason'), note: t('community.report.note') },
    defaultValues: { note: '' },
  });
  const report = useReport(target, () => {
    onClose();
    reset();
    toast.success(t('community.report.sent'));
  });

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t(`community.report.title.${target.targetType}`)}
      footer={
        <Button
          variant="danger"
          label={t('community.report.send')}
          busy={report.isPending}
          onPress={handleSubmit(({ reason, note }) =>
            report.run(note ? `${reason}: ${note}` : reason),
          )}
        />
      }
    >
      <AppText variant="small" color="textSoft">
        {t(`community.report.effect.${subject}`)}
      </AppText>
      <ChoiceField
        control={control}
        name="reason"
        label={t('community.report.reason')}
        options={REASONS[subject].map((value) => ({
          value,
          label: t(`community.report.reasons.${value}`),
        }))}
      />
      <Field
        multiline
        control={control}
        name="note"
        label={t('community.report.note')}
        placeholder={t('community.report.optional')}
        limit={NOTE_LIMIT}
        style={styles.note}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ note: { minHeight: 88 } });
