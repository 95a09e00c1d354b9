import { emailSchema } from '@couple-verdict/contract';
import * as oidc from 'openid-client';

interface Checks {
  state: string;
  nonce: string;
  pkceVerifier: string;
}

export interface Provider {
  authorizationUrl(redirectUri: string, checks: Checks): Promise<string>;
  /** Trades the code in the callback's address for who signed in. */
  identify(
    callback: URL,
    checks: Checks,
  ): Promise<{ subject: string; verifiedEmail: string | null }>;
}

const TIMEOUT_SECONDS = 8;

function verifiedEmailIn({ email, email_verified }: Record<string, unknown>): string | null {
  if (typeof email !== 'string' || String(email_verified) !== 'true') return null;
  const address = emailSchema.safeParse(email).data;
  // Normalising would turn a look-alike, which the provider did verify, into someone else's address.
  return address && /^[!-~]+$/.test(email) ? address : null;
}

function clientAuthentication(secret: string | undefined): oidc.ClientAuth {
  if (!secret) return oidc.None();
  return (server, ...request) => {
    const inBody = server.token_endpoint_auth_methods_supported?.includes('client_secret_post');
    return (inBody ? oidc.ClientSecretPost : oidc.ClientSecretBasic)(secret)(server, ...request);
  };
}

/** Couples share devices: after a sign-out, one tap must not reopen the same account. */
function promptFor(issuer: URL): string {
  // Google ignores `login`, and has nothing stronger than its list of accounts.
  return issuer.hostname === 'accounts.google.com' ? 'select_account' : 'login';
}

/** Apple gives an address in no other way. Browsers warn of a form that is posted to plain http. */
function answersByForm(config: oidc.Configuration, redirectUri: string): boolean {
  const modes = config.serverMetadata().response_modes_supported ?? [];
  return modes.includes('form_post') && redirectUri.startsWith('https:');
}

/** Contacts the provider on first use, so that its outage never stops the server's start. */
export function createProvider(
  issuer: URL,
  clientId: string,
  scope: string,
  secret?: string,
): Provider {
  let discovered: oidc.Configuration | undefined;

  async function configuration(): Promise<oidc.Configuration> {
    return (discovered ??= await oidc.discovery(
      issuer,
      clientId,
      {},
      clientAuthentication(secret),
      {
        timeout: TIMEOUT_SECONDS,
        // The settings allow plain http on loopback only.
        execute: issuer.protocol === 'http:' ? [oidc.allowInsecureRequests] : [],
      },
    ));
  }

  return {
    async authorizationUrl(redirectUri, { state, nonce, pkceVerifier }) {
      const config = await configuration();
      return oidc.buildAuthorizationUrl(config, {
        redirect_uri: redirectUri,
        scope,
        state,
        nonce,
        code_challenge: await oidc.calculatePKCECodeChallenge(pkceVerifier),
        code_challenge_method: 'S256',
        prompt: promptFor(issuer),
        ...(answersByForm(config, redirectUri) && { response_mode: 'form_post' }),
      }).href;
    },

    async identify(callback, checks) {
      const config = await configuration();
      const tokens = await oidc.authorizationCodeGrant(config, callback, {
        expectedState: checks.state,
        expectedNonce: checks.nonce,
        pkceCodeVerifier: checks.pkceVerifier,
      });
      // Expecting a nonce makes the ID token compulsory.
      const claims = tokens.claims() as oidc.IDToken;
      const profile =
        claims.email_verified === undefined && config.serverMetadata().userinfo_endpoint
          ? await oidc.fetchUserInfo(config, tokens.access_token, claims.sub)
          : claims;
      return { subject: `${claims.iss} ${claims.sub}`, verifiedEmail: verifiedEmailIn(profile) };
    },
  };
}
