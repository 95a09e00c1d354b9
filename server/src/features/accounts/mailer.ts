import { createTransport, type SendMailOptions } from 'nodemailer';
import { SECOND_MS } from '../../platform/time';
import type { BaseServices } from '../services';

const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

type SendMail = (letter: SendMailOptions) => Promise<unknown>;

/** Null on a server with no `SMTP_URL`. */
export function createMailer({ settings, publicUrl }: BaseServices): SendMail | null {
  if (!settings.SMTP_URL) return null;
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return (letter) => {
    const from = settings.MAIL_FROM ?? `Couple Verdict <no-reply@${new URL(publicUrl()).hostname}>`;
    return transport.sendMail({ from, ...letter });
  };
}
