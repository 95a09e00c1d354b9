import * as z from 'zod';
import { APP_SCHEME } from './invites';

/** Where the browser ends up, with `?code=` or `?error=`: in the phone app, or on this page. */
export const OAUTH_APP_RETURN = `${APP_SCHEME}://oauth`;
export const OAUTH_WEB_RETURN_PATH = '/auth/oauth/return';
/** The BroadcastChannel on which that page hands its address to the web app. */
export const OAUTH_CHANNEL = 'oauth';
/** The `error` when the user turned the provider down. */
export const OAUTH_CANCELLED = 'cancelled';

export const oauthStartSchema = z.object({ returnTo: z.string().max(300) });

export const oauthAttemptSchema = z
  .object({
    authorizationUrl: z.string(),
    /** Stays in the app that started. The code that comes back is useless without it. */
    verifier: z.string(),
  })
  .meta({ id: 'OAuthAttempt' });
export type OAuthAttempt = z.infer<typeof oauthAttemptSchema>;

export const oauthFinishSchema = z.object({
  code: z.string().max(200),
  verifier: z.string().max(200),
});
export type OAuthFinish = z.infer<typeof oauthFinishSchema>;
