import { spawn } from 'node:child_process';
import { once } from 'node:events';

export interface StandIn {
  url: string;
  stop: () => Promise<void>;
}

const ENTRY_POINTS = {
  built: ['server/dist/standIn.js'],
  source: ['--import', 'tsx', 'server/src/cli/standIn/main.ts'],
};

/** Starts the stand-in on a free port. Browser journeys and the app's screen tests both use it. */
export async function startStandIn(
  repositoryRoot: string,
  entryPoint: keyof typeof ENTRY_POINTS,
  settings: Record<string, string> = {},
): Promise<StandIn> {
  const child = spawn(process.execPath, ENTRY_POINTS[entryPoint], {
    cwd: repositoryRoot,
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: undefined,
      LOG_LEVEL: 'error',
      ...settings,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'exit');
  process.once('exit', () => child.kill());

  const url = await new Promise<string>((resolve, reject) => {
    let output = '';
    const read = (chunk: Buffer): void => {
      output += chunk.toString();
      const address = /http:\/\/127\.0\.0\.1:\d+(?=\D)/.exec(output);
      if (address) resolve(address[0]);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    exited.then(() => reject(new Error(`The stand-in did not start:\n${output}`)), reject);
  });

  return {
    url,
    stop: async () => {
      child.kill();
      await exited;
    },
  };
}
