import {
  formatChordSymbol,
  type Tab,
  type TabAnnotation,
  type TabNote,
  type TabStaff,
} from '@riffcue/music';

/** Also the width of the cursor, which therefore never covers two events. */
export const NOTE_WIDTH_PX = 20;
const EMPTY_COLUMN_WIDTH_PX = 4;
const BAR_LINE_MARGIN_PX = 3;
const REPEAT_SIGN_WIDTH_PX = 10;
/** Upper estimates of the mean advance at the sizes that StaffDrawing uses. */
const CHARACTER_WIDTHS_PX = { chords: 8.4, text: 6.6 };
const WORD_GAP_PX = 5;

const EXTRA_WIDTH_BY_TECHNIQUE: Partial<Record<TabNote['techniques'][number], number>> = {
  slideUp: 16,
  slideDown: 16,
  slideOutUp: 12,
  slideOutDown: 12,
  bend: 14,
  release: 18,
  vibrato: 20,
  harmonic: 14,
  ghost: 12,
};

interface MeasuredWord {
  column: number;
  text: string;
  width: number;
}

export function getStaffColumnRange({ bars }: TabStaff): [number, number] {
  return [bars[0]?.startColumn ?? 0, bars[bars.length - 1]?.endColumn ?? 0];
}

/** Joins each word that has no column of its own before endColumn to the word before it. */
export function measureWords({ kind, words }: TabAnnotation, endColumn: number): MeasuredWord[] {
  const joinedWords: { column: number; text: string }[] = [];
  for (const word of words) {
    const text = kind === 'chords' ? formatChordSymbol(word.text) : word.text;
    const previousWord = joinedWords[joinedWords.length - 1];
    if (previousWord && (word.column >= endColumn || word.column === previousWord.column)) {
      previousWord.text += ` ${text}`;
    } else {
      joinedWords.push({ column: Math.min(word.column, endColumn - 1), text });
    }
  }
  return joinedWords.map((word) => {
    const fullWidthCount = word.text.match(/[\u2e80-\ud7ff]/g)?.length ?? 0;
    return {
      ...word,
      width: (word.text.length + fullWidthCount) * CHARACTER_WIDTHS_PX[kind] + WORD_GAP_PX,
    };
  });
}

function measureNote({ text, techniques }: TabNote): number {
  return techniques.reduce(
    (width, technique) => width + (EXTRA_WIDTH_BY_TECHNIQUE[technique] ?? 0),
    NOTE_WIDTH_PX + (text.length - 1) * 4,
  );
}

/**
 * Returns the width in points of each column of staff. Empty columns keep the written rhythm;
 * notes and the words of annotations get the room that they need.
 */
export function measureColumns(
  tab: Tab,
  staff: TabStaff,
  annotations: readonly TabAnnotation[],
): number[] {
  const [startColumn, endColumn] = getStaffColumnRange(staff);
  const widths = new Array<number>(endColumn - startColumn).fill(EMPTY_COLUMN_WIDTH_PX);
  const widenColumn = (column: number, extraWidth: number): void => {
    widths[column - startColumn] = (widths[column - startColumn] ?? 0) + extraWidth;
  };

  for (const bar of staff.bars) {
    widenColumn(bar.startColumn, bar.hasRepeatStart ? REPEAT_SIGN_WIDTH_PX : BAR_LINE_MARGIN_PX);
    widenColumn(bar.endColumn - 1, bar.hasRepeatEnd ? REPEAT_SIGN_WIDTH_PX : BAR_LINE_MARGIN_PX);
    for (const event of tab.events.slice(
      bar.firstEventIndex,
      bar.firstEventIndex + bar.eventCount,
    )) {
      widenColumn(event.column, Math.max(...event.notes.map(measureNote)) - EMPTY_COLUMN_WIDTH_PX);
    }
  }

  for (const annotation of annotations) {
    measureWords(annotation, endColumn).forEach((word, index, words) => {
      const nextColumn = words[index + 1]?.column ?? endColumn;
      const spannedWidths = widths.slice(word.column - startColumn, nextColumn - startColumn);
      const missingWidth = spannedWidths.reduce((rest, width) => rest - width, word.width);
      for (let column = word.column; missingWidth > 0 && column < nextColumn; column += 1) {
        widenColumn(column, missingWidth / spannedWidths.length);
      }
    });
  }
  return widths;
}
