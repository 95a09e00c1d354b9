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

export interface Prompt {
  /** Which step asks, such as `weigh`. */
  step: string;
  messages: ChatMessage[];
  signal?: AbortSignal;
}

export interface LineRequest extends Prompt {
  /** The reply's begun sentence; may be ''. */
  opening: string;
  maxTokens: number;
  temperature: number;
  seed: number;
  /** Ends at the first sentence end, or at the first line break. */
  until: 'sentence' | 'line';
}

export interface Usage {
  /** Those really evaluated, without a reused prefix, where that is known. */
  tokensIn: number;
  tokensOut: number;
}

export interface LineReply extends Usage {
  /** What follows the opening, as written, with its leading space. */
  text: string;
  /** False when cut off, refused or empty. */
  complete: boolean;
}

export interface OddsRequest extends Prompt {
  /** Short answers whose first tokens differ, such as `['Yes', 'No']`. */
  options: readonly string[];
}

export interface OddsReply extends Usage {
  /** One probability per option, adding to 1 and never 0; null when the reply is none of them. */
  odds: number[] | null;
}

/** The probability of each option of one graded value, such as `{ '0': 0.2, '1': 0.8 }`. */
export type Odds = Record<string, number>;

export interface ModelRequest {
  /** Which step asks, such as `record`. It names the schema too. */
  step: string;
  messages: ChatMessage[];
  /** JSON Schema that constrains the reply. */
  schema: Record<string, unknown>;
  maxTokens: number;
  temperature: number;
  /** Asks for the odds of each graded value: a string enum whose options are single digits. */
  graded?: boolean;
  signal?: AbortSignal;
  /** Called with the whole reply so far, as it grows. */
  onText?: (soFar: string) => void;
}

export interface ModelReply {
  text: string;
  /** False when the reply was cut off, refused or empty. */
  complete: boolean;
  /** Unnormalised, for each one-digit string in reply order, where the engine gives them. */
  odds?: Odds[];
  tokensIn: number;
  tokensOut: number;
}

export interface LanguageModel {
  /** How many users' requests it can serve at once. */
  readonly concurrency: number;
  status(): ModelStatus;
  /** Waits while it loads, and tries again if it was unavailable. Rejects with `AiFailed`. */
  ready(): Promise<void>;
  /** Rejects with `AiFailed`, or with the signal's reason once it aborts. So does `odds`. */
  write(request: LineRequest): Promise<LineReply>;
  odds(request: OddsRequest): Promise<OddsReply>;
  generate(request: ModelRequest): Promise<ModelReply>;
  close(): Promise<void>;
}
