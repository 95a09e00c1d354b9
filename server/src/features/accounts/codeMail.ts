import { LIMITS, type Language } from '@couple-verdict/contract';
import { createTransport } from 'nodemailer';
import { ApiError } from '../../platform/http/apiError';
import type { BaseServices } from '../services';
import { tell } from '../../platform/terminal';
import { SECOND_MS } from '../../platform/time';

const SMTP_TIMEOUT_MS = 8 * SECOND_MS;
const { minutes } = LIMITS.emailCode;

const LETTERS: Record<Language, (code: string) => { subject: string; text: string }> = {
  en: (code) => ({
    subject: 'Your Couple Verdict sign-in code',
    text: `Your sign-in code is ${code}\n\nIt works once, for ${minutes} minutes. If you did not ask for it, ignore this message.`,
  }),
  ko: (code) => ({
    subject: '커플 판결 로그인 코드',
    text: `로그인 코드: ${code}\n\n${minutes}분 동안 한 번만 쓸 수 있어요. 요청하지 않으셨다면 이 메일은 무시해 주세요.`,
  }),
};

export type DeliverCode = (email: string, code: string, language: Language) => Promise<void>;

export function createCodeDelivery({ settings, log, publicUrl }: BaseServices): DeliverCode {
  if (!settings.SMTP_URL) return async (_email, code) => tell(`Sign-in code: ${code}`);

  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return async (email, code, language) => {
    const from = settings.MAIL_FROM ?? `Couple Verdict <no-reply@${new URL(publicUrl()).hostname}>`;
    try {
      await transport.sendMail({ from, to: email, ...LETTERS[language](code) });
    } catch (error) {
      log.error({ error }, 'sign-in code not sent');
      throw new ApiError('mailUnavailable');
    }
  };
}
