import {
  serviceDay,
  toPercentages,
  type BalanceChoice,
  type BalanceRound,
  type BalanceToday,
  type Language,
  type Page,
} from '@couple-verdict/contract';
import { and, desc, eq, isNull, lt, lte, type SQL } from 'drizzle-orm';
import { single, type Db } from '../../../platform/database/database';
import { afterCursor, PAGE_FETCH, toPage } from '../../../platform/http/paging';
import { ApiError } from '../../../platform/http/apiError';
import type { Services } from '../../services';
import { questionFor } from './bank';
import { balanceDaysOff, balanceGames, balanceVotes, type GameRow } from './tables';

export interface Player {
  userId: string;
  language: Language;
}

interface Played {
  game: GameRow;
  myChoice: BalanceChoice | null;
}

const NO_TALLY = { total: null, percentages: null };

function selectGames(db: Db, { userId }: Player, condition: SQL | undefined): Promise<Played[]> {
  return db
    .select({ game: balanceGames, myChoice: balanceVotes.choice })
    .from(balanceGames)
    .leftJoin(
      balanceVotes,
      and(eq(balanceVotes.gameId, balanceGames.id), eq(balanceVotes.userId, userId)),
    )
    .leftJoin(balanceDaysOff, eq(balanceDaysOff.date, balanceGames.date))
    .where(and(condition, isNull(balanceDaysOff.date)))
    .orderBy(desc(balanceGames.dayNumber))
    .limit(PAGE_FETCH);
}

function viewRound({ game, myChoice }: Played, { language }: Player, today: string): BalanceRound {
  const wordsOf = (part: 'question' | 'optionA' | 'optionB'): string =>
    (language === 'ko' && game[`${part}Ko`]) || game[part];
  const [A = 0, B = 0] = toPercentages([game.votesA, game.votesB]);
  const tally = { total: game.votesA + game.votesB, percentages: { A, B } };
  return {
    game: {
      id: game.id,
      date: game.date,
      question: wordsOf('question'),
      optionA: wordsOf('optionA'),
      optionB: wordsOf('optionB'),
    },
    myChoice,
    ...(myChoice || game.date < today ? tally : NO_TALLY),
  };
}

/** The day's first reader makes its game from the bank. */
export async function readToday({ db, now }: Services, player: Player): Promise<BalanceToday> {
  const today = serviceDay(now());
  const isToday = eq(balanceGames.date, today);
  let [played] = await selectGames(db, player, isToday);
  if (!played) {
    await db
      .insert(balanceGames)
      .values({ date: today, ...questionFor(today) })
      .onConflictDoNothing();
    [played] = await selectGames(db, player, isToday);
  }
  return played ? viewRound(played, player, today) : { game: null, myChoice: null, ...NO_TALLY };
}

export async function castVote(
  { db, now }: Services,
  player: Player,
  gameId: string,
  choice: BalanceChoice,
): Promise<BalanceRound> {
  const today = serviceDay(now());
  const isThisGame = and(eq(balanceGames.id, gameId), lte(balanceGames.date, today));
  const [played] = await selectGames(db, player, isThisGame);
  if (!played) throw new ApiError('notFound');
  if (played.game.date < today) throw new ApiError('gameClosed');

  const counted = await db
    .insert(balanceVotes)
    .values({ gameId, userId: player.userId, choice })
    .onConflictDoNothing()
    .returning();
  if (counted.length === 0) throw new ApiError('alreadyVoted');
  return viewRound(single(await selectGames(db, player, isThisGame)), player, today);
}

export async function listPastGames(
  { db, now }: Services,
  player: Player,
  cursor?: string,
): Promise<Page<BalanceRound>> {
  const today = serviceDay(now());
  const onPage = and(lt(balanceGames.date, today), afterCursor(cursor, [balanceGames.dayNumber]));
  return toPage(
    await selectGames(db, player, onPage),
    ({ game }) => [game.dayNumber],
    (played) => viewRound(played, player, today),
  );
}
