import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui';
import { useOwnProfile } from '@/features/session';
import { useAppNavigation } from '@/lib/navigation';

import { ReportSheet } from './ReportSheet';
import { blockUser } from '../api/block-requests';
import { REPORT_LABELS, type ReportTarget } from '../model/report-target';

interface SafetyActionSheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  actions?: readonly SheetAction[];
  target: ReportTarget;
  /** Leaves a screen that shows only the owner's content. Not called once that screen is left. */
  onBlocked?: () => void;
}

/** An ActionSheet that ends with Report and Block, unless target belongs to the signed-in user. */
export function SafetyActionSheet({
  actions = [],
  target,
  onBlocked,
  ...sheetProps
}: SafetyActionSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const isOwner = useOwnProfile().id === target.owner.id;
  const [reportStatus, setReportStatus] = useState<'unmounted' | 'open' | 'closed'>('unmounted');

  function blockOwner(): void {
    void blockUser(target.owner, () => {
      if (navigation.isFocused()) onBlocked?.();
    });
  }

  const safetyActions: SheetAction[] = [
    { label: REPORT_LABELS[target.type], icon: Flag, onPress: () => setReportStatus('open') },
    { label: `Block @${target.owner.handle}`, icon: Ban, isDestructive: true, onPress: blockOwner },
  ];

  return (
    <>
      <ActionSheet {...sheetProps} actions={isOwner ? actions : [...actions, ...safetyActions]} />
      {reportStatus !== 'unmounted' && (
        <ReportSheet
          key={target.id}
          target={target}
          isOpen={reportStatus === 'open'}
          onClose={() => setReportStatus('closed')}
          onBlock={blockOwner}
        />
      )}
    </>
  );
}
