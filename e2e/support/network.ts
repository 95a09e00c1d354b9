import type { Page, Route } from '@playwright/test';

/** Meets the next write to a path in place of the network. Reads of the same path go through. */
async function onNextWrite(
  page: Page,
  path: string,
  meet: (route: Route) => Promise<void>,
): Promise<void> {
  let met = false;
  await page.route(`**${path}`, (route) => {
    if (met || route.request().method() === 'GET') return route.fallback();
    met = true;
    return meet(route);
  });
}

/** The server does the write, and the app never hears so. */
export function loseNextReply(page: Page, path: string): Promise<void> {
  return onNextWrite(page, path, async (route) => {
    await route.fetch();
    await route.abort();
  });
}

/** Keeps the write on its way until the returned function delivers or drops it. */
export async function holdNextWrite(
  page: Page,
  path: string,
): Promise<(fate?: 'continue' | 'abort') => Promise<void>> {
  let hold: (route: Route) => void;
  const held = new Promise<Route>((resolve) => (hold = resolve));
  await onNextWrite(page, path, async (route) => hold(route));
  return async (fate = 'continue') => {
    const route = await held;
    await route[fate]();
    await route.request().response();
  };
}
