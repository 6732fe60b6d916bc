import type { Page } from '@exams/core';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, type QueryKey } from '@tanstack/react-query';

import { afterOutbox } from '../stores/outbox';

// Reads that answers and stars change. Each waits for the outbox, so that it includes all that
// was done, and only a screen in view reads again, so that answering costs no extra requests.

export function useProgressQuery<Data>(queryKey: QueryKey, read: () => Promise<Data>) {
  return useQuery({
    queryKey,
    queryFn: () => afterOutbox(read),
    staleTime: 0,
    subscribed: useIsFocused(),
  });
}

export function useProgressPages<Data extends Pick<Page<unknown>, 'page' | 'pageSize'>>(
  queryKey: QueryKey,
  read: (page: number, seq: number) => Promise<Data>,
  sizeOf: (data: Data) => number,
) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => afterOutbox((seq) => read(pageParam, seq)),
    initialPageParam: 1,
    getNextPageParam: (last) => (last.page * last.pageSize < sizeOf(last) ? last.page + 1 : null),
    subscribed: useIsFocused(),
  });
}
