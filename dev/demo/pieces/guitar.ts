import type { DemoPiece } from './demo-piece';

export const GUITAR_PIECES: DemoPiece[] = [
  {
    name: 'walking-bass',
    authorHandle: 'riff_cat',
    details: {
      caption: 'Walking bass under open chords. Let every string ring.',
      category: 'riff',
      instrument: 'guitar',
      tuning: 'Standard',
      difficulty: 'intermediate',
    },
    gearNames: ['Player Telecaster', 'Blues Driver', 'Deluxe Reverb'],
    tempoBpm: 80,
    beatCount: 16,
    chords: ['Am', 'G/B', 'C', 'Fmaj7'],
    tab: {
      text: `\
e|---------0-------|---------3-------|
B|-------1---1-----|-------3---3-----|
G|-----2-------2---|-----0-------0---|
D|---2-----------2-|---0-----------0-|
A|-0---------------|-2---------------|
E|-----------------|-----------------|

e|---------0-------|-------0---------|
B|-------1---1-----|-----1---1---0h1-|
G|-----0-------0---|---2-------2-----|
D|---2-----------2-|-3---------------|
A|-3---------------|-----------------|
E|-----------------|-----------------|`,
      voice: 'acousticGuitar',
      eventBeats: [0.5],
    },
    camera: { angleDegrees: -32 },
  },
  {
    name: 'first-four-chords',
    authorHandle: 'slow_hand',
    details: {
      caption:
        'Your first four chords, capo 2. Down, down-up, up-down-up. Slow it to 50% and loop the change that trips you.',
      category: 'lesson',
      instrument: 'guitar',
      tuning: 'Standard',
      difficulty: 'beginner',
      capoFret: 2,
    },
    gearNames: ['D-28', 'Trigger Capo'],
    tempoBpm: 76,
    beatCount: 16,
    chords: ['G', 'D', 'Em', 'C'],
    tab: {
      text: `\
e|-3---3-3---3-3-3-|-2---2-2---2-2-2-|
B|-0---0-0---0-0-0-|-3---3-3---3-3-3-|
G|-0---0-0---0-0-0-|-2---2-2---2-2-2-|
D|-0---0-0---0-0-0-|-0---0-0---0-0-0-|
A|-2---2-2---2-2-2-|-----------------|
E|-3---3-3---3-3-3-|-----------------|

e|-0---0-0---0-0-0-|-0---0-0---0-0-0-|
B|-0---0-0---0-0-0-|-1---1-1---1-1-1-|
G|-0---0-0---0-0-0-|-0---0-0---0-0-0-|
D|-2---2-2---2-2-2-|-2---2-2---2-2-2-|
A|-2---2-2---2-2-2-|-3---3-3---3-3-3-|
E|-0---0-0---0-0-0-|-----------------|`,
      voice: 'acousticGuitar',
      eventBeats: [1, 0.5, 1, 0.5, 0.5, 0.5],
    },
    camera: { angleDegrees: -20 },
  },
  {
    name: 'drop-d-stomp',
    authorHandle: 'fuzz.bird',
    details: {
      caption: 'One finger, three strings, all the fuzz. My first riff in Drop D 🤘',
      category: 'riff',
      instrument: 'guitar',
      tuning: 'Drop D',
      difficulty: 'beginner',
    },
    gearNames: ['SG Standard', 'Big Muff', 'AC15'],
    tempoBpm: 104,
    beatCount: 8,
    passCount: 2,
    chords: ['D5', 'F5', 'G5', 'F5'],
    hasBackbeat: true,
    tab: {
      text: `\
e|-----------------|-----------------|
B|-----------------|-----------------|
G|-----------------|-----------------|
D|-0-0-0---3---3-3-|-5-5-5---3---3-3-|
A|-0-0-0---3---3-3-|-5-5-5---3---3-3-|
D|-0-0-0---3---3-3-|-5-5-5---3---3-3-|`,
      voice: 'electricGuitar',
      eventBeats: [0.5, 0.5, 1, 1, 0.5, 0.5],
    },
    camera: { angleDegrees: -52 },
  },
  {
    name: 'pentatonic-answer',
    authorHandle: 'slow_hand',
    details: {
      caption: 'Call and answer in A minor pentatonic. The gaps matter as much as the notes.',
      category: 'solo',
      instrument: 'guitar',
      tuning: 'Standard',
      difficulty: 'advanced',
    },
    gearNames: ['Stratocaster', 'Tube Screamer', 'Deluxe Reverb'],
    tempoBpm: 84,
    beatCount: 16,
    chords: ['Am7', 'Dm7', 'Em7', 'Am7'],
    hasBackbeat: true,
    comping: { voice: 'piano', offsetBeats: [0, 2.5] },
    tab: {
      text: `\
e|-------------5~---|-8p5--------------|
B|---------5-8------|-----8-5-8-5------|
G|-----5-7----------|-------------7~---|
D|-5h7--------------|------------------|
A|------------------|------------------|
E|------------------|------------------|

e|----------8-10-12~---|-10p8---------------|
B|-----8-10------------|------10-8----------|
G|-7/9-----------------|-----------9-5------|
D|---------------------|---------------7~---|
A|---------------------|--------------------|
E|---------------------|--------------------|`,
      voice: 'electricGuitar',
      eventBeats: [0.5, 0.5, 0.5, 0.5, 0.5, 0.5, 1],
    },
    camera: { angleDegrees: 24 },
  },
  {
    name: 'morning-ferry',
    authorHandle: 'open_tuning',
    details: {
      caption: 'Morning Ferry, a new one. In DADGAD the open strings do most of the work.',
      category: 'original',
      instrument: 'guitar',
      tuning: 'DADGAD',
      difficulty: 'intermediate',
    },
    gearNames: ['Cedar Top OM', 'Hall Reverb'],
    tempoBpm: 88,
    beatCount: 16,
    chords: ['Dsus4', 'Gsus2', 'Bm7', 'A7sus4'],
    tab: {
      text: `\
D|---------0-------|---------0-------|
A|-------0---0-----|-------0---0-----|
G|-----0-------2---|-----0-------0---|
D|---0-----------0-|---0-----------5-|
A|-----------------|-----------------|
D|-0---------------|-5---------------|

D|---------0-------|---------0h2-----|
A|-------0---0-----|-------0-----0---|
G|-----2-------2---|-----0---------0-|
D|---4-----------4-|---2-------------|
A|-2---------------|-0---------------|
D|-----------------|-----------------|`,
      voice: 'acousticGuitar',
      eventBeats: [0.5],
    },
    camera: { angleDegrees: -8, isLandscape: true },
  },
];
