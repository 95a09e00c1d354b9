import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { Script } from '../model/scriptedModel';
import { replyTokens, type ChatBody, type ReplyToken } from './fakeModelReplies';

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
  | 'refusal'
  /** Not faults, but other ways in which servers end a whole reply. */
  | 'eos'
  | 'noReason'
  | 'bareUsage';

export interface FakeModelServer {
  /** For `LLM_BASE_URL`. */
  baseUrl: string;
  port: number;
  /** Sees each chat request, and may pick a fault for it. */
  intercept: (body: ChatBody, step: string) => Fault | undefined;
  close(): Promise<void>;
}

interface Options {
  port?: number;
  apiKey?: string;
  /** The status for a wrong key. */
  keyRefusal?: number;
  models?: string[];
  /** `llamacpp` makes it pass for llama-server. */
  owner?: string;
  /** The models that it hands on to a cloud, as Ollama does. */
  relayed?: string[];
  tokenOdds?: boolean;
}

function sendJson(response: ServerResponse, status: number, body: unknown, headers = {}): void {
  response.writeHead(status, { 'Content-Type': 'application/json', ...headers });
  response.end(JSON.stringify(body));
}

function stream(
  response: ServerResponse,
  body: ChatBody,
  tokens: ReplyToken[],
  fault?: Fault,
): void {
  const send = (chunk: unknown): boolean => response.write(`data: ${JSON.stringify(chunk)}\n\n`);
  const breaksOff = fault === 'stall' || fault === 'die';
  response.writeHead(200, { 'Content-Type': 'text/event-stream' });
  for (const scored of breaksOff ? tokens.slice(0, Math.ceil(tokens.length / 2)) : tokens) {
    const content = fault === 'nullContent' ? null : scored.token;
    const delta = fault === 'refusal' ? { refusal: content } : { content };
    send({ choices: [{ delta, logprobs: body.logprobs ? { content: [scored] } : null }] });
  }
  if (fault === 'die') response.write('\n', () => response.destroy());
  if (breaksOff) return;
  const reason = fault === 'length' || fault === 'eos' ? fault : 'stop';
  send({ choices: [{ delta: {}, finish_reason: fault === 'noReason' ? null : reason }] });
  const promptWords = body.messages.flatMap(({ content }) => content.split(' '));
  send({
    ...(fault !== 'bareUsage' && { choices: [] }),
    usage: { prompt_tokens: promptWords.length, completion_tokens: tokens.length },
  });
  response.end('data: [DONE]\n\n');
}

/** An OpenAI-compatible server on loopback that answers from a script, and misbehaves on request. */
export async function startFakeModelServer(
  script: Script,
  options: Options = {},
): Promise<FakeModelServer> {
  const { port = 0, apiKey, keyRefusal = 401, models = ['scripted'], tokenOdds = true } = options;

  async function answer(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const refuse = (status: number, message = 'Refused.', headers = {}): void =>
      sendJson(response, status, { error: { message } }, headers);
    if (apiKey && request.headers.authorization !== `Bearer ${apiKey}`) {
      return refuse(keyRefusal, 'API key not valid. Please pass a valid API key.');
    }
    if (request.url === '/v1/models') {
      return sendJson(response, 200, {
        data: models.map((id) => ({ id, owned_by: options.owner })),
      });
    }
    if (request.url === '/api/tags' && options.relayed) {
      const relayed = options.relayed.map((name) => ({ name, remote_host: 'https://ollama.com' }));
      return sendJson(response, 200, { models: relayed });
    }
    if (request.url !== '/v1/chat/completions') return refuse(404);

    const body = (await json(request)) as ChatBody;
    const step = decodeURIComponent(String(request.headers['x-step']));
    const fault = fake.intercept(body, step);
    if (fault === 'hang') return;
    if (typeof fault === 'object') return refuse(fault.status, fault.message, fault.headers);
    const logprobs = tokenOdds && body.logprobs;
    stream(response, { ...body, logprobs }, await replyTokens(script, step, body), fault);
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
