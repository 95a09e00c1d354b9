import type { Log } from '../../platform/log';
import { randomToken } from '../../platform/secrets';
import type { PushGateway } from '../services';

export interface LocalPushGateway extends PushGateway {
  /** The latest messages, oldest first. */
  readonly sent: { userId: string; title: string; body: string }[];
}

const MESSAGES_KEPT = 200;

export function createLocalPush(log: Log): LocalPushGateway {
  const sent: LocalPushGateway['sent'] = [];
  return {
    sent,
    register: () => randomToken(),
    permission: () => 'granted',
    async send(userId, title, body): Promise<void> {
      log.info({ title, body }, 'push');
      if (sent.push({ userId, title, body }) > MESSAGES_KEPT) sent.shift();
    },
  };
}
