import { parseArgs } from 'node:util';
import { serveUntilStopped, settingsFor } from '../commandLine';
import { openDatabase } from '../../platform/database/open';
import { createLog } from '../../platform/log';
import { modelFromSettings } from '../modelFromSettings';
import { startServer } from '../server';

export async function serve(args: string[]): Promise<void> {
  const { lan } = parseArgs({ args, options: { lan: { type: 'boolean', default: false } } }).values;
  const settings = settingsFor(lan);
  const log = createLog(settings.LOG_LEVEL);
  const database = await openDatabase(settings, log);
  const model = settings.SERVER_ROLE === 'api' ? null : modelFromSettings(settings);
  serveUntilStopped(await startServer({ settings, log, database, model }), 'Couple Verdict', lan);
  // Node's own report of a crash prints the error's message, which can hold a story.
  process.on('uncaughtException', (error) => {
    log.fatal({ error }, 'server crashed');
    process.exit(1);
  });
}
