import { idSchema, type Language } from '@couple-verdict/contract';
import { eq } from 'drizzle-orm';
import { html } from 'hono/html';
import type { KeyedHash } from '../../platform/database/keyedHash';
import { createRouter, type Router } from '../../platform/http/router';
import { hashToken } from '../../platform/secrets';
import { users, type User } from '../accounts/tables';
import type { Services } from '../services';

export const UNSUBSCRIBE_PATH = '/unsubscribe';

interface PageWords {
  title: string;
  body: string;
  button?: string;
}

const PAGES: Record<'asking' | 'stopped' | 'unknown', Record<Language, PageWords>> = {
  asking: {
    en: {
      title: 'Stop these e-mails?',
      body: 'The inbox in the app will still tell you what happened.',
      button: 'Stop the e-mails',
    },
    ko: {
      title: '알림 메일을 그만 받을까요?',
      body: '새 소식은 앱의 알림함에서 계속 볼 수 있어요.',
      button: '메일 그만 받기',
    },
  },
  stopped: {
    en: {
      title: 'The e-mails have stopped',
      body: 'You can turn them on again in the app, under Me. Sign-in codes still arrive.',
    },
    ko: {
      title: '알림 메일을 더 보내지 않아요',
      body: '앱의 내 정보에서 다시 켤 수 있어요. 로그인 코드는 계속 보내 드려요.',
    },
  },
  unknown: {
    en: {
      title: 'We can’t find this link',
      body: 'It may be cut short, or its account was deleted. You can also stop the e-mails in the app, under Me.',
    },
    ko: {
      title: '링크를 찾을 수 없어요',
      body: '링크가 잘렸거나 계정이 삭제됐을 수 있어요. 앱의 내 정보에서도 메일을 끌 수 있어요.',
    },
  },
};

function page(name: keyof typeof PAGES, language: Language): ReturnType<typeof html> {
  const { title, body, button } = PAGES[name][language];
  return html`<!doctype html>
    <html lang="${language}">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta name="color-scheme" content="light dark" />
      <title>${title}</title>
      <style>
        main {
          max-width: 32rem;
          margin: 3rem auto;
          padding: 0 1rem;
          font: 1rem/1.5 system-ui;
          word-break: keep-all;
        }
        h1 {
          font-size: 1.5rem;
        }
        button {
          width: 100%;
          min-height: 52px;
          border: 0;
          border-radius: 14px;
          font: bold 1rem system-ui;
          color: #fff;
          background: #0e6b8c;
        }
      </style>
      <main>
        <h1>${title}</h1>
        <p>${body}</p>
        ${button && html`<form method="post"><button>${button}</button></form>`}
      </main>
    </html>`;
}

/** It can do nothing but stop e-mails, so it never expires. */
export function unsubscribeToken(keyedHash: KeyedHash, userId: string): string {
  return `${userId}.${keyedHash(`unsubscribe ${userId}`)}`;
}

async function holderOf({ db, keyedHash }: Services, token: string): Promise<User | undefined> {
  const { data: userId } = idSchema.safeParse(token.split('.')[0]);
  // Compared as hashes, so that the time it takes tells nothing.
  if (!userId || hashToken(token) !== hashToken(unsubscribeToken(keyedHash, userId))) return;
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  return user;
}

/**
 * RFC 8058: a mail program posts here with no sign-in, and is never redirected. Scanners fetch every
 * link in a message, so a GET only asks.
 */
export function unsubscribeRoutes(services: Services): Router {
  const router = createRouter();
  router.on(['GET', 'POST'], `${UNSUBSCRIBE_PATH}/:token`, async (c) => {
    const user = await holderOf(services, c.req.param('token'));
    if (!user) {
      const language = c.req.header('Accept-Language')?.startsWith('ko') ? 'ko' : 'en';
      return c.html(page('unknown', language), 404);
    }
    const stopping = c.req.method === 'POST';
    if (stopping)
      await services.db.update(users).set({ emailEnabled: false }).where(eq(users.id, user.id));
    return c.html(page(user.emailEnabled && !stopping ? 'asking' : 'stopped', user.language));
  });
  return router;
}
