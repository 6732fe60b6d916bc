import type { Filter, Summary } from '@exams/core';

import { request } from '../lib/http';
import { PROGRESS } from '../lib/queryCache';
import { useProgressQuery } from './useProgressQueries';

export function useSummary(filter: Filter) {
  return useProgressQuery([PROGRESS, 'summary', filter], () =>
    request<Summary>('GET', '/summary', { query: { filter: JSON.stringify(filter) } }),
  );
}
