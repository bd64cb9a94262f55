import type { LiveSession } from '@riffcue/contracts';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CapturePermissionGate } from '@/components/CapturePermissionGate';
import { Screen, ScreenHeader } from '@/components/ui';

import { BroadcastStage } from '../components/BroadcastStage';
import { BroadcastSummary } from '../components/BroadcastSummary';
import { LiveSetup } from '../components/LiveSetup';
import { useCapture } from '../hooks/useCapture';

interface CaptureStepsProps {
  session: LiveSession | null;
  onStarted(session: LiveSession): void;
  onEnded(): void;
}

/** Holds the devices open from the preview until the broadcast ends. */
function CaptureSteps({ session, onStarted, onEnded }: CaptureStepsProps): ReactElement {
  const capture = useCapture();
  if (!session) return <LiveSetup capture={capture} onStarted={onStarted} />;
  return <BroadcastStage session={session} capture={capture} onEnded={onEnded} />;
}

/** The host's three steps: setup, broadcast and summary. */
export function GoLiveScreen(): ReactElement {
  const topInset = useSafeAreaInsets().top;
  const [session, setSession] = useState<LiveSession | null>(null);
  const [hasEnded, setHasEnded] = useState(false);
  if (session && hasEnded) return <BroadcastSummary session={session} />;

  return (
    <Screen edges={[]}>
      {!session && (
        <View
          pointerEvents="box-none"
          className="absolute left-0 right-16 z-10"
          style={{ top: topInset }}
        >
          <ScreenHeader title="Live setup" variant="overlay" />
        </View>
      )}
      <CapturePermissionGate purpose="go live">
        <CaptureSteps session={session} onStarted={setSession} onEnded={() => setHasEnded(true)} />
      </CapturePermissionGate>
    </Screen>
  );
}
