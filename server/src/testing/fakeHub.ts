import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

/** `stall` and `die` send half of the bytes first. `page` is a portal's web page. */
type HubFault = number | 'stall' | 'die' | 'page' | 'damage' | 'noRanges';

interface HubRequest {
  file: string;
  start: number;
}

export interface FakeHub {
  /** For `MODEL_ENDPOINT`. */
  url: string;
  requests: HubRequest[];
  intercept: (request: HubRequest) => HubFault | undefined;
  close(): Promise<void>;
}

const PAGE = Buffer.from('<!doctype html><title>Sign in to the Wi-Fi</title>');

/** A mirror of Hugging Face on loopback, with these files in every repository and no manifests. */
export async function startFakeHub(files: Record<string, Buffer>): Promise<FakeHub> {
  function answer(request: IncomingMessage, response: ServerResponse): unknown {
    const path = new URL(request.url ?? '', hub.url).pathname;
    const file = path.split('/resolve/main/')[1] ?? path;
    const range = /(\d+)-(\d*)/.exec(request.headers.range ?? '');
    const start = Number(range?.[1] ?? 0);
    hub.requests.push({ file, start });
    const fault = hub.intercept({ file, start });
    if (typeof fault === 'number') return response.writeHead(fault).end();
    if (path.startsWith('/api/models/')) {
      const siblings = Object.keys(files).map((rfilename) => ({ rfilename }));
      return response.end(JSON.stringify({ siblings }));
    }
    const whole = fault === 'page' ? PAGE : files[file];
    if (!whole) return response.writeHead(404).end();

    const ranged = range && fault !== 'noRanges';
    const end = range?.[2] ? Number(range[2]) + 1 : whole.length;
    const body = ranged ? whole.subarray(start, end) : whole;
    response.writeHead(ranged ? 206 : 200, {
      'Content-Type': fault === 'page' ? 'text/html' : 'application/octet-stream',
      'Content-Length': body.length,
      'Accept-Ranges': 'bytes',
      ...(ranged && { 'Content-Range': `bytes ${start}-${end - 1}/${whole.length}` }),
    });
    if (request.method === 'HEAD' || (fault !== 'stall' && fault !== 'die')) {
      return response.end(fault === 'damage' ? Buffer.alloc(body.length) : body);
    }
    const half = body.subarray(0, body.length / 2);
    return response.write(half, () => fault === 'die' && response.destroy());
  }

  const server = createServer(answer);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const hub: FakeHub = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    requests: [],
    intercept: () => undefined,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
  return hub;
}
