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

interface EmbedRequest extends Omit<Prompt, 'messages'> {
  text: string;
}

/** Gives a text's meaning as a vector of length 1. */
export type Embed = (request: EmbedRequest) => Promise<number[]>;

export interface LanguageModel {
  /** How many users' requests it can serve at once. */
  readonly concurrency: number;
  status(): ModelStatus;
  /** Waits while it loads, and tries again if it was unavailable. Rejects with `AiFailed`. */
  ready(): Promise<void>;
  /** Rejects with `AiFailed`, or with the signal's reason once it aborts. So does `odds`. */
  write(request: LineRequest): Promise<LineReply>;
  odds(request: OddsRequest): Promise<OddsReply>;
  /** Only the default model comes with one. */
  embed?: Embed;
  close(): Promise<void>;
}
