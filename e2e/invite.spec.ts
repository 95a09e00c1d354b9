import { gzipSync } from 'node:zlib';
import { INVITE_PATH } from '@couple-verdict/contract';
import type { Response } from '@playwright/test';
import { newAddress, SAMPLE_CASE } from './support/backstage';
import { expect, expectAccessible, test } from './support/fixtures';
import { invitedCase, SAMPLE_ANSWER } from './support/invites';
import {
  answerAsGuest,
  createLink,
  finalRuling,
  sendStatement,
  statementField,
} from './support/partnerSteps';
import { signIn } from './support/steps';

const SCRIPT_BUDGET_BYTES = 500_000;
/** A page with no script, on which to prepare a browser before the app first loads. */
const BEFORE_THE_APP = '/health';

test('the owner previews just what the partner gets, softens the title, and shares on a tap', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const { id } = await backstage.judgedCase(user, {
    title: 'You ruined it again',
    labelB: 'Sloth',
  });
  const owner = await openApp({ user, path: `/app/cases/${id}` });
  const shared: string[] = [];
  await owner.exposeFunction('recordShare', ({ text }: { text: string }) => shared.push(text));
  await owner.evaluate('void (navigator.share = recordShare)');

  await owner.getByRole('button', { name: 'Invite partner' }).click();
  await expect(owner.getByTestId('invitation')).toContainText('You ruined it again');
  await expectAccessible(owner);
  await expect(owner.getByText('calls you “Submitter” and them “Sloth”')).toBeVisible();
  await owner.getByRole('button', { name: 'Soften the title' }).click();
  await owner.getByRole('textbox', { name: 'Title' }).fill('Our dinner, ask me@example.com');
  await owner.getByRole('textbox', { name: 'Partner’s label' }).fill('Bunny');
  await owner.getByRole('button', { name: 'Save' }).click();
  await expect(owner.getByText('and them “Bunny”')).toBeVisible();
  await expect(owner.getByTestId('invitation')).toContainText('Our dinner');
  const previewed = await owner.getByTestId('invitation').innerText();
  expect(previewed).not.toMatch(/me@example\.com|Sloth/);

  await owner.getByRole('button', { name: 'Create the link' }).click();
  const link = await owner.getByText(INVITE_PATH).innerText();
  await owner.getByRole('button', { name: 'Share message and link' }).click();
  await expect.poll(() => shared).toEqual([expect.stringContaining('understand your side')]);
  expect(shared[0]!.split('\n').at(-1)).toBe(link);

  await owner.getByRole('button', { name: 'Close' }).click();
  await owner.getByRole('button', { name: 'Send a new link' }).click();
  await expect(owner.getByText('Your last link works for another 7 days')).toBeVisible();
  await owner.getByRole('button', { name: 'Create a new link' }).click();
  expect(await owner.getByText(INVITE_PATH).innerText()).not.toBe(link);

  const partner = await openApp({ path: link });
  expect(await partner.getByTestId('invitation').innerText()).toBe(previewed);
});

test('on loopback the sheet says that the link opens only here, and how to change that', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const { id } = await backstage.judgedCase(user);
  const page = await openApp({ user, path: `/app/cases/${id}` });
  const link = await createLink(page);
  const warning = page.getByRole('status').filter({ hasText: 'opens only on this computer' });
  await expect(warning).toContainText('npm start -- --lan');
  await expect(warning).toContainText('PUBLIC_URL');
  await expectAccessible(page);

  await page.goto(link);
  await expect(page.getByRole('heading', { name: 'This link is for your partner' })).toBeVisible();
  await expectAccessible(page);
});

test('a link still works after a messenger fetched its preview three times', async ({
  openApp,
  backstage,
  request,
}) => {
  const { path, token } = await invitedCase(backstage);
  for (let fetched = 0; fetched < 3; fetched += 1) {
    const preview = await request.get(path, { headers: { 'User-Agent': 'kakaotalk-scrap/1.0' } });
    expect(preview.status()).toBe(200);
    expect(await preview.text()).not.toContain('anniversary');
    // Some messengers run the page's script too.
    await backstage.api().get(`/invites/${token}`);
  }
  const page = await openApp({ path });
  await answerAsGuest(page);
  await expect(finalRuling(page)).toBeVisible();
});

test('in a messenger’s own browser, the guest path finishes without leaving the page', async ({
  openApp,
  backstage,
}) => {
  const { path, token } = await invitedCase(backstage);
  const page = await openApp({
    path: BEFORE_THE_APP,
    isMobile: true,
    hasTouch: true,
    userAgent: 'Mozilla/5.0 (Linux; Android 15; wv) Chrome/140.0 Mobile Safari/537.36 KAKAOTALK',
  });
  const origins = new Set<string>();
  page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.addInitScript('window.open = () => null');
  await page.goto(path);
  await expect(page.getByRole('link', { name: 'Have the app?' })).toHaveAttribute(
    'href',
    `coupleverdict://app/invite/${token}`,
  );
  await answerAsGuest(page);
  await expect(finalRuling(page)).toBeVisible();
  expect([...origins]).toEqual([backstage.url]);
});

test('on plain http, filing, inviting and answering all work', async ({ openApp, backstage }) => {
  const [owner, partner] = await Promise.all([
    openApp({ user: await backstage.member(), path: BEFORE_THE_APP }),
    openApp({ path: BEFORE_THE_APP }),
  ]);
  for (const page of [owner, partner])
    await page.addInitScript(`
      delete Navigator.prototype.share;
      delete Navigator.prototype.clipboard;
      delete Crypto.prototype.randomUUID;
      delete Crypto.prototype.subtle;
    `);

  await owner.goto('/app/cases/new');
  expect(
    await owner.evaluate('!(navigator.share || navigator.clipboard || crypto.randomUUID)'),
  ).toBe(true);
  await owner.getByRole('textbox', { name: 'Title' }).fill(SAMPLE_CASE.title);
  await owner.getByRole('textbox', { name: 'Story' }).fill(SAMPLE_CASE.story);
  await owner.getByRole('button', { name: 'Ask the judge' }).click();
  const link = await createLink(owner);
  const message = owner.getByRole('textbox', { name: 'Message' });
  await message.fill('Tell me how it was for you?');
  await owner.getByRole('button', { name: 'Share message and link' }).click();
  await expect(owner.getByText('Message and link copied')).toBeVisible();
  await message.clear();
  await message.press('ControlOrMeta+V');
  await expect(message).toHaveValue(`Tell me how it was for you?\n\n${link}`);

  await partner.goto(link);
  await answerAsGuest(partner);
  for (const page of [owner, partner]) await expect(finalRuling(page)).toBeVisible();
  await expect(owner.getByRole('dialog')).toBeHidden();
});

test('the draft and the way back survive reloads, and signing in to an existing account', async ({
  openApp,
  backstage,
}) => {
  const email = newAddress();
  const partner = await backstage.member({}, email);
  const { path, courtCase } = await invitedCase(backstage);
  const page = await openApp({ path });
  await statementField(page).fill(SAMPLE_ANSWER);
  await page.reload();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page).toHaveURL(/sign-in/);
  await page.reload();
  await signIn(page, email);
  await expect(statementField(page)).toHaveValue(SAMPLE_ANSWER);
  await sendStatement(page);
  await expect(finalRuling(page)).toBeVisible();
  expect((await partner.api.get(`/cases/${courtCase.id}`)).data.role).toBe('partner');
});

test('sending brings whatever is still missing into view', async ({ openApp, backstage }) => {
  const { path } = await invitedCase(backstage);
  const page = await openApp({ path, viewport: { width: 320, height: 568 } });
  const send = page.getByRole('button', { name: 'Send as a guest' });
  await send.click();
  await expect(page.getByText('at least 50 characters')).toBeInViewport();
  await statementField(page).fill(SAMPLE_ANSWER);
  await send.click();
  await expect(page.getByRole('radiogroup', { name: 'Gender' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('alert')).toHaveCount(0);
  await send.click();
  await expect(page.getByRole('alert')).toHaveCount(3);
  await page.getByRole('radio', { name: 'Female' }).click();
  await page.getByRole('radio', { name: '20s' }).click();
  await send.click();
  await expect(page.getByRole('checkbox')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
});

test('a statement whose reply is lost still leads to the verdict', async ({
  openApp,
  backstage,
}) => {
  const { path, token } = await invitedCase(backstage);
  const page = await openApp({ path });
  await page.route(`**/invites/${token}`, async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await answerAsGuest(page);
  await expect(finalRuling(page)).toBeVisible();
  expect(await page.evaluate('Object.keys(localStorage).join()')).not.toContain('draft:');
});

test('the link’s first load keeps to its script budget, compressed and cached', async ({
  openApp,
  backstage,
  request,
}) => {
  const { path } = await invitedCase(backstage);
  const page = await openApp({ path: BEFORE_THE_APP });
  const scripts: Response[] = [];
  page.on('response', (response) => {
    if (response.request().resourceType() === 'script') scripts.push(response);
  });
  await page.goto(path, { waitUntil: 'networkidle' });
  await statementField(page).fill(SAMPLE_ANSWER);
  await expect(page.getByRole('checkbox')).toBeVisible();

  expect(scripts.length).toBeGreaterThan(0);
  let total = 0;
  for (const script of scripts) {
    total += gzipSync(await script.body()).length;
    // Over plain http a browser asks for gzip alone.
    const gzipped = await request.get(script.url(), { headers: { 'Accept-Encoding': 'gzip' } });
    expect(gzipped.headers()['content-encoding']).toBe('gzip');
    expect(script.headers()).toMatchObject({
      'content-encoding': 'br',
      'cache-control': expect.stringMatching(/max-age=\d{8}, immutable/),
      vary: expect.stringContaining('Accept-Encoding'),
    });
  }
  console.log(`The invite link loads ${total} bytes of gzipped script.`);
  expect(total).toBeLessThanOrEqual(SCRIPT_BUDGET_BYTES);
});
