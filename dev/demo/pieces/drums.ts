import type { DemoPiece } from './demo-piece';

export const DRUM_PIECES: DemoPiece[] = [
  {
    name: 'first-beat',
    authorHandle: 'ghost.notes',
    details: {
      caption: 'The first beat every drummer learns. Hi-hat on every eighth, snare on 2 and 4.',
      category: 'lesson',
      instrument: 'drums',
      tuning: '',
      difficulty: 'beginner',
    },
    gearNames: ['Stage Custom Kit', 'K Dark Hi-Hats'],
    tempoBpm: 88,
    beatCount: 8,
    passCount: 2,
    tab: {
      text: `\
HH|x-x-x-x-x-x-x-x-|x-x-x-x-x-x-x-x-|
SD|----o-------o---|----o-------o---|
BD|o-------o-------|o-------o-o-----|`,
      voice: ['hiHat', 'snare', 'kick'],
      eventBeats: [0.5],
    },
    camera: { angleDegrees: -4 },
  },
  {
    name: 'around-the-kit',
    authorHandle: 'ghost.notes',
    details: {
      caption: 'One bar of groove, one bar around the kit. Land on the crash.',
      category: 'solo',
      instrument: 'drums',
      tuning: '',
      difficulty: 'advanced',
    },
    gearNames: ['Stage Custom Kit', 'K Dark Hi-Hats', '5A Hickory Sticks'],
    tempoBpm: 100,
    beatCount: 8,
    passCount: 2,
    tab: {
      text: `\
CC|x---------------|----------------|
HH|--x-x-x-x-x-x-x-|----------------|
SD|----o-------o---|oooo--oo----o-o-|
FT|----------------|----oo---oo--o--|
BD|o-----o---o-----|--------o--o---o|`,
      voice: ['crash', 'hiHat', 'snare', 'tom', 'kick'],
      eventBeats: [...Array<number>(8).fill(0.5), ...Array<number>(16).fill(0.25)],
    },
    camera: { angleDegrees: 6 },
  },
];
