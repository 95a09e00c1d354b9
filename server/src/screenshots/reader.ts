import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';
import type { ScreenshotMessage } from '@couple-verdict/contract';
import { startThread } from '../platform/threads';
import { MINUTE_MS } from '../platform/time';
import { decode, problemWith, type ImageProblem } from './decoding';
import { joinScreenshots } from './joining';
import type { Picture } from './picture';

/** The engines hold memory that most servers seldom need. */
const IDLE_MS = 5 * MINUTE_MS;
const STUCK_MS = 2 * MINUTE_MS;

export type Outcome =
  { messages: ScreenshotMessage[] } | { problem: ImageProblem | 'noChatInImage'; place: number };

/** Reads in memory, one request at a time, in a thread that starts when it is first needed. */
export class ScreenshotReader {
  private thread: Worker | undefined;
  private idle: NodeJS.Timeout | undefined;
  private lastTurn: Promise<unknown> = Promise.resolve();
  private readonly closing = new AbortController();

  /** `signal` gives up the images that have not been begun. */
  async read(images: Uint8Array[], signal?: AbortSignal): Promise<Outcome> {
    for (const [place, image] of images.entries()) {
      const problem = await problemWith(image);
      if (problem) return { problem, place };
    }
    const turn = this.lastTurn.then(() => this.readAll(images, signal));
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }

  async close(): Promise<void> {
    this.closing.abort();
    await this.endThread();
  }

  private async readAll(images: Uint8Array[], signal?: AbortSignal): Promise<Outcome> {
    const screenshots: ScreenshotMessage[][] = [];
    for (const [place, image] of images.entries()) {
      if (signal?.aborted) break;
      const picture = await decode(image);
      if (!picture) return { problem: 'unreadableImage', place };
      const messages = await this.readInThread(picture);
      if (messages.length === 0) return { problem: 'noChatInImage', place };
      screenshots.push(messages);
    }
    return { messages: joinScreenshots(screenshots) };
  }

  private async readInThread(picture: Picture): Promise<ScreenshotMessage[]> {
    this.closing.signal.throwIfAborted();
    clearTimeout(this.idle);
    this.thread ??= startThread('readingWorker', import.meta.url);
    this.thread.postMessage(picture);
    const stuck = setTimeout(() => void this.endThread(), STUCK_MS);
    const waiting = new AbortController();
    try {
      const { signal } = waiting;
      const [messages] = await Promise.race([
        once(this.thread, 'message', { signal }),
        once(this.thread, 'exit', { signal }).then(() =>
          Promise.reject(new Error('The screenshot reader stopped')),
        ),
      ]);
      this.idle = setTimeout(() => void this.endThread(), IDLE_MS);
      return messages;
    } catch (error) {
      await this.endThread();
      throw error;
    } finally {
      clearTimeout(stuck);
      waiting.abort();
    }
  }

  private async endThread(): Promise<void> {
    clearTimeout(this.idle);
    const { thread } = this;
    this.thread = undefined;
    await thread?.terminate();
  }
}
