import {
  LIMITS,
  serviceDay,
  type BalanceRound,
  type BalanceToday,
  type Page,
} from '@couple-verdict/contract';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { succeeded } from '../../../testing/client';
import { startTestServer, type Actor, type TestServer } from '../../../testing/testServer';
import { isWrittenIn } from '../../../text/language';
import { DAY_MS, MINUTE_MS, shifted } from '../../../platform/time';
import { questionFor } from './bank';
import { QUESTIONS } from './questions';
import { balanceGames } from './tables';

describe('the bank', () => {
  it.each(['en', 'ko'] as const)('holds at least 120 different questions in %s', (language) => {
    const questions = QUESTIONS.map((entry) => entry[language]);
    expect(questions.length).toBeGreaterThanOrEqual(120);
    expect(new Set(questions.map(String)).size).toBe(questions.length);
    expect(questions.filter((parts) => !isWrittenIn(parts.join(' '), language))).toEqual([]);
  });

  it('repeats no question until all were asked, from any day on', () => {
    const anyDay = fc.date({
      min: new Date('2020-01-01'),
      max: new Date('2100-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(anyDay, (start) => {
        const asked = QUESTIONS.map((_, days) =>
          JSON.stringify(questionFor(serviceDay(shifted(start, days * DAY_MS)))),
        );
        expect(new Set(asked).size).toBe(QUESTIONS.length);
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});

describe('the daily game', () => {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.close());
  // Each test gets days of its own.
  beforeEach(() => server.advanceClock(100 * DAY_MS));

  const day = (offset = 0) => serviceDay(shifted(server.services.now(), offset * DAY_MS));
  const today = (actor: Actor, query = '') =>
    succeeded(actor.get<BalanceToday>(`/balance/today${query}`));
  const archive = (actor: Actor, cursor = '') =>
    succeeded(actor.get<Page<BalanceRound>>(`/balance/archive?cursor=${cursor}`));
  const vote = (actor: Actor, id: string, choice: string) =>
    actor.post<BalanceRound>(`/balance/${id}/vote`, { choice });
  const enterGames = (...offsets: number[]) =>
    server.services.db
      .insert(balanceGames)
      .values(
        offsets.map((offset) => ({
          date: day(offset),
          question: 'Tea or coffee?',
          optionA: 'Tea',
          optionB: 'Coffee',
        })),
      )
      .returning();

  it('gives everyone one game, in their language, however many ask first', async () => {
    const guest = await server.guest();
    const rounds = await Promise.all(Array.from({ length: 6 }, () => today(guest)));
    expect(new Set(rounds.map(({ game }) => game!.id)).size).toBe(1);
    const { question, questionKo } = questionFor(day());
    expect(rounds[0]!.game).toMatchObject({ date: day(), question });

    const korean = { id: rounds[0]!.game!.id, question: questionKo };
    expect((await today(guest, '?language=ko')).game).toMatchObject(korean);
    const byHeader = await guest.send<BalanceToday>('GET', '/balance/today', undefined, {
      'Accept-Language': 'ko-KR,en;q=0.8',
    });
    expect(byHeader.body.game).toMatchObject(korean);
  });

  it('shows the tally only after a vote, and takes none from a guest', async () => {
    const [first, second, third, guest] = await Promise.all([
      server.member(),
      server.member(),
      server.member(),
      server.guest(),
    ]);
    const { id } = (await today(first)).game!;
    await vote(first, id, 'A');
    await vote(second, id, 'A');
    expect((await vote(guest, id, 'B')).body.error.code).toBe('signInRequired');
    expect((await vote(third, id, 'equal')).status).toBe(400);
    expect(await today(third)).toMatchObject({ myChoice: null, total: null, percentages: null });

    const result = { myChoice: 'B', total: 3, percentages: { A: 67, B: 33 } };
    expect((await vote(third, id, 'B')).body).toMatchObject(result);
    expect(await today(third)).toMatchObject(result);
  });

  it('counts one of many parallel votes', async () => {
    const member = await server.member();
    const { id } = (await today(member)).game!;
    const replies = await Promise.all([...'ABABABAB'].map((choice) => vote(member, id, choice)));
    const counted = replies.filter(({ status }) => status === 200);
    expect(counted).toHaveLength(1);
    expect(replies.filter(({ body }) => body.error?.code === 'alreadyVoted')).toHaveLength(7);
    expect(await today(member)).toMatchObject({ total: 1, myChoice: counted[0]!.body.myChoice });
  });

  it("serves an operator's game, and never a future one", async () => {
    const member = await server.member();
    const [, tomorrow] = await enterGames(0, 1);
    expect((await today(member, '?language=ko')).game?.question).toBe('Tea or coffee?');
    expect((await vote(member, tomorrow!.id, 'A')).status).toBe(404);
    expect((await archive(member)).items.filter(({ game }) => game.date >= day())).toEqual([]);
  });

  it('has no game on a day off, even if one was already made', async () => {
    const member = await server.member();
    const { id } = (await today(member)).game!;
    await server.services.db.execute(sql`insert into balance_days_off values (${day()})`);
    expect(await today(member)).toEqual({
      game: null,
      myChoice: null,
      total: null,
      percentages: null,
    });
    expect((await vote(member, id, 'A')).status).toBe(404);

    server.advanceClock(DAY_MS);
    const reader = await server.guest();
    expect((await today(reader)).game?.date).toBe(day());
    expect((await archive(reader)).items.map(({ game }) => game.id)).not.toContain(id);
  });

  it('closes at midnight in Korea, and then shows its result to everyone', async () => {
    server.advanceClock(Date.parse(`${day()}T14:55:00Z`) - server.services.now().getTime());
    const [early, late] = await Promise.all([server.member(), server.member()]);
    const { id } = (await today(early)).game!;
    await succeeded(vote(early, id, 'B'));

    server.advanceClock(5 * MINUTE_MS);
    expect((await vote(late, id, 'A')).body.error.code).toBe('gameClosed');
    expect((await today(late)).game!.id).not.toBe(id);
    expect((await archive(late)).items[0]).toMatchObject({
      game: { id },
      myChoice: null,
      percentages: { A: 0, B: 100 },
    });
    expect((await archive(early)).items[0]!.myChoice).toBe('B');
  });

  it('takes the votes of deleted accounts out of the tally', async () => {
    const [stays, ...leave] = await Promise.all([
      server.member(),
      server.member(),
      server.member(),
    ]);
    const { id } = (await today(stays)).game!;
    await Promise.all([vote(stays, id, 'A'), vote(leave[0], id, 'A'), vote(leave[1], id, 'B')]);
    await Promise.all(leave.map((member) => succeeded(member.delete('/me'))));
    expect(await today(stays)).toMatchObject({ total: 1, percentages: { A: 100, B: 0 } });
  });

  it('pages the archive by date, whatever order the games were entered in', async () => {
    const guest = await server.guest();
    const offsets = Array.from({ length: LIMITS.pageSize + 5 }, (_, place) => -1 - place);
    await enterGames(...offsets);
    const first = await archive(guest);
    const second = await archive(guest, first.nextCursor!);
    expect(first.items).toHaveLength(LIMITS.pageSize);
    const dates = [...first.items, ...second.items].map(({ game }) => game.date);
    expect(dates.slice(0, offsets.length)).toEqual(offsets.map((offset) => day(offset)));
    expect((await guest.get('/balance/archive?cursor=soon')).status).toBe(400);
  });
});
