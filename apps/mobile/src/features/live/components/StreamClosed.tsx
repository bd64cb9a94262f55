import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { useAppNavigation } from '@/lib/navigation';

import { ClosingLayout } from './ClosingLayout';
import { HostFollowButton } from './HostFollowButton';
import type { RoomState } from '../store/room-state';

export function StreamClosed({ room: { status, session } }: { room: RoomState }): ReactElement {
  const navigation = useAppNavigation();
  const doneButton = (
    <Button label="Done" variant="secondary" onPress={() => navigation.goBack()} />
  );

  if (status === 'removed') {
    const message = 'The host removed you from this jam.';
    return (
      <ClosingLayout
        session={session}
        title="You’ve left the stream"
        message={message}
        footer={doneButton}
      />
    );
  }
  if (!session) {
    return (
      <ClosingLayout
        session={null}
        title="Stream ended"
        message="This jam is over."
        footer={doneButton}
      />
    );
  }
  return (
    <ClosingLayout
      session={session}
      title="Stream ended"
      message={`Followers hear first when @${session.host.handle} plays again.`}
      footer={
        <>
          <Button
            label="Watch their videos"
            variant="muted"
            onPress={() => navigation.replace('UserProfile', { userId: session.hostId })}
          />
          {doneButton}
        </>
      }
    >
      <HostFollowButton
        hostId={session.hostId}
        size="medium"
        className="self-center rounded-full px-8"
      />
    </ClosingLayout>
  );
}
