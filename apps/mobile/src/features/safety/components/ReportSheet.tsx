import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, EmptyState, Sheet } from '@/components/ui';
import { useAnnouncement } from '@/lib/useAnnouncement';

import { ReportFields } from './ReportFields';
import { useReportForm } from '../hooks/useReportForm';
import { REPORT_LABELS, type ReportTarget } from '../model/report-target';

const SENT_TITLE = 'Thanks for telling us';

interface ReportSheetProps {
  target: ReportTarget;
  isOpen: boolean;
  onClose: () => void;
  onBlock: () => void;
}

/** The form outlives the sheet's content, so that closing the sheet loses no typed details. */
export function ReportSheet({ target, isOpen, onClose, onBlock }: ReportSheetProps): ReactElement {
  const { isSent, ...reportForm } = useReportForm(target);
  const { handle } = target.owner;
  useAnnouncement(isSent ? SENT_TITLE : null);

  return (
    <Sheet title={REPORT_LABELS[target.type]} isOpen={isOpen} onClose={onClose}>
      {isSent ? (
        <View className="gap-2.5">
          <EmptyState
            icon={ShieldCheck}
            title={SENT_TITLE}
            message={`We’ll take a look. @${handle} won’t know who sent it.`}
            className="px-0 pb-4 pt-2"
          />
          <Button label="Done" onPress={() => onClose()} />
          <Button
            label={`Block @${handle}`}
            variant="secondary"
            onPress={() => {
              onClose();
              onBlock();
            }}
          />
        </View>
      ) : (
        <ReportFields {...reportForm} />
      )}
    </Sheet>
  );
}
