import type { Comment, Post } from '@couple-verdict/contract';
import type { TestUser } from './support/backstage';
import { button, casePath, ratioFigure, shown } from './support/filing';
import { expect, test } from './support/fixtures';

const postAs = async ({ api }: TestUser, title = 'Moving in') =>
  (await api.post<Post>('/posts', { title, body: 'Whose sofa stays?' })).data;

test('an open screen drops what was deleted or blocked, and counts anew', async ({
  openApp,
  backstage,
}) => {
  const [owner, user, pest] = await Promise.all([1, 2, 3].map(() => backstage.member()));
  const { id } = await backstage.judgedCase(owner!, { visibility: 'public' });
  const comments = `/cases/${id}/comments`;
  const { data: comment } = await owner!.api.post<Comment>(comments, { text: 'Regretted.' });
  await pest!.api.post(comments, { text: 'All wrong.' });
  const page = await openApp({ user, path: `/app/jury/${id}` });
  await page.clock.install();
  await page.reload();
  await expect(shown(page, /^(Regretted|All wrong)\.$/)).toHaveCount(2);
  await page.waitForLoadState('networkidle');

  await owner!.api.delete(`/comments/${comment.id}`);
  await user!.api.post('/blocks', { jurorNo: pest!.me.jurorNo });
  await pest!.api.post(`/cases/${id}/votes`, { choice: 'A' });
  await page.clock.fastForward('00:15');
  await expect(shown(page, 'No comments yet')).toBeVisible();
  await expect(shown(page, /^1 vote ·/)).toBeVisible();

  await owner!.api.delete(`/cases/${id}`);
  await page.clock.fastForward('00:15');
  await expect(shown(page, 'Not available')).toBeVisible();
});

test('blocking an author through their comment leaves their post', async ({
  openApp,
  backstage,
}) => {
  const pest = await backstage.member();
  const { id } = await postAs(pest);
  await pest.api.post(`/posts/${id}/comments`, { text: 'Well?' });
  const page = await openApp({ user: await backstage.member(), path: `/app/board/${id}` });
  for (const name of ['Comment options', 'Block this juror', 'Block'])
    await button(page, name).click();
  await expect(page).not.toHaveURL(new RegExp(id));
});

test('offline, a list says that there is more', async ({ openApp, backstage }) => {
  const user = await backstage.member();
  const posts = [];
  for (let count = 0; count < 21; count++) posts.push(await postAs(user, `Post ${count}`));
  const page = await openApp({ user, path: '/app/me/posts' });
  await shown(page, 'Post 20').hover();
  await page.context().setOffline(true);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(shown(page, /The rest will load/)).toBeInViewport({ timeout: 1000 });
  }).toPass({ timeout: 30_000 });

  await page.context().setOffline(false);
  await expect(page.getByText('Post 0')).toBeAttached();
  for (const { id } of posts) await user.api.delete(`/posts/${id}`);
});

test('the web app can be installed, reloads offline, and caches no reply of the API', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const path = casePath(await backstage.judgedCase(user));
  const page = await openApp({ user, path, serviceWorkers: 'allow' });
  await expect.poll(() => page.evaluate(() => !!navigator.serviceWorker.controller)).toBe(true);
  await page.reload();
  await expect(ratioFigure(page)).toBeVisible();
  await expect.poll(() => page.evaluate(() => localStorage.cache)).toContain('faultA');
  const devTools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  await page.context().route('**', (route) => route.abort());
  await page.context().setOffline(true);
  await page.reload();
  await expect(ratioFigure(page)).toBeVisible();

  const cached = await page.evaluate(async () => {
    const all = (await caches.keys()).map(async (name) => (await caches.open(name)).keys());
    return (await Promise.all(all)).flat().map(({ url }) => new URL(url).pathname);
  });
  expect(cached).toContain('/index.html');
  expect(cached.filter((file) => !/\.(html|js|css|ttf|woff2|png|ico)$/.test(file))).toEqual([]);
});

test('a toast hangs below Back and the tabs', async ({ openApp, backstage }) => {
  const user = await backstage.member();
  const page = await openApp({ user, path: casePath(await backstage.judgedCase(user)) });
  const tab = page.getByRole('tab', { name: /Make up/ });
  await tab.click();
  await page.context().setOffline(true);
  await page.getByRole('checkbox').first().click();
  const toast = page.locator('[data-sonner-toast]');
  await expect(toast).toHaveCSS('opacity', '1');
  const { y, height } = (await tab.boundingBox())!;
  await expect.poll(async () => (await toast.boundingBox())!.y).toBeGreaterThan(y + height);
});

test('a locked profile names the hour at which it opens', async ({ openApp, backstage }) => {
  const user = await backstage.member();
  const page = await openApp({ user, path: '/app/me', timezoneId: 'Asia/Seoul' });
  const json = { ...user.me, profileLockedUntil: '2027-02-09T09:30:20.000Z' };
  await page.route('/me', (route) => route.fulfill({ json }));
  await page.evaluate(() => localStorage.removeItem('cache'));
  await page.goto('/app/me/profile');
  await expect(shown(page, /possible on February 9, 2027.* 6:31\sPM/)).toBeVisible();
});
