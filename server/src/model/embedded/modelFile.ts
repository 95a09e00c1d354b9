import { join, resolve } from 'node:path';
import envPaths from 'env-paths';
import { abortable } from '../abortable';
import { publicName, type Terminal } from '../settings';

export interface DownloadSettings {
  folder?: string;
  /** Left alone, the downloader would retry a dead connection in silence for many minutes. */
  stallMs?: number;
}

interface Watchers {
  terminal: Terminal;
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

const CACHE_FOLDER = join(envPaths('couple-verdict', { suffix: '' }).cache, 'models');
const STALL_MS = 60_000;
const PERCENT_BETWEEN_LINES = 5;

export function isAddress(source: string): boolean {
  return /^(?:hf|https?):/.test(source);
}

/** The path of the model's file, which is downloaded first unless it is local or in the cache. */
export async function findModelFile(
  source: string,
  { folder = CACHE_FOLDER, stallMs = STALL_MS }: DownloadSettings,
  watchers: Watchers,
): Promise<string> {
  const { resolveModelFile } = await import('node-llama-cpp');
  const stall = new AbortController();
  const timer = setTimeout(() => stall.abort(new Error('No more data arrived')), stallMs);
  const signal = AbortSignal.any([watchers.signal, stall.signal]);
  let arrived = 0;
  let nextPercent = 0;

  const file = resolveModelFile(isAddress(source) ? source : resolve(source), {
    directory: folder,
    cli: false,
    signal,
    // The next try resumes the download.
    deleteTempFileOnCancel: false,
    onProgress({ downloadedSize, totalSize }) {
      if (downloadedSize === arrived || totalSize === 0 || signal.aborted) return;
      arrived = downloadedSize;
      timer.refresh();
      const fraction = Math.min(1, downloadedSize / totalSize);
      watchers.onProgress(fraction);
      const percent = Math.floor(fraction * 100);
      if (percent < nextPercent) return;
      const size = `${Math.ceil(totalSize / 1e6)} MB`;
      watchers.terminal(
        nextPercent === 0
          ? `Downloading the judge's model, ${publicName(source)} (${size}), to ${folder}`
          : `Downloaded ${percent}% of ${size}`,
      );
      nextPercent = percent - (percent % PERCENT_BETWEEN_LINES) + PERCENT_BETWEEN_LINES;
    },
  });
  return abortable(file, signal).finally(() => clearTimeout(timer));
}
