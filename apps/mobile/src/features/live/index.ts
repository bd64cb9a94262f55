export { LiveNowRow } from './components/LiveNowRow';
export { GoLiveScreen } from './screens/GoLiveScreen';
export { LiveViewerScreen } from './screens/LiveViewerScreen';
