/** A legato or a slide belongs to the note at which it arrives. */
export type Technique =
  | 'hammerOn'
  | 'pullOff'
  | 'slideUp'
  | 'slideDown'
  | 'slideOutUp'
  | 'slideOutDown'
  | 'bend'
  | 'release'
  | 'vibrato'
  | 'mute'
  | 'harmonic'
  | 'ghost'
  | 'grace'
  | 'tap';

export interface TabNote {
  /** 0 is the first (treble) string or the top drum row. */
  stringIndex: number;
  /** Null for a mute or a drum hit. */
  fret: number | null;
  /** The fret number, or the letter of a mute or a drum hit. */
  text: string;
  techniques: Technique[];
  /** Present when a bend states its target. */
  bendSemitones?: number;
}

/** The notes that start together. */
export interface TabEvent {
  notes: TabNote[];
  /** Text columns from the start of the tab, with all bars laid end to end. */
  column: number;
  barIndex: number;
}

export interface TabBar {
  startColumn: number;
  /** Exclusive, and equal to the next bar's startColumn. */
  endColumn: number;
  firstEventIndex: number;
  eventCount: number;
  hasRepeatStart: boolean;
  hasRepeatEnd: boolean;
  /** The number of times to play the repeat that ends here, when the text states it. */
  repeatCount: number | null;
}

/** A line that is aligned with a staff: chord names, lyrics, fingering, counts or endings. */
export interface TabAnnotation {
  kind: 'chords' | 'text';
  placement: 'above' | 'below';
  words: { column: number; text: string }[];
}

export interface TabStaff {
  type: 'staff';
  kind: 'strings' | 'drums';
  /** One label for each stringIndex; empty strings for an unlabelled staff. */
  rowLabels: string[];
  bars: TabBar[];
  annotations: TabAnnotation[];
}

interface TabTextBlock {
  type: 'text';
  lines: string[];
}

export interface Tab {
  /** Staves and the text between them, in written order. */
  blocks: (TabStaff | TabTextBlock)[];
  bars: TabBar[];
  events: TabEvent[];
}
