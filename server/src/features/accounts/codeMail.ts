import { LIMITS, type Language } from '@couple-verdict/contract';
import { ApiError } from '../../platform/http/apiError';
import type { BaseServices } from '../services';
import { tell } from '../../platform/terminal';
import { createMailer } from './mailer';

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

export function createCodeDelivery(services: BaseServices): DeliverCode {
  const sendMail = createMailer(services);
  if (!sendMail) return async (_email, code) => tell(`Sign-in code: ${code}`);

  return async (email, code, language) => {
    try {
      await sendMail({ to: email, ...LETTERS[language](code) });
    } catch (error) {
      services.log.error({ error }, 'sign-in code not sent');
      throw new ApiError('mailUnavailable');
    }
  };
}
