import { OAUTH_CHANNEL, OAUTH_WEB_RETURN_PATH } from '@couple-verdict/contract';
import type { SignInBrowser } from './signInBrowser';

/** A second window leaves the app, and whatever was typed, as it is. Browsers allow one only on a tap. */
export function openSignInBrowser(): SignInBrowser {
  const popup = window.open('', '_blank', 'popup,width=480,height=720');
  const channel = new BroadcastChannel(OAUTH_CHANNEL);
  return {
    returnTo: window.location.origin + OAUTH_WEB_RETURN_PATH,
    visit: (url) =>
      new Promise((resolve, reject) => {
        if (!popup) return reject(new Error('The browser blocked the sign-in window.'));
        channel.onmessage = ({ data }: MessageEvent<string>): void => resolve(data);
        popup.location.replace(url);
      }),
    close() {
      channel.close();
      popup?.close();
    },
  };
}
