export { handleMissingPost, setPostLiked } from './api/reaction-state';
export { LikeButton } from './components/LikeButton';
export { SaveButton } from './components/SaveButton';
