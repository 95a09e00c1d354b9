import { inQuotes } from '@couple-verdict/contract';
import type { Page } from '@playwright/test';
import { button, casePath, ratioFigure } from './support/filing';
import { expect, expectAccessible, test } from './support/fixtures';
import { answerLink, invitedCase, SAMPLE_ANSWER } from './support/invites';

const LABELS = { labelA: 'Maximiliana Wunderly', labelB: 'Bartholomew Worthing' };
const DEED = `saying "just get a taxi, it's not a big deal, I was asleep and you always make such a fuss"`;
const PARTS = ['I. Issues', 'II. Facts', 'III. Considerations', 'IV. Judgment', 'V. Order'];

const nextStep = (page: Page) => page.getByRole('button', { name: /^Your next step/ });
const contents = (page: Page) => page.getByRole('toolbar', { name: 'Parts of the judgment' });

test('the ratio, the reason, one’s own step and the five parts are in reach without scrolling', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const judged = await backstage.judgedCase(user, { ...LABELS, mode: 'blunt' });
  // A real model's lines are longer than the stand-in's.
  const { detail } = judged.verdict!;
  const ownStep = detail.steps.find(({ who }) => who === 'A')!;
  detail.headline = `Neither comes out of this well, and ${LABELS.labelB} does slightly worse, for ${DEED}.`;
  ownStep.action = `Apologise to ${LABELS.labelB} for ${DEED}, and say what will change.`;
  const page = await openApp({ user, path: '/health', reducedMotion: 'reduce' });
  await page.route(new RegExp(`(?<!/app)/cases/${judged.id}$`), (route) =>
    route.fulfill({ json: judged }),
  );
  await page.goto(casePath(judged));

  for (const part of [
    ratioFigure(page),
    page.getByText(detail.headline),
    nextStep(page),
    contents(page),
  ])
    await expect(part).toBeInViewport({ ratio: 1 });
  await expect(nextStep(page)).toContainText(ownStep.action);
  await expect(page.getByTestId('judge-blunt')).toHaveCount(2);

  for (const name of PARTS.toReversed()) {
    await button(contents(page).last(), name.replace('.', '')).click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeInViewport({ ratio: 1 });
    await expect(contents(page)).toHaveCount(2);
    await expect(page.getByRole('tab', { name: 'Ruling', selected: true })).toBeVisible();
  }
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Ruling' }).click();
  await nextStep(page).click();
  await expect(page.getByText(inQuotes(ownStep.line))).toBeInViewport({ ratio: 1 });
  await expect(contents(page)).toHaveCount(1);
});

test('version 2 gives each party their own step, and the owner the partner’s words next', async ({
  openApp,
  backstage,
}) => {
  const { owner, token } = await invitedCase(backstage, { labelA: 'Ana', labelB: 'Ben' });
  const partner = await backstage.guest();
  const heard = await answerLink(partner, token);
  const actionOf = (side: string) =>
    heard.verdict!.detail.steps.find(({ who }) => who === side)!.action;

  const theirs = await openApp({ user: partner, path: casePath(heard) });
  await expect(nextStep(theirs)).toContainText(actionOf('B'));
  await theirs.getByRole('checkbox', { name: actionOf('B') }).click();
  await expect(nextStep(theirs)).toContainText(actionOf('both'));
  await expect(nextStep(theirs)).toContainText('Your next step, togetherBy ');

  const page = await openApp({ user: owner, path: casePath(heard) });
  await expect(nextStep(page)).toContainText(actionOf('A'));
  await expect(page.getByRole('heading', { name: 'In Ben’s own words' })).toBeInViewport();
  await expect(page.getByText(SAMPLE_ANSWER)).toBeVisible();
});
