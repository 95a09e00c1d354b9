import { cleanText } from '@couple-verdict/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import * as z from 'zod';
import { ask } from './ask';
import type { ModelRequest } from './languageModel';
import { settleOdds } from './odds';
import { readFinishedFields, readObject } from './readReply';
import { createScriptedModel } from './scriptedModel';

const question = {
  step: 'write',
  messages: [{ role: 'user' as const, content: 'He hid my passport.' }],
  schema: z.object({ headline: z.string().min(1).max(40) }),
  maxTokens: 100,
  temperature: 0,
};
const GOOD = '{"headline":"Late again"}';

function replying(...replies: unknown[]) {
  const requests: ModelRequest[] = [];
  const model = createScriptedModel({ write: () => replies[requests.length - 1] ?? replies[0] });
  model.onRequest((request) => requests.push(request));
  return { model, requests };
}

describe('reading a reply', () => {
  test.each([
    `\`\`\`json\n${GOOD}\n\`\`\``,
    `<think>{"headline":"wrong"}</think>\n${GOOD}`,
    `Maybe {"headline":"wrong"}?</think>\`\`\`\n${GOOD}\`\`\``,
    `Here it is: ${GOOD} Anything else {at all}?`,
    '{"headline":" Late\\u0000 again "}',
  ])('finds the answer in %j', async (reply) => {
    const { model, requests } = replying(reply);
    expect((await ask(model, question)).value).toEqual({ headline: 'Late again' });
    expect(requests).toHaveLength(1);
  });

  test('a reply is whole only at its last character, and finished fields never change', () => {
    const awkward = fc.constantFrom('"', '\\', '{', '}', ']', ',', '</think>', '```', '밥', '😀');
    const text = fc.string({ unit: awkward }).map(cleanText);
    const object = fc.record({
      a: text,
      b: fc.array(fc.record({ c: text })),
      d: fc.nat(),
      e: text,
    });
    fc.assert(
      fc.property(object, fc.constantFrom(0, 2), (value, indent) => {
        const json = JSON.stringify(value, null, indent);
        expect(readObject(json)).toEqual(value);
        for (let end = 0; end < json.length; end++) {
          expect(readObject(json.slice(0, end))).toBeNull();
          expect(value).toMatchObject(readFinishedFields(json.slice(0, end)));
        }
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  test.each([
    ['He came an hour late. She had already ea', 'He came an hour late.'],
    ['He came an hour late to the dinner, unfo', 'He came an hour late to the dinner…'],
    ['He came an hour late. She ate all of it.', 'He came an hour late. She ate all of it.'],
    ['He came an hour late. She ate', 'He came an hour late. She ate'],
  ])('a string of at most 40 characters, %j, reads %j', async (headline, tidy) => {
    expect((await ask(replying({ headline }).model, question)).value.headline).toBe(tidy);
  });
});

describe('an invalid reply', () => {
  test('is retried with the reason, after the same prompt', async () => {
    const { model, requests } = replying({ headline: '迟到' }, { headline: '지각' });
    const check = ({ headline }) => (/[가-힣]/.test(headline) ? null : 'Write in Korean.');
    expect((await ask(model, { ...question, check })).value.headline).toBe('지각');
    expect(requests[1].messages).toEqual([
      { role: 'user', content: expect.stringMatching(/^He hid my passport\..*Write in Korean/s) },
    ]);
  });

  test.each([
    '{"headline":"passport"',
    '{"headline":"passport","more":[',
    '<think>{"headline":"passport"}',
    '{"passport":1}',
    `{"headline":"${'The passport. '.repeat(9)}"}`,
    '{"headline":"\\u200b"}',
    '',
  ])('%j fails after one retry, with none of its text in the error', async (reply) => {
    const { model, requests } = replying(reply);
    await expect(ask(model, question)).rejects.toMatchObject({
      failure: 'modelFailed',
      message: expect.not.stringContaining('passport'),
    });
    expect(requests).toHaveLength(2);
  });

  test('takes back the fields that it streamed', async () => {
    const order = 'Call before you are late. '.repeat(4);
    const { model } = replying({ headline: 'Bad', order: 1 }, { headline: 'Good', order });
    const seen: unknown[] = [];
    const schema = question.schema.extend({ order: z.string() });
    await ask(model, { ...question, schema, onPartial: (fields) => seen.push(fields) });
    expect(seen.slice(-3)).toEqual([
      {},
      { headline: 'Good' },
      { headline: 'Good', order: order.trim() },
    ]);
  });
});

describe('odds', () => {
  test('are certain where the engine gives none', async () => {
    const schema = z.object({ harm: z.array(z.enum(['0', '1'])) });
    const { model } = replying({ harm: ['1', '0'] });
    const { odds } = await ask(model, { ...question, schema, graded: true });
    expect(odds).toEqual([
      { 0: 0, 1: 1 },
      { 0: 1, 1: 0 },
    ]);
  });

  test('stay with their keys, whatever the order and whatever else is a digit', () => {
    const grade = { enum: ['0', '1'] };
    const schema = { properties: { a: grade, note: { type: 'string' }, b: grade } };
    const given = [{ 0: 1, 1: 3, 9: 4 }, { 7: 1 }, { 0: 1, 1: 1 }];
    expect(settleOdds({ b: '1', note: '7', a: '0' }, schema, given)).toEqual([
      { 0: 0.5, 1: 0.5 },
      { 0: 0.25, 1: 0.75 },
    ]);
  });
});

test('a held reply waits for its release, or ends on an abort with no retry', async () => {
  const { model, requests } = replying(GOOD);
  const release = model.hold('write');
  const stop = new AbortController();
  const aborted = ask(model, { ...question, signal: stop.signal });
  const held = ask(model, question);
  await expect.poll(() => requests.length).toBe(2);
  stop.abort(new Error('deleted'));
  await expect(aborted).rejects.toThrow('deleted');
  release();
  expect((await held).value.headline).toBe('Late again');
  expect(requests).toHaveLength(2);
});
