import { SAMPLE_CASE } from './support/backstage';
import {
  askJudge,
  button,
  casePath,
  casesOf,
  expectDraft,
  field,
  NEW_CASE_PATH,
  ratioFigure,
} from './support/filing';
import { expect, expectAccessible, test } from './support/fixtures';

const VAGUE = 'he never listens, I’m done';

test('a vague line grows into a case by three questions, and no typed word is lost', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  await backstage.judgedCase(user, { labelA: 'Bear', labelB: 'Bunny' });
  const page = await openApp({ user });
  await expect(page.getByRole('button', { name: SAMPLE_CASE.title })).toBeVisible();
  await button(page, 'File a case').click();
  await expect(field(page, 'Partner’s label')).toHaveValue('Bunny');
  const heightOfStory = async () => (await field(page, 'Story').boundingBox())!.height;
  const emptyHeight = await heightOfStory();

  await field(page, 'Story').fill(VAGUE);
  await askJudge(page);
  await expect(page.getByRole('alert')).toHaveText(['Story needs at least 50 characters.']);
  await expect(field(page, 'Title')).toHaveValue('He never listens, I’m done');
  await expect(button(page, 'Take it to the counsellors')).toBeInViewport();

  await field(page, 'Title').fill('Friday’s dinner');
  await button(page, 'Answer three questions').click();
  await field(page, 'What happened?').fill('We argued about dinner.');
  await button(page, 'Next').click();
  await field(page, 'What was said?').fill('I said "forget it".');
  await button(page, 'Previous').click();
  await field(page, 'What happened?').fill(SAMPLE_CASE.story);
  await expectAccessible(page);

  await page.reload();
  const story = [VAGUE, SAMPLE_CASE.story, 'I said "forget it".'].join('\n\n');
  await expectDraft(page, { title: 'Friday’s dinner', story });
  expect(await heightOfStory()).toBeGreaterThan(emptyHeight);

  await page.getByRole('button', { name: 'Help me tell it' }).click();
  await button(page, 'Skip this one').click();
  await button(page, 'Skip this one').click();
  await field(page, 'How would your partner explain it?').fill('He says a meeting ran over.');
  await button(page, 'See my story').click();
  await askJudge(page);
  await expect(ratioFigure(page)).toHaveAccessibleName(/Bear \d+%, Bunny \d+%/);
  expect((await casesOf(user))[0]!.story).toBe(`${story}\n\nHe says a meeting ran over.`);
});

test('a worry goes to the counsellors with its text, and a disclosure gets helplines before questions', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const page = await openApp({ user, path: NEW_CASE_PATH });
  await field(page, 'Story').fill(VAGUE);
  await button(page, 'Take it to the counsellors').click();
  await expect(page.getByRole('textbox')).toHaveValue(VAGUE);

  await button(page, 'Back').click();
  await field(page, 'Story').fill('He hits me.');
  await expect(field(page, 'Title')).toHaveValue('');
  await page.getByRole('button', { name: 'Help me tell it' }).click();
  await expect(page.getByRole('dialog').getByRole('link', { name: /799-7233/ })).toBeInViewport();

  const story =
    'Whisk two eggs with flour and milk. Rest the batter for ten minutes, then fry in butter.';
  await page.goto(casePath(await backstage.judgedCase(user, { story })));
  await button(page, 'Take it to the counsellors').click();
  await expect(page.getByRole('textbox')).toHaveValue(`${VAGUE}\n\n${story}`);
  await button(page, 'Back').click();
  await button(page, 'Answer three questions').click();
  await expect(page.getByRole('dialog', { name: 'Question 1 of 3' })).toContainText(story);
});
