import { MAX_CAPO_FRET, type Post } from '@riffcue/contracts';
import {
  detectKey,
  formatChordSymbol,
  formatKey,
  getSoundingOffset,
  listShapeMidiNotes,
  suggestCapoFret,
  transposeChords,
} from '@riffcue/music';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import Guitar from 'lucide-react-native/icons/guitar';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, Icon, SettingsGroup, Sheet, StepperRow, Text } from '@/components/ui';
import { DiagramInstrumentPicker } from '@/features/preferences';
import { cn } from '@/lib/class-names';
import { formatCapo, getTabTextLabel, hasTabStaff } from '@/lib/labels';

import {
  describeChordChanges,
  formatSemitones,
  type PracticeChords,
} from '../../model/practice-chords';
import { updatePracticeSettings } from '../../store/practice-settings';

const MAX_TRANSPOSE_SEMITONES = 6;

interface KeyCapoProps {
  post: Pick<Post, 'id' | 'instrument' | 'capoFret' | 'tabText'>;
  chords: PracticeChords;
}

function ShapePreview({
  shapes,
  isTransposed,
}: {
  shapes: string[];
  isTransposed: boolean;
}): ReactElement {
  return (
    <View aria-live="polite" className="gap-1">
      <Text variant="heading" numberOfLines={1} className="text-[24px] leading-[30px] text-primary">
        {[...new Set(shapes)].map(formatChordSymbol).join('\u2002')}
      </Text>
      <View className="flex-row items-center gap-1.5">
        <Icon
          icon={isTransposed ? TriangleAlert : Check}
          size={15}
          color={isTransposed ? 'destructive' : 'success'}
        />
        <Text variant="caption" className={cn('shrink', isTransposed && 'text-foreground')}>
          {isTransposed ? 'These chords no longer match the sound' : 'These chords match the sound'}
        </Text>
      </View>
    </View>
  );
}

function KeyCapoControls({ post, chords }: KeyCapoProps): ReactElement {
  const { capoFret, canUseCapo, transposeSemitones } = chords;
  const shapes = chords.marks.map((mark) => mark.chord);
  const key = detectKey(transposeChords(shapes, getSoundingOffset(chords.setup.tuning, capoFret)));
  const { tuning } = chords.setup;
  const easiestCapoFret =
    canUseCapo && tuning ? suggestCapoFret(shapes, capoFret, listShapeMidiNotes(tuning)) : null;

  return (
    <View className="gap-4">
      <ShapePreview shapes={shapes} isTransposed={transposeSemitones !== 0} />
      <SettingsGroup>
        {canUseCapo && (
          <StepperRow
            icon={Guitar}
            label="Capo"
            description="Same sound"
            value={capoFret}
            valueText={capoFret === 0 ? 'Off' : String(capoFret)}
            minimum={0}
            maximum={MAX_CAPO_FRET}
            onChange={(value) => updatePracticeSettings(post.id, { capoFret: value })}
          />
        )}
        <StepperRow
          icon={ArrowUpDown}
          label="Transpose"
          description={key ? formatKey(key) : undefined}
          value={transposeSemitones}
          valueText={transposeSemitones === 0 ? '0' : formatSemitones(transposeSemitones)}
          minimum={-MAX_TRANSPOSE_SEMITONES}
          maximum={MAX_TRANSPOSE_SEMITONES}
          onChange={(value) => updatePracticeSettings(post.id, { transposeSemitones: value })}
        />
      </SettingsGroup>
      {post.tabText && describeChordChanges(chords) !== null ? (
        <Text variant="caption">
          {hasTabStaff(post.instrument)
            ? `The tab stays as played: ${formatCapo(post.capoFret).toLowerCase()}.`
            : `The ${getTabTextLabel(post.instrument).toLowerCase()} stay as written.`}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        {easiestCapoFret !== null && (
          <Chip
            icon={Sparkles}
            label={`Easiest: ${formatCapo(easiestCapoFret).toLowerCase()}`}
            variant="outline"
            isSelected={capoFret === easiestCapoFret}
            onPress={() => updatePracticeSettings(post.id, { capoFret: easiestCapoFret })}
          />
        )}
        <Chip
          icon={RotateCcw}
          label="Reset"
          variant="outline"
          disabled={describeChordChanges(chords) === null}
          onPress={() => updatePracticeSettings(post.id, { capoFret: null, transposeSemitones: 0 })}
        />
      </View>
      <DiagramInstrumentPicker />
    </View>
  );
}

interface KeyCapoSheetProps extends KeyCapoProps {
  isOpen: boolean;
  onClose: () => void;
}

export function KeyCapoSheet({ isOpen, onClose, ...props }: KeyCapoSheetProps): ReactElement {
  return (
    <Sheet title="Key and capo" isOpen={isOpen} onClose={onClose}>
      <KeyCapoControls {...props} />
    </Sheet>
  );
}
