import { INBOX_PATH, type Language } from '@couple-verdict/contract';
import { eq } from 'drizzle-orm';
import { createMailer } from '../accounts/mailer';
import { users } from '../accounts/tables';
import type { BaseServices, PushGateway } from '../services';
import { UNSUBSCRIBE_PATH, unsubscribeToken } from './unsubscribe';

const FOOTERS: Record<Language, string> = {
  en: 'You asked Couple Verdict for these e-mails. To stop them:',
  ko: '커플 판결에서 신청하신 알림 메일이에요. 그만 받으려면:',
};

/** Sends through the operator's SMTP server. A user's token is the one that unsubscribes them. */
export function createEmailPush(services: BaseServices): PushGateway {
  const { db, keyedHash, publicUrl } = services;
  const sendMail = createMailer(services);
  return {
    register: (userId) => sendMail && unsubscribeToken(keyedHash, userId),
    permission: () => (sendMail ? 'granted' : 'denied'),
    async send(userId, title, body): Promise<void> {
      const [user] = await db.select().from(users).where(eq(users.id, userId));
      if (!sendMail || !user?.email) return;
      const stopUrl = `${publicUrl()}${UNSUBSCRIBE_PATH}/${this.register(userId)}`;
      await sendMail({
        to: user.email,
        subject: title,
        text: `${body}\n\n${publicUrl()}${INBOX_PATH}\n\n${FOOTERS[user.language]}\n${stopUrl}\n`,
        list: { unsubscribe: stopUrl },
        headers: {
          // RFC 8058
          'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
          // RFC 3834: nobody's holiday reply answers it.
          'Auto-Submitted': 'auto-generated',
        },
      });
    },
  };
}
