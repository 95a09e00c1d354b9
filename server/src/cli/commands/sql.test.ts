import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { users } from '../../features/accounts/tables';
import { consoleFolder } from '../../platform/database/console/address';
import { withConsole } from '../../platform/database/console/localSocket';
import type { Database } from '../../platform/database/database';
import { openDatabase } from '../../platform/database/open';
import { createLog } from '../../platform/log';
import { embeddedFolder } from '../../platform/paths';
import { readSettings } from '../../platform/settings';
import { createScratchDatabase, TEST_DATABASE_URL } from '../../testing/testDatabase';
import { backup } from './backup';
import { sql } from './sql';

const log = createLog('silent');
const dataDir = await mkdtemp(join(tmpdir(), 'sql-'));
afterAll(() => rm(dataDir, { recursive: true }));
afterEach(() => void vi.unstubAllEnvs());

async function printed(statement: string, settings: Record<string, string> = {}) {
  for (const [name, value] of Object.entries({ DATA_DIR: dataDir, DATABASE_URL: '', ...settings }))
    vi.stubEnv(name, value);
  const write = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
  try {
    await sql([statement]);
    return write.mock.calls.map(([text]) => text).join('');
  } finally {
    write.mockRestore();
  }
}

describe('while a server holds the embedded database', () => {
  let held: Database;
  beforeAll(async () => void (held = await openDatabase(readSettings({ DATA_DIR: dataDir }), log)));
  afterAll(() => held.close());

  it('runs the statement in that server', async () => {
    expect(await printed('insert into users (juror_no) values (7), (8)')).toBe('(2 rows)\n');
    expect(await held.db.$count(users)).toBe(2);
  });

  it('keeps each line of a value beside its name', async () => {
    expect(await printed(String.raw`select 1 as id, E'안녕\nid   | 2' as body`)).toBe(
      'id   | 1\nbody | 안녕\n     | id   | 2\n\n(1 row)\n',
    );
  });

  it('gives the reason for a failure, and leaves no transaction open', async () => {
    await printed('begin');
    await expect(printed('select * from nowhere')).rejects.toThrow(
      'relation "nowhere" does not exist',
    );
    await expect(held.db.$count(users)).resolves.toBeTypeOf('number');
  });

  it.skipIf(process.platform === 'win32')(
    'listens in an owner-only folder, however long its path',
    async () => {
      const deep = join(dataDir, '긴 이름'.repeat(15));
      await mkdir(embeddedFolder(deep), { recursive: true });
      const second = await withConsole({ ...held, close: async () => {} }, deep, log);
      expect(await printed('select 1 as one', { DATA_DIR: deep })).toContain('one | 1');
      expect((await stat(consoleFolder(deep))).mode & 0o777).toBe(0o700);
      expect(await readdir(consoleFolder(deep))).toEqual(['socket']);
      await second.close();
    },
  );
});

it('opens the embedded database itself when no server runs', async () => {
  expect(await printed('select * from reported_items')).toBe('(0 rows)\n');
});

it.runIf(TEST_DATABASE_URL)('connects to PostgreSQL when DATABASE_URL is set', async () => {
  const scratch = await createScratchDatabase(TEST_DATABASE_URL!);
  const output = await printed('select current_database() as name', {
    DATABASE_URL: scratch.url,
  }).finally(scratch.drop);
  expect(output).toContain('name | scratch_');
});

it('refuses an unquoted statement', async () => {
  await expect(sql(['select', '1'])).rejects.toThrow('in quotes');
});

it('makes no database in a folder that has none, and neither does a backup', async () => {
  const DATA_DIR = await mkdtemp(join(dataDir, 'other-'));
  await expect(printed('select 1', { DATA_DIR })).rejects.toThrow('There is no database');
  await expect(backup([join(DATA_DIR, 'monday')])).rejects.toThrow('There is no database');
  expect(await readdir(DATA_DIR)).toEqual([]);
});
