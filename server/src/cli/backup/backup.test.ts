import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { users } from '../../features/accounts/tables';
import { backup, restore } from '../commands/backup';
import type { Database } from '../../platform/database/database';
import { openInMemory } from '../../platform/database/embedded';
import {
  countAppliedMigrations,
  countKnownMigrations,
  migrate,
} from '../../platform/database/migrations';
import { openPostgres } from '../../platform/database/postgres';
import { commented, miscounted, posted } from '../../testing/communitySteps';
import { createSamples } from '../../testing/samples';
import { createScratchDatabase, TEST_DATABASE_URL } from '../../testing/testDatabase';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { listTables } from './catalog';
import { BATCH_ROWS, type Manifest } from './format';
import { restoreBackup } from './restoreBackup';
import { writeBackup } from './writeBackup';

const folder = mkdtempSync(join(tmpdir(), 'couple-verdict-backup-'));
const newPath = () => join(folder, randomUUID());
const saved = newPath();
let server: TestServer;
let target: Database;

function contentOf(file: string) {
  const [first, ...rows] = String(gunzipSync(readFileSync(file))).split('\n');
  const { createdAt, ...manifest } = JSON.parse(first!) as Manifest;
  return { manifest, rows: rows.sort() };
}

function fileOf(content: Buffer | string) {
  const file = newPath();
  writeFileSync(file, content);
  return file;
}
const edited = (edit: (text: string) => string) =>
  fileOf(gzipSync(edit(String(gunzipSync(readFileSync(saved))))));

async function emptyTarget() {
  await target.db.execute(sql`drop schema if exists public, drizzle cascade`);
  await target.db.execute(sql`create schema public`);
}

beforeAll(async () => {
  server = await startTestServer();
  const { db, log } = server.services;
  await createSamples(server);
  await db.insert(users).values(Array(2 * BATCH_ROWS).fill({ pushToken: 'a\u2028b\r' }));
  await writeBackup(db, saved);
  const scratch = TEST_DATABASE_URL ? await createScratchDatabase(TEST_DATABASE_URL) : null;
  target = await (scratch ? openPostgres(scratch.url, log) : openInMemory());
  return () => Promise.all([server.close(), target.close().then(scratch?.drop)]);
}, 180_000);
beforeEach(emptyTarget);
afterAll(() => rmSync(folder, { recursive: true }));

it('restores every row and sequence exactly', async () => {
  await restoreBackup(target.db, saved);
  const again = newPath();
  await writeBackup(target.db, again);
  expect(contentOf(again)).toEqual(contentOf(saved));
});

it('writes a file for its owner alone, and never over another', async () => {
  expect(statSync(saved).mode & 0o777).toBe(0o600);
  await expect(writeBackup(server.services.db, saved)).rejects.toThrow('already exists');
});

it('refuses to back up an empty database, and leaves no file', async () => {
  const before = readdirSync(folder);
  await expect(writeBackup(target.db, newPath())).rejects.toThrow('The database is empty');
  expect(readdirSync(folder)).toEqual(before);
});

it('saves one moment, while people go on writing', async () => {
  const author = await server.member();
  const file = newPath();
  let writing = true;
  const writers = Array.from({ length: 3 }, async () => {
    while (writing) await commented(author, `/posts/${(await posted(author)).id}`);
  });
  await posted(author);
  await writeBackup(server.services.db, file);
  writing = false;
  await Promise.all(writers);

  await restoreBackup(target.db, file);
  expect(await miscounted(target.db)).toEqual([]);
});

it('restores only into an empty database', async () => {
  const { db } = server.services;
  const before = await db.$count(users);
  await expect(restoreBackup(db, saved)).rejects.toThrow('not empty');
  expect(await db.$count(users)).toBe(before);
});

it.each([
  ['is missing', newPath, 'cannot be read (ENOENT)'],
  ['is something else', () => fileOf('select 1;'), 'is not a backup'],
  ['is cut short', () => fileOf(readFileSync(saved).subarray(0, -4)), 'is damaged'],
  ['lacks its last row', () => edited((text) => text.replace(/[^\n]*\n$/, '')), 'is damaged'],
  [
    'has a later format',
    () => edited((text) => text.replace('"format":1', '"format":99')),
    'later version',
  ],
  [
    'has later migrations',
    () => edited((text) => text.replace('"migrations":', '"migrations":99')),
    'later version',
  ],
  [
    'refers to a missing row',
    () => edited((text) => text.replace(/(?<="owner_id": ")[^"]+/, randomUUID())),
    /\(23503, in cases\)\. Nothing was restored\.$/,
  ],
])('restores nothing from a file that %s', async (_fault, makeFile, message) => {
  await expect(restoreBackup(target.db, makeFile())).rejects.toThrow(message);
  expect(await listTables(target.db)).toEqual([]);
});

it("opens a backup from before the latest migration, and names an operator's own table", async () => {
  const { db } = target;
  const older = newPath();
  await migrate(db, 1);
  await db.execute(sql`insert into users (email) values ('early@example.com')`);
  await db.execute(sql`create table "My Notes" as select 1 as line`);
  expect((await writeBackup(db, older)).migrations).toBe(1);
  await emptyTarget();

  const { skipped } = await restoreBackup(db, older);

  expect(skipped).toEqual([{ name: 'My Notes', columns: ['line'], rows: 1 }]);
  expect(await db.select().from(users)).toMatchObject([{ email: 'early@example.com' }]);
  expect(await countAppliedMigrations(db)).toBe(countKnownMigrations());
});

it.runIf(TEST_DATABASE_URL)(
  'moves from the embedded database to PostgreSQL, as no superuser',
  { timeout: 180_000 },
  async () => {
    const scratch = await createScratchDatabase(TEST_DATABASE_URL!);
    const role = new URL(scratch.url).pathname.slice(1);
    const run = (statement: string) => target.db.execute(sql.raw(statement));
    await run(`create role ${role} login password 'test'; alter database ${role} owner to ${role}`);
    onTestFinished(async () => {
      vi.unstubAllEnvs();
      await scratch.drop();
      await run(`drop role ${role}`);
    });
    const [fromEmbedded, fromPostgres] = [newPath(), newPath()];

    vi.stubEnv('DATA_DIR', newPath()).stubEnv('DATABASE_URL', '');
    await restore([saved]);
    await backup([fromEmbedded]);
    vi.stubEnv(
      'DATABASE_URL',
      Object.assign(new URL(scratch.url), { username: role, password: 'test' }).href,
    );
    await restore([fromEmbedded]);
    await backup([fromPostgres]);

    expect(contentOf(fromPostgres)).toEqual(contentOf(saved));
  },
);
