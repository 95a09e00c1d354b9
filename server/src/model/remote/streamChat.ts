import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { APICallError, RetryError, streamText } from 'ai';
import type { Prompt } from '../languageModel';
import { withoutThinking } from '../readLine';
import { absorbChunk, cutOff, type ChatReply } from './chunks';
import { concede, NO_THINKING, type Concession } from './dialect';

export interface Patience {
  /** Covers retries and the reading of the prompt, which is slow on a CPU. */
  firstTokenMs: number;
  nextTokenMs: number;
}

interface Connection {
  baseUrl: string;
  apiKey: string | undefined;
  model: string;
  concessions: Concession[];
  patience: Patience;
}

export interface ChatRequest extends Prompt {
  maxTokens: number;
  temperature: number;
  /** More fields for the request's body. */
  extras?: Record<string, unknown>;
  /** Hangs up once this holds for the text so far. */
  isEnough?: (text: string) => boolean;
}

/** The SDK's errors hold the prompt, so they end here. `body` can quote it too: never log it. */
export type Outcome =
  | { kind: 'replied'; reply: ChatReply; lostInThought: boolean }
  | { kind: 'refused'; status: number; body: string }
  | { kind: 'unreachable' | 'stalled' };

/** The SDK retries 429, 5xx and failed connections, and honours a `Retry-After` under a minute. */
const RETRIES = 2;
/** Ends a reply from a server that ignores the token limit. */
const MOST_CHARACTERS_PER_TOKEN = 32;
/** Servers that apply a chat template read these in a story as the template's own marks. */
const SPECIAL_TOKEN_START =
  /<(?=[|｜]|\w+\|>|\/?(?:s|bos|eos|code|think|tool_\w+|(?:start|end)_of_\w+)>)|\[(?=\/?(?:INST|SYSTEM_PROMPT)\])/g;

function readRefusal(failure: unknown): Outcome | undefined {
  const cause = RetryError.isInstance(failure) ? failure.lastError : failure;
  if (!APICallError.isInstance(cause)) return undefined;
  const { statusCode: status, responseBody: body = '' } = cause;
  if (status === undefined) return { kind: 'unreachable' };
  return status >= 400 ? { kind: 'refused', status, body } : undefined;
}

export async function streamChat(connection: Connection, request: ChatRequest): Promise<Outcome> {
  const provider = createOpenAICompatible({
    name: 'remote',
    baseURL: connection.baseUrl,
    apiKey: connection.apiKey,
    headers: { 'X-Step': encodeURIComponent(request.step) },
    includeUsage: true,
    transformRequestBody: (body) =>
      concede({ ...body, ...NO_THINKING, ...request.extras }, connection.concessions),
  });

  const hangUp = new AbortController();
  let stall = setTimeout(() => hangUp.abort(), connection.patience.firstTokenMs);
  const reply: ChatReply = { text: '', ending: 'stop', scored: [], tokensIn: 0, tokensOut: 0 };
  let received = 0;
  let givenReason: string | undefined;
  let failure: unknown;

  try {
    const { fullStream } = streamText({
      model: provider.chatModel(connection.model),
      messages: request.messages.map(({ role, content }) => ({
        role,
        content: content.replace(SPECIAL_TOKEN_START, '$& '),
      })),
      allowSystemInMessages: true,
      maxOutputTokens: request.maxTokens,
      temperature: request.temperature,
      maxRetries: RETRIES,
      includeRawChunks: true,
      abortSignal: AbortSignal.any([hangUp.signal, request.signal ?? []].flat()),
      // The default prints the error, prompt and all.
      onError: ({ error }) => void (failure = error),
    });
    for await (const part of fullStream) {
      if (part.type === 'raw') absorbChunk(reply, part.rawValue);
      if (part.type === 'finish') givenReason = part.rawFinishReason;
      if (part.type !== 'text-delta' && part.type !== 'reasoning-delta') continue;
      clearTimeout(stall);
      stall = setTimeout(() => hangUp.abort(), connection.patience.nextTokenMs);
      received += part.text.length;
      reply.tokensOut++;
      if (part.type === 'text-delta') reply.text += part.text;
      const runsAway = received > request.maxTokens * MOST_CHARACTERS_PER_TOKEN;
      if (runsAway || request.isEnough?.(reply.text)) {
        cutOff(reply);
        break;
      }
    }
  } catch (error) {
    failure = error;
    cutOff(reply);
  }
  const stalled = hangUp.signal.aborted;
  clearTimeout(stall);
  hangUp.abort();

  request.signal?.throwIfAborted();
  if (stalled) return { kind: 'stalled' };
  const refusal = received === 0 && readRefusal(failure);
  if (refusal) return refusal;
  const atLimit = !givenReason && reply.tokensOut >= request.maxTokens;
  if (atLimit || APICallError.isInstance(failure)) cutOff(reply);
  // Thinking comes apart from the text, before it, or not at all.
  const thought = received > reply.text.length || withoutThinking(reply.text) !== reply.text;
  const lostInThought = (givenReason === 'length' || atLimit) && (thought || reply.text === '');
  return { kind: 'replied', reply, lostInThought };
}
