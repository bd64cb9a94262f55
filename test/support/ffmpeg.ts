import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  createFfmpegProcessor,
  type FfmpegRunner,
  readEnvironment,
  withFfmpegRunner,
  withWorkDirectory,
} from '@riffcue/server';

const ffmpegPath = readEnvironment().FFMPEG_PATH ?? 'ffmpeg';

/** Pass as `services.mediaProcessor` to replace a test server's fake. */
export const ffmpegProcessor = createFfmpegProcessor(ffmpegPath);

/** Calls callback with a runner whose temporary work directory holds inputFiles. */
export function withFfmpeg<Result>(
  inputFiles: Record<string, Buffer>,
  callback: (runner: FfmpegRunner) => Promise<Result>,
) {
  return withWorkDirectory(async (workDirectory) => {
    for (const [fileName, content] of Object.entries(inputFiles)) {
      await writeFile(path.join(workDirectory, fileName), content);
    }
    return withFfmpegRunner(ffmpegPath, { workDirectory }, callback);
  });
}

/** Runs ffmpeg with args, which must set the output format, and returns the file that it writes. */
export function renderMedia(args: string[], inputFiles: Record<string, Buffer> = {}) {
  return withFfmpeg(inputFiles, async (runner) => {
    await runner.runFfmpeg([...args, 'output']);
    return readFile(path.join(runner.workDirectory, 'output'));
  });
}
