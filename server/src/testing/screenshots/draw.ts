import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { ScreenshotMessage } from '@couple-verdict/contract';
import type { Browser } from '@playwright/test';
import { pageOf, type DrawnChat } from './page';

const FONT = createRequire(import.meta.url).resolve(
  'pretendard/dist/web/static/woff2/Pretendard-Regular.woff2',
);

export interface Phone {
  width: number;
  height: number;
  scale: number;
}

export interface Screenshot {
  png: Buffer;
  /** The messages that are wholly in view, with the times that the picture gives. */
  shown: ScreenshotMessage[];
}

/** A screenshot of the chat, which is scrolled by this many points. */
export async function drawScreenshot(
  browser: Browser,
  chat: DrawnChat & { scrolled?: number },
  { scale, ...viewport }: Phone = { width: 390, height: 844, scale: 3 },
): Promise<Screenshot> {
  const page = await browser.newPage({ viewport, deviceScaleFactor: scale });
  try {
    await page.setContent(pageOf(chat));
    await page.addStyleTag({
      content: `@font-face { font-family: Drawn; src: url(data:font/woff2;base64,${await readFile(FONT, 'base64')}) }`,
    });
    const bubbles = await page.locator('main').evaluate(async (main, scrolled) => {
      await document.fonts.load('16px Drawn');
      main.scrollTop = scrolled;
      const view = main.getBoundingClientRect();
      return [...main.querySelectorAll<HTMLElement>('.bubble')].map((bubble) => {
        const { top, bottom } = bubble.getBoundingClientRect();
        return { isShown: top >= view.top && bottom <= view.bottom, time: bubble.dataset.time };
      });
    }, chat.scrolled ?? 0);
    return {
      png: await page.screenshot(),
      shown: chat.messages.flatMap(({ side, text }, at) =>
        bubbles[at]?.isShown ? { side, text, time: bubbles[at].time || null } : [],
      ),
    };
  } finally {
    await page.close();
  }
}
