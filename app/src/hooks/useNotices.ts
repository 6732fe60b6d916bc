import type { Notice } from '@exams/core';
import { useQuery } from '@tanstack/react-query';

import { request } from '../lib/http';

export function useNotices() {
  return useQuery({
    queryKey: ['notices'],
    queryFn: () => request<Notice[]>('GET', '/notices'),
    staleTime: 0,
  });
}
