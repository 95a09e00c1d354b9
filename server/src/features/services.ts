import type { Language, ModelStatus, PushPermission } from '@couple-verdict/contract';
import type { PgBoss } from 'pg-boss';
import type { LanguageModel } from '../model/languageModel';
import type { Database, Db } from '../platform/database/database';
import type { KeyedHash } from '../platform/database/keyedHash';
import type { RateLimits } from '../platform/http/rateLimits';
import type { Log } from '../platform/log';
import type { Events } from './events';
import type { Settings } from '../platform/settings';
import type { ScreenshotReader } from '../screenshots/reader';

export interface PushGateway {
  register(userId: string): string | null;
  send(userId: string, title: string, body: string): Promise<void>;
  permission(): PushPermission;
}

export interface EmailCodes {
  send(email: string, language: Language): Promise<void>;
  /** True once for the right code, and again only under the same key. A wrong code spends a try. */
  redeem(email: string, code: string, idempotencyKey?: string): Promise<boolean>;
}

/** What other features hold for an account. `accounts/` lies below them, so it is handed these. */
export interface Holdings {
  aiRequestsLeft(
    services: Services,
    user: { id: string; mailboxKey: string | null },
  ): Promise<number>;
  beforeDeletion(tx: Db, userId: string): Promise<void>;
  /** Gives what a guest has made to the account that they signed in to. */
  handOver(tx: Db, guestId: string, memberId: string): Promise<void>;
  /** For a refused text, of which the case keeps nothing else. */
  noteSafetyNotice(db: Db, userId: string, caseId: string): Promise<void>;
  /** How far a notice to this user about this case may go. */
  reachOf(
    db: Db,
    notice: { userId: string; caseId: string | null },
  ): Promise<'anywhere' | 'inbox' | 'nowhere'>;
}

export interface BaseServices {
  settings: Settings;
  db: Db;
  jobs: PgBoss;
  events: Events;
  log: Log;
  push: PushGateway;
  now(): Date;
  keyedHash: KeyedHash;
  publicUrl(): string;
  /** Null on a server that only serves the API. */
  model: LanguageModel | null;
  modelStatus(): ModelStatus;
  checkDisk?: Database['checkDisk'];
}

/** What routes and jobs work with. */
export interface Services extends BaseServices {
  emailCodes: EmailCodes;
  emailPush: PushGateway;
  rateLimits: RateLimits;
  holdings: Holdings;
  screenshots: ScreenshotReader;
  standIn: boolean;
}
