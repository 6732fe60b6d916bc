import type { Config } from '@exams/core';
import { queryOptions, useQuery } from '@tanstack/react-query';

import { request } from '../lib/http';

const configQuery = queryOptions({
  queryKey: ['config'],
  queryFn: () => request<Config>('GET', '/config'),
  staleTime: Infinity,
});

/** The staff's settings as last loaded; reading them makes no request. */
export function useConfig(): Config | undefined {
  return useQuery({ ...configQuery, enabled: false }).data;
}

/** Loads the settings ahead of need, and again whenever the app returns to the foreground. */
export function useConfigUpkeep(): void {
  useQuery({ ...configQuery, refetchOnWindowFocus: 'always', notifyOnChangeProps: [] });
}
