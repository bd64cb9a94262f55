/** Soft hyphens, zero-width and direction marks, the emoji selector and the byte order mark. */
const INVISIBLE_PATTERN =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]|(?<=[♭♯#])\ufe0f/g;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '');
}

/** Spells accidentals as `#` and `b`, and full-width forms and superscript digits in ASCII. */
export function normalizeNotation(text: string): string {
  return removeInvisibleCharacters(text)
    .replace(/[！-～¹²³⁴-⁹]+/g, (run) => run.normalize('NFKC'))
    .replace(/♯|(?<=[A-G])[ -]?sharp/gi, '#')
    .replace(/♭|(?<=[A-G])[ -]?flat/gi, 'b');
}
