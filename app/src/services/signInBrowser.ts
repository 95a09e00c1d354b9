import { OAUTH_APP_RETURN } from '@couple-verdict/contract';
import { openAuthSessionAsync } from 'expo-web-browser';

export interface SignInBrowser {
  returnTo: string;
  /** Gives the address that the browser came back with, or null if it is known to have left. */
  visit(url: string): Promise<string | null>;
  /** Only the web has a window to close: on a phone the browser covers the app. */
  close?(): void;
}

export function openSignInBrowser(): SignInBrowser {
  return {
    returnTo: OAUTH_APP_RETURN,
    async visit(url) {
      const result = await openAuthSessionAsync(url, OAUTH_APP_RETURN);
      return result.type === 'success' ? result.url : null;
    },
  };
}
