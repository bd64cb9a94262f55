import { createMediaRoute } from './media.routes';
import { removeOrphanedWorkDirectories } from './work-directory';
import { HOUR_MS } from '../../infra/clock';
import type { ServerContext } from '../../infra/context';
import type { ServerModule } from '../../infra/server-module';
import { StartupError } from '../../infra/startup-error';
import { createStorageDeletionHandler } from '../../infra/storage';

export { createFfmpegProcessor } from './ffmpeg/ffmpeg-processor';
export { type FfmpegRunner, withFfmpegRunner } from './ffmpeg/ffmpeg-runner';
export { computeWaveformPeaks } from './waveform';
export { withWorkDirectory } from './work-directory';

export function createMediaModule(context: ServerContext): ServerModule {
  const { config, storage, mediaProcessor } = context;
  return {
    rawRoutes: [createMediaRoute(context)],
    jobHandlers: [createStorageDeletionHandler(storage)],
    recurringJobs: [
      { name: 'remove_work_directories', intervalMs: HOUR_MS, run: removeOrphanedWorkDirectories },
    ],
    async start() {
      await storage.checkHealth().catch((error: Error) => {
        throw new StartupError(`${error.message} (${String(error.cause)}). Check STORAGE_URL.`);
      });
      if (config.roles.includes('worker')) await mediaProcessor.checkPrerequisites();
    },
  };
}
