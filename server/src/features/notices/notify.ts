import { inArray } from 'drizzle-orm';
import { canPushTo } from '../accounts/profile';
import { users } from '../accounts/tables';
import type { Services } from '../services';
import { PUSH_MESSAGES, type PushKind } from './messages';

/** Call it after the transaction. It never throws: what it reports has already happened. */
export async function notify(
  { db, push, log }: Services,
  userIds: string[],
  kind: PushKind,
): Promise<void> {
  const message = PUSH_MESSAGES[kind];
  try {
    for (const user of await db.select().from(users).where(inArray(users.id, userIds))) {
      if (canPushTo(push, user) && user.notifications[message.setting]) {
        await push.send(user.id, ...message[user.language]);
      }
    }
  } catch (error) {
    log.warn({ error, kind }, 'push not sent');
  }
}
