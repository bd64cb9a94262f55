import type { Instrument } from '@riffcue/contracts';
import type { LucideIcon } from 'lucide-react-native';
import Drum from 'lucide-react-native/icons/drum';
import Guitar from 'lucide-react-native/icons/guitar';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Music from 'lucide-react-native/icons/music';
import Piano from 'lucide-react-native/icons/piano';

export const INSTRUMENT_ICONS: Record<Instrument, LucideIcon> = {
  guitar: Guitar,
  bass: Guitar,
  drums: Drum,
  piano: Piano,
  vocals: MicVocal,
  other: Music,
};
