export { TabField } from './components/TabField';
export { TimelineEditor } from './components/TimelineEditor';
export type { EditorTimeline } from './store/editor-store';
