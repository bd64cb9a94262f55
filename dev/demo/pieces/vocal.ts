import type { DemoPiece } from './demo-piece';

export const VOCAL_PIECES: DemoPiece[] = [
  {
    name: 'porch-light',
    authorHandle: 'alto_voice',
    details: {
      caption: 'Porch Light. No words yet, only the chorus melody. Sing a harmony over it?',
      category: 'original',
      instrument: 'vocals',
      tuning: '',
      difficulty: 'intermediate',
    },
    gearNames: ['SM58', 'Hall Reverb'],
    tempoBpm: 80,
    beatCount: 16,
    chords: ['F', 'Dm', 'Bb', 'C'],
    comping: { voice: 'piano', offsetBeats: [0, 1.5, 3] },
    melody: {
      voice: 'vocal',
      midiNotes: [69, 67, 65, 69, 72, 69, 70, 69, 65, 67, 64, 67],
      noteBeats: [1.5, 0.5, 2],
    },
    camera: { angleDegrees: -12 },
  },
];
