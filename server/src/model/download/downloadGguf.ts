import { createReadStream } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { resolveModelFile } from 'node-llama-cpp';
import * as z from 'zod';
import { hubUrl } from '../pack/hub';
import type { OnProgress } from './runDownload';

const MAGIC = 'GGUF';
const TAGGED_ADDRESS = /^hf:(?:\/\/)?([\w.-]+\/[\w.-]+)(?::(\w+))?$/;
const USUAL_QUANTISATION = 'Q4_K_M';

const repositorySchema = z.object({ siblings: z.array(z.object({ rfilename: z.string() })) });

async function findInRepository(repository: string, tag: string): Promise<string | undefined> {
  const response = await fetch(hubUrl(`api/models/${repository}`));
  const files = repositorySchema.safeParse(await response.json().catch(() => null)).data?.siblings;
  const wanted = new RegExp(String.raw`(?:^|[./-])${tag}(?:-00001-of-\d+)?\.gguf$`, 'i');
  return files?.find(({ rfilename }) => wanted.test(rfilename) && !rfilename.includes('mmproj'))
    ?.rfilename;
}

/**
 * node-llama-cpp looks `hf:owner/name:Q4_K_M` up on a route that mirrors lack, so the file is found
 * in the repository's list. The answer is kept, so that the next start needs no network.
 */
async function toFileAddress(source: string, folder: string): Promise<string> {
  const [, repository, tag = USUAL_QUANTISATION] = TAGGED_ADDRESS.exec(source) ?? [];
  if (!repository) return source;
  const note = join(folder, `${repository.replace('/', '_')}.${tag}.address`);
  const known = await readFile(note, 'utf8').catch(() => '');
  if (known) return known;
  const file = await findInRepository(repository, tag);
  // A private repository shows no list, and the library knows the user's token.
  if (!file) return source;
  const address = `hf:${repository}/${file}`;
  await writeFile(note, address);
  return address;
}

/** Deletes whatever else was saved as the model, so that it is fetched again. */
async function keepIfGguf(file: string): Promise<boolean> {
  const isGguf = (await text(createReadStream(file, { end: MAGIC.length - 1 }))) === MAGIC;
  if (!isGguf) await rm(file);
  return isGguf;
}

export async function downloadGguf(
  source: string,
  directory: string,
  onProgress: OnProgress,
): Promise<string> {
  const cached = await resolveModelFile(source, { directory, download: false }).catch(() => null);
  if (cached && (await keepIfGguf(cached))) return cached;

  let arrived = 0;
  const file = await resolveModelFile(await toFileAddress(source, directory), {
    directory,
    cli: false,
    onProgress({ downloadedSize, totalSize }) {
      if (downloadedSize !== arrived && totalSize > 0) onProgress(downloadedSize, totalSize);
      arrived = downloadedSize;
    },
  });
  if (await keepIfGguf(file)) return file;
  throw new Error("What arrived is not a GGUF file, but perhaps a proxy's or a portal's web page");
}
