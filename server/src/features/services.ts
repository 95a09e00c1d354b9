import type { ModelStatus } from '@couple-verdict/contract';
import type { PgBoss } from 'pg-boss';
import type { EmailCodes } from './accounts/emailCodes';
import type { Db } from '../platform/database/database';
import type { RateLimits } from '../platform/http/rateLimits';
import type { Log } from '../platform/log';
import type { PushGateway } from './notices/pushGateway';
import type { Events } from './realtime/events';
import type { Settings } from '../platform/settings';

export interface BaseServices {
  settings: Settings;
  db: Db;
  jobs: PgBoss;
  events: Events;
  log: Log;
  push: PushGateway;
  now(): Date;
  /** A hash that cannot be recomputed without the server's secret. */
  keyedHash(value: string): string;
  publicUrl(): string;
  modelStatus(): ModelStatus;
}

/** What routes and jobs work with. */
export interface Services extends BaseServices {
  emailCodes: EmailCodes;
  rateLimits: RateLimits;
  standIn: boolean;
}
