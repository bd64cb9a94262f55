import type { Instrument } from '@riffcue/contracts';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui';

import { LiveBackdrop } from './LiveBackdrop';
import { Scrim } from './Scrim';

const EDGE_PADDING_PX = 14;

interface LiveStageProps {
  instrument: Instrument;
  video: ReactNode;
  header: ReactNode;
  notice: ReactNode;
  /** The chat, which rises with the keyboard while the video stays in place. */
  children: ReactNode;
}

/** The layout that the host's and the viewer's screens share. */
export function LiveStage({
  instrument,
  video,
  header,
  notice,
  children,
}: LiveStageProps): ReactElement {
  const insets = useSafeAreaInsets();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Screen edges={[]} className="overflow-hidden">
      <LiveBackdrop instrument={instrument} />
      {video}
      <View className="gap-2.5 px-4" style={{ paddingTop: insets.top + EDGE_PADDING_PX }}>
        <Scrim edge="top" />
        {header}
      </View>
      <View className="flex-1 items-center justify-center px-6" onTouchStart={Keyboard.dismiss}>
        {notice}
      </View>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View className="gap-2.5 px-4" style={{ paddingBottom: insets.bottom + EDGE_PADDING_PX }}>
          <Scrim edge="bottom" />
          {children}
        </View>
      </KeyboardStickyView>
    </Screen>
  );
}
