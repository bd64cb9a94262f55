import type { ServerContext } from './infra/context';
import type { ServerModule } from './infra/server-module';
import { createAccountsModule } from './modules/accounts';
import { createAnalysisModule } from './modules/analysis';
import { createAuthModule } from './modules/auth';
import { createBlocksModule } from './modules/blocks';
import { createCommentsModule } from './modules/comments';
import { createExploreModule } from './modules/explore';
import { createFeedModule } from './modules/feed';
import { createFollowsModule } from './modules/follows';
import { createGearModule } from './modules/gear';
import { createLiveModule } from './modules/live';
import { createMediaModule } from './modules/media';
import { createNotificationsModule } from './modules/notifications';
import { createPostsModule, postUploadListener } from './modules/posts';
import { createReactionsModule } from './modules/reactions';
import { createReportsModule } from './modules/reports';
import { createShareModule } from './modules/share';
import { createUploadsModule } from './modules/uploads';
import { createUsersModule } from './modules/users';

export const MODULE_FACTORIES: ((context: ServerContext) => ServerModule)[] = [
  // Modules start in this order and stop in the reverse order.
  createAuthModule,
  createAccountsModule,
  createReportsModule,
  createCommentsModule,
  createReactionsModule,
  createBlocksModule,
  createNotificationsModule,
  createUsersModule,
  createGearModule,
  createMediaModule,
  (context: ServerContext): ServerModule => createUploadsModule(context, postUploadListener),
  createPostsModule,
  createAnalysisModule,
  createShareModule,
  createFollowsModule,
  createLiveModule,
  createFeedModule,
  createExploreModule,
];
