export interface Chord {
  /** The stored spelling. */
  symbol: string;
}

const CHORD_PATTERN =
  /^[A-G][#b]?(m|maj|min|dim|aug|sus)?\d{0,2}((add|sus|maj|[#b])\d{1,2})*(\/[A-G][#b]?)?$/;

export function parseChordSymbol(text: string): Chord | null {
  const symbol = text.trim().replace(/^[a-g]/, (letter) => letter.toUpperCase());
  return CHORD_PATTERN.test(symbol) ? { symbol } : null;
}
