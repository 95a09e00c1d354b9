import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { startFakeHub, type FakeHub } from '../../testing/fakeHub';
import { tinyGguf } from '../../testing/tinyGguf';
import { about } from '../questions';
import { createEmbeddedModel } from './embeddedModel';

const GGUF = tinyGguf();
const ADDRESS = 'hf:example/Tiny-GGUF:Q4_K_M';
const question = { step: 'test', messages: about('He slept.', 'Who?'), options: ['A', 'B'] };
const UNAVAILABLE = { failure: 'judgeUnavailable' };

let folder: string;
let hub: FakeHub;

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'couple-verdict-'));
  hub = await startFakeHub({ 'tiny-q4_k_m.gguf': GGUF });
  vi.stubEnv('MODEL_ENDPOINT', hub.url);
  onTestFinished(() => hub.close().then(() => rm(folder, { recursive: true, maxRetries: 3 })));
});

function start(source: string, concurrency = 1) {
  const lines: string[] = [];
  const settings = { model: source, threads: 1, concurrency };
  const model = createEmbeddedModel(settings, (line) => lines.push(line), { folder });
  onTestFinished(model.close);
  return { model, lines };
}

test('says once why a download was refused, and recovers', async () => {
  hub.intercept = () => 403;
  const { model, lines } = start(ADDRESS);
  await expect(model.ready()).rejects.toMatchObject(UNAVAILABLE);
  await expect(model.odds(question)).rejects.toMatchObject(UNAVAILABLE);
  expect(model.status().state).toBe('unavailable');
  expect(lines).toEqual([expect.stringMatching(/could not be downloaded.*403.*LLM_MODEL/)]);
  hub.intercept = () => undefined;
  expect((await model.odds(question)).odds).toHaveLength(2);
  expect(model.status()).toMatchObject({ state: 'ready', progress: null, outside: false });
  expect(lines.at(-1)).toBe('The judge is ready: example/Tiny-GGUF:Q4_K_M');
});

test('shows progress, and closes quietly in the middle of a download', async () => {
  hub.intercept = () => 'stall';
  const { model, lines } = start(ADDRESS);
  await expect.poll(() => model.status().progress, { timeout: 50_000 }).toBeGreaterThan(0);
  expect(model.status().state).toBe('loading');
  await model.close();
  expect(lines).toEqual([expect.stringMatching(/^Downloading/)]);
});

test.each([
  ['missing', 'could not be found'],
  ['broken', 'could not be loaded'],
])('a %s file %s', async (name, problem) => {
  await writeFile(join(folder, 'broken.gguf'), GGUF.subarray(0, GGUF.length / 2));
  const { model, lines } = start(join(folder, `${name}.gguf`));
  await expect(model.ready()).rejects.toMatchObject(UNAVAILABLE);
  expect(model.status()).toMatchObject({ state: 'unavailable', name });
  expect(lines).toEqual([expect.stringContaining(problem)]);
});

test.each([1, 2])(
  '%i at a time, requests queue, and an aborted one makes way',
  async (concurrency) => {
    await writeFile(join(folder, 'tiny.gguf'), GGUF);
    const { model } = start(join(folder, 'tiny.gguf'), concurrency);
    const { odds } = await model.odds(question);
    const stop = new AbortController();
    const long = about('He slept. '.repeat(150), 'Who?');
    const aborted = model.odds({ ...question, messages: long, signal: stop.signal });
    const others = Promise.all([1, 2, 3].map(() => model.odds(question)));
    setImmediate(() => stop.abort(new Error('deleted')));
    await expect(aborted).rejects.toThrow('deleted');
    const same = { odds: odds.map((value) => expect.closeTo(value, 5)) };
    expect(await others).toMatchObject([same, same, same]);
  },
);
