import { createHash } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { startFakeHub, type FakeHub } from '../../testing/fakeHub';
import { tinyCheckpoint, tinyPacked } from '../../testing/tinyCheckpoint';
import { tinyGguf } from '../../testing/tinyGguf';
import { DEFAULT_MODEL } from '../settings';
import { findModelFile } from './modelFile';

const GGUF = tinyGguf();
const PACKED = await tinyPacked();
const sha256 = createHash('sha256').update(PACKED).digest('hex');
const MIDWAY = 700_000;

let folder: string;
let hub: FakeHub;
let lines: string[];

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'couple-verdict-'));
  const others = { 'mmproj-Q4_K_M.gguf': Buffer.from('no'), 'tiny-Q8_0.gguf': Buffer.from('no') };
  hub = await startFakeHub({ ...tinyCheckpoint(), ...others, 'tiny-Q4_K_M.gguf': GGUF });
  lines = [];
  vi.stubEnv('MODEL_ENDPOINT', hub.url);
  onTestFinished(() => hub.close().then(() => rm(folder, { recursive: true, maxRetries: 3 })));
});

async function fetchModel(source: string, stallMs?: number) {
  const watchers = {
    terminal: (line: string) => lines.push(line),
    onProgress: () => undefined,
    signal: new AbortController().signal,
  };
  return readFile(await findModelFile(source, { folder, sha256, stallMs }, watchers));
}

describe('the default model', () => {
  test('is packed once by two servers that start together, and then needs no network', async () => {
    const files = await Promise.all([fetchModel(DEFAULT_MODEL), fetchModel(DEFAULT_MODEL)]);
    expect(files.map((file) => file.equals(PACKED))).toEqual([true, true]);
    expect(lines.join('\n')).toMatch(
      /^Downloading the model SmolLM3-3B.*Downloaded 100% of 2 MB$/s,
    );
    expect(hub.requests.filter(({ file }) => file === 'config.json')).toHaveLength(1);
    expect(await readdir(folder)).toEqual(['SmolLM3-3B-Q4_0.gguf']);
    await hub.close();
    expect((await fetchModel(DEFAULT_MODEL)).equals(PACKED)).toBe(true);
  });

  test('resumes after a failure midway, even from half a piece', async () => {
    hub.intercept = ({ start }) => (start > MIDWAY ? 403 : undefined);
    await expect(fetchModel(DEFAULT_MODEL)).rejects.toThrow('The hub answered 403');
    await writeFile(join(folder, 'SmolLM3-3B-Q4_0.gguf.part'), 'torn', { flag: 'a' });
    hub.intercept = ({ start }) => (start > 140_000 && start < MIDWAY ? 403 : undefined);
    expect((await fetchModel(DEFAULT_MODEL)).equals(PACKED)).toBe(true);
  });

  test('rides out a dropped connection and a busy hub', async () => {
    const faults = ['die', 503, 429] as const;
    let next = 0;
    hub.intercept = ({ start }) => (start > MIDWAY ? faults[next++] : undefined);
    expect((await fetchModel(DEFAULT_MODEL)).equals(PACKED)).toBe(true);
  });

  test.each([
    ['page', 'A web page arrived'],
    ['damage', 'checksum is wrong'],
    ['noRanges', 'does not serve parts'],
    ['stall', 'No more data arrived'],
  ] as const)('names the cause of %s, and a later try succeeds', async (fault, cause) => {
    hub.intercept = ({ start }) => (start > MIDWAY ? fault : undefined);
    const stallMs = fault === 'stall' ? 500 : undefined;
    await expect(fetchModel(DEFAULT_MODEL, stallMs)).rejects.toThrow(cause);
    hub.intercept = () => undefined;
    expect((await fetchModel(DEFAULT_MODEL)).equals(PACKED)).toBe(true);
  });
});

describe('a GGUF file by address', () => {
  const ADDRESS = 'hf:example/Tiny-GGUF:Q4_K_M';
  const NAME_IN_1_0_0 = 'hf_example_Tiny.Q4_K_M.gguf';

  test('is found on a mirror with no manifests, and then needs no network', async () => {
    expect((await fetchModel(ADDRESS)).equals(GGUF)).toBe(true);
    await hub.close();
    expect((await fetchModel(ADDRESS)).equals(GGUF)).toBe(true);
  });

  test('that 1.0.0 downloaded is used as it is', async () => {
    await writeFile(join(folder, NAME_IN_1_0_0), GGUF);
    expect((await fetchModel(ADDRESS)).equals(GGUF)).toBe(true);
    expect(hub.requests).toEqual([]);
  });

  test('replaces a web page that 1.0.0 saved as the model', async () => {
    await writeFile(join(folder, NAME_IN_1_0_0), '<html>');
    expect((await fetchModel(ADDRESS)).equals(GGUF)).toBe(true);
  });

  test.each([
    ['page', /not a GGUF file/],
    ['die', /403|No more data/],
  ] as const)('fails on %s, and a later try succeeds', async (fault, cause) => {
    const url = `${hub.url}example/Tiny-GGUF/resolve/main/tiny-Q4_K_M.gguf`;
    hub.intercept = ({ start }) => (start > 0 ? 403 : fault);
    await expect(fetchModel(url, fault === 'die' ? 3000 : undefined)).rejects.toThrow(cause);
    hub.intercept = () => undefined;
    expect((await fetchModel(url)).equals(GGUF)).toBe(true);
  });
});
