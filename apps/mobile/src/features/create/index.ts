export { CaptureScreen } from './screens/CaptureScreen';
export { ChordEditorScreen } from './screens/ChordEditorScreen';
export { CreateScreen } from './screens/CreateScreen';
export { DetailsScreen } from './screens/DetailsScreen';
export { EditPostScreen } from './screens/EditPostScreen';
export { PublishScreen } from './screens/PublishScreen';
export { TrimScreen } from './screens/TrimScreen';
