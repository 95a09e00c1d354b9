import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { TINY_CONTEXT, tinyGguf } from '../../testing/tinyGguf';
import { about } from '../questions';
import { loadEngine } from './engine';

const folder = await mkdtemp(join(tmpdir(), 'couple-verdict-'));
const file = join(folder, 'tiny.gguf');
await writeFile(file, tinyGguf());
const engine = await loadEngine(file, { threads: 1, concurrency: 1 }, new AbortController().signal);

afterAll(async () => {
  await engine.close();
  await rm(folder, { recursive: true });
});

const STORY = 'He promised me a lift, and slept. '.repeat(20);
const line = {
  step: 'write',
  messages: about(STORY, 'Why?'),
  opening: 'He',
  maxTokens: 12,
  temperature: 1,
  seed: 1,
  until: 'line' as const,
};
const choice = (question: string, options = ['Yes', 'No'], story = STORY) => ({
  step: 'weigh',
  messages: about(story, question),
  options,
});

test('odds add to 1, and do not depend on the order of the options', async () => {
  const { odds } = await engine.odds(choice('Who?', ['A', 'B', 'C']));
  expect(odds[0] + odds[1] + odds[2]).toBeCloseTo(1, 9);
  expect(new Set(odds).size).toBe(3);
  const reversed = await engine.odds(choice('Who?', ['C', 'B', 'A']));
  expect(reversed.odds.toReversed()).toEqual(odds.map((value) => expect.closeTo(value, 3)));
});

test('options that begin alike are refused', async () => {
  await expect(engine.odds(choice('Who?', ['No', 'Now']))).rejects.toThrow('the same token');
});

test('a story is read once for all the questions about it', async () => {
  const story = `Anew. ${STORY}`;
  expect((await engine.odds(choice('One?', undefined, story))).tokensIn).toBeGreaterThan(680);
  expect((await engine.odds(choice('Two?', undefined, story))).tokensIn).toBeLessThan(50);
  expect((await engine.write({ ...line, messages: about(story, 'Why?') })).tokensIn).toBeLessThan(
    50,
  );
});

test('a line follows its seed, and a space after the opening changes nothing', async () => {
  const { text } = await engine.write(line);
  expect((await engine.write({ ...line, seed: 2 })).text).not.toBe(text);
  expect((await engine.write(line)).text).toBe(text);
  expect((await engine.write({ ...line, opening: 'He ' })).text).toBe(text.trimStart());
});

test('a line that meets the token limit is incomplete', async () => {
  expect(await engine.write({ ...line, maxTokens: 1 })).toMatchObject({ complete: false });
});

test('the start of a prompt is never dropped to make room', async () => {
  const tooLong = engine.odds(choice('Why?', undefined, 'a'.repeat(TINY_CONTEXT)));
  await expect(tooLong).rejects.toMatchObject({ failure: 'modelFailed' });
});
