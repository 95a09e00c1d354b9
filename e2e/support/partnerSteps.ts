import { INVITE_PATH } from '@couple-verdict/contract';
import type { Locator, Page } from '@playwright/test';
import { SAMPLE_ANSWER } from './invites';
import { fillOnboarding } from './steps';

export const statementField = (page: Page): Locator =>
  page.getByRole('textbox', { name: 'Your side' });

export const finalRuling = (page: Page): Locator =>
  page.getByText('Final · both sides heard').filter({ visible: true });

/** Goes from the Verdict screen to a new link, and returns it. The sheet stays open. */
export async function createLink(page: Page): Promise<string> {
  await page.getByRole('button', { name: 'Invite partner' }).click();
  await page.getByRole('button', { name: 'Create the link' }).click();
  return page.getByText(INVITE_PATH).innerText();
}

/** Presses the page's Send, and says yes to its question. */
export async function sendStatement(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Send (my side|as a guest)/ }).click();
  await page.getByRole('button', { name: 'Yes, send it' }).click();
}

export async function answerAsGuest(page: Page, text = SAMPLE_ANSWER): Promise<void> {
  await statementField(page).fill(text);
  await fillOnboarding(page, 'Male', '30s');
  await sendStatement(page);
}
