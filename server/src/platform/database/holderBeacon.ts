import { once } from 'node:events';
import { realpathSync } from 'node:fs';
import { unlink } from 'node:fs/promises';
import { connect, createServer, type Server } from 'node:net';
import { tmpdir } from 'node:os';
import { hashToken } from '../secrets';

// A process suspended with Ctrl-Z stops renewing its lock just as a killed one does, yet it writes
// again when it wakes. The system accepts connections for it meanwhile, which tells the two apart.

const NAMESPACES: Partial<Record<NodeJS.Platform, string>> = {
  linux: '\0',
  win32: '\\\\?\\pipe\\',
};

function beaconPath(folder: string): string {
  const namespace = NAMESPACES[process.platform] ?? `${tmpdir()}/`;
  return `${namespace}couple-verdict-${hashToken(realpathSync(folder)).slice(0, 20)}`;
}

export async function hasLivingHolder(folder: string): Promise<boolean> {
  const socket = connect(beaconPath(folder));
  const [{ status }] = await Promise.allSettled([once(socket, 'connect')]);
  socket.destroy();
  return status === 'fulfilled';
}

/** Call it while holding the lock. */
export async function announceHolder(folder: string): Promise<Server> {
  const path = beaconPath(folder);
  // Where the socket is a file, a killed holder has left its own behind.
  await Promise.allSettled([unlink(path)]);
  const beacon = createServer((visitor) => visitor.destroy()).unref();
  await once(beacon.listen(path), 'listening');
  return beacon;
}
