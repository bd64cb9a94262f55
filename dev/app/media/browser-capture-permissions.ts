import { showToast } from '@/components/ui';
import type { CapturePermissions } from '@/services/capture-permissions';

async function requestAccess(): Promise<boolean> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true, video: true });
    for (const track of stream.getTracks()) track.stop();
    return true;
  } catch (error) {
    // A missing or busy device is not a denial; the preview reports it.
    return !(error instanceof DOMException && error.name === 'NotAllowedError');
  }
}

/** A browser prompts only once, and a page cannot open its settings. */
export function createBrowserCapturePermissions(): CapturePermissions {
  return {
    checkAccess: requestAccess,
    requestAccess,
    openSettings: async () => showToast('Allow the camera and microphone from the address bar.'),
  };
}
