import { isStringLabel, parseStaffRow, type StaffRow } from '../staff-row';

/** A drum's name of up to four words, such as `Floor tom 2` or `Hi-hat (open)`. */
const DRUM_LABEL_PATTERN =
  /^([\s>]*)(?![A-Ga-g] ?[|–—-])([A-Za-zÀ-ӿ][\wÀ-ӿ.]{0,15}(?:(?:[ /]|-(?![xXoO\d]+\b))[\wÀ-ӿ.()"]{1,12}){0,3})/;
/** A bar line. A colon or a dash opens a row only when more than a word or a rule follows. */
const OPENING_PATTERN =
  /^ *(?:(\||:(?=.*(?:[xX]-|--|[–—])) *)|(?=[–—-])(?=.*(?:--|[–—]))(?=.*[|xXoO0*]))/;
const HITS_PATTERN = /^[xXoO0*gfdb#@|. –—-]{4,}$/;
/** Between two bar lines, any hit letter or repeat mark may occur. */
const CLOSED_HITS_PATTERN = /^[ -]*\|[a-zLORX\d*#@|:.() –—-]+\|$/;
const DRUM_NAME_PATTERN =
  /^(?:hh|hf|sd|sn|bd|cc|cr|rd|rc|[fhlm]t|[krst]\d?)$|\b(?:(?:hi)?hat|snare|kick|drum|tom|crash|ride)[s\d]?\b/i;
const CYMBAL_NAME_PATTERN = /^(?:h[hf]?|c[cr\d]?|r[cd]?)$|hat|crash|ride|cymbal|splash|china/i;
const BASS_DRUM_NAME_PATTERN = /^[bk]d?$|bass|kick/i;
const FRET_PATTERN = /(?<![x ])[1-9](?![x ])/i;

/** Reads line as a row of hits with a label of any length, and spaces or dashes for rests. */
export function parseDrumRow(line: string, lineIndex: number): StaffRow | null {
  const match = DRUM_LABEL_PATTERN.exec(line);
  if (!match) return null;
  const [prefix, indent = '', label = ''] = match;
  if (isStringLabel(label) || / [xo0]+$/i.test(label)) return null;
  const [opening, bar] = OPENING_PATTERN.exec(line.slice(prefix.length)) ?? [];
  if (opening === undefined) return null;
  const hits = line
    .slice(prefix.length + opening.length)
    .replace(/^.*\|/, (bars) =>
      bars.includes('--') || !HITS_PATTERN.test(bars) ? bars : bars.replace(/ /g, '-'),
    );
  // parseStaffRow reads short labels only.
  const row = parseStaffRow(`HH${bar ? '|'.padStart(opening.length) : opening}${hits}`, lineIndex);
  if (!row || row.hasWords) return null;
  const hasHits = HITS_PATTERN.test(row.body) || CLOSED_HITS_PATTERN.test(row.body);
  return hasHits ? { ...row, label, indent: indent.length } : null;
}

/** True when the labels of rows name drums and no labelled row holds a fret other than 0. */
export function isDrumStaff(rows: readonly StaffRow[]): boolean {
  const labelledRows = rows.filter(({ label }) => label !== '');
  const drumLabels = labelledRows
    .map(({ label }) => label)
    .filter((label) => !isStringLabel(label));
  const hasDrumLabels =
    drumLabels.some((label) => DRUM_NAME_PATTERN.test(label)) ||
    (drumLabels.length > 1 &&
      drumLabels.length * 2 > rows.length &&
      rows.some(({ body }) => /x|\|$/i.test(body)));
  return (
    hasDrumLabels &&
    labelledRows.length * 2 >= rows.length &&
    !labelledRows.some(({ body }) => FRET_PATTERN.test(body))
  );
}

/** True when parts name each drum once, only the first has cymbals and only the last a bass drum. */
export function isOneDrumKit(parts: readonly StaffRow[][]): boolean {
  const labels = parts.flat().map(({ label }) => label);
  return (
    new Set(labels).size === labels.length &&
    parts.every(
      (rows, index) =>
        rows.some(({ label }) => CYMBAL_NAME_PATTERN.test(label)) === (index === 0) &&
        rows.some(({ label }) => BASS_DRUM_NAME_PATTERN.test(label)) ===
          (index === parts.length - 1),
    )
  );
}

/** A `*` beside a bar line is a repeat dot, unless it shares its column with a hit. */
function hasAsteriskHits(rows: readonly StaffRow[]): boolean {
  const bodies = rows.map(({ body }) => body.trimStart());
  const hitColumns = new Set(
    bodies.flatMap((body) => [...body.matchAll(/[xo0]/gi)].map(({ index }) => index)),
  );
  return bodies.some((body) =>
    [...body.matchAll(/\*/g)].some(
      ({ index }) => (body[index - 1] !== '|' && body[index + 1] !== '|') || hitColumns.has(index),
    ),
  );
}

/** In a drum staff, rewrites `0` as `o`, and `*` as `x` on a cymbal and `o` on a drum. */
export function repairDrumHits(rows: StaffRow[]): StaffRow[] {
  if (!rows.some(({ body }) => /[0*]/.test(body)) || !isDrumStaff(rows)) return rows;
  const hitPattern = hasAsteriskHits(rows) ? /[0*]/g : /0/g;
  return rows.map((row) => ({
    ...row,
    body: row.body.replace(hitPattern, (hit) =>
      hit === '*' && CYMBAL_NAME_PATTERN.test(row.label) ? 'x' : 'o',
    ),
  }));
}
