import type { Me } from '@couple-verdict/contract';
import { startMailServer, type MailServer } from '../server/src/testing/mailServer';
import { Backstage } from './support/backstage';
import { button, casePath, shown } from './support/filing';
import { expect, expectAccessible, REPOSITORY_ROOT, test } from './support/fixtures';
import { answerLink, invitedCase } from './support/invites';
import { holdNextWrite } from './support/network';
import { createLink } from './support/partnerSteps';
import { startStandIn, type StandIn } from './support/standIn';
import { putAway, bringBack } from './support/steps';

test('the dot, the card and the inbox tell of an answer, until the case is opened', async ({
  openApp,
  backstage,
}) => {
  const { owner, courtCase, token } = await invitedCase(backstage);
  await owner.api.post('/notices/read', {});
  const page = await openApp({ user: owner });
  const dottedTab = page.getByRole('tab', { name: 'Trial, unread' });
  await expect(shown(page, courtCase.title).first()).toBeVisible();
  await expect(dottedTab).toHaveCount(0);

  await answerLink(await backstage.guest(), token);
  await expect(dottedTab).toBeVisible();
  const card = page.getByRole('button', { name: /Your partner answered/ });
  await expect(card).toContainText(courtCase.title);
  await expectAccessible(page);

  await button(page, 'Inbox, unread').click();
  const answered = new RegExp(`^Your partner answered, ${courtCase.title}, .*unread`);
  await expect(page.getByRole('button', { name: /^The second hearing has ended/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: answered }).click();
  await expect(page).toHaveURL(casePath(courtCase));
  await expect
    .poll(async () => (await owner.api.get('/notices?scope=unread')).data.items)
    .toEqual([]);

  await page.goto('/app');
  await expect(button(page, 'Inbox')).toBeVisible();
  await expect(dottedTab.or(card)).toHaveCount(0);
});

test.describe('on a server that sends mail', () => {
  let mail: MailServer;
  let server: StandIn;
  test.beforeAll(async () => {
    mail = await startMailServer();
    server = await startStandIn(REPOSITORY_ROOT, 'built', { SMTP_URL: mail.url });
  });
  test.afterAll(() => server.stop().then(mail.close));

  test('the owner asks for an e-mail with the link, gets it while away, chooses topics and stops it', async ({
    openApp,
  }) => {
    const backstage = new Backstage(server.url);
    const owner = await backstage.member();
    const me = async () => (await owner.api.get<Me>('/me')).data;
    const courtCase = await backstage.judgedCase(owner);
    const page = await openApp({ baseURL: server.url, user: owner, path: casePath(courtCase) });
    const link = await createLink(page);
    const offer = page.getByRole('switch', { name: /E-mail me when there’s news/ });
    await expect(offer).not.toBeChecked();
    await offer.click();
    await expect.poll(me).toMatchObject({ emailNotices: 'on' });

    // The case stays open in a tab that nobody looks at.
    await putAway(page);
    await answerLink(await backstage.guest(), link.split('/').at(-1)!);
    await expect.poll(() => mail.lettersTo(owner.me.email!)).toHaveLength(1);
    await bringBack(page);

    await page.goto('/app/me/notifications');
    const verdicts = page.getByRole('switch', { name: 'A verdict is ready' });
    const comments = page.getByRole('switch', { name: 'Someone comments' });
    const release = await holdNextWrite(page, '/me');
    for (const control of [verdicts, comments, comments, comments]) await control.click();
    for (const control of [verdicts, comments]) await expect(control).not.toBeChecked();
    await release();
    await expect.poll(me).toMatchObject({ notifications: { verdicts: false, comments: false } });
    for (const control of [verdicts, comments]) await expect(control).not.toBeChecked();
    await expectAccessible(page);

    const [letter] = mail.lettersTo(owner.me.email!);
    await page.goto(/List-Unsubscribe:\s+<(\S+)>/.exec(letter!)![1]!);
    await expectAccessible(page);
    await button(page, 'Stop the e-mails').click();
    await expect(page.getByRole('heading', { name: 'The e-mails have stopped' })).toBeVisible();
    expect(await me()).toMatchObject({ emailNotices: 'off' });
  });
});
