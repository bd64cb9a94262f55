export { CARD_HEADER_HEIGHT_PX } from './components/card/CardOverlay';
export { PostCard } from './components/PostCard';
export { PostCardSkeleton } from './components/PostCardSkeleton';
export { PlayerScreen } from './screens/PlayerScreen';
