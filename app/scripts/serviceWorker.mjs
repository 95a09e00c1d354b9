import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** Lets the web build open offline. It stores the build's own files, and never a reply of the API. */
export async function writeServiceWorker(buildFolder) {
  const { warnings } = await generateSW({
    swDest: join(buildFolder, 'sw.js'),
    globDirectory: buildFolder,
    globPatterns: ['index.html', '_expo/**/*.js', 'assets/**/*.{ttf,png}', 'fonts/**/*.css'],
    directoryIndex: null,
    runtimeCaching: [
      // The server's page comes first, so that the app is never older than the API. No address is stored.
      {
        urlPattern: ({ request, url }) =>
          request.mode === 'navigate' && /^\/app(\/|$)/.test(url.pathname),
        handler: 'NetworkOnly',
        options: { precacheFallback: { fallbackURL: '/index.html' } },
      },
      { urlPattern: ({ url }) => url.pathname.startsWith('/fonts/'), handler: 'CacheFirst' },
    ],
    maximumFileSizeToCacheInBytes: 5 * 1024 * 1024,
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
