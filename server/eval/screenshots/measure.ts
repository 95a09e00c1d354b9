// Draws screenshots of chats, reads them, and prints how well. `--practice` takes those to tune on.
import { parseArgs } from 'node:util';
import type { Language } from '@couple-verdict/contract';
import sharp from 'sharp';
import { tell } from '../../src/platform/terminal';
import { ScreenshotReader } from '../../src/screenshots/reader';
import { quantile } from '../../src/screenshots/picture';
import { drawScreenshot, type Screenshot } from '../../src/testing/screenshots/draw';
import { LOOKS } from '../../src/testing/screenshots/looks';
import { launchBrowser } from '../../src/testing/screenshots/upload';
import { markdownTable } from '../report';
import { HELD_OUT_CHATS, PRACTICE_CHATS } from './chats';
import { score, sum, type Score } from './scoring';

const COUNT = 20;
const ALL_LOOKS = Object.keys(LOOKS) as (keyof typeof LOOKS)[];
const PRACTICE_LOOKS = ALL_LOOKS.slice(0, 6);
const ANDROID_FONTS = 'Roboto, "Noto Sans CJK KR"';
const PHONES = [
  { width: 393, height: 852, scale: 3 },
  { width: 360, height: 780, scale: 3, fonts: ANDROID_FONTS },
  { width: 375, height: 667, scale: 2 },
  { width: 412, height: 915, scale: 3.5, fonts: ANDROID_FONTS },
  { width: 430, height: 932, scale: 3 },
];

interface Sample {
  name: string;
  language: Language;
  image: Buffer;
  shown: Screenshot['shown'];
  isCut: { top: boolean; bottom: boolean };
}

const inTurn = <Item>(items: Item[], turn: number): Item => items[turn % items.length] as Item;

async function drawSamples(practice: boolean): Promise<Sample[]> {
  const browser = await launchBrowser();
  const samples: Sample[] = [];
  for (let turn = 0; turn < COUNT; turn++) {
    const pair = Math.floor(turn / 2);
    const language = turn % 2 ? 'ko' : 'en';
    const look = inTurn(practice ? PRACTICE_LOOKS : ALL_LOOKS, pair);
    const dark = (turn + pair) % 2 === 1;
    const messages = inTurn((practice ? PRACTICE_CHATS : HELD_OUT_CHATS)[language], pair);
    const { fonts, ...phone } = inTurn(PHONES, turn);
    const chat = { look, dark, messages, fonts, typing: turn % 7 === 3, scrolled: (turn % 3) * 70 };
    const { png, shown } = await drawScreenshot(browser, chat, phone);
    // As a messenger passes a picture on.
    const isCopy = pair % 4 === turn % 2;
    samples.push({
      name: `${look}, ${language}, ${dark ? 'dark' : 'light'}${isCopy ? ', JPEG' : ''}`,
      language,
      image: isCopy
        ? await sharp(png)
            .resize({ height: 1600, withoutEnlargement: true })
            .jpeg({ quality: 75 })
            .toBuffer()
        : png,
      shown,
      isCut: {
        top: shown[0]?.text !== messages[0]?.text,
        bottom: shown.at(-1)?.text !== messages.at(-1)?.text,
      },
    });
  }
  await browser.close();
  return samples;
}

function cellsOf(total: Score): string[] {
  const share = (part: number, whole: number): string =>
    whole ? `${part} of ${whole} (${((100 * part) / whole).toFixed(1)}%)` : '';
  return [
    share(total.rightSide, total.messages),
    share(total.wrongCharacters, total.characters),
    share(total.rightTimes, total.times),
    String(total.extra),
  ];
}

const { values } = parseArgs({ options: { practice: { type: 'boolean', default: false } } });
const reader = new ScreenshotReader();
const results: (Sample & { score: Score; wall: number; cpu: number })[] = [];
for (const sample of await drawSamples(values.practice)) {
  const [start, cpuBefore] = [performance.now(), process.cpuUsage()];
  const outcome = await reader.read([sample.image]);
  const { user, system } = process.cpuUsage(cpuBefore);
  const wall = (performance.now() - start) / 1000;
  const read = 'messages' in outcome ? outcome.messages : [];
  results.push({
    ...sample,
    wall,
    cpu: (user + system) / 1e6,
    score: score(sample.shown, read, sample.isCut),
  });
}
await reader.close();

const groups = {
  English: results.filter(({ language }) => language === 'en'),
  Korean: results.filter(({ language }) => language === 'ko'),
  All: results,
};
const rows = [
  ...results.map((result) => [result.name, [result]] as const),
  ...Object.entries(groups),
];
tell(
  markdownTable(
    [
      'Screenshot',
      'On the right side',
      'Characters wrong',
      'Times right',
      'Extra',
      'Median s',
      'Median CPU s',
    ],
    rows.map(([name, group]) => [
      name,
      ...cellsOf(sum(group.map((result) => result.score))),
      ...(['wall', 'cpu'] as const).map((clock) =>
        quantile(
          group.map((result) => result[clock]),
          0.5,
        ).toFixed(1),
      ),
    ]),
  ),
);
tell('\nThe first screenshot includes the start of the reader.');
