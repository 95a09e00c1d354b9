import { randomUUID } from 'node:crypto';
import { STAND_IN_CODE, type Onboarding, type TokenPair } from '@couple-verdict/contract';
import type { Prepare } from '../platform/database/database';
import { openInMemory } from '../platform/database/embedded';
import { openPostgres } from '../platform/database/postgres';
import { createLog } from '../platform/log';
import type { ScriptedModel } from '../model/scriptedModel';
import { createLocalPush, type LocalPushGateway } from '../features/notices/pushGateway';
import { startServer, type RunningServer } from '../cli/server';
import { readSettings } from '../platform/settings';
import { standInParts } from '../cli/standIn/parts';
import { Client, succeeded } from './client';
import { createScratchDatabase, TEST_DATABASE_URL } from './testDatabase';

/** Midday in Korea, so that no test meets the turn of the day by chance. */
const START = Date.parse('2027-01-06T03:00:00Z');

export type Actor = Client & { tokens: TokenPair };

export interface TestServer extends RunningServer {
  model: ScriptedModel;
  push: LocalPushGateway;
  logLines: string[];
  nobody: Client;
  advanceClock(milliseconds: number): void;
  actor(tokens: TokenPair): Actor;
  guest(profile?: Partial<Onboarding>): Promise<Actor>;
  member(profile?: Partial<Onboarding> & { email?: string }): Promise<Actor>;
}

interface Options {
  settings?: Record<string, string>;
  /** Real sign-in codes and rate limits, in place of the stand-in's. */
  realSignIn?: boolean;
  prepare?: Prepare;
  /** How many requests the model takes at once. */
  concurrency?: number;
}

/** A whole server on a free port, with a database of its own and the scripted model. */
export async function startTestServer(options: Options = {}): Promise<TestServer> {
  const scratch =
    TEST_DATABASE_URL && !options.settings?.DATABASE_URL
      ? await createScratchDatabase(TEST_DATABASE_URL)
      : null;
  const settings = readSettings({ PORT: '0', DATABASE_URL: scratch?.url, ...options.settings });
  const logLines: string[] = [];
  const log = createLog('debug', { write: (line) => logLines.push(line) });
  const push = createLocalPush(log);
  const { model, replacing } = standInParts(options.concurrency);
  let clockOffset = START - Date.now();
  const server = await startServer({
    settings,
    log,
    database: await (settings.DATABASE_URL
      ? openPostgres(settings.DATABASE_URL, log, options.prepare)
      : openInMemory(options.prepare)),
    model: settings.SERVER_ROLE === 'api' ? null : model,
    replacing: {
      ...(options.realSignIn ? {} : replacing),
      push,
      now: () => new Date(Date.now() + clockOffset),
    },
  });

  const nobody = new Client(server.url);
  const actor = (tokens: TokenPair): Actor => new Client(server.url, tokens) as Actor;
  const guest: TestServer['guest'] = async (profile) => {
    const onboarding = { gender: 'female', ageBand: '20s', acceptedNotice: true, ...profile };
    return actor(await succeeded(nobody.post<TokenPair>('/auth/guest', onboarding)));
  };
  return {
    ...server,
    model,
    push,
    logLines,
    nobody,
    actor,
    guest,
    advanceClock: (milliseconds) => void (clockOffset += milliseconds),
    async member({ email = `${randomUUID()}@example.com`, ...profile } = {}): Promise<Actor> {
      const asGuest = await guest(profile);
      return actor(
        await succeeded(
          asGuest.post<TokenPair>('/auth/email/verify', { email, code: STAND_IN_CODE }),
        ),
      );
    },
    close: () => server.close().then(scratch?.drop),
  };
}
