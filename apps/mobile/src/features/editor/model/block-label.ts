/** The mean advance of a label's characters, at the regular and at the narrow font size. */
const CHARACTER_WIDTHS_PX = { regular: 9, narrow: 7.5 };
const BORDER_WIDTH_PX = 2;

/** Returns the longest form of a chord name or `Bar 4, note 6` that fits a timeline block. */
export function fitBlockLabel(label: string, widthPx: number): { text: string; isNarrow: boolean } {
  const shortLabel = label.replace('Bar ', '').replace(', note ', '·');
  const regularText = [label, shortLabel].find(
    ({ length }) => CHARACTER_WIDTHS_PX.regular * (length + 1) <= widthPx,
  );
  if (regularText) return { text: regularText, isNarrow: false };

  // Without the ellipsis, or without its accidental, a shortened name would read as another chord.
  const rootLabel = shortLabel.replace(/^([A-G][♯♭]?)(?![♯♭]).+/, '$1…');
  const narrowText = [shortLabel, rootLabel].find(
    ({ length }) => CHARACTER_WIDTHS_PX.narrow * length + BORDER_WIDTH_PX <= widthPx,
  );
  return { text: narrowText ?? '', isNarrow: true };
}
