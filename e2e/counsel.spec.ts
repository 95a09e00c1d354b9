import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/fixtures';
import { signIn } from './support/steps';

const WORRY = 'My girlfriend is moving to Busan and I am nervous about the distance.';

async function ask(page: Page, worry: string) {
  await page.getByRole('textbox', { name: 'Your worry' }).fill(worry);
  await page.getByRole('button', { name: 'Ask Dami and Sol' }).click();
}

test('a worry is answered by both characters, followed up, reported and deleted', async ({
  openApp,
  backstage,
}) => {
  const page = await openApp({ user: await backstage.member(), path: '/app/counsel' });
  await page.getByRole('button', { name: 'Start a conversation' }).click();
  await ask(page, 'Too short');
  await expect(page.getByText('Your worry needs at least 20 characters.')).toBeVisible();
  await expectAccessible(page);

  await ask(page, WORRY);
  await expect(page.getByText('Sol · plans')).toBeVisible();
  const message = page.getByRole('textbox', { name: 'Message' });
  await message.fill('What if she says no?');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('Sol · plans')).toHaveCount(2);
  await expect(page.getByText('Dami · listens').last()).toBeInViewport();
  await expect(message).toHaveValue('');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Report this answer' }).click();
  await page.getByRole('radio', { name: 'Harmful advice' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Report sent')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /Busan.*8 turns left/ }).click();
  await page.getByRole('button', { name: 'Delete conversation' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No conversations yet')).toBeVisible();
});

test('a failed answer keeps the worry, and can be tried again', async ({ openApp, backstage }) => {
  const page = await openApp({ user: await backstage.member(), path: '/app/counsel/new' });
  await backstage.steerModel({ malformed: 2 });
  await ask(page, WORRY);
  await expect(page.getByRole('alert')).toContainText('Your message is kept');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Sol · plans')).toBeVisible();
  await expect(page.getByText(WORRY).filter({ visible: true })).toHaveCount(1);
});

test('the helplines show before the model has answered', async ({ openApp, backstage }) => {
  const page = await openApp({ user: await backstage.member(), path: '/app/counsel/new' });
  await backstage.steerModel({ hold: 'counsel' });
  await ask(page, `${`${WORRY} `.repeat(20)}Some nights I want to die.`);
  await expect(page.getByRole('link', { name: /988/ })).toBeInViewport();
  await expect(page.getByText('Sol · plans')).toHaveCount(0);
  await backstage.steerModel({ hold: null });
  await expect(page.getByText('Sol · plans')).toBeVisible();
  await expect(page.getByRole('link', { name: /988/ })).toBeInViewport();
});

test('a guest gets the helplines before being asked to sign in, and keeps the text', async ({
  openApp,
  backstage,
}) => {
  const page = await openApp({ user: await backstage.guest(), path: '/app/counsel/new' });
  const worry = `${WORRY} Some nights I want to die.`;
  await ask(page, worry);
  await expect(page.getByRole('link', { name: /988/ })).toBeInViewport();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await signIn(page);
  await expect(page.getByRole('textbox', { name: 'Your worry' })).toHaveValue(worry);
});
