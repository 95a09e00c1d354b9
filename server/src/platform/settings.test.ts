import { expect, it } from 'vitest';
import { readSettings } from './settings';

it('needs no setting, and treats an empty one as unset', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    PORT: 8787,
    HOST: '127.0.0.1',
    DATABASE_URL: undefined,
  });
});

it.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ PORT: '70000' }, 'PORT must be a whole number from 0 to 65535.'],
  [
    { PUBLIC_URL: 'example.com' },
    'PUBLIC_URL must be an address that starts with http:// or https://.',
  ],
  [{ PUBLIC_URL: 'http://example.com/court' }, 'PUBLIC_URL must have no path.'],
  [
    { DATABASE_URL: 'mysql://user:secret@localhost/db' },
    /^DATABASE_URL must be an address that starts with postgres:\/\/ or postgresql:\/\/\.$/,
  ],
  [{ PUBLIC_URL: 'https://example.com' }, 'SMTP_URL must be set when PUBLIC_URL is https'],
  [{ SERVER_ROLE: 'api' }, 'DATABASE_URL must be set when SERVER_ROLE is api'],
  [{ OIDC_ISSUER: 'https://example.com' }, 'OIDC_CLIENT_ID must be set'],
])('refuses %o in one line', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});
