import { getLocales } from 'expo-localization';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const WEEK_MS = 7 * DAY_MS;
const MAX_RELATIVE_AGE_MS = 8 * WEEK_MS;
const AGE_UNITS = [
  { suffix: 'w', durationMs: WEEK_MS },
  { suffix: 'd', durationMs: DAY_MS },
  { suffix: 'h', durationMs: HOUR_MS },
  { suffix: 'm', durationMs: MINUTE_MS },
];

const { languageTag } = getLocales()[0];
const numberFormat = new Intl.NumberFormat(languageTag);
const dateFormat = new Intl.DateTimeFormat(languageTag, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

/** Returns count with the digit grouping of the device's locale, such as `2,418`. */
export function formatCount(count: number): string {
  return numberFormat.format(count);
}

/** Returns `1 post` or `2,418 posts` for a noun with a regular plural. */
export function formatQuantity(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns `now`, `4m`, `3h`, `2d` or `5w` for an ISO timestamp, and the date for an older one. */
export function formatRelativeTime(timestamp: string, nowMs: number = Date.now()): string {
  const date = new Date(timestamp);
  const ageMs = nowMs - date.getTime();
  if (ageMs >= MAX_RELATIVE_AGE_MS) return dateFormat.format(date);
  const unit = AGE_UNITS.find(({ durationMs }) => ageMs >= durationMs);
  return unit ? `${Math.floor(ageMs / unit.durationMs)}${unit.suffix}` : 'now';
}
