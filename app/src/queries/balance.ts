import {
  serviceDay,
  type BalanceChoice,
  type BalanceRound,
  type BalanceToday,
} from '@couple-verdict/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLanguage } from '../locales';
import { api } from '../services/api';
import { queryClient } from '../sync/client';
import { queryKeys } from '../sync/keys';
import { usePages, type PagedQuery } from './usePages';
import { useWrite, type Write } from './useWrite';

const NEW_DAY_CHECK_MS = 30_000;

/** A screen that is left open gets the next game when the day turns in Korea. */
export function useTodaysGame(): UseQueryResult<BalanceToday> {
  const language = useLanguage();
  const query = useQuery({
    queryKey: [...queryKeys.balanceToday, language],
    queryFn: () => api('GET /balance/today', { query: { language } }),
  });

  const { refetch, data, dataUpdatedAt } = query;
  const shownDay = data && (data.game?.date ?? serviceDay(new Date(dataUpdatedAt)));
  useEffect(() => {
    const timer = setInterval(() => {
      if (shownDay && serviceDay(new Date()) > shownDay) void refetch();
    }, NEW_DAY_CHECK_MS);
    return () => clearInterval(timer);
  }, [shownDay, refetch]);

  return query;
}

export function usePastGames(): PagedQuery<BalanceRound> {
  const language = useLanguage();
  return usePages([...queryKeys.balanceArchive, language], (cursor) =>
    api('GET /balance/archive', { query: { language, cursor } }),
  );
}

export function useBalanceVote(gameId: string): Write<BalanceChoice, BalanceRound> {
  const language = useLanguage();
  return useWrite({
    resumes: true,
    send: (choice) =>
      api('POST /balance/{id}/vote', {
        path: { id: gameId },
        query: { language },
        body: { choice },
      }),
    onSuccess: (round) => queryClient.setQueryData([...queryKeys.balanceToday, language], round),
    refreshes: [queryKeys.balance],
  });
}
