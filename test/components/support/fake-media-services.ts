import { randomUUID } from 'node:crypto';

import { useEffect, useImperativeHandle, useRef } from 'react';

import { useLatestCallback } from '@/lib/useLatestCallback';
import type { UploadRequest } from '@/services/upload-transport';
import type { RecorderPreviewProps } from '@/services/video-recorder';

function FakeRecorderPreview({ ref, facing, onReady }: RecorderPreviewProps) {
  const resolveRef = useRef<(uri: string) => void>(null);
  const reportReady = useLatestCallback(onReady);
  useEffect(reportReady, [facing, reportReady]);
  useImperativeHandle(ref, () => ({
    recordVideo: () => new Promise((resolve) => (resolveRef.current = resolve)),
    stopRecording: () => resolveRef.current?.('file:///cache/recording.mov'),
  }));
  return null;
}

export function createFakeMediaServices() {
  const videoIds = new Set<string>();
  return {
    localMediaStore: {
      videoIds,
      readSizeBytes: jest.fn(async () => 1000),
      readDurationMs: jest.fn(async () => 20_000),
      generateFrames: async () => [],
      async storeVideo() {
        const videoId = randomUUID();
        videoIds.add(videoId);
        return videoId;
      },
      getVideoUri: async (videoId: string) => `file:///videos/${videoId}`,
      saveToLibrary: jest.fn(async () => true),
      deleteVideo: async (videoId: string) => void videoIds.delete(videoId),
      deleteAllVideos: async () => videoIds.clear(),
    },
    uploadTransport: { sendVideo: jest.fn(async (_request: UploadRequest) => 204) },
    backgroundScheduler: { defineTask: jest.fn(), setTaskEnabled: jest.fn(async () => undefined) },
    capturePermissions: {
      checkAccess: jest.fn(async () => true),
      requestAccess: jest.fn(async () => true),
      openSettings: jest.fn(async () => undefined),
    },
    videoRecorder: { Preview: FakeRecorderPreview },
  };
}
