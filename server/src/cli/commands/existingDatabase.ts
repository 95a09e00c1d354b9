import { existsSync } from 'node:fs';
import { embeddedFolder } from '../../platform/paths';
import { readSettings, type Settings } from '../../platform/settings';
import { OperatorError } from '../../platform/terminal';

/** A mistyped folder would otherwise get a new, empty database, which would pass for the real one. */
export function settingsOfExistingDatabase(): Settings {
  const settings = readSettings(process.env);
  if (settings.DATABASE_URL || existsSync(embeddedFolder(settings.DATA_DIR))) return settings;
  throw new OperatorError(
    `There is no database in ${settings.DATA_DIR}. Set DATA_DIR or DATABASE_URL as for the server.`,
  );
}
