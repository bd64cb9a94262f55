import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { clamp } from '@/lib/clamp';
import { cn } from '@/lib/class-names';

import type { Publication } from '../rtc/publish-media';

const POLL_INTERVAL_MS = 100;
const SEGMENT_COUNT = 14;
const SEGMENT_RANGE_DB = 4;
/** The last segment lights only from this level, where the input clips. */
const CLIPPING_LEVEL_DB = -0.3;

function countActiveSegments(amplitude: number): number {
  const headroomDb = CLIPPING_LEVEL_DB - 20 * Math.log10(amplitude);
  return clamp(SEGMENT_COUNT - Math.ceil(headroomDb / SEGMENT_RANGE_DB), 0, SEGMENT_COUNT);
}

function getSegmentClassName(index: number): string {
  if (index === SEGMENT_COUNT - 1) return 'bg-destructive';
  return index >= SEGMENT_COUNT - 4 ? 'bg-primary' : 'bg-success';
}

interface LevelMeterProps {
  publication: Publication | null;
  isMuted: boolean;
}

/** A peak meter: it rises at once and falls one segment at a time. */
export function LevelMeter({ publication, isMuted }: LevelMeterProps): ReactElement {
  const [measuredCount, setMeasuredCount] = useState(0);
  const activeCount = isMuted ? 0 : measuredCount;
  const clippingWarning = activeCount === SEGMENT_COUNT ? 'Too loud' : null;
  const warning = isMuted ? 'Muted' : clippingWarning;

  useEffect(() => {
    if (!publication) return;
    const timer = setInterval(async () => {
      const count = countActiveSegments(await publication.readAudioLevel());
      setMeasuredCount((previousCount) => Math.max(count, previousCount - 1));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [publication]);

  return (
    <View className="min-h-[30px] flex-row items-center gap-2 self-start rounded-full bg-card/90 px-3">
      <Icon
        icon={isMuted ? MicOff : Mic}
        size={14}
        color={isMuted ? 'destructive' : 'foreground'}
      />
      <View
        accessible
        role="meter"
        aria-label="Sound level"
        aria-valuemin={0}
        aria-valuemax={SEGMENT_COUNT}
        aria-valuenow={activeCount}
        className="flex-row gap-[3px]"
      >
        {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
          <View
            key={index}
            className={cn(
              'h-3 w-1 rounded-full',
              index < activeCount ? getSegmentClassName(index) : 'bg-white/20',
            )}
          />
        ))}
      </View>
      {warning && (
        <Text variant="micro" className="text-destructive">
          {warning}
        </Text>
      )}
    </View>
  );
}
