import { askRunningServer } from '../console/localSocket';
import { runStatement, type Outcome } from '../console/statement';
import { openDatabase } from '../database/open';
import { createLog } from '../log';
import type { Settings } from '../settings';
import { OperatorError, tell } from '../terminal';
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
