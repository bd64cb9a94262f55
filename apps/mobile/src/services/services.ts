import type { AvatarPicker } from './avatar-picker';
import type { BackgroundScheduler } from './background-scheduler';
import type { CapturePermissions } from './capture-permissions';
import type { CrashReporter } from './crash-reporter';
import type { GoogleSignIn } from './google-sign-in';
import type { LocalMediaStore } from './local-media-store';
import type { PushGateway } from './push-gateway';
import type { RtcPlatform } from './rtc-platform';
import type { SecretStore } from './secret-store';
import type { UploadTransport } from './upload-transport';
import type { VideoCache } from './video-cache';
import type { VideoRecorder } from './video-recorder';

/** Everything that an entry point hands to `createApp`. */
export interface Services {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  /** The operator's address for users' questions. */
  contactEmail: string | undefined;
  crashReporter: CrashReporter;
  /** null in a build without a client id. */
  googleSignIn: GoogleSignIn | null;
  secretStore: SecretStore;
  pushGateway: PushGateway;
  avatarPicker: AvatarPicker;
  videoCache: VideoCache;
  localMediaStore: LocalMediaStore;
  uploadTransport: UploadTransport;
  backgroundScheduler: BackgroundScheduler;
  capturePermissions: CapturePermissions;
  videoRecorder: VideoRecorder;
  rtcPlatform: RtcPlatform;
}
