import type { GearType } from '@riffcue/contracts';
import type { LucideIcon } from 'lucide-react-native';
import Cable from 'lucide-react-native/icons/cable';
import Guitar from 'lucide-react-native/icons/guitar';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import Speaker from 'lucide-react-native/icons/speaker';

export const GEAR_TYPE_LABELS: Record<GearType, string> = {
  instrument: 'Instrument',
  pedal: 'Pedal',
  amp: 'Amp',
  other: 'Other',
};

export const GEAR_TYPE_ICONS: Record<GearType, LucideIcon> = {
  instrument: Guitar,
  pedal: SlidersVertical,
  amp: Speaker,
  other: Cable,
};
