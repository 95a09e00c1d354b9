import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { open, rename, rm, stat, statfs, truncate } from 'node:fs/promises';
import { dirname } from 'node:path';
import { hubReader } from './hub';
import { listPieces, type Piece } from './pieces';
import type { Recipe } from './recipe';

export interface PackWatchers {
  /** In bytes of the makers' files. */
  onProgress(done: number, total: number): void;
  /** A sign of life between steps of progress. */
  onData(): void;
}

const PIECES_AT_ONCE = 4;

const total = (pieces: Piece[], size: 'bytes' | 'sourceBytes'): number =>
  pieces.reduce((sum, piece) => sum + piece[size], 0);

/** Keeps the whole pieces that an earlier try wrote, and says how many they are. */
async function keepWholePieces(path: string, pieces: Piece[]): Promise<number> {
  const { size } = await stat(path);
  let end = 0;
  const kept = pieces.filter(({ bytes }) => (end += bytes) <= size);
  await truncate(path, total(kept, 'bytes'));
  return kept.length;
}

/** The database may share the disk, so it is not filled to find out. */
async function requireSpace(folder: string, bytes: number): Promise<void> {
  const { bavail, bsize } = await statfs(folder);
  const lacking = bytes - bavail * bsize;
  if (lacking > 0) throw new Error(`${folder} needs ${Math.ceil(lacking / 1e6)} MB more space`);
}

/** In order, while the next few are already on their way. */
async function* makeAll(pieces: Piece[]): AsyncIterable<{ piece: Piece; bytes: Buffer }> {
  function begin(piece: Piece): Promise<Buffer> {
    const making = piece.make();
    // A failure is thrown when the piece's turn comes.
    making.catch(() => undefined);
    return making;
  }
  const begun = pieces.slice(0, PIECES_AT_ONCE).map(begin);
  for (const [index, piece] of pieces.entries()) {
    yield { piece, bytes: await (begun.shift() as Promise<Buffer>) };
    const next = pieces[index + PIECES_AT_ONCE];
    if (next) begun.push(begin(next));
  }
}

async function sha256Of(path: string, onData: () => void): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path, { highWaterMark: 2 ** 20 })) {
    hash.update(chunk);
    onData();
  }
  return hash.digest('hex');
}

/** Writes the recipe's model to `path`, where it appears only once it is whole and checked. */
export async function pack(recipe: Recipe, path: string, watchers: PackWatchers): Promise<void> {
  const pieces = await listPieces(recipe, hubReader(recipe.repository, watchers.onData));
  const unfinished = `${path}.part`;
  const file = await open(unfinished, 'a');
  try {
    const missing = pieces.slice(await keepWholePieces(unfinished, pieces));
    await requireSpace(dirname(path), total(missing, 'bytes'));
    const whole = total(pieces, 'sourceBytes');
    let done = whole - total(missing, 'sourceBytes');
    watchers.onProgress(done, whole);
    for await (const { piece, bytes } of makeAll(missing)) {
      await file.appendFile(bytes);
      watchers.onProgress((done += piece.sourceBytes), whole);
    }
    await file.sync();
  } finally {
    await file.close();
  }

  if ((await sha256Of(unfinished, watchers.onData)) !== recipe.sha256) {
    await rm(unfinished);
    throw new Error('Its checksum is wrong: it was damaged on the way, or the hub has other files');
  }
  await rename(unfinished, path);
}
