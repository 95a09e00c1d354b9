import { useEffect, useMemo, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '../constants';
import type { PagedQuery } from '../queries/usePages';
import { useKeepFresh } from '../queries/useKeepFresh';
import { useIsOnline } from '../services/connectivity';
import { Banner } from './Banner';
import { QueryFallback } from './QueryView';
import { useBottomClearance } from './Screen';
import { EmptyState, ErrorState, LoadingState, type EmptyStateProps } from './States';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  empty: EmptyStateProps;
  /** Edge to edge, above the header. */
  hero?: ReactNode;
  header?: ReactNode;
  ref?: Ref<FlatList<Item>>;
}

/** A list that loads as it scrolls, with pull to refresh and every state that a list can be in. */
export function PagedList<Item>({
  query,
  keyOf,
  renderItem,
  empty,
  hero,
  header,
  ref,
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useBottomClearance();
  const [pulled, setPulled] = useState(false);
  useKeepFresh(query.refetch, query.data?.pages.length);

  const pages = query.data?.pages;
  // A read of the whole list, as on reconnecting, would swallow a request made while it runs.
  const [endReachedOf, setEndReachedOf] = useState<number>();
  const { hasNextPage, fetchStatus, isFetchNextPageError, fetchNextPage } = query;
  const wantsMore = hasNextPage && endReachedOf === pages?.length && !isFetchNextPageError;
  useEffect(() => {
    if (wantsMore && fetchStatus === 'idle') void fetchNextPage();
  }, [wantsMore, fetchStatus, fetchNextPage]);

  const items = useMemo(() => {
    // An item whose rank changed between two pages arrives twice.
    const all = pages?.flatMap((page) => page.items) ?? [];
    return [...new Map(all.map((item) => [keyOf(item), item])).values()];
  }, [pages, keyOf]);

  return (
    <FlatList
      ref={ref}
      tabIndex={0}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      refreshing={pulled && query.isFetching}
      onRefresh={() => {
        setPulled(true);
        void query.refetch().finally(() => setPulled(false));
      }}
      onEndReached={() => setEndReachedOf(pages?.length)}
      ListHeaderComponent={
        <View style={styles.top}>
          {hero}
          {header ? <View style={styles.header}>{header}</View> : null}
          {pages && query.isRefetchError && (
            <View style={styles.header}>
              <Banner
                tone="warning"
                message={t('common.notUpdated')}
                action={{
                  label: t('common.retry'),
                  busy: query.isFetching,
                  onPress: query.refetch,
                }}
              />
            </View>
          )}
        </View>
      }
      ListEmptyComponent={pages ? <EmptyState {...empty} /> : <QueryFallback query={query} />}
      ListFooterComponent={<NextPageState query={query} />}
    />
  );
}

function NextPageState<Item>({ query }: { query: PagedQuery<Item> }): ReactNode {
  const { t } = useTranslation();
  if (!useIsOnline() && query.hasNextPage)
    return (
      <View style={styles.item}>
        <Banner icon="cloud-offline-outline" message={t('common.offlineRest')} />
      </View>
    );
  if (query.isFetchingNextPage) return <LoadingState />;
  if (query.isFetchNextPageError)
    return <ErrorState error={query.error} onRetry={query.fetchNextPage} />;
  return null;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  top: { paddingBottom: space.md },
  header: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.lg },
  item: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
