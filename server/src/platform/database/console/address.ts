import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { hashToken } from '../../secrets';

export const SOCKET_NAME = 'socket';
/** macOS allows no more in a socket's path, and Linux little more. */
const LONGEST_PATH_BYTES = 103;

export const consoleFolder = (dataDir: string): string => resolve(dataDir, 'console');

/** Lends the address of this data folder's console, for as long as it takes to listen or connect. */
export async function atConsoleAddress<Result>(
  dataDir: string,
  open: (address: string) => Promise<Result>,
): Promise<Result> {
  const folder = consoleFolder(dataDir);
  // Windows lets only a pipe's owner and the administrators write to it.
  if (process.platform === 'win32')
    return open(`\\\\.\\pipe\\couple-verdict-${hashToken(folder.toLowerCase())}`);

  const direct = join(folder, SOCKET_NAME);
  if (Buffer.byteLength(direct) <= LONGEST_PATH_BYTES) return open(direct);
  const shortcuts = await mkdtemp(join(tmpdir(), 'verdict-'));
  try {
    await symlink(folder, join(shortcuts, 'to'));
    return await open(join(shortcuts, 'to', SOCKET_NAME));
  } finally {
    await rm(shortcuts, { recursive: true });
  }
}
