import type { AiFailure, ModelStatus } from '@couple-verdict/contract';

/** A request to the AI ended with no result. The message holds no user's or model's text. */
export class AiFailed extends Error {
  constructor(
    readonly failure: AiFailure,
    reason: string,
  ) {
    super(reason);
  }
}

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface ModelRequest {
  /** Which step asks, such as `record`. It names the schema too. */
  step: string;
  messages: ChatMessage[];
  /** JSON Schema that constrains the reply. */
  schema: Record<string, unknown>;
  maxTokens: number;
  temperature: number;
  signal?: AbortSignal;
  /** Called with the whole reply so far, as it grows. */
  onText?: (soFar: string) => void;
}

export interface ModelReply {
  text: string;
  /** False when the reply was cut off, refused or empty. */
  complete: boolean;
  tokensIn: number;
  tokensOut: number;
}

export interface LanguageModel {
  /** How many users' requests it can serve at once. */
  readonly concurrency: number;
  status(): ModelStatus;
  /** Waits while it loads, and tries again if it was unavailable. Rejects with `AiFailed`. */
  ready(): Promise<void>;
  generate(request: ModelRequest): Promise<ModelReply>;
  close(): Promise<void>;
}
