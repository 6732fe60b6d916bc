import { PAGE_SIZE, type AttemptDetail, type Filter, type VerdictFilter } from '@exams/core';
import { queryOptions, useQueries, useQuery } from '@tanstack/react-query';

import { request } from '../lib/http';
import { attemptPageKey, queryCache, refreshProgress } from '../lib/queryCache';
import { markItems } from '../stores/marks';
import { afterOutbox } from '../stores/outbox';
import { noteDrawn, type PracticeSitting } from '../stores/sitting';
import { useCreateOnce } from './useCreateOnce';

/** The next page is fetched this many questions ahead, so that Next never waits for it. */
const LOOK_AHEAD = PAGE_SIZE / 2;

export function fetchAttempt(id: string, query: { page: number; verdict?: VerdictFilter }) {
  return request<AttemptDetail>('GET', `/attempts/${encodeURIComponent(id)}`, { query });
}

function pageQuery(id: string, page: number, read = () => fetchAttempt(id, { page })) {
  return queryOptions({
    queryKey: attemptPageKey(id, page),
    queryFn: () =>
      afterOutbox(async (seq) => {
        const attempt = await read();
        markItems(id, attempt.items, seq);
        return attempt;
      }),
    // The set is fixed, and answers show from the marks store.
    staleTime: Infinity,
  });
}

const pageAt = (index: number) => Math.floor(index / PAGE_SIZE) + 1;

/** The page that holds the practice's current question. The first read draws the set. */
export function usePracticePage({ id, index, start, drawn }: PracticeSitting) {
  async function draw(): Promise<AttemptDetail> {
    const attempt = await request<AttemptDetail>('POST', '/attempts', { body: start });
    noteDrawn(id);
    return attempt;
  }
  const current = useQuery(pageQuery(id, pageAt(index), drawn ? undefined : draw));

  const lastIndex = (current.data?.size ?? index + 1) - 1;
  const nearby = [Math.max(index - LOOK_AHEAD, 0), Math.min(index + LOOK_AHEAD, lastIndex)]
    .map(pageAt)
    .filter((page) => page !== pageAt(index));
  useQueries({ queries: nearby.map((page) => pageQuery(id, page)) });

  return current;
}

export function useMock(id: string) {
  return useQuery(pageQuery(id, 1));
}

/** Draws a mock test, and keeps it at hand so that its screen opens without a second request. */
export function useDrawMock() {
  const create = useCreateOnce<AttemptDetail>('/attempts');
  return (filter: Filter, count: number) =>
    afterOutbox(async (seq) => {
      const mock = await create({ type: 'mock', source: 'filter', filter, count });
      markItems(mock.id, mock.items, seq);
      queryCache.setQueryData(attemptPageKey(mock.id, 1), mock);
      refreshProgress();
      return mock;
    });
}
