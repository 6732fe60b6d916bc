import type { Attempt } from '@exams/core';
import { format } from 'date-fns/format';
import i18next, { t } from 'i18next';

export const NO_VALUE = '—';

export function formatPercent(percent: number | null): string {
  if (percent === null) return NO_VALUE;
  return `${percent.toLocaleString(i18next.language, { minimumFractionDigits: 1 })}%`;
}

export function formatCount(count: number): string {
  return count.toLocaleString(i18next.language);
}

export function formatMoment(isoTime: string): string {
  return format(isoTime, t('formats.moment'));
}

/** A `YYYY-MM-DD` day; with a time and no offset it is read as local, so it cannot slip a day. */
export function formatDay(date: string): string {
  return format(`${date}T12:00`, t('formats.day'));
}

export function joinFacts(...facts: (string | number)[]): string {
  return facts.join(' · ');
}

/** What an attempt was drawn from. */
export function attemptScope({ source, filterSnapshot }: Attempt): string {
  if (source !== 'filter') return t(`titles.${source}`);
  return !filterSnapshot || filterSnapshot.mode === 'all'
    ? t('filter.modes.all')
    : filterSnapshot.label;
}
