import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Loaded, LoadFailure, Placeholder } from './Loaded';
import { pageContent } from './Page';

interface Props<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
  hide?: (item: Item) => boolean;
}

/** A virtualised list that loads its next page as the end comes near. */
export function PagedList<Item>({ query, keyOf, renderItem, empty, header, hide }: Props<Item>) {
  const { data, error, hasNextPage, isFetching, fetchNextPage } = query;
  const loaded = data?.pages.flatMap((page) => page.items) ?? [];
  // A row added between two pages' requests makes one item appear in both.
  const items = [...new Map(loaded.map((item) => [keyOf(item), item])).values()];

  const more = query.isFetchNextPageError ? (
    <LoadFailure error={query.error} onRetry={fetchNextPage} />
  ) : (
    <Placeholder blocks={1} />
  );

  return (
    <FlatList
      data={items.filter((item) => !hide?.(item))}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      contentContainerStyle={pageContent}
      ListHeaderComponent={header}
      ListEmptyComponent={hasNextPage ? null : <Loaded query={query}>{() => empty}</Loaded>}
      ListFooterComponent={hasNextPage ? more : null}
      onEndReached={() => hasNextPage && !isFetching && !error && void fetchNextPage()}
    />
  );
}
