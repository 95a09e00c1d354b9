import type { Case } from '@couple-verdict/contract';
import type { Page, WebSocketRoute } from '@playwright/test';
import { newAddress } from './support/backstage';
import { expect, expectAccessible, test } from './support/fixtures';
import { answerLink, invitedCase, SAMPLE_DISCLOSURE } from './support/invites';
import { answerAsGuest, createLink, finalRuling, statementField } from './support/partnerSteps';
import { fillOnboarding, signIn } from './support/steps';

function countLoads(...pages: Page[]) {
  let loads = 0;
  for (const page of pages) page.on('load', () => (loads += 1));
  return () => loads;
}

test('acceptance 4: a guest answers the link, and version 2 reaches both screens with no reload', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const { id, verdict: first } = await backstage.judgedCase(user);
  const owner = await openApp({ user, path: `/app/cases/${id}` });
  const link = await createLink(owner);
  await owner.getByRole('button', { name: 'Close' }).click();
  await expect(owner.getByText('Waiting for your partner')).toBeVisible();

  const partner = await openApp({ path: link });
  const reloads = countLoads(owner, partner);
  await expect(partner.getByText('You both get a share of the fault')).toBeVisible();
  await expect(partner.getByRole('checkbox')).toBeVisible();
  await expect(partner.locator('body')).not.toContainText(/fifty minutes|\d%/);
  await expect(partner.locator('body')).not.toContainText(first!.detail.headline);
  await expectAccessible(partner);

  await backstage.steerModel({ hold: 'weigh' });
  await answerAsGuest(partner);
  for (const page of [owner, partner])
    await expect(page.getByText('Second hearing · both statements are in')).toBeVisible();
  await backstage.steerModel({ hold: null });
  for (const page of [owner, partner]) await expect(finalRuling(page)).toBeVisible();

  const { data: heard } = await user.api.get<Case>(`/cases/${id}`);
  expect(heard).toMatchObject({ state: 'final', verdict: { version: 2 } });
  const { faultA, faultB, detail } = heard.verdict!;
  await expect(
    owner.getByRole('img', { name: `Me ${faultA}%, Partner ${faultB}%` }).first(),
  ).toBeVisible();
  await expect(
    partner.getByRole('img', { name: `Submitter ${faultA}%, Me ${faultB}%` }).first(),
  ).toBeVisible();
  await expectAccessible(partner);

  const news = detail.facts.filter(({ status }) => status === 'onlyB' || status === 'disputed');
  expect(news).not.toEqual([]);
  for (const [page, side] of [
    [owner, 'faultA'],
    [partner, 'faultB'],
  ] as const) {
    const changes = page.getByRole('heading', { name: 'What changed' }).locator('../..');
    await expect(changes).toContainText(
      new RegExp(`Before.*Me ${first![side]}.*Now.*Me ${heard.verdict![side]}`),
    );
    await changes.getByRole('button', { name: 'new or disputed' }).click();
    for (const { text } of news) await expect(changes).toContainText(text);
  }
  await owner
    .getByRole('button', { name: `First ruling ${first!.faultA}:${first!.faultB}` })
    .click();
  await expect(owner.getByRole('dialog')).toContainText(first!.detail.orders[0]!);
  await owner.getByRole('button', { name: 'Close' }).click();
  await expect(partner.getByRole('button', { name: 'First ruling' })).toBeHidden();

  const step = (page: Page, who: string) =>
    page.getByRole('checkbox', { name: detail.steps.find((step) => step.who === who)!.action });
  await expect(step(partner, 'A')).toBeDisabled();
  await expect(step(owner, 'B')).toBeDisabled();
  await step(partner, 'B').click();
  await expect(step(owner, 'B')).toBeChecked();
  await step(owner, 'A').click();
  await expect(step(partner, 'A')).toBeChecked();
  await step(partner, 'both').click();
  for (const page of [owner, partner])
    await expect(page.getByText('This court is adjourned')).toBeVisible();
  expect(reloads()).toBe(0);
});

test('acceptance 5: a used link says "already used", and leads only the partner to the verdict', async ({
  openApp,
  backstage,
}) => {
  const { path } = await invitedCase(backstage);
  const [partner, latecomer] = await Promise.all([openApp({ path }), openApp({ path })]);
  const reloads = countLoads(latecomer);
  const lateText = 'I opened the same link on my laptop and wrote all of this out a second time.';
  await statementField(latecomer).fill(lateText);
  await fillOnboarding(latecomer, 'Male', '30s');
  await answerAsGuest(partner);
  await expect(finalRuling(partner)).toBeVisible();

  // Send finds the link used, unless the page's own next reading has found that first.
  await latecomer
    .getByRole('button', { name: 'Send as a guest' })
    .evaluateAll((buttons: HTMLElement[]) => buttons[0]?.click());
  await expect(latecomer.getByRole('heading', { name: 'already used' })).toBeVisible();
  await expect(latecomer.getByText(lateText)).toBeVisible();
  await expect(latecomer.getByRole('button', { name: 'See the verdict' })).toBeHidden();
  await expectAccessible(latecomer);
  expect(reloads()).toBe(0);

  await partner.goto(path);
  await expect(partner.getByRole('heading', { name: 'already used' })).toBeVisible();
  await expect(partner.getByText('What you wrote is kept')).toBeHidden();
  await partner.getByRole('button', { name: 'See the verdict' }).click();
  await expect(finalRuling(partner)).toBeVisible();
});

test('a guest partner finds the case under their own, and signs in to keep it', async ({
  openApp,
  backstage,
}) => {
  const { courtCase, token } = await invitedCase(backstage);
  const guest = await backstage.guest();
  await answerLink(guest, token);
  const page = await openApp({ user: guest });
  await page.getByRole('button', { name: courtCase.title }).click();
  const offer = page.getByRole('status').filter({ hasText: 'Keep this case' });
  await offer.getByRole('button', { name: 'Sign in' }).click();
  const email = newAddress();
  await signIn(page, email);
  await expect(finalRuling(page)).toBeVisible();
  await expect(offer).toBeHidden();

  const otherDevice = await backstage.member({}, email);
  expect((await otherDevice.api.get(`/cases/${courtCase.id}`)).data.role).toBe('partner');
});

test('to the owner, a partner’s disclosure reads exactly like a failed hearing', async ({
  openApp,
  backstage,
}) => {
  async function afterAnswer(text?: string) {
    const { owner: user, courtCase, path } = await invitedCase(backstage);
    const owner = await openApp({ user, path: `/app/cases/${courtCase.id}` });
    await expect(owner.getByText('Waiting for your partner')).toBeVisible();
    if (!text) await backstage.steerModel({ malformed: 50 });
    const partner = await openApp({ path });
    await answerAsGuest(partner, text);
    await expect(owner.getByText('The second hearing didn’t finish')).toBeVisible();
    await expect(owner.getByRole('button', { name: 'Try again' })).toBeVisible();
    const ownerSees = await owner.getByRole('main').ariaSnapshot();
    return { partner, ownerSees: ownerSees.replaceAll(courtCase.caseNo, '') };
  }

  const disclosed = await afterAnswer(SAMPLE_DISCLOSURE);
  await expect(disclosed.partner.getByText('The court gives no ratio here')).toBeVisible();
  await expect(disclosed.partner.getByRole('link', { name: /^Call/ }).first()).toBeVisible();
  await expectAccessible(disclosed.partner);

  const failed = await afterAnswer();
  expect(disclosed.ownerSees).toBe(failed.ownerSees);
});

test('a token that expires while the socket is down is renewed, and the missed final shows', async ({
  openApp,
  backstage,
}) => {
  const { owner: user, courtCase, token } = await invitedCase(backstage);
  const page = await openApp({ user, path: '/health' });
  const sockets: WebSocketRoute[] = [];
  const accepted: string[] = [];
  let isDown = false;
  let hasExpired = false;
  await page.routeWebSocket('**/ws', (socket) => {
    if (isDown) return socket.close();
    sockets.push(socket);
    const server = socket.connectToServer();
    let offered = '';
    socket.onMessage((frame) => {
      offered = JSON.parse(String(frame)).token;
      // The stand-in's clock cannot be moved, so the old token is spoiled on its way there.
      server.send(hasExpired ? String(frame).replace(user.tokens.accessToken, 'expired') : frame);
    });
    server.onMessage((frame) => {
      if (JSON.parse(String(frame)).type === 'ready') accepted.push(offered);
      socket.send(frame);
    });
  });
  await page.goto(`/app/cases/${courtCase.id}`, { waitUntil: 'networkidle' });
  await expect.poll(() => accepted).toEqual([user.tokens.accessToken]);
  await expect(page.getByText('Waiting for your partner')).toBeVisible();

  isDown = hasExpired = true;
  await Promise.all(sockets.map((socket) => socket.close()));
  await answerLink(await backstage.guest(), token);
  isDown = false;

  await expect(finalRuling(page)).toBeVisible();
  await expect.poll(() => accepted.length).toBe(2);
  expect(accepted[1]).not.toBe(user.tokens.accessToken);
});
