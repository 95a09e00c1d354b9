import { OAUTH_APP_RETURN, type OAuthAttempt, type OAuthFinish } from '@couple-verdict/contract';
import { OAuth2Server } from 'oauth2-mock-server';
import { succeeded, type Client } from './client';

export interface OpenIdProvider {
  /** The settings that make a server use it. */
  settings: Record<string, string>;
  close(): Promise<void>;
}

/** A provider on loopback that signs everyone in as the same person. */
export async function startOpenIdProvider(): Promise<OpenIdProvider> {
  const provider = new OAuth2Server();
  await provider.issuer.keys.generate('RS256');
  await provider.start(0, '127.0.0.1');
  provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;
  return {
    settings: { OIDC_ISSUER: provider.issuer.url, OIDC_CLIENT_ID: 'court' },
    close: () => provider.stop(),
  };
}

export async function redirectFrom(url: string | URL): Promise<URL> {
  const { headers } = await fetch(url, { redirect: 'manual' });
  return new URL(headers.get('Location') ?? '');
}

/** Goes as far as the provider's redirect back to the server. */
export async function visitProvider(
  client: Client,
  headers?: Record<string, string>,
): Promise<{ callback: URL; verifier: string }> {
  const { authorizationUrl, verifier } = await succeeded(
    client.send<OAuthAttempt>('POST', '/auth/oauth/start', { returnTo: OAUTH_APP_RETURN }, headers),
  );
  return { callback: await redirectFrom(authorizationUrl), verifier };
}

/** Goes on to what the app trades for tokens. */
export async function proveIdentity(
  client: Client,
  headers?: Record<string, string>,
): Promise<OAuthFinish> {
  const { callback, verifier } = await visitProvider(client, headers);
  return { verifier, code: (await redirectFrom(callback)).searchParams.get('code') ?? '' };
}
