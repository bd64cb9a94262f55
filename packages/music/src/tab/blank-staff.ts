import { parseTuning } from '../instruments/tuning';

const DRUM_LABELS = ['CC', 'HH', 'SD', 'BD'];
const BLANK_BARS = `|${'-'.repeat(16)}`.repeat(2);

function listStringLabels(instrument: string, tuningText: string): string[] {
  const tuning = parseTuning(tuningText, instrument) ?? parseTuning('Standard', instrument);
  const labels = [...(tuning?.stringNames ?? [])].reverse();
  // By convention the first string is lowercase when a lower string has the same name.
  return labels.map((label, index) =>
    index === 0 && labels.includes(label, 1) ? label.toLowerCase() : label,
  );
}

/** Returns two empty bars in the given tuning, or in standard tuning when it cannot be parsed. */
export function createBlankStaff(instrument: string, tuningText: string): string {
  const labels = instrument === 'drums' ? DRUM_LABELS : listStringLabels(instrument, tuningText);
  const labelWidth = Math.max(...labels.map((label) => label.length));
  return labels.map((label) => `${label.padEnd(labelWidth)}${BLANK_BARS}|`).join('\n');
}
