import { APP_PATH, INVITE_PATH } from '@couple-verdict/contract';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type MiddlewareHandler } from 'hono';
import { WEB_BUILD_DIR } from '../paths';

// Expo puts a hash of the content in these names, and a font slice never changes.
const UNCHANGING = /^\/(_expo|assets|fonts)\//;

/**
 * Someone who opens a mangled link gets the app's "We can't find this link" instead of JSON. Every
 * browser asks for XHTML with a page, while some API clients ask for `text/html` by default.
 */
export const leadBrowserToLostLink: MiddlewareHandler = async (c, next) =>
  c.req.header('Accept')?.includes('application/xhtml+xml') && c.req.path !== INVITE_PATH
    ? c.redirect(INVITE_PATH)
    : next();

export function webAppRoutes(): Hono {
  const files = { root: WEB_BUILD_DIR, precompressed: true };
  return new Hono()
    .get('*', async (c, next) => {
      await next();
      if (c.res.ok && UNCHANGING.test(c.req.path)) {
        c.header('Cache-Control', 'public, max-age=31536000, immutable');
      }
    })
    .get(`${APP_PATH}/*`, serveStatic({ ...files, path: 'index.html' }))
    .get('*', serveStatic(files))
    .get('*', leadBrowserToLostLink);
}
