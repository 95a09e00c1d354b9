import { OAUTH_APP_RETURN, OAUTH_CHANNEL, OAUTH_WEB_RETURN_PATH } from '@couple-verdict/contract';
import { Hono } from 'hono';

/** The only places that a code is sent to. A server on plain http is also opened by loopback name. */
export function returnAddresses(publicUrl: string): string[] {
  const { protocol, port } = new URL(publicUrl);
  const loopback =
    protocol === 'http:' ? [`http://localhost:${port}`, `http://127.0.0.1:${port}`] : [];
  const pages = [publicUrl, ...loopback].map(
    (origin) => new URL(OAUTH_WEB_RETURN_PATH, origin).href,
  );
  return [OAUTH_APP_RETURN, ...pages];
}

const PAGE = `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Couple Verdict</title>
<body style="font: 17px/1.5 system-ui; margin: 30vh 24px; text-align: center">
<p>Close this window and go back to the app.</p>
<p lang="ko">이 창을 닫고 앱으로 돌아가 주세요.</p>
<script src="${OAUTH_WEB_RETURN_PATH}.js"></script>`;

// Providers cut the link to `window.opener`, but a channel still reaches the app's tab.
const SCRIPT = `new BroadcastChannel('${OAUTH_CHANNEL}').postMessage(location.href); close();`;

export function returnPageRoutes(): Hono {
  return new Hono()
    .get(OAUTH_WEB_RETURN_PATH, (c) => c.html(PAGE))
    .get(`${OAUTH_WEB_RETURN_PATH}.js`, (c) =>
      c.body(SCRIPT, 200, { 'Content-Type': 'text/javascript' }),
    );
}
