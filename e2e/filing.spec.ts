import { LIMITS } from '@couple-verdict/contract';
import { SAMPLE_CASE } from './support/backstage';
import {
  askJudge,
  button,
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
import { signIn } from './support/steps';

const KAKAO_CHAT = `[지은] [오후 7:25] 어디야? 나 기념일이라 일찍 와서 기다리고 있어
[민수] [오후 7:50] 회의가 길어졌어. 먼저 시켜
[지은] [오후 7:52] 됐어, 나 집에 갈래`;
const WHATSAPP_CHAT = `[06/01, 19:25] Jo: Where are you? I have been at the table since seven
[06/01, 19:50] Sam Lee: Meeting ran over. Just order without me
[06/01, 19:52] Jo: Forget it. I'm going home`;

test('acceptance 2: a valid story in normal mode gets a ratio summing to 100 and all five sections', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const page = await openApp({ user });
  await expect(page.getByText('No cases yet')).toBeVisible();
  await button(page, 'Tell your story').click();
  await fillCase(page);
  await expect(page.getByRole('radio', { name: 'Normal' })).toBeChecked();
  await askJudge(page);

  await expect(page.getByRole('tab', { name: 'Ruling' })).toBeVisible();
  const { faultA, detail } = (await casesOf(user))[0]!.verdict!;
  await expect(ratioFigure(page)).toHaveAccessibleName(
    `Share of fault: Me ${faultA}%, Partner ${100 - faultA}%`,
  );
  await expect(page.getByRole('heading', { name: /^[IV]+\. / })).toHaveText([
    'I. Issues',
    'II. Facts',
    'III. Considerations',
    'IV. Judgment',
    'V. Order',
  ]);
  for (const text of [
    detail.headline,
    ...detail.issues,
    ...detail.facts.map((fact) => fact.text),
    ...detail.considerations,
    ...detail.judgment,
    ...detail.orders,
    ...detail.steps.map((step) => step.action),
    'For entertainment and reference. No legal effect.',
  ])
    await expect(page.getByText(text, { exact: true }).last()).toBeVisible();

  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: SAMPLE_CASE.title })).toContainText(`Me ${faultA}`);
  await expect(page.getByText('9 / 10')).toBeVisible();
  await expectAccessibleInBothSchemes(page);
  await button(page, 'File a case').click();
  await expectDraft(page, { title: '', story: '' });
});

test('acceptance 3: a story of 30 characters gets an inline error with the 50-character minimum', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const page = await openApp({ user, path: NEW_CASE_PATH });
  const draft = { ...SAMPLE_CASE, story: 'We argued over dinner tonight.' };
  await fillCase(page, draft);
  await askJudge(page);

  await expect(field(page, 'Story')).toHaveAccessibleDescription(
    /^Story needs at least 50 characters\.\s*30 \/ 50$/,
  );
  await expect(field(page, 'Story')).toBeFocused();
  await expectDraft(page, draft);
  expect(await casesOf(user)).toEqual([]);
});

test('acceptance 10: filing in airplane mode shows the offline toast, and the draft is there when reopened', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const page = await openApp({ user });
  await button(page, 'File a case').click();
  await fillCase(page);
  await page.getByRole('radio', { name: 'Blunt' }).click();
  await page.context().setOffline(true);
  await expect(page.getByText('No connection. Showing what’s saved.')).toBeVisible();
  await askJudge(page);
  await expect(page.getByText('You’re offline. Nothing was sent.')).toBeVisible();
  await expect(button(page, 'Ask the judge')).toBeEnabled();

  await button(page, 'Back').click();
  await button(page, 'Continue your draft').click();
  await expectDraft(page);

  await page.context().setOffline(false);
  await expect(page.getByText('No connection. Showing what’s saved.')).toBeHidden();
  await page.reload();
  await expectDraft(page);
  await expect(page.getByRole('radio', { name: 'Blunt' })).toBeChecked();
  await expect(page.getByText('That was a choice.')).toBeVisible();
  expect(await casesOf(user)).toEqual([]);

  await button(page, 'Start over').click();
  await button(page, 'Discard the draft').click();
  await expectDraft(page, { title: '', story: '' });
  await page.reload();
  await expectDraft(page, { title: '', story: '' });
});

test('a guest’s draft survives signing in', async ({ openApp, backstage }) => {
  const page = await openApp({ user: await backstage.guest(), path: NEW_CASE_PATH });
  await fillCase(page);
  await askJudge(page);
  await signIn(page);
  await expectDraft(page);
  await askJudge(page);
  await expect(ratioFigure(page)).toBeVisible();
});

test('a draft survives a refused refresh', async ({ openApp, backstage }) => {
  const user = await backstage.member();
  const page = await openApp({ user, path: NEW_CASE_PATH });
  await fillCase(page);
  const refresh = page.waitForResponse('**/auth/refresh');
  await user.api.post('/auth/sign-out');
  expect((await refresh).status()).toBe(401);

  await signIn(page, user.me.email!);
  await expectDraft(page);
  await askJudge(page);
  await expect(ratioFigure(page)).toBeVisible();
});

test('a double tap, a lost reply and a restart together make one case', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const page = await openApp({ user, path: NEW_CASE_PATH });
  await page.route('**/cases', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await fillCase(page);
  await button(page, 'Ask the judge').dblclick();
  await expect(page.getByText('Can’t reach the server').first()).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  await page.reload();
  await askJudge(page);
  await expect(ratioFigure(page)).toBeVisible();
  expect(await casesOf(user)).toHaveLength(1);
  expect((await user.api.get('/me')).data.aiRequestsLeft).toBe(LIMITS.aiRequestsPerDay - 1);
});

test('the 11th request shows the limit and keeps the draft, and a disclosure still gets helplines', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  for (let filed = 0; filed < LIMITS.aiRequestsPerDay; filed++)
    await user.api.post('/cases', SAMPLE_CASE);
  const page = await openApp({ user, path: NEW_CASE_PATH });
  await fillCase(page);
  await page.getByText('You have 0 left today').scrollIntoViewIfNeeded();
  await askJudge(page);
  await expect(page.getByText('today’s limit of 10 AI requests')).toBeInViewport();
  await expectDraft(page);

  await field(page, 'Story').fill(`${SAMPLE_CASE.story} Since then I want to kill myself.`);
  await askJudge(page);
  await expect(page.getByText('You don’t have to carry this alone')).toBeInViewport();
  await expect
    .poll(async () => (await casesOf(user)).map(({ state }) => state))
    .toEqual(Array(LIMITS.aiRequestsPerDay).fill('judged'));
});

test('a pasted KakaoTalk or WhatsApp chat is filed only once its speaker is named', async ({
  openApp,
  backstage,
}) => {
  const page = await openApp({
    user: await backstage.member(),
    path: NEW_CASE_PATH,
    viewport: { width: 320, height: 568 },
  });
  const speakers = page
    .getByRole('radiogroup', { name: 'Which speaker are you?' })
    .getByRole('radio');
  await fillCase(page);
  await expect(speakers).toHaveCount(0);

  await field(page, 'Story').fill(KAKAO_CHAT);
  await expect(speakers).toContainText(['지은', '민수', 'None of them']);
  await speakers.first().click();

  await field(page, 'Story').fill(WHATSAPP_CHAT);
  await expect(speakers).toContainText(['Jo', 'Sam Lee', 'None of them']);
  await page.getByText('Uses one AI request').scrollIntoViewIfNeeded();
  await askJudge(page);
  await expect(page.getByText('Speaker: choose one.')).toBeInViewport();
  await expect(page.getByText('Which speaker are you?')).toBeInViewport();
  await expectAccessibleInBothSchemes(page);

  await speakers.nth(1).click();
  const sent = page.waitForRequest('**/cases');
  await askJudge(page);
  expect((await sent).postDataJSON()).toMatchObject({
    story: WHATSAPP_CHAT,
    chatSpeaker: 'Sam Lee',
  });
  await expect(ratioFigure(page)).toBeVisible();
});

test('text is counted as the server counts it, and is never cut', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const page = await openApp({ user, path: NEW_CASE_PATH });
  const title = field(page, 'Title');

  await title.fill('기념일에 늦었어요'.normalize('NFD'));
  await expect(title).toHaveAccessibleDescription('');
  await title.fill('기념일지각'.repeat(10).normalize('NFD'));
  await expect(title).toHaveAccessibleDescription('50 / 60');

  await title.fill('가'.repeat(59));
  const keyboard = await page.context().newCDPSession(page);
  for (const text of ['ㅎ', '하', '한'])
    await keyboard.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  await keyboard.send('Input.insertText', { text: '한' });
  await expect(title).toHaveValue(`${'가'.repeat(59)}한`);

  const tooLong = { title: 'a'.repeat(61), story: 'We argued. '.repeat(300) };
  await fillCase(page, tooLong);
  await field(page, 'Your label').fill('Bear');
  await field(page, 'Partner’s label').fill(' Bear ');
  await askJudge(page);
  await expect(page.getByRole('alert')).toHaveText([
    'Story can be at most 3,000 characters.',
    'Title can be at most 60 characters.',
    '“Partner’s label” must be different from “Your label”.',
  ]);
  await expectDraft(page, tooLong);

  const longestTitle = `${'a'.repeat(59)}😀`;
  await fillCase(page, { title: longestTitle, story: `\u0000${SAMPLE_CASE.story}\r\n` });
  await field(page, 'Partner’s label').fill('Bunny');
  await expect(title).toHaveAccessibleDescription('60 / 60');
  await askJudge(page);
  await expect(ratioFigure(page)).toHaveAccessibleName(/Bear \d+%, Bunny \d+%/);
  expect(await casesOf(user)).toMatchObject([{ title: longestTitle, story: SAMPLE_CASE.story }]);
});

test('with the keyboard open on a small phone, a field, its error and the button stay in view', async ({
  openApp,
  backstage,
}) => {
  const page = await openApp({
    user: await backstage.member(),
    path: NEW_CASE_PATH,
    viewport: { width: 360, height: 380 },
  });
  await fillCase(page, { ...SAMPLE_CASE, story: 'We argued.' });
  await field(page, 'Partner’s label').focus();
  await expect(field(page, 'Partner’s label')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Ask the judge')).toBeInViewport({ ratio: 1 });
  await askJudge(page);
  await expect(page.getByText('Story needs at least 50 characters.')).toBeInViewport({ ratio: 1 });
});

test('filing publicly asks first', async ({ openApp, backstage }) => {
  const user = await backstage.member();
  const page = await openApp({ user, path: NEW_CASE_PATH });
  await fillCase(page);
  await page.getByRole('radio', { name: 'Public' }).click();
  await page.getByRole('radio', { name: 'Blunt' }).click();
  await askJudge(page);
  await expect(page.getByRole('dialog')).toContainText(
    'Anyone, your partner too, will see your whole story',
  );
  await button(page, 'Cancel').click();
  expect(await casesOf(user)).toEqual([]);

  await askJudge(page);
  await button(page, 'File it publicly').click();
  await expect(shown(page, /^Public · Case/)).toBeVisible();
  await expect(ratioFigure(page)).toBeVisible();
  const [filed] = await casesOf(user);
  expect(filed).toMatchObject({ visibility: 'public', mode: 'blunt' });
  await user.api.delete(`/cases/${filed!.id}`);
});

test('an edit after a failed filing withdraws the retry, so the edited story is the one filed', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const page = await openApp({ user, path: NEW_CASE_PATH });
  await page.route(
    '/cases',
    async (route) => {
      await expect(field(page, 'Story')).not.toBeEditable();
      await route.fulfill({ status: 500 });
    },
    { times: 1 },
  );
  await fillCase(page);
  await askJudge(page);
  // A toast under the pointer never leaves by itself.
  await button(page, 'Try again').hover();
  const story = `${SAMPLE_CASE.story} I had been late the week before.`;
  await field(page, 'Story').fill(story);
  await expect(button(page, 'Try again')).toBeHidden();
  await askJudge(page);
  await expect(ratioFigure(page)).toBeVisible();
  const [filed] = await casesOf(user);
  expect((await user.api.get(`/cases/${filed!.id}`)).data.story).toBe(story);
});
