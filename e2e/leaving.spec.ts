import type { Page } from '@playwright/test';
import { SAMPLE_CASE } from './support/backstage';
import { button, casePath, fillCase, NEW_CASE_PATH, ratioFigure } from './support/filing';
import { expect, test } from './support/fixtures';
import { loseNextReply } from './support/network';
import { signIn } from './support/steps';

const everythingStored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));
const expectNewInstall = (page: Page) => expect(button(page, 'Get my juror number')).toBeVisible();

async function signOut(page: Page) {
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
}

test('nothing of an account is written once it has signed out', async ({ openApp, backstage }) => {
  const user = await backstage.member();
  await backstage.judgedCase(user);
  const page = await openApp({ user });
  await expect.poll(() => everythingStored(page)).toContain(SAMPLE_CASE.title);
  await page.getByRole('tab', { name: 'Me' }).click();
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      setItem.call(this, key, value);
      if (localStorage.session.includes('"account":null'))
        setItem.call(sessionStorage, 'since', sessionStorage.since + value);
    };
  });
  await page.waitForTimeout(1500);

  await signOut(page);
  await expectNewInstall(page);
  // Longer than any write of the cache is put off.
  await page.waitForTimeout(1500);

  const written = await page.evaluate(() => sessionStorage.since);
  for (const trace of [SAMPLE_CASE.title, user.me.email, user.me.id])
    expect(written + (await everythingStored(page))).not.toContain(trace);
});

test('the next user at the same case finds nothing', async ({ openApp, backstage }) => {
  const [first, second] = [await backstage.member(), await backstage.member()];
  const { id } = await backstage.judgedCase(first);
  const page = await openApp({ user: first });
  await page.getByRole('button', { name: SAMPLE_CASE.title }).click();
  await expect(ratioFigure(page)).toBeVisible();
  await first.api.post('/auth/sign-out');
  await expect(ratioFigure(page)).toBeHidden();

  // With the server out of reach, whatever shows comes from the device.
  await page.route(`/cases/${id}`, (route) => route.abort());
  await signIn(page, second.me.email!);
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await expect(page.getByText(SAMPLE_CASE.title)).toHaveCount(0);
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByText('Not available')).toBeVisible();
  await expect(page).toHaveURL(casePath({ id }));
});

test('a device that was away learns that its account was deleted', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const page = await openApp({ user, path: '/app/me' });
  await page.getByRole('button', { name: /^Appearance/ }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.goto(NEW_CASE_PATH);
  await fillCase(page);
  await page.goto('about:blank');

  await user.api.delete('/me');
  await page.goto('/app');

  await expectNewInstall(page);
  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'light');
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual(['session']);
  expect(await everythingStored(page)).not.toContain(user.me.id);
});

test('a deletion whose reply is lost still clears the device', async ({ openApp, backstage }) => {
  const user = await backstage.member();
  const page = await openApp({ user, path: '/app/me' });
  await loseNextReply(page, '/me');
  await button(page, 'Delete account').click();
  await button(page, 'Delete everything').click();
  await expectNewInstall(page);
  await expect(button(page, 'Try again')).toBeHidden();
  expect(await everythingStored(page)).not.toContain(user.me.id);
});

test('a sign-out made offline reaches the server on reconnecting', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const page = await openApp({ user, path: '/app/me' });
  await button(page, 'Sign out').waitFor();
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  await signOut(page);
  await expectNewInstall(page);
  expect(await everythingStored(page)).not.toContain(user.tokens.refreshToken);

  await page.context().setOffline(false);
  const statusOfMe = async () => (await user.api.get('/me', { validateStatus: null })).status;
  await expect.poll(statusOfMe).toBe(401);
  await expect.poll(() => everythingStored(page)).not.toContain(user.tokens.accessToken);
});
