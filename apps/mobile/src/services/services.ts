import type { AvatarPicker } from './avatar-picker';
import type { PushGateway } from './push-gateway';
import type { SecretStore } from './secret-store';
import type { VideoCache } from './video-cache';

/** Everything that an entry point hands to `createApp`. */
export interface Services {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  secretStore: SecretStore;
  pushGateway: PushGateway;
  avatarPicker: AvatarPicker;
  videoCache: VideoCache;
}
