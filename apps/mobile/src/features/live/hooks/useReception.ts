import { WHEP_PATH } from '@riffcue/contracts';
import { useEffect, useState } from 'react';

import type { RtcStream } from '@/services/rtc-platform';

import { createConnectionTarget } from '../api/connection-target';
import { receiveMedia, type ReceptionStatus } from '../rtc/receive-media';

/** Receives the session's media while isEnabled. */
export function useReception(
  sessionId: string,
  isEnabled: boolean,
): { stream: RtcStream | null; status: ReceptionStatus } {
  const [stream, setStream] = useState<RtcStream | null>(null);
  const [status, setStatus] = useState<ReceptionStatus>('connecting');

  useEffect(() => {
    if (!isEnabled) return;
    const controller = new AbortController();
    const target = createConnectionTarget(WHEP_PATH, sessionId, controller.signal);
    receiveMedia({ ...target, onStream: setStream, onStatus: setStatus });
    return () => {
      controller.abort();
      setStream(null);
      setStatus('connecting');
    };
  }, [sessionId, isEnabled]);

  return { stream, status };
}
