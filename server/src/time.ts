import { LRUCache } from 'lru-cache';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Times are stored as ISO 8601 text in UTC, which sorts in time order. */
export function now(): string {
  return new Date().toISOString();
}

export function ago(milliseconds: number): string {
  return new Date(Date.now() - milliseconds).toISOString();
}

const dateFormats = new LRUCache<string, Intl.DateTimeFormat>({
  max: 100,
  // Swedish dates read YYYY-MM-DD.
  memoMethod: (timeZone) => new Intl.DateTimeFormat('sv-SE', { timeZone }),
});

export function isTimeZone(name: string): boolean {
  try {
    dateFormats.memo(name);
    return true;
  } catch {
    return false;
  }
}

/** Gives a function from a stored time to its `YYYY-MM-DD` in the zone. */
export function calendarOf(timeZone: string): (time: string) => string {
  const format = dateFormats.memo(timeZone);
  // Formatting is slow, and every zone's midnight falls on a quarter of an hour.
  const dates = new Map<number, string>();
  return (time) => {
    const instant = Date.parse(time);
    const quarter = Math.floor(instant / (15 * MINUTE_MS));
    const date = dates.get(quarter) ?? format.format(instant);
    dates.set(quarter, date);
    return date;
  };
}
