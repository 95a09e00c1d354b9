import {
  amendedStory,
  newAmendmentSchema,
  type AiFailure,
  type Amendment,
} from '@couple-verdict/contract';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../../platform/database/database';
import { ApiError, invalidFields } from '../../../platform/http/apiError';
import { describeIssues } from '../../../platform/http/fieldErrors';
import { sentencesAt } from '../../../safety/withholding';
import { isHeardLanguage } from '../../../text/language';
import { lettersOf } from '../../../text/repeats';
import { splitSentences } from '../../../text/sentences';
import type { User } from '../../accounts/tables';
import { chargeRequest, refund } from '../../aiRequests/allowance';
import { enqueue } from '../../aiRequests/queue';
import { aiRequests } from '../../aiRequests/tables';
import type { Services } from '../../services';
import { advanceCase } from './caseEvents';
import type { CaseFile } from './caseFile';
import { statementOf } from './disclosures';
import { lockCase, openCase, type Standing } from './standing';
import { cases, statements, verdicts, type Statement } from './tables';

function assertHearable(story: string, text: string): void {
  const { error } = newAmendmentSchema(story).safeParse({ text });
  if (error) throw invalidFields(describeIssues(error.issues));
  const told = lettersOf(story);
  if (splitSentences(text).every((sentence) => told.includes(lettersOf(sentence))))
    throw new ApiError('nothingNew');
  if (!isHeardLanguage(text)) throw new ApiError('otherLanguage');
}

/** The same text again changes nothing, so a request whose reply was lost can be repeated. */
export function amendCase(
  services: Services,
  caseId: string,
  owner: User,
  text: string,
): Promise<Standing> {
  return services.db.transaction(async (tx) => {
    const standing = await lockCase(tx, caseId, owner.id, ['owner']);
    const { file, can } = standing;
    if (file.amendment?.text === text && file.amendment.state !== 'failed') return standing;
    if (!can.amend) throw new ApiError('wrongState');
    assertHearable(file.story.text, text);
    const charge = await chargeRequest(services, tx, owner);
    const amendment: Amendment = { text, state: 'hearing', failure: null };
    await advanceCase(tx, file, 'amended', { amendment });
    await enqueue(services, tx, { kind: 'hearing', userId: owner.id, caseId, charge });
    return openCase(tx, caseId, owner.id);
  });
}

/** What version 1 withheld stays withheld, though a longer text is read with a higher bar. */
export function storyWith({ story, first }: CaseFile, amendment: string): Statement {
  const withheld = sentencesAt(story.text, first?.ruling.withheld.A ?? []);
  return { ...story, text: amendedStory(story.text, amendment), withheld };
}

/** The amendment joins the story, and version 1 goes to make way for what comes of it. */
export async function addAmendment(tx: Db, file: CaseFile, amendment: string): Promise<void> {
  const { text, withheld } = storyWith(file, amendment);
  await tx.update(statements).set({ text, withheld }).where(statementOf(file.id, 'A'));
  await tx
    .update(cases)
    .set({ amendment: { text: amendment, state: 'added', failure: null } })
    .where(eq(cases.id, file.id));
  await tx.delete(verdicts).where(eq(verdicts.caseId, file.id));
}

/** The story and version 1 stand, and the text is kept for another try. */
export function failAmendment(
  tx: Db,
  file: CaseFile,
  text: string,
  failure: AiFailure,
): Promise<void> {
  return advanceCase(tx, file, 'amendmentFailed', {
    amendment: { text, state: 'failed', failure },
  });
}

/** A case that has lost its verdict has nothing to replay. */
export async function cancelReplays(tx: Db, caseId: string): Promise<void> {
  const cancelled = await tx
    .delete(aiRequests)
    .where(and(eq(aiRequests.caseId, caseId), eq(aiRequests.kind, 'replay')))
    .returning();
  for (const { charge } of cancelled) if (charge) await refund(tx, charge);
}
