import { parseTuning, type Tuning } from './tuning';

export const DIAGRAM_INSTRUMENTS = ['guitar', 'bass', 'piano'] as const;
export type DiagramInstrument = (typeof DIAGRAM_INSTRUMENTS)[number];

export interface DiagramSetup {
  instrument: DiagramInstrument;
  /** Null for piano and for a custom tuning that cannot be parsed. */
  tuning: Tuning | null;
}

const DEFAULT_DIAGRAM_INSTRUMENTS: Record<string, DiagramInstrument> = {
  bass: 'bass',
  piano: 'piano',
  vocals: 'piano',
};

/** The post's tuning applies to its own instrument; any other is drawn in standard tuning. */
export function resolveDiagramSetup(
  post: { instrument: string; tuning: string },
  preferredInstrument: DiagramInstrument | null,
): DiagramSetup {
  const defaultInstrument = DEFAULT_DIAGRAM_INSTRUMENTS[post.instrument] ?? 'guitar';
  const instrument = preferredInstrument ?? defaultInstrument;
  if (instrument === 'piano') return { instrument, tuning: null };
  return instrument === defaultInstrument && post.tuning !== ''
    ? { instrument, tuning: parseTuning(post.tuning, post.instrument) }
    : { instrument, tuning: parseTuning('Standard', instrument) };
}

export function hasDiagrams({ instrument, tuning }: DiagramSetup): boolean {
  return instrument === 'piano' || tuning !== null;
}
