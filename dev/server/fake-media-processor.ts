import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { createCanvas } from '@napi-rs/canvas';
import type { MediaProcessor } from '@riffcue/server';

const FRAME_SIZE = { widthPx: 180, heightPx: 320 };
const BLACK_THUMBHASH = 'AAgCBAAAAAAAAAAAAAAAAAAAAA==';

/** Publishes any file unchanged after delayMs, with a black thumbnail and silent audio. */
export function createFakeMediaProcessor(delayMs = 10): MediaProcessor {
  return {
    checkPrerequisites: () => Promise.resolve(),

    async transcodeVideo({ filePath, workDirectory, trimStartMs, trimEndMs, signal }) {
      await sleep(delayMs, undefined, { signal });
      const thumbnailPath = path.join(workDirectory, 'thumbnail.jpg');
      const canvas = createCanvas(FRAME_SIZE.widthPx, FRAME_SIZE.heightPx);
      await writeFile(thumbnailPath, await canvas.encode('jpeg'));
      return {
        ...FRAME_SIZE,
        videoPath: filePath,
        thumbnailPath,
        thumbhash: BLACK_THUMBHASH,
        durationMs: trimEndMs - trimStartMs,
        waveformPeaks: [0],
      };
    },

    decodeAudio: async ({ trimStartMs, trimEndMs, sampleRateHz }) =>
      new Float32Array(Math.round(((trimEndMs - trimStartMs) * sampleRateHz) / 1000)),
  };
}
