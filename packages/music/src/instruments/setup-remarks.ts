import { normalizeNotation } from '../typed-text';
import { parseTuning, type Tuning } from './tuning';

const ROMAN_FRETS = 'i ii iii iv v vi vii viii ix x xi xii'.split(' ');
const ORDINAL_FRETS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');
const FRET_SOURCE = String.raw`\b(\d{1,2}(?:st|nd|rd|th)?|${ORDINAL_FRETS.join('|')})`;
/** `no capo`, `2nd fret capo`, `Capo: 2`, `capo on the second fret`, `Capo II` and the like. */
const CAPO_PATTERN = new RegExp(
  [
    String.raw`\b(?:no|without(?: a)?) capo\b`,
    String.raw`\bcapo ?[:=-]? ?(?:no capo|none|no)\b`,
    String.raw`${FRET_SOURCE} fret capo\b`,
    String.raw`\bcapo(?:traste)? ?[:=@–-]? ?(?:(?:on|at|na|en) )?(?:the )?(?:fret )?(?:${FRET_SOURCE}|(\d{1,2}|[ivx]{1,4}(?! ?[a-eg-z'’])))\b(?![/-]\d)(?: fret)?`,
  ].join('|'),
  'gi',
);
/** A line with one of these words offers an alternative or describes another performance. */
const HEDGE_PATTERN =
  /\?|\b(?:or|if|can|could|may|try|not|don['’]t|also|instead|optional(?:ly)?|partial|original(?:ly)?|record(?:ed|ing)?|album|live|da capo)\b/i;
/** Without one of these words, `D A D G` or `Open G` may name chords. */
const TUNING_WORD_PATTERN = /\b(?:tun(?:ing|ed?)|drop(?:ped)?|down|standard|dadgad)\b/i;
const TUNING_PREFIX_PATTERN = /^(?:(?:guitar|bass) )?tun(?:ing|ed?)\b ?(?:[:=-]|(?:is|to|in)\b)?/i;
const FIELD_SEPARATOR_PATTERN = / {2,}| [–—-] |[,;|]/;
const MAX_REMARK_LENGTH = 120;

function listRemarks(lines: readonly string[]): string[] {
  return lines
    .filter((line) => line.length <= MAX_REMARK_LENGTH && !HEDGE_PATTERN.test(line))
    .map((line) => normalizeNotation(line).replace(/^[\s>#/•-]+|[*_[\]{}]/g, ''));
}

function parseFret(text: string): number {
  const word = text.toLowerCase();
  return /^\d/.test(word)
    ? parseInt(word, 10)
    : Math.max(ROMAN_FRETS.indexOf(word), ORDINAL_FRETS.indexOf(word)) + 1;
}

/** Lists the capo frets that lines state; 0 stands for `no capo`. */
export function listStatedCapoFrets(lines: readonly string[]): number[] {
  return listRemarks(lines).flatMap((remark) =>
    [...remark.replace(/ +/g, ' ').matchAll(CAPO_PATTERN)].map((match) =>
      parseFret(match.slice(1).find(Boolean) ?? '0'),
    ),
  );
}

/** Lists the tunings that lines state, alone or as one field: `Tuning: Drop D, Capo 2`. */
export function listStatedTunings(lines: readonly string[], instrument: string): Tuning[] {
  const parseField = (field: string): Tuning | null =>
    TUNING_WORD_PATTERN.test(field)
      ? parseTuning(field.trim().replace(TUNING_PREFIX_PATTERN, ''), instrument)
      : null;
  return listRemarks(lines)
    .map((remark) => remark.replace(CAPO_PATTERN, '').replace(/(?:[,+]|\bwith) *$/i, ''))
    .flatMap(
      (remark) =>
        parseField(remark) ??
        remark.split(FIELD_SEPARATOR_PATTERN).flatMap((field) => parseField(field) ?? []),
    );
}
