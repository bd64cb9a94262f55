export { GearCard } from './components/GearCard';
export { GearListEditor } from './components/GearListEditor';
export { GearPicker } from './components/GearPicker';
export { SignalChainSheet } from './components/SignalChainSheet';
export { GearPostsScreen } from './screens/GearPostsScreen';
