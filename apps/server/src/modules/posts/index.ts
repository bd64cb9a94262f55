import { createTranscodeHandler } from './posts.jobs';
import { createPostRoutes } from './posts.routes';
import type { ServerContext } from '../../infra/context';
import type { ServerModule } from '../../infra/server-module';

export { assertPostVisible, lockVisiblePost } from './post-access';
export { downloadPostVideo, loadPost, loadPostPage } from './post-loader';
export { postUploadListener } from './post-state';
export { removePost } from './posts.service';
export { upgradePendingTabs } from './tab-upgrade';

export function createPostsModule(context: ServerContext): ServerModule {
  return { routes: createPostRoutes(context), jobHandlers: [createTranscodeHandler(context)] };
}
