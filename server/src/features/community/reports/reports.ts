import { LIMITS, type NewReport } from '@couple-verdict/contract';
import { and, eq } from 'drizzle-orm';
import { assertMember } from '../../accounts/access';
import type { User } from '../../accounts/tables';
import { tellParties } from '../../court/cases/caseEvents';
import type { Db } from '../../../platform/database/database';
import { ApiError } from '../../../platform/http/apiError';
import type { Services } from '../../services';
import { reports } from './tables';
import { OPEN_TARGET } from './targets';

/** A second report from one mailbox is accepted and not counted. */
export function fileReport(
  { db, now }: Services,
  reporter: User,
  report: NewReport,
): Promise<void> {
  const { targetType, targetId } = report;
  return db.transaction(async (tx) => {
    const { parents, content } = await OPEN_TARGET[targetType](tx, targetId, reporter.id);
    if (!content?.aboutReporter) assertMember(reporter);
    if (content?.authorId === reporter.id) throw new ApiError('forbidden');
    await tx
      .insert(reports)
      .values({
        ...report,
        ...parents,
        reporterId: reporter.id,
        reporterKey: reporter.mailboxKey ?? reporter.id,
        createdAt: now(),
      })
      .onConflictDoNothing();
    if (!content) return;

    const count = await tx.$count(
      reports,
      and(eq(reports.targetId, targetId), eq(reports.targetType, targetType)),
    );
    // The story is the partner's too, so their word alone is enough.
    if (count < LIMITS.reportsToHide && !content.aboutReporter) return;
    await tx.update(content.table).set({ hidden: true }).where(eq(content.table.id, targetId));
    if (targetType === 'case') await tellParties(tx, { type: 'case.changed', caseId: targetId });
  });
}

/** A guest partner's reports of their case follow them to the account that they signed in to. */
export async function handOverReports(tx: Db, guestId: string, memberId: string): Promise<void> {
  await tx.update(reports).set({ reporterId: memberId }).where(eq(reports.reporterId, guestId));
}
