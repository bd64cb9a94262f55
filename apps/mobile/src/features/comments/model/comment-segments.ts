interface CommentSegment {
  text: string;
  /** The position that text names, or null for plain text. */
  positionMs: number | null;
}

/** Matches `m:ss` or `mm:ss`, with any fraction, unless it is part of a longer time or number. */
const TIME_PATTERN = /(?<!\d[:：]?)(\d{1,2})[:：]([0-5]\d(?:\.\d{1,3})?)(?![:：]?\d)/g;

/** Splits text into plain parts and times from 0 to durationMs. The parts join to text. */
export function splitCommentText(text: string, durationMs: number): CommentSegment[] {
  const segments: CommentSegment[] = [];
  let startIndex = 0;
  for (const match of text.matchAll(TIME_PATTERN)) {
    const [timeText, minutes, seconds] = match;
    const positionMs = Math.round((Number(minutes) * 60 + Number(seconds)) * 1000);
    if (positionMs > durationMs) continue;
    segments.push(
      { text: text.slice(startIndex, match.index), positionMs: null },
      { text: timeText, positionMs },
    );
    startIndex = match.index + timeText.length;
  }
  segments.push({ text: text.slice(startIndex), positionMs: null });
  return segments.filter((segment) => segment.text !== '');
}
