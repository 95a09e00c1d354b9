import { join } from 'node:path';
import { parentPort, workerData } from 'node:worker_threads';
import { pack } from '../pack/pack';
import { recipeFor } from '../pack/recipes';
import type { DownloadJob, DownloadNews } from './runDownload';

const MS_BETWEEN_SIGNS_OF_LIFE = 1000;

let toldAt = -Infinity;

function tell(news: DownloadNews): void {
  toldAt = performance.now();
  parentPort?.postMessage(news);
}

function onData(): void {
  if (performance.now() - toldAt > MS_BETWEEN_SIGNS_OF_LIFE) tell({ kind: 'alive' });
}

const onProgress = (done: number, total: number): void => tell({ kind: 'progress', done, total });

async function download({ source, folder, sha256 }: DownloadJob): Promise<string> {
  const recipe = recipeFor(source);
  if (!recipe) {
    const { downloadGguf } = await import('./downloadGguf');
    onData();
    return downloadGguf(source, folder, onProgress);
  }
  onData();
  const file = join(folder, recipe.fileName);
  await pack({ ...recipe, sha256: sha256 ?? recipe.sha256 }, file, { onProgress, onData });
  return file;
}

/** Fetch says only "fetch failed", and keeps the reason in `cause`. */
function describe(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const message = error.message || String((error as NodeJS.ErrnoException).code);
  return error.cause ? `${message}: ${describe(error.cause)}` : message;
}

download(workerData as DownloadJob).then(
  (file) => tell({ kind: 'finished', file }),
  (error: unknown) => tell({ kind: 'failed', cause: describe(error) }),
);
