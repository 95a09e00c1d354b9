import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { LanguageModel, Prompt } from '../src/model/languageModel';

/** Keeps every reply on disk under a digest of its request, so that a stopped run resumes. */
export function withCache(model: LanguageModel, folder: string): LanguageModel {
  async function cached<Reply>(
    request: Omit<Prompt, 'messages'>,
    ask: () => Promise<Reply>,
  ): Promise<Reply> {
    const { signal, step, ...content } = request;
    const key = JSON.stringify([model.status().name, content]);
    const file = join(folder, `${createHash('sha256').update(key).digest('hex')}.json`);
    if (existsSync(file)) return JSON.parse(await readFile(file, 'utf8')) as Reply;

    const reply = await ask();
    const unfinished = `${file}.${process.pid}`;
    await mkdir(folder, { recursive: true });
    await writeFile(unfinished, JSON.stringify(reply));
    await rename(unfinished, file);
    return reply;
  }
  const { embed } = model;
  return {
    ...model,
    embed: embed && ((request) => cached(request, () => embed(request))),
    write: (request) => cached(request, () => model.write(request)),
    odds: (request) => cached(request, () => model.odds(request)),
  };
}
