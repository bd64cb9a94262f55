import type { GearItemInput, GearType, ProfileInput } from '@riffcue/contracts';

export interface DemoUser extends ProfileInput {
  followedHandles: string[];
}

export function getDemoCredentials(handle: string): { email: string; password: string } {
  return { email: `${handle}@riffcue.test`, password: 'riffcue-demo' };
}

function listGear(type: GearType, ...names: string[]): GearItemInput[] {
  return names.map((name) => ({ type, name }));
}

export const DEMO_USERS: DemoUser[] = [
  {
    handle: 'riff_cat',
    displayName: 'Riff Cat',
    bio: 'Fingerstyle riffs and one-minute lessons, tab included.',
    instruments: ['guitar', 'bass'],
    skillLevel: 'advanced',
    gear: [
      ...listGear('instrument', 'Player Telecaster'),
      ...listGear('pedal', 'Blues Driver'),
      ...listGear('amp', 'Deluxe Reverb'),
    ],
    followedHandles: ['slow_hand', 'open_tuning', 'keys.mode', 'ghost.notes', 'fuzz.bird'],
  },
  {
    handle: 'slow_hand',
    displayName: 'Samir Haddad',
    bio: 'Teaching guitar for twenty years. One small lesson a day.',
    instruments: ['guitar'],
    skillLevel: 'pro',
    gear: [
      ...listGear('instrument', 'D-28', 'Stratocaster'),
      ...listGear('pedal', 'Tube Screamer'),
      ...listGear('amp', 'Deluxe Reverb'),
      ...listGear('other', 'Trigger Capo'),
    ],
    followedHandles: ['riff_cat', 'low_end', 'fuzz.bird', 'keys.mode'],
  },
  {
    handle: 'fuzz.bird',
    displayName: 'Freya Berg',
    bio: 'Six months in. Louder every week.',
    instruments: ['guitar'],
    skillLevel: 'beginner',
    gear: [
      ...listGear('instrument', 'SG Standard'),
      ...listGear('pedal', 'Big Muff'),
      ...listGear('amp', 'AC15'),
    ],
    followedHandles: ['riff_cat', 'slow_hand', 'ghost.notes'],
  },
  {
    handle: 'open_tuning',
    displayName: 'Órla Tierney',
    bio: 'Anything but standard tuning.',
    instruments: ['guitar', 'vocals'],
    skillLevel: 'advanced',
    gear: [...listGear('instrument', 'Cedar Top OM'), ...listGear('pedal', 'Hall Reverb')],
    followedHandles: ['riff_cat', 'slow_hand', 'alto_voice', 'uke.june'],
  },
  {
    handle: 'low_end',
    displayName: 'Leo Eze',
    bio: 'Session bassist. Fewer notes, better notes.',
    instruments: ['bass'],
    skillLevel: 'pro',
    gear: [
      ...listGear('instrument', 'Jazz Bass'),
      ...listGear('pedal', 'Bass Compressor'),
      ...listGear('amp', 'Rumble 100'),
    ],
    followedHandles: ['riff_cat', 'ghost.notes', 'keys.mode'],
  },
  {
    handle: 'ghost.notes',
    displayName: 'Gabi Nakamura',
    bio: 'Grooves you can count out loud.',
    instruments: ['drums'],
    skillLevel: 'advanced',
    gear: [
      ...listGear('instrument', 'Stage Custom Kit', 'K Dark Hi-Hats'),
      ...listGear('other', '5A Hickory Sticks'),
    ],
    followedHandles: ['low_end', 'riff_cat', 'fuzz.bird'],
  },
  {
    handle: 'keys.mode',
    displayName: 'Kofi Mensah',
    bio: 'Jazz piano after dark.',
    instruments: ['piano'],
    skillLevel: 'pro',
    gear: [...listGear('instrument', 'Stage 88'), ...listGear('amp', 'KC-200')],
    followedHandles: ['low_end', 'alto_voice', 'new.keys'],
  },
  {
    handle: 'new.keys',
    displayName: 'Noor Khan',
    bio: 'Started piano at 41. Posting to stay honest.',
    instruments: ['piano'],
    skillLevel: 'beginner',
    gear: listGear('instrument', 'P-45'),
    followedHandles: ['keys.mode', 'slow_hand', 'uke.june'],
  },
  {
    handle: 'alto_voice',
    displayName: 'Ana Vázquez',
    bio: 'Melodies first, words later.',
    instruments: ['vocals', 'piano'],
    skillLevel: 'intermediate',
    gear: [...listGear('other', 'SM58'), ...listGear('pedal', 'Hall Reverb')],
    followedHandles: ['riff_cat', 'open_tuning', 'keys.mode'],
  },
  {
    handle: 'uke.june',
    displayName: 'June Kealoha',
    bio: 'Four strings are plenty.',
    instruments: ['other', 'vocals'],
    skillLevel: 'intermediate',
    gear: listGear('instrument', 'Concert Ukulele'),
    followedHandles: ['slow_hand', 'alto_voice'],
  },
];
