export {
  removeCachedPost,
  removeCachedUser,
  updateCachedGear,
  updateCachedPost,
  updateCachedUser,
} from './api/entity-cache';
export { sharePost, shareUser } from './api/share-link';
export { PostGrid, PostGridSkeleton } from './components/PostGrid';
export { PostTags } from './components/PostTags';
export { getStatusPollInterval, usePost } from './hooks/usePost';
