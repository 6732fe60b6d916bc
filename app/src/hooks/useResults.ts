import type { Attempt, VerdictFilter } from '@exams/core';

import { resultsKey } from '../lib/queryCache';
import { markStars } from '../stores/marks';
import { fetchAttempt } from './useAttempt';
import { useProgressPages } from './useProgressQueries';

export function countVerdicts({ total, correct, blank }: Attempt): Record<VerdictFilter, number> {
  return { graded: total, correct, wrong: total - correct - blank, blank };
}

export function useResults(attemptId: string, verdict: VerdictFilter) {
  return useProgressPages(
    resultsKey(attemptId, verdict),
    async (page, seq) => {
      const attempt = await fetchAttempt(attemptId, { page, verdict });
      markStars(
        attempt.items.map(({ question }) => question),
        seq,
      );
      return attempt;
    },
    (attempt) => countVerdicts(attempt)[verdict],
  );
}
