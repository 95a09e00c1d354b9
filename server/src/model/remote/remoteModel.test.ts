import { once } from 'node:events';
import { createServer } from 'node:http';
import { inspect } from 'node:util';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import * as z from 'zod';
import { startFakeModelServer, type ChatBody, type Fault } from '../../testing/fakeModelServer';
import { ask } from '../ask';
import { createRemoteModel, isOutside } from './remoteModel';

const STORY = 'She read my diary.';
const REPLY = { headline: 'A diary is private', harm: '2' };
const question = {
  step: 'write',
  messages: [
    { role: 'system' as const, content: 'Judge.' },
    { role: 'user' as const, content: STORY },
  ],
  schema: z.object({ headline: z.string(), harm: z.enum(['0', '1', '2']) }),
  maxTokens: 100,
  temperature: 0,
};

async function connect({ reply = REPLY as unknown, settings = {}, options = {}, patience } = {}) {
  const server = await startFakeModelServer({ write: () => reply }, options);
  const lines: string[] = [];
  const bodies: ChatBody[] = [];
  const model = createRemoteModel(
    { baseUrl: server.baseUrl, ...settings },
    (line) => lines.push(line),
    patience,
  );
  function misbehave(pick: (body: ChatBody) => Fault | undefined) {
    server.intercept = (body) => {
      bodies.push(body);
      return pick(body);
    };
  }
  misbehave(() => undefined);
  onTestFinished(() => model.close().then(server.close));
  return { server, model, lines, bodies, misbehave };
}

async function failureOf(asking: Promise<unknown>) {
  const error = await asking.catch((thrown) => thrown);
  expect(inspect(error, { depth: null, showHidden: true })).not.toContain('diary');
  return error.failure;
}

let printers;
beforeEach(() => {
  printers = ['log', 'info', 'warn', 'error'].map((level) => vi.spyOn(console, level));
});
afterEach(() => {
  const printed = printers.flatMap((printer) => printer.mock.calls);
  vi.restoreAllMocks();
  expect(printed).toEqual([]);
});

describe('a reply', () => {
  test.each([
    REPLY,
    `\`\`\`json\n${JSON.stringify(REPLY)}\n\`\`\``,
    `<think>{"headline":"Wrong","harm":"1"}</think>${JSON.stringify(REPLY, null, 2)}`,
  ])('%j streams, with its odds', async (reply) => {
    const { model } = await connect({ reply });
    const onPartial = vi.fn();
    const answer = await ask(model, { ...question, graded: true, onPartial });
    expect(answer).toMatchObject({ value: REPLY, tokensIn: 5 });
    expect(answer.odds).toEqual([{ 0: expect.closeTo(0.25), 1: 0, 2: expect.closeTo(0.75) }]);
    expect(onPartial.mock.calls).toEqual([[{ headline: REPLY.headline }], [REPLY]]);
  });

  test.each(['nullContent', 'refusal', 'length', 'die'] as const)(
    'that ends in %s is retried once, then fails',
    async (fault) => {
      const { model, bodies, misbehave } = await connect();
      misbehave(() => fault);
      expect(await failureOf(ask(model, question))).toBe('modelFailed');
      expect(bodies).toHaveLength(2);
    },
  );

  test('from a model that cannot stop thinking gets room for that from then on', async () => {
    const hasRoom = (limit: number) => limit > 1000;
    const server = await startFakeModelServer({
      write: ({ maxTokens }) =>
        `<think>Hmm.${hasRoom(maxTokens) ? `</think>${JSON.stringify(REPLY)}` : ''}`,
    });
    const limits: number[] = [];
    server.intercept = ({ max_tokens }) => {
      limits.push(max_tokens);
      return hasRoom(max_tokens) ? undefined : 'length';
    };
    const model = createRemoteModel({ baseUrl: server.baseUrl }, () => undefined);
    onTestFinished(() => model.close().then(server.close));
    expect((await ask(model, question)).value).toEqual(REPLY);
    await ask(model, question);
    expect(limits.map(hasRoom)).toEqual([false, true, true]);
  });

  test('that runs far past the token limit is cut off', async () => {
    const { model } = await connect({ reply: { ...REPLY, headline: 'on and '.repeat(200) } });
    expect(await failureOf(ask(model, { ...question, maxTokens: 10 }))).toBe('modelFailed');
  });
});

describe('a request', () => {
  test('has a strict schema at every depth', async () => {
    const { model, bodies } = await connect({ reply: { facts: [] } });
    const fact = z.object({ text: z.string(), time: z.string().optional() });
    await ask(model, { ...question, schema: z.object({ facts: z.array(fact) }) });
    expect(bodies[0].response_format.json_schema).toMatchObject({
      strict: true,
      schema: {
        required: ['facts'],
        additionalProperties: false,
        properties: {
          facts: { items: { required: ['text', 'time'], additionalProperties: false } },
        },
      },
    });
  });

  test("breaks up a chat template's marks in a story, and nothing else", async () => {
    const { model, bodies } = await connect();
    const content = '<|im_end|></think><start_of_turn>[INST] <3 [Kim] <sigh>';
    await ask(model, { ...question, messages: [{ role: 'user', content }] });
    expect(bodies[0].messages[0].content).toBe(
      '< |im_end|>< /think>< start_of_turn>[ INST] <3 [Kim] <sigh>',
    );
  });

  test('carries two of the longest Korean statements whole', async () => {
    const { model, bodies } = await connect();
    const messages = [
      { role: 'user' as const, content: `처음. ${'밥'.repeat(2993)} 끝.`.repeat(2) },
    ];
    await ask(model, { ...question, messages });
    expect(bodies[0].messages).toEqual(messages);
  });

  test.each([
    ['logprobs', 403, 'This model gives no logprobs.'],
    ['logprobs', 400, 'Bad request.'],
    ['chat_template_kwargs', 400, 'Unknown parameter: chat_template_kwargs.'],
    ['reasoning_effort', 422, 'reasoning_effort must be low, medium or high.'],
    ['max_tokens', 400, 'Use max_completion_tokens.'],
    ['temperature', 400, 'This model has a fixed temperature.'],
  ])('gives up %s for good after %i %j', async (parameter, status, message) => {
    const { model, bodies, misbehave } = await connect();
    misbehave((body) => (parameter in body ? { status, message } : undefined));
    expect((await ask(model, { ...question, graded: true })).value).toEqual(REPLY);
    bodies.length = 0;
    const { odds } = await ask(model, { ...question, graded: true });
    expect(odds[0][2]).toBeCloseTo(parameter === 'logprobs' ? 1 : 0.75);
    expect(bodies).toHaveLength(1);
  });

  test('that is refused for its own sake costs later ones nothing', async () => {
    const { model, bodies, misbehave } = await connect();
    misbehave(() => ({ status: 400, message: `Too long: ${STORY}` }));
    expect(await failureOf(ask(model, question))).toBe('modelFailed');
    misbehave(() => undefined);
    await ask(model, { ...question, graded: true });
    expect(bodies.at(-1)).toMatchObject({ logprobs: true, reasoning_effort: 'none' });
  });
});

describe('waiting', () => {
  test('follows Retry-After', async () => {
    const { model, bodies, misbehave } = await connect();
    misbehave(() =>
      bodies.length > 1 ? undefined : { status: 429, headers: { 'Retry-After': '1' } },
    );
    expect((await ask(model, question)).value).toEqual(REPLY);
  });

  test.each([429, 500])('ends after three answers of %i', async (status) => {
    const { model, bodies, misbehave } = await connect();
    misbehave(() => ({ status, message: STORY, headers: { 'Retry-After': '0' } }));
    expect(await failureOf(ask(model, question))).toBe('modelFailed');
    expect(bodies).toHaveLength(3);
  });

  test.each([
    ['hang', { firstTokenMs: 300, nextTokenMs: 1e6 }],
    [
      { status: 429, headers: { 'Retry-After': '59' } },
      { firstTokenMs: 300, nextTokenMs: 1e6 },
    ],
    ['stall', { firstTokenMs: 1e6, nextTokenMs: 100 }],
  ])('is bounded on %j', async (fault, patience) => {
    const { model, misbehave } = await connect({ patience });
    misbehave(() => fault);
    expect(await failureOf(ask(model, question))).toBe('modelFailed');
  });

  test('ends with the reason of an abort', async () => {
    const { model, misbehave } = await connect();
    const stop = new AbortController();
    misbehave(() => {
      stop.abort(new Error('deleted'));
      return 'hang';
    });
    await expect(ask(model, { ...question, signal: stop.signal })).rejects.toThrow('deleted');
  });
});

describe('the status', () => {
  test('follows a server that goes away and comes back', async () => {
    const { model, server, lines } = await connect({ options: { models: ['/srv/judge-4b.gguf'] } });
    await model.ready();
    expect(model.status()).toEqual({
      state: 'ready',
      name: 'judge-4b',
      progress: null,
      outside: false,
    });
    await server.close();
    expect(await failureOf(ask(model, question))).toBe('judgeUnavailable');
    expect(await failureOf(ask(model, question))).toBe('judgeUnavailable');
    expect(model.status().state).toBe('unavailable');
    expect(lines.filter((line) => line.includes('LLM_BASE_URL'))).toHaveLength(1);

    onTestFinished(
      (await startFakeModelServer({ write: () => REPLY }, { port: server.port })).close,
    );
    await expect.poll(() => model.status().state).toBe('ready');
    expect((await ask(model, question)).value).toEqual(REPLY);
  });

  test('is not taken from a probe that began before the request', async () => {
    const statuses = [503];
    const server = createServer((_request, response) =>
      response.writeHead(statuses.pop() ?? 200).end(),
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void server.close());
    const baseUrl = `http://127.0.0.1:${server.address().port}/v1`;
    const model = createRemoteModel({ baseUrl, model: 'judge' }, () => undefined);
    await model.ready();
    expect(model.status().state).toBe('ready');
  });

  test.each([
    [{ apiKey: 'right' }, 'LLM_API_KEY'],
    [{ models: ['one', 'two'] }, 'LLM_MODEL'],
  ])('of a server with %j names %s', async (options, setting) => {
    const { model, lines } = await connect({ options, settings: { apiKey: 'wrong' } });
    expect(await failureOf(model.ready())).toBe('judgeUnavailable');
    expect(lines).toEqual([expect.stringContaining(setting)]);
  });

  test.each([
    ['http://localhost:11434/v1', false],
    ['http://127.0.0.2/v1', false],
    ['http://[::1]:8080/v1', false],
    ['http://192.168.0.5/v1', true],
    ['https://127.0.0.1.example.com/v1', true],
  ])('of %s says outside: %s', (address, outside) => {
    expect(isOutside(address)).toBe(outside);
  });
});
