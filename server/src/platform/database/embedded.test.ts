import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { embeddedFolder } from '../paths';
import type { Database } from './database';
import { openEmbedded } from './embedded';
import { serverSecrets } from './tables';

const dataDir = fs.mkdtempSync(join(tmpdir(), 'couple-verdict-'));
let database: Database;
beforeAll(async () => void (database = await openEmbedded(dataDir)));
afterAll(async () => {
  await database.close();
  fs.rmSync(dataDir, { recursive: true });
});

it('syncs each commit to disk before it returns', async () => {
  const fsync = vi.spyOn(fs, 'fsyncSync');
  await database.db.transaction(async (tx) => {
    await tx.insert(serverSecrets).values({ name: 'synced', value: 'yes' });
    fsync.mockClear();
  });
  expect(fsync).toHaveBeenCalled();
});

it.skipIf(process.platform === 'win32')("is closed to the machine's other users", () => {
  expect(fs.statSync(embeddedFolder(dataDir)).mode & 0o077).toBe(0);
});

it('refuses a second process, and the data is unharmed', async () => {
  await database.db.insert(serverSecrets).values({ name: 'kept', value: 'yes' });

  const second = promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', join(import.meta.dirname, '../../cli/main.ts')],
    {
      env: { DATA_DIR: dataDir, PORT: '0', LLM_MODEL: join(dataDir, 'none.gguf') },
    },
  );

  await expect(second).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('is in use by another process'),
  });
  await database.close();
  database = await openEmbedded(dataDir);
  expect(await database.db.select().from(serverSecrets)).toContainEqual({
    name: 'kept',
    value: 'yes',
  });
});
