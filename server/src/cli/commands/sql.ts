import { askRunningServer } from '../../platform/database/console/localSocket';
import { runStatement, type Outcome } from '../../platform/database/console/statement';
import { openDatabase } from '../../platform/database/open';
import { createLog } from '../../platform/log';
import type { Settings } from '../../platform/settings';
import { OperatorError, tell } from '../../platform/terminal';
import { settingsOfExistingDatabase } from './existingDatabase';

async function outcomeOf(settings: Settings, statement: string): Promise<Outcome> {
  if (!settings.DATABASE_URL) {
    const answer = await askRunningServer(settings.DATA_DIR, statement);
    if (answer) return answer;
  }
  const database = await openDatabase(settings, createLog(settings.LOG_LEVEL));
  return runStatement(database.db, statement).finally(() => database.close());
}

export async function sql([statement, ...surplus]: string[]): Promise<void> {
  if (!statement?.trim() || surplus.length > 0)
    throw new OperatorError('Give one statement, in quotes: sql "select * from reported_items"');
  const { ok, text } = await outcomeOf(settingsOfExistingDatabase(), statement);
  if (!ok) throw new OperatorError(text);
  tell(text);
}
