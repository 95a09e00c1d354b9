import { execFileSync, spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { OperatorError } from '../platform/terminal';
import { endProcess, waitForLine } from './childProcess';

const DEBIAN_ROOT = '/usr/lib/postgresql';
/** After a crash, the next start recovers from the write-ahead log. */
const STOP_SIGNALS = { clean: 'SIGINT', crash: 'SIGQUIT' } as const;

export interface LocalPostgres {
  url: string;
  /** Starts it again, with the same data and port. */
  start(): Promise<void>;
  stop(how?: keyof typeof STOP_SIGNALS): Promise<void>;
  /** Stops it and deletes its data. */
  close(): Promise<void>;
}

export function findPostgres(): string {
  const debianVersions = existsSync(DEBIAN_ROOT) ? readdirSync(DEBIAN_ROOT) : [];
  const folder = [
    ...(process.env.PATH?.split(delimiter) ?? []),
    spawnSync('pg_config', ['--bindir'], { encoding: 'utf8' }).stdout?.trim(),
    ...debianVersions.toReversed().map((version) => join(DEBIAN_ROOT, version, 'bin')),
  ].find((candidate) => candidate && existsSync(join(candidate, 'initdb')));
  if (!folder) {
    throw new OperatorError(
      'This command starts a throwaway PostgreSQL. Install PostgreSQL, or put its initdb on the PATH.',
    );
  }
  return folder;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOfNobody = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOfNobody('-u'), gid: idOfNobody('-g') };
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A throwaway PostgreSQL on loopback, run from the installed binaries. */
export async function startLocalPostgres(
  parameters: Record<string, string | number> = {},
): Promise<LocalPostgres> {
  const binaries = findPostgres();
  const folder = mkdtempSync(join(tmpdir(), 'couple-verdict-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder, env: { ...process.env, PGDATA: folder, LC_ALL: 'C' } };
  execFileSync(
    join(binaries, 'initdb'),
    ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync'],
    options,
  );

  const port = await freePort();
  const flags = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    ...parameters,
  }).map(([name, value]) => `--${name}=${value}`);
  let running: ChildProcess;
  const stopOnExit = (): boolean => running.kill(STOP_SIGNALS.crash);
  const postgres: LocalPostgres = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async start(): Promise<void> {
      running = spawn(join(binaries, 'postgres'), flags, options);
      await waitForLine(running, /ready to accept connections/);
    },
    async stop(how = 'clean'): Promise<void> {
      await endProcess(running, STOP_SIGNALS[how]);
    },
    async close(): Promise<void> {
      process.off('exit', stopOnExit);
      await postgres.stop('crash');
      rmSync(folder, { recursive: true });
    },
  };
  process.on('exit', stopOnExit);
  await postgres.start();
  return postgres;
}
