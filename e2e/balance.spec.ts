import { expect, expectAccessible, test } from './support/fixtures';
import { signIn } from './support/steps';

test('acceptance 8: picking A shows the percentages, and a second pick is not possible', async ({
  openApp,
  backstage,
}) => {
  const page = await openApp({ user: await backstage.member(), path: '/app/balance' });
  const options = page.getByRole('button', { name: /^[AB] / });
  await expect(options).toHaveCount(2);
  await expect(page.getByText(/\d%/)).toHaveCount(0);
  await expectAccessible(page);

  await options.first().click();
  await expect(options.first()).toContainText('Your pick');
  const shares = await options.getByText(/^\d+%$/).allTextContents();
  expect(shares.reduce((sum, share) => sum + parseInt(share), 0)).toBe(100);
  await expect(options.last()).toBeDisabled();
  await expectAccessible(page);

  await page.reload();
  await expect(options.first()).toBeDisabled();
  await expect(options.last()).toBeDisabled();
});

test('a guest signs in to pick, and can open the archive', async ({ openApp, backstage }) => {
  const page = await openApp({ user: await backstage.guest(), path: '/app/balance' });
  const optionB = page.getByRole('button', { name: /^B / });
  await optionB.click();
  await signIn(page);
  await expect(optionB).toContainText('Your pick');

  await page.getByRole('button', { name: 'Past games' }).click();
  await expect(page.getByRole('heading', { name: 'Past games', exact: true })).toBeVisible();
});
