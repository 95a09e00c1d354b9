import type { NewCase, ScreenshotReading } from '@couple-verdict/contract';
import type { Locator, Page } from '@playwright/test';
import { drawScreenshot } from '../server/src/testing/screenshots/draw';
import { SAMPLE_CASE } from './support/backstage';
import { longExport, pickFiles, QUARREL, stamped } from './support/chats';
import { askJudge, button, field, fillCase, NEW_CASE_PATH, ratioFigure } from './support/filing';
import { expect, expectAccessible, test } from './support/fixtures';
import { invitedCase, SAMPLE_ANSWER } from './support/invites';
import { finalRuling, statementField } from './support/partnerSteps';
import { fillOnboarding, signIn } from './support/steps';

const sheet = (page: Page) => page.getByRole('dialog');
const row = (page: Page, name: string | RegExp) => sheet(page).getByRole('button', { name });
const message = (page: Page, name: string) => sheet(page).getByRole('checkbox', { name });
const textFile = (name: string, text: string | Buffer) => ({
  name,
  mimeType: 'text/plain',
  buffer: Buffer.from(text),
});

async function fileCase(page: Page): Promise<NewCase> {
  const sending = page.waitForRequest((each) => each.url().endsWith('/cases') && !!each.postData());
  await askJudge(page);
  const form = (await sending).postDataJSON();
  await expect(ratioFigure(page)).toBeVisible();
  return form;
}

async function replay(page: Page): Promise<Locator> {
  await page.getByRole('tab', { name: 'Replay' }).click();
  await button(page, 'Make the replay').click();
  await expect(page.getByRole('button', { name: 'Turning point' })).toBeVisible();
  return page.getByRole('log');
}

test('a quarrel is cut from a long export, mended, kept in the draft, cited and replayed', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const page = await openApp({ user, path: NEW_CASE_PATH, reducedMotion: 'reduce' });
  await fillCase(page);
  await page.getByRole('button', { name: 'Add the chat' }).click();

  const pick = (file: ReturnType<typeof textFile>) =>
    pickFiles(row(page, 'Pick an export'), [file]);
  for (const [file, problem] of [
    [textFile('list.txt', 'Eggs, milk and bread.'), 'No chat was found'],
    [textFile('chat.zip', 'PK\x03\x04 cut short'), 'damaged'],
    [textFile('all.txt', Buffer.alloc(11 * 2 ** 20, 'a')), 'over 10 MB'],
  ] as const) {
    await pick(file);
    await expect(sheet(page).getByRole('alert')).toContainText(problem);
  }
  await expectAccessible(page);

  await pick(textFile('WhatsApp Chat with Tom.txt', longExport(3000)));
  await row(page, /^Mia/).click();
  await expect(message(page, 'the newest message')).toBeInViewport();
  await expect(button(sheet(page), 'Next')).toBeDisabled();
  await message(page, 'the newest message').click();
  await button(sheet(page), 'Find a word or a day').click();
  await field(page, 'Find a word or a day').fill('HOME BY 8');
  await row(page, 'home by 8').click();
  await message(page, 'home by 8').click();
  await expect(sheet(page).getByRole('alert')).toContainText('The judge takes up to 120');
  await button(sheet(page), 'Start over').click();
  await message(page, 'home by 8').click();
  await message(page, 'by text').click();
  await expect(sheet(page)).toContainText('5 of 120 messages');
  await expectAccessible(page);
  await button(sheet(page), 'Next').click();

  await row(page, 'see you').click();
  await button(sheet(page), 'Drop').click();
  await row(page, 'ran over').click();
  await button(sheet(page), 'Switch side').click();
  await button(sheet(page), 'Undo').click();
  await row(page, 'ran over').click();
  await button(sheet(page), 'Edit').click();
  await field(page, 'Message').fill('the meeting ran over, sorry');
  await button(sheet(page), 'Save').click();
  await expectAccessible(page);
  await button(sheet(page), 'Done').click();

  await page.reload();
  await expect(page.getByRole('button', { name: 'Chat added' })).toContainText('4 messages');
  const { story, exhibit } = await fileCase(page);
  const day = '2026-12-23';
  expect(story).toBe(SAMPLE_CASE.story);
  expect(exhibit!.messages).toEqual([
    { from: 'me', day, time: '21:05', text: "you said you'd be home by 8" },
    { from: 'partner', day, time: '21:07', text: 'the meeting ran over, sorry' },
    { from: 'me', day, time: '21:08', text: 'I cooked for us' },
    { from: 'partner', day, time: '21:45', text: "I'm not doing this by text" },
  ]);

  await expect(page.getByText('Message 4 · Submitter’s chat')).toBeVisible();
  await page.getByRole('button', { name: 'The chat you added' }).click();
  await expect(sheet(page)).toContainText(/I cooked for us#321:08/);
  await button(sheet(page), 'Close').click();
  await expect(await replay(page)).toContainText(
    /December 23, 2026.*home by 821:05.*sorry21:07.*37 minutes later.*by text21:45.*Turning point/,
  );
  await expect(page.getByText('The chat you added, not verified')).toBeVisible();
});

test('a group chat in the story box is offered as an exhibit, which its owner keeps back', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const page = await openApp({ user, path: NEW_CASE_PATH, reducedMotion: 'reduce' });
  const heckles = Array.from({ length: 6 }, (_, at) =>
    stamped('23/12/2026', '21:50', 'Sam', `ha ${at}`),
  );
  await field(page, 'Story').fill(longExport(300));
  await expect(row(page, /^Mia/)).toBeVisible();
  await button(sheet(page), 'Close').click();
  await fillCase(page, {
    ...SAMPLE_CASE,
    story: [SAMPLE_CASE.story, '', ...QUARREL, ...heckles].join('\n'),
  });
  await page.getByRole('radio', { name: 'Mia' }).click();
  const partners = page.getByRole('radiogroup', { name: 'Which speaker is your partner?' });
  await expect(partners.getByRole('radio', { checked: false })).toHaveText(['Tom', 'Sam']);

  await button(page, 'Add it as evidence').click();
  await row(page, /^Mia/).click();
  await row(page, /^Tom/).click();
  await button(sheet(page), 'Next').click();
  await button(sheet(page), 'Done').click();
  await expect(field(page, 'Story')).toHaveValue(SAMPLE_CASE.story);
  const form = await fileCase(page);
  expect(form.exhibit!.messages).toHaveLength(QUARREL.length);
  expect(JSON.stringify(form)).not.toMatch(/Mia|Tom|Sam|ha \d/);

  await button(page, 'Invite partner').click();
  const cited = message(page, 'I cooked for us');
  await expect(cited).toBeChecked();
  await page.getByRole('switch', { name: 'Share the chat' }).click();
  await expect(cited).not.toBeChecked();
  await expectAccessible(page);
  const inviting = page.waitForRequest((each) => each.method() === 'POST');
  await button(page, 'Create the link').click();
  expect((await inviting).postDataJSON()).toMatchObject({ shareExhibit: false });
  await button(sheet(page), 'Close').click();
  await expect(await replay(page)).toContainText(/home by 8.*by text/);
});

test('a partner with no account answers with screenshots, and both agree to show them', async ({
  openApp,
  backstage,
  browser,
}) => {
  const { path, owner, courtCase } = await invitedCase(backstage, { visibility: 'public' });
  const { png } = await drawScreenshot(browser, {
    look: 'whatsApp',
    messages: [
      { side: 'right', time: '09:10', text: 'The meeting may run long today' },
      { side: 'left', time: '09:12', text: 'You never put us first' },
      { side: 'right', time: '09:15', text: 'Please start without me' },
    ],
  });
  const page = await openApp({ path, reducedMotion: 'reduce' });
  await statementField(page).fill(SAMPLE_ANSWER);
  await page.getByRole('button', { name: 'Add the chat' }).click();
  const pick = (buffer: Buffer, count = 1) =>
    pickFiles(
      row(page, 'Pick screenshots'),
      Array(count).fill({ name: 'chat.png', mimeType: 'image/png', buffer }),
    );
  await pick(png, 7);
  await expect(sheet(page).getByRole('alert')).toContainText('up to 6');
  await pick(png.subarray(0, 200));
  await fillOnboarding(sheet(page), 'Male', '30s');
  await button(sheet(page), 'Read the screenshots').click();
  await expect(sheet(page).getByRole('alert')).toContainText('Picture 1');
  const reading = page.waitForResponse((each) => each.url().endsWith('/read') && each.ok());
  await pick(png);
  const { messages }: ScreenshotReading = await (await reading).json();
  await row(page, 'The right side').click();
  await button(sheet(page), 'Next').click();
  await button(sheet(page), 'Done').click();
  await expect(statementField(page)).toHaveValue(SAMPLE_ANSWER);
  await page.getByRole('switch', { name: 'Let jurors read my words' }).click();
  await button(page, 'Send as a guest').click();
  await button(page, 'Yes, send it').click();
  await expect(finalRuling(page)).toBeVisible();

  const { api: juror } = await backstage.guest();
  const casePath = `/cases/${courtCase.id}`;
  const forJuror = async () => JSON.stringify((await juror.get(casePath)).data);
  await owner.api.put(`${casePath}/exhibits/consent`, { mayPublish: true });
  expect(await forJuror()).not.toContain('never put us first');
  await page.getByRole('switch', { name: 'Let jurors read the chat' }).click();
  await expect.poll(forJuror).toContain('never put us first');

  await page.getByRole('tab', { name: 'Replay' }).click();
  await button(page, 'Sign in to make a replay').click();
  await signIn(page);
  await button(page, 'Make the replay').click();
  const log = page.getByRole('log');
  await expect(log).toContainText(
    /^MeThe meeting may run long.*Submitter.*never put us first.*MePlease/,
  );
  for (const { text, time } of messages) await expect(log).toContainText(text + (time ?? 'about'));
});
