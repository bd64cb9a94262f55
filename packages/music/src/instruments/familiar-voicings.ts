/**
 * The voicings that method books teach, from the bass side, preferred ones first. They only rank
 * what the search finds, so an entry is never shown for a chord or a tuning that it does not fit.
 */
const OPEN_VOICINGS = [
  'x32010 x32310 x32000 x32030 x32033 x32210 x33011 x30013 332010 032010 x22010',
  'xx0232 xx0231 xx0212 xx0211 xx0222 xx0233 xx0230 xx0202 xx0201 xx0213 xx0210 xx0221',
  'xx0101 xx0111 xx0131 2x0232 200232 x00232 x30232 x40232 2x0212 xx3231 x30231',
  '022100 022000 020100 020000 022030 022033 021100 022200 020200 022120 022020 020102',
  '020002 024100 024000 021000 022xxx 000xxx xx023x',
  'xx3210 xx3213 xx3011 x33211 x03211',
  '320003 320033 320001 320002 320000 330013 330011 320203 300233 3x0201 x20033 x20003',
  '2x0003 xx0003',
  'x02220 x02210 x02020 x02010 x02120 x02230 x02200 x02222 x02212 x02030 x02000 x02420',
  'x02410 x02110 x02423 x02413 x0121x x0101x x42220 002220 302210 002210 2x2210 x022xx',
  'x21202 x20202',
  // Ukulele
  '0003 0333 0001 0002 2220 2210 2223 2213 1402 0432 1202 0202 2010 1013 2313 0232 0231 0212',
  '2100 2000 0100 0000 3211 4322 4222 2322 2120',
].flatMap((group) => group.split(' '));

/** Frets relative to the lowest one, written as 1. Roots on the sixth, fifth and fourth string. */
const MOVABLE_VOICINGS = [
  '133211 133111 131211 131111 1x221x 133311 131311 131213 131113 2x132x 2x122x 2x221x',
  '2x121x 1x123x 1x122x 133xxx',
  'x13331 x13321 x13131 x13121 x13231 x13341 x13311 x13141 x13221 x1212x x1232x x2122x',
  'x2123x x2121x x2132x x3133x x11111 x2313x x21122 x3211x x133xx',
  'xx3211 xx1343 xx1342 xx1323 xx1322 xx1333 xx1212 xx1222 xx1313 xx3213 xx3221',
  // The power chord of drop tunings.
  '111xxx',
].flatMap((group) => group.split(' '));

const OPEN_RANK_BY_VOICING = new Map(OPEN_VOICINGS.map((voicing, index) => [voicing, index]));
const MOVABLE_VOICING_SET = new Set(MOVABLE_VOICINGS);
const FOURTH_STRING_ROOT_COST = 5.5;

/** Muted extra bass strings are left out, so that 7- and 8-string guitars match too. */
function encodeFrets(frets: readonly (number | null)[], offset: number): string {
  return frets
    .map((fret) => (fret === null ? 'x' : (fret - offset).toString(16)))
    .join('')
    .replace(/^x+(?=.{6}$)/, '');
}

/** Returns a cost below 1 for an open voicing, more for a movable one and null for any other. */
export function getFamiliarityCost(
  frets: readonly (number | null)[],
  lowestFret: number,
): number | null {
  const openRank = OPEN_RANK_BY_VOICING.get(encodeFrets(frets, 0));
  if (openRank !== undefined) return openRank / OPEN_VOICINGS.length;
  if (frets.includes(0)) return null;
  const movableVoicing = encodeFrets(frets, lowestFret - 1);
  if (!MOVABLE_VOICING_SET.has(movableVoicing)) return null;
  return lowestFret + (movableVoicing.startsWith('xx') ? FOURTH_STRING_ROOT_COST : 0);
}
