// Usage: node scripts/export.mjs web|native [more options for `expo export`]
import { spawnSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import process from 'node:process';
import { writeServiceWorker } from './serviceWorker.mjs';

const { resolve } = createRequire(import.meta.url);
const appFolder = dirname(import.meta.dirname);

/** From the app's folder. The repository's build names a draft here, and swaps it in afterwards. */
const WEB_OUTPUT = process.env.WEB_OUTPUT ?? 'dist';

const TARGETS = {
  web: ['--platform', 'web', '--output-dir', WEB_OUTPUT],
  native: ['--platform', 'ios', '--platform', 'android', '--output-dir', '.cache/native'],
};

/** Browsers get the makers' unicode-range slices, and so load only the glyphs on screen. */
function copyWebFonts() {
  const sans = join(dirname(resolve('pretendard/package.json')), 'dist');
  const serif = dirname(resolve('@fontsource/nanum-myeongjo/700.css'));
  const copies = [
    [join(sans, 'LICENSE.txt'), 'sans/LICENSE.txt'],
    [join(sans, 'web/variable/pretendardvariable-dynamic-subset.css'), 'sans/variable.css'],
    [join(sans, 'web/variable/woff2-dynamic-subset'), 'sans/woff2-dynamic-subset'],
    [join(serif, 'LICENSE'), 'serif/LICENSE.txt'],
    [join(serif, '700.css'), 'serif/700.css'],
    [join(serif, '800.css'), 'serif/800.css'],
    [join(serif, 'files'), 'serif/files'],
  ];
  const unused = /(\.woff|-400-normal\.woff2|-korean-\d+-normal\.woff2)$/;
  for (const [from, to] of copies) {
    cpSync(from, join(appFolder, 'public/fonts', to), {
      recursive: true,
      filter: (file) => !unused.test(file),
    });
  }
}

const [target, ...options] = process.argv.slice(2);
if (target === 'web') copyWebFonts();
// The Hermes compiler has no build for Linux on Arm.
if (process.platform === 'linux' && process.arch !== 'x64') options.push('--no-bytecode');

const { status } = spawnSync(
  process.execPath,
  [resolve('expo/bin/cli'), 'export', ...TARGETS[target], ...options],
  {
    cwd: appFolder,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);
if (status !== 0) process.exit(status ?? 1);
if (target === 'web') await writeServiceWorker(join(appFolder, WEB_OUTPUT));
