import type { LiveSession } from '@riffcue/contracts';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton, LiveBadge, Text } from '@/components/ui';

import { CaptureFailureNotice } from './CaptureFailureNotice';
import { ChatComposer } from './ChatComposer';
import { ChatList } from './ChatList';
import { ElapsedTime } from './ElapsedTime';
import { Hearts } from './Hearts';
import { LevelMeter } from './LevelMeter';
import { LiveStage } from './LiveStage';
import { LiveVideo } from './LiveVideo';
import { StatusNotice } from './StatusNotice';
import { ViewerCount } from './ViewerCount';
import { ViewersSheet } from './ViewersSheet';
import { confirmViewerRemoval } from '../api/remove-viewer';
import { useBroadcastRoom } from '../hooks/useBroadcastRoom';
import type { Capture } from '../hooks/useCapture';
import { usePublication } from '../hooks/usePublication';

const CONTROL_CLASS_NAME = 'h-[50px] w-[50px] rounded-full';

interface BroadcastStageProps {
  session: LiveSession;
  capture: Capture;
  onEnded(): void;
}

export function BroadcastStage({ session, capture, onEnded }: BroadcastStageProps): ReactElement {
  const [isMuted, setIsMuted] = useState(false);
  const [isViewerListOpen, setIsViewerListOpen] = useState(false);
  const { room, confirmEnd } = useBroadcastRoom(session.id, onEnded);
  const { publication, status } = usePublication(session.id, capture, isMuted);

  function renderNotice(): ReactNode {
    if (capture.hasFailed) return <CaptureFailureNotice onRetry={capture.restart} />;
    if (status === 'reconnecting' || room.status === 'reconnecting') {
      return <StatusNotice title="Reconnecting" message="Your jam stays open for a minute." />;
    }
    return room.startTimeMs === null && <StatusNotice title="Going live" />;
  }

  const header = (
    <>
      <View className="min-h-11 flex-row items-center gap-2">
        <View className="flex-1 gap-1">
          {room.startTimeMs !== null && (
            <View className="flex-row items-center gap-2">
              <LiveBadge />
              <ElapsedTime startTimeMs={room.startTimeMs} />
            </View>
          )}
          <Text role="heading" variant="caption" numberOfLines={1} className="text-foreground/90">
            {session.title}
          </Text>
        </View>
        <ViewerCount count={room.viewerCount} onPress={() => setIsViewerListOpen(true)} />
        <Button label="End" variant="live" size="pill" className="px-5" onPress={confirmEnd} />
      </View>
      <LevelMeter publication={publication} isMuted={isMuted} />
    </>
  );

  return (
    <LiveStage
      instrument={session.instrument}
      video={
        <LiveVideo
          stream={capture.camera}
          label="Camera preview"
          isMirrored={capture.isFrontCamera}
        />
      }
      header={header}
      notice={renderNotice()}
    >
      <ChatList
        messages={room.messages}
        hostId={session.hostId}
        onSelectUser={(user) =>
          user.id !== session.hostId && confirmViewerRemoval(session.id, user)
        }
      />
      <ChatComposer sessionId={session.id}>
        <IconButton
          icon={isMuted ? MicOff : Mic}
          label="Mute"
          variant="overlay"
          color={isMuted ? 'destructive' : 'foreground'}
          isSelected={isMuted}
          className={CONTROL_CLASS_NAME}
          onPress={() => setIsMuted(!isMuted)}
        />
        <IconButton
          icon={SwitchCamera}
          label="Flip camera"
          variant="overlay"
          className={CONTROL_CLASS_NAME}
          onPress={capture.flipCamera}
        />
        <Hearts sessionId={session.id} />
      </ChatComposer>
      <ViewersSheet
        sessionId={session.id}
        isOpen={isViewerListOpen}
        onClose={() => setIsViewerListOpen(false)}
      />
    </LiveStage>
  );
}
