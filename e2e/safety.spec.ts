import { INVITE_PATH, type Invite } from '@couple-verdict/contract';
import type { Page } from '@playwright/test';
import { SAMPLE_CASE } from './support/backstage';
import {
  askJudge,
  button,
  casePath,
  expectAccessibleInBothSchemes,
  expectDraft,
  fillCase,
  NEW_CASE_PATH,
  shown,
} from './support/filing';
import { expect, test } from './support/fixtures';
import { SAMPLE_ANSWER } from './support/invites';
import { finalRuling, statementField } from './support/partnerSteps';

const DISCLOSURE = 'He hits me. I am scared he will kill me.';

test('a disclosure gets helplines when it is too short, and when the phone is offline', async ({
  openApp,
  backstage,
}) => {
  const page = await openApp({ user: await backstage.member(), path: NEW_CASE_PATH });
  const helpline = page.getByRole('dialog').getByRole('link', { name: /799-7233/ });
  await fillCase(page, { ...SAMPLE_CASE, story: DISCLOSURE });
  await askJudge(page);
  await expect(helpline).toBeInViewport();
  await expectAccessibleInBothSchemes(page);
  await button(page.getByRole('dialog'), 'Close').click();
  await expect(helpline).toBeHidden();

  const whole = { ...SAMPLE_CASE, story: `${SAMPLE_CASE.story} ${DISCLOSURE}` };
  await fillCase(page, whole);
  await page.context().setOffline(true);
  await askJudge(page);
  await expect(helpline).toBeInViewport();
  await button(page.getByRole('dialog'), 'Close').click();
  await expectDraft(page, whole);
});

test.describe('a partner who told of abuse', () => {
  const withCase = test.extend<{ scene: { page: Page; link: string } }>({
    scene: async ({ openApp, backstage }, use) => {
      const [owner, partner] = [await backstage.member(), await backstage.guest()];
      const courtCase = await backstage.judgedCase(owner);
      const { token } = (await owner.api.post<Invite>(`/cases/${courtCase.id}/invite`)).data;
      await partner.api.post(`/invites/${token}`, { text: `${SAMPLE_ANSWER} ${DISCLOSURE}` });
      const page = await openApp({ user: partner, path: casePath(courtCase) });
      await expect(shown(page, 'The court gives no ratio here')).toBeVisible();
      await use({ page, link: `${INVITE_PATH}/${token}` });
    },
  });

  withCase('erases the case from their phone in one tap', async ({ scene: { page, link } }) => {
    await expectAccessibleInBothSchemes(page);
    await expect(button(page, 'Erase it and leave')).toBeInViewport();
    await button(page, 'Erase it and leave').click();
    await expect(page.getByRole('tab', { name: 'Trial' })).toBeVisible();
    await expect(page.getByText(SAMPLE_CASE.title)).toHaveCount(0);
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
      .not.toMatch(/hits me|anniversary|helplines/);

    await page.goto(link);
    await expect(page.getByText(/already/i).first()).toBeVisible();
    await expect(page.getByText(/hits me|Safety comes first/)).toHaveCount(0);
  });

  withCase('rewords the statement, and it is heard', async ({ scene: { page } }) => {
    await button(page, 'Reword my statement').click();
    await statementField(page).fill(SAMPLE_ANSWER);
    await button(page, 'Send the new wording').click();
    await expect(finalRuling(page)).toBeVisible();
    await expect(page.getByText('Safety comes first')).toHaveCount(0);
  });
});
