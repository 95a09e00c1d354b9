import { once } from 'node:events';
import type { ClientFrame, ErrorReply, ServerFrame, TokenPair } from '@couple-verdict/contract';
import { WebSocket } from 'ws';

export interface Reply<Body> {
  status: number;
  headers: Headers;
  /** Typed as both, so that a test reads whichever it expects. */
  body: Body & ErrorReply;
}

export interface TestSocket {
  frames: ServerFrame[];
  send(frame: ClientFrame): void;
  /** The close code. */
  closed: Promise<number>;
  raw: WebSocket;
}

/** Talks to a server over HTTP and its socket, as one account or as nobody. */
export class Client {
  constructor(
    readonly url: string,
    readonly tokens?: TokenPair,
  ) {}

  async send<Body>(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Reply<Body>> {
    const response = await fetch(this.url + path, {
      method,
      body: JSON.stringify(body),
      headers: {
        'Content-Type': 'application/json',
        ...(this.tokens && { Authorization: `Bearer ${this.tokens.accessToken}` }),
        ...headers,
      },
    });
    return {
      status: response.status,
      headers: response.headers,
      body: JSON.parse((await response.text()) || 'null'),
    };
  }

  get<Body>(path: string): Promise<Reply<Body>> {
    return this.send('GET', path);
  }

  post<Body>(path: string, body?: unknown): Promise<Reply<Body>> {
    return this.send('POST', path, body);
  }

  patch<Body>(path: string, body: unknown): Promise<Reply<Body>> {
    return this.send('PATCH', path, body);
  }

  delete(path: string): Promise<Reply<unknown>> {
    return this.send('DELETE', path);
  }

  /** With tokens, it resolves once the server has accepted or refused them. */
  async openSocket(): Promise<TestSocket> {
    const raw = new WebSocket(`${this.url.replace('http', 'ws')}/ws`);
    const socket: TestSocket = {
      raw,
      frames: [],
      send: (frame) => raw.send(JSON.stringify(frame)),
      closed: new Promise((resolve) => raw.on('close', resolve)),
    };
    raw.on('message', (data) => socket.frames.push(JSON.parse(String(data))));
    await once(raw, 'open');
    if (this.tokens) {
      socket.send({ type: 'auth', token: this.tokens.accessToken });
      await Promise.race([once(raw, 'message'), socket.closed]);
    }
    return socket;
  }
}

/** The body of a request that a test relies on. */
export async function succeeded<Body>(request: Promise<Reply<Body>>): Promise<Body> {
  const { status, body } = await request;
  if (status >= 300) throw new Error(`${status}: ${JSON.stringify(body)}`);
  return body;
}
