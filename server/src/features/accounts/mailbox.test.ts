import { createHmac } from 'node:crypto';
import {
  LIMITS,
  serviceDay,
  STAND_IN_CODE,
  type Me,
  type TokenPair,
} from '@couple-verdict/contract';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it } from 'vitest';
import type { Db } from '../../platform/database/database';
import { migrate } from '../../platform/database/migrations';
import { finalCase, judgedCase } from '../../testing/caseSteps';
import { succeeded, type Client } from '../../testing/client';
import { miscounted, posted, reportedBy, vote } from '../../testing/communitySteps';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { reports } from '../community/reports/tables';

const SECRET = '0123456789abcdef0123456789abcdef';
const OLD_ADDRESSES = ['old.timer@gmail.com', 'oldtimer@gmail.com', 'o.ld.timer@googlemail.com'];
const OLD_POST = '00000000-0000-4000-8000-000000000001';

/** Three accounts of one mailbox as 1.0.0 stored them. Each has used a request, and two have reported a post. */
async function upgradeFirstRelease(db: Db) {
  await migrate(db, 3);
  await db.execute(sql`insert into server_secrets values ('hashKey', ${SECRET})`);
  await db.execute(sql`with author as (insert into users (mailbox_key) values ('author') returning id)
    insert into posts (id, author_id, title, body) select ${OLD_POST}, id, 'Old', 'Post' from author`);
  for (const email of OLD_ADDRESSES) {
    const key = createHmac('sha256', SECRET).update(email).digest('base64url');
    await db.execute(sql`insert into users (email, mailbox_key, gender, age_band, notice_accepted_at)
      values (${email}, ${key}, 'male', '30s', now())`);
    await db.execute(
      sql`insert into ai_usage values (${key}, ${serviceDay(new Date('2027-01-06T03:00Z'))}, 1, 0)`,
    );
  }
  await db.execute(sql`insert into reports (target_type, target_id, post_id, reporter_id, reporter_key, reason)
    select 'post', ${OLD_POST}, ${OLD_POST}, id, mailbox_key, 'abuse' from users where email like '%.%@%'`);
  await migrate(db);
}

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ prepare: upgradeFirstRelease })));
afterAll(() => server.close());

const at = (email: string) => server.member({ email });
const requestsUsed = async (user: Client) =>
  LIMITS.aiRequestsPerDay - (await succeeded(user.get<Me>('/me'))).aiRequestsLeft;

it("shares the day's allowance across Gmail's spellings, and keeps dots apart elsewhere", async () => {
  await judgedCase(await at('a.b@gmail.com'));
  await judgedCase(await at('a.b@example.com'));

  expect(await requestsUsed(await at('ab@gmail.com'))).toBe(1);
  expect(await requestsUsed(await at('A.B+x.y@googlemail.com'))).toBe(1);
  expect(await requestsUsed(await at('ab@example.com'))).toBe(0);
});

it('counts its reports once', async () => {
  const reader = await server.member();
  const { id } = await posted(await server.member());
  const spellings = await Promise.all(
    ['r.e.p', 'r.ep', 'rep'].map((name) => at(`${name}@gmail.com`)),
  );
  await reportedBy(spellings, 'post', id);
  expect((await reader.get(`/posts/${id}`)).status).toBe(200);
});

it("takes no vote from a party's mailbox, and one from any other", async () => {
  const { id } = await finalCase(await at('ann@example.com'), await at('bo@example.com'), {
    visibility: 'public',
  });
  for (const party of ['ann+2@example.com', 'bo+2@example.com'])
    expect((await vote(await at(party), id, 'B')).body.error?.code).toBe('ownCase');

  await vote(await at('cy@example.com'), id, 'A');
  const { body } = await vote(await at('cy+2@example.com'), id, 'B');

  expect(body).toMatchObject({ total: 1, myChoice: 'B', percentages: { B: 100 } });
  expect(await miscounted(server.services.db)).toEqual([]);
});

it("joins the first release's spellings, and keeps each account and report", async () => {
  const userIds = new Set<string>();
  for (const email of OLD_ADDRESSES) {
    const tokens = await succeeded(
      server.nobody.post<TokenPair>('/auth/email/verify', { email, code: STAND_IN_CODE }),
    );
    userIds.add(tokens.userId);
    expect(await requestsUsed(server.actor(tokens))).toBe(3);
  }
  expect(userIds.size).toBe(3);

  const newSpelling = await at('oldt.imer@gmail.com');
  expect(await requestsUsed(newSpelling)).toBe(3);
  await reportedBy([newSpelling], 'post', OLD_POST);
  expect(await server.services.db.$count(reports, sql`post_id = ${OLD_POST}`)).toBe(2);
});
