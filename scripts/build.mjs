// Installs and builds whatever is missing or out of date. It runs before any package is installed.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { installMissingPackages } from './install.mjs';
import { npm } from './npm.mjs';
import { replaceFolder } from './replaceFolder.mjs';

const NOT_SOURCE =
  /^(\.|node_modules$|dist$|fonts$|ios$|android$|testing$)|\.(test|generated)\.|\.tsbuildinfo$/;

function filesUnder(folder, skipped) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !skipped?.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(path, skipped) : path;
    });
}

async function buildIfChanged(output, sourceFolder, build) {
  const hash = createHash('sha256');
  const sources = [sourceFolder, 'contract/src', 'scripts'].flatMap((folder) =>
    filesUnder(folder, NOT_SOURCE),
  );
  for (const file of ['package-lock.json', ...sources])
    hash.update(file).update(readFileSync(file));
  const stamp = `.built-from-${hash.digest('hex').slice(0, 16)}`;
  if (existsSync(join(output, stamp))) return;
  console.error(`Building ${output}…`);
  await replaceFolder(output, async (draft) => {
    await build(draft);
    writeFileSync(join(draft, stamp), '');
  });
}

async function bundleServer(outdir) {
  const esbuild = await import('esbuild');
  await esbuild.build({
    entryPoints: {
      main: 'server/src/cli/main.ts',
      standIn: 'server/src/cli/standIn/main.ts',
      downloadWorker: 'server/src/model/download/downloadWorker.ts',
      readingWorker: 'server/src/screenshots/readingWorker.ts',
    },
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // The root's dependencies cannot be bundled. Most load files of their own, the rate limiter
    // imports Drizzle at run time, and Drizzle imports pg.
    external: Object.keys(JSON.parse(readFileSync('package.json', 'utf8')).dependencies),
    // Bundled CommonJS packages still call `require` for Node's own modules.
    banner: { js: `const require = (await import('node:module')).createRequire(import.meta.url);` },
  });
}

function exportWebApp(output) {
  npm('run build:web --workspace app', { WEB_OUTPUT: relative('app', output) });
  for (const file of filesUnder(output).filter((name) => /\.(js|css|html|ttf)$/.test(name))) {
    const content = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
    );
  }
}

installMissingPackages();
await buildIfChanged('server/dist', 'server/src', bundleServer);
if (!process.argv.includes('--server-only')) await buildIfChanged('app/dist', 'app', exportWebApp);
