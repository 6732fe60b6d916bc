import type { WordFilter, WordFilterInput } from '@exams/core';
import { queryOptions, useQuery } from '@tanstack/react-query';

import { remove, request } from '../lib/http';
import { queryCache } from '../lib/queryCache';

const wordFiltersQuery = queryOptions({
  queryKey: ['wordFilters'],
  queryFn: () => request<WordFilter[]>('GET', '/word-filters'),
});

export function useWordFilters({ enabled = true } = {}) {
  return useQuery({ ...wordFiltersQuery, enabled });
}

/** Counts, summaries and reports all depend on a filter's terms, so everything is read again. */
function showChanged(change: (filters: WordFilter[]) => WordFilter[]): void {
  queryCache.setQueryData(wordFiltersQuery.queryKey, (filters) => filters && change(filters));
  void queryCache.invalidateQueries();
}

export async function saveWordFilter(body: WordFilterInput, id?: string): Promise<void> {
  if (id) {
    const saved = await request<WordFilter>('PUT', `/word-filters/${id}`, { body });
    showChanged((filters) => filters.map((filter) => (filter.id === id ? saved : filter)));
  } else {
    const created = await request<WordFilter>('POST', '/word-filters', { body });
    showChanged((filters) => [...filters, created]);
  }
}

export async function deleteWordFilter(id: string): Promise<void> {
  await remove(`/word-filters/${id}`);
  showChanged((filters) => filters.filter((filter) => filter.id !== id));
}
