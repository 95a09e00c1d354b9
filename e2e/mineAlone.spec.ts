import { text } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import { SAMPLE_CASE } from './support/backstage';
import { button, expectDraft, fillCase, NEW_CASE_PATH, shown } from './support/filing';
import { expect, expectAccessible, test } from './support/fixtures';
import { bringBack, putAway, signIn } from './support/steps';

const PIN = '480159';
const pinField = (page: Page) => page.getByLabel('PIN', { exact: true });
const lockSwitch = (page: Page) => page.getByRole('switch', { name: 'App lock' });

async function setPin(page: Page) {
  await lockSwitch(page).click();
  await pinField(page).fill(PIN);
  await page.getByLabel('PIN again').fill(PIN);
  await button(page, 'Turn the lock on').click();
  await expect(lockSwitch(page)).toBeChecked();
}

async function enterPin(page: Page, pin = PIN) {
  await pinField(page).fill(pin);
  await button(page, 'Unlock').click();
}

async function expectLocked(page: Page) {
  await expect(page.getByRole('heading', { name: 'Locked' })).toBeVisible();
  expect(await page.content()).not.toMatch(/anniversary|@example\.com/i);
  await expect(page).toHaveTitle('Couple Verdict');
}

test('a PIN hides everything on opening and on return, and the app is then as it was left', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  await backstage.judgedCase(user);
  const page = await openApp({ user, path: '/app/me' });
  await setPin(page);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(`"${PIN}`);

  await page.goto('/app/me/cases');
  await expectLocked(page);
  await expectAccessible(page);
  await enterPin(page);
  await shown(page, SAMPLE_CASE.title).click();
  await button(page, 'Invite partner').last().click();
  await expect(page.getByRole('dialog')).toContainText(SAMPLE_CASE.title);

  await putAway(page);
  await expectLocked(page);
  await bringBack(page);
  await enterPin(page, '４８０１５９');
  await button(page, 'Create the link').click();

  // The share sheet covers the browser, and that is no reason to lock.
  await page.evaluate(() => (navigator.share = () => Promise.resolve()));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Share/ })
    .click();
  await putAway(page);
  await bringBack(page);
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');

  const order = page.getByRole('heading', { name: /Order/ }).last();
  await order.scrollIntoViewIfNeeded();
  await putAway(page);
  await bringBack(page);
  await expectLocked(page);
  await enterPin(page);
  await expect(order).toBeInViewport();

  await page.goto(NEW_CASE_PATH);
  await enterPin(page);
  await page.getByRole('button', { name: 'Add the chat' }).click();
  await page.getByRole('button', { name: 'Paste it' }).click();
  const pasted = page.getByRole('dialog').getByRole('textbox');
  await pasted.fill('Sam: is it our anniversary?');
  await putAway(page);
  await expectLocked(page);
  await bringBack(page);
  await enterPin(page);
  await expect(pasted).toHaveValue('Sam: is it our anniversary?');
});

test('after five wrong tries, or a forgotten PIN, signing in again opens it with the draft kept', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const page = await openApp({ user, path: NEW_CASE_PATH });
  await fillCase(page);
  await page.goto('/app/me');
  await setPin(page);

  for (const left of ['4 tries left', '3 tries left', '2 tries left', 'One more try']) {
    await page.goto(NEW_CASE_PATH);
    await enterPin(page, '0000');
    await expect(page.getByText(left)).toBeVisible();
  }
  await enterPin(page, '0000');
  await expect(page.getByText('Your sign-in has ended')).toBeVisible();
  await expect.poll(() => user.api.get('/me').catch(({ status }) => status)).toBe(401);
  await page.reload();
  await signIn(page, user.me.email!);
  await expectDraft(page);

  await page.goto('/app/me');
  await setPin(page);
  await putAway(page);
  await bringBack(page);
  await button(page, 'Forgot your PIN?').click();
  await button(page, 'Sign in again').click();
  // Whoever signs in as someone else gets nothing of this account.
  await signIn(page, (await backstage.member()).me.email!);
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await expect(lockSwitch(page)).not.toBeChecked();
  await page.goto(NEW_CASE_PATH);
  await expectDraft(page, { title: '', story: '' });
});

test('my data downloads from Me, and from the delete sheet', async ({ openApp, backstage }) => {
  const user = await backstage.member();
  await backstage.judgedCase(user);
  const page = await openApp({ user, path: '/app/me' });
  const download = async (from = page.getByRole('main')) => {
    const started = page.waitForEvent('download');
    await from.getByRole('button', { name: 'Download my data' }).click();
    const file = await started;
    expect(file.suggestedFilename()).toBe('couple-verdict-data.json');
    return JSON.parse(await text(await file.createReadStream()));
  };

  expect(await download()).toMatchObject({ cases: [SAMPLE_CASE] });
  await button(page, 'Delete account').click();
  expect(await download(page.getByRole('dialog'))).toMatchObject({ account: { id: user.me.id } });
  await expectAccessible(page);
});
