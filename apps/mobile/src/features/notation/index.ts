export { ChordDiagram } from './components/ChordDiagram';
export { ChordVoicingPager } from './components/ChordVoicingPager';
export { TabPanel } from './components/TabPanel';
export { TabScore } from './components/TabScore';
export { TabStrip } from './components/TabStrip';
export { TabTextButton } from './components/TabTextButton';
export { useParsedTab } from './hooks/useParsedTab';
export { MONOSPACE_ADVANCE_EM } from './model/text-wrap';
