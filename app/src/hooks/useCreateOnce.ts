import { useRef } from 'react';
import { v4 as randomId } from 'uuid';

import { request } from '../lib/http';

/** Posts a new record under an id that a retry of the same content reuses, so it is made once. */
export function useCreateOnce<Reply>(path: string) {
  const unacknowledged = useRef<{ content: string; id: string }>(null);
  return async (fields: object): Promise<Reply> => {
    const content = JSON.stringify(fields);
    if (unacknowledged.current?.content !== content) {
      unacknowledged.current = { content, id: randomId() };
    }
    const body = { ...fields, id: unacknowledged.current.id };
    const reply = await request<Reply>('POST', path, { body });
    unacknowledged.current = null;
    return reply;
  };
}
