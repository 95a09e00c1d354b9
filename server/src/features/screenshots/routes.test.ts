import { request } from 'node:http';
import { EXHIBIT_LIMITS } from '@couple-verdict/contract';
import sharp from 'sharp';
import { afterAll, expect, it } from 'vitest';
import { RATE_LIMITS } from '../../platform/http/rateLimits';
import { drawScreenshot } from '../../testing/screenshots/draw';
import type { DrawnMessage } from '../../testing/screenshots/page';
import { launchBrowser, upload } from '../../testing/screenshots/upload';
import { startTestServer } from '../../testing/testServer';

const server = await startTestServer({ realSignIn: true, settings: { TRUSTED_PROXIES: '1' } });
const [browser, guest] = await Promise.all([launchBrowser(), server.guest()]);
afterAll(() => Promise.all([server.close(), browser.close()]));

const ENGLISH: DrawnMessage[] = [
  { side: 'right', text: "where are you? I've been sitting here since 7:30", time: '20:47' },
  { side: 'left', text: 'still at work, sorry', time: '20:50' },
  { side: 'left', text: 'Can we talk later?\nI want to finish and leave', time: '20:52' },
  { side: 'right', text: "No you don't", time: '20:53', quoting: 'I want to finish' },
  { side: 'left', text: "That's not fair", time: '21:02' },
];
const KOREAN: DrawnMessage[] = [
  { side: 'left', text: '미안 아직 회사야', time: '11:59' },
  { side: 'right', text: '그런 말 한 적 없거든', time: '12:01' },
  { side: 'right', text: 'ok 오늘 밤에 채워 놓을게', time: '12:01' },
  { side: 'left', text: '응', time: '12:04' },
];

const canvas = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const refusalOf = async (images: Uint8Array[]) => {
  const { status, body } = await upload(guest, images);
  return [status, body.error.code, ...Object.keys(body.error.fields ?? {})];
};

it('joins a guest’s screenshots, without their bars, quotations and unsent draft', async () => {
  const [first, second] = await Promise.all([
    drawScreenshot(browser, { look: 'whatsApp', messages: ENGLISH.slice(0, 3), typing: true }),
    drawScreenshot(browser, { look: 'whatsApp', messages: ENGLISH.slice(1) }),
  ]);
  const { body } = await upload(guest, [second.png, first.png]);
  expect(body.messages).toEqual(ENGLISH.map(({ side, text, time }) => ({ side, text, time })));
  expect(server.logLines.join()).not.toContain('still at work');
});

it('reads Korean in the dark, from a JPEG, without names and read receipts', async () => {
  const { png } = await drawScreenshot(browser, {
    look: 'kakaoTalk',
    dark: true,
    messages: KOREAN,
  });
  const { body } = await upload(guest, [await sharp(png).jpeg().toBuffer()]);
  expect(body.messages).toEqual(KOREAN);
});

it('says which image it cannot read, and why', async () => {
  const { png } = await drawScreenshot(browser, { look: 'iMessage', messages: [] });
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  const photo = await sharp({
    create: { width: 90, height: 120, channels: 3, background: 'teal', noise },
  })
    .jpeg()
    .toBuffer();
  const drawing = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  const tooHeavy = Buffer.concat([png], EXHIBIT_LIMITS.screenshotBytes + 1);
  const tooWide = await canvas(5001, 5000).jpeg({ quality: 1 }).toBuffer();
  const sliver = await canvas(3000, 1).png().toBuffer();

  for (const image of [png, photo, sliver])
    expect(await refusalOf([image])).toEqual([400, 'noChatInImage', 'images.0']);
  expect(await refusalOf([png.subarray(0, 2000)])).toEqual([400, 'unreadableImage', 'images.0']);
  for (const image of [drawing, new Uint8Array()])
    expect(await refusalOf([png, image])).toEqual([400, 'unreadableImage', 'images.1']);
  for (const image of [tooHeavy, tooWide])
    expect(await refusalOf([png, image])).toEqual([413, 'imageTooLarge', 'images.1']);
  for (const count of [0, EXHIBIT_LIMITS.screenshots + 1])
    expect(await refusalOf(Array(count).fill(sliver))).toEqual([400, 'invalidInput', 'images']);
});

it('needs an account, and limits a client however many guests it makes', async () => {
  expect((await upload(server.nobody, [])).status).toBe(401);
  const from = (client: string) => ({ 'X-Forwarded-For': client });
  for (let turn = 0; turn < RATE_LIMITS.screenshotUploadsPerClient.points; turn++)
    expect((await upload(guest, [], from('198.51.100.7'))).status).toBe(400);
  const another = await server.guest();
  expect((await upload(another, [], from('198.51.100.7'))).status).toBe(429);
  expect((await upload(another, [], from('198.51.100.8'))).status).toBe(400);
});

it('takes few uploads from a client at once, and frees the place of one that is given up', async () => {
  const client = { 'X-Forwarded-For': '198.51.100.9' };
  const headers = {
    ...client,
    Authorization: `Bearer ${guest.tokens.accessToken}`,
    'Content-Type': 'multipart/form-data; boundary=x',
    'Content-Length': 1000,
  };
  const stalled = Array.from({ length: 4 }, () =>
    request(`${server.url}/exhibits/read`, { method: 'POST', headers }).on(
      'error',
      () => undefined,
    ),
  );
  const refusal = Promise.any(
    stalled.map(
      (each) =>
        new Promise((resolve) => each.on('response', ({ statusCode }) => resolve(statusCode))),
    ),
  );
  for (const each of stalled) each.write('--x');
  expect(await refusal).toBe(429);

  for (const each of stalled) each.destroy();
  await expect.poll(async () => (await upload(guest, [], client)).status).toBe(400);
});
