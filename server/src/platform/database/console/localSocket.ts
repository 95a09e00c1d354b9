import { once } from 'node:events';
import { chmod, mkdir, rm } from 'node:fs/promises';
import { createServer, request, type IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import type { Database } from '../database';
import type { Log } from '../../log';
import { OperatorError } from '../../terminal';
import { atConsoleAddress, consoleFolder, SOCKET_NAME } from './address';
import { runStatement, type Outcome } from './statement';

/**
 * No second process may open the embedded database, so the one that holds it runs the operator's
 * statements. It listens in a folder that only its own user can enter, and never on the network.
 */
export async function withConsole(
  database: Database,
  dataDir: string,
  log: Log,
): Promise<Database> {
  const folder = consoleFolder(dataDir);
  const removeSocket = (): Promise<void> => rm(join(folder, SOCKET_NAME), { force: true });
  const server = createServer((incoming, reply) => {
    text(incoming)
      .then((statement) => runStatement(database.db, statement))
      .then((outcome) => reply.writeHead(outcome.ok ? 200 : 400).end(outcome.text))
      .catch(() => reply.destroy());
  });

  try {
    // A killed server leaves its socket behind.
    await removeSocket();
    await mkdir(folder, { recursive: true });
    await chmod(folder, 0o700);
    await atConsoleAddress(dataDir, (address) => once(server.listen(address), 'listening'));
  } catch (error) {
    log.warn(
      { error },
      'DATA_DIR cannot hold a socket, so sql works only while the server is stopped',
    );
  }
  return {
    ...database,
    async close(): Promise<void> {
      server.close().closeAllConnections();
      await removeSocket();
      await database.close();
    },
  };
}

/** Null when no server holds the database. */
export async function askRunningServer(
  dataDir: string,
  statement: string,
): Promise<Outcome | null> {
  try {
    const [reply] = (await atConsoleAddress(dataDir, (socketPath) =>
      once(request({ socketPath, method: 'POST', agent: false }).end(statement), 'response'),
    )) as [IncomingMessage];
    return { ok: reply.statusCode === 200, text: await text(reply) };
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ENOENT' || code === 'ECONNREFUSED') return null;
    throw new OperatorError(`The server that holds ${dataDir} gave no answer (${code}).`);
  }
}
