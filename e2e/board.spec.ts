import type { Post } from '@couple-verdict/contract';
import type { Page } from '@playwright/test';
import type { TestUser } from './support/backstage';
import { expect, expectAccessible, test } from './support/fixtures';

const card = (page: Page, title: string) => page.getByRole('button', { name: title });

async function press(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

async function postAs({ api }: TestUser, title: string) {
  return (await api.post<Post>('/posts', { title, body: 'What would you do?' })).data;
}

test('acceptance 9: a post that three accounts report leaves the feed', async ({
  openApp,
  backstage,
}) => {
  const author = await backstage.member();
  const { title } = await postAs(author, 'Cheap followers here');
  const bystander = await postAs(await backstage.member(), 'An ordinary question');
  for (const reports of [1, 2, 3]) {
    const page = await openApp({ user: await backstage.member(), path: '/app/board' });
    await card(page, title).click();
    await press(page, 'Post options', 'Report');
    await page.getByRole('radio', { name: 'Spam' }).click();
    if (reports === 1) await expectAccessible(page);
    await press(page, 'Send report');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await press(page, 'Back');
    await expect(card(page, bystander.title)).toBeVisible();
    await expect(card(page, title)).toHaveCount(reports < 3 ? 1 : 0);
  }
  const authorsPage = await openApp({ user: author, path: '/app/me/posts' });
  await expect(card(authorsPage, title)).toContainText('Hidden');
});

test('acceptance 12: a deleted account’s case and post are gone for everyone else', async ({
  openApp,
  backstage,
}) => {
  const [leaver, reader] = [await backstage.member(), await backstage.member()];
  for (const [user, title] of [
    [reader, 'Here to stay'],
    [leaver, 'Soon to leave'],
  ] as const) {
    await backstage.judgedCase(user, { title: `${title}: a case`, visibility: 'public' });
    await postAs(user, `${title}: a post`);
  }
  const readersPage = await openApp({ user: reader });
  async function expectInFeeds(count: number) {
    for (const [name, kind] of [
      ['Jury', 'case'],
      ['Board', 'post'],
    ]) {
      await readersPage.getByRole('tab', { name }).click();
      await expect(card(readersPage, `Here to stay: a ${kind}`).last()).toBeVisible();
      await expect(card(readersPage, `Soon to leave: a ${kind}`)).toHaveCount(count);
    }
  }
  await expectInFeeds(1);

  const page = await openApp({ user: leaver, path: '/app/me' });
  await press(page, 'Delete account');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  await expect(page.getByRole('button', { name: 'Get my juror number' })).toBeVisible();
  await expectInFeeds(0);
});

test('a post and a comment are written, edited and deleted', async ({ openApp, backstage }) => {
  const page = await openApp({ user: await backstage.member(), path: '/app/me/posts' });
  await press(page, 'Start a conversation');
  await page.getByRole('textbox', { name: 'Title' }).fill('Moving in');
  await page.getByRole('textbox', { name: 'Body' }).fill('Whose sofa stays?');
  await expectAccessible(page);
  await press(page, 'Post');
  await card(page, 'Moving in').click();

  await press(page, 'Post options', 'Edit');
  await page.getByRole('textbox', { name: 'Title' }).fill('Second thoughts');
  await press(page, 'Back', 'Post options', 'Edit');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Second thoughts');
  await press(page, 'Discard');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Moving in');
  await press(page, 'Back', 'Post options', 'Edit');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Moving in');
  await page.getByRole('textbox', { name: 'Title' }).fill('Moving in together');
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Moving in together' })).toBeVisible();

  await page.getByRole('textbox', { name: 'Comment' }).fill('Mine is newer.');
  await press(page, 'Send', 'Comment options', 'Edit');
  await page.getByRole('dialog').getByRole('textbox').fill('Mine is softer.');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('Mine is softer.')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Back');
  await expect(card(page, 'Moving in together')).toContainText('1 comment');

  await card(page, 'Moving in together').click();
  await press(page, 'Comment options', 'Delete', 'Delete');
  await expect(page.getByText('No comments yet')).toBeVisible();
  await press(page, 'Post options', 'Delete', 'Delete');
  await expect(page.getByRole('heading', { name: 'No posts yet' })).toBeVisible();
});

test('a blocked juror’s posts leave the board until they are unblocked', async ({
  openApp,
  backstage,
}) => {
  const pest = await backstage.member();
  const { title } = await postAs(pest, 'You are all wrong');
  const page = await openApp({ user: await backstage.member(), path: '/app/board' });
  await card(page, title).click();
  await press(page, 'Post options', 'Block this juror', 'Block');
  await expect(page.getByRole('heading', { name: 'The board' })).toBeVisible();
  await expect(card(page, title)).toHaveCount(0);

  await page.getByRole('tab', { name: 'Me' }).click();
  await press(page, 'Blocked jurors', `Unblock Juror No. ${pest.me.jurorNo}`, 'Go to the board');
  await expect(card(page, title)).toBeVisible();
});

test('the board is read from the device when the server is out of reach after a restart', async ({
  openApp,
  backstage,
}) => {
  const { id, title } = await postAs(await backstage.member(), 'Read me on the train');
  const user = await backstage.member();
  const page = await openApp({ user, path: '/app/board' });
  await expect.poll(() => page.evaluate(() => localStorage.getItem('cache'))).toContain(title);

  // A phone has the app itself on board, so only the API is cut while the page reloads.
  await page.route('**/*', (route) =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
  );
  await page.reload();
  await card(page, title).click();
  await page.getByRole('textbox', { name: 'Comment' }).fill('Written in a tunnel');
  await page.context().setOffline(true);
  await expect(page.getByText('No connection. Showing what’s saved.')).toBeVisible();
  await press(page, 'Send');
  await expect(page.getByText('You’re offline. Nothing was sent.')).toBeVisible();

  await page.unrouteAll();
  await page.context().setOffline(false);
  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Comment' })).toHaveValue('Written in a tunnel');
  expect((await user.api.get(`/posts/${id}/comments`)).data.items).toEqual([]);
});
