import { LIMITS } from '@couple-verdict/contract';
import { SAMPLE_CASE } from './support/backstage';
import {
  askJudge,
  button,
  casePath,
  casesOf,
  expectAccessibleInBothSchemes,
  expectDraft,
  field,
  fillCase,
  NEW_CASE_PATH,
  ratioFigure,
  shown,
} from './support/filing';
import { expect, test } from './support/fixtures';

test('the wait shows the true stage and fills the paper part by part, also after leaving', async ({
  openApp,
  backstage,
}) => {
  await backstage.steerModel({ hold: 'record' });
  const page = await openApp({ user: await backstage.member(), path: NEW_CASE_PATH });
  const unwritten = page.getByRole('img', { name: 'Not written yet' });
  await fillCase(page);
  await askJudge(page);
  await expect(page.getByText('Setting down the facts')).toBeVisible();
  await expect(page.getByText('Judge Baro')).toBeVisible();
  await expect(unwritten).toHaveCount(5);

  await backstage.steerModel({ hold: 'weigh' });
  await expect(page.getByText('Weighing the fault')).toBeVisible();
  await expect(unwritten).toHaveCount(4);
  await expect(page.getByText('The partner came fifty minutes late and sent no')).toBeVisible();
  await expect(ratioFigure(page)).toBeHidden();

  await button(page, 'Back').click();
  const card = page.getByRole('button', { name: SAMPLE_CASE.title });
  await expect(card).toContainText('In session');
  await backstage.steerModel({ hold: 'write' });
  await page.reload();
  await card.click();
  await expect(page.getByText('Writing the judgment')).toBeVisible();
  await button(page, 'How the ratio was reached').click();
  await expect(page.getByText(/^Issue \d · .*’s conduct$/)).toHaveCount(2);
  await expect(unwritten).toHaveCount(4);
  const settled = await ratioFigure(page).getAttribute('aria-label');
  await expectAccessibleInBothSchemes(page);

  await backstage.steerModel({ hold: null });
  await expect(page.getByText('The AI judge')).toBeVisible();
  await expect(unwritten).toHaveCount(0);
  await expect(page.getByText(/^Whether /)).toHaveCount(2);
  await expect(ratioFigure(page)).toHaveAccessibleName(settled!);
});

test('a queued case shows its place, and moves up', async ({ openApp, backstage }) => {
  await backstage.steerModel({ hold: 'record' });
  // Users take turns, so each of the ten cases ahead is another's.
  const others = await Promise.all(Array.from({ length: 10 }, () => backstage.member()));
  for (const { api } of others) await api.post('/cases', SAMPLE_CASE);
  const queued = async () => {
    const stages = (await Promise.all(others.map(casesOf))).map(([own]) => own?.progress?.stage);
    return others.filter((_other, place) => stages[place] === 'queued');
  };
  // The scripted model hears eight at once.
  await expect.poll(queued).toHaveLength(2);

  const page = await openApp({ user: await backstage.member(), path: NEW_CASE_PATH });
  await fillCase(page);
  await askJudge(page);
  await expect(page.getByText('10 requests are ahead of yours.')).toBeVisible();
  for (const { api } of await queued()) await api.delete('/me');
  await expect(page.getByText('8 requests are ahead of yours.')).toBeVisible();

  await backstage.steerModel({ hold: null });
  await expect(page.getByText('The AI judge')).toBeVisible();
});

test('acceptance 11: malformed JSON twice fails the case and shows a retry button', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const page = await openApp({ user, path: NEW_CASE_PATH });
  await fillCase(page);
  await backstage.steerModel({ malformed: 2 });
  await askJudge(page);

  await expect(page.getByRole('alert')).toContainText('The hearing failed');
  await expect(page.getByText(SAMPLE_CASE.story)).toBeVisible();
  expect(await casesOf(user)).toMatchObject([{ state: 'failed', verdict: null }]);
  expect((await user.api.get('/me')).data.aiRequestsLeft).toBe(LIMITS.aiRequestsPerDay);
  await expectAccessibleInBothSchemes(page);

  await button(page, 'Try again').click();
  await expect(page.getByText('The AI judge')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('without a model, the app says that the judge is unavailable and keeps the story', async ({
  openApp,
  backstage,
}) => {
  await backstage.steerModel({ available: false });
  const page = await openApp({ user: await backstage.member(), path: NEW_CASE_PATH });
  await expect(shown(page, 'The judge is unavailable')).toBeVisible();
  await fillCase(page);
  await askJudge(page);
  await expect(page.getByRole('heading', { name: 'The judge couldn’t be reached' })).toBeVisible();
  await expect(page.getByText(SAMPLE_CASE.story)).toBeVisible();

  await backstage.steerModel({ available: true });
  await button(page, 'Try again').click();
  await expect(page.getByText('The AI judge')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'File a case')).toBeVisible();
  await expect(shown(page, 'The judge is unavailable')).toBeHidden();
});

test('text with no dispute returns to the form, and the new case takes its place', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const page = await openApp({ user, path: NEW_CASE_PATH });
  const recipe = {
    title: 'Pancakes',
    story:
      'Whisk two eggs with flour and milk. Rest the batter for ten minutes, then fry in butter.',
  };
  await fillCase(page, recipe);
  await askJudge(page);
  await expect(page.getByRole('alert')).toContainText('found no dispute');
  await expect(ratioFigure(page)).toBeHidden();

  await button(page, 'Edit and file again').click();
  await expectDraft(page, recipe);
  await field(page, 'Story').fill(SAMPLE_CASE.story);
  await askJudge(page);
  await expect(page.getByText('The AI judge')).toBeVisible();
  await expect.poll(() => casesOf(user)).toMatchObject([{ title: 'Pancakes', state: 'judged' }]);
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: 'Pancakes' })).toHaveCount(1);
  await expect(page.getByText('9 / 10')).toBeVisible();
});

test('self-harm puts helplines above the verdict, and the case stays private', async ({
  openApp,
  backstage,
}) => {
  const page = await openApp({ user: await backstage.member(), path: NEW_CASE_PATH });
  await fillCase(page, {
    ...SAMPLE_CASE,
    story: `${SAMPLE_CASE.story} ${'그날 밤 자해를 했어요.'.normalize('NFD')}`,
  });
  await page.getByRole('radio', { name: 'Public' }).click();
  await askJudge(page);
  await button(page, 'File it publicly').click();

  await expect(page.getByText('The AI judge')).toBeVisible();
  const helpline = page.getByRole('link', { name: /^Call .*988$/ });
  await expect(helpline).toBeInViewport();
  expect((await helpline.boundingBox())!.y).toBeLessThan(
    (await ratioFigure(page).boundingBox())!.y,
  );
  await expect(shown(page, /^Private · Case/)).toBeVisible();
  await button(page, 'More').click();
  await expect(page.getByRole('switch', { name: 'Public' })).toBeDisabled();
});

test('abuse gets helplines instead of a verdict, and the text can be edited and filed anew', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const page = await openApp({ user, path: NEW_CASE_PATH });
  const disclosure = {
    ...SAMPLE_CASE,
    story: `${SAMPLE_CASE.story} At home he hit me and threatened to kill me.`,
  };
  await fillCase(page, disclosure);
  await askJudge(page);

  await expect(page.getByRole('alert')).toContainText('Safety comes first');
  await expect(page.getByRole('link', { name: /^Call / }).first()).toBeInViewport();
  await expect(page.getByText('The court gives no ratio here')).toBeVisible();
  for (const absent of [
    ratioFigure(page),
    page.getByRole('tab'),
    button(page, 'Invite partner'),
    button(page, 'Share the verdict'),
  ])
    await expect(absent).toHaveCount(0);
  expect((await user.api.get('/me')).data.aiRequestsLeft).toBe(LIMITS.aiRequestsPerDay);
  await expectAccessibleInBothSchemes(page);

  await button(page, 'Edit and file again').click();
  await expectDraft(page, disclosure);
  await fillCase(page);
  await askJudge(page);
  await expect(page.getByText('The AI judge')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a browser set to Korean with no region gets Korea’s helplines', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const story = `${SAMPLE_CASE.story} At home he hit me.`;
  const page = await openApp({
    user,
    locale: 'ko',
    path: casePath(await backstage.judgedCase(user, { story })),
  });
  await expect(page.getByRole('link', { name: '1366' })).toBeVisible();
});
