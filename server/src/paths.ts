import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// The bundle in `dist` lies beside `src`, so these hold from either.
export const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_BUILD_DIR = fileURLToPath(new URL('../../app/dist', import.meta.url));

export const embeddedFolder = (dataDir: string): string => join(dataDir, 'database');
