import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { ChatMessage } from '../model/languageModel';
import { scriptedText, type Script } from '../model/scriptedModel';

export interface ChatBody extends Record<string, unknown> {
  messages: ChatMessage[];
  max_tokens: number;
  temperature: number;
  response_format: { json_schema: { name: string; schema: Record<string, unknown> } };
}

export type Fault =
  | { status: number; message?: string; headers?: Record<string, string> }
  /** Never answers. */
  | 'hang'
  /** Sends half of the reply, then goes quiet. */
  | 'stall'
  /** Sends half of the reply, then drops the connection. */
  | 'die'
  /** Sends all of the reply, but says that it hit the token limit. */
  | 'length'
  | 'nullContent'
  | 'refusal';

export interface FakeModelServer {
  /** For `LLM_BASE_URL`. */
  baseUrl: string;
  port: number;
  /** Sees each chat request, and may pick a fault for it. */
  intercept: (body: ChatBody) => Fault | undefined;
  close(): Promise<void>;
}

interface Options {
  port?: number;
  apiKey?: string;
  models?: string[];
}

/** A digit gets 3 to 1 against "0", beside a token that is no digit. */
function logprobsOf(token: string): unknown {
  const rivals = [
    [token, 0.6],
    ['0', 0.2],
    ['maybe', 0.2],
  ] as const;
  const top_logprobs = rivals.map(([rival, chance]) => ({
    token: rival,
    logprob: Math.log(chance),
  }));
  return { content: [{ ...top_logprobs[0], top_logprobs }] };
}

function sendJson(response: ServerResponse, status: number, body: unknown, headers = {}): void {
  response.writeHead(status, { 'Content-Type': 'application/json', ...headers });
  response.end(JSON.stringify(body));
}

function stream(response: ServerResponse, body: ChatBody, text: string, fault?: Fault): void {
  const send = (chunk: unknown): boolean => response.write(`data: ${JSON.stringify(chunk)}\n\n`);
  const tokens = text.match(/\d|\D{1,8}/gu) ?? [];
  const breaksOff = fault === 'stall' || fault === 'die';
  response.writeHead(200, { 'Content-Type': 'text/event-stream' });
  for (const token of breaksOff ? tokens.slice(0, Math.ceil(tokens.length / 2)) : tokens) {
    const content = fault === 'nullContent' ? null : token;
    const delta = fault === 'refusal' ? { refusal: token } : { content };
    send({ choices: [{ delta, logprobs: body.logprobs ? logprobsOf(token) : null }] });
  }
  if (fault === 'die') response.write('\n', () => response.destroy());
  if (breaksOff) return;
  send({ choices: [{ delta: {}, finish_reason: fault === 'length' ? 'length' : 'stop' }] });
  const promptWords = body.messages.flatMap(({ content }) => content.split(' '));
  send({
    choices: [],
    usage: { prompt_tokens: promptWords.length, completion_tokens: tokens.length },
  });
  response.end('data: [DONE]\n\n');
}

/** An OpenAI-compatible server on loopback that answers from a script, and misbehaves on request. */
export async function startFakeModelServer(
  script: Script,
  { port = 0, apiKey, models = ['scripted'] }: Options = {},
): Promise<FakeModelServer> {
  async function answer(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const refuse = (status: number, message = 'Refused.', headers = {}): void =>
      sendJson(response, status, { error: { message } }, headers);
    if (apiKey && request.headers.authorization !== `Bearer ${apiKey}`) return refuse(401);
    if (request.url === '/v1/models') {
      return sendJson(response, 200, { data: models.map((id) => ({ id })) });
    }
    if (request.url !== '/v1/chat/completions') return refuse(404);

    const body = (await json(request)) as ChatBody;
    const fault = fake.intercept(body);
    if (fault === 'hang') return;
    if (typeof fault === 'object') return refuse(fault.status, fault.message, fault.headers);
    const { messages, max_tokens: maxTokens, temperature } = body;
    const { name: step, schema } = body.response_format.json_schema;
    const text = await scriptedText(script, { step, schema, messages, maxTokens, temperature });
    stream(response, body, text, fault);
  }

  const server = createServer((request, response) => {
    answer(request, response).catch((error: Error) =>
      sendJson(response, 500, { error: { message: error.message } }),
    );
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const address = server.address() as AddressInfo;
  const fake: FakeModelServer = {
    baseUrl: `http://127.0.0.1:${address.port}/v1`,
    port: address.port,
    intercept: () => undefined,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
  return fake;
}
