import { BASS_PIECES } from './bass';
import { DRUM_PIECES } from './drums';
import { GUITAR_PIECES } from './guitar';
import { PIANO_PIECES } from './piano';
import { UKULELE_PIECES } from './ukulele';
import { VOCAL_PIECES } from './vocal';

export type { DemoPiece } from './demo-piece';

export const DEMO_PIECES = [
  ...GUITAR_PIECES,
  ...BASS_PIECES,
  ...DRUM_PIECES,
  ...PIANO_PIECES,
  ...VOCAL_PIECES,
  ...UKULELE_PIECES,
];
