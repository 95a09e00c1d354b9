import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useKeepFresh } from '../queries/useKeepFresh';
import { DetailHeader } from './DetailHeader';
import { QueryFallback } from './QueryView';
import { Screen } from './Screen';

interface QueryScreenProps<Data> {
  query: UseQueryResult<Data>;
  /** For the header while there is nothing to show. */
  title: string;
  children: (data: Data) => ReactNode;
}

/** Like `QueryView`, for children that draw the whole screen themselves. */
export function QueryScreen<Data>({ query, title, children }: QueryScreenProps<Data>): ReactNode {
  useKeepFresh(query.refetch);
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen header={<DetailHeader title={title} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
