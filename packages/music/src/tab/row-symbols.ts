import { normalizeNotation } from '../typed-text';

/** A row that opens with `I`, `l` or `!` uses that character for every bar line. */
const SUBSTITUTE_BAR_PATTERN = /^[A-Ga-g][#b]? ?([Il!])[–—-]/;

/** A row that opens with `\|` or `\-` was copied from Markdown, which escapes its symbols. */
const ESCAPED_ROW_PATTERN = /^[\w#]{0,3} ?(?:\\\||\|?\\-\\-)/;

function removeMarkdownEscapes(row: string): string {
  return ESCAPED_ROW_PATTERN.test(row) ? row.replace(/\\([^\w\s])/g, '$1') : row;
}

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
  const hasLookalikes = /[^ -~–—]|'/.test(typedRow);
  const row = removeMarkdownEscapes(hasLookalikes ? replaceLookalikes(typedRow) : typedRow);
  const substituteBar = SUBSTITUTE_BAR_PATTERN.exec(row)?.[1];
  return substituteBar
    ? row.replace(
        new RegExp(`${substituteBar}(?=[–—-])|(?<=[–—-])${substituteBar}(?![a-w])`, 'g'),
        '|',
      )
    : row;
}
