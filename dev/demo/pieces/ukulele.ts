import type { DemoPiece } from './demo-piece';

export const UKULELE_PIECES: DemoPiece[] = [
  {
    name: 'island-strum',
    authorHandle: 'uke.june',
    details: {
      caption: 'The island strum on ukulele. Loose wrist, and skip the third down.',
      category: 'lesson',
      instrument: 'other',
      tuning: 'G C E A',
      difficulty: 'beginner',
    },
    gearNames: ['Concert Ukulele'],
    tempoBpm: 100,
    beatCount: 16,
    chords: ['C', 'Am', 'F', 'G7'],
    tab: {
      text: `\
A|-3---3-3---3-3-3-|-0---0-0---0-0-0-|
E|-0---0-0---0-0-0-|-0---0-0---0-0-0-|
C|-0---0-0---0-0-0-|-0---0-0---0-0-0-|
G|-0---0-0---0-0-0-|-2---2-2---2-2-2-|

A|-0---0-0---0-0-0-|-2---2-2---2-2-2-|
E|-1---1-1---1-1-1-|-1---1-1---1-1-1-|
C|-0---0-0---0-0-0-|-2---2-2---2-2-2-|
G|-2---2-2---2-2-2-|-0---0-0---0-0-0-|`,
      voice: 'ukulele',
      eventBeats: [1, 0.5, 1, 0.5, 0.5, 0.5],
    },
    camera: { angleDegrees: -48 },
  },
];
