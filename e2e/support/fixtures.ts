import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { APP_PATH } from '@couple-verdict/contract';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { Backstage, storedSession, type TestUser } from './backstage';
import { startStandIn, type StandIn } from './standIn';

export { expect };

export const REPOSITORY_ROOT = join(import.meta.dirname, '../..');
export const OPERATOR_CONTACT = 'court@example.com';

interface Visit extends BrowserContextOptions {
  /** Without one the browser is a new install. */
  user?: TestUser;
  path?: string;
}

interface Fixtures {
  backstage: Backstage;
  /** Opens the app in a browser of its own. An uncaught error there fails the test. */
  openApp: (visit?: Visit) => Promise<Page>;
}

export const test = base.extend<Fixtures, { standIn: StandIn }>({
  standIn: [
    async ({}, use) => {
      const standIn = await startStandIn(REPOSITORY_ROOT, 'built', { OPERATOR_CONTACT });
      await use(standIn);
      await standIn.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  baseURL: ({ standIn }, use) => use(standIn.url),

  backstage: async ({ standIn }, use) => {
    const backstage = new Backstage(standIn.url);
    await use(backstage);
    await backstage.steerModel({ malformed: 0, hold: null, available: true });
  },

  openApp: async ({ browser, standIn }, use) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await use(async ({ user, path = APP_PATH, baseURL = standIn.url, ...options } = {}) => {
      const localStorage = user ? [{ name: 'session', value: storedSession(user) }] : [];
      const storageState = { cookies: [], origins: [{ origin: baseURL, localStorage }] };
      // A journey cannot steer the requests that pass through a service worker.
      const context = await browser.newContext({
        baseURL,
        storageState,
        serviceWorkers: 'block',
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (event) => errors.push(event.error().stack ?? event.error().message));
      context.on('console', (message) => {
        // The browser also logs each refused request, which journeys cause on purpose.
        const fromNetwork = /^(Failed to load resource|WebSocket connection)/.test(message.text());
        if (message.type() === 'error' && !fromNetwork) errors.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});

/** Holds what is on screen to WCAG 2.2 AA, as far as axe can tell. */
export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    // A toast caught while it fades has no settled colours.
    .exclude('[data-sonner-toaster]')
    .analyze();
  const faults = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
  expect(faults).toEqual([]);
}
