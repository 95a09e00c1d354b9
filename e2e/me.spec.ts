import { expect, expectAccessible, OPERATOR_CONTACT, test } from './support/fixtures';

test('the profile changes once, and then waits 30 days', async ({ openApp, backstage }) => {
  const page = await openApp({ user: await backstage.member(), path: '/app/me' });
  await page.getByRole('button', { name: 'Profile' }).click();
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  await page.getByRole('radio', { name: '30s' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toContainText('30 days');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Change profile' }).click();
  await expect(page.getByText('Female · 30s', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Profile' }).click();
  await expect(page.getByText(/The next change is possible on \w+ \d+, \d{4}/)).toBeVisible();
  await expect(page.getByRole('radio', { name: '40s' })).toBeDisabled();
});

test('with no mail server Me offers no switch, and it says when push is off', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const page = await openApp({ user, path: '/app/me' });
  await page.getByRole('button', { name: 'Notifications' }).click();
  await expect(page.getByText('This server doesn’t send e-mail.')).toBeVisible();
  await expect(page.getByRole('switch')).toHaveCount(0);
  await expect(page.getByText('Push is off')).toHaveCount(0);
  await expectAccessible(page);

  await user.api.patch('/me', { pushEnabled: false });
  await page.goto('/app/me');
  await expect(page.getByText('Push is off')).toBeVisible();
  await expectAccessible(page);
});

test('language and appearance apply at once, and outlast a restart', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const page = await openApp({ user, path: '/app/me' });
  await page.getByRole('button', { name: 'Appearance' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: '한국어' }).click();
  await expect(page.getByText('여성 · 20대')).toBeVisible();
  await expect.poll(async () => (await user.api.get('/me')).data.language).toBe('ko');

  await page.reload();
  await expect(page.getByText('여성 · 20대')).toBeVisible();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(15, 15, 26)');
  await expectAccessible(page);
});

test('the privacy page and the operator’s contact can be read before onboarding', async ({
  openApp,
}) => {
  const page = await openApp();
  await page.getByRole('radio', { name: '30s' }).click();
  await page.getByRole('button', { name: 'How your data is used' }).click();
  await expect(page.getByText(OPERATOR_CONTACT)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('radio', { name: '30s' })).toBeChecked();
});

test('copying works where the browser has no clipboard API, as on plain http', async ({
  openApp,
}) => {
  const page = await openApp({ path: '/app/privacy' });
  await page.evaluate(() => Object.defineProperty(navigator, 'clipboard', { value: undefined }));
  await page.getByRole('button', { name: 'Copy' }).click();
  await expect(page.getByText('Copied')).toBeVisible();

  await page.goto('/app/sign-in');
  await page.getByRole('textbox').press('ControlOrMeta+V');
  await expect(page.getByRole('textbox')).toHaveValue(OPERATOR_CONTACT);
});

test('a guest deletes their account, after backing out twice', async ({ openApp, backstage }) => {
  const user = await backstage.guest();
  const page = await openApp({ user, path: '/app/me', hasTouch: true });
  const ask = page.getByRole('button', { name: 'Delete account' });
  for (const backOut of [
    () => page.keyboard.press('Escape'),
    () => page.touchscreen.tap(200, 300),
  ]) {
    await ask.click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await backOut();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await ask.click();
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Get my juror number' })).toBeVisible();
  await expect(user.api.get('/me')).rejects.toMatchObject({ status: 401 });
});
