import { skipToken, useQuery } from '@tanstack/react-query';

import { request } from '../lib/http';

/** A `Filter`, or terms that are not saved yet. */
type Criteria = { boardId?: string; year?: number; wordFilterId?: string; q?: string[] };

/** Each set of criteria has its own cache entry, so a late reply cannot replace a newer count. */
export function useQuestionCount(criteria: (Criteria & { mode?: string }) | null) {
  const { mode: _mode, ...query } = criteria ?? {};
  return useQuery({
    queryKey: ['count', criteria],
    queryFn: criteria
      ? async () => (await request<{ count: number }>('GET', '/questions/count', { query })).count
      : skipToken,
    staleTime: 0,
  });
}
