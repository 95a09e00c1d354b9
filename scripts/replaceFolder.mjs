import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** Fills a draft and swaps it in whole, since a running server may be serving the old folder. */
export async function replaceFolder(folder, fill) {
  const cache = join(dirname(folder), '.cache');
  mkdirSync(cache, { recursive: true });
  const bench = mkdtempSync(join(cache, 'build-'));
  const draft = join(bench, 'new');
  try {
    mkdirSync(draft);
    await fill(draft);
    if (existsSync(folder)) renameSync(folder, join(bench, 'old'));
    renameSync(draft, folder);
  } finally {
    rmSync(bench, { recursive: true, force: true });
  }
}
