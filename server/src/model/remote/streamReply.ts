import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { APICallError, RetryError, streamText } from 'ai';
import type { ModelReply, ModelRequest } from '../languageModel';
import { concede, NO_THINKING, WITH_LOGPROBS, type Concession } from './dialect';
import { oddsOfGrades, scoredTokensIn, type ScoredToken } from './logprobs';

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
  /** Whether the model is known to think although it was told not to. */
  thinks: boolean;
}

/** The SDK's errors hold the prompt, so they end here. `body` can quote it too: never log it. */
export type Outcome =
  | { kind: 'replied'; reply: ModelReply }
  | { kind: 'refused'; status: number; body: string }
  | { kind: 'unreachable' | 'stalled' | 'lostInThought' };

/** The SDK retries 429, 5xx and failed connections, and honours a `Retry-After` under a minute. */
const RETRIES = 2;
/** Servers count thinking against the reply's token limit. */
const THINKING_TOKENS = 4000;
/** Ends a reply from a server that ignores the token limit. */
const MOST_CHARACTERS_PER_TOKEN = 32;
/** Servers that apply a chat template read these in a story as the template's own marks. */
const SPECIAL_TOKEN_START =
  /<(?=[|｜]|\w+\|>|\/?(?:s|bos|eos|think|tool_\w+|(?:start|end)_of_\w+)>)|\[(?=\/?(?:INST|SYSTEM_PROMPT)\])/g;

export async function streamReply(connection: Connection, request: ModelRequest): Promise<Outcome> {
  const provider = createOpenAICompatible({
    name: 'remote',
    baseURL: connection.baseUrl,
    apiKey: connection.apiKey,
    includeUsage: true,
    transformRequestBody: (body) =>
      concede(
        {
          ...body,
          ...NO_THINKING,
          ...(request.graded && WITH_LOGPROBS),
          response_format: {
            type: 'json_schema',
            json_schema: {
              name: request.step.replace(/[^\w-]/g, '_'),
              strict: true,
              schema: request.schema,
            },
          },
        },
        connection.concessions,
      ),
  });

  const hangUp = new AbortController();
  let stall = setTimeout(() => hangUp.abort(), connection.patience.firstTokenMs);
  const reply: ModelReply = { text: '', complete: false, tokensIn: 0, tokensOut: 0 };
  const scored: ScoredToken[] = [];
  const maxOutputTokens = request.maxTokens + (connection.thinks ? THINKING_TOKENS : 0);
  let received = 0;
  let ranOutThinking = false;
  let failure: unknown;

  try {
    const { fullStream } = streamText({
      model: provider.chatModel(connection.model),
      messages: request.messages.map(({ role, content }) => ({
        role,
        content: content.replace(SPECIAL_TOKEN_START, '$& '),
      })),
      allowSystemInMessages: true,
      maxOutputTokens,
      temperature: request.temperature,
      maxRetries: RETRIES,
      includeRawChunks: request.graded,
      abortSignal: AbortSignal.any([hangUp.signal, request.signal ?? []].flat()),
      // The default prints the error, prompt and all.
      onError: ({ error }) => void (failure = error),
    });
    for await (const part of fullStream) {
      if (part.type === 'raw') scored.push(...scoredTokensIn(part.rawValue));
      if (part.type === 'text-delta' || part.type === 'reasoning-delta') {
        clearTimeout(stall);
        stall = setTimeout(() => hangUp.abort(), connection.patience.nextTokenMs);
        received += part.text.length;
        if (received > maxOutputTokens * MOST_CHARACTERS_PER_TOKEN) break;
      }
      if (part.type === 'text-delta') {
        reply.text += part.text;
        request.onText?.(reply.text);
      }
      if (part.type === 'finish') {
        reply.complete = part.finishReason === 'stop' && reply.text !== '' && !failure;
        reply.tokensIn = part.totalUsage.inputTokens ?? 0;
        reply.tokensOut = part.totalUsage.outputTokens ?? 0;
        // Thinking comes apart from the text, before it, or not at all.
        const thought = received > reply.text.length || !reply.text.trimStart().startsWith('{');
        ranOutThinking = part.finishReason === 'length' && thought;
      }
    }
  } catch (error) {
    failure = error;
  }
  const stalled = hangUp.signal.aborted;
  clearTimeout(stall);
  hangUp.abort();

  request.signal?.throwIfAborted();
  if (stalled) return { kind: 'stalled' };
  if (ranOutThinking && !connection.thinks) return { kind: 'lostInThought' };
  const cause = RetryError.isInstance(failure) ? failure.lastError : failure;
  if (APICallError.isInstance(cause) && received === 0) {
    const { statusCode: status, responseBody: body = '' } = cause;
    if (status === undefined) return { kind: 'unreachable' };
    if (status >= 400) return { kind: 'refused', status, body };
  }
  // A stream that broke is a reply that was cut off.
  return { kind: 'replied', reply: { ...reply, odds: oddsOfGrades(scored) } };
}
