import {
  gravest,
  plainDisclosure,
  type CaseWording,
  type SafetyKind,
  type Side,
} from '@couple-verdict/contract';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../../platform/database/database';
import { withoutSentences } from '../../../safety/withholding';
import type { CaseFile } from './caseFile';
import { cases, statements } from './tables';

/** What was found in one side's words. The title and the labels are the owner's. */
export function disclosureOf(file: CaseFile, side: Side): SafetyKind | null {
  return side === 'A'
    ? gravest(file.story.safetyKind, file.wordingSafetyKind, file.ownerRecord?.safetyKind)
    : gravest(file.answer?.safetyKind, file.partnerRecord?.safetyKind);
}

function wordingOf({ title, labelA, labelB }: CaseWording): CaseWording {
  return { title, labelA, labelB };
}

export function amendmentInHearing({ amendment }: CaseFile): string | undefined {
  return amendment?.state === 'hearing' ? amendment.text : undefined;
}

/** Until a side has a verdict, its plain words get their notice. They decide nothing else. */
export function noticeFor(file: CaseFile, side: Side): SafetyKind | null {
  const { story, answer, first, second } = file;
  const unheard =
    side === 'A'
      ? [!first && [wordingOf(file), story.text, story.exhibit], amendmentInHearing(file)]
      : !second && [answer?.text, answer?.exhibit];
  return disclosureOf(file, side) ?? plainDisclosure(unheard);
}

export async function rememberSafetyNotices(tx: Db, file: CaseFile): Promise<void> {
  for (const statement of [file.story, file.answer]) {
    if (!statement || statement.hadSafetyNotice || !noticeFor(file, statement.side)) continue;
    await tx
      .update(statements)
      .set({ hadSafetyNotice: true })
      .where(eq(statements.id, statement.id));
  }
}

/** The answer as anyone but its author reads it. */
export function answerForOthers({ answer, second }: CaseFile): string | null {
  if (!answer?.safetyKind) return answer?.text ?? null;
  // Format 1 did not keep which sentences they were.
  const isKnown = answer.withheld.length > 0 || second?.ruling.withheldMessages?.B.length;
  return isKnown ? withoutSentences(answer.text, answer.withheld) : null;
}

export async function saveDisclosure(
  tx: Db,
  caseId: string,
  side: Side,
  safetyKind: SafetyKind,
): Promise<void> {
  // The partner's changes nothing that the owner can see.
  if (side === 'A')
    await tx.update(cases).set({ visibility: 'private' }).where(eq(cases.id, caseId));
  await tx.update(statements).set({ safetyKind }).where(statementOf(caseId, side));
}

export function statementOf(caseId: string, side: Side): ReturnType<typeof and> {
  return and(eq(statements.caseId, caseId), eq(statements.side, side));
}
