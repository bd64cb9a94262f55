import { groupConsecutive } from '../../collections';
import { MIN_STRING_COUNT } from '../../instruments/string-notes';
import { hasOpeningBar, parseStaffRow } from '../staff-row';

/** `1:`, `1)`, `(1)`, `1.`, `1st`, `1st string` or `1ª`, or a bare digit and its first dash. */
const STRING_NUMBER_PATTERN =
  /^([\s>]*)(\d-(?=-)|[[(]?\d(?![\d-])(?:st|nd|rd|th|[ªº°弦])?(?: str(?:ing)?)?[\].):]{0,2} *)/i;

interface NumberedLine {
  lineIndex: number;
  stringNumber: number;
  isBare: boolean;
  repairedLine: string;
}

function parseNumberedLine(line: string, lineIndex: number): NumberedLine | null {
  const match = STRING_NUMBER_PATTERN.exec(line);
  if (!match) return null;
  const [, indent = '', prefix = ''] = match;
  const rest = line.slice(indent.length + prefix.length);
  const row = parseStaffRow(rest, lineIndex);
  if (!row || row.hasWords || (row.label !== '' && !hasOpeningBar(row))) return null;
  const digit = prefix.replace(/\D/g, '');
  const bar = row.label !== '' || rest.startsWith('|') ? '' : '|';
  if (bar.length >= prefix.length) return null;
  const label = (row.label === '' ? digit : '').padEnd(prefix.length - bar.length);
  return {
    lineIndex,
    stringNumber: Number(digit),
    isBare: prefix.endsWith('-'),
    repairedLine: indent + label + bar + rest,
  };
}

/**
 * True when run counts strings. One number may be missing, four bare digits may be a chord, and
 * unclosed rows that all start with a note are a list of licks.
 */
function isStringSequence(run: readonly NumberedLine[]): boolean {
  const stringCount = new Set(run.map(({ stringNumber }) => stringNumber)).size;
  const isBare = run.some((line) => line.isBare);
  return (
    (isBare ? stringCount > MIN_STRING_COUNT : stringCount >= MIN_STRING_COUNT - 1) &&
    run.some(({ repairedLine }) => /\|(?:[–—-]|$)/.test(repairedLine))
  );
}

/** Rewrites the string numbers that open consecutive rows as `1|`. Every note keeps its column. */
export function repairStringNumbers(lines: readonly string[]): string[] {
  const runs = groupConsecutive(
    lines.map(parseNumberedLine).filter((line) => line !== null),
    (previous, next) =>
      next.lineIndex - previous.lineIndex <= 2 &&
      Math.abs(next.stringNumber - previous.stringNumber) === 1,
  );
  const repairedLines = [...lines];
  for (const { lineIndex, repairedLine } of runs.filter(isStringSequence).flat()) {
    repairedLines[lineIndex] = repairedLine;
  }
  return repairedLines;
}
