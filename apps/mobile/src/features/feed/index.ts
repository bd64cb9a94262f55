export { FeedScreen } from './screens/FeedScreen';
