import { expect, expectAccessible, test } from './support/fixtures';
import { fillOnboarding, signIn } from './support/steps';

test('acceptance 1: onboarding as female and 20s shows a juror number and those values in Me', async ({
  openApp,
}) => {
  const page = await openApp({ path: '/' });
  await fillOnboarding(page, 'Female', '20s');
  await expect(page.getByText('Stand-in server')).toBeVisible();
  await expect(page.getByText('outside AI service')).toBeHidden();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Get my juror number' }).click();

  const number = await page.getByText(/^Juror No\. \d+$/).innerText();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Enter the court' }).click();
  await page.getByRole('tab', { name: 'Me' }).click();
  await expect(page.getByRole('heading', { name: number })).toBeVisible();
  await expect(page.getByText('Female · 20s')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', { name: number })).toBeVisible();
});

test('onboarding goes no further without both answers and the notice', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByText('no legal effect')).toBeVisible();
  await page.getByRole('button', { name: 'Get my juror number' }).click();
  await expect(page.getByRole('alert')).toHaveText([
    'Gender: choose one.',
    'Age band: choose one.',
    'Agree to the notice to continue.',
  ]);
});

test('choices and the notice work from the keyboard', async ({ openApp }) => {
  const page = await openApp();
  for (const control of [page.getByRole('radio', { name: '30s' }), page.getByRole('checkbox')]) {
    await control.press('Space');
    await expect(control).toBeChecked();
  }
});

test('a Korean device in dark mode is onboarded in Korean', async ({ openApp }) => {
  const page = await openApp({ locale: 'ko-KR', colorScheme: 'dark' });
  await page.getByRole('button', { name: '배심원 번호 받기' }).click();
  await expect(page.getByText('성별을 선택해 주세요.')).toBeVisible();
  await expect(page.getByText('연령대를 선택해 주세요.')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ko');
  await expectAccessible(page);
});

test('a new address that signs in first is onboarded, and lands where it was headed', async ({
  openApp,
}) => {
  const page = await openApp({ path: '/app/me' });
  await page.getByRole('button', { name: 'I already have an account' }).click();
  await signIn(page);
  await fillOnboarding(page, 'Male', '50+');
  await page.getByRole('button', { name: 'Get my juror number' }).click();
  await page.getByRole('button', { name: 'Enter the court' }).click();
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await expect(page.getByText('Male · 50+')).toBeVisible();
});
