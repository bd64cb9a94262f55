import { randomBytes } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { act, renderAsync, screen } from '@testing-library/react-native';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { Camera, CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { defineTask } from 'expo-task-manager';
import { createVideoPlayer } from 'expo-video';
import { createRef } from 'react';

import { createNativeBackgroundScheduler } from '@/services/native/background-scheduler';
import { createNativeCapturePermissions } from '@/services/native/capture-permissions';
import { createNativeLocalMediaStore } from '@/services/native/local-media-store';
import { NativeRecorderPreview } from '@/services/native/NativeRecorderPreview';
import { createNativeUploadTransport } from '@/services/native/upload-transport';

import { contentByUri, uploadFile } from './support/fake-file-system';

// A resumed upload yields to a timer between chunks.
jest.useRealTimers();

jest.mock('expo-file-system', () => jest.requireActual('./support/fake-file-system'));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-keep-awake');
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const CONTENT = randomBytes(2_500_000);
const store = createNativeLocalMediaStore();

function storeVideo(uri = 'file:///cache/take.mov') {
  contentByUri.set(uri, CONTENT);
  return store.storeVideo(uri);
}

beforeEach(() => {
  contentByUri.clear();
  jest.clearAllMocks();
});

describe('LocalMediaStore', () => {
  it('moves a cached file into the documents directory with its extension', async () => {
    const videoId = await storeVideo();
    expect([...contentByUri.keys()]).toEqual([
      expect.stringMatching(/^file:\/\/\/documents\/videos\/.+\.mov$/),
    ]);
    expect(await store.readSizeBytes(await store.getVideoUri(videoId))).toBe(CONTENT.length);
    await store.deleteVideo(videoId);
    expect(contentByUri.size).toBe(0);
  });

  it('never moves or deletes a file outside the cache', async () => {
    await storeVideo('file:///camera/original.mp4');
    await store.deleteAllVideos();
    expect([...contentByUri.keys()]).toEqual(['file:///camera/original.mp4']);
  });

  it.each([true, false])(
    'saves to the library only with permission (granted: %s)',
    async (granted) => {
      requestPermissionsAsync.mockResolvedValue({ granted });
      expect(await store.saveToLibrary(await storeVideo())).toBe(granted);
      expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
      expect(Asset.create).toHaveBeenCalledTimes(Number(granted));
    },
  );

  function mockPlayer(eventName: string, payload: object) {
    const player = Object.assign(new EventEmitter(), {
      replaceAsync: async () => void player.emit(eventName, payload),
      generateThumbnailsAsync: async (timesSeconds: number[]) => timesSeconds,
      release: jest.fn(),
    });
    createVideoPlayer.mockReturnValue(player);
    return player;
  }

  it('reads the duration and frames through a player that it releases', async () => {
    const player = mockPlayer('sourceLoad', { videoSource: 'take.mov', duration: 20.0334 });
    expect(await store.readDurationMs('take.mov')).toBe(20_033);
    expect(await store.generateFrames('take.mov', [500, 1500], 160)).toEqual([0.5, 1.5]);
    expect(player.release).toHaveBeenCalledTimes(2);
  });

  it('rejects a file that the player cannot open', async () => {
    const player = mockPlayer('statusChange', { error: { message: 'Cannot Open' } });
    await expect(store.readDurationMs('notes.txt')).rejects.toThrow('Cannot Open');
    expect(player.release).toHaveBeenCalled();
  });
});

describe('UploadTransport', () => {
  it.each([0, 300_001])(
    'sends the bytes from offset %d and leaves no remainder file',
    async (offsetBytes) => {
      uploadFile.mockImplementation(async (_content, _url, { onProgress }) => {
        onProgress({ bytesSent: 42 });
        return { status: 204 };
      });
      const request = {
        url: 'http://api.invalid/uploads/1',
        headers: { 'Upload-Offset': String(offsetBytes) },
        videoId: await storeVideo(),
        offsetBytes,
        onProgress: jest.fn(),
      };
      expect(await createNativeUploadTransport().sendVideo(request)).toBe(204);

      const [content, url, options] = uploadFile.mock.calls[0];
      expect(content.equals(CONTENT.subarray(offsetBytes))).toBe(true);
      expect(url).toBe(request.url);
      expect(options).toMatchObject({
        httpMethod: 'PATCH',
        sessionType: 'background',
        headers: request.headers,
      });
      expect(request.onProgress).toHaveBeenCalledWith(42);
      expect(contentByUri.size).toBe(1);
    },
  );
});

describe('BackgroundScheduler', () => {
  it('reports the result of the task, and registers it under the name that it defined', async () => {
    const scheduler = createNativeBackgroundScheduler();
    scheduler.defineTask(
      jest.fn().mockResolvedValueOnce(undefined).mockRejectedValueOnce(new Error()),
    );
    const [taskName, executeTask] = defineTask.mock.calls[0];
    expect(await executeTask()).toBe(BackgroundTaskResult.Success);
    expect(await executeTask()).toBe(BackgroundTaskResult.Failed);

    await scheduler.setTaskEnabled(true);
    expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
    await scheduler.setTaskEnabled(false);
    expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
  });
});

describe('CapturePermissions', () => {
  it.each([
    [true, true, true],
    [true, false, false],
    [false, true, false],
  ])(
    'with camera %s and microphone %s grants access: %s',
    async (hasCamera, hasMicrophone, expected) => {
      for (const verb of ['get', 'request']) {
        jest
          .spyOn(Camera, `${verb}CameraPermissionsAsync`)
          .mockResolvedValue({ granted: hasCamera });
        jest
          .spyOn(Camera, `${verb}MicrophonePermissionsAsync`)
          .mockResolvedValue({ granted: hasMicrophone });
      }
      expect(await createNativeCapturePermissions().requestAccess()).toBe(expected);
      expect(await createNativeCapturePermissions().checkAccess()).toBe(expected);
    },
  );
});

describe('VideoRecorder', () => {
  it('records H.264 at a size and bitrate that the server can copy', async () => {
    const recordAsync = jest
      .spyOn(CameraView.prototype, 'recordAsync')
      .mockResolvedValue({ uri: 'take.mov' });
    const ref = createRef();
    await renderAsync(
      <NativeRecorderPreview ref={ref} facing="back" onReady={jest.fn()} onError={jest.fn()} />,
    );
    expect(await ref.current.recordVideo(90_000)).toBe('take.mov');
    expect(recordAsync).toHaveBeenCalledWith(
      expect.objectContaining({ maxDuration: 90, codec: 'avc1' }),
    );
    expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
      mode: 'video',
      facing: 'back',
      videoQuality: '720p',
      videoBitrate: 5_000_000,
    });
    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('reports readiness after a change of facing without a second onCameraReady', async () => {
    const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn() };
    await renderAsync(<NativeRecorderPreview {...props} facing="back" />);
    expect(props.onReady).not.toHaveBeenCalled();
    await act(async () => screen.UNSAFE_getByType(CameraView).props.onCameraReady());
    await screen.rerenderAsync(<NativeRecorderPreview {...props} facing="front" />);
    expect(props.onReady).toHaveBeenCalledTimes(2);
  });
});
