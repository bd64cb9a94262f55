import { removeInvisibleCharacters } from './typed-text';

const TAB_STOP_WIDTH = 8;
const SPACE_PATTERN = /[\u00a0\u2000-\u200a\u202f\u3000]/g;
const LINE_BREAK_PATTERN = /\r\n?|[\u2028\u2029]/g;
/** Ultimate Guitar tags, ChordPro tab directives and Markdown code marks. */
const MARKUP_PATTERN =
  /\[\/?(?:tab|ch)\]|\{(?:[se]ot|(?:start|end)_of_tab)\}|^```\w*$|^`+|`{1,3}$/gi;
/** A tag, or the indentation of a block element. */
const HTML_TAG_PATTERN = /^\s+(?=<(?:div|p|pre|h\d|title)\b)|<\/?[a-z][a-z\d]*(?:\s[^<>]*)?>/gi;

function expandTabStops(line: string): string {
  if (!line.includes('\t')) return line;
  return line
    .split('\t')
    .reduce(
      (left, right) => left + ' '.repeat(TAB_STOP_WIDTH - (left.length % TAB_STOP_WIDTH)) + right,
    );
}

/**
 * Splits pasted text into lines in which one character is one column. Markup is removed, and so is
 * a line that held nothing else. HTML tags count as markup only in text with a `<pre>` element.
 */
export function splitSourceLines(text: string): string[] {
  const isHtml = /<pre[\s>]/i.test(text);
  const visibleText = removeInvisibleCharacters(text).replace(SPACE_PATTERN, ' ');
  const lines: string[] = [];
  for (const sourceLine of visibleText.replace(LINE_BREAK_PATTERN, '\n').split('\n')) {
    const plainLine = isHtml ? sourceLine.replace(HTML_TAG_PATTERN, '') : sourceLine;
    const line = expandTabStops(plainLine.replace(MARKUP_PATTERN, '')).trimEnd();
    if (line !== '' || sourceLine.trim() === '') lines.push(line);
  }
  return lines;
}
