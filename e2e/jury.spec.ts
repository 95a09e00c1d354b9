import type { Onboarding, VoteChoice } from '@couple-verdict/contract';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/fixtures';
import { signIn } from './support/steps';

const PUBLIC = { visibility: 'public' } as const;
const voteButtons = (page: Page) =>
  page.getByRole('radiogroup', { name: 'Who is more at fault?' }).getByRole('radio');

test('acceptance 6: the fifth vote brings the charts, and the percentages add to 100', async ({
  openApp,
  backstage,
}) => {
  const title = 'One vote short';
  const { id } = await backstage.judgedCase(await backstage.member(), { ...PUBLIC, title });
  const earlier: [Partial<Onboarding>, VoteChoice][] = [
    [{}, 'A'],
    [{}, 'equal'],
    [{ gender: 'male', ageBand: '30s' }, 'B'],
    [{ gender: 'male', ageBand: '40s' }, 'B'],
  ];
  for (const [profile, choice] of earlier)
    await (await backstage.member(profile)).api.post(`/cases/${id}/votes`, { choice });

  const page = await openApp({ user: await backstage.member(), path: '/app/jury' });
  await page.getByRole('radio', { name: 'Most voted' }).click();
  await page.getByRole('button', { name: new RegExp(`${title}.*4 votes`) }).click();
  await expect(page.getByText('Vote to see how the jury split.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'By gender' })).toHaveCount(0);

  await page.getByRole('radio', { name: 'Partner more at fault' }).click();
  await expect(page.getByRole('heading', { name: 'By gender' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'By age' })).toBeVisible();
  const rows = page.getByRole('img', { name: /votes:/ });
  await expect(rows).toHaveText([/The jury/, /Female/, /Male/, /20s/, /Others/]);
  for (const row of await rows.allInnerTexts())
    expect(row.match(/\d+(?=%)/g)!.reduce((sum, share) => sum + Number(share), 0)).toBe(100);
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Both equal' }).click();
  await expect(rows.first()).toHaveAccessibleName(
    'The jury, 5 votes: Submitter more at fault 20%, both equal 40%, Partner more at fault 40%',
  );
});

test('acceptance 7: the vote buttons are disabled on one’s own public case', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  await backstage.judgedCase(user, { ...PUBLIC, title: 'My own case' });
  const page = await openApp({ user, path: '/app/jury' });
  await expect(page.getByRole('button', { name: /My own case/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /My own case/ }).click();
  await expect(voteButtons(page)).toHaveCount(3);
  for (const button of await voteButtons(page).all()) await expect(button).toBeDisabled();
  await expect(page.getByText('You can’t vote on your own case.')).toBeVisible();
});

test('a guest signs in to comment, keeps the text, and the owner sees it arrive', async ({
  openApp,
  backstage,
}) => {
  const owner = await backstage.member();
  const path = `/app/jury/${(await backstage.judgedCase(owner, PUBLIC)).id}`;
  const ownersPage = await openApp({ user: owner, path });
  await expect(ownersPage.getByText('No comments yet')).toBeVisible();

  const page = await openApp({ user: await backstage.guest(), path });
  const field = page.getByRole('textbox', { name: 'Comment' });
  await field.fill('One text would have done it.');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await signIn(page);
  await expect(field).toHaveValue('One text would have done it.');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(field).toHaveValue('');
  await expect(page.getByText('One text would have done it.')).toBeInViewport();
  await expect(ownersPage.getByText('One text would have done it.')).toBeVisible();
});

test('a juror reads both sides and the full verdict, until the guest partner reports the case', async ({
  openApp,
  backstage,
}) => {
  const [owner, partner] = [await backstage.member(), await backstage.guest()];
  const { id, title } = await backstage.judgedCase(owner, {
    ...PUBLIC,
    title: 'Told without asking',
  });
  const { data: invite } = await owner.api.post(`/cases/${id}/invite`);
  const text = 'I said that morning that my meeting might run late, and I called six times.';
  await partner.api.post(`/invites/${invite.token}`, { text, mayPublish: true });
  await owner.api.post(`/cases/${id}/judge`);
  const path = `/app/jury/${id}`;

  const jurorsPage = await openApp({ user: await backstage.member(), path: '/app/jury' });
  await jurorsPage.getByRole('button', { name: title }).click();
  await expect(jurorsPage.getByText(text)).toBeVisible();
  await jurorsPage.getByRole('button', { name: 'Read the full verdict' }).click();
  await expect(jurorsPage.getByRole('heading', { name: /Considerations/ })).toBeVisible();

  const page = await openApp({ user: partner, path });
  await expect(voteButtons(page).first()).toBeDisabled();
  await page.getByRole('button', { name: 'Case options' }).click();
  await page.getByRole('button', { name: 'Report' }).click();
  await page.getByRole('radio', { name: 'I don’t want it public' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Hidden after being reported')).toBeVisible();

  await jurorsPage.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(jurorsPage.getByRole('heading', { name: 'Not available' }).first()).toBeVisible();
  await expect(jurorsPage.getByText(title)).toHaveCount(0);
});
