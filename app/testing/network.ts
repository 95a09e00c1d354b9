import { ERROR_STATUS, type ErrorCode } from '@couple-verdict/contract';
import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { WebSocket } from 'ws';
import { httpClient } from '../src/services/http';

type Outcome = 'unreachable' | 'timeout' | { status: number; data?: unknown };

const reachServer = axios.getAdapter('http');
const outcomes = new Map<string, Outcome>();

/** The wire between the app and the stand-in. Routes are written as `POST /auth/refresh`. */
export const network = {
  sent: [] as { route: string; config: InternalAxiosRequestConfig }[],
  sockets: [] as WebSocket[],
  /** The type of each frame that the app has received. */
  frames: [] as string[],
  isCut: false,

  sentTo: (route: string): InternalAxiosRequestConfig[] =>
    network.sent.filter((request) => request.route === route).map(({ config }) => config),

  /** Gives a route this outcome, in place of the server's, until `restore`. */
  answer(route: string, outcome: Outcome): void {
    outcomes.set(route, outcome);
  },

  refuse(route: string, code: ErrorCode, extra: object = {}): void {
    network.answer(route, {
      status: ERROR_STATUS[code],
      data: { error: { code, message: code }, ...extra },
    });
  },

  /** Drops every request and socket. What the device reports is a separate matter. */
  cut(): void {
    network.isCut = true;
    network.sockets.forEach((socket) => socket.terminate());
  },

  restore(): void {
    network.isCut = false;
    outcomes.clear();
  },

  reset(): void {
    network.restore();
    Object.assign(network, { sent: [], sockets: [], frames: [] });
  },
};

httpClient.defaults.adapter = async (config): Promise<AxiosResponse> => {
  const route = `${config.method?.toUpperCase()} ${config.url}`;
  network.sent.push({ route, config });
  const outcome = network.isCut ? 'unreachable' : outcomes.get(route);
  if (!outcome)
    return reachServer({
      ...config,
      proxy: false,
      headers: config.headers.concat({ Connection: 'close' }),
    });
  if (typeof outcome === 'string') {
    throw new AxiosError(
      outcome,
      outcome === 'timeout' ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK,
      config,
    );
  }
  const response = { data: undefined, statusText: '', headers: {}, config, ...outcome };
  if (outcome.status >= 400) throw new AxiosError('refused', undefined, config, null, response);
  return response;
};

class WatchedSocket extends WebSocket {
  constructor(address: string) {
    super(address);
    network.sockets.push(this);
    this.on('message', (data) => network.frames.push(JSON.parse(String(data)).type));
    if (network.isCut) this.terminate();
  }
}

Object.assign(globalThis, { WebSocket: WatchedSocket });
