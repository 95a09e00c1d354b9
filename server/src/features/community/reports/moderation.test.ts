import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { CounselThread, Replay } from '@couple-verdict/contract';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { runStatement } from '../../../platform/database/console/statement';
import { ANSWER, finalCase, judgedCase, STORY } from '../../../testing/caseSteps';
import { succeeded } from '../../../testing/client';
import {
  commented,
  jurorNoOf,
  listedIds,
  members,
  miscounted,
  posted,
  report,
  reportedBy,
} from '../../../testing/communitySteps';
import { WORRY } from '../../../testing/samples';
import { startTestServer, type TestServer } from '../../../testing/testServer';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const MANUAL = readFileSync(new URL('../../../../../docs/moderation.md', import.meta.url), 'utf8');
const STATEMENTS = [...MANUAL.matchAll(/```sql([^`]+)```/g)].map((block) => block[1]!);

/** Runs the manual's own statement that holds this name. */
async function operate(name: string, targetType = '', targetId = '') {
  const statement = STATEMENTS.find((text) => text.includes(name))!;
  const result = await server.services.db.execute(
    sql.raw(statement.replace(`'post', '<target_id>'`, `'${targetType}', '${targetId}'`)),
  );
  return (result as { rows: Record<string, unknown>[] }).rows;
}

const waiting = async (id: string) =>
  (await operate('reported_items')).find((row) => row.target_id === id);

it.each(['case', 'post', 'comment'] as const)(
  'reviews, restores and hides a %s',
  async (targetType) => {
    const [author, reader] = [await server.member(), await server.member()];
    const three = await members(server, 3);
    const caseId = (await judgedCase(author, { visibility: 'public' })).id;
    const { id, list } = {
      case: { id: caseId, list: '/cases?scope=public' },
      post: { ...(await posted(author, { body: STORY })), list: '/posts' },
      comment: {
        ...(await commented(author, `/cases/${caseId}`, STORY)),
        list: `/cases/${caseId}/comments`,
      },
    }[targetType];
    const isShown = async () => (await listedIds(reader, list)).includes(id);

    await reportedBy(three, targetType, id);
    expect(await waiting(id)).toMatchObject({
      target_type: targetType,
      hidden: true,
      reports: 3,
      reasons: 'abuse\nabuse\nabuse',
      juror_no: await jurorNoOf(author),
      content: expect.stringContaining(STORY),
    });

    await operate('restore_item', targetType, id);
    expect(await waiting(id)).toBeUndefined();
    await reportedBy([reader, three[0]!], targetType, id);
    expect(await isShown()).toBe(true);
    expect(await waiting(id)).toMatchObject({ hidden: false, reports: 2 });

    await operate('hide_item', targetType, id);
    expect(await isShown()).toBe(false);
    expect(await waiting(id)).toBeUndefined();
    expect(await miscounted(server.services.db)).toEqual([]);
  },
);

it.each([0, 1])(
  'does not ask again about an item hidden with %d reports, even after the reporter leaves',
  async (count) => {
    const { id } = await posted(await server.member());
    const reporters = await members(server, count);
    await reportedBy(reporters, 'post', id);
    await operate('hide_item', 'post', id);
    for (const reporter of reporters) await reporter.delete('/me');
    expect(await waiting(id)).toBeUndefined();
    expect(await listedIds(await server.member(), '/posts')).not.toContain(id);
  },
);

it("keeps a case hidden and waiting after its reporter leaves, without an unheard partner's words", async () => {
  const partner = await server.guest();
  const { id } = await finalCase(
    await server.member(),
    partner,
    { visibility: 'public' },
    `${ANSWER} He slapped me.`,
  );
  await report(partner, 'case', id);
  await succeeded(partner.delete('/me'));
  expect(await waiting(id)).toMatchObject({
    hidden: true,
    reports: 0,
    content: expect.not.stringContaining('slapped'),
  });
});

it('shows each kind of reported AI answer until it is cleared', async () => {
  const owner = await server.member();
  const { id: caseId, verdict } = await judgedCase(owner);
  const replay = await succeeded(owner.post<Replay>(`/cases/${caseId}/replay`));
  const thread = await succeeded(owner.post<CounselThread>('/counsel/threads', { text: WORRY }));
  for (const [targetType, id, words] of [
    ['verdict', caseId, verdict!.detail.steps[0]!.line],
    ['replay', replay.id, replay.messages[0]!.text],
    ['counsel', thread.id, thread.turns[1]!.text.slice(0, 15)],
  ] as const) {
    await report(owner, targetType, id);
    expect(await waiting(id)).toMatchObject({
      hidden: false,
      juror_no: null,
      content: expect.stringContaining(words),
    });
    await operate('restore_item', targetType, id);
    expect(await waiting(id)).toBeUndefined();
  }
});

it.each([
  [`hide_item('post'`, 'There is no post'],
  [`hide_item('verdict'`, 'Only a case'],
  [`restore_item('posts'`, 'There is no reported posts'],
])('says so when %s, …) changes nothing', async (call, message) => {
  expect(await runStatement(server.services.db, `select ${call}, '${randomUUID()}')`)).toEqual({
    ok: false,
    text: expect.stringContaining(message),
  });
});

it("serves the operator's balance game, and none on a day off", async () => {
  await operate('balance_games');
  await operate('balance_days_off');
  async function gameOn(day: string) {
    server.advanceClock(Date.parse(day) - server.services.now().getTime());
    return (await (await server.guest()).get<{ game: unknown }>('/balance/today')).body.game;
  }
  expect(await gameOn('2027-02-14')).toMatchObject({ question: 'Chocolate or flowers?' });
  expect(await gameOn('2027-02-15')).toBeNull();
});
