import { type ChordFormula, isTension } from './chord-formula';

/** Applied in order, these rewrite each spelling of a keyword to the one in TOKEN_PATTERN. */
const SYNONYMS: [RegExp, string][] = [
  [/[−–—]/g, '-'],
  [/(major|maj|sus|add|[MΔ∆△^]) +(?=\d)/g, '$1'],
  [/(major|maj|sus|M) ?\(([247])\)/, '$1$2'],
  [/^(?:minor|min|mi|-)/, 'm'],
  // Elsewhere, as in `7+/9`, `7+` is the Brazilian spelling of a major seventh.
  [/^([79])\+(?=$|\()/, '$1#5'],
  [/^\+/, 'aug'],
  [/^7?alt$/, '7#5#9'],
  [/7(?:M|maj(?!\d)|\+(?!\d))/, 'maj7'],
  [/[Δ∆△^](?!\d)/, 'maj7'],
  [/major|[Mm]a(?=\d)|[MΔ∆△^]/, 'maj'],
  [/[øØ]7?/, 'm7b5'],
  [/omit/g, 'no'],
  [/^[°º˚o]/, 'dim'],
  [/\+/g, '#'],
  [/-/g, 'b'],
];

/** An accidental follows its degree (`9-`, `5+`) unless it can start the next token. */
const TOKEN_PATTERN =
  /^([(),/ ]*)(?:(maj|sus|add)?([#b]?)(13|11|[245679])([#b](?![124569]))?|(maj|sus|aug))\)?/;

const TENSION_BY_SIMPLE_DEGREE: Record<string, string> = { 2: '9', 4: '11', 6: '13' };

interface Token {
  keyword: string;
  accidental: string;
  degree: string;
  /** True for the number that directly follows the root and the quality. */
  isLeading: boolean;
}

interface ParserState extends ChordFormula {
  isDiminished: boolean;
  /** True when a 9, 11 or 13 names the chord and so implies a seventh and a ninth. */
  isStacked: boolean;
}

function normalizeSuffix(suffix: string): string {
  if (/^m?\d?$/.test(suffix)) return suffix;
  return SYNONYMS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    suffix.replace(/maj(?:or)?|min(?:or)?|dim|aug|sus|add/gi, (keyword) => keyword.toLowerCase()),
  );
}

function applyTension(state: ParserState, token: Token): boolean {
  const { keyword, accidental, degree, isLeading } = token;
  const isAddedAsTyped = keyword === 'add' && accidental === '' && degree !== '6';
  const tension = isAddedAsTyped
    ? degree
    : accidental + (TENSION_BY_SIMPLE_DEGREE[degree] ?? degree);
  if (!isTension(tension) || state.tensions.has(tension)) return false;
  state.tensions.add(tension);

  if (keyword === 'sus') {
    state.third = null;
    return tension === '9' || tension === '11';
  }
  if (keyword === 'add' || accidental !== '') return true;
  if (degree === '4' && state.third === 'major') state.third = null;
  if (Number(degree) >= 9 && (isLeading || keyword === 'maj')) {
    state.isStacked = true;
    if (keyword === 'maj') state.seventh = 'major';
  }
  return true;
}

/** Returns false when token cannot follow the tokens already applied to state. */
function applyToken(state: ParserState, token: Token): boolean {
  const { keyword, accidental, degree, isLeading } = token;
  if (degree === '') {
    if (keyword === 'aug') state.fifth = 'sharp';
    if (keyword === 'sus') return applyTension(state, { ...token, degree: '4' });
    return keyword === 'aug' || (isLeading && state.third === 'major');
  }
  if (degree !== '5' && degree !== '7') return applyTension(state, token);
  if (keyword === 'sus' && !applyTension(state, { ...token, accidental: '', degree: '4' })) {
    return false;
  }
  if (degree === '5') {
    if (accidental !== '') state.fifth = accidental === 'b' ? 'flat' : 'sharp';
    else if (isLeading && keyword === '' && state.third === 'major') state.third = null;
    return true;
  }
  if (state.seventh !== null) return false;
  if (keyword === 'maj' || accidental === '#') state.seventh = 'major';
  else if (state.isDiminished) state.tensions.add('13');
  else state.seventh = 'minor';
  return true;
}

function addImpliedDegrees(state: ParserState, isSixNine: boolean): void {
  if (!state.isStacked) return;
  if (!state.tensions.has('b9') && !state.tensions.has('#9')) state.tensions.add('9');
  if (state.seventh !== null || isSixNine) return;
  if (state.isDiminished) state.tensions.add('13');
  else state.seventh = 'minor';
}

/** Parses the text between a chord's root and its slash bass; returns null when it is invalid. */
export function parseChordSuffix(suffix: string): ChordFormula | null {
  const text = normalizeSuffix(suffix);
  const quality = /^(?:dim|m(?!aj))/.exec(text)?.[0] ?? '';
  const state: ParserState = {
    third: quality === '' ? 'major' : 'minor',
    fifth: quality === 'dim' ? 'flat' : 'perfect',
    seventh: null,
    tensions: new Set(),
    isDiminished: quality === 'dim',
    isStacked: false,
  };

  let remainder = text.slice(quality.length).replace(/[(,]?no[35]\)?/g, '');
  for (let tokenIndex = 0; remainder !== ''; tokenIndex += 1) {
    const match = TOKEN_PATTERN.exec(remainder);
    if (!match) return null;
    const [tokenText, separator, keyword, prefix, degree = '', postfix, bareKeyword] = match;
    const token = {
      keyword: keyword ?? bareKeyword ?? '',
      accidental: prefix || (postfix ?? ''),
      degree,
      isLeading: tokenIndex === 0 && separator?.trim() === '',
    };
    if (!applyToken(state, token)) return null;
    remainder = remainder.slice(tokenText.length);
  }

  addImpliedDegrees(state, /9\/?6/.test(text));
  if (text.includes('no3')) state.third = null;
  if (text.includes('no5')) state.fifth = null;
  return state.third === null && state.fifth === null ? null : state;
}
