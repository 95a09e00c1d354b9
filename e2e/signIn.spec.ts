import type { Page } from '@playwright/test';
import { newAddress, type TestUser } from './support/backstage';
import { expect, expectAccessible, test } from './support/fixtures';
import { signIn } from './support/steps';

const numberOf = (page: Page, { me }: TestUser) =>
  page.getByRole('heading', { name: `Juror No. ${me.jurorNo}` });
const everythingStored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

test('a guest signs in after a wrong code, and keeps their juror number', async ({
  openApp,
  backstage,
}) => {
  const guest = await backstage.guest();
  const email = newAddress();
  const page = await openApp({ user: guest, path: '/app/me' });
  await page.getByRole('button', { name: 'Sign in' }).click();

  const address = page.getByRole('textbox', { name: 'E-mail' });
  await address.fill('not an address');
  await address.press('Enter');
  await expect(page.getByRole('alert')).toContainText('Enter an e-mail address');
  await expect(page.getByRole('button', { name: 'single sign-on' })).toHaveCount(0);
  await expectAccessible(page);
  await address.fill(` ${email.toUpperCase()} `);
  await address.press('Enter');

  const code = page.getByRole('textbox', { name: '6-digit code' });
  await code.pressSequentially('123456');
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');
  await expectAccessible(page);
  await code.fill('Your code is 000000. It works for 10 minutes.');

  await expect(numberOf(page, guest)).toBeVisible();
  await expect(page.getByText(email)).toBeVisible();
});

test('signing in to an existing account takes its number and profile', async ({
  openApp,
  backstage,
}) => {
  const member = await backstage.member({ gender: 'male', ageBand: '40s' });
  const page = await openApp({ user: await backstage.guest(), path: '/app/me' });
  await page.getByRole('button', { name: 'Sign in' }).click();
  await signIn(page, member.me.email!);
  await expect(numberOf(page, member)).toBeVisible();
  await expect(page.getByText('Male · 40s')).toBeVisible();
});

test('signing out ends the sign-in on the server and in every tab, and leaves nothing stored', async ({
  openApp,
  backstage,
}) => {
  const member = await backstage.member();
  const page = await openApp({ user: member, path: '/app/me' });
  const otherTab = await page.context().newPage();
  await otherTab.goto('/app/me');
  await expect(numberOf(otherTab, member)).toBeVisible();
  await expect.poll(() => everythingStored(page)).toContain(member.me.email);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  for (const tab of [page, otherTab])
    await expect(tab.getByRole('button', { name: 'Get my juror number' })).toBeVisible();
  await expect.poll(() => everythingStored(page)).not.toContain(member.me.id);
  // The device forgets first, and then tells the server.
  await expect(() => expect(member.api.get('/me')).rejects.toMatchObject({ status: 401 })).toPass();
});

test('a sign-in ended elsewhere leads to Sign-in, and back to the same screen', async ({
  openApp,
  backstage,
}) => {
  const member = await backstage.member();
  const page = await openApp({ user: member, path: '/app/me/notifications' });
  const heading = page.getByRole('heading', { name: 'Notifications' });
  await expect(heading).toBeVisible();

  await member.api.post('/auth/sign-out');
  await expect(page.getByText('Your sign-in has ended')).toBeVisible();
  await signIn(page, member.me.email!);
  await expect(heading).toBeVisible();
});
