const SYLLABLE_PATTERN = /(?<![a-zà-ÿ])(?:d[oó]|r[eé]|mi|f[aá]|sol|l[aá]|si)(?=b?(?![a-zà-ÿ]))/gi;
const LETTER_BY_INITIAL: Record<string, string> = {
  d: 'C',
  r: 'D',
  m: 'E',
  f: 'F',
  s: 'G',
  l: 'A',
};

/** Replaces fixed-do note names with letters: `Ré` becomes `D`, and `Sib` becomes `Bb`. */
export function replaceSolfege(text: string): string {
  return text.replace(SYLLABLE_PATTERN, (syllable) => {
    const name = syllable.toLowerCase();
    return name === 'si' ? 'B' : (LETTER_BY_INITIAL[name.charAt(0)] ?? syllable);
  });
}
