import { type Chord, joinChordSymbol, parseChordSymbol } from '@riffcue/music';

const QUALITY_KEYS = ['m', 'dim', 'aug'];
const SUSPENSION_KEYS = ['sus2', 'sus4'];
const UPPER_EXTENSION_KEYS = ['9', '11', '13'];
const ADDITION_KEYS = ['b5', 'b9', '#9', 'add9'];

/** At most one key of each group is on. The key `5` excludes every other. */
const EXCLUSIVE_GROUPS = [
  [...QUALITY_KEYS, ...SUSPENSION_KEYS],
  ['6', '7', 'maj7'],
  ['6', '11', '13'],
  ['7', ...UPPER_EXTENSION_KEYS],
  ['add9', ...UPPER_EXTENSION_KEYS, 'sus2'],
  ['9', 'add9', 'b9', '#9'],
  ['b5', 'dim', 'aug'],
];

function listSuffixKeys(suffix: string): string[] {
  const expandedSuffix = suffix.replace(/maj(9|11|13)/, 'maj7$1').replace('#5', 'aug');
  return expandedSuffix.match(/maj7|dim|aug|m|(?:add|sus|no)?[#b]?(?:11|13|\d)/g) ?? [];
}

function joinSuffixKeys(keys: readonly string[]): string {
  const pickKeys = (group: readonly string[]): string[] =>
    group.filter((key) => keys.includes(key));
  const extension = pickKeys(['5', '6', '7', 'maj7', ...UPPER_EXTENSION_KEYS]).join('');
  return [
    ...pickKeys(QUALITY_KEYS),
    extension.replace(/maj7(?=\d)/, 'maj'),
    ...pickKeys(SUSPENSION_KEYS),
    ...pickKeys(ADDITION_KEYS).map((key) => `(${key})`),
  ].join('');
}

function toggleSuffixKey(suffix: string, key: string): string {
  const keys = listSuffixKeys(suffix);
  if (keys.includes(key)) return joinSuffixKeys(keys.filter((otherKey) => otherKey !== key));
  const excludedKeys = EXCLUSIVE_GROUPS.filter((group) => group.includes(key)).flat();
  const keptKeys = keys.filter(
    (otherKey) => ![key, otherKey].includes('5') && !excludedKeys.includes(otherKey),
  );
  return joinSuffixKeys([...keptKeys, key]);
}

function toggleAccidental(noteName: string, accidental: string): string {
  return noteName.charAt(0) + (noteName.charAt(1) === accidental ? '' : accidental);
}

/** Returns the keypad keys that spell chord. The accidental is that of its last note name. */
export function listActiveKeys({ rootName, suffix, bassName }: Chord): string[] {
  return [
    rootName.charAt(0),
    ...(bassName ?? rootName).slice(1),
    ...listSuffixKeys(suffix),
    ...(bassName === null ? [] : ['/']),
  ];
}

/** Returns the symbol of chord with a modifier key toggled, or null when it would be too long. */
export function toggleModifierKey(
  { rootName, suffix, bassName }: Chord,
  key: string,
): string | null {
  let text: string;
  if (key !== '#' && key !== 'b')
    text = joinChordSymbol(rootName, toggleSuffixKey(suffix, key), bassName);
  else if (bassName === null) text = joinChordSymbol(toggleAccidental(rootName, key), suffix, null);
  else text = joinChordSymbol(rootName, suffix, toggleAccidental(bassName, key));
  return parseChordSymbol(text)?.symbol ?? null;
}
