import { isStringLabel, parseStaffRow, type StaffRow } from '../staff-row';

/** A drum's name of up to four words, such as `Floor tom 2` or `Hi-hat (open)`, and what opens its row. */
const DRUM_LABEL_PATTERN =
  /^[\s>]*([A-Za-zÀ-ӿ][\wÀ-ӿ.]{0,15}(?:[ /-][\wÀ-ӿ.()"]{1,12}){0,3}) *(?:\||: *(?=.*(?:[xX]-|--|[–—])))/;
const HITS_PATTERN = /^[xXoO0*gfdb#@|. –—-]{4,}$/;
const DRUM_NAME_PATTERN =
  /^(?:hh|hf|sd|sn|bd|cc|cr|rd|rc|[fhlm]t|[krst]\d?)$|hat|snare|kick|drum|tom|crash|ride/i;
const CYMBAL_NAME_PATTERN = /^(?:h[hf]?|c[cr\d]?|r[cd]?)$|hat|crash|ride|cymbal|splash|china/i;
const FRET_PATTERN = /(?<![x ])[1-9](?![x ])/i;

/** Reads line as a row of hits with a label of any length, and spaces or dashes for rests. */
export function parseDrumRow(line: string, lineIndex: number): StaffRow | null {
  const [opening = '', label] = DRUM_LABEL_PATTERN.exec(line) ?? [];
  if (label === undefined || label.length < 2 || /-[xo\d]\b/i.test(label)) return null;
  const hits = line
    .slice(opening.length)
    .replace(/^.*\|/, (bars) => (bars.includes('-') ? bars : bars.replace(/ /g, '-')));
  // parseStaffRow reads short labels only.
  const row = parseStaffRow(`HH|${hits}`, lineIndex);
  if (!row || !HITS_PATTERN.test(row.body.slice(1))) return null;
  return { ...row, label, indent: opening.length - label.length - 1 };
}

/** True when the labels of rows name drums and no labelled row holds a fret other than 0. */
export function isDrumStaff(rows: readonly StaffRow[]): boolean {
  const labelledRows = rows.filter(({ label }) => label !== '');
  const drumLabels = labelledRows
    .map(({ label }) => label)
    .filter((label) => !isStringLabel(label));
  const hasDrumLabels =
    drumLabels.some((label) => DRUM_NAME_PATTERN.test(label)) ||
    (drumLabels.length > 1 && drumLabels.length * 2 > rows.length);
  return (
    hasDrumLabels &&
    labelledRows.length * 2 >= rows.length &&
    !labelledRows.some(({ body }) => FRET_PATTERN.test(body))
  );
}

/** A `*` beside a bar line is a repeat dot, unless it shares its column with a hit. */
function hasAsteriskHits(rows: readonly StaffRow[]): boolean {
  const bodies = rows.map(({ body }) => body.trimStart());
  return bodies.some((body) =>
    [...body.matchAll(/\*/g)].some(
      ({ index }) =>
        (body[index - 1] !== '|' && body[index + 1] !== '|') ||
        bodies.some((otherBody) => /[xo0]/i.test(otherBody.charAt(index))),
    ),
  );
}

/** Rewrites the hit `0` as `o`, and the hit `*` as `x` on a cymbal and `o` on a drum. */
export function repairDrumHits(rows: readonly StaffRow[]): StaffRow[] {
  const hitPattern = hasAsteriskHits(rows) ? /[0*]/g : /0/g;
  return rows.map((row) => ({
    ...row,
    body: row.body.replace(hitPattern, (hit) =>
      hit === '*' && CYMBAL_NAME_PATTERN.test(row.label) ? 'x' : 'o',
    ),
  }));
}
