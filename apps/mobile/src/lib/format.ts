const COMPACT_UNITS = [
  { suffix: 'B', size: 1e9 },
  { suffix: 'M', size: 1e6 },
  { suffix: 'K', size: 1e3 },
];

/** Returns `999`, `1.2K` or `12K`, rounded down. Hermes on iOS lacks Intl's compact notation. */
export function formatCompactCount(count: number): string {
  const unit = COMPACT_UNITS.find(({ size }) => count >= size);
  if (!unit) return String(count);
  const value = Math.floor((count * 10) / unit.size) / 10;
  return `${value < 10 ? value : Math.floor(value)}${unit.suffix}`;
}

/** Returns `0:05` or `1:02:05`, rounded down; a fractionDigitCount of 1 gives `0:05.3`. */
export function formatClockTime(timeMs: number, fractionDigitCount: 0 | 1 | 2 = 0): string {
  'worklet';
  const wholeMs = Math.max(0, Math.floor(timeMs));
  const hours = Math.floor(wholeMs / 3_600_000);
  const minutes = String(Math.floor(wholeMs / 60_000) % 60);
  const seconds = String(Math.floor(wholeMs / 1000) % 60).padStart(2, '0');
  const fraction = String(wholeMs % 1000)
    .padStart(3, '0')
    .slice(0, fractionDigitCount);
  const prefix = hours > 0 ? `${hours}:${minutes.padStart(2, '0')}` : minutes;
  return `${prefix}:${seconds}${fraction && `.${fraction}`}`;
}

/** Keeps two Arabic initials from joining into a word. */
const ZERO_WIDTH_NON_JOINER = '\u200c';

/** Returns the first letter or digit of the first two words of name that have one. */
export function getInitials(name: string): string {
  return name
    .split(/[\s_.]+/)
    .flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? [])
    .slice(0, 2)
    .join('')
    .replace(/[\u0600-\u06ff](?=.)/, `$&${ZERO_WIDTH_NON_JOINER}`)
    .toUpperCase();
}
