import {
  STAND_IN_CODE,
  suggestedRule,
  TEXT_LIMITS,
  type Case,
  type TokenPair,
} from '@couple-verdict/contract';
import { and, eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../../platform/time';
import {
  ANSWER,
  CASE_FORM,
  finalCase,
  heard,
  invitePath,
  judgedCase,
} from '../../../testing/caseSteps';
import { succeeded, type Client } from '../../../testing/client';
import { startTestServer, type Actor, type TestServer } from '../../../testing/testServer';
import { notices } from '../../notices/tables';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const JOINT = 2;
const RULE = 'Whoever will be ten minutes late sends word first.';

const put = (party: Client, { id }: Case, part: string, body: object) =>
  party.send<Case>('PUT', `/cases/${id}/${part}`, body);
const reword = (party: Client, on: Case, position: number, text: string | null, basedOn?: string) =>
  put(party, on, `steps/${position}`, { verdictId: on.verdict!.id, text, basedOn });
const offer = (party: Client, on: Case, text: string, basedOn?: string | null) =>
  put(party, on, 'rule', { text, basedOn });
const makingUp = async (party: Client, { id }: Case) => (await heard(party, id)).makingUp!;
const stepOf = ({ verdict }: Case, side: string) =>
  verdict!.detail.steps.findIndex(({ who }) => who === side);
const renewed = async ({ tokens: { refreshToken } }: Actor) =>
  server.actor(await succeeded(server.nobody.post<TokenPair>('/auth/refresh', { refreshToken })));
const noticesOf = ({ tokens }: Actor, kind: 'checkInDue' | 'ruleProposed' | 'ruleAgreed') =>
  server.services.db
    .select()
    .from(notices)
    .where(and(eq(notices.userId, tokens.userId), eq(notices.kind, kind)));

async function couple(form = {}) {
  const [owner, partner] = [await server.member(), await server.guest()];
  return { owner, partner, final: await finalCase(owner, partner, form) };
}

describe('steps', () => {
  it("dates them, and keeps version 1's on the record without showing the partner its words", async () => {
    const [owner, partner] = [await server.member(), await server.guest()];
    const first = await judgedCase(owner);
    const own = stepOf(first, 'A');
    const daysToDue = first.makingUp!.steps.map(({ dueAt }) =>
      Math.floor((Date.parse(dueAt) - Date.parse(first.verdict!.createdAt)) / DAY_MS),
    );
    expect(daysToDue).toEqual([0, 0, 6]);
    await succeeded(reword(owner, first, own, 'Write a letter about Zanzibar.'));
    const ticked = await succeeded(put(owner, first, `ticks/${own}`, { done: true }));
    const { doneAt } = ticked.makingUp!.steps[own]!;
    expect(doneAt).toMatch(/^2027-/);

    await succeeded(partner.post(await invitePath(owner, first.id), { text: ANSWER }));
    const [forOwner, forPartner] = [await heard(owner, first.id), await heard(partner, first.id)];

    expect(forOwner.ticks!.map(({ done }) => done)).toEqual([false, false, false]);
    expect(forOwner.makingUp!.earlierSteps).toEqual([
      { who: 'A', action: 'Write a letter about Zanzibar.', doneAt },
    ]);
    expect(forPartner.makingUp!.earlierSteps).toEqual([{ who: 'A', action: null, doneAt }]);
    expect(JSON.stringify(forPartner)).not.toContain('Zanzibar');

    // What was meant for version 1 never lands on version 2.
    const late = [
      await reword(owner, first, JOINT, 'Said before they answered.'),
      await put(owner, first, `ticks/${JOINT}`, { done: true, verdictId: first.verdict!.id }),
    ];
    expect(late.map(({ body }) => body.error.code)).toEqual(['wrongState', 'wrongState']);
  });

  it('lets each reword their own and the joint one, and leaves the ruling as it was', async () => {
    const { owner, partner, final } = await couple();
    const theirs = stepOf(final, 'B');
    expect((await reword(owner, final, theirs, 'Buy me flowers.')).status).toBe(403);
    expect(
      (await reword(partner, final, theirs, 'x'.repeat(TEXT_LIMITS.step.max + 1))).status,
    ).toBe(400);
    await succeeded(reword(partner, final, theirs, '  Cook on Sunday. '));
    await succeeded(reword(partner, final, JOINT, 'Take a walk.'));

    expect((await reword(owner, final, JOINT, 'Have tea.')).body.error.code).toBe('editConflict');
    const changed = await succeeded(reword(owner, final, JOINT, 'Have tea.', 'Take a walk.'));

    expect(changed.verdict).toEqual(final.verdict);
    const { steps } = await makingUp(partner, final);
    expect(steps[theirs]!.reworded).toEqual({ text: 'Cook on Sunday.', by: 'B' });
    expect(steps[JOINT]!.reworded).toEqual({ text: 'Have tea.', by: 'A' });
    await succeeded(reword(partner, final, JOINT, null, 'Have tea.'));
    expect((await makingUp(owner, final)).steps[JOINT]!.reworded).toBeNull();
  });
});

describe('the rule', () => {
  it('needs both, and never binds one to words that the other has just changed', async () => {
    const alone = await server.member();
    expect((await offer(alone, await judgedCase(alone), RULE)).body.error.code).toBe('wrongState');

    const { owner, partner, final } = await couple();
    const start = suggestedRule(final.verdict!);
    await succeeded(offer(owner, final, start));
    await succeeded(offer(owner, final, RULE));
    expect(await noticesOf(partner, 'ruleProposed')).toHaveLength(1);

    expect((await offer(partner, final, start, start)).body.error.code).toBe('editConflict');
    expect(await makingUp(partner, final)).toMatchObject({
      rule: null,
      proposedRule: { text: RULE, by: 'A' },
    });

    const agreed = await succeeded(offer(partner, final, RULE, RULE));
    expect(agreed.makingUp).toMatchObject({ rule: { text: RULE }, proposedRule: null });
    expect((await offer(partner, final, RULE, RULE)).body.makingUp).toEqual(agreed.makingUp);
    expect(await noticesOf(owner, 'ruleAgreed')).toHaveLength(1);

    // The old rule stands until both take the new one, and either can say no to a change.
    await succeeded(offer(partner, final, 'Anything goes.'));
    expect((await makingUp(owner, final)).rule).toEqual(agreed.makingUp!.rule);
    const kept = await succeeded(offer(owner, final, RULE, 'Anything goes.'));
    expect(kept.makingUp).toMatchObject({ rule: agreed.makingUp!.rule, proposedRule: null });
  });

  it('comes to stand only on the last words of both, in any order of moves', async () => {
    const { owner, partner, final } = await couple();
    const words = fc.constantFrom('We text first.', 'We call first.');
    const move = fc.record({
      party: fc.constantFrom(owner, partner),
      text: fc.option(words, { freq: 5 }),
      basedOn: fc.option(words, { freq: 2 }),
    });
    const last = new Map<Actor, string | null>();
    const rules: (string | undefined)[] = [undefined];
    for (const { party, text, basedOn } of fc.sample(move, { seed: 7, numRuns: 50 })) {
      const reply = await (text
        ? offer(party, final, text, basedOn)
        : party.send<Case>('DELETE', `/cases/${final.id}/proposed-rule`));
      if (reply.status !== 200) continue;
      last.set(party, text);
      const rule = reply.body.makingUp!.rule?.text;
      if (rule === rules.at(-1)) continue;
      expect([last.get(owner), last.get(partner)]).toEqual([rule, rule]);
      rules.push(rule);
    }
    expect(rules.length).toBeGreaterThan(2);
  });
});

it('shows none of it to a juror, in the case, its verdict or the feed', async () => {
  const { owner, partner, final } = await couple({ visibility: 'public' });
  await succeeded(reword(owner, final, JOINT, 'Fly to Zanzibar.'));
  await succeeded(offer(owner, final, 'Zanzibar every year.'));
  await succeeded(offer(partner, final, 'Zanzibar every year.'));
  await succeeded(offer(partner, final, 'Zanzibar every month.'));
  for (const juror of [await server.member(), await server.guest()]) {
    expect(await heard(juror, final.id)).toMatchObject({
      ticks: null,
      makingUp: null,
      heldWords: null,
      earlierCaseId: null,
    });
    for (const path of [`/${final.id}`, `/${final.id}/verdicts/2`, '?scope=public'])
      expect(JSON.stringify((await juror.get(`/cases${path}`)).body)).not.toContain('Zanzibar');
  }
});

describe('words that tell of danger', () => {
  const HURT = 'He stops before I have to hide the marks again.';

  it('are held for the partner, who gets the notice, and change nothing for the owner', async () => {
    const { owner, partner, final } = await couple();
    const held = await succeeded(offer(partner, final, HURT));

    expect(held).toMatchObject({ safety: { kind: 'abuse' }, heldWords: HURT, verdict: null });
    expect(await heard(owner, final.id)).toEqual(final);
    expect(await noticesOf(owner, 'ruleProposed')).toEqual([]);

    const lifted = await succeeded(partner.send<Case>('DELETE', `/cases/${final.id}/held-words`));
    expect(lifted).toMatchObject({ safety: null, heldWords: null, verdict: { version: 2 } });
  });

  it("turn the owner's case private, and give way to other words", async () => {
    const { owner, partner, final } = await couple({ visibility: 'public' });
    const text = 'I will not go to the bridge at night again.';
    const held = await succeeded(reword(owner, final, JOINT, text));

    expect(held).toMatchObject({ safety: { kind: 'selfHarm' }, verdict: { version: 2 } });
    const forPartner = await heard(partner, final.id);
    expect(forPartner).toMatchObject({ safety: null, visibility: 'private' });
    expect(JSON.stringify(forPartner)).not.toContain('bridge');
    expect((await reword(owner, final, JOINT, 'Take a walk.')).body).toMatchObject({
      safety: null,
      heldWords: null,
    });
  });

  it('get their notice when they are refused as too long', async () => {
    const { partner, final } = await couple();
    const { status, body } = await offer(partner, final, 'He slapped me. '.repeat(30));
    expect([status, body.safety?.kind]).toEqual([400, 'abuse']);
  });
});

describe('a partner', () => {
  it('keeps what they wrote as a guest when they sign in to an account of theirs', async () => {
    const email = 'returning@example.com';
    await server.member({ email });
    const { owner, partner, final } = await couple();
    await succeeded(offer(partner, final, RULE));
    const member = server.actor(
      await succeeded(
        partner.post<TokenPair>('/auth/email/verify', { email, code: STAND_IN_CODE }),
      ),
    );
    for (const party of [owner, member])
      expect((await makingUp(party, final)).proposedRule).toEqual({ text: RULE, by: 'B' });
  });

  it('takes their own words when they go, and leaves the ticks and the agreed rule', async () => {
    const { owner, partner, final } = await couple();
    await succeeded(offer(owner, final, RULE));
    await succeeded(offer(partner, final, RULE));
    await succeeded(offer(partner, final, 'Zanzibar every year.'));
    await succeeded(reword(partner, final, JOINT, 'Fly to Zanzibar.'));
    await succeeded(put(partner, final, `ticks/${JOINT}`, { done: true }));
    await succeeded(partner.delete('/me'));

    const left = await heard(owner, final.id);
    expect(JSON.stringify(left)).not.toContain('Zanzibar');
    expect(left.makingUp).toMatchObject({ isTogether: false, rule: { text: RULE } });
    expect(left.ticks).toEqual([false, false, true].map((done) => ({ done, canTick: true })));
    expect((await offer(owner, final, 'Anything goes.')).body.error.code).toBe('wrongState');
  });
});

describe('a repeat case', () => {
  const file = async (party: Client, query: string) =>
    heard(party, (await succeeded(party.post<Case>(`/cases?${query}`, CASE_FORM))).id);

  it('is heard by the same requests as a case with no history', async () => {
    const { owner, partner, final } = await couple();
    await succeeded(offer(owner, final, RULE));
    await succeeded(offer(partner, final, RULE));
    let requests: string[] = [];
    server.model.onRequest(({ signal, ...request }) => requests.push(JSON.stringify(request)));

    const fresh = await file(await server.member(), '');
    const withoutHistory = requests;
    requests = [];
    const repeat = await file(owner, `repeats=${final.id}`);

    expect(repeat).toMatchObject({
      earlierCaseId: final.id,
      verdict: { faultA: fresh.verdict!.faultA },
    });
    expect(withoutHistory.length).toBeGreaterThan(5);
    expect(requests).toEqual(withoutHistory);
  });

  it('names the earlier case to its owner alone, who must be a party, until that is deleted', async () => {
    const [owner, partner, stranger] = [
      await server.member(),
      await server.member(),
      await server.member(),
    ];
    const earlier = await finalCase(owner, partner, { visibility: 'public' });
    expect((await file(stranger, `repeats=${earlier.id}`)).earlierCaseId).toBeNull();

    const repeat = await file(partner, `repeats=${earlier.id}`);
    await succeeded(owner.post(await invitePath(partner, repeat.id), { text: ANSWER }));
    await heard(partner, repeat.id);
    await succeeded(partner.patch(`/cases/${repeat.id}`, { visibility: 'public' }));
    const linkFor = async (reader: Client) => (await heard(reader, repeat.id)).earlierCaseId;
    expect(await Promise.all([partner, owner, stranger].map(linkFor))).toEqual([
      earlier.id,
      null,
      null,
    ]);

    await succeeded(owner.delete(`/cases/${earlier.id}`));
    expect(await linkFor(partner)).toBeNull();
    expect(await file(partner, `repeats=${earlier.id}`)).toMatchObject({
      state: 'judged',
      earlierCaseId: null,
    });
  });
});

it('asks each whether it helped three days after the latest verdict, and no sooner', async () => {
  let owner = await server.member();
  const first = await judgedCase(owner);
  const answer = (party: Client, helped: boolean) => put(party, first, 'check-in', { helped });
  server.advanceClock(3 * DAY_MS - MINUTE_MS);
  owner = await renewed(owner);
  expect((await answer(owner, false)).body.error.code).toBe('wrongState');
  server.advanceClock(MINUTE_MS);
  await succeeded(answer(owner, false));

  let partner = await server.guest();
  await succeeded(partner.post(await invitePath(owner, first.id), { text: ANSWER }));
  const { checkIn } = await makingUp(partner, first);
  expect(checkIn).toMatchObject({ own: null, other: null });
  for (const party of [owner, partner]) {
    const [notice] = await noticesOf(party, 'checkInDue');
    expect(Math.abs(notice!.createdAt.getTime() - Date.parse(checkIn.dueAt))).toBeLessThan(
      MINUTE_MS,
    );
  }

  server.advanceClock(3 * DAY_MS);
  [owner, partner] = [await renewed(owner), await renewed(partner)];
  await succeeded(answer(partner, false));
  await succeeded(answer(owner, false));
  expect((await answer(owner, true)).body.makingUp!.checkIn).toMatchObject({
    own: { helped: true },
    other: { helped: false },
  });
});
