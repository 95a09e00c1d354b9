import type { Page } from '@playwright/test';
import { SAMPLE_CASE } from './support/backstage';
import { button, casePath, casesOf, field, ratioFigure } from './support/filing';
import { expect, expectAccessible, test } from './support/fixtures';
import { answerLink, invitedCase } from './support/invites';

const ADDED = 'The table had been booked since March.';

async function printedPage(page: Page) {
  await button(page, 'Share the verdict').click();
  await button(page, 'Print or save as PDF').click();
  return page.frameLocator('iframe[srcdoc]').locator('body');
}

test('a first ruling is amended once, and a failed try loses neither the ruling nor the words', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const page = await openApp({ user, path: casePath(await backstage.judgedCase(user)) });
  const missing = field(page, 'What is missing');
  const send = () => button(page, 'Amend and hear it again').click();
  await button(page, 'Something is missing').click();
  await missing.fill('Afterwards I refused six calls!');
  await send();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('already says this');
  await expectAccessible(page);

  await missing.fill(ADDED);
  await page.reload();
  await button(page, 'Something is missing').click();
  await backstage.steerModel({ malformed: 2 });
  await send();
  await expect(page.getByRole('heading', { name: 'The amendment wasn’t heard' })).toBeInViewport();
  await expect(page.getByText('First ruling · one side heard')).toBeInViewport();

  await backstage.steerModel({ hold: 'weigh' });
  await button(page, 'Try the amendment again').click();
  await expect(missing).toHaveValue(ADDED);
  await send();
  await expect(page.getByText('Hearing it again, as amended')).toBeInViewport();
  await expect(ratioFigure(page)).toBeHidden();
  await backstage.steerModel({ hold: null });

  await expect(page.getByText('Amended ruling · one side heard')).toBeInViewport();
  await expect(page.getByText(/^Amended once/)).toBeVisible();
  await expect(page.getByRole('button', { name: ADDED })).toBeVisible();
  await expect(button(page, 'Something is missing')).toHaveCount(0);
  expect(await casesOf(user)).toMatchObject([{ story: `${SAMPLE_CASE.story}\n\n${ADDED}` }]);
  await expect(await printedPage(page)).toContainText('Amended once');
});

test('a guest partner’s note stands beside a fact on the owner’s paper and PDF, until it is removed', async ({
  openApp,
  backstage,
}) => {
  const { owner: user, token } = await invitedCase(backstage, { labelA: 'Ana', labelB: 'Ben' });
  const guest = await backstage.guest();
  const heard = await answerLink(guest, token);
  const fact = heard.verdict!.detail.facts[1]!.text;
  const note = 'It was <b>forty</b> minutes.';
  const owner = await openApp({ user, path: casePath(heard) });
  const partner = await openApp({ user: guest, path: casePath(heard) });

  await partner.getByRole('button', { name: fact }).click();
  await button(partner, 'I remember this differently').click();
  await field(partner, 'How you remember it').fill(note);
  await button(partner, 'Save the note').click();
  await expect(owner.getByText(note).locator('..')).toContainText('Ben remembers this differently');
  await expectAccessible(partner);
  const printed = await printedPage(owner);
  await expect(printed.locator('li', { hasText: note })).toContainText(fact);

  await button(partner, 'Change my note').click();
  await button(partner, 'Remove the note').click();
  await expect(owner.getByText(note)).toHaveCount(0);
});
