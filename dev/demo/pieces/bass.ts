import type { DemoPiece } from './demo-piece';

export const BASS_PIECES: DemoPiece[] = [
  {
    name: 'pocket-groove',
    authorHandle: 'low_end',
    details: {
      caption: 'Two chords and a pocket. Stay just behind the kick and bring your own solo.',
      category: 'jam',
      instrument: 'bass',
      tuning: 'Bass standard',
      difficulty: 'intermediate',
    },
    gearNames: ['Jazz Bass', 'Bass Compressor', 'Rumble 100'],
    tempoBpm: 96,
    beatCount: 8,
    passCount: 2,
    chords: ['Em7', 'A7'],
    hasBackbeat: true,
    comping: { voice: 'piano', offsetBeats: [0, 1.5] },
    tab: {
      text: `\
G|-----------------|-----2-------0---|
D|-----2-------0h2-|-----------2-----|
A|-----------2-----|-0-----0-4-------|
E|-0-----0-3-------|---------------3-|`,
      voice: 'bass',
      eventBeats: [1, 0.5, 0.5, 0.5, 0.5, 0.5, 0.5],
    },
    camera: { angleDegrees: -28 },
  },
  {
    name: 'root-and-fifth',
    authorHandle: 'low_end',
    details: {
      caption:
        'Root, fifth, octave, then walk to the next chord. This gets you through any first rehearsal.',
      category: 'lesson',
      instrument: 'bass',
      tuning: 'Bass standard',
      difficulty: 'beginner',
    },
    gearNames: ['Jazz Bass', 'Rumble 100'],
    tempoBpm: 92,
    beatCount: 16,
    chords: ['C', 'Am', 'F', 'G'],
    comping: { voice: 'piano', offsetBeats: [0, 2] },
    tab: {
      text: `\
G|---------5-------|---------2-------|
D|-----5-----------|-----2-----------|
A|-3-----------2---|-----------------|
E|-----------------|-5-----------3---|

G|-----------------|-----------------|
D|---------3-------|---------5-------|
A|-----3-----------|-----5-------2---|
E|-1-----------2---|-3---------------|`,
      voice: 'bass',
      eventBeats: [1],
    },
    camera: { angleDegrees: 18 },
  },
];
