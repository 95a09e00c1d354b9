import { APP_PATH, type Case, type Page as PageOf } from '@couple-verdict/contract';
import { expect, type Locator, type Page } from '@playwright/test';
import { SAMPLE_CASE, type TestUser } from './backstage';
import { expectAccessible } from './fixtures';

export const NEW_CASE_PATH = `${APP_PATH}/cases/new`;

export const casePath = ({ id }: Pick<Case, 'id'>): string => `${APP_PATH}/cases/${id}`;
export const button = (page: Page | Locator, name: string): Locator =>
  page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string): Locator =>
  page.getByRole('textbox', { name, exact: true });
export const ratioFigure = (page: Page): Locator =>
  page.getByRole('img', { name: /^Share of fault/ });
/** The screens under the open one stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text).filter({ visible: true });

export async function fillCase(page: Page, { title, story } = SAMPLE_CASE): Promise<void> {
  await field(page, 'Title').fill(title);
  await field(page, 'Story').fill(story);
}

export async function askJudge(page: Page): Promise<void> {
  await button(page, 'Ask the judge').click();
}

export async function expectDraft(page: Page, { title, story } = SAMPLE_CASE): Promise<void> {
  await expect(field(page, 'Title')).toHaveValue(title);
  await expect(field(page, 'Story')).toHaveValue(story);
}

/** What the server holds for this user, newest first. */
export async function casesOf({ api }: TestUser): Promise<Case[]> {
  return (await api.get<PageOf<Case>>('/cases', { params: { scope: 'mine' } })).data.items;
}

export async function expectAccessibleInBothSchemes(page: Page): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
    await expectAccessible(page);
  }
}
