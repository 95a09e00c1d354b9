import { startThread } from '../../platform/threads';
import { abortable } from '../abortable';

export interface DownloadJob {
  source: string;
  folder: string;
  sha256: string | undefined;
}

export type DownloadNews =
  | { kind: 'alive' }
  | { kind: 'progress'; done: number; total: number }
  | { kind: 'finished'; file: string }
  | { kind: 'failed'; cause: string };

/** In bytes. */
export type OnProgress = (done: number, total: number) => void;

/** In a thread of its own, packing leaves the server free, and a downloader's crash ends only it. */
export async function runDownload(
  job: DownloadJob,
  { signal, stallMs, onProgress }: { signal: AbortSignal; stallMs: number; onProgress: OnProgress },
): Promise<string> {
  const worker = startThread('downloadWorker', import.meta.url, job);
  let stall: NodeJS.Timeout | undefined;
  const file = new Promise<string>((resolve, reject) => {
    worker.on('error', reject);
    worker.on('exit', () => reject(new Error('The download stopped')));
    worker.on('message', (news: DownloadNews) => {
      clearTimeout(stall);
      stall = setTimeout(() => reject(new Error('No more data arrived')), stallMs);
      if (news.kind === 'progress') onProgress(news.done, news.total);
      if (news.kind === 'finished') resolve(news.file);
      if (news.kind === 'failed') reject(new Error(news.cause));
    });
  });
  try {
    return await abortable(file, signal);
  } finally {
    worker.removeAllListeners('message');
    clearTimeout(stall);
    await worker.terminate();
  }
}
