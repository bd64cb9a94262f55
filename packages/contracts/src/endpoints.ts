import { analysisEndpoints } from './analyses';
import { authEndpoints } from './auth';
import { commentEndpoints } from './comments';
import { feedEndpoints } from './feeds';
import { followEndpoints } from './follows';
import { gearEndpoints } from './gear';
import { liveEndpoints } from './live';
import { notificationEndpoints } from './notifications';
import { postEndpoints } from './posts';
import { reactionEndpoints } from './reactions';
import { safetyEndpoints } from './safety';
import { uploadEndpoints } from './uploads';
import { userEndpoints } from './users';

/** Every JSON route of the API, by operation name. */
export const endpoints = {
  ...authEndpoints,
  ...userEndpoints,
  ...gearEndpoints,
  ...followEndpoints,
  ...uploadEndpoints,
  ...postEndpoints,
  ...analysisEndpoints,
  ...feedEndpoints,
  ...reactionEndpoints,
  ...commentEndpoints,
  ...notificationEndpoints,
  ...liveEndpoints,
  ...safetyEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
