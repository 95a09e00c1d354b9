import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// This runs as source in `src/platform`, or bundled in `dist`.
const SERVER_FOLDER = new URL(import.meta.url.endsWith('.ts') ? '../..' : '..', import.meta.url);

export const MIGRATIONS_DIR = fileURLToPath(new URL('migrations', SERVER_FOLDER));
export const WEB_BUILD_DIR = fileURLToPath(new URL('../app/dist', SERVER_FOLDER));

export const embeddedFolder = (dataDir: string): string => join(dataDir, 'database');
