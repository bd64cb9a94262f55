import type { ImageProps } from 'expo-image';

export type VideoFrame = ImageProps['source'];

/** Keeps videos on the device until they are published or discarded. */
export interface LocalMediaStore {
  readSizeBytes(uri: string): Promise<number>;
  /** Rejects when the device cannot play uri as a video. */
  readDurationMs(uri: string): Promise<number>;
  generateFrames(uri: string, timesMs: number[], heightPx: number): Promise<VideoFrame[]>;
  /** Moves a recorder's or picker's temporary file to durable storage and returns its videoId. */
  storeVideo(temporaryUri: string): Promise<string>;
  /** The result is valid until the app exits, so only videoId may be persisted. */
  getVideoUri(videoId: string): Promise<string>;
  /** Copies the video to the photo library. Resolves to false when permission is denied. */
  saveToLibrary(videoId: string): Promise<boolean>;
  deleteVideo(videoId: string): Promise<void>;
  deleteAllVideos(): Promise<void>;
}
