import { readFile } from 'node:fs/promises';
import { inQuotes } from '@couple-verdict/contract';
import type { Page } from '@playwright/test';
import { SAMPLE_CASE } from './support/backstage';
import {
  button,
  casePath,
  casesOf,
  expectAccessibleInBothSchemes,
  field,
  ratioFigure,
  shown,
} from './support/filing';
import { expect, expectAccessible, test } from './support/fixtures';

const MARKUP = {
  title: '</title><img src=x onerror=alert(1)> & {{name}}',
  labelA: '<u>Bear</u>',
  labelB: '$t(common.back)',
};

const clipboardOf = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

test('the paper shows each fact’s source, each party’s share, and what the other side would be asked', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const judged = await backstage.judgedCase(user, { labelA: 'Bear', labelB: 'Bunny' });
  const { faultA, faultB, detail } = judged.verdict!;
  const page = await openApp({ user, path: casePath(judged) });
  await expect(page.getByText(`Couples’ Court · Case ${judged.caseNo}`)).toBeVisible();
  await expect(page.getByText('Bear (you) v. Bunny')).toBeVisible();
  await expect(page.getByText(/^As Bear tells it/)).toBeVisible();

  for (const { text, sources } of detail.facts) {
    const quote = sources[0]!.quote!;
    const fact = page.getByRole('button', { name: text });
    expect(SAMPLE_CASE.story).toContain(quote);
    await expect(fact).not.toContainText(quote);
    await fact.click();
    await expect(fact).toContainText(`From your statement“${quote}”`);
  }

  await expect(page.getByText(/^Issue \d · /)).toHaveCount(0);
  await button(page, 'How the ratio was reached').click();
  await expect(page.getByText(/^Issue \d · /).locator('..')).toHaveText([
    `Issue 1 · Bunny’s conduct${faultB}% of the fault`,
    `Issue 2 · Bear’s conduct${faultA}% of the fault`,
  ]);

  await expect(page.getByRole('heading', { name: 'Only one side was heard' })).toBeVisible();
  expect(detail.questions).not.toEqual([]);
  for (const question of detail.questions) await expect(page.getByText(question)).toBeVisible();
  await expect(button(page, 'Invite partner')).toBeInViewport();
  await expectAccessibleInBothSchemes(page);
});

test('a step’s line can be copied or edited, and ticking every step shows “Made up”', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const judged = await backstage.judgedCase(user);
  const { steps } = judged.verdict!.detail;
  const { line } = steps.find(({ who }) => who !== 'B')!;
  const page = await openApp({
    user,
    path: casePath(judged),
    permissions: ['clipboard-read', 'clipboard-write'],
    reducedMotion: 'reduce',
  });
  const makeUp = page.getByRole('tab', { name: 'Make up' });
  await makeUp.click();
  await expect(page.getByRole('heading', { name: 'Your way back' })).toBeInViewport();
  await expect(makeUp).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByText(/^By \w+$/)).toHaveCount(1);
  await expect(
    page.getByText(/^“I'm sorry for saying ‘I feel like I never come first’/),
  ).toBeVisible();

  await button(page, 'Copy').first().click();
  await expect.poll(() => clipboardOf(page)).toBe(line);
  await button(page, 'Edit and send').first().click();
  await expect(field(page, 'Your message')).toHaveValue(line);
  await field(page, 'Your message').fill('Sorry I hung up. Noodles tonight?');
  await expectAccessible(page);
  // Desktop browsers differ on having a share sheet. Without one, sending copies.
  await page.evaluate(() => Object.defineProperty(navigator, 'share', { value: undefined }));
  await button(page, 'Send').click();
  await expect.poll(() => clipboardOf(page)).toBe('Sorry I hung up. Noodles tonight?');

  for (const { action } of steps) await page.getByRole('checkbox', { name: action }).press('Space');
  await expect(page.getByText('This court is adjourned')).toBeInViewport();
  await page.reload();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(steps.length);
  await button(page, 'Back').click();
  const card = page.getByRole('button', { name: judged.title });
  await expect(card).toContainText('Made up');

  await card.click();
  await page.getByRole('checkbox').last().click();
  await expect(page.getByText('2 of 3 done')).toBeVisible();
  await expect(shown(page, 'Made up')).toHaveCount(0);
});

test('the image that is saved is the one previewed, with no fact beyond the headline, and no juror number', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const judged = await backstage.judgedCase(user, MARKUP);
  const { headline, orders } = judged.verdict!.detail;
  const page = await openApp({ user, path: casePath(judged), deviceScaleFactor: 2 });
  await page.evaluate(() => Object.defineProperty(navigator, 'share', { value: undefined }));
  await button(page, 'Share the verdict').click();
  const preview = await page.getByRole('dialog').locator('img').getAttribute('src');
  await expectAccessible(page);

  const drawn = await page.getByTestId('image-card').textContent();
  for (const text of [
    MARKUP.labelA,
    MARKUP.labelB,
    headline,
    ...orders,
    'Judge Baro',
    'No legal effect',
  ])
    expect(drawn).toContain(text);
  for (const text of [judged.title, judged.caseNo, 'Juror No.', 'restaurant', 'six calls'])
    expect(drawn).not.toContain(text);

  const download = page.waitForEvent('download');
  await button(page, 'Share this image').click();
  const image = await readFile(await (await download).path());
  expect(preview).toBe(`data:image/png;base64,${image.toString('base64')}`);
  const [width, height] = [image.readUInt32BE(16), image.readUInt32BE(20)];
  expect(width).toBe(1080);
  expect(height).toBeGreaterThanOrEqual(1350);
});

test('a messenger’s browser that drops the download gets another way to keep the image', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const page = await openApp({ user, path: casePath(await backstage.judgedCase(user)) });
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'share', { value: undefined });
    HTMLAnchorElement.prototype.click = () => undefined;
  });
  await button(page, 'Share the verdict').click();
  await button(page, 'Share this image').click();

  await expect(page.getByRole('dialog')).toContainText('press and hold the image');
  await expect(page.getByText(/saved|downloaded/i)).toHaveCount(0);
  // A long press offers to save only what is a real image under the finger.
  await page.getByRole('dialog').locator('img').click({ trial: true });
});

test('the printed page holds the whole verdict, and users’ text stays text', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const judged = await backstage.judgedCase(user, MARKUP);
  const { faultB, detail } = judged.verdict!;
  const page = await openApp({ user, path: casePath(judged) });
  await expect(page.getByText(`${MARKUP.labelA} (you) v. ${MARKUP.labelB}`)).toBeVisible();
  await button(page, 'Share the verdict').click();
  await button(page, 'Print or save as PDF').click();

  const printed = page.frameLocator('iframe[srcdoc]').locator('body');
  await expect(printed.locator('h2')).toHaveText([
    'I. Issues',
    'II. Facts',
    'III. Considerations',
    'IV. Judgment',
    'V. Order',
    'Ways to make up',
    'What the judge would ask the other side',
  ]);
  for (const text of [
    MARKUP.title,
    `${MARKUP.labelA} v. ${MARKUP.labelB}`,
    ...detail.facts.map((fact) => fact.text),
    `Issue 1 · ${MARKUP.labelB}’s conduct${faultB}% of the fault`,
    ...detail.considerations,
    ...detail.orders,
    ...detail.steps.map((step) => inQuotes(step.line)),
    'Judge Baro',
    'No legal effect',
  ])
    await expect(printed).toContainText(text);
  for (const { sources } of detail.facts)
    await expect(printed).not.toContainText(sources[0]!.quote!);
  await expect(printed.locator('img, u')).toHaveCount(0);
});

test('making a case public asks first, and making it private hides it again', async ({
  openApp,
  backstage,
}) => {
  const [user, stranger] = await Promise.all([backstage.member(), backstage.guest()]);
  const judged = await backstage.judgedCase(user);
  const strangerGets = async () =>
    (await stranger.api.get(`/cases/${judged.id}`, { validateStatus: null })).status;
  const page = await openApp({ user, path: casePath(judged) });
  const togglePublic = async () => {
    await button(page, 'More').click();
    await page.getByRole('switch', { name: 'Public' }).click();
  };

  await togglePublic();
  await expect(page.getByRole('dialog')).toContainText(/your partner too.*your juror number/);
  await expectAccessible(page);
  expect(await strangerGets()).toBe(404);
  await button(page, 'Make it public').click();
  await expect(shown(page, /^Public · Case/)).toBeVisible();
  expect(await strangerGets()).toBe(200);

  await togglePublic();
  await expect(shown(page, /^Private · Case/)).toBeVisible();
  expect(await strangerGets()).toBe(404);
});

test('deleting a case asks first, then takes it off the server and the device', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const judged = await backstage.judgedCase(user);
  const page = await openApp({ user });
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await page.getByRole('button', { name: judged.title }).click();
  await expect.poll(stored).toContain('fifty minutes');
  await button(page, 'More').click();
  await expectAccessible(page);
  await button(page, 'Delete this case').click();
  await expect(page.getByRole('dialog')).toContainText('can’t be undone');
  expect(await casesOf(user)).toHaveLength(1);
  await button(page, 'Delete').click();

  await expect(page.getByText('No cases yet')).toBeVisible();
  expect(await casesOf(user)).toEqual([]);
  await expect.poll(stored).not.toContain('fifty minutes');
  await page.goto(casePath(judged));
  await expect(page.getByText('Not available', { exact: true })).toBeVisible();
  await expect(ratioFigure(page)).toBeHidden();
});

test('a Korean case with the longest title and labels fits a 320 px phone', async ({
  openApp,
  backstage,
}) => {
  const user = await backstage.member();
  const judged = await backstage.judgedCase(user, {
    title: '기념일지각'.repeat(12),
    story:
      '기념일 저녁을 일곱 시로 예약했어요. 남자친구는 연락도 없이 오십 분을 늦었어요. 저는 화가 나서 집에 갔고 전화를 받지 않았어요.',
    labelA: '곰돌이푸'.repeat(5),
    labelB: 'W'.repeat(20),
  });
  const page = await openApp({
    user,
    path: casePath(judged),
    locale: 'ko-KR',
    viewport: { width: 320, height: 568 },
  });
  await expect(page.getByRole('heading', { name: /^[IV]+\. / })).toHaveText([
    'I. 쟁점',
    'II. 인정사실',
    'III. 참작사유',
    'IV. 판단',
    'V. 주문',
  ]);
  const overflowing = await page.evaluate(async () => {
    await document.fonts.ready;
    return [...document.querySelectorAll('[dir=auto]')]
      .filter((text) => text.getBoundingClientRect().right > innerWidth)
      .map((text) => text.textContent);
  });
  expect(overflowing).toEqual([]);
});
