import { parseStringNotes, type StringNotes } from './string-notes';

/** Each pattern matches a whole name in lowercase, without spaces, hyphens and "tuning". */
const NAMED_TUNINGS: { pattern: RegExp; notes: string; instrument?: string }[] = [
  { pattern: /^(?:e?standard|normal|regular)$/, notes: 'E A D G B E' },
  { pattern: /^(?:eb|d#)(?:standard)?$/, notes: 'Eb Ab Db Gb Bb Eb' },
  { pattern: /^dstandard$/, notes: 'D G C F A D' },
  { pattern: /^(?:c#|db)standard$/, notes: 'C# F# B E G# C#' },
  { pattern: /^cstandard$/, notes: 'C F Bb Eb G C' },
  { pattern: /^(?:bstandard|baritone)$/, notes: 'B E A D F# B' },
  { pattern: /^drop(?:ped)?d$/, notes: 'D A D G B E' },
  { pattern: /^doubledropd$/, notes: 'D A D G B D' },
  { pattern: /^drop(?:c#|db)$/, notes: 'C# G# C# F# A# D#' },
  { pattern: /^dropc$/, notes: 'C G C F A D' },
  { pattern: /^dropb$/, notes: 'B F# B E G# C#' },
  { pattern: /^drop(?:a#|bb)$/, notes: 'Bb F Bb Eb G C' },
  { pattern: /^dropa$/, notes: 'A E A D F# B' },
  { pattern: /^opena$/, notes: 'E A E A C# E' },
  { pattern: /^openc$/, notes: 'C G C G C E' },
  { pattern: /^opend$/, notes: 'D A D F# A D' },
  { pattern: /^opendm(?:inor)?$/, notes: 'D A D F A D' },
  { pattern: /^opene$/, notes: 'E B E G# B E' },
  { pattern: /^openg$/, notes: 'D G D G B D' },
  { pattern: /^opengm(?:inor)?$/, notes: 'D G D G Bb D' },
  { pattern: /^bassstandard$/, notes: 'E A D G', instrument: 'bass' },
  { pattern: /^(?:standard)?(?:ukulele|uke)(?:standard)?$/, notes: 'G C E A', instrument: 'other' },
  { pattern: /^mandolin$/, notes: 'G D A E', instrument: 'other' },
];

export function parseNamedTuning(text: string, instrument: string): StringNotes | null {
  const name = text
    .toLowerCase()
    .replace(/tuning|[\s–—-]/g, '')
    .replace('std', 'standard')
    .replace(/^standard([a-g][#b]?)$/, '$1standard');
  const tuning = NAMED_TUNINGS.find(({ pattern }) => pattern.test(name));
  if (!tuning) return null;
  const notes = instrument === 'bass' ? tuning.notes.split(' ', 4).join(' ') : tuning.notes;
  return parseStringNotes(notes, tuning.instrument ?? instrument);
}
