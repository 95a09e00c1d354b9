import { spawn, type ChildProcess } from 'node:child_process';
import { randomInt, randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import type { TokenPair } from '@couple-verdict/contract';
import { endProcess, onLine, waitForLine } from './childProcess';
import { Client, succeeded } from './client';

const BUNDLE = fileURLToPath(new URL('../../dist/main.js', import.meta.url));
export const ONBOARDING = { gender: 'female', ageBand: '20s', acceptedNotice: true };

export const DATABASES = ['embedded', 'postgres'] as const;
export type DatabaseKind = (typeof DATABASES)[number];
export type Environment = Record<string, string>;

/** The harness stands as the trusted proxy of many clients, so the real rate limits stay on. */
export function fromNewClient(): Record<string, string> {
  return { 'X-Forwarded-For': `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}` };
}

/** It inherits no setting, so that it can never reach a real database, model or mail server. */
export function spawnNode(
  nodeArguments: string[],
  env: Environment,
  launcher: string[] = [],
): ChildProcess {
  const [program = '', ...args] = [...launcher, process.execPath, ...nodeArguments];
  const child = spawn(program, args, { env });
  const kill = (): boolean => child.kill('SIGKILL');
  process.on('exit', kill);
  return child.on('exit', () => process.off('exit', kill));
}

/** `launcher` is a command that prepares the process and then becomes it. */
export function spawnServer(
  settings: Environment,
  command = BUNDLE,
  launcher?: string[],
): ChildProcess {
  return spawnNode(
    [command],
    { HOST: '127.0.0.1', PORT: '0', TRUSTED_PROXIES: '1', ...settings },
    launcher,
  );
}

/** The built server in a process of its own, as an operator runs it. */
export class ServerProcess {
  readonly nobody: Client;
  private onCode?: (code: string) => void;

  private constructor(
    readonly child: ChildProcess,
    readonly url: string,
  ) {
    this.nobody = new Client(url);
    onLine(child, (line) => {
      const code = /^Sign-in code: (\d+)/.exec(line)?.[1];
      if (code) this.onCode?.(code);
    });
  }

  static async start(
    settings: Environment,
    command?: string,
    launcher?: string[],
  ): Promise<ServerProcess> {
    const child = spawnServer(settings, command, launcher);
    const [url] = await waitForLine(child, /(?<=is running at )\S+/);
    return new ServerProcess(child, url);
  }

  as(tokens: TokenPair): Client {
    return new Client(this.url, tokens);
  }

  signUpGuest(): Promise<TokenPair> {
    return succeeded(
      this.nobody.send<TokenPair>('POST', '/auth/guest', ONBOARDING, fromNewClient()),
    );
  }

  /** One at a time, since the console does not say whose code it prints. */
  async requestCode(email: string): Promise<string> {
    const printed = new Promise<string>((resolve) => (this.onCode = resolve));
    await succeeded(this.nobody.send('POST', '/auth/email/start', { email }, fromNewClient()));
    return printed;
  }

  async signUp(): Promise<TokenPair> {
    const email = `${randomUUID()}@example.com`;
    const guest = this.as(await this.signUpGuest());
    const code = await this.requestCode(email);
    return succeeded(guest.post<TokenPair>('/auth/email/verify', { email, code }));
  }

  stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    return endProcess(this.child, signal);
  }
}
