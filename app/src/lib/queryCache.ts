import type { VerdictFilter } from '@exams/core';
import { QueryClient } from '@tanstack/react-query';

export const queryCache = new QueryClient({
  defaultOptions: {
    // A read that failed is repeated when the connection returns, and a write by its button.
    queries: { retry: false, staleTime: 30_000 },
    mutations: { networkMode: 'always' },
  },
});

/** Whatever an answer or a star can change is cached under this key. */
export const PROGRESS = 'progress';

export const attemptKey = (attemptId: string) => ['attempt', attemptId] as const;

export const attemptPageKey = (attemptId: string, page: number) =>
  [...attemptKey(attemptId), page] as const;

export const resultsKey = (attemptId: string, verdict: VerdictFilter) =>
  [PROGRESS, 'results', attemptId, verdict] as const;

export function refreshProgress(): void {
  void queryCache.invalidateQueries({ queryKey: [PROGRESS] });
}
