import { WHIP_PATH } from '@riffcue/contracts';
import { useEffect, useState } from 'react';

import type { Capture } from './useCapture';
import { createConnectionTarget } from '../api/connection-target';
import type { ConnectionStatus } from '../rtc/maintain-connection';
import { type Publication, publishMedia } from '../rtc/publish-media';

/** Sends the captured media to the session while the component is mounted. */
export function usePublication(
  sessionId: string,
  { microphone, camera }: Capture,
  isMuted: boolean,
): { publication: Publication | null; status: ConnectionStatus } {
  const [publication, setPublication] = useState<Publication | null>(null);
  const [status, setStatus] = useState<ConnectionStatus>('connecting');
  const audioTrack = microphone?.getTracks()[0];
  const videoTrack = camera?.getTracks()[0] ?? null;

  useEffect(() => {
    if (audioTrack) audioTrack.enabled = !isMuted;
  }, [audioTrack, isMuted]);

  useEffect(() => {
    if (!audioTrack) return;
    const controller = new AbortController();
    const target = createConnectionTarget(WHIP_PATH, sessionId, controller.signal);
    setPublication(publishMedia({ ...target, audioTrack, onStatus: setStatus }));
    return () => controller.abort();
  }, [sessionId, audioTrack]);

  useEffect(() => publication?.setVideoTrack(videoTrack), [publication, videoTrack]);

  return { publication, status };
}
