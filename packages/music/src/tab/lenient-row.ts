import { replaceSolfege } from '../solfege';
import { parseStaffRow, type StaffRow } from './staff-row';

/** Without a bar line or a run of dashes, `Do: x-3-2-0-1-0` names a chord. */
const SOLFEGE_LABEL_PATTERN = /^\s*[a-zà-ÿ]{2,4}[#♯♭]?(?= *[|:–—-])(?=.*(?:--|[|–—]))/i;
const NUMBERED_LABEL_PATTERN = /^(\s*\d)\.(?= *\|)/;
/** A string's row typed with a space after each dash, up to its last dash or bar line. */
const SPACED_ROW_PATTERN = /^(\s*[A-Ga-g][#b]? *\|)(?=.*- -)(?!.*[A-G])(.*[|-])/;
/** A drum's name or abbreviation, its colon or bar line, and the rest of a row of hits. */
const DRUM_ROW_PATTERN =
  /^\s*([A-Za-z][\w -]{0,12}\w) *(?:\||: *(?=.*(?:[xX]-|--|[–—])))([xXoOgfd|. –—-]{4,}(?:\| .*)?)$/;

function parseDrumRow(line: string, lineIndex: number): StaffRow | null {
  const [, label, body] = DRUM_ROW_PATTERN.exec(line) ?? [];
  if (label === undefined || body === undefined) return null;
  const hits = body.replace(/^.*\|/, (bars) => bars.replace(/ /g, '-'));
  // parseStaffRow reads short labels only.
  const row = parseStaffRow(`HH|${hits}`, lineIndex);
  return row && { ...row, label, indent: line.length - body.length - label.length - 1 };
}

/** Like parseStaffRow, and also reads solfège labels, `1.|`, spaced dashes and any drum name. */
export function parseLenientRow(line: string, lineIndex: number): StaffRow | null {
  const row = line
    .normalize()
    .replace(SOLFEGE_LABEL_PATTERN, (label) => replaceSolfege(label).padEnd(label.length))
    .replace(NUMBERED_LABEL_PATTERN, '$1 ')
    .replace(
      SPACED_ROW_PATTERN,
      (_, opening: string, body: string) => opening + body.replace(/ /g, '-'),
    );
  return parseDrumRow(row, lineIndex) ?? parseStaffRow(row, lineIndex);
}
