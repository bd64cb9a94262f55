import { GEAR_TYPES, type GearItem } from '@riffcue/contracts';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { SectionLabel, Sheet } from '@/components/ui';

import { GearCard } from './GearCard';

interface SignalChainSheetProps {
  gearItems: readonly GearItem[];
  isOpen: boolean;
  onClose: () => void;
}

/** A patch cable, centred under the icon of a GearCard. */
function Connector(): ReactElement {
  return (
    <View className="z-10 -my-1 ml-[29px] w-2 items-center">
      <View className="h-2 w-2 rounded-full bg-primary" />
      <View className="h-3.5 w-0.5 bg-primary/60" />
      <View className="h-2 w-2 rounded-full bg-primary" />
    </View>
  );
}

/** Shows a post's gear from instrument through pedals to amp. Items of one type keep their order. */
export function SignalChainSheet({
  gearItems,
  ...sheetProps
}: SignalChainSheetProps): ReactElement {
  const sortedItems = GEAR_TYPES.flatMap((type) => gearItems.filter((item) => item.type === type));
  const chainItems = sortedItems.filter((item) => item.type !== 'other');
  const otherItems = sortedItems.slice(chainItems.length);

  return (
    <Sheet title="Signal chain" {...sheetProps}>
      {chainItems.length > 0 && (
        <View>
          {chainItems.map((item, index) => (
            <Fragment key={item.id}>
              {index > 0 && <Connector />}
              <GearCard item={item} isFullWidth />
            </Fragment>
          ))}
        </View>
      )}
      {otherItems.length > 0 && (
        <View className="gap-2">
          {chainItems.length > 0 && <SectionLabel>Also used</SectionLabel>}
          {otherItems.map((item) => (
            <GearCard key={item.id} item={item} isFullWidth />
          ))}
        </View>
      )}
    </Sheet>
  );
}
