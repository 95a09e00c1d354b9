import { existsSync } from 'node:fs';
import { access, mkdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import envPaths from 'env-paths';
import lockfile from 'proper-lockfile';
import { recipeFor } from '../pack/recipes';
import { publicName, type Terminal } from '../settings';
import { runDownload, type OnProgress } from './runDownload';

export interface DownloadSettings {
  folder?: string;
  /** Left alone, a download would wait on a dead connection in silence for many minutes. */
  stallMs?: number;
  /** In place of the recipe's own. */
  sha256?: string;
}

interface Watchers {
  terminal: Terminal;
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

const CACHE_FOLDER = join(envPaths('couple-verdict', { suffix: '' }).cache, 'models');
const STALL_MS = 60_000;
const LOCK_POLL_MS = 500;
const PERCENT_BETWEEN_LINES = 5;

export function isAddress(source: string): boolean {
  return /^(?:hf|https?):/.test(source);
}

/** A packed model has its file's name, so it keeps that name when another server loads the file. */
export function modelName(source: string): string {
  return publicName(recipeFor(source)?.fileName ?? source);
}

function reportProgress(name: string, folder: string, watchers: Watchers): OnProgress {
  let nextPercent = 0;
  return (done, total) => {
    const fraction = Math.min(1, done / total);
    watchers.onProgress(fraction);
    const percent = Math.floor(fraction * 100);
    if (percent < nextPercent) return;
    const size = `${Math.ceil(total / 1e6)} MB`;
    watchers.terminal(
      nextPercent === 0
        ? `Downloading the model ${name} (${size}) to ${folder}`
        : `Downloaded ${percent}% of ${size}`,
    );
    nextPercent = percent - (percent % PERCENT_BETWEEN_LINES) + PERCENT_BETWEEN_LINES;
  };
}

/** Servers on one machine share the cache, so they take turns at a file. */
async function whileLocked(
  path: string,
  { signal }: Watchers,
  work: (signal: AbortSignal) => Promise<unknown>,
): Promise<void> {
  const lost = new AbortController();
  const tryLock = (): Promise<(() => Promise<void>) | null> =>
    lockfile
      .lock(path, { realpath: false, onCompromised: (error) => lost.abort(error) })
      .catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ELOCKED') return null;
        throw error;
      });
  let release;
  while (!(release = await tryLock())) await sleep(LOCK_POLL_MS, undefined, { signal });
  try {
    await work(AbortSignal.any([signal, lost.signal]));
  } finally {
    if (!lost.signal.aborted) await release();
  }
}

/** The path of the model's file, which is downloaded first unless it is local or in the cache. */
export async function findModelFile(
  source: string,
  { folder = CACHE_FOLDER, stallMs = STALL_MS, sha256 }: DownloadSettings,
  watchers: Watchers,
): Promise<string> {
  if (!isAddress(source)) {
    await access(source);
    return resolve(source);
  }
  const onProgress = reportProgress(modelName(source), folder, watchers);
  const download = (signal: AbortSignal): Promise<string> =>
    runDownload({ source, folder, sha256 }, { signal, stallMs, onProgress });
  await mkdir(folder, { recursive: true });
  const recipe = recipeFor(source);
  if (!recipe) return download(watchers.signal);

  const packed = join(folder, recipe.fileName);
  if (existsSync(packed)) return packed;
  await whileLocked(packed, watchers, async (signal) => existsSync(packed) || download(signal));
  return packed;
}
