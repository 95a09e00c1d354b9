import type { Replay } from '@couple-verdict/contract';
import type { Page } from '@playwright/test';
import { button } from './support/filing';
import { expect, expectAccessible, test } from './support/fixtures';
import { answerLink, invitedCase } from './support/invites';
import { signIn } from './support/steps';

const CHAT = {
  chatSpeaker: 'Jo',
  story: `[06/01, 19:00] Jo: I have the table by the window
[06/01, 19:10] Jo: Are you nearly here?
[06/01, 19:23] Jo: The waiter has asked twice now
[06/01, 19:50] Sam: Meeting ran over. Just order without me
[06/01, 19:51] Jo: It is our anniversary
[06/01, 19:52] Sam: I know, and I could not get to my phone
[06/01, 19:53] Jo: I feel like I never come first
[06/01, 19:54] Sam: That is not fair
[06/01, 19:55] Jo: Forget it. I am going home
[06/01, 19:58] Sam: Please wait, I am in a taxi
[06/01, 20:09] Sam: I am here. Where did you go?
[06/01, 20:15] Sam: Please pick up`,
};

const replayPath = (caseId: string) => `/app/cases/${caseId}?view=replay`;
const bubble = (page: Page, text: string) => page.getByRole('log').getByText(text, { exact: true });

async function edgeOf(page: Page, text: string) {
  const { x, width } = (await bubble(page, text).boundingBox())!;
  return x > page.viewportSize()!.width - x - width ? 'right' : 'left';
}

test('with reduced motion a replay shows whole, and is made again twice, switched and reported', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const { id } = await backstage.judgedCase(user);
  const page = await openApp({ user, path: `/app/cases/${id}`, reducedMotion: 'reduce' });
  await page.getByRole('tab', { name: 'Replay' }).click();
  await expect(page.getByText('Uses 1 AI request (9 left today)')).toContainText('3 of 3');
  await expectAccessible(page);
  await button(page, 'Make the replay').click();

  await expect(page.getByText('Reconstructed by AI from one statement')).toBeVisible();
  const [{ messages }]: [Replay] = (await user.api.get(`/cases/${id}/replay`)).data.items;
  await expect(page.getByText(`All ${messages.length} messages`)).toBeVisible();
  await expect(bubble(page, messages.at(-1)!.text)).toBeVisible();
  await expect(bubble(page, 'I feel like I never come first')).toBeVisible();
  await expect(bubble(page, 'quoted')).toHaveCount(1);
  await expect(page.getByText('Afterwards the submitter refused six calls.')).toBeVisible();
  await page.getByRole('button', { name: 'Turning point' }).click();
  await expect(page.getByText(messages.find(({ instead }) => instead)!.instead!)).toBeVisible();
  await expectAccessible(page);

  for (const take of [2, 3]) {
    await button(page, `New replay, ${4 - take} left`).click();
    await expect(page.getByText(`Uses 1 AI request (${10 - take} left today)`)).toBeVisible();
    await button(page, 'Make another').click();
    await expect(page.getByText(`Take ${take}`)).toBeVisible();
  }
  await expect(button(page, 'New replay, 0 left')).toBeDisabled();
  const reaction = messages.at(-1)!.text;
  await expect(bubble(page, reaction)).toBeHidden();
  await button(page, 'Earlier replay').click();
  await button(page, 'Earlier replay').click();
  await expect(button(page, 'Earlier replay')).toBeDisabled();
  await expect(bubble(page, reaction)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Report this answer').click();
  await page.getByRole('radio', { name: 'Makes things up' }).click();
  await button(page, 'Send report').click();
  await expect(page.getByText('Report sent')).toBeVisible();

  await button(page, 'See how to make up').click();
  await expect(page.getByRole('heading', { name: 'Your way back' })).toBeInViewport();
});

test('it follows the newest bubble, but leaves a reader who scrolled up where they are', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const { id } = await backstage.judgedCase(user, CHAT);
  const { messages } = (await user.api.post<Replay>(`/cases/${id}/replay`)).data;
  const page = await openApp({ user, path: '/health', viewport: { width: 320, height: 568 } });
  await page.clock.install();
  await page.goto(replayPath(id));
  await expect(page.getByRole('log')).toBeAttached();
  await page.clock.pauseAt(Date.now() + 600_000);

  // The chat's clock moves only here, so a slow machine cannot miss a message.
  const playTo = (shown: number) =>
    expect(async () => {
      await page.clock.runFor(400);
      expect(await page.getByText(`${shown} of ${messages.length}`).count()).toBe(1);
    }).toPass({ intervals: [20] });
  const message = (place: number) => bubble(page, messages[place - 1]!.text);
  const untilInView = (place: number) =>
    expect(async () => {
      await page.clock.runFor(1);
      await expect(message(place)).toBeInViewport({ ratio: 1, timeout: 500 });
    }).toPass();

  const last = messages.length;
  await playTo(last);
  await button(page, 'Play from the start').click();
  await expect(page.getByRole('img', { name: 'Typing' })).toBeVisible();
  await expect(message(1)).toBeHidden();
  await playTo(last - 2);
  await untilInView(last - 2);
  await expect(message(1)).not.toBeInViewport();

  await page.getByTestId('replay-scroll').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(message(1)).toBeInViewport({ timeout: 500 });
  }).toPass();
  await playTo(last - 1);
  await expect(button(page, 'Go to the newest message')).toBeVisible();
  await expect(message(1)).toBeInViewport();
  await button(page, 'Go to the newest message').click();
  await untilInView(last - 1);

  await button(page, 'Pause').click();
  await page.clock.runFor(10_000);
  await expect(message(last)).toBeHidden();
  await page.clock.resume();
  await expectAccessible(page);
  await button(page, 'Show all').click();
  await expect(message(last)).toBeVisible();
  await expect(page.getByText('27 minutes later')).toBeVisible();
});

test('a replay being written is still pending after leaving, and arrives by itself', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const { id } = await backstage.judgedCase(user);
  const page = await openApp({ user, path: replayPath(id) });
  await backstage.steerModel({ hold: 'replay' });
  await button(page, 'Make the replay').click();
  await expect.poll(async () => (await user.api.get(`/cases/${id}/replay`)).data.pending).toBe(1);

  await page.reload();
  await expect(page.getByText('Writing the replay')).toBeVisible();
  await expect(button(page, 'Make the replay')).toBeHidden();
  await expectAccessible(page);
  await backstage.steerModel({ hold: null });
  await expect(button(page, 'New replay, 2 left')).toBeEnabled();
});

test('a failed replay costs nothing, and can be tried again', async ({ openApp, backstage }) => {
  const user = await backstage.member();
  const { id } = await backstage.judgedCase(user);
  const page = await openApp({ user, path: replayPath(id) });
  await backstage.steerModel({ malformed: 2 });
  await button(page, 'Make the replay').click();
  await expect(page.getByRole('alert')).toContainText('used no replay and no request');
  await expectAccessible(page);
  await button(page, 'Try again').click();
  await expect(button(page, 'New replay, 2 left')).toBeEnabled();
  expect((await user.api.get('/me')).data.aiRequestsLeft).toBe(8);

  await backstage.steerModel({ malformed: 2 });
  await button(page, 'New replay, 2 left').click();
  await button(page, 'Make another').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await button(page, 'Close').click();
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(button(page, 'New replay, 2 left')).toBeEnabled();
});

test('a guest partner signs in to make one, and each reader’s own side is on the right', async ({
  openApp,
  backstage,
}) => {
  const { owner: user, courtCase, token } = await invitedCase(backstage);
  const guest = await backstage.guest();
  await answerLink(guest, token);
  const visit = { path: replayPath(courtCase.id), reducedMotion: 'reduce' } as const;
  const owner = await openApp({ ...visit, user });
  const partner = await openApp({ ...visit, user: guest });

  await button(partner, 'Sign in to make a replay').click();
  await signIn(partner);
  await button(partner, 'Make the replay').click();
  for (const page of [owner, partner])
    await expect(page.getByText('Reconstructed by AI from both statements')).toBeVisible();

  const [replay]: Replay[] = (await user.api.get(`/cases/${courtCase.id}/replay`)).data.items;
  for (const { sender, text } of replay!.messages) {
    const edges = [await edgeOf(owner, text), await edgeOf(partner, text)];
    expect(edges).toEqual(sender === 'A' ? ['right', 'left'] : ['left', 'right']);
  }
});
