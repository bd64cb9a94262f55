import { createTusServer } from './tus-server';
import { createUploadLocker } from './upload-locker';
import { createTusRoute, createUploadRoutes } from './uploads.routes';
import { expireUploads, type UploadListener } from './uploads.service';
import { MINUTE_MS } from '../../infra/clock';
import type { ServerContext } from '../../infra/context';
import type { ServerModule } from '../../infra/server-module';

export { downloadUpload } from './upload-chunks';
export { lockUpload, type UploadRow } from './uploads.queries';
export {
  createUpload,
  getUploadUrl,
  loadCompleteUpload,
  lockUnattachedUpload,
  postponeUploadExpiry,
  releaseUpload,
  type UploadListener,
} from './uploads.service';

const EXPIRY_INTERVAL_MS = 10 * MINUTE_MS;

export function createUploadsModule(
  context: ServerContext,
  listener: UploadListener,
): ServerModule {
  const locker = createUploadLocker(context.database.createPool(1));
  return {
    routes: createUploadRoutes(context),
    rawRoutes: [createTusRoute(context, createTusServer(context, listener, locker))],
    recurringJobs: [
      {
        name: 'expire_uploads',
        intervalMs: EXPIRY_INTERVAL_MS,
        run: () => expireUploads(context, listener),
      },
    ],
    stop: () => locker.close(),
  };
}
