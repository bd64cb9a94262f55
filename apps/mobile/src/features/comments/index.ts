export { CommentButton } from './components/CommentButton';
export { CommentsSheet } from './components/CommentsSheet';
export { CommentText } from './components/CommentText';
