interface PostActivity {
  likedBy: string[];
  savedBy?: string[];
  comments?: [handle: string, text: string][];
}

/** Keyed by the name of a demo piece. */
export const DEMO_ACTIVITY: Record<string, PostActivity> = {
  'walking-bass': {
    likedBy: [
      'slow_hand',
      'fuzz.bird',
      'open_tuning',
      'low_end',
      'ghost.notes',
      'alto_voice',
      'uke.june',
    ],
    comments: [
      ['fuzz.bird', 'Looped the first two bars at 50% and finally got it'],
      ['riff_cat', 'Keep your first finger close to the B string for the way back'],
      ['alto_voice', 'the change at 0:09 is lovely'],
    ],
  },
  'first-four-chords': {
    likedBy: ['riff_cat', 'fuzz.bird', 'new.keys', 'uke.june', 'alto_voice', 'open_tuning'],
    savedBy: ['riff_cat', 'fuzz.bird'],
    comments: [
      ['fuzz.bird', 'G to D at 0:03 still trips me'],
      ['slow_hand', 'Lift on the last upstroke. Nobody hears the open strings.'],
    ],
  },
  'drop-d-stomp': {
    likedBy: ['riff_cat', 'slow_hand', 'ghost.notes'],
    comments: [['slow_hand', 'Solid time. Try muting with your palm on the open chord.']],
  },
  'pentatonic-answer': { likedBy: ['fuzz.bird', 'low_end', 'keys.mode'], savedBy: ['riff_cat'] },
  'morning-ferry': {
    likedBy: ['riff_cat', 'alto_voice'],
    savedBy: ['riff_cat'],
    comments: [['alto_voice', 'May I write a melody over this?']],
  },
  'pocket-groove': {
    likedBy: ['ghost.notes', 'keys.mode', 'slow_hand', 'fuzz.bird'],
    comments: [['ghost.notes', 'I could play to this all day']],
  },
  'root-and-fifth': { likedBy: ['riff_cat', 'fuzz.bird'] },
  'first-beat': { likedBy: ['fuzz.bird', 'new.keys', 'low_end', 'uke.june', 'alto_voice'] },
  'around-the-kit': { likedBy: ['low_end', 'keys.mode'] },
  'late-night-turnaround': {
    likedBy: ['new.keys', 'low_end', 'alto_voice', 'slow_hand'],
    comments: [
      ['new.keys', 'Why does 0:10 sound so bright?'],
      ['keys.mode', 'That’s the C♯ in A7, pulling you back to Dm'],
    ],
  },
  'ode-to-joy': { likedBy: ['keys.mode'], comments: [['keys.mode', 'Three weeks! Keep going.']] },
  'porch-light': { likedBy: ['open_tuning', 'keys.mode', 'uke.june', 'new.keys'] },
  'island-strum': { likedBy: ['new.keys', 'open_tuning', 'alto_voice', 'slow_hand'] },
};
