import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { openEmbedded } from './embedded';
import { serverSecrets } from './tables';

/** FlushFileBuffers needs write access, which no folder's handle has. Node reports that as EPERM. */
function syncAsOnWindows() {
  const { openSync, fsyncSync, constants } = fs;
  const isWritable = new Map<number, boolean>();
  vi.spyOn(fs, 'openSync').mockImplementation((path, flags, mode) => {
    const descriptor = openSync(path, flags, mode);
    isWritable.set(descriptor, (Number(flags) & (constants.O_WRONLY | constants.O_RDWR)) !== 0);
    return descriptor;
  });
  return vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
    if (!isWritable.get(descriptor)) throw Object.assign(new Error('fsync'), { code: 'EPERM' });
    fsyncSync(descriptor);
  });
}

it('starts, syncs and restarts where only writable files can be synced, as on Windows', async () => {
  const dataDir = fs.mkdtempSync(join(tmpdir(), 'couple-verdict-'));
  onTestFinished(() => {
    vi.restoreAllMocks();
    fs.rmSync(dataDir, { recursive: true });
  });
  const fsync = syncAsOnWindows();

  const first = await openEmbedded(dataDir);
  await first.db.insert(serverSecrets).values({ name: 'kept', value: 'yes' });
  await first.upkeep!();
  await first.close();
  const second = await openEmbedded(dataDir);

  expect(await second.db.$count(serverSecrets)).toBe(1);
  await second.close();
  expect(new Set(fsync.mock.results.map(({ type }) => type))).toEqual(new Set(['return', 'throw']));
});
