import { STAND_IN_CODE, type Post } from '@couple-verdict/contract';
import type { Page } from '@playwright/test';
import { newAddress, SAMPLE_CASE, type TestUser } from './support/backstage';
import {
  askJudge,
  button,
  casePath,
  casesOf,
  expectDraft,
  field,
  fillCase,
  NEW_CASE_PATH,
  ratioFigure,
  shown,
} from './support/filing';
import { expect, expectAccessible, test } from './support/fixtures';
import { holdNextWrite, loseNextReply } from './support/network';
import { signIn } from './support/steps';

const expectFailure = (page: Page) => expect(shown(page, /^Can’t reach the server/)).toBeVisible();
const choice = (page: Page, name: string) => page.getByRole('radio', { name });
const postAs = async ({ api }: TestUser) =>
  (await api.post<Post>('/posts', { title: 'Moving in', body: 'Whose sofa stays?' })).data;

test.describe('after a lost reply', () => {
  test('an edited story makes one case, as last sent', async ({ openApp, backstage }) => {
    const user = await backstage.member();
    const page = await openApp({ user, path: NEW_CASE_PATH });
    await loseNextReply(page, '/cases');
    await fillCase(page);
    await askJudge(page);
    await expectFailure(page);

    const story = `${SAMPLE_CASE.story} I had been late the week before.`;
    await field(page, 'Story').fill(story);
    await askJudge(page);
    await expect(ratioFigure(page)).toBeVisible();
    expect(await casesOf(user)).toMatchObject([{ story }]);
  });

  test('an edited comment is one, and one written afresh is another', async ({
    openApp,
    backstage,
  }) => {
    const user = await backstage.member();
    const path = `/posts/${(await postAs(user)).id}`;
    const page = await openApp({ user, path: path.replace('/posts', '/app/board') });
    const stored = async () => (await user.api.get(`${path}/comments`)).data.items;
    async function send(text: string) {
      await field(page, 'Comment').fill(text);
      await button(page, 'Send').click();
    }

    await loseNextReply(page, '/comments');
    await send('Mine is newr.');
    await expectFailure(page);
    await send('Mine is newer.');
    await expect(field(page, 'Comment')).toHaveValue('');
    expect(await stored()).toMatchObject([{ text: 'Mine is newer.' }]);

    await loseNextReply(page, '/comments');
    await send('And softer.');
    await expectFailure(page);
    await field(page, 'Comment').fill('');
    await send('And blue.');
    await expect.poll(stored).toHaveLength(3);
  });

  test('sign-in finishes, through a reload at the code step', async ({ openApp, backstage }) => {
    const member = await backstage.member({}, newAddress());
    const page = await openApp({ user: await backstage.guest(), path: '/app/sign-in' });
    await field(page, 'E-mail').fill(member.me.email!);
    await button(page, 'Send code').click();
    await loseNextReply(page, '/auth/email/verify');
    const first = page.waitForRequest('/auth/email/verify');
    await field(page, '6-digit code').fill(STAND_IN_CODE);
    await expectFailure(page);

    await page.reload();
    const second = page.waitForRequest('/auth/email/verify');
    await field(page, '6-digit code').fill(STAND_IN_CODE);
    await expect(shown(page, `Juror No. ${member.me.jurorNo}`)).toBeVisible();
    const keys = [await first, await second].map((sent) => sent.headers()['idempotency-key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
    expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain('draft:');
  });
});

for (const when of ['before', 'after'] as const) {
  test(`a comment withdrawn ${when} its failure is not offered again`, async ({
    openApp,
    backstage,
  }) => {
    const user = await backstage.member();
    const page = await openApp({ user, path: `/app/board/${(await postAs(user)).id}` });
    const release = await holdNextWrite(page, '/comments');
    await field(page, 'Comment').fill('You always do this.');
    await button(page, 'Send').click();
    if (when === 'before') await field(page, 'Comment').fill('');
    await release('abort');
    // A toast under the pointer never leaves by itself.
    await shown(page, /^Can’t reach the server/).hover();
    if (when === 'after') await field(page, 'Comment').fill('');
    await expect(button(page, 'Try again')).toBeHidden();
  });
}

test('a post edited on two devices shows both texts, and the author chooses', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const { id } = await postAs(user);
  const page = await openApp({ user, path: `/app/board/write?postId=${id}` });
  const stored = async () => (await user.api.get<Post>(`/posts/${id}`)).data.body;
  await field(page, 'Body').fill('From the phone.');
  const release = await holdNextWrite(page, `/posts/${id}`);
  await button(page, 'Save').click();
  await user.api.patch(`/posts/${id}`, { body: 'From the laptop.' });
  await release();

  await expect(shown(page, 'From the laptop.')).toBeVisible();
  await expect(field(page, 'Body')).toHaveValue('From the phone.');
  expect(await stored()).toBe('From the laptop.');
  await expectAccessible(page);

  await button(page, 'Go on with mine').click();
  await button(page, 'Save').click();
  await expect.poll(stored).toBe('From the phone.');
});

test.describe('the last choice stands', () => {
  test('of quick votes', async ({ openApp, backstage }) => {
    const { id } = await backstage.judgedCase(await backstage.member(), { visibility: 'public' });
    const user = await backstage.member();
    const page = await openApp({ user, path: `/app/jury/${id}` });
    const release = await holdNextWrite(page, '/votes');
    for (const name of ['Both equal', 'Partner more at fault', 'Both equal', 'Submitter more'])
      await choice(page, name).click();
    await expect(choice(page, 'Submitter more')).toBeChecked();
    await release();
    const myChoice = async () => (await user.api.get(`/cases/${id}/votes`)).data.myChoice;
    await expect.poll(myChoice).toBe('A');
    await expect(choice(page, 'Submitter more')).toBeChecked();
  });

  test('of a guest who then signs in', async ({ openApp, backstage }) => {
    const { id } = await backstage.judgedCase(await backstage.member(), { visibility: 'public' });
    const member = await backstage.member();
    const page = await openApp({ user: await backstage.guest(), path: `/app/jury/${id}` });
    await choice(page, 'Both equal').click();
    await signIn(page, member.me.email!);
    await expect(choice(page, 'Both equal')).toBeChecked();
    expect((await member.api.get(`/cases/${id}/votes`)).data.myChoice).toBe('equal');
  });
});

test.describe('going back during a slow send', () => {
  test('of a worry leaves the user where they went', async ({ openApp, backstage }) => {
    const page = await openApp({ user: await backstage.member(), path: '/app/counsel' });
    await button(page, 'Share a worry').click();
    await field(page, 'Your worry').fill('We are about to go long distance, and I am scared.');
    const release = await holdNextWrite(page, '/counsel/threads');
    await page.getByRole('button', { name: /^Ask / }).click();
    await button(page, 'Back').click();
    await release();
    await expect(page.getByRole('button', { name: /long distance/ })).toBeVisible();
    await expect(page).toHaveURL('/app/counsel');
  });

  test('of a case leaves no draft to continue', async ({ openApp, backstage }) => {
    const page = await openApp({ user: await backstage.member(), path: NEW_CASE_PATH });
    await fillCase(page);
    const release = await holdNextWrite(page, '/cases');
    await askJudge(page);
    await button(page, 'Back').click();
    await expect(button(page, 'Continue your draft')).toBeVisible();
    await release();
    await expect(page.getByRole('button', { name: SAMPLE_CASE.title })).toBeVisible();
    await expect(button(page, 'Continue your draft')).toBeHidden();
  });
});

test('a guest who signs in is told that the case is still unsent', async ({
  openApp,
  backstage,
}) => {
  const member = await backstage.member();
  const page = await openApp({ user: await backstage.guest(), path: NEW_CASE_PATH });
  await fillCase(page);
  await askJudge(page);
  await signIn(page, member.me.email!);
  await expect(shown(page, /Nothing has been sent yet/)).toBeVisible();
  await expectDraft(page);
});

test('a case that was given no ratio is replaced when it is filed again', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const story = `${SAMPLE_CASE.story} At home he hit me and threatened to kill me.`;
  const page = await openApp({ user, path: casePath(await backstage.judgedCase(user, { story })) });
  await button(page, 'Edit and file again').click();
  await fillCase(page);
  await askJudge(page);
  await expect(ratioFigure(page)).toBeVisible();
  expect(await casesOf(user)).toMatchObject([SAMPLE_CASE]);
});

test('drafts that 1.0.0 left on the device open, and can be sent', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const { id } = await postAs(user);
  await user.api.patch(`/posts/${id}`, { body: 'Edited once.' });
  const page = await openApp({ user });
  const stored = {
    'draft:case:new': {
      ...SAMPLE_CASE,
      labelA: '',
      labelB: '',
      mode: 'normal',
      visibility: 'private',
    },
    'draft:case:new:sending': '0123456789abcdef0123456789abcdef',
    [`draft:post:${id}`]: { title: 'Moving in', body: 'Left unsaved.' },
  };
  await page.evaluate((drafts) => {
    for (const [key, value] of Object.entries(drafts))
      localStorage.setItem(key, JSON.stringify(value));
  }, stored);

  await page.goto(NEW_CASE_PATH);
  await expectDraft(page);
  await askJudge(page);
  await expect(ratioFigure(page)).toBeVisible();
  await page.goto(`/app/board/write?postId=${id}`);
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await user.api.get(`/posts/${id}`)).data.body)
    .toBe('Left unsaved.');
});
