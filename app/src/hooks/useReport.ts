import type { Filter, Report } from '@exams/core';
import { getCalendars } from 'expo-localization';

import { request } from '../lib/http';
import { PROGRESS } from '../lib/queryCache';
import { useProgressQuery } from './useProgressQueries';

export function useReport(filter: Filter, area?: string) {
  const timeZone = getCalendars()[0].timeZone ?? undefined;
  const query = { filter: JSON.stringify(filter), timeZone, area };
  return useProgressQuery([PROGRESS, 'report', query], () =>
    request<Report>('GET', '/reports', { query }),
  );
}
