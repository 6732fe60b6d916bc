import { useQuery } from '@tanstack/react-query';

import { request } from '../lib/http';
import { queryCache } from '../lib/queryCache';
import { useCreateOnce } from './useCreateOnce';

/** What the candidate sent to the staff, newest first, and the way to send one more. */
export function useSubmissions<Item>(path: '/board-requests' | '/messages') {
  const create = useCreateOnce<Item>(path);
  const history = useQuery({
    queryKey: [path],
    queryFn: () => request<Item[]>('GET', path),
    // A reply or a new status can arrive at any time.
    staleTime: 0,
  });

  async function send(fields: object): Promise<void> {
    await create(fields);
    void queryCache.invalidateQueries({ queryKey: [path] });
  }

  return { history, send };
}
