import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { SettingsGroup, SettingsRow } from './SettingsRow';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetSurface';

export interface SheetAction {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  actions: readonly SheetAction[];
}

/** A menu that closes itself and then runs the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <SettingsGroup>
        {actions.map(({ onPress, ...action }) => (
          <SettingsRow
            key={action.label}
            {...action}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </SettingsGroup>
    </Sheet>
  );
}
