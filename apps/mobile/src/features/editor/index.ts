export { TabField } from './components/TabField';
export { TimelineEditor } from './components/TimelineEditor';
