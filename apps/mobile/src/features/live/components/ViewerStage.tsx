import type { LiveSession } from '@riffcue/contracts';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { useAppNavigation } from '@/lib/navigation';
import { useIsInBackground } from '@/lib/useIsInBackground';

import { ChatComposer } from './ChatComposer';
import { ChatList } from './ChatList';
import { Hearts } from './Hearts';
import { LiveStage } from './LiveStage';
import { LiveVideo } from './LiveVideo';
import { StatusNotice, type StatusNoticeProps } from './StatusNotice';
import { ViewerHeader } from './ViewerHeader';
import { useReception } from '../hooks/useReception';
import type { ReceptionStatus } from '../rtc/receive-media';
import type { RoomState } from '../store/room-state';

const NOTICE_BY_STATUS: Record<ReceptionStatus, StatusNoticeProps | null> = {
  playing: null,
  connecting: { title: 'Joining the jam' },
  reconnecting: { title: 'Reconnecting' },
  audioOnly: {
    icon: AudioLines,
    title: 'Sound only for now',
    message: 'The picture comes back when the connection is stronger.',
  },
  atCapacity: {
    icon: Users,
    title: 'This jam is full',
    message: 'Stay here and you’ll get in as soon as there’s room.',
  },
};

interface ViewerStageProps {
  session: LiveSession;
  room: RoomState;
  isFocused: boolean;
}

export function ViewerStage({ session, room, isFocused }: ViewerStageProps): ReactElement {
  const navigation = useAppNavigation();
  const isInBackground = useIsInBackground();
  const { stream, status } = useReception(session.id, isFocused && !isInBackground);
  const notice = NOTICE_BY_STATUS[room.status === 'reconnecting' ? room.status : status];

  return (
    <LiveStage
      instrument={session.instrument}
      video={<LiveVideo stream={stream} label={`Live video of @${session.host.handle}`} />}
      // The server's count includes this viewer only from its next update.
      header={<ViewerHeader session={session} viewerCount={Math.max(1, room.viewerCount)} />}
      notice={notice && <StatusNotice {...notice} />}
    >
      <ChatList
        messages={room.messages}
        hostId={session.hostId}
        onSelectUser={({ id }) => navigation.push('UserProfile', { userId: id })}
      />
      <ChatComposer sessionId={session.id}>
        <Hearts sessionId={session.id} hasButton />
      </ChatComposer>
    </LiveStage>
  );
}
