import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const LINES_SHOWN = 20;

/** Hears both output streams for as long as the process lives, so that no pipe fills up. */
export function onLine(child: ChildProcess, listener: (line: string) => void): void {
  for (const input of [child.stdout, child.stderr]) {
    if (input) createInterface({ input }).on('line', listener);
  }
}

/** Rejects, with the last lines, if the process ends without printing a match. */
export function waitForLine(child: ChildProcess, pattern: RegExp): Promise<RegExpExecArray> {
  return new Promise((resolve, reject) => {
    const latest: string[] = [];
    onLine(child, (line) => {
      const match = pattern.exec(line);
      if (match) resolve(match);
      if (latest.push(line) > LINES_SHOWN) latest.shift();
    });
    child.on('error', reject);
    child.on('close', () => reject(new Error(`${child.spawnfile} ended:\n${latest.join('\n')}`)));
  });
}

/** The exit code, which is null when the signal itself ended the process. */
export async function endProcess(
  child: ChildProcess,
  signal: NodeJS.Signals,
): Promise<number | null> {
  if (child.kill(signal)) await once(child, 'exit');
  return child.exitCode;
}
