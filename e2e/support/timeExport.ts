import type { Page } from '@playwright/test';
import { longExport, pickFiles } from './chats';

const LINES = 50_000;
/** About a brisk flick: 1,800 points a second. */
const SCROLL = { frames: 600, points: 30 };

/** From the New Case form: how long a long export takes to open, and each frame of a scroll. */
export async function timeExport(page: Page): Promise<Record<string, number>> {
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable', { timeDomain: 'threadTicks' });
  async function cpuMs(): Promise<number> {
    const { metrics } = await session.send('Performance.getMetrics');
    return 1000 * (metrics.find(({ name }) => name === 'TaskDuration')?.value ?? NaN);
  }
  const file = { name: 'chat.txt', mimeType: 'text/plain', buffer: Buffer.from(longExport(LINES)) };
  await page.getByText('Add the chat').click();
  await pickFiles(page.getByText('Pick an export'), file);

  const [start, cpuAtStart] = [performance.now(), await cpuMs()];
  await page.getByText('Mia', { exact: true }).click();
  await page.getByTestId('long-chat').getByText('the newest message').waitFor();
  const [opened, cpuAtOpened] = [performance.now(), await cpuMs()];

  // Sent as text, since the bench's compiler adds helpers to functions that the page lacks.
  const frames = await page.evaluate<number[]>(`(async () => {
    const list = document.querySelector('[data-testid="long-chat"]');
    const times = [];
    for (let frame = 0; frame <= ${SCROLL.frames}; frame++) {
      times.push(await new Promise(requestAnimationFrame));
      list.scrollTop += ${SCROLL.points};
    }
    return times.slice(1).map((time, at) => time - times[at]).sort((a, b) => a - b);
  })()`);
  return {
    'Opens, ms': opened - start,
    'Opens, CPU ms': cpuAtOpened - cpuAtStart,
    'Frame, median ms': frames[SCROLL.frames / 2] ?? NaN,
    'Frame, p95 ms': frames[SCROLL.frames * 0.95] ?? NaN,
    'Frame, mean CPU ms': ((await cpuMs()) - cpuAtOpened) / SCROLL.frames,
    'Rows in the page': await page.getByRole('checkbox').count(),
  };
}
