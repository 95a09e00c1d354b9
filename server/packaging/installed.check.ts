import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { APP_PATH } from '@couple-verdict/contract';
import { expect, onTestFinished, test } from 'vitest';
import { setUpRig } from '../faults/rig';
import { judgedCase } from '../src/testing/caseSteps';
import { drawScreenshot } from '../src/testing/screenshots/draw';
import type { DrawnMessage } from '../src/testing/screenshots/page';
import { launchBrowser, upload } from '../src/testing/screenshots/upload';
import { ServerProcess } from '../src/testing/serverProcess';

const CHECKOUT = join(import.meta.dirname, '../..');

async function npm(cwd: string, ...words: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)('npm', words, { cwd });
  return stdout.trim().split('\n').at(-1) ?? '';
}

const SOURCES: Record<string, (folder: string) => Promise<string>> = {
  'its packed file': async (folder) =>
    join(folder, await npm(CHECKOUT, 'pack', '--pack-destination', folder)),
  'a git URL': async () => `git+${pathToFileURL(CHECKOUT).href}`,
};

test.for(Object.entries(SOURCES))(
  'installed from %s, the command judges a case, reads a screenshot and serves the app',
  async ([, sourceIn]) => {
    const folder = await mkdtemp(join(tmpdir(), 'couple-verdict-package-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    await npm(folder, 'install', '--prefix', folder, await sourceIn(folder));

    const { settings } = await setUpRig('embedded');
    const server = await ServerProcess.start(
      settings,
      join(folder, 'node_modules/.bin/couple-verdict'),
    );
    onTestFinished(async () => void (await server.stop()));
    const member = server.as(await server.signUp());
    expect(await judgedCase(member)).toMatchObject({
      state: 'judged',
      verdict: { version: 1 },
    });

    const browser = await launchBrowser();
    onTestFinished(() => browser.close());
    const messages: DrawnMessage[] = [
      { side: 'left', text: 'where are you?', time: '21:05' },
      { side: 'right', text: '미안 아직 회사야', time: '21:07' },
    ];
    const { png } = await drawScreenshot(browser, { look: 'line', messages });
    expect((await upload(member, [png])).body).toEqual({ messages });

    const page = await (await fetch(server.url + APP_PATH)).text();
    const script = await fetch(server.url + /<script src="([^"]+)"/.exec(page)?.[1]);
    expect(script.headers.get('Content-Type')).toContain('javascript');
  },
);
