import * as z from 'zod';
import { idSchema } from './common';
import { TEXT_LIMITS } from './limits';
import { limitedText } from './text';

export const newReportSchema = z.object({
  /** The last three are AI answers, named by the id of their case, replay and thread. */
  targetType: z.enum(['case', 'post', 'comment', 'verdict', 'replay', 'counsel']),
  targetId: idSchema,
  reason: limitedText(TEXT_LIMITS.reportReason),
});
export type NewReport = z.infer<typeof newReportSchema>;
export type ReportTarget = Omit<NewReport, 'reason'>;
export type ReportTargetType = NewReport['targetType'];
