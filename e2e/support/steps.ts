import { STAND_IN_CODE } from '@couple-verdict/contract';
import { expect, type Locator, type Page } from '@playwright/test';
import { newAddress } from './backstage';

/** Answers the profile and the notice, wherever they are shown. */
export async function fillOnboarding(
  page: Page | Locator,
  gender = 'Female',
  ageBand = '20s',
): Promise<void> {
  await page.getByRole('radio', { name: gender, exact: true }).click();
  await page.getByRole('radio', { name: ageBand }).click();
  await page.getByRole('checkbox', { name: 'I understand and agree' }).click();
}

/** Completes the Sign-in screen, which must be open. */
export async function signIn(page: Page, email = newAddress()): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const code = page.getByRole('textbox', { name: '6-digit code' });
  await code.fill(STAND_IN_CODE);
  await expect(code).toBeHidden();
}

/** A headless page is always visible, so it is told otherwise. */
function reportVisibility(page: Page, state: DocumentVisibilityState): Promise<void> {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, state);
}

export const putAway = (page: Page): Promise<void> => reportVisibility(page, 'hidden');
export const bringBack = (page: Page): Promise<void> => reportVisibility(page, 'visible');
