import { memo, type ReactElement } from 'react';

import { TabScore } from './TabScore';
import { useParsedTab } from '../hooks/useParsedTab';
import { type TabPlaybackProps, useTabCursor } from '../hooks/useTabCursor';

interface TabPanelProps extends TabPlaybackProps {
  tabText: string;
  hasFixedHeight?: boolean;
}

/** A TabScore that fills its parent and follows playback. */
export const TabPanel = memo(function TabPanel({
  tabText,
  hasFixedHeight,
  ...playbackProps
}: TabPanelProps): ReactElement {
  const tab = useParsedTab(tabText);
  const { activeEventIndex, seekToEvent } = useTabCursor(tab, playbackProps);
  return (
    <TabScore
      tab={tab}
      activeEventIndex={activeEventIndex}
      onEventPress={seekToEvent}
      isNestedScrollEnabled={false}
      hasFixedHeight={hasFixedHeight}
      className="shrink grow"
    />
  );
});
