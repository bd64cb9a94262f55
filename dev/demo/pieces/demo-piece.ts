import type { CreatePostInput } from '@riffcue/contracts';

import type { DrumVoice, StringVoice, Voice } from '../synthesis';

/** The single source of a demo clip's audio, picture, chord marks and tab sync points. */
export interface DemoPiece {
  /** The clip's file name without its extension. */
  name: string;
  authorHandle: string;
  details: Pick<
    CreatePostInput,
    'caption' | 'category' | 'instrument' | 'tuning' | 'capoFret' | 'difficulty'
  >;
  gearNames: string[];
  tempoBpm: number;
  /** The length of one pass. */
  beatCount: number;
  passCount?: number;
  /** Chord shapes, evenly spaced over one pass. */
  chords?: string[];
  tab?: {
    text: string;
    /** One voice for a fretted staff, or one for each drum row. */
    voice: StringVoice | DrumVoice[];
    /** The length of each event in beats, repeated cyclically. */
    eventBeats: number[];
  };
  /** Plays each chord at these offsets, in beats, from the chord's start. */
  comping?: { voice: StringVoice; offsetBeats: number[] };
  melody?: { voice: Voice; midiNotes: number[]; noteBeats: number[] };
  hasBackbeat?: boolean;
  camera: { angleDegrees: number; isLandscape?: boolean };
}
