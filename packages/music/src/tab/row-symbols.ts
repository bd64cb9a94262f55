import { normalizeNotation } from '../typed-text';

/** A row that opens with `I`, `l` or `!` uses that character for every bar line. */
const SUBSTITUTE_BAR_PATTERN = /^[A-Ga-g][#b]? ?([Il!])[–—-]/;

/** Keeps `–` and `—`, whose widths depend on the whole staff. */
function replaceLookalikes(row: string): string {
  return normalizeNotation(row)
    .replace(/[‐‑‒−―─━]/g, '-')
    .replace(/[│┃¦]/g, '|')
    .replace(/…/g, '...')
    .replace(/×/g, 'x')
    .replace(/[˜〜]/g, '~')
    .replace(/^([A-Ga-g])['’](?=[|:–—-])/, '$1 ');
}

/** Rewrites the characters that people and keyboards substitute for the symbols of tab. */
export function normalizeRowSymbols(typedRow: string): string {
  const row = /[^ -~–—]|'/.test(typedRow) ? replaceLookalikes(typedRow) : typedRow;
  const substituteBar = SUBSTITUTE_BAR_PATTERN.exec(row)?.[1];
  return substituteBar
    ? row.replace(
        new RegExp(`${substituteBar}(?=[–—-])|(?<=[–—-])${substituteBar}(?![a-w])`, 'g'),
        '|',
      )
    : row;
}
