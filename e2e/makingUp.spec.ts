import { APP_PATH, suggestedRule } from '@couple-verdict/contract';
import type { Locator, Page } from '@playwright/test';
import { Backstage, SAMPLE_CASE } from './support/backstage';
import {
  askJudge,
  button,
  casePath,
  casesOf,
  expectAccessibleInBothSchemes,
  field,
  fillCase,
  ratioFigure,
  shown,
} from './support/filing';
import { expect, expectAccessible, REPOSITORY_ROOT, test as base } from './support/fixtures';
import { answerAsGuest, createLink, finalRuling } from './support/partnerSteps';
import { startStandIn } from './support/standIn';
import { signIn } from './support/steps';

// Moving the clock would expire the other journeys' tokens, so this one has a server to itself.
const test = base.extend({
  backstage: async ({}, use) => {
    const standIn = await startStandIn(REPOSITORY_ROOT, 'built');
    await use(new Backstage(standIn.url));
    await standIn.stop();
  },
});

/** Ten in the morning in New York, and already the next day in Seoul. */
const DAYS = {
  monday: '2027-03-01T15:00:00Z',
  tuesday: '2027-03-02T15:00:00Z',
  wednesday: '2027-03-03T15:00:00Z',
  friday: '2027-03-05T16:00:00Z',
};
const OWN_STEP = 'Cook the anniversary dinner at home.';
const FIRST_WORDS = 'We never run late.';
const RULE = 'Whoever will be ten minutes late sends word first.';

const nextMove = (page: Page, name: RegExp): Locator => page.getByRole('button', { name });

/** The page scrolls to the move as it opens, and a press that a scroll interrupts is no press. */
async function followMove(page: Page, name: RegExp, press: string, leadsTo: Locator) {
  await nextMove(page, name).click();
  await expect(button(page, press).first()).toBeVisible();
  await expect(async () => {
    if (!(await leadsTo.isVisible())) await button(page, press).first().click({ timeout: 5000 });
    await expect(leadsTo).toBeVisible({ timeout: 5000 });
  }).toPass({ timeout: 60_000 });
}

test('a couple go from the link to “Made up” over four days, and then it happens again', async ({
  openApp,
  backstage,
}) => {
  test.slow();
  const pages: Page[] = [];
  async function moveClocksTo(now: string) {
    await backstage.api().post('/stand-in/clock', { now });
    for (const page of pages) {
      await page.clock.setSystemTime(now);
      await page.goto(APP_PATH);
    }
  }
  const visit = { baseURL: backstage.url, reducedMotion: 'reduce' } as const;

  await moveClocksTo(DAYS.monday);
  const ana = await backstage.member();
  const first = await backstage.judgedCase(ana, { labelA: 'Ana', labelB: 'Ben' });
  const owner = await openApp({ ...visit, user: ana, timezoneId: 'America/New_York' });
  const partner = await openApp({ ...visit, timezoneId: 'Asia/Seoul' });
  pages.push(owner, partner);
  await moveClocksTo(DAYS.monday);

  const link =
    await test.step('Monday: Ana does her step in her own words, and invites Ben', async () => {
      await expect(owner.getByText(`Open case: ${first.title}`)).toBeVisible();
      await expectAccessibleInBothSchemes(owner);
      await followMove(
        owner,
        /^Your next step Today/,
        'Reword this step',
        field(owner, 'The step'),
      );
      await field(owner, 'The step').fill(OWN_STEP);

      await owner.route('**/steps/*', (route) => route.abort(), { times: 1 });
      await button(owner, 'Save the step').click();
      await expect(button(owner, 'Try again')).toBeVisible();
      await owner.reload();
      await button(owner, 'Reword this step').first().click();
      await expect(field(owner, 'The step')).toHaveValue(OWN_STEP);
      await button(owner, 'Save the step').click();

      await owner.getByRole('checkbox', { name: OWN_STEP }).click();
      await expect(owner.getByText('Done today')).toBeVisible();
      return createLink(owner);
    });

  await test.step('Tuesday: Ben answers, and her step stays on the record', async () => {
    await moveClocksTo(DAYS.tuesday);
    await owner.goto(casePath(first));
    await partner.goto(link);
    await answerAsGuest(partner);
    for (const page of pages) {
      await expect(finalRuling(page)).toBeVisible();
      await expect(page.getByText('Done yesterday')).toBeVisible();
    }
    await expect(owner.getByText(OWN_STEP)).toBeVisible();
    await expect(partner.getByText(OWN_STEP)).toHaveCount(0);
    await expect(owner.getByText('By Monday')).toBeVisible();
    await expect(partner.getByText('By Tuesday')).toBeVisible();
  });

  await test.step('Wednesday: they agree on a rule, after a change that crosses his answer', async () => {
    await moveClocksTo(DAYS.wednesday);
    const overdue = /^Your next step From yesterday, and not too late/;
    await followMove(owner, overdue, 'Write our rule', field(owner, 'Our rule'));
    const start = await field(owner, 'Our rule').inputValue();
    await field(owner, 'Our rule').fill(FIRST_WORDS);
    await expectAccessible(owner);
    await button(owner, 'Propose these words').click();

    await nextMove(partner, /^A rule waits for your answer/).click();
    await expect(button(partner, 'I agree')).toBeInViewport();
    await button(partner, 'I agree').click();
    await button(owner, 'Change the words').click();
    await field(owner, 'Our rule').fill(RULE);
    await button(owner, 'Propose these words').click();
    await expect(owner.getByRole('dialog')).toBeHidden();
    await expect(partner.getByRole('dialog')).toContainText(FIRST_WORDS);
    await button(partner, 'Agree to these words').click();
    await expect(partner.getByText('Your partner has just changed the words')).toBeVisible();
    await expect(shown(partner, /^Agreed by both/)).toHaveCount(0);

    await button(partner, 'I agree').click();
    await expect(partner.getByRole('dialog')).toContainText(RULE);
    await button(partner, 'Agree to these words').click();
    await expect(shown(owner, 'Agreed by both on March 3, 2027')).toHaveCount(2);
    await expect(partner.getByRole('heading', { name: 'Our rule', exact: true })).toBeVisible();
    await expect(button(owner, 'Not really')).toHaveCount(0);

    const session = await owner.evaluate(() => JSON.parse(localStorage.session).state.tokens);
    const [final] = await casesOf({ ...ana, api: backstage.api(session) });
    expect(start).toBe(suggestedRule(final!.verdict!));
  });

  await test.step('Friday: it helped her, and he takes it to the counsellors', async () => {
    await moveClocksTo(DAYS.friday);
    const adjourned = owner.getByText('This court is adjourned');
    await followMove(owner, /Did it help\?$/, 'Yes, it helped', adjourned);
    await expect(adjourned).toBeInViewport();
    await expectAccessibleInBothSchemes(owner);

    const context = field(partner, 'What they’re told of the case');
    await followMove(partner, /Did it help\?$/, 'Not really', context);
    const told = await context.inputValue();
    for (const text of [first.title, 'I am called Ben', RULE]) expect(told).toContain(text);
    expect(told).not.toContain(OWN_STEP);
    const worry = 'We agreed on a rule, but I still feel that I was not heard.';
    await field(partner, 'What is still in the way?').fill(worry);
    await context.fill(told.replace(RULE, 'we send word.'));
    await expectAccessible(partner);
    await button(partner, 'Ask Dami and Sol').click();
    await signIn(partner);
    await button(partner, 'Ask Dami and Sol').click();
    await expect(partner).toHaveURL(/counsel\/[\da-f-]{36}$/);
    await expect(shown(partner, worry)).toContainText('Our rule: we send word.');
    await expect(owner.getByText('Your partner says that it hasn’t helped yet')).toBeVisible();

    await button(partner, 'Back').click();
    await button(partner, 'It’s better now').click();
    for (const page of pages) {
      await expect(page.getByText('Your partner says that it helped')).toBeVisible();
      await page.goto(APP_PATH);
      await expect(page.getByRole('button', { name: first.title })).toContainText('Made up');
      await expect(page.getByText('Open case:')).toHaveCount(0);
    }
  });

  await test.step('It happens again, and this time Ben files', async () => {
    await partner.getByRole('button', { name: first.title }).click();
    await partner.getByRole('button', { name: /^It happened again/ }).click();
    await expect(field(partner, 'Your label')).toHaveValue('Ben');
    await expect(field(partner, 'Partner’s label')).toHaveValue('Ana');
    await fillCase(partner, { ...SAMPLE_CASE, title: 'Late once more' });
    await askJudge(partner);
    await expect(ratioFigure(partner).filter({ visible: true })).toHaveAccessibleName(
      /: Ben \d+%, Ana/,
    );
    await expect(partner.getByRole('heading', { name: 'Your rule from last time' })).toBeVisible();
    await expect(shown(partner, RULE)).toHaveCount(1);
  });
});
