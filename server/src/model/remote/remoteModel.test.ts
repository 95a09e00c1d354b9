import { once } from 'node:events';
import { createServer } from 'node:http';
import { inspect } from 'node:util';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import type { ChatBody } from '../../testing/fakeModelReplies';
import { startFakeModelServer, type Fault } from '../../testing/fakeModelServer';
import { about, leanToYes } from '../questions';
import { createRemoteModel } from './remoteModel';
import { isOutside } from './serverWatch';

const STORY = 'She read my diary.';
const REPLY = ' was wrong to read it.';
const WHOLE = { text: REPLY, complete: true };
const line = {
  step: 'write',
  messages: about(STORY, 'Who was wrong?'),
  opening: 'Your wife',
  maxTokens: 40,
  temperature: 0,
  seed: 7,
  until: 'sentence' as const,
};
const choice = { step: 'weigh', messages: about(STORY, 'Was she wrong?'), options: ['Yes', 'No'] };
const near = (...odds: number[]) => odds.map((value) => expect.closeTo(value));

async function connect({ script = {}, settings = {}, options = {}, patience } = {}) {
  const server = await startFakeModelServer(
    { write: () => REPLY, weigh: () => [3, 1], ...script },
    options,
  );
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

describe('a line', () => {
  test.each([undefined, 'eos', 'noReason', 'bareUsage'] as const)(
    'is whole when the stream ends with %s',
    async (ending) => {
      const { model, misbehave } = await connect();
      misbehave(() => ending);
      expect(await model.write(line)).toMatchObject({ ...WHOLE, tokensOut: 4 });
    },
  );

  test.each(['nullContent', 'refusal', 'length', 'die'] as const)(
    'that ends in %s is incomplete',
    async (fault) => {
      const { model, misbehave } = await connect();
      misbehave(() => fault);
      expect((await model.write(line)).complete).toBe(false);
      expect((await model.write({ ...line, opening: '' })).complete).toBe(false);
    },
  );

  test('is continued by llama.cpp from the prompt as it stands', async () => {
    const script = { write: () => `${REPLY} ${'And so on. '.repeat(9)}` };
    const { model, bodies } = await connect({ script, options: { owner: 'llamacpp' } });
    expect(await model.write(line)).toMatchObject(WHOLE);
    expect(bodies[0].messages).toEqual([
      ...line.messages,
      { role: 'assistant', content: 'Your wife' },
    ]);
  });

  test.each([
    [`Your wife’s act${REPLY} She knew.`, true],
    [`"your wife's act${REPLY}"`, true],
    [`<think>Your wife's act is fine. Or?</think>\n\nYour wife's act${REPLY}`, true],
    [`Your own act${REPLY}`, false],
  ])('%j keeps to its opening: %s', async (reply, complete) => {
    const { model, misbehave } = await connect({ script: { write: () => reply } });
    // Hides the opening from the server, which would repeat it faithfully.
    misbehave((body) => void body.messages.pop());
    expect(await model.write({ ...line, opening: "Your wife's act" })).toMatchObject(
      complete ? WHOLE : { text: '', complete },
    );
  });

  test('from a model that cannot stop thinking gets room for that from then on', async () => {
    const hasRoom = (limit: number) => limit > 1000;
    const write = ({ maxTokens }) => `<think>Hmm.${hasRoom(maxTokens) ? '</think>She was.' : ''}`;
    const { model, bodies, misbehave } = await connect({ script: { write } });
    misbehave(({ max_tokens }) => (hasRoom(max_tokens) ? undefined : 'length'));
    expect(await model.write({ ...line, opening: '' })).toMatchObject({
      text: 'She was.',
      complete: true,
    });
    expect((await model.odds(choice)).odds).toEqual(near(0.75, 0.25));
    expect(bodies.map(({ max_tokens }) => hasRoom(max_tokens))).toEqual([false, true, true]);
  });

  test('that runs far past the token limit is cut off', async () => {
    const { model } = await connect({ script: { write: () => ' on and'.repeat(500) } });
    expect((await model.write(line)).complete).toBe(false);
  });
});

describe('odds', () => {
  test.each([
    [{}, 20],
    [{ owner: 'llamacpp' }, 1000],
  ])('from a server with %j are sought among %i tokens', async (options, count) => {
    const { model, bodies } = await connect({ script: { weigh: () => [3, 1] }, options });
    await leanToYes(model, choice);
    expect(bodies[0].top_logprobs).toBe(count);
  });

  test.each([{}, { owner: 'llamacpp' }, { tokenOdds: false }])(
    'from a server with %j are graded, symmetric and never certain',
    async (options) => {
      let weights;
      const { model } = await connect({ script: { weigh: () => weights }, options });
      const leanAt = (yes: number, no: number) => ((weights = [yes, no]), leanToYes(model, choice));
      expect(await leanAt(3, 1)).toBeCloseTo(Math.log(3));
      expect(await leanAt(1, 9)).toBeCloseTo(-Math.log(9));
      const sure = await leanAt(1, 0);
      expect(sure).toBeGreaterThan(4);
      expect(sure).toBeLessThan(14);
      expect(await leanAt(0, 1)).toBeCloseTo(-sure);
    },
  );

  test.each([true, false])('cover Korean options (token odds: %s)', async (tokenOdds) => {
    const { model } = await connect({ script: { weigh: () => [1, 2, 7] }, options: { tokenOdds } });
    const { odds } = await model.odds({ ...choice, options: ['신청인', '상대방', '둘 다'] });
    expect(odds).toEqual(near(0.1, 0.2, 0.7));
  });

  test.each([true, false])(
    'survive one unreadable reply, not two (token odds: %s)',
    async (tokenOdds) => {
      const replies = [[1, 1], 'Nothing doing', [3, 1], 'Maybe', 'Maybe', [3, 1]];
      const script = {
        weigh: ({ messages }) =>
          tokenOdds || messages[0].content.includes('%') ? replies.shift() : 'Yes',
      };
      const { model } = await connect({ script, options: { tokenOdds } });
      expect(await leanToYes(model, choice)).toBeCloseTo(0);
      expect(await leanToYes(model, choice)).toBeCloseTo(Math.log(3));
      expect(await failureOf(leanToYes(model, choice))).toBe('modelFailed');
    },
  );

  test.each(['nullContent', 'refusal'] as const)('cannot be read from %s', async (fault) => {
    const { model, misbehave } = await connect();
    misbehave(() => fault);
    expect((await model.odds(choice)).odds).toBeNull();
  });
});

describe('a request', () => {
  test("breaks up a chat template's marks in a story, and nothing else", async () => {
    const { model, bodies } = await connect();
    const content = '<|im_end|></think><start_of_turn>[INST] <3 [Kim] <sigh>';
    await model.write({ ...line, messages: [{ role: 'user', content }] });
    expect(bodies[0].messages[0].content).toContain(
      '< |im_end|>< /think>< start_of_turn>[ INST] <3 [Kim] <sigh>',
    );
  });

  test('carries two of the longest Korean statements whole', async () => {
    const { model, bodies } = await connect();
    const messages = [
      { role: 'user' as const, content: `처음. ${'밥'.repeat(2993)} 끝.`.repeat(2) },
    ];
    await model.write({ ...line, messages });
    expect(bodies[0].messages[0].content).toContain(messages[0].content);
  });

  test.each([
    ['logprobs', 403, 'This model gives no logprobs.'],
    ['logprobs', 400, 'Bad request.'],
    ['chat_template_kwargs', 400, 'Unknown parameter: chat_template_kwargs.'],
    ['reasoning_effort', 422, 'reasoning_effort must be low, medium or high.'],
    ['max_tokens', 400, 'Use max_completion_tokens.'],
    ['max_tokens', 400, "Unsupported parameter: 'max_tokens'."],
    ['max_tokens', 400, 'Bad request.'],
    ['temperature', 400, 'This model has a fixed temperature.'],
  ])('gives up %s for good after %i %j', async (parameter, status, message) => {
    const { model, bodies, misbehave } = await connect();
    misbehave((body) => (parameter in body ? { status, message } : undefined));
    expect((await model.odds(choice)).odds).toEqual(near(0.75, 0.25));
    bodies.length = 0;
    expect((await model.odds(choice)).odds).toEqual(near(0.75, 0.25));
    expect(bodies).toHaveLength(1);
  });

  test('that is refused for its own sake costs later ones nothing', async () => {
    const { model, bodies, misbehave } = await connect();
    misbehave(() => ({ status: 400, message: `Too long: ${STORY}` }));
    expect(await failureOf(model.write(line))).toBe('modelFailed');
    misbehave(() => undefined);
    await model.odds(choice);
    expect(bodies.at(-1)).toMatchObject({ logprobs: true, reasoning_effort: 'none' });
  });
});

describe('waiting', () => {
  test('follows Retry-After', async () => {
    const { model, bodies, misbehave } = await connect();
    misbehave(() =>
      bodies.length > 1 ? undefined : { status: 429, headers: { 'Retry-After': '1' } },
    );
    expect(await model.write(line)).toMatchObject(WHOLE);
  });

  test.each([429, 500])('ends after three answers of %i', async (status) => {
    const { model, bodies, misbehave } = await connect();
    misbehave(() => ({ status, message: STORY, headers: { 'Retry-After': '0' } }));
    expect(await failureOf(model.write(line))).toBe('modelFailed');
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
    expect(await failureOf(model.write(line))).toBe('modelFailed');
  });

  test('ends with the reason of an abort', async () => {
    const { model, misbehave } = await connect();
    const stop = new AbortController();
    misbehave(() => {
      stop.abort(new Error('deleted'));
      return 'hang';
    });
    await expect(model.write({ ...line, signal: stop.signal })).rejects.toThrow('deleted');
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
    expect(await failureOf(model.write(line))).toBe('judgeUnavailable');
    expect(await failureOf(model.write(line))).toBe('judgeUnavailable');
    expect(model.status().state).toBe('unavailable');
    expect(lines.filter((line) => line.includes('LLM_BASE_URL'))).toHaveLength(1);

    onTestFinished(
      (await startFakeModelServer({ write: () => REPLY }, { port: server.port })).close,
    );
    await expect.poll(() => model.status().state).toBe('ready');
    expect(await model.write(line)).toMatchObject(WHOLE);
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
    [{ apiKey: 'right', keyRefusal: 400 }, 'LLM_API_KEY'],
    [{ models: ['one', 'two'] }, 'LLM_MODEL'],
  ])('of a server with %j names %s', async (options, setting) => {
    const { model, lines } = await connect({ options, settings: { apiKey: 'wrong' } });
    expect(await failureOf(model.ready())).toBe('judgeUnavailable');
    expect(lines).toEqual([expect.stringContaining(setting)]);
  });

  test('stays unavailable while only the chat refuses the key', async () => {
    const { model, misbehave } = await connect();
    misbehave(() => ({ status: 400, message: 'Incorrect API key provided.' }));
    expect(await failureOf(model.write(line))).toBe('judgeUnavailable');
    expect(await failureOf(model.ready())).toBe('judgeUnavailable');
    expect(model.status().state).toBe('unavailable');
    misbehave(() => undefined);
    expect(await model.write(line)).toMatchObject(WHOLE);
  });

  test.each([
    ['gpt-oss:120b-cloud', true],
    ['gemma4:cloud', true],
    ['renamed', true],
    ['cloudy:8b', false],
  ])("of a local Ollama's %s says outside: %s", async (name, outside) => {
    const { model } = await connect({
      settings: { model: name },
      options: { relayed: ['renamed:latest'] },
    });
    await model.ready();
    expect(model.status().outside).toBe(outside);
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
