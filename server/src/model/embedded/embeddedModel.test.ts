import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import * as z from 'zod';
import { tinyGguf } from '../../testing/tinyGguf';
import { ask } from '../ask';
import { createEmbeddedModel } from './embeddedModel';

const GGUF = tinyGguf();
const ADDRESS = 'hf:example/Tiny-GGUF:Q4_K_M';
const question = {
  step: 'test',
  messages: [{ role: 'user' as const, content: 'Who was late?' }],
  schema: z.object({ who: z.enum(['A', 'B']), minutes: z.int().min(1).max(90) }),
  maxTokens: 100,
  temperature: 0,
};

let folder: string;
let hub: { refusing: boolean; secondHalf: Promise<unknown> };

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'couple-verdict-'));
  hub = { refusing: false, secondHalf: Promise.resolve() };
  const server = createServer(async (request, response) => {
    if (hub.refusing) return response.writeHead(403).end();
    if (request.url!.includes('/manifests/')) {
      return response.end(JSON.stringify({ ggufFile: { rfilename: 'tiny.gguf' } }));
    }
    response.writeHead(200, { 'Content-Length': GGUF.length });
    if (request.method === 'HEAD') return response.end();
    response.write(GGUF.subarray(0, GGUF.length / 2));
    await hub.secondHalf;
    response.end(GGUF.subarray(GGUF.length / 2));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  vi.stubEnv('MODEL_ENDPOINT', `http://127.0.0.1:${server.address().port}/`);
  onTestFinished(async () => {
    server.close();
    server.closeAllConnections();
    await rm(folder, { recursive: true, maxRetries: 3 });
  });
});

function start(source: string, { concurrency = 1, stallMs = 60_000 } = {}) {
  const lines: string[] = [];
  const model = createEmbeddedModel(
    { model: source, threads: 1, concurrency },
    (line) => lines.push(line),
    { folder, stallMs },
  );
  onTestFinished(model.close);
  return { model, lines };
}

test('downloads with progress, and starts from the cache after that', async () => {
  let finish;
  hub.secondHalf = new Promise((resolve) => (finish = resolve));
  const { model, lines } = start(ADDRESS);
  const answer = ask(model, question);
  await expect.poll(() => model.status().progress, { timeout: 50_000 }).toBeGreaterThan(0);
  expect(model.status().state).toBe('loading');
  finish();
  expect(['A', 'B']).toContain((await answer).value.who);
  expect(model.status()).toMatchObject({ state: 'ready', progress: null, outside: false });
  expect(lines.join('\n')).toMatch(/^Downloading.*Downloaded 100%.*The judge is ready/s);

  hub.refusing = true;
  const second = start(ADDRESS);
  await second.model.ready();
  expect(second.lines).toEqual(['The judge is ready: example/Tiny-GGUF:Q4_K_M']);
});

test('says once why a download was refused, and recovers', async () => {
  hub.refusing = true;
  const { model, lines } = start(ADDRESS);
  await expect(model.ready()).rejects.toMatchObject({ failure: 'judgeUnavailable' });
  await expect(ask(model, question)).rejects.toMatchObject({ failure: 'judgeUnavailable' });
  expect(model.status().state).toBe('unavailable');
  expect(lines).toEqual([expect.stringMatching(/could not be downloaded.*403.*LLM_MODEL/)]);
  hub.refusing = false;
  await model.ready();
  expect(model.status().state).toBe('ready');
});

test('gives up on a download that stalls', async () => {
  hub.secondHalf = new Promise(() => undefined);
  const { model, lines } = start(ADDRESS, { stallMs: 300 });
  await expect(model.ready()).rejects.toMatchObject({ failure: 'judgeUnavailable' });
  expect(model.status()).toMatchObject({ state: 'unavailable', progress: null });
  expect(lines.at(-1)).toContain('No more data arrived');
});

test('closes quietly in the middle of a download', async () => {
  hub.secondHalf = new Promise(() => undefined);
  const { model, lines } = start(ADDRESS);
  await expect.poll(() => model.status().progress, { timeout: 50_000 }).toBeGreaterThan(0);
  await model.close();
  expect(lines.join()).not.toContain('unavailable');
});

test.each([
  ['missing', 'could not be found'],
  ['broken', 'could not be loaded'],
])('a %s file %s', async (name, problem) => {
  await writeFile(join(folder, 'broken.gguf'), GGUF.subarray(0, GGUF.length / 2));
  const { model, lines } = start(join(folder, `${name}.gguf`));
  await expect(model.ready()).rejects.toMatchObject({ failure: 'judgeUnavailable' });
  expect(model.status()).toMatchObject({ state: 'unavailable', name });
  expect(lines).toEqual([expect.stringContaining(problem)]);
});

test.each([1, 2])(
  '%i at a time, requests queue, and an aborted one makes way',
  async (concurrency) => {
    await writeFile(join(folder, 'tiny.gguf'), GGUF);
    const { model } = start(join(folder, 'tiny.gguf'), { concurrency });
    const { value } = await ask(model, question);
    const stop = new AbortController();
    const aborted = ask(model, {
      ...question,
      signal: stop.signal,
      onPartial: () => stop.abort(new Error('deleted')),
    });
    const others = Promise.all([1, 2, 3].map(() => ask(model, question)));
    await expect(aborted).rejects.toThrow('deleted');
    expect(await others).toMatchObject([{ value }, { value }, { value }]);
  },
);
