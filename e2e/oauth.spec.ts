import { OAuth2Server, type MutableRedirectUri, type MutableToken } from 'oauth2-mock-server';
import { Backstage } from './support/backstage';
import { expect, expectAccessible, REPOSITORY_ROOT, test } from './support/fixtures';
import { invitedCase } from './support/invites';
import { answerAsGuest, finalRuling } from './support/partnerSteps';
import { startStandIn, type StandIn } from './support/standIn';

const provider = new OAuth2Server();
let server: StandIn;

test.beforeAll(async () => {
  await provider.issuer.keys.generate('RS256');
  await provider.start(0, '127.0.0.1');
  provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;
  provider.service.on('beforeTokenSigning', ({ payload }: MutableToken) =>
    Object.assign(payload, { email: 'kim@example.com', email_verified: true }),
  );
  server = await startStandIn(REPOSITORY_ROOT, 'built', {
    OIDC_ISSUER: provider.issuer.url,
    OIDC_CLIENT_ID: 'court',
  });
});
test.afterAll(() => Promise.all([server.stop(), provider.stop()]));

test('a guest signs in with the provider after one failed try, and keeps the juror number', async ({
  openApp,
}) => {
  const guest = await new Backstage(server.url).guest();
  const page = await openApp({ baseURL: server.url, user: guest, path: '/app/me' });
  await page.getByRole('button', { name: 'Sign in' }).click();
  const singleSignOn = page.getByRole('button', { name: 'Continue with single sign-on' });
  await expect(singleSignOn).toBeVisible();
  await expectAccessible(page);

  provider.service.once('beforeAuthorizeRedirect', ({ url }: MutableRedirectUri) =>
    url.searchParams.set('error', 'server_error'),
  );
  await singleSignOn.click();
  await expect(page.getByText('Sign-in didn’t finish.')).toBeVisible();

  await singleSignOn.click();
  await expect(singleSignOn).toBeHidden();
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await expect(page.getByText(String(guest.me.jurorNo))).toBeVisible();
  await expect.poll(() => page.context().pages().length).toBe(1);
});

test('where the provider’s window is blocked, the partner still answers as a guest', async ({
  openApp,
}) => {
  const { path } = await invitedCase(new Backstage(server.url));
  const page = await openApp({ baseURL: server.url, path });
  await page.evaluate('void (window.open = () => null)');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Continue with single sign-on' }).click();
  await page.getByRole('button', { name: /^(Back|Close)$/ }).click();
  await answerAsGuest(page);
  await expect(finalRuling(page)).toBeVisible();
});
