import type { PartnerStatement, StatementChat } from '@couple-verdict/contract';
import type { Db } from '../../../platform/database/database';
import { ApiError } from '../../../platform/http/apiError';
import { isHeardLanguage } from '../../../text/language';
import type { User } from '../../accounts/tables';
import type { Services } from '../../services';
import type { CaseFile } from '../cases/caseFile';
import { hearAgain } from '../cases/changes';
import { statementOf } from '../cases/disclosures';
import { lockCase, openCase, type Standing } from '../cases/standing';
import { statements, type Statement } from '../cases/tables';

async function lockDisclosure(tx: Db, caseId: string, partner: User): Promise<CaseFile> {
  const { file, notice } = await lockCase(tx, caseId, partner.id, ['partner']);
  if (notice !== 'abuse' || file.second) throw new ApiError('wrongState');
  return file;
}

/** What is left out replaces what was there. */
function chatColumns({
  chatSpeaker,
  chatPartner,
  exhibit,
}: StatementChat): Pick<Statement, keyof StatementChat> {
  return {
    chatSpeaker: chatSpeaker ?? null,
    chatPartner: chatPartner ?? null,
    exhibit: exhibit ?? null,
  };
}

/** To the owner, this is a retry of the failed second hearing. */
export function rewordStatement(
  services: Services,
  caseId: string,
  partner: User,
  { text, mayPublish = false, ...chat }: PartnerStatement,
): Promise<Standing> {
  return services.db.transaction(async (tx) => {
    const file = await lockDisclosure(tx, caseId, partner);
    if (!isHeardLanguage(text)) throw new ApiError('otherLanguage');
    await tx
      .update(statements)
      .set({ text, ...chatColumns(chat), mayPublish, safetyKind: null })
      .where(statementOf(caseId, 'B'));
    await hearAgain(services, tx, file, partner);
    return openCase(tx, caseId, partner.id);
  });
}

/** An empty mark with no author stays, so that to the owner the second hearing goes on failing. */
export function eraseStatement({ db }: Services, caseId: string, partner: User): Promise<void> {
  return db.transaction(async (tx) => {
    await lockDisclosure(tx, caseId, partner);
    await tx
      .update(statements)
      .set({ text: '', ...chatColumns({}), authorId: null, safetyKind: 'abuse' })
      .where(statementOf(caseId, 'B'));
  });
}
