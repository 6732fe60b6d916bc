import type { Attempt, Page } from '@exams/core';

import { remove, request } from '../lib/http';
import { PROGRESS, refreshProgress } from '../lib/queryCache';
import { afterOutbox } from '../stores/outbox';
import { useProgressPages } from './useProgressQueries';

export function useAttempts() {
  return useProgressPages(
    [PROGRESS, 'attempts'],
    (page) => request<Page<Attempt>>('GET', '/attempts', { query: { page } }),
    ({ total }) => total,
  );
}

export async function discardMock(attemptId: string): Promise<void> {
  await afterOutbox(() => remove(`/attempts/${attemptId}`));
  refreshProgress();
}
