import type { DemoPiece } from './demo-piece';

export const PIANO_PIECES: DemoPiece[] = [
  {
    name: 'late-night-turnaround',
    authorHandle: 'keys.mode',
    details: {
      caption: 'Late-night ii–V–I with a turnaround. Listen for the line on top.',
      category: 'jam',
      instrument: 'piano',
      tuning: '',
      difficulty: 'advanced',
    },
    gearNames: ['Stage 88'],
    tempoBpm: 78,
    beatCount: 16,
    chords: ['Dm9', 'G7', 'Cmaj7', 'A7'],
    comping: { voice: 'piano', offsetBeats: [0, 2.5] },
    melody: {
      voice: 'piano',
      midiNotes: [76, 77, 76, 74, 74, 76, 74, 71, 71, 72, 76, 79, 76, 73, 76, 79],
      noteBeats: [1.5, 0.5, 1, 1],
    },
    camera: { angleDegrees: -15 },
  },
  {
    name: 'ode-to-joy',
    authorHandle: 'new.keys',
    details: {
      caption: 'Three weeks in and both hands finally agree. Beethoven, Ode to Joy.',
      category: 'cover',
      instrument: 'piano',
      tuning: '',
      difficulty: 'beginner',
    },
    gearNames: ['P-45'],
    tempoBpm: 96,
    beatCount: 16,
    chords: ['C', 'G', 'C', 'G'],
    comping: { voice: 'piano', offsetBeats: [0] },
    melody: {
      voice: 'piano',
      midiNotes: [76, 76, 77, 79, 79, 77, 76, 74, 72, 72, 74, 76, 76, 74, 74],
      noteBeats: [1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1.5, 0.5, 2],
    },
    camera: { angleDegrees: 14 },
  },
];
