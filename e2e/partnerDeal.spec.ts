import { INVITE_PATH, type Invite } from '@couple-verdict/contract';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/fixtures';
import { answerLink, invitedCase, SAMPLE_ANSWER } from './support/invites';
import { createLink, finalRuling, sendStatement, statementField } from './support/partnerSteps';
import { fillOnboarding } from './support/steps';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const consent = (page: Page) => page.getByRole('switch', { name: 'Let jurors read my words' });
const shown = (page: Page, text: string) => page.getByText(text).filter({ visible: true });

test('a link that was closed unshared comes back, and its reader can ask to talk', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const { id } = await backstage.judgedCase(user);
  const owner = await openApp({ user, path: `/app/cases/${id}` });
  const link = await createLink(owner);
  await button(owner, 'Close').click();
  await owner.reload();
  await button(owner, 'Share the link').click();
  await expect(owner.getByText(INVITE_PATH)).toHaveText(link);
  await button(owner, 'Close').click();

  const partner = await openApp({ path: link });
  await button(partner, 'I’d rather talk').click();
  await expect(partner.getByText('Your partner has been told')).toBeVisible();
  await expect(
    owner.getByRole('heading', { name: 'Your partner would rather talk' }),
  ).toBeVisible();
  await partner.reload();
  await expect(partner.getByText('Your partner has been told')).toBeVisible();
  await expect(statementField(partner)).toBeEditable();
  expect(await partner.evaluate('localStorage.session ?? ""')).not.toContain('userId');
});

test('the page asks before it spends the link, and is current about who will read', async ({
  openApp,
  backstage,
}) => {
  const { owner, courtCase, path, token } = await invitedCase(backstage);
  const setVisibility = (visibility: string) =>
    owner.api.patch(`/cases/${courtCase.id}`, { visibility });
  const status = async () => (await backstage.api().get(`/invites/${token}`)).data.status;
  const page = await openApp({ path });
  const question = page.getByRole('dialog');
  await expect(page.getByText('for the invited partner alone, and works once')).toBeVisible();
  await statementField(page).fill(SAMPLE_ANSWER);
  await expect(consent(page)).not.toBeChecked();
  await consent(page).click();
  await fillOnboarding(page, 'Male', '30s');

  await setVisibility('public');
  await button(page, 'Send as a guest').click();
  await expect(question).toContainText('If you filed this case, don’t send a test');
  await expect(question).toContainText('This case is public');
  await expectAccessible(page);
  await button(page, 'Cancel').click();
  expect(await status()).toBe('open');

  await setVisibility('private');
  await button(page, 'Send as a guest').click();
  await expect(question).toContainText('This case is private');
  await page.route(`**/invites/${token}`, async (route) => {
    if (route.request().method() === 'POST') await setVisibility('public');
    await route.continue();
  });
  await button(page, 'Yes, send it').click();
  await expect(page.getByRole('alert')).toContainText('has just made this case public');
  await expect(page.getByText('This case is public, but')).toBeVisible();
  expect(await status()).toBe('open');

  await sendStatement(page);
  await expect(finalRuling(page)).toBeVisible();
  await expect(consent(page)).toBeChecked();
});

test('the draft follows the case: to a second tab, and from an expired link to a new one', async ({
  openApp,
  backstage,
}) => {
  const { owner, courtCase, path, token } = await invitedCase(backstage);
  const first = await openApp({ path });
  const second = await first.context().newPage();
  await second.goto(path);
  await expect(statementField(second)).toBeVisible();
  await statementField(first).fill(SAMPLE_ANSWER);
  await expect(statementField(second)).toHaveValue(SAMPLE_ANSWER);
  await statementField(second).press('ControlOrMeta+End');
  await statementField(second).pressSequentially(' Sorry.');
  const whole = `${SAMPLE_ANSWER} Sorry.`;
  for (const tab of [first, second]) await expect(statementField(tab)).toHaveValue(whole);
  await second.close();

  await first.route(`**/invites/${token}`, (route) =>
    route.fulfill({ json: { status: 'expired' } }),
  );
  await first.reload();
  await expect(first.getByRole('heading', { name: 'This link has expired' })).toBeVisible();
  const { data: fresh } = await owner.api.post<Invite>(`/cases/${courtCase.id}/invite`);
  await first.goto(fresh.url);
  await expect(statementField(first)).toHaveValue(whole);

  await first.goto((await invitedCase(backstage)).path);
  await expect(statementField(first)).toHaveValue('');
});

test('a mangled link says that it cannot be found', async ({ openApp, backstage }) => {
  const { path, token } = await invitedCase(backstage);
  const page = await openApp({ path: path.slice(0, -5) });
  const lost = page.getByRole('heading', { name: 'We can’t find this link' });
  await expect(lost).toBeVisible();
  const cutShort = [`${INVITE_PATH}/`, '/app/inv', '/ap'];
  const wrongPath = [`/app/invites/${token}`, `/invite/${token}`, `/invites/${token}`];
  for (const mangled of [...cutShort, ...wrongPath, `${path}%`, `/app/%invite/${token}`]) {
    await page.goto(mangled);
    await expect(lost, mangled).toBeVisible();
  }
});

test('the partner takes their words back from the jury, and leaves the case', async ({
  openApp,
  backstage,
}) => {
  const { courtCase, token } = await invitedCase(backstage, { visibility: 'public' });
  const [user, commenter] = [await backstage.member(), await backstage.member()];
  await answerLink(user, token);
  const comment = 'Locked away, really?';
  await commenter.api.post(`/cases/${courtCase.id}/comments`, { text: comment });
  const juryPath = `/app/jury/${courtCase.id}`;
  const juror = await openApp({ user: await backstage.guest(), path: juryPath });
  for (const words of [SAMPLE_ANSWER, comment]) await expect(shown(juror, words)).toBeVisible();

  const partner = await openApp({ user, path: `/app/cases/${courtCase.id}` });
  await expect(partner.getByText('includes your statement')).toBeVisible();
  await consent(partner).click();
  await expect(partner.getByText('but not your statement')).toBeVisible();
  await juror.reload();
  await button(juror, 'Read the full verdict').click();
  await expect(shown(juror, 'Only one side was heard')).toBeVisible();
  await expect(juror.locator('body')).not.toContainText(/locked away|didn’t finish|failed/i);

  await button(partner, 'Leave this case').click();
  await button(partner, 'Leave for good').click();
  await expect(partner.getByText('You left the case')).toBeVisible();
  await expect(partner.getByText(courtCase.title)).toHaveCount(0);
  await partner.goto(juryPath);
  await expect(partner.getByText('You can’t vote on your own case')).toBeVisible();
});

test('making a hidden case public says that it stays hidden', async ({ openApp, backstage }) => {
  const { owner, courtCase, token } = await invitedCase(backstage);
  const partner = await backstage.guest();
  await answerLink(partner, token);
  await partner.api.post('/reports', {
    targetType: 'case',
    targetId: courtCase.id,
    reason: 'privacy',
  });
  const page = await openApp({ user: owner, path: `/app/cases/${courtCase.id}` });
  await button(page, 'More').click();
  await page.getByRole('switch', { name: 'Public' }).click();
  await expect(page.getByRole('dialog')).toContainText('it will stay hidden');
  await button(page, 'Make it public').click();
  await expect(page.getByText('The case stays hidden')).toBeVisible();
  await expect(page.getByText('The case is now public')).toBeHidden();
});
