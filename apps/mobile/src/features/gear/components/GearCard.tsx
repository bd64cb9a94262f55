import type { GearItem } from '@riffcue/contracts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { Icon, PressableScale } from '@/components/ui';
import { cn } from '@/lib/class-names';
import { useAppNavigation } from '@/lib/navigation';

import { GearSummary } from './GearSummary';
import { GEAR_TYPE_LABELS } from '../model/gear-types';

interface GearCardProps {
  item: GearItem;
  isFullWidth?: boolean;
}

/** Opens the posts that list item. */
export function GearCard({ item, isFullWidth = false }: GearCardProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <PressableScale
      aria-label={`${item.name}, ${GEAR_TYPE_LABELS[item.type]}`}
      accessibilityHint="Shows the posts played on it"
      pressedScale={0.98}
      className={cn(
        'min-h-[60px] flex-row items-center gap-2 rounded-card border border-border bg-card px-3.5 py-2',
        !isFullWidth && 'max-w-[260px]',
      )}
      onPress={() => navigation.push('GearPosts', { gearId: item.id, name: item.name })}
    >
      <GearSummary item={item} />
      {isFullWidth && <Icon icon={ChevronRight} size={18} color="muted-foreground" />}
    </PressableScale>
  );
}
