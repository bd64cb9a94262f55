/** `x2`, `x 2`, `2x` or `2 times`. */
export const REPEAT_MARK_SOURCE = String.raw`(?:[x×] ?\d{1,2}|\d{1,2} ?(?:[x×]|times))`;
/** A position in the recording, such as `0:45`. */
export const TIMESTAMP_SOURCE = String.raw`\d{1,2}:[0-5]\d`;

const REPEAT_COMMENT_PATTERN = new RegExp(
  String.raw`^[[({]?(?:repeat|play)? ?\(?(?:${REPEAT_MARK_SOURCE}|\*\d) ?[\])}]?$`,
  'i',
);

export function readMarkCount(repeatMark: string): number {
  return Number(repeatMark.replace(/\D/g, ''));
}

/** Returns the count of a text such as `x2`, `[2x]` or `play 4 times`, or null for other text. */
export function parseRepeatCount(text: string): number | null {
  return REPEAT_COMMENT_PATTERN.test(text) ? readMarkCount(text) : null;
}
