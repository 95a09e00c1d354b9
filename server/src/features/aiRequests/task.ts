import type { AiFailure } from '@couple-verdict/contract';
import type { Db } from '../../platform/database/database';
import type { LanguageModel } from '../../model/languageModel';
import type { Services } from '../services';
import type { AiRequest } from './tables';

export interface Ending {
  /** Runs at most once per request, in the transaction that ends it. */
  save(tx: Db): Promise<void>;
  /** The user got no result, so the request is given back. */
  refund?: boolean;
}

/** The work behind one request to the AI. */
export interface AiTask {
  /** Locks the row that the request belongs to. Every transaction takes that lock first. */
  lockSubject(tx: Db): Promise<unknown>;
  /** It runs again after a crash, so lasting results belong in the ending. */
  run(model: LanguageModel, signal: AbortSignal): Promise<Ending>;
  saveFailure(tx: Db, failure: AiFailure): Promise<void>;
}

/** Null when the request's subject is gone. */
export type LoadTask = (services: Services, request: AiRequest) => Promise<AiTask | null>;

export type TaskLoaders = Record<AiRequest['kind'], LoadTask>;
