import type { TabStaff } from '@riffcue/music';
import { memo, type ReactElement } from 'react';

import { Text } from '@/components/ui';

import type { StaffMetrics } from '../model/staff-metrics';

interface StaffLabelsProps {
  staff: TabStaff;
  metrics: StaffMetrics;
}

/** The names of the strings or drums, as one text whose lines match the staff's rows. */
export const StaffLabels = memo(function StaffLabels({
  staff,
  metrics: { top, rowGap, labelWidth },
}: StaffLabelsProps): ReactElement {
  return (
    <Text
      aria-hidden
      variant="micro"
      allowFontScaling={false}
      className="text-muted-foreground"
      style={{ width: labelWidth, paddingTop: top - rowGap / 2, lineHeight: rowGap }}
    >
      {staff.rowLabels.join('\n')}
    </Text>
  );
});
