import { existsSync } from 'node:fs';
import { askRunningServer } from '../console/localSocket';
import { runStatement, type Outcome } from '../console/statement';
import { openDatabase } from '../database/open';
import { createLog } from '../log';
import { readSettings, type Settings } from '../settings';
import { OperatorError, tell } from '../terminal';

async function outcomeOf(settings: Settings, statement: string): Promise<Outcome> {
  if (!settings.DATABASE_URL) {
    // A mistyped folder would otherwise get a new, empty database, with nothing reported in it.
    if (!existsSync(settings.DATA_DIR))
      throw new OperatorError(
        `There is no database in ${settings.DATA_DIR}. Set DATA_DIR or DATABASE_URL as for the server.`,
      );
    const answer = await askRunningServer(settings.DATA_DIR, statement);
    if (answer) return answer;
  }
  const database = await openDatabase(settings, createLog(settings.LOG_LEVEL));
  return runStatement(database.db, statement).finally(() => database.close());
}

export async function sql([statement, ...surplus]: string[]): Promise<void> {
  if (!statement?.trim() || surplus.length > 0)
    throw new OperatorError('Give one statement, in quotes: sql "select * from reported_items"');
  const { ok, text } = await outcomeOf(readSettings(process.env), statement);
  if (!ok) throw new OperatorError(text);
  tell(text);
}
