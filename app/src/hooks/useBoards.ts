import type { Board } from '@exams/core';
import { useQuery } from '@tanstack/react-query';

import { request } from '../lib/http';

export function useBoards({ enabled = true } = {}) {
  return useQuery({
    queryKey: ['boards'],
    queryFn: () => request<Board[]>('GET', '/boards'),
    // The editor can change the bank at any time; the cached list shows meanwhile.
    staleTime: 0,
    enabled,
  });
}
