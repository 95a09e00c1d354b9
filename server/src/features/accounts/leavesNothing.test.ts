import { OAUTH_APP_RETURN, type CounselThread, type TokenPair } from '@couple-verdict/contract';
import { sql } from 'drizzle-orm';
import { OAuth2Server } from 'oauth2-mock-server';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { removeExpired } from '../../cli/housekeeping';
import {
  ANSWER,
  CASE_FORM,
  finalCase,
  heard,
  invitePath,
  judgedCase,
  STORY,
} from '../../testing/caseSteps';
import { succeeded } from '../../testing/client';
import {
  commented,
  jurorNoOf,
  miscounted,
  posted,
  report,
  vote,
} from '../../testing/communitySteps';
import { startMailServer, type MailServer } from '../../testing/mailServer';
import { WORRY } from '../../testing/samples';
import { startTestServer, type Actor, type TestServer } from '../../testing/testServer';
import { DAY_MS } from '../../platform/time';

/** Stands in everything that the leaver writes, apart from their statement on another's case. */
const MARK = 'zanzibar';
const EMAIL = `${MARK}@example.com`;
const PUBLIC = { visibility: 'public' } as const;

const provider = new OAuth2Server();
let mail: MailServer;
let server: TestServer;

beforeAll(async () => {
  mail = await startMailServer();
  await provider.issuer.keys.generate('RS256');
  await provider.start(0, '127.0.0.1');
  provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;
  provider.service.on('beforeTokenSigning', ({ payload }) =>
    Object.assign(payload, { sub: MARK, email: EMAIL, email_verified: true }),
  );
  server = await startTestServer({
    realSignIn: true,
    settings: { SMTP_URL: mail.url, OIDC_ISSUER: provider.issuer.url, OIDC_CLIENT_ID: 'court' },
  });
});
afterAll(() => Promise.all([server.close(), provider.stop(), mail.close()]));

async function signInByMail(email: string) {
  const guest = await server.guest();
  await succeeded(guest.post('/auth/email/start', { email }));
  const code = mail.codeFor(email);
  return server.actor(
    await succeeded(guest.post<TokenPair>('/auth/email/verify', { email, code })),
  );
}

async function signInByProvider() {
  const { authorizationUrl, verifier } = await succeeded(
    server.nobody.post<{ authorizationUrl: string; verifier: string }>('/auth/oauth/start', {
      returnTo: OAUTH_APP_RETURN,
    }),
  );
  const next = async (url: string) =>
    (await fetch(url, { redirect: 'manual' })).headers.get('Location')!;
  const code = new URL(await next(await next(authorizationUrl))).searchParams.get('code');
  return succeeded(server.nobody.post<TokenPair>('/auth/oauth/finish', { code, verifier }));
}

type Dump = Record<string, string[]>;

/** Every row of every table, as JSON. A table added later is walked too. */
async function dumpTables(): Promise<Dump> {
  const { db } = server.services;
  const tables = await db
    .select({ name: sql<string>`format('%I.%I', schemaname, tablename)::regclass::text` })
    .from(sql`pg_tables`)
    .where(sql`schemaname not in ('pg_catalog', 'information_schema')`);
  const dump: Dump = {};
  for (const { name } of tables) {
    const rows = await db
      .select({ json: sql<string>`to_jsonb(t)::text` })
      .from(sql.raw(`${name} t`));
    dump[name] = rows.map(({ json }) => json);
  }
  return dump;
}

/** The rows of our own tables that are in `dump` and not in `other`. */
function rowsOnlyIn(dump: Dump, other: Dump) {
  return Object.fromEntries(
    Object.entries(dump)
      .map(
        ([name, rows]) =>
          [
            name,
            rows.filter((row) => !other[name]?.includes(row)).map((row) => JSON.parse(row)),
          ] as const,
      )
      .filter(([name, rows]) => rows.length > 0 && !name.startsWith('pgboss.')),
  );
}

async function engage(juror: Actor, author: Actor, caseId: string, postId: string) {
  await succeeded(vote(juror, caseId, 'A'));
  for (const [targetType, id] of [
    ['case', caseId],
    ['post', postId],
  ] as const) {
    const comment = await commented(juror, `/${targetType}s/${id}`, MARK);
    await succeeded(report(juror, targetType, id, MARK));
    await succeeded(report(author, 'comment', comment.id));
  }
  await succeeded(juror.post('/blocks', { jurorNo: await jurorNoOf(author) }));
}

it("keeps nothing of a deleted account but an authorless statement and the day's count", async () => {
  const stayer = await signInByMail('stayer@example.com');
  const [judged, answered] = [await judgedCase(stayer, PUBLIC), await judgedCase(stayer)];
  const link = await invitePath(stayer, answered.id);
  const stayersPost = await posted(stayer);
  const { game } = await succeeded(stayer.get<{ game: { id: string } }>('/balance/today'));
  await succeeded(stayer.post(`/balance/${game.id}/vote`, { choice: 'A' }));
  const before = await dumpTables();

  const leaver = await signInByMail(EMAIL);
  const { userId } = leaver.tokens;
  const { refreshToken, ...sameAccount } = await signInByProvider();
  expect(sameAccount.userId).toBe(userId);
  await succeeded(server.nobody.post('/auth/refresh', { refreshToken }));
  await succeeded(server.nobody.post('/auth/email/start', { email: EMAIL }));
  const form = { ...CASE_FORM, story: `${STORY} We were in ${MARK}.` };
  const withPartner = await finalCase(leaver, stayer, form);
  await succeeded(leaver.post(`/cases/${withPartner.id}/replay`));
  await succeeded(leaver.post(link, { text: ANSWER }));
  const { verdict } = await heard(stayer, answered.id);
  for (const { id } of [withPartner, answered])
    await succeeded(leaver.send('PUT', `/cases/${id}/rule`, { text: `No more ${MARK}.` }));
  const rewording = { verdictId: verdict!.id, text: `Talk about ${MARK}.` };
  await succeeded(leaver.send('PUT', `/cases/${answered.id}/steps/2`, rewording));
  await succeeded(
    stayer.send('PUT', `/cases/${withPartner.id}/rule`, { text: `No more ${MARK}.` }),
  );
  await engage(leaver, stayer, judged.id, stayersPost.id);
  const ownCase = await judgedCase(leaver, { ...form, ...PUBLIC });
  await engage(stayer, leaver, ownCase.id, (await posted(leaver, { body: MARK })).id);
  const thread = await succeeded(
    leaver.post<CounselThread>('/counsel/threads', { text: `${WORRY} ${MARK}` }),
  );
  await succeeded(report(leaver, 'counsel', thread.id));
  await succeeded(leaver.post(`/balance/${game.id}/vote`, { choice: 'B' }));
  await succeeded(leaver.get('/me/export'));
  const release = server.model.hold();
  await succeeded(leaver.post('/cases', form));

  const inUse = await dumpTables();
  const touched = rowsOnlyIn(inUse, before);
  const untouched = Object.keys(inUse).filter((name) => !touched[name] && !name.includes('.'));
  // A new table fails here until the account above uses it, or it is named as holding no user's data.
  expect(untouched.sort()).toEqual([
    'balance_days_off',
    'deleted_tokens',
    'oauth_attempts',
    'oauth_codes',
    'server_secrets',
  ]);

  await succeeded(leaver.delete('/me'));
  const after = await dumpTables();
  release();

  const { keyedHash } = server.services;
  const tablesWith = (dump: Dump, trace: string) =>
    Object.keys(dump).filter((name) => dump[name]!.join().includes(trace));
  for (const trace of [MARK, userId, keyedHash(userId), withPartner.id, ownCase.id, thread.id])
    expect(tablesWith(after, trace), trace).toEqual([]);
  expect(tablesWith(after, keyedHash(EMAIL))).toEqual(['ai_usage']);

  // The limits that remain are the stayer's and the client address's, as the traces above show.
  const { rate_limit_counts, deleted_tokens, notices, ...changed } = rowsOnlyIn(after, before);
  for (const row of notices!) expect(row.user_id).toBe(stayer.tokens.userId);
  for (const row of deleted_tokens!)
    expect(Object.keys(row).sort()).toEqual(['expires_on', 'refresh_hash']);
  expect(changed).toEqual({
    ai_usage: [expect.objectContaining({ payer_key: keyedHash(EMAIL), used: 5 })],
    cases: [expect.objectContaining({ id: answered.id, state: 'final' })],
    statements: [expect.objectContaining({ case_id: answered.id, author_id: null, text: ANSWER })],
    verdicts: [expect.objectContaining({ case_id: answered.id, version: 2 })],
  });
  // Version 2 moved the stayer's "Did it help?".
  expect(Object.keys(rowsOnlyIn(before, after)).sort()).toEqual([
    'cases',
    'notices',
    'rate_limit_counts',
  ]);
  expect(await miscounted(server.services.db)).toEqual([]);

  server.advanceClock(DAY_MS);
  await removeExpired(server.services);
  expect(tablesWith(await dumpTables(), keyedHash(EMAIL))).toEqual([]);
  server.advanceClock(365 * DAY_MS);
  await removeExpired(server.services);
  expect((await dumpTables()).deleted_tokens).toEqual([]);
});
