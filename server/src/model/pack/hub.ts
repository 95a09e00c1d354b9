import { setTimeout as sleep } from 'node:timers/promises';

/** The bytes from `start` up to, and not including, `end`. */
interface ByteRange {
  start: number;
  end: number;
}

export type ReadFile = (file: string, range?: ByteRange) => Promise<Buffer>;

const WEB_PAGE = 'A web page arrived in its place, as from a proxy or a sign-in portal';

/** A model takes about a thousand requests, so one dropped connection must not end the download. */
const RETRY_PAUSES_MS = [250, 1000, 4000];

/** An answer that asking again would not change. */
class Refusal extends Error {}

/** The same settings choose node-llama-cpp's mirror. */
export function hubUrl(path: string): string {
  const hub = process.env.MODEL_ENDPOINT || process.env.HF_ENDPOINT || 'https://huggingface.co';
  return `${hub.replace(/\/+$/, '')}/${path}`;
}

function requireFile({ status, ok, headers }: Response, file: string, ranged: boolean): void {
  const answer = `The hub answered ${status} for ${file}`;
  if (status === 429 || status >= 500) throw new Error(answer);
  if (!ok) throw new Refusal(answer);
  if (headers.get('content-type')?.startsWith('text/html')) throw new Refusal(WEB_PAGE);
  if (ranged && status !== 206) throw new Refusal('The hub does not serve parts of a file');
}

export function hubReader(repository: string, onData: () => void): ReadFile {
  async function read(file: string, range?: ByteRange): Promise<Buffer> {
    const response = await fetch(hubUrl(`${repository}/resolve/main/${file}`), {
      headers: range ? { Range: `bytes=${range.start}-${range.end - 1}` } : {},
    });
    requireFile(response, file, range !== undefined);
    const chunks: Uint8Array[] = [];
    for await (const chunk of response.body ?? []) {
      chunks.push(chunk);
      onData();
    }
    const bytes = Buffer.concat(chunks);
    if (range && bytes.length !== range.end - range.start) throw new Error(`${file} came short`);
    return bytes;
  }

  return async (file, range) => {
    for (const pause of RETRY_PAUSES_MS) {
      try {
        return await read(file, range);
      } catch (error) {
        if (error instanceof Refusal) throw error;
        await sleep(pause);
      }
    }
    return read(file, range);
  };
}
