import { replaceSolfege } from '../../solfege';
import { REPEAT_MARK_SOURCE, TIMESTAMP_SOURCE } from '../repeat-marks';
import { normalizeRowSymbols } from '../row-symbols';
import { isNoteLabel } from '../staff-row';

/** Most rows have this form; testing for it is cheaper than trying each repair. */
const CLEAN_ROW_PATTERN = /^ *(?:[A-Ga-g]|[B-HT][CDHT]) ?[|–—-][!-~–—]*(?:\||[–—-]{2})$/;
/** Without a bar line or a run of dashes, `Do: x-3-2-0-1-0` names a chord. */
const ROW_SIGN_PATTERN = /--|[|–—]/;
const OPENING_QUOTE_PATTERN =
  /^[\s>]*(?:["'“”„‘’«»]{1,3}(?=.*[\d–—-])|[*_([]{1,2}(?=[A-Ga-g][#b]? ?\|))/;
const CLOSING_QUOTE_PATTERN = /([|\d–—-]) ?(?:["'“”‘’«»]{1,3}|\*\*)$/;
/** A heading or a timestamp before a string's label, as in `Intro: e|`. */
const LEADING_COMMENT_PATTERN = new RegExp(
  String.raw`^\s*([A-Za-z][\w ]{2,15}:|[[(]?${TIMESTAMP_SOURCE}[\])]?) +(?=[A-Ga-g][#b]? ?\|[^ A-G]*[–—-])`,
);
/** A label other than one ASCII letter. */
const FOREIGN_LABEL_PATTERN = /^([\s>]*)([^\s\d>|:–—-]{2,6}|[^ -~–—]|#(?=\|))(?= *[|:–—-])/;
/** A string's row typed with a space after each dash, up to its last dash or bar line. */
const SPACED_ROW_PATTERN = /^(\s*[A-Ga-g][#b]? *\|)(?=.*- -)(?!.*(?:[A-G]|--))(.*[|-])/;
/** A repeat mark, a timestamp or a word in brackets that touches the closing bar line. */
const TOUCHING_COMMENT_PATTERN = new RegExp(
  String.raw`^(?:[[({]?(?:(?:repeat|play) ?)?${REPEAT_MARK_SOURCE}(?![^\])} .,!])|\*\d$|[[({@~]?${TIMESTAMP_SOURCE}|[[({][a-wyz]{3})`,
  'i',
);
/** Cyrillic solfège, and the Cyrillic and Greek letters that are typed for a note's letter. */
const SPELLINGS_BY_NOTE_LETTER = {
  A: ['ля', 'а', 'α'],
  B: ['си', 'сі', 'в', 'б', 'н', 'β'],
  C: ['до', 'с'],
  D: ['ре', 'д'],
  E: ['ми', 'мі', 'е', 'ε'],
  F: ['фа', 'ф'],
  G: ['соль', 'сол', 'г'],
};

/** Returns label as a note name in ASCII letters. Other words are kept, and other symbols removed. */
function transliterateLabel(label: string): string {
  const plainLabel = label.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  const noteName = replaceSolfege(plainLabel).replace(/^[^ -~]+/, (spelling) => {
    const [letter = spelling] =
      Object.entries(SPELLINGS_BY_NOTE_LETTER).find(([, spellings]) =>
        spellings.includes(spelling.toLowerCase()),
      ) ?? [];
    const isLowercaseLetter = spelling.length === 1 && spelling === spelling.toLowerCase();
    return isLowercaseLetter ? letter.toLowerCase() : letter;
  });
  if (isNoteLabel(noteName)) return noteName;
  return label.length > 1 ? label : '';
}

/** Inserts the space that makes the text after the closing bar line a comment. */
function detachComment(row: string): string {
  const tailStart = row.lastIndexOf('|') + 1;
  const tail = row.slice(tailStart);
  const isComment =
    TOUCHING_COMMENT_PATTERN.test(tail) &&
    !tail.includes('--') &&
    /[–—-]/.test(row.slice(0, tailStart));
  return isComment ? `${row.slice(0, tailStart)} ${tail}` : row;
}

function moveLeadingComment(row: string): string {
  const [prefix, comment] = LEADING_COMMENT_PATTERN.exec(row) ?? [];
  return prefix ? `${row.slice(prefix.length).padStart(row.length)} ${comment}` : row;
}

/**
 * Rewrites quote marks, foreign labels, spaced dashes and misplaced comments to the forms that
 * parseStaffRow reads. Every note keeps its column.
 */
export function repairRowText(line: string): string {
  if (line === '' || CLEAN_ROW_PATTERN.test(line)) return line;
  const normalizedLine = normalizeRowSymbols(line);
  if (!ROW_SIGN_PATTERN.test(normalizedLine)) return line;
  return detachComment(
    moveLeadingComment(normalizedLine)
      .replace(OPENING_QUOTE_PATTERN, (opening) => ' '.repeat(opening.length))
      .replace(CLOSING_QUOTE_PATTERN, '$1')
      .replace(
        FOREIGN_LABEL_PATTERN,
        (_, indent: string, label: string) =>
          indent + transliterateLabel(label).padEnd(label.length),
      )
      .replace(
        SPACED_ROW_PATTERN,
        (_, opening: string, body: string) => opening + body.replace(/ /g, '-'),
      ),
  );
}
